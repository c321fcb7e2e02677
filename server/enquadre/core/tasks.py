from datetime import datetime, timedelta

from enquadre.core.jobs import register_scan
from enquadre.core.models import RateLimitCounter


@register_scan(interval=timedelta(hours=1))
def delete_expired_rate_limit_counters(*, current_time: datetime) -> None:
    RateLimitCounter.objects.filter(expires_at__lte=current_time).delete()
