from datetime import datetime, timedelta

from enquadre.accounts.authentication import TOKEN_MAX_AGE
from enquadre.accounts.models import DeviceToken
from enquadre.core.jobs import register_scan


@register_scan(interval=timedelta(hours=1))
def delete_expired_device_tokens(*, current_time: datetime) -> None:
    DeviceToken.objects.filter(created_at__lt=current_time - TOKEN_MAX_AGE).delete()
