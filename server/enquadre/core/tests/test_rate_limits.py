from datetime import timedelta

import pytest
from django.utils import timezone
from rest_framework.exceptions import Throttled

from enquadre.core.rate_limits import RateLimit, get_client_ip
from test.concurrency import run_concurrently

RATE_LIMIT = RateLimit("test", max_attempt_count=3, window=timedelta(minutes=1))


def is_attempt_admitted():
    try:
        RATE_LIMIT.consume_attempt("key")
    except Throttled:
        return False
    return True


@pytest.mark.django_db(transaction=True)
def test_concurrent_attempts_do_not_exceed_limit():
    assert sum(run_concurrently(is_attempt_admitted, thread_count=6)) == 3


@pytest.mark.django_db
def test_limit_resets_after_window(time_machine):
    for _ in range(3):
        RATE_LIMIT.consume_attempt("key")

    time_machine.move_to(timezone.now() + timedelta(seconds=61))

    assert is_attempt_admitted()


@pytest.mark.parametrize(("proxy_count", "expected_ip"), [(0, "127.0.0.1"), (1, "203.0.113.7")])
def test_get_client_ip_trusts_only_configured_proxies(rf, settings, proxy_count, expected_ip):
    settings.REST_FRAMEWORK = {**settings.REST_FRAMEWORK, "NUM_PROXIES": proxy_count}
    request = rf.get("/", headers={"X-Forwarded-For": "198.51.100.1, 203.0.113.7"})

    assert get_client_ip(request) == expected_ip
