"""Authorized requests to the Calendar API, and its error responses."""

from collections.abc import Mapping
from dataclasses import dataclass
from http import HTTPStatus
from typing import Any

import httpx
from django.conf import settings

from enquadre.calendar_sync import errors
from enquadre.calendar_sync.client import Grant
from enquadre.calendar_sync.google.oauth import refresh_grant
from enquadre.calendar_sync.google.transport import send_request

# Each arrives as 403, so the reason takes precedence over the status.
ERRORS_BY_REASON: dict[str, type[errors.CalendarError]] = {
    "accessNotConfigured": errors.CalendarUnavailableError,
    "dailyLimitExceeded": errors.QuotaExceededError,
    "insufficientPermissions": errors.GrantRevokedError,
    "quotaExceeded": errors.QuotaExceededError,
    "rateLimitExceeded": errors.RateLimitError,
    "userRateLimitExceeded": errors.RateLimitError,
}


@dataclass(frozen=True)
class CalendarApi:
    http_client: httpx.Client
    grant: Grant

    def call_method(
        self,
        method: str,
        path: str,
        *,
        errors_by_status: Mapping[int, type[errors.CalendarError]],
        etag: str = "",
        **options: Any,
    ) -> Any:
        """Return the response body. An error status outside `errors_by_status` is a rejection."""
        status, body = self._send_with_token(method, path, etag, options)
        if status == HTTPStatus.UNAUTHORIZED:
            refresh_grant(self.http_client, self.grant)
            status, body = self._send_with_token(method, path, etag, options)
        if httpx.codes.is_success(status):
            return body
        reason = next((item["reason"] for item in body.get("error", {}).get("errors", [])), "")
        error_class = ERRORS_BY_REASON.get(reason) or errors_by_status.get(
            status, errors.RequestRejectedError
        )
        raise error_class(f"{method} answered status={status} reason={reason}")

    def _send_with_token(self, method: str, path: str, etag: str, options: dict[str, Any]) -> tuple[int, Any]:
        headers = {"Authorization": f"Bearer {self.grant.access_token}"}
        if etag:
            headers["If-Match"] = etag
        url = f"{settings.GOOGLE_CALENDAR_URL}/{path}"
        return send_request(self.http_client, method, url, headers=headers, **options)
