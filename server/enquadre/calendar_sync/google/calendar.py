"""RemoteCalendar for Google Calendar v3."""

from contextlib import suppress
from datetime import datetime
from typing import Any
from urllib.parse import quote

from enquadre.calendar_sync.client import DELETED_SCHEDULE, Event, EventContent, EventListing, EventSchedule
from enquadre.calendar_sync.errors import (
    CalendarNotFoundError,
    CalendarUnavailableError,
    EventConflictError,
    EventGoneError,
    SyncTokenExpiredError,
)
from enquadre.calendar_sync.google.api import CalendarApi

PAGE_SIZE = 2500


class GoogleCalendar:
    def __init__(self, api: CalendarApi, calendar_id: str) -> None:
        self._api = api
        self._path = f"calendars/{quote(calendar_id, safe='')}"

    def verify_existence(self) -> None:
        self._api.call_method(
            "GET", self._path, errors_by_status=dict.fromkeys([403, 404, 410], CalendarNotFoundError)
        )

    def list_events(self, *, sync_token: str = "") -> EventListing:
        parameters = {"showDeleted": "true", "maxResults": str(PAGE_SIZE)}
        if sync_token:
            parameters["syncToken"] = sync_token
        events: list[Event] = []
        while True:
            page = self._call_events_method("GET", params=parameters)
            events += map(_parse_event, page.get("items", []))
            if "nextPageToken" not in page:
                return EventListing(events, page["nextSyncToken"])
            parameters["pageToken"] = page["nextPageToken"]

    def get_event(self, event_id: str) -> Event:
        resource = self._api.call_method(
            "GET",
            f"{self._path}/events/{event_id}",
            errors_by_status={404: EventGoneError, 410: EventGoneError},
        )
        return _parse_event(resource)

    def insert_event(self, event_id: str, content: EventContent) -> Event:
        body = {**_build_event_body(content), "id": event_id, "visibility": "private"}
        return _parse_event(self._call_events_method("POST", json=body))

    def update_event(self, event_id: str, content: EventContent, *, etag: str) -> Event:
        # PATCH keeps the user's colour and alerts. It also keeps `date` and `recurrence` unless cleared.
        body = {**_build_event_body(content), "recurrence": []}
        body["start"]["date"] = body["end"]["date"] = None
        resource = self._api.call_method(
            "PATCH",
            f"{self._path}/events/{event_id}",
            json=body,
            etag=etag,
            # Google can refuse to restore a deleted event with 403.
            errors_by_status={**dict.fromkeys([403, 404, 410], EventGoneError), 412: EventConflictError},
        )
        return _parse_event(resource)

    def delete_event(self, event_id: str, *, etag: str) -> None:
        with suppress(EventGoneError):
            self._api.call_method(
                "DELETE",
                f"{self._path}/events/{event_id}",
                etag=etag,
                errors_by_status={404: EventGoneError, 410: EventGoneError, 412: EventConflictError},
            )

    def _call_events_method(self, method: str, **options: Any) -> Any:
        try:
            return self._api.call_method(
                method,
                f"{self._path}/events",
                errors_by_status={
                    404: CalendarNotFoundError,
                    409: EventConflictError,
                    410: SyncTokenExpiredError,
                },
                **options,
            )
        except CalendarNotFoundError as error:
            # A 404 can be transient, so the calendar itself must be missing too.
            self.verify_existence()
            raise CalendarUnavailableError(str(error)) from error


def _build_event_body(content: EventContent) -> dict[str, Any]:
    return {
        "summary": content.title,
        "status": "confirmed",
        "start": {"dateTime": content.start.isoformat(), "timeZone": content.time_zone},
        "end": {"dateTime": content.end.isoformat(), "timeZone": content.time_zone},
    }


def _parse_event(resource: dict[str, Any]) -> Event:
    return Event(
        id=resource["id"],
        schedule=_parse_schedule(resource),
        etag=resource.get("etag", ""),
        updated_at=datetime.fromisoformat(resource["updated"]) if "updated" in resource else None,
    )


def _parse_schedule(resource: dict[str, Any]) -> EventSchedule:
    if resource.get("status") == "cancelled":
        return DELETED_SCHEDULE
    start, end = (resource.get(name, {}).get("dateTime") for name in ("start", "end"))
    if resource.get("recurrence") or not (start and end):
        return EventSchedule()
    return EventSchedule(datetime.fromisoformat(start), datetime.fromisoformat(end))
