"""CalendarClient for Google."""

import httpx

from enquadre.calendar_sync.client import Grant, RemoteCalendar
from enquadre.calendar_sync.google import oauth
from enquadre.calendar_sync.google.api import CalendarApi
from enquadre.calendar_sync.google.calendar import GoogleCalendar
from enquadre.calendar_sync.google.transport import get_shared_http_client, has_credentials


class GoogleCalendarClient:
    def get_http_client(self) -> httpx.Client:
        return get_shared_http_client()

    def is_available(self) -> bool:
        return has_credentials()

    def build_consent_url(self, state: str) -> str:
        return oauth.build_consent_url(state)

    def exchange_code(self, code: str) -> Grant:
        return oauth.exchange_code(self.get_http_client(), code)

    def revoke_grant(self, grant: Grant) -> None:
        oauth.revoke_grant(self.get_http_client(), grant)

    def create_calendar(self, grant: Grant, *, name: str, time_zone: str) -> str:
        calendar = CalendarApi(self.get_http_client(), grant).call_method(
            "POST", "calendars", json={"summary": name, "timeZone": time_zone}, errors_by_status={}
        )
        return str(calendar["id"])

    def open_calendar(self, grant: Grant, calendar_id: str) -> RemoteCalendar:
        return GoogleCalendar(CalendarApi(self.get_http_client(), grant), calendar_id)
