"""Fixed-window limits, counted in PostgreSQL so that they hold under concurrency and without Redis."""

from dataclasses import dataclass
from datetime import timedelta
from typing import cast

from django.db.models import F, QuerySet
from django.http import HttpRequest
from django.utils import timezone
from rest_framework.exceptions import Throttled
from rest_framework.request import Request
from rest_framework.throttling import BaseThrottle

from enquadre.core.digests import compute_sha256
from enquadre.core.models import RateLimitCounter


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_attempt_count: int
    window: timedelta

    def consume_attempt(self, key: str) -> None:
        """Count one attempt for `key`, or raise `Throttled`. A rollback would undo the count."""
        current_time = timezone.now()
        self._get_counters(key).filter(expires_at__lte=current_time).delete()
        counter, _ = RateLimitCounter.objects.get_or_create(
            key_digest=self._compute_digest(key), defaults={"expires_at": current_time + self.window}
        )
        counters_below_limit = self._get_counters(key).filter(attempt_count__lt=self.max_attempt_count)
        if not counters_below_limit.update(attempt_count=F("attempt_count") + 1):
            raise Throttled(wait=(counter.expires_at - current_time).total_seconds())

    def refund_attempt(self, key: str) -> None:
        self._get_counters(key).filter(attempt_count__gt=0).update(attempt_count=F("attempt_count") - 1)

    def clear_attempts(self, key: str) -> None:
        self._get_counters(key).delete()

    def _compute_digest(self, key: str) -> str:
        return compute_sha256(f"{self.name}:{key}")

    def _get_counters(self, key: str) -> QuerySet[RateLimitCounter]:
        return RateLimitCounter.objects.filter(key_digest=self._compute_digest(key))


def get_client_ip(request: HttpRequest) -> str:
    """Return the client's address, trusting X-Forwarded-For only as far as PROXY_COUNT."""
    return str(BaseThrottle().get_ident(cast(Request, request)))
