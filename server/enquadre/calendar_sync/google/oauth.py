"""Google's OAuth 2.0 flow for web server applications."""

from http import HTTPStatus
from typing import Any
from urllib.parse import urlencode

import httpx
from django.conf import settings

from enquadre.calendar_sync.client import CALLBACK_PATH, Grant
from enquadre.calendar_sync.errors import GrantRevokedError, RequestRejectedError, ScopeWithheldError
from enquadre.calendar_sync.google.transport import send_request

# Covers only the calendars that this application created.
SCOPE = "https://www.googleapis.com/auth/calendar.app.created"


def build_consent_url(state: str) -> str:
    parameters = {
        "client_id": settings.GOOGLE_CLIENT_ID,
        "redirect_uri": _get_redirect_uri(),
        "response_type": "code",
        "scope": SCOPE,
        "access_type": "offline",
        # Without it, a second consent yields no refresh token.
        "prompt": "consent",
        "state": state,
    }
    return f"{settings.GOOGLE_CONSENT_URL}?{urlencode(parameters)}"


def exchange_code(http_client: httpx.Client, code: str) -> Grant:
    body = _request_tokens(
        http_client, grant_type="authorization_code", code=code, redirect_uri=_get_redirect_uri()
    )
    if SCOPE not in body.get("scope", "").split():
        raise ScopeWithheldError(f"scope must include {SCOPE}, got {body.get('scope')!r}")
    if "refresh_token" not in body:
        raise RequestRejectedError("The token response has no refresh_token")
    return Grant(refresh_token=body["refresh_token"], access_token=body["access_token"])


def refresh_grant(http_client: httpx.Client, grant: Grant) -> None:
    body = _request_tokens(http_client, grant_type="refresh_token", refresh_token=grant.refresh_token)
    grant.access_token = body["access_token"]
    grant.refresh_token = body.get("refresh_token", grant.refresh_token)


def revoke_grant(http_client: httpx.Client, grant: Grant) -> None:
    url = f"{settings.GOOGLE_OAUTH_URL}/revoke"
    status, _ = send_request(http_client, "POST", url, data={"token": grant.refresh_token})
    # 400 means that the token is already invalid.
    if status not in {HTTPStatus.OK, HTTPStatus.BAD_REQUEST}:
        raise RequestRejectedError(f"Revocation answered status={status}")


def _get_redirect_uri() -> str:
    return f"{settings.PUBLIC_URL}/{CALLBACK_PATH}"


def _request_tokens(http_client: httpx.Client, **fields: str) -> Any:
    credentials = {"client_id": settings.GOOGLE_CLIENT_ID, "client_secret": settings.GOOGLE_CLIENT_SECRET}
    url = f"{settings.GOOGLE_OAUTH_URL}/token"
    status, body = send_request(http_client, "POST", url, data=fields | credentials)
    if status == HTTPStatus.OK:
        return body
    description = f"Token request answered status={status} error={body.get('error')}"
    if body.get("error") == "invalid_grant":
        raise GrantRevokedError(description)
    raise RequestRejectedError(description)
