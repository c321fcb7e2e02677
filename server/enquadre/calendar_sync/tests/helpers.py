from datetime import datetime

from enquadre.scheduling.models import Session
from test.clock import parse_local_time

FRIDAY_START = parse_local_time("2027-01-15 10:00")
SATURDAY_START = parse_local_time("2027-01-16 11:00")


def list_event_starts(google_account):
    events = google_account.list_live_events()
    return sorted(datetime.fromisoformat(event["start"]["dateTime"]) for event in events)


def reload_session(session):
    return Session.objects.get(id=session.id)


def set_status(api_client, session, status):
    assert api_client.post(f"/sessions/{session.id}/status", {"status": status}).status_code == 204


def reopen_session(api_client, session):
    assert api_client.post("/sessions/reopen", {"session_ids": [session.id]}).status_code == 204
