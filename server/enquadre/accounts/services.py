from datetime import timedelta

from django.contrib.auth import authenticate
from rest_framework.authtoken.models import Token

from enquadre.accounts.models import Account, DeviceToken
from enquadre.core.digests import compute_sha256
from enquadre.core.errors import RequestError
from enquadre.core.rate_limits import RateLimit

EMAIL_RATE_LIMIT = RateLimit("credentials-email", max_attempt_count=10, window=timedelta(minutes=15))
IP_RATE_LIMIT = RateLimit("credentials-ip", max_attempt_count=50, window=timedelta(minutes=15))


def verify_credentials(*, email: str, password: str, client_ip: str) -> Account:
    """Return the account of `email` and `password`. Only failed attempts count towards the rate limits."""
    normalized_email = email.lower()
    IP_RATE_LIMIT.consume_attempt(client_ip)
    EMAIL_RATE_LIMIT.consume_attempt(normalized_email)
    account = authenticate(username=normalized_email, password=password)
    if account is None:
        raise RequestError(code="invalid_credentials", message="email and password match no account")
    IP_RATE_LIMIT.refund_attempt(client_ip)
    EMAIL_RATE_LIMIT.refund_attempt(normalized_email)
    return account


def issue_device_token(account: Account) -> str:
    """Return a new secret token; only its digest is stored."""
    secret: str = Token.generate_key()
    DeviceToken.objects.create(key=compute_sha256(secret), user=account)
    return secret
