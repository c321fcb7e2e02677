import socket
from datetime import timedelta

import pytest
from django.utils import timezone

from dev.fakes import FakeSubscriptionStatus
from enquadre.accounts.models import Account
from enquadre.calendar_sync.claims import CLAIM_TIMEOUT, claim_connection
from enquadre.calendar_sync.models import CalendarConnection
from enquadre.calendar_sync.tests.helpers import FRIDAY_START, list_event_starts, reload_session
from test.concurrency import run_concurrently
from test.database import capture_queries
from test.factories.calendar_sync import CalendarConnectionFactory
from test.factories.scheduling import SessionFactory


def get_link_state(api_client):
    calendar = api_client.get("/calendar").json()
    return api_client.get("/account").json()["calendar_linked"], calendar["status"], calendar["problem"]


def test_revoked_grant_unlinks_the_calendar(api_client, synced_session, google_account, run_calendar_scan):
    google_account.revoke_grant()

    run_calendar_scan()

    assert get_link_state(api_client) == (False, "revoked", None)


def test_revoked_grant_notifies_once(synced_session, google_account, run_calendar_scan, notifier_calls):
    google_account.revoke_grant()

    run_calendar_scan()
    run_calendar_scan()

    assert [call.subject.kind for call in notifier_calls] == ["calendar"]


def test_expired_access_token_is_refreshed_once(synced_session, google_account, run_calendar_scan):
    google_account.access_tokens.clear()

    run_calendar_scan()
    run_calendar_scan()

    assert google_account.access_tokens == [CalendarConnection.objects.get().access_token]


@pytest.mark.parametrize(
    ("status", "reason", "expected_problem"),
    [
        (403, "rateLimitExceeded", "rate_limited"),
        (403, "userRateLimitExceeded", "rate_limited"),
        (403, "quotaExceeded", "rate_limited"),
        (429, "rateLimitExceeded", "rate_limited"),
        (500, "backendError", "unavailable"),
        (404, "notFound", "unavailable"),
        (403, "forbidden", "rejected"),
    ],
)
def test_error_response_keeps_the_calendar_linked(
    api_client, synced_session, google_stub, run_calendar_scan, status, reason, expected_problem
):
    google_stub.fail_request("GET .*/events", status, reason)

    run_calendar_scan()

    assert get_link_state(api_client) == (True, "connected", expected_problem)


def test_timeout_keeps_the_calendar_linked(api_client, synced_session, run_calendar_scan, settings):
    settings.GOOGLE_TIMEOUT_SECONDS = 0.2
    with socket.create_server(("127.0.0.1", 0)) as silent_server:
        settings.GOOGLE_CALENDAR_URL = f"http://127.0.0.1:{silent_server.getsockname()[1]}"

        run_calendar_scan()

    assert get_link_state(api_client) == (True, "connected", "unavailable")


def test_token_endpoint_outage_keeps_the_calendar_linked(
    api_client, synced_session, google_stub, run_calendar_scan
):
    google_stub.account.access_tokens.clear()
    google_stub.fail_request("/token", 503, "backendError")

    run_calendar_scan()

    assert get_link_state(api_client) == (True, "connected", "unavailable")


@pytest.mark.parametrize(
    ("reason", "elapsed_time"),
    [("rateLimitExceeded", timedelta(seconds=59)), ("quotaExceeded", timedelta(hours=3))],
)
def test_rate_limit_delays_the_next_request(
    move_session, google_stub, run_calendar_scan, reason, elapsed_time
):
    move_session(FRIDAY_START)
    google_stub.fail_request("PATCH", 403, reason)
    run_calendar_scan()
    google_stub.requests.clear()

    run_calendar_scan(elapsed_time)

    assert google_stub.requests == []


def test_sync_recovers_after_a_rate_limit(api_client, move_session, google_stub, run_calendar_scan):
    move_session(FRIDAY_START)
    google_stub.fail_request("PATCH", 429, "rateLimitExceeded")
    run_calendar_scan()

    run_calendar_scan(timedelta(minutes=1))

    assert list_event_starts(google_stub.account) == [FRIDAY_START]
    assert get_link_state(api_client) == (True, "connected", None)


def test_deleted_calendar_prompts_a_reconnect(api_client, synced_session, google_account, run_calendar_scan):
    google_account.delete_calendar()

    run_calendar_scan()

    assert get_link_state(api_client) == (False, "calendar_deleted", None)


def test_events_deleted_with_their_calendar_cancel_nothing(
    synced_session, event_id, google_stub, run_calendar_scan
):
    google_stub.account.delete_event(event_id)
    google_stub.run_before_request("GET .*/calendars/[^/]+$", google_stub.account.delete_calendar)

    run_calendar_scan()

    assert reload_session(synced_session).status == "scheduled"


@pytest.mark.parametrize("fields", [{"subscription_active": False}, {"deletion_requested_at": FRIDAY_START}])
def test_account_that_is_not_operating_makes_no_request(
    synced_session, google_stub, run_calendar_scan, fields
):
    Account.objects.update(**fields)
    google_stub.requests.clear()

    run_calendar_scan()

    assert google_stub.requests == []


def test_running_sync_stops_when_the_account_stops_operating(
    connect_calendar, google_stub, settings, monkeypatch
):
    settings.SUBSCRIPTION_STATUS = "dev.fakes.FakeSubscriptionStatus"
    SessionFactory.create_batch(3)
    google_stub.run_before_request(
        "POST .*/events", lambda: monkeypatch.setattr(FakeSubscriptionStatus, "result", False)
    )

    connect_calendar()

    assert len(google_stub.account.events) == 1


def test_sync_resumes_after_the_claim_of_a_killed_worker_expires(
    move_session, google_account, run_calendar_scan
):
    move_session(FRIDAY_START)
    assert claim_connection(CalendarConnection.objects.get().id, current_time=timezone.now())

    run_calendar_scan(CLAIM_TIMEOUT)

    assert list_event_starts(google_account) == [FRIDAY_START]


@pytest.mark.django_db(transaction=True)
def test_only_one_worker_claims_a_connection(account):
    connection = CalendarConnectionFactory()

    claims = run_concurrently(lambda: claim_connection(connection.id, current_time=timezone.now()))

    assert claims.count(None) == 1


def test_idle_sync_query_count_does_not_grow_with_sessions(synced_session, run_calendar_scan):
    def count_idle_sync_queries():
        run_calendar_scan()
        with capture_queries() as queries:
            run_calendar_scan()
        return len(queries)

    SessionFactory()
    expected_count = count_idle_sync_queries()
    SessionFactory.create_batch(10)

    assert count_idle_sync_queries() == expected_count
