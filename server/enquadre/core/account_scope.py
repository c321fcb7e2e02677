"""The account whose rows the current request, task or link page may read and write."""

from collections.abc import Iterator
from contextlib import contextmanager
from contextvars import ContextVar
from typing import TYPE_CHECKING
from uuid import UUID

from django.utils import translation

if TYPE_CHECKING:
    from enquadre.accounts.models import Account

_active_account: ContextVar["Account | None"] = ContextVar("active_account", default=None)


class MissingAccountScopeError(RuntimeError):
    pass


@contextmanager
def activate_account_scope(account: "Account") -> Iterator[None]:
    """Restrict queries to `account` and translate text into its language."""
    reset_token = _active_account.set(account)
    try:
        with translation.override(account.language):
            yield
    finally:
        _active_account.reset(reset_token)


def get_active_account() -> "Account":
    account = _active_account.get()
    if account is None:
        raise MissingAccountScopeError("No account scope is active; call activate_account_scope(account)")
    return account


def get_active_account_id() -> UUID:
    return get_active_account().id
