from datetime import timedelta

from django.utils import timezone
from rest_framework.authentication import TokenAuthentication
from rest_framework.exceptions import AuthenticationFailed

from enquadre.accounts.models import Account, DeviceToken
from enquadre.core.digests import compute_sha256

TOKEN_IDLE_TIMEOUT = timedelta(days=30)
TOKEN_MAX_AGE = timedelta(days=180)
LAST_USED_UPDATE_INTERVAL = timedelta(hours=1)


class DeviceTokenAuthentication(TokenAuthentication):
    model = DeviceToken

    def authenticate_credentials(self, key: str) -> tuple[Account, DeviceToken]:
        account, token = super().authenticate_credentials(compute_sha256(key))
        current_time = timezone.now()
        idle_time = current_time - token.last_used_at
        if idle_time > TOKEN_IDLE_TIMEOUT or current_time - token.created_at > TOKEN_MAX_AGE:
            raise AuthenticationFailed("Token has expired.")
        if idle_time > LAST_USED_UPDATE_INTERVAL:
            DeviceToken.objects.filter(pk=token.pk).update(last_used_at=current_time)
        return account, token
