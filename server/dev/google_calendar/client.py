import httpx

from dev.google_calendar.google_account import get_token_owner
from dev.google_calendar.models import edit_google_account
from dev.google_calendar.simulator import get_request_token, handle_request
from enquadre.calendar_sync.google.client import GoogleCalendarClient


def answer_from_database(request: httpx.Request) -> httpx.Response:
    with edit_google_account(get_token_owner(get_request_token(request))) as account:
        return handle_request(account, request)


class SimulatedCalendarClient(GoogleCalendarClient):
    """The real adapter, whose requests the simulator answers without a network."""

    def get_http_client(self) -> httpx.Client:
        return httpx.Client(transport=httpx.MockTransport(answer_from_database))
