from datetime import timedelta

import pytest

from dev.google_calendar import simulator
from enquadre.calendar_sync.tests.helpers import (
    FRIDAY_START,
    list_event_starts,
    reload_session,
    reopen_session,
    set_status,
)
from enquadre.core.account_scope import activate_account_scope
from enquadre.reminders.models import Reminder
from test.database import read_raw_row
from test.factories.scheduling import SessionFactory


def test_moved_event_reschedules_its_session(synced_session, move_event, run_calendar_scan):
    move_event(FRIDAY_START)

    run_calendar_scan()

    assert reload_session(synced_session).start == FRIDAY_START


@pytest.mark.parametrize("duration_minutes", [15, 240])
def test_resized_event_sets_the_duration(synced_session, move_event, run_calendar_scan, duration_minutes):
    move_event(synced_session.start, duration_minutes)

    run_calendar_scan()

    assert reload_session(synced_session).duration_minutes == duration_minutes


def test_moved_event_discards_the_confirmation(api_client, synced_session, move_event, run_calendar_scan):
    set_status(api_client, synced_session, "confirmed")
    move_event(FRIDAY_START)

    run_calendar_scan()

    assert reload_session(synced_session).status == "scheduled"


def test_event_moved_within_24_hours_sends_the_reminder(move_event, run_calendar_scan, current_time):
    start = current_time + timedelta(hours=5)
    move_event(start)

    run_calendar_scan()

    assert Reminder.objects.get().session_start == start


def test_applied_move_is_not_written_back(move_event, google_stub, run_calendar_scan):
    move_event(FRIDAY_START)
    google_stub.requests.clear()

    run_calendar_scan()

    assert google_stub.list_write_requests() == []


def test_sync_request_applies_a_move_ahead_of_the_poll(api_client, synced_session, move_event, run_on_commit):
    move_event(FRIDAY_START)

    with run_on_commit():
        api_client.post("/calendar/sync")

    assert reload_session(synced_session).start == FRIDAY_START


def test_change_on_a_later_page_is_applied(connect_calendar, google_account, run_calendar_scan, monkeypatch):
    monkeypatch.setattr(simulator, "MAX_PAGE_SIZE", 1)
    sessions = SessionFactory.create_batch(3)
    connect_calendar()
    for session in sessions:
        google_account.move_event(session.id.hex, start=FRIDAY_START, duration_minutes=50)

    run_calendar_scan()

    assert [reload_session(session).start for session in sessions] == [FRIDAY_START] * 3


def test_deleted_event_cancels_its_session(synced_session, event_id, google_account, run_calendar_scan):
    google_account.delete_event(event_id)

    run_calendar_scan()

    assert reload_session(synced_session).status == "cancelled"


def test_deleted_event_notifies_once(
    synced_session, event_id, google_account, run_calendar_scan, notifier_calls
):
    google_account.delete_event(event_id)

    run_calendar_scan()
    run_calendar_scan()

    assert [(call.title, call.subject.id) for call in notifier_calls] == [
        ("Sessão de Marina Albuquerque cancelada", synced_session.id)
    ]


def test_undone_cancellation_restores_the_event(
    api_client, synced_session, event_id, google_account, run_calendar_scan
):
    google_account.delete_event(event_id)
    run_calendar_scan()
    reopen_session(api_client, synced_session)

    run_calendar_scan()

    assert list_event_starts(google_account) == [synced_session.start]


def test_event_restored_in_google_reopens_its_session(
    synced_session, event_id, google_account, run_calendar_scan
):
    google_account.delete_event(event_id)
    run_calendar_scan()
    google_account.edit_event(event_id, status="confirmed")

    run_calendar_scan()

    assert reload_session(synced_session).status == "scheduled"


@pytest.mark.parametrize("status", ["done", "missed"])
def test_move_of_a_finished_session_is_reverted(
    api_client, synced_session, move_event, google_account, run_calendar_scan, status
):
    set_status(api_client, synced_session, status)
    move_event(FRIDAY_START)

    run_calendar_scan()

    assert (
        list_event_starts(google_account) == [reload_session(synced_session).start] == [synced_session.start]
    )


@pytest.mark.parametrize("status", ["done", "missed"])
def test_deleted_event_does_not_cancel_a_finished_session(
    api_client, synced_session, event_id, google_account, run_calendar_scan, status
):
    set_status(api_client, synced_session, status)
    google_account.delete_event(event_id)

    run_calendar_scan()

    assert reload_session(synced_session).status == status


@pytest.mark.parametrize(
    ("start", "duration_minutes"),
    [(FRIDAY_START, 300), (FRIDAY_START, 14), (FRIDAY_START, 50.5), (FRIDAY_START.replace(year=2200), 50)],
)
def test_invalid_times_are_reverted(
    synced_session, move_event, google_account, run_calendar_scan, start, duration_minutes
):
    move_event(start, duration_minutes)

    run_calendar_scan()

    assert (
        list_event_starts(google_account) == [reload_session(synced_session).start] == [synced_session.start]
    )


def test_all_day_event_is_reverted(synced_session, event_id, google_account, run_calendar_scan):
    google_account.make_event_all_day(event_id)

    run_calendar_scan()

    assert list_event_starts(google_account) == [synced_session.start]


def test_recurrence_is_reverted(event_id, google_account, run_calendar_scan):
    google_account.edit_event(event_id, recurrence=["RRULE:FREQ=WEEKLY"])

    run_calendar_scan()

    assert google_account.events[event_id]["recurrence"] == []


def test_reverted_edit_is_explained(move_event, run_calendar_scan, notifier_calls):
    move_event(FRIDAY_START, 300)

    run_calendar_scan()

    assert [call.title for call in notifier_calls] == ["Uma alteração no Google Agenda foi desfeita"]


def test_event_with_the_id_of_a_foreign_session_is_ignored(
    synced_session, other_account, google_stub, run_calendar_scan
):
    with activate_account_scope(other_account):
        foreign_session = SessionFactory()
    expected_row = read_raw_row(foreign_session)
    google_stub.account.move_event(foreign_session.id.hex, start=FRIDAY_START, duration_minutes=50)
    google_stub.requests.clear()

    run_calendar_scan()

    assert read_raw_row(foreign_session) == expected_row
    assert google_stub.list_write_requests() == []
