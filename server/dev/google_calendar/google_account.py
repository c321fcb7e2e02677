"""The state of one simulated Google account, and what its owner can do. Every field is JSON."""

import secrets
from dataclasses import dataclass, field
from datetime import datetime, timedelta
from typing import Any

from django.utils import timezone

Resource = dict[str, Any]


def get_token_owner(token: str) -> str:
    return token.rpartition(":")[0]


@dataclass
class GoogleAccount:
    email: str
    # The scope that each unused authorization code grants.
    scopes_by_code: dict[str, str] = field(default_factory=dict)
    refresh_tokens: list[str] = field(default_factory=list)
    access_tokens: list[str] = field(default_factory=list)
    # Only the calendar that was created last is simulated. Empty if there is none.
    calendar_id: str = ""
    # By id. A deleted event stays, with the status "cancelled".
    events: dict[str, Resource] = field(default_factory=dict)
    # Etags and sync tokens are values of this counter.
    change_count: int = 0
    min_sync_token: int = 0
    has_outage: bool = False

    def list_live_events(self) -> list[Resource]:
        return [event for event in self.events.values() if event["status"] != "cancelled"]

    def generate_token(self) -> str:
        return f"{self.email}:{secrets.token_hex(8)}"

    def issue_code(self, scope: str) -> str:
        code = self.generate_token()
        self.scopes_by_code[code] = scope
        return code

    def revoke_grant(self) -> None:
        self.refresh_tokens.clear()
        self.access_tokens.clear()

    def expire_sync_tokens(self) -> None:
        self.change_count += 1
        self.min_sync_token = self.change_count

    def create_calendar(self) -> None:
        self.calendar_id = f"{secrets.token_hex(8)}@group.calendar.example.com"
        self.events = {}

    def delete_calendar(self) -> None:
        self.calendar_id = ""
        self.events = {}

    def edit_event(self, event_id: str, **fields: Any) -> Resource:
        """Create or change an event."""
        self.change_count += 1
        event = self.events.setdefault(event_id, {"id": event_id, "status": "confirmed"})
        event.update(fields, etag=f'"{self.change_count}"', updated=timezone.now().isoformat())
        return event

    def move_event(self, event_id: str, *, start: datetime, duration_minutes: int) -> None:
        end = start + timedelta(minutes=duration_minutes)
        self.edit_event(event_id, start={"dateTime": start.isoformat()}, end={"dateTime": end.isoformat()})

    def make_event_all_day(self, event_id: str) -> None:
        day = timezone.now().date()
        self.edit_event(event_id, start={"date": str(day)}, end={"date": str(day + timedelta(days=1))})

    def delete_event(self, event_id: str) -> None:
        self.edit_event(event_id, status="cancelled")
