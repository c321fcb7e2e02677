import uuid
from datetime import timedelta

import pytest

from enquadre.core.account_scope import activate_account_scope
from enquadre.scheduling.models import Session
from test.clock import parse_local_time
from test.factories.patients import PatientFactory
from test.factories.scheduling import SeriesFactory, SessionFactory

pytestmark = pytest.mark.usefixtures("current_time")

JANUARY = {"start_date": "2027-01-01", "end_date": "2027-01-31"}


def build_body(**overrides):
    return {
        "id": uuid.uuid4(),
        "patient": PatientFactory().id,
        "start": "2027-01-20T13:00:00Z",
        "duration_minutes": 50,
        "modality": "online",
        "price": "220.00",
    } | overrides


def change_status(api_client, session, status):
    return api_client.post(f"/sessions/{session.id}/status", {"status": status})


def get_status(session):
    return Session.unscoped.get(id=session.id).status


def test_session_can_be_free_of_charge(api_client):
    assert api_client.post("/sessions", build_body(price=None)).status_code == 201


def test_replayed_create_stores_one_session(api_client):
    body = build_body()

    for _ in range(2):
        api_client.post("/sessions", body)

    assert Session.objects.count() == 1


def test_overlapping_session_is_allowed(api_client):
    api_client.post("/sessions", build_body())

    assert api_client.post("/sessions", build_body()).status_code == 201


@pytest.mark.parametrize(
    ("field", "value", "expected_code"),
    [
        ("duration_minutes", 14, "min_value"),
        ("duration_minutes", 241, "max_value"),
        ("price", "0.00", "min_value"),
        ("start", "9999-01-01T00:00:00Z", "year_out_of_range"),
    ],
)
def test_invalid_value_is_refused(api_client, field, value, expected_code):
    response = api_client.post("/sessions", build_body(**{field: value}))

    assert response.json()["field_errors"] == [{"field": field, "code": expected_code, "params": {}}]


def test_archived_patient_cannot_be_booked(api_client):
    response = api_client.post("/sessions", build_body(patient=PatientFactory(archived=True).id))

    assert response.json()["field_errors"][0]["code"] == "patient_archived"


def test_list_cuts_days_in_account_time_zone(api_client):
    late_session = SessionFactory(start=parse_local_time("2027-01-31 23:00"))
    SessionFactory(start=parse_local_time("2026-12-31 23:00"))

    assert [row["id"] for row in api_client.get("/sessions", JANUARY).json()] == [str(late_session.id)]


def test_list_refuses_range_over_one_year(api_client):
    response = api_client.get("/sessions", {"start_date": "2020-01-01", "end_date": "2027-01-01"})

    assert response.json()["field_errors"][0]["code"] == "invalid_date_range"


def test_list_row_equals_detail_response(api_client, current_time, advance_clock):
    series = SeriesFactory(occurrence_count=1, start=current_time + timedelta(hours=5))
    advance_clock(timedelta(minutes=1))

    assert api_client.get("/sessions", JANUARY).json() == [api_client.get(f"/sessions/{series.id}").json()]


@pytest.mark.parametrize("session_count", [1, 20])
def test_list_query_count_is_constant(api_client, django_assert_num_queries, session_count):
    SessionFactory.create_batch(session_count)

    with django_assert_num_queries(3):
        api_client.get("/sessions", JANUARY)


@pytest.mark.parametrize("status", ["confirmed", "done", "missed", "cancelled"])
def test_status_change_is_repeatable(api_client, status):
    session = SessionFactory()

    status_codes = [change_status(api_client, session, status).status_code for _ in range(2)]

    assert (status_codes, get_status(session)) == ([204, 204], status)


def test_cancelled_session_cannot_be_confirmed(api_client):
    response = change_status(api_client, SessionFactory(status="cancelled"), "confirmed")

    assert response.json()["code"] == "status_change_not_allowed"


@pytest.mark.parametrize("status", ["done", "missed", "cancelled"])
def test_repeated_reopen_restores_previous_status(api_client, status):
    session = SessionFactory(status="confirmed")
    change_status(api_client, session, status)

    for _ in range(2):
        api_client.post("/sessions/reopen", {"session_ids": [session.id]})

    assert get_status(session) == "confirmed"


@pytest.mark.parametrize(
    ("changes", "expected_status"),
    [
        ({"start": "2027-01-25T13:00:00Z"}, "scheduled"),
        ({"duration_minutes": 60, "price": None}, "confirmed"),
    ],
)
def test_only_new_start_resets_status(api_client, changes, expected_status):
    session = SessionFactory(status="confirmed")

    api_client.patch(f"/sessions/{session.id}", changes)

    assert get_status(session) == expected_status


def test_done_session_cannot_be_edited(api_client):
    response = api_client.patch(f"/sessions/{SessionFactory(status='done').id}", {"duration_minutes": 60})

    assert response.json()["code"] == "session_closed"


def test_bulk_cancel_skips_finished_sessions(api_client):
    sessions = [SessionFactory(status="confirmed"), SessionFactory(status="done")]

    api_client.post("/sessions/cancel", {"session_ids": [session.id for session in sessions]})

    assert [get_status(session) for session in sessions] == ["cancelled", "done"]


@pytest.mark.parametrize(("action", "status"), [("cancel", "scheduled"), ("reopen", "done")])
def test_bulk_action_ignores_foreign_session(api_client, other_account, action, status):
    with activate_account_scope(other_account):
        session = SessionFactory(status=status)

    api_client.post(f"/sessions/{action}", {"session_ids": [session.id]})

    assert get_status(session) == status


def test_unresolved_list_has_only_open_sessions_that_ended(api_client, current_time):
    ended_session = SessionFactory(start=current_time - timedelta(minutes=50))
    SessionFactory(start=current_time - timedelta(minutes=49))
    SessionFactory(start=current_time - timedelta(days=1), status="done")

    sessions = api_client.get("/sessions/unresolved").json()["sessions"]

    assert [row["id"] for row in sessions] == [str(ended_session.id)]


def test_upcoming_summary_describes_future_sessions(api_client):
    series = SeriesFactory(start=parse_local_time("2027-01-05 10:00"))

    assert api_client.get("/sessions/upcoming").json() == [
        {"patient": str(series.patient_id), "next_start": "2027-01-12T13:00:00Z", "session_count": 3}
    ]
