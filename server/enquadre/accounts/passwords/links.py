"""E-mailed links to the page that sets a password. Changing the password invalidates the token."""

from datetime import timedelta

from django.conf import settings
from django.contrib.auth.tokens import default_token_generator
from django.urls import reverse
from django.utils.http import urlsafe_base64_encode
from django.utils.translation import gettext as _

from enquadre.accounts.emails import build_email_body, queue_owner_email
from enquadre.accounts.models import Account
from enquadre.core.account_scope import activate_account_scope
from enquadre.core.errors import ConflictError
from enquadre.core.mail import DeliveryOutcome, is_mail_available, send_email
from enquadre.core.rate_limits import RateLimit

EMAIL_RATE_LIMIT = RateLimit("password-reset-email", max_attempt_count=3, window=timedelta(minutes=15))
IP_RATE_LIMIT = RateLimit("password-reset-ip", max_attempt_count=20, window=timedelta(minutes=15))


def build_password_url(account: Account) -> str:
    encoded_id = urlsafe_base64_encode(str(account.id).encode())
    token = default_token_generator.make_token(account)
    return settings.PUBLIC_URL + reverse("password_reset_confirm", args=[encoded_id, token])


def send_invitation(account: Account) -> DeliveryOutcome:
    """Send the e-mail without a worker, so that the operator sees a failure."""
    with activate_account_scope(account):
        paragraphs = [
            _("Your Enquadre account is ready. Open this link to choose your password:"),
            build_password_url(account),
            _("The link is valid for 24 hours. After that, tap “I forgot my password” in the app."),
        ]
        return send_email(
            recipient=account.owner_email,
            subject=_("Welcome to Enquadre: choose your password"),
            body=build_email_body(paragraphs),
        )


def request_password_reset(*, email: str, client_ip: str) -> None:
    """Queue a link if `email` has an account. The result and the rate limits are the same if it has none."""
    if not is_mail_available():
        raise ConflictError(code="password_reset_unavailable", message="EMAIL_HOST is not set")
    IP_RATE_LIMIT.consume_attempt(client_ip)
    EMAIL_RATE_LIMIT.consume_attempt(email.lower())
    account = Account.objects.filter(owner_email=email.lower()).first()
    if account is None:
        return
    with activate_account_scope(account):
        queue_owner_email(
            subject=_("Enquadre: choose a new password"),
            paragraphs=[
                _("Open this link to choose a new password. It is valid for 24 hours and works once:"),
                build_password_url(account),
                _("If you did not ask for it, ignore this e-mail. Your password stays the same."),
            ],
        )
