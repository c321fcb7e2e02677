from dataclasses import dataclass
from datetime import datetime
from typing import Protocol

from django.conf import settings
from django.utils.module_loading import import_string

CALLBACK_PATH = "calendar/callback"


@dataclass(repr=False)
class Grant:
    """OAuth tokens. The client replaces them in place when it refreshes them."""

    refresh_token: str
    access_token: str


@dataclass(frozen=True)
class EventSchedule:
    """The part of an event that syncs both ways. A deleted, all-day or recurring event has no times."""

    start: datetime | None = None
    end: datetime | None = None
    is_deleted: bool = False


DELETED_SCHEDULE = EventSchedule(is_deleted=True)


@dataclass(frozen=True)
class EventContent:
    title: str
    start: datetime
    end: datetime
    time_zone: str


@dataclass(frozen=True)
class Event:
    id: str
    schedule: EventSchedule
    # A deleted event may lack both.
    etag: str = ""
    updated_at: datetime | None = None


@dataclass(frozen=True)
class EventListing:
    events: list[Event]
    sync_token: str


class RemoteCalendar(Protocol):
    def verify_existence(self) -> None:
        """Raise `CalendarNotFoundError` if the calendar was deleted or the grant does not cover it."""

    def list_events(self, *, sync_token: str = "") -> EventListing:
        """Return the events that changed since `sync_token`, or all without one, deleted ones included."""

    def get_event(self, event_id: str) -> Event: ...

    def insert_event(self, event_id: str, content: EventContent) -> Event: ...

    def update_event(self, event_id: str, content: EventContent, *, etag: str) -> Event:
        """Set `content`, restoring a deleted event. An empty `etag` makes the write unconditional."""

    def delete_event(self, event_id: str, *, etag: str) -> None:
        """Deleting an event that is already gone succeeds."""


class CalendarClient(Protocol):
    def is_available(self) -> bool: ...

    def build_consent_url(self, state: str) -> str: ...

    def exchange_code(self, code: str) -> Grant: ...

    def revoke_grant(self, grant: Grant) -> None:
        """Revoking a grant that is already invalid succeeds."""

    def create_calendar(self, grant: Grant, *, name: str, time_zone: str) -> str:
        """Return the new calendar's id."""

    def open_calendar(self, grant: Grant, calendar_id: str) -> RemoteCalendar: ...


def get_calendar_client() -> CalendarClient:
    client: CalendarClient = import_string(settings.CALENDAR_CLIENT)()
    return client
