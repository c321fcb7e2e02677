from typing import Protocol
from uuid import UUID

from django.conf import settings
from django.utils.module_loading import import_string

from enquadre.accounts.models import Account
from enquadre.core.account_scope import activate_account_scope
from enquadre.core.errors import ForbiddenError
from enquadre.core.invalidation import broadcast_invalidation


class SubscriptionStatus(Protocol):
    def is_active(self, account_id: UUID) -> bool: ...


class StoredSubscriptionStatus:
    """Reads the flag that the operator sets on the account."""

    def is_active(self, account_id: UUID) -> bool:
        return Account.objects.filter(id=account_id, subscription_active=True).exists()


def get_subscription_status() -> SubscriptionStatus:
    subscription_status: SubscriptionStatus = import_string(settings.SUBSCRIPTION_STATUS)()
    return subscription_status


def require_active_subscription(account: Account) -> None:
    if not get_subscription_status().is_active(account.id):
        raise ForbiddenError(
            code="subscription_inactive", message=f"Subscription of account_id={account.id} is inactive"
        )


def save_subscription(account: Account) -> None:
    """Store the `plan` and `subscription_active` that an operator set, and tell the open apps."""
    account.save(update_fields=["plan", "subscription_active"])
    with activate_account_scope(account):
        broadcast_invalidation("account")


def is_account_operating(account: Account) -> bool:
    """Return whether reminders, patient links and calendar sync may run for `account`."""
    return account.deletion_requested_at is None and get_subscription_status().is_active(account.id)
