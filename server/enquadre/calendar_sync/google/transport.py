from functools import cache
from http import HTTPStatus
from typing import Any

import httpx
from django.conf import settings

from enquadre.calendar_sync.errors import CalendarUnavailableError, RateLimitError

get_shared_http_client = cache(httpx.Client)


def has_credentials() -> bool:
    return bool(settings.GOOGLE_CLIENT_ID and settings.GOOGLE_CLIENT_SECRET)


def send_request(http_client: httpx.Client, method: str, url: str, **options: Any) -> tuple[int, Any]:
    """Return the status and the JSON body, or raise for a failure that any endpoint can have."""
    if not has_credentials():
        raise CalendarUnavailableError("GOOGLE_CLIENT_ID or GOOGLE_CLIENT_SECRET is not set")
    try:
        response = http_client.request(method, url, timeout=settings.GOOGLE_TIMEOUT_SECONDS, **options)
    except httpx.HTTPError as error:
        raise CalendarUnavailableError(f"{method} got no response: {error!r}") from error

    description = f"{method} answered status={response.status_code}"
    if response.status_code == HTTPStatus.TOO_MANY_REQUESTS:
        raise RateLimitError(description)
    if response.is_server_error:
        raise CalendarUnavailableError(description)
    try:
        return response.status_code, response.json() if response.content else {}
    except ValueError as error:
        raise CalendarUnavailableError(f"{description} without a JSON body") from error
