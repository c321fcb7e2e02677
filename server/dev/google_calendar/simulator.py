"""Google's OAuth and Calendar v3 endpoints, as documented, over a `GoogleAccount`."""

import json
from urllib.parse import parse_qsl

from httpx import Request, Response

from dev.google_calendar.google_account import GoogleAccount, Resource

# Google may return fewer events than `maxResults`.
MAX_PAGE_SIZE = 50


def parse_form(request: Request) -> dict[str, str]:
    return dict(parse_qsl(request.content.decode()))


def get_request_token(request: Request) -> str:
    """Return the access token, refresh token or authorization code that `request` carries."""
    if "Authorization" in request.headers:
        return request.headers["Authorization"].removeprefix("Bearer ")
    form = parse_form(request)
    return form.get("code") or form.get("refresh_token") or form.get("token", "")


def build_error_response(status: int, reason: str) -> Response:
    details = [{"domain": "global", "reason": reason, "message": reason}]
    return Response(status, json={"error": {"code": status, "message": reason, "errors": details}})


def handle_request(account: GoogleAccount, request: Request) -> Response:
    if account.has_outage:
        return build_error_response(503, "backendError")
    if request.url.path.endswith("/token"):
        return _issue_tokens(account, request)
    if request.url.path.endswith("/revoke"):
        return _revoke_token(account, request)
    if get_request_token(request) not in account.access_tokens:
        return build_error_response(401, "authError")

    match request.method, request.url.path.partition("/calendars")[2].split("/")[1:]:
        case "POST", []:
            account.create_calendar()
            return Response(200, json={"id": account.calendar_id, **json.loads(request.content)})
        case _, [calendar_id, *_] if calendar_id != account.calendar_id:
            return build_error_response(404, "notFound")
        case "GET", [calendar_id]:
            return Response(200, json={"id": calendar_id})
        case "GET", [_, "events"]:
            return _list_events(account, request)
        case "POST", [_, "events"]:
            return _insert_event(account, json.loads(request.content))
        case _, [_, "events", event_id] if event_id in account.events:
            return _handle_event_request(account, request, account.events[event_id])
    return build_error_response(404, "notFound")


def _issue_tokens(account: GoogleAccount, request: Request) -> Response:
    token, grant_type = get_request_token(request), parse_form(request)["grant_type"]
    body: Resource = {"access_token": account.generate_token(), "expires_in": 3599, "token_type": "Bearer"}
    if grant_type == "authorization_code" and token in account.scopes_by_code:
        body |= {"refresh_token": account.generate_token(), "scope": account.scopes_by_code.pop(token)}
        account.refresh_tokens.append(body["refresh_token"])
    elif grant_type != "refresh_token" or token not in account.refresh_tokens:
        return Response(400, json={"error": "invalid_grant", "error_description": "Bad Request"})
    account.access_tokens.append(body["access_token"])
    return Response(200, json=body)


def _revoke_token(account: GoogleAccount, request: Request) -> Response:
    if get_request_token(request) not in account.refresh_tokens:
        return Response(400, json={"error": "invalid_token"})
    account.revoke_grant()
    return Response(200, json={})


def _list_events(account: GoogleAccount, request: Request) -> Response:
    parameters = request.url.params
    sync_token = int(parameters.get("syncToken", 0))
    if "syncToken" in parameters and sync_token < account.min_sync_token:
        return build_error_response(410, "fullSyncRequired")
    events = [event for event in account.events.values() if int(event["etag"].strip('"')) > sync_token]
    start_index = int(parameters.get("pageToken", 0))
    end_index = start_index + MAX_PAGE_SIZE
    items = [_convert_to_list_item(event) for event in events[start_index:end_index]]
    if end_index < len(events):
        return Response(200, json={"items": items, "nextPageToken": str(end_index)})
    return Response(200, json={"items": items, "nextSyncToken": str(account.change_count)})


def _convert_to_list_item(event: Resource) -> Resource:
    if event["status"] == "cancelled":
        return {name: event[name] for name in ("id", "status", "etag", "updated") if name in event}
    return event


def _insert_event(account: GoogleAccount, body: Resource) -> Response:
    if body["id"] in account.events:
        return build_error_response(409, "duplicate")
    return Response(200, json=account.edit_event(body["id"], **body))


def _handle_event_request(account: GoogleAccount, request: Request, event: Resource) -> Response:
    if request.method == "GET":
        return Response(200, json=event)
    if request.headers.get("If-Match", event["etag"]) != event["etag"]:
        return build_error_response(412, "conditionNotMet")
    if request.method == "PATCH":
        return _patch_event(account, event, json.loads(request.content))
    if event["status"] == "cancelled":
        return build_error_response(410, "deleted")
    account.delete_event(event["id"])
    return Response(204)


def _patch_event(account: GoogleAccount, event: Resource, body: Resource) -> Response:
    for name in ("start", "end"):
        merged_time = event[name] | body.get(name, {})
        body[name] = {key: value for key, value in merged_time.items() if value is not None}
        if {"date", "dateTime"} <= body[name].keys():
            return build_error_response(400, "invalid")
    return Response(200, json=account.edit_event(event["id"], **body))
