import uuid
from datetime import timedelta
from decimal import Decimal

import pytest

from enquadre.core.account_scope import get_active_account
from enquadre.scheduling.models import Series, Session
from test.clock import parse_local_time
from test.factories.patients import PatientFactory
from test.factories.scheduling import SeriesFactory, SessionFactory

pytestmark = pytest.mark.usefixtures("current_time", "account")

FIRST_START = parse_local_time("2027-01-19 10:00")


def build_body(**overrides):
    return {
        "id": uuid.uuid4(),
        "patient": PatientFactory().id,
        "start": FIRST_START,
        "duration_minutes": 50,
        "modality": "online",
        "price": "220.00",
        "rule": "weekly",
        "occurrence_count": 10,
    } | overrides


def get_session_values(field_name):
    return list(Session.objects.order_by("series_position").values_list(field_name, flat=True))


def get_local_starts():
    return [
        f"{get_active_account().convert_to_local_time(start):%m-%d %H:%M}"
        for start in get_session_values("start")
    ]


def edit_session(api_client, position, **changes):
    return api_client.patch(f"/sessions/{Session.objects.get(series_position=position).id}", changes)


def test_replayed_create_stores_each_session_once(api_client):
    body = build_body()

    for _ in range(2):
        api_client.post("/series", body)

    assert get_session_values("status") == ["scheduled"] * 10


def test_first_session_has_series_id(api_client):
    body = build_body()

    api_client.post("/series", body)

    assert get_session_values("id")[0] == body["id"]


def test_id_of_existing_session_is_refused(api_client):
    assert api_client.post("/series", build_body(id=SessionFactory().id)).status_code == 404


@pytest.mark.parametrize("overrides", [{"occurrence_count": 53}, {"end_date": "2027-03-01"}])
def test_invalid_series_end_is_refused(api_client, overrides):
    response = api_client.post("/series", build_body(**overrides))

    assert response.json()["field_errors"][0]["field"] == "occurrence_count"


@pytest.mark.parametrize("occurrence_count", [2, 52])
def test_create_query_count_is_constant(api_client, django_assert_num_queries, occurrence_count):
    body = build_body(occurrence_count=occurrence_count)

    with django_assert_num_queries(9):
        api_client.post("/series", body)


def test_edit_of_one_session_leaves_others(api_client):
    SeriesFactory(start=FIRST_START, occurrence_count=3)

    edit_session(api_client, 2, start=parse_local_time("2027-01-28 15:00"))

    assert get_local_starts() == ["01-19 10:00", "01-28 15:00", "02-02 10:00"]


def test_repeated_edit_of_following_sessions_moves_them_once(api_client):
    SeriesFactory(start=FIRST_START, occurrence_count=3)

    for _ in range(2):
        edit_session(api_client, 2, start=parse_local_time("2027-01-28 15:00"), includes_following=True)

    assert get_local_starts() == ["01-19 10:00", "01-28 15:00", "02-04 15:00"]


def test_time_change_in_february_keeps_month_end(api_client):
    SeriesFactory(start=parse_local_time("2027-01-31 10:00"), rule="monthly", occurrence_count=3)

    edit_session(api_client, 2, start=parse_local_time("2027-02-28 11:00"), includes_following=True)

    assert get_local_starts() == ["01-31 10:00", "02-28 11:00", "03-31 11:00"]


@pytest.mark.parametrize("status", ["done", "missed"])
def test_edit_of_following_sessions_skips_finished_one(api_client, status):
    SeriesFactory(occurrence_count=3)
    Session.objects.filter(series_position=2).update(status=status)

    edit_session(api_client, 1, price="300.00", includes_following=True)

    assert get_session_values("price") == [Decimal(300), Decimal(200), Decimal(300)]


def test_moving_following_sessions_keeps_cancellation(api_client):
    SeriesFactory(start=FIRST_START, occurrence_count=2)
    Session.objects.filter(series_position=2).update(status="cancelled")

    edit_session(api_client, 1, start=FIRST_START + timedelta(days=1), includes_following=True)

    assert get_session_values("status") == ["scheduled", "cancelled"]


def test_cancel_of_following_sessions_skips_finished_one(api_client):
    SeriesFactory()
    Session.objects.filter(series_position=3).update(status="done")

    api_client.post(
        f"/sessions/{get_session_values('id')[1]}/status", {"status": "cancelled", "includes_following": True}
    )

    assert get_session_values("status") == ["scheduled", "cancelled", "done", "cancelled"]


def test_cancel_of_following_sessions_stops_renewal(api_client):
    series = SeriesFactory(renews_automatically=True)

    api_client.post(f"/sessions/{series.id}/status", {"status": "cancelled", "includes_following": True})

    assert not Series.objects.get().renews_automatically


@pytest.mark.parametrize(("elapsed_day_count", "expected_count"), [(15, 10), (16, 20)])
def test_series_renews_eight_weeks_before_it_ends(advance_clock, elapsed_day_count, expected_count):
    SeriesFactory(start=FIRST_START, occurrence_count=10, renews_automatically=True)

    advance_clock(timedelta(days=elapsed_day_count))
    advance_clock(timedelta(minutes=1))

    assert Session.objects.count() == expected_count


def test_renewal_continues_moved_series(api_client):
    series = SeriesFactory(start=FIRST_START, occurrence_count=2)
    edit_session(api_client, 2, start=parse_local_time("2027-01-28 15:00"), includes_following=True)

    api_client.post(f"/series/{series.id}/renewal", {"renews_automatically": True})

    assert get_local_starts()[1:4] == ["01-28 15:00", "02-04 15:00", "02-11 15:00"]


def test_late_renewal_creates_no_past_session(api_client):
    series = SeriesFactory(start=parse_local_time("2026-10-06 10:00"), occurrence_count=1)

    api_client.post(f"/series/{series.id}/renewal", {"renews_automatically": True})

    assert get_local_starts()[:2] == ["10-06 10:00", "01-12 10:00"]
