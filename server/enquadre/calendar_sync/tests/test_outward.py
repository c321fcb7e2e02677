import json
from datetime import timedelta

import pytest

from enquadre.calendar_sync.event_content import format_initials
from enquadre.calendar_sync.models import EventLink
from enquadre.calendar_sync.tests.helpers import FRIDAY_START, list_event_starts, reopen_session, set_status
from enquadre.core.account_scope import activate_account_scope
from test.factories.scheduling import SeriesFactory, SessionFactory


@pytest.mark.parametrize(
    ("name", "expected_initials"),
    [
        ("Marina Albuquerque", "M. A."),
        ("joão da Conceição", "J. C."),
        ("E\u0301rica", "É."),
        ("Ana (mãe) - 2", "A. M."),
    ],
)
def test_initials_come_from_first_and_last_words(name, expected_initials):
    assert format_initials(name) == expected_initials


def test_event_holds_only_initials_and_times(event_id, google_stub):
    assert json.loads(google_stub.requests[-1].content) == {
        "id": event_id,
        "summary": "M. A.",
        "status": "confirmed",
        "visibility": "private",
        "start": {"dateTime": "2027-01-14T18:00:00+00:00", "timeZone": "America/Sao_Paulo"},
        "end": {"dateTime": "2027-01-14T18:50:00+00:00", "timeZone": "America/Sao_Paulo"},
    }


def test_connecting_sends_only_future_sessions(connect_calendar, google_account, current_time):
    SessionFactory(start=current_time - timedelta(days=1))
    SessionFactory(status="cancelled")
    SessionFactory(start=FRIDAY_START)

    connect_calendar()

    assert list_event_starts(google_account) == [FRIDAY_START]


def test_session_of_another_account_is_not_sent(connect_calendar, google_account, other_account):
    with activate_account_scope(other_account):
        SessionFactory()

    connect_calendar()

    assert google_account.events == {}


def test_saving_a_session_makes_no_request(move_session, google_stub, run_on_commit):
    google_stub.requests.clear()

    with run_on_commit():
        move_session(FRIDAY_START)

    assert google_stub.requests == []


def test_new_session_is_sent_ahead_of_the_next_poll(synced_session, google_account, run_calendar_scan):
    SessionFactory(start=FRIDAY_START)

    run_calendar_scan(timedelta(seconds=15))

    assert list_event_starts(google_account) == [synced_session.start, FRIDAY_START]


def test_moved_session_moves_its_event(move_session, google_account, run_calendar_scan):
    move_session(FRIDAY_START)

    run_calendar_scan()

    assert list_event_starts(google_account) == [FRIDAY_START]


def test_series_edit_moves_the_following_events(
    api_client, connect_calendar, google_account, run_calendar_scan
):
    series = SeriesFactory(occurrence_count=3)
    connect_calendar()
    api_client.patch(f"/sessions/{series.id}", {"start": FRIDAY_START, "includes_following": True})

    run_calendar_scan()

    assert list_event_starts(google_account) == [FRIDAY_START + timedelta(weeks=index) for index in range(3)]


@pytest.mark.parametrize("elapsed_time", [timedelta(0), timedelta(days=20)])
def test_cancelled_session_loses_its_event(
    api_client, synced_session, google_account, run_calendar_scan, elapsed_time
):
    run_calendar_scan(elapsed_time)
    set_status(api_client, synced_session, "cancelled")

    run_calendar_scan()

    assert list_event_starts(google_account) == []


def test_renamed_patient_gets_new_initials(api_client, synced_session, google_account, run_calendar_scan):
    api_client.patch(f"/patients/{synced_session.patient_id}", {"name": "Marina Costa"})

    run_calendar_scan()

    assert google_account.list_live_events()[0]["summary"] == "M. C."


def test_events_of_erased_patient_are_deleted(synced_session, google_account, run_calendar_scan):
    synced_session.patient.delete()

    run_calendar_scan()

    assert list_event_starts(google_account) == []
    assert not EventLink.objects.exists()


def test_existing_event_id_is_adopted_after_409(move_session, google_account, run_calendar_scan):
    run_calendar_scan()
    EventLink.objects.all().delete()
    move_session(FRIDAY_START)

    run_calendar_scan()

    assert list_event_starts(google_account) == [FRIDAY_START]


def test_refused_restoration_falls_back_to_a_new_event(
    api_client, synced_session, google_stub, run_calendar_scan
):
    set_status(api_client, synced_session, "cancelled")
    run_calendar_scan()
    reopen_session(api_client, synced_session)
    google_stub.fail_request("PATCH", 403, "forbidden")

    run_calendar_scan()

    assert list_event_starts(google_stub.account) == [synced_session.start]


def test_transient_404_does_not_duplicate_an_event(move_session, google_stub, run_calendar_scan):
    move_session(FRIDAY_START)
    google_stub.fail_request("PATCH", 404, "notFound")

    run_calendar_scan()

    assert list_event_starts(google_stub.account) == [FRIDAY_START]


def test_lost_insert_response_does_not_duplicate_an_event(connect_calendar, google_stub, run_calendar_scan):
    SessionFactory(start=FRIDAY_START)
    google_stub.drop_response("POST .*/events")
    connect_calendar()

    run_calendar_scan()

    assert list_event_starts(google_stub.account) == [FRIDAY_START]


def test_lost_insert_response_leaves_no_event_after_cancellation(
    api_client, connect_calendar, google_stub, run_calendar_scan
):
    session = SessionFactory()
    google_stub.drop_response("POST .*/events")
    connect_calendar()
    set_status(api_client, session, "cancelled")

    run_calendar_scan()

    assert list_event_starts(google_stub.account) == []


def test_rejected_event_does_not_block_later_ones(api_client, connect_calendar, google_stub):
    SessionFactory()
    SessionFactory(start=FRIDAY_START)
    google_stub.fail_request("POST .*/events", 400, "invalid")

    connect_calendar()

    assert list_event_starts(google_stub.account) == [FRIDAY_START]
    assert api_client.get("/calendar").json()["problem"] == "rejected"
