from datetime import timedelta
from urllib.parse import parse_qsl, urlsplit

import pytest
from django.utils import timezone

from enquadre.calendar_sync.google.oauth import SCOPE
from enquadre.calendar_sync.tasks import enqueue_calendar_syncs
from test.clock import parse_local_time
from test.factories.scheduling import SessionFactory
from test.google_stub import google_stub  # noqa: F401


@pytest.fixture
def google_account(google_stub):  # noqa: F811
    return google_stub.account


@pytest.fixture
def request_consent(api_client, google_account, current_time):
    """A function that starts an authorization, and returns the parameters of the consent URL."""

    def request():
        response = api_client.post("/calendar/authorization", {"return_url": "enquadre://calendar"})
        return dict(parse_qsl(urlsplit(response.json()["consent_url"]).query))

    return request


@pytest.fixture
def connect_calendar(client, google_account, request_consent, run_on_commit):
    """A function that gives consent, runs the first sync, and returns the callback's response."""

    def connect(scope=SCOPE):
        parameters = {"state": request_consent()["state"], "code": google_account.issue_code(scope)}
        with run_on_commit():
            return client.get("/calendar/callback", parameters)

    return connect


@pytest.fixture
def run_calendar_scan(current_time, time_machine, run_on_commit, settings):
    """A function that advances the clock, by default to the next poll, and runs the syncs that are due."""

    def run_scan(delay=settings.CALENDAR_POLL_INTERVAL):
        time_machine.shift(delay)
        with run_on_commit():
            enqueue_calendar_syncs(current_time=timezone.now())

    return run_scan


@pytest.fixture
def synced_session(connect_calendar, time_machine):
    """A session on Thursday at 15:00 whose event is in Google."""
    session = SessionFactory(start=parse_local_time("2027-01-14 15:00"))
    connect_calendar()
    time_machine.shift(timedelta(seconds=1))
    return session


@pytest.fixture
def event_id(synced_session):
    return synced_session.id.hex


@pytest.fixture
def move_session(api_client, synced_session, time_machine):
    """A function that moves `synced_session` through the API, one second from now."""

    def move(start):
        time_machine.shift(timedelta(seconds=1))
        assert api_client.patch(f"/sessions/{synced_session.id}", {"start": start}).status_code == 200

    return move


@pytest.fixture
def move_event(google_account, event_id, time_machine):
    """A function that moves the event of `synced_session` in Google, one second from now."""

    def move(start, duration_minutes=50):
        time_machine.shift(timedelta(seconds=1))
        google_account.move_event(event_id, start=start, duration_minutes=duration_minutes)

    return move
