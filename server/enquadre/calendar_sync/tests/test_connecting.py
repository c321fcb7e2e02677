from datetime import timedelta

import pytest

from enquadre.calendar_sync.connections import revoke_calendar_grant
from enquadre.calendar_sync.google.oauth import SCOPE
from enquadre.calendar_sync.models import CalendarConnection
from enquadre.calendar_sync.tests.helpers import FRIDAY_START, list_event_starts, reload_session
from test.database import read_raw_row


def test_consent_asks_for_offline_access_to_app_created_calendars(request_consent, settings):
    parameters = request_consent()

    assert parameters == {
        "client_id": "client-id",
        "redirect_uri": f"{settings.PUBLIC_URL}/calendar/callback",
        "response_type": "code",
        "scope": "https://www.googleapis.com/auth/calendar.app.created",
        "access_type": "offline",
        "prompt": "consent",
        "state": parameters["state"],
    }


def test_server_without_credentials_reports_calendar_as_unavailable(api_client):
    assert api_client.get("/calendar").json()["is_available"] is False


def test_server_without_credentials_refuses_authorization(api_client):
    response = api_client.post("/calendar/authorization", {"return_url": "enquadre://calendar"})

    assert response.json()["code"] == "calendar_unavailable"


@pytest.mark.parametrize("return_url", ["https://example.com/", "enquadre://a\r\nX: y", "calendar"])
def test_return_url_outside_the_app_is_refused(api_client, google_stub, return_url):
    assert api_client.post("/calendar/authorization", {"return_url": return_url}).status_code == 400


def test_callback_returns_to_the_app(connect_calendar):
    assert connect_calendar()["Location"] == "enquadre://calendar?result=connected"


def test_connecting_sets_calendar_linked(api_client, connect_calendar):
    connect_calendar()

    assert api_client.get("/account").json()["calendar_linked"] is True


def test_status_reports_the_last_sync(api_client, synced_session):
    assert api_client.get("/calendar").json() == {
        "is_available": True,
        "status": "connected",
        "is_syncing": False,
        "problem": None,
        "last_synced_at": "2027-01-11T12:00:00Z",
        "future_event_count": 1,
    }


def test_tokens_are_stored_encrypted(connect_calendar, google_account):
    connect_calendar()

    assert google_account.email not in str(read_raw_row(CalendarConnection.objects.get()))


def test_denied_consent_returns_as_refused(client, request_consent):
    response = client.get(
        "/calendar/callback", {"state": request_consent()["state"], "error": "access_denied"}
    )

    assert response["Location"] == "enquadre://calendar?result=refused"


def test_withheld_scope_returns_as_refused(connect_calendar):
    assert connect_calendar(scope="openid")["Location"] == "enquadre://calendar?result=refused"


def test_google_outage_returns_as_failed(connect_calendar, google_stub):
    google_stub.fail_request("POST .*/calendars$", 503, "backendError")

    assert connect_calendar()["Location"] == "enquadre://calendar?result=failed"


def test_state_expires(client, request_consent, google_account, time_machine):
    parameters = {"state": request_consent()["state"], "code": google_account.issue_code(SCOPE)}
    time_machine.shift(timedelta(minutes=16))

    assert client.get("/calendar/callback", parameters)["Location"] == "enquadre://calendar?result=expired"


def test_state_works_only_once(client, request_consent, google_account):
    state = request_consent()["state"]
    client.get("/calendar/callback", {"state": state, "code": google_account.issue_code(SCOPE)})

    response = client.get("/calendar/callback", {"state": state, "code": google_account.issue_code(SCOPE)})

    assert response.status_code == 404
    assert "não vale mais" in response.text


def test_disconnect_is_repeatable(api_client, synced_session):
    status_codes = [api_client.delete("/calendar").status_code for _ in range(2)]

    assert status_codes == [204, 204]
    assert api_client.get("/account").json()["calendar_linked"] is False


def test_disconnect_revokes_the_grant(api_client, synced_session, google_account, run_on_commit):
    with run_on_commit():
        api_client.delete("/calendar")

    assert google_account.refresh_tokens == []


def test_failed_revocation_is_retried(api_client, synced_session, google_stub, run_on_commit, advance_clock):
    google_stub.fail_request("/revoke", 503, "backendError")
    with run_on_commit():
        api_client.delete("/calendar")

    advance_clock(timedelta(hours=1))

    assert google_stub.account.refresh_tokens == []


def test_revoking_an_invalid_grant_deletes_its_tokens(synced_session, google_account):
    google_account.revoke_grant()

    assert revoke_calendar_grant() is True
    assert CalendarConnection.objects.get().refresh_token is None


def test_reconnect_writes_no_event(api_client, synced_session, connect_calendar, google_account):
    api_client.delete("/calendar")
    expected_state = (google_account.calendar_id, google_account.change_count)

    connect_calendar()

    assert (google_account.calendar_id, google_account.change_count) == expected_state


def test_reconnect_sends_changes_made_while_disconnected(
    api_client, move_session, connect_calendar, google_account, time_machine
):
    api_client.delete("/calendar")
    move_session(FRIDAY_START)
    time_machine.shift(timedelta(days=20))

    connect_calendar()

    assert list_event_starts(google_account) == [FRIDAY_START]


def test_event_deleted_while_disconnected_is_restored(
    api_client, synced_session, event_id, connect_calendar, google_account
):
    api_client.delete("/calendar")
    google_account.delete_event(event_id)

    connect_calendar()

    assert reload_session(synced_session).status == "scheduled"
    assert list_event_starts(google_account) == [synced_session.start]


def test_reconnect_without_the_old_calendar_fills_a_new_one(synced_session, connect_calendar, google_account):
    google_account.delete_calendar()

    connect_calendar()

    assert list_event_starts(google_account) == [synced_session.start]
