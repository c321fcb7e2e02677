from datetime import timedelta

from django.contrib.auth.password_validation import validate_password
from django.core.exceptions import ValidationError
from django.db import transaction

from enquadre.accounts.models import Account, DeviceToken
from enquadre.accounts.services import EMAIL_RATE_LIMIT
from enquadre.core.account_scope import activate_account_scope
from enquadre.core.errors import RequestError
from enquadre.core.invalidation import broadcast_invalidation
from enquadre.core.rate_limits import RateLimit

CONFIRMATION_RATE_LIMIT = RateLimit(
    "password-confirmation", max_attempt_count=10, window=timedelta(minutes=15)
)


def confirm_password(account: Account, password: str) -> None:
    """Check a signed-in account's password. Call it outside a transaction: a rollback undoes the count."""
    CONFIRMATION_RATE_LIMIT.consume_attempt(str(account.id))
    if not account.check_password(password):
        raise RequestError(code="wrong_password", message="password is not the account's", field="password")
    CONFIRMATION_RATE_LIMIT.refund_attempt(str(account.id))


def find_password_weakness(account: Account, password: str) -> str | None:
    """Return the code of the first AUTH_PASSWORD_VALIDATORS rule that `password` breaks."""
    try:
        validate_password(password, account)
    except ValidationError as error:
        return error.error_list[0].code
    return None


@transaction.atomic
def replace_password(account: Account, new_password: str, *, kept_token: DeviceToken | None = None) -> None:
    """Store `new_password`, and sign out every device except that of `kept_token`."""
    account.set_password(new_password)
    account.save(update_fields=["password"])
    tokens = account.device_tokens.all()
    (tokens.exclude(pk=kept_token.pk) if kept_token else tokens).delete()
    EMAIL_RATE_LIMIT.clear_attempts(account.owner_email)
    with activate_account_scope(account):
        broadcast_invalidation("account")


def change_password(token: DeviceToken, *, password: str, new_password: str) -> None:
    confirm_password(token.user, password)
    if code := find_password_weakness(token.user, new_password):
        raise RequestError(code=code, message=f"new_password breaks the rule {code}", field="new_password")
    replace_password(token.user, new_password, kept_token=token)
