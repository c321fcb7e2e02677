from datetime import timedelta

from enquadre.calendar_sync.tests.helpers import (
    FRIDAY_START,
    SATURDAY_START,
    list_event_starts,
    reload_session,
)
from test.database import read_raw_row


def test_later_change_in_google_wins(
    synced_session, move_session, move_event, google_account, run_calendar_scan
):
    move_session(FRIDAY_START)
    move_event(SATURDAY_START)

    run_calendar_scan()

    assert list_event_starts(google_account) == [reload_session(synced_session).start] == [SATURDAY_START]


def test_later_change_in_the_app_wins(
    synced_session, move_session, move_event, google_account, run_calendar_scan
):
    move_event(SATURDAY_START)
    move_session(FRIDAY_START)

    run_calendar_scan()

    assert list_event_starts(google_account) == [reload_session(synced_session).start] == [FRIDAY_START]


def test_move_in_the_app_wins_over_an_earlier_deletion(
    event_id, move_session, google_account, run_calendar_scan
):
    google_account.delete_event(event_id)
    move_session(FRIDAY_START)

    run_calendar_scan()

    assert list_event_starts(google_account) == [FRIDAY_START]


def test_later_colour_change_does_not_undo_a_move(
    event_id, move_session, google_account, run_calendar_scan, time_machine
):
    move_session(FRIDAY_START)
    time_machine.shift(timedelta(seconds=1))
    google_account.edit_event(event_id, colorId="5")

    run_calendar_scan()

    assert list_event_starts(google_account) == [FRIDAY_START]


def test_change_between_pull_and_push_is_merged_after_412(
    synced_session, move_session, move_event, google_stub, run_calendar_scan
):
    move_session(FRIDAY_START)
    google_stub.run_before_request("PATCH", lambda: move_event(SATURDAY_START))

    run_calendar_scan()

    assert (
        list_event_starts(google_stub.account) == [reload_session(synced_session).start] == [SATURDAY_START]
    )


def test_delayed_write_of_an_older_revision_does_not_move_the_session_back(
    synced_session, move_session, move_event, google_stub, run_calendar_scan
):
    move_session(FRIDAY_START)
    google_stub.fail_request("PATCH", 504, "backendError")
    run_calendar_scan()
    move_session(SATURDAY_START)
    # Google applies the request that had timed out.
    move_event(FRIDAY_START)

    run_calendar_scan()

    assert (
        list_event_starts(google_stub.account) == [reload_session(synced_session).start] == [SATURDAY_START]
    )


def test_echo_of_our_own_write_changes_nothing(synced_session, google_stub, run_calendar_scan):
    expected_row = read_raw_row(synced_session)
    google_stub.requests.clear()

    run_calendar_scan()
    run_calendar_scan()

    assert read_raw_row(synced_session) == expected_row
    assert [request.method for request in google_stub.requests] == ["GET", "GET"]


def test_expired_sync_token_changes_nothing(synced_session, google_stub, run_calendar_scan):
    expected_row = read_raw_row(synced_session)
    google_stub.account.expire_sync_tokens()
    google_stub.requests.clear()

    run_calendar_scan()

    assert read_raw_row(synced_session) == expected_row
    assert google_stub.list_write_requests() == []


def test_expired_sync_token_loses_no_move(synced_session, move_event, google_account, run_calendar_scan):
    move_event(FRIDAY_START)
    google_account.expire_sync_tokens()

    run_calendar_scan()

    assert reload_session(synced_session).start == FRIDAY_START


def test_event_absent_from_a_full_listing_is_written_again(synced_session, google_account, run_calendar_scan):
    google_account.events.clear()
    google_account.expire_sync_tokens()

    run_calendar_scan()

    assert list_event_starts(google_account) == [synced_session.start]
