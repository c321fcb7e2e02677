import uuid

import pytest

from enquadre.scheduling.models import Session, TimeOff
from test.clock import parse_local_time
from test.factories.scheduling import SeriesFactory

pytestmark = pytest.mark.usefixtures("current_time")

TIME_OFF = {"id": uuid.uuid4(), "start_date": "2027-01-26", "end_date": "2027-02-02"}


def renew_late_evening_series(api_client):
    """Renew a weekly series from 19 January, and return the statuses of its first four sessions."""
    series = SeriesFactory(start=parse_local_time("2027-01-19 22:00"), occurrence_count=1)
    api_client.post(f"/series/{series.id}/renewal", {"renews_automatically": True})
    return list(Session.objects.order_by("start").values_list("status", flat=True)[:4])


def test_renewal_cancels_its_sessions_in_time_off(api_client):
    api_client.post("/time-off", TIME_OFF)

    assert renew_late_evening_series(api_client) == ["scheduled", "cancelled", "cancelled", "scheduled"]


def test_deleted_time_off_does_not_affect_renewal(api_client):
    api_client.post("/time-off", TIME_OFF)

    api_client.delete(f"/time-off/{TIME_OFF['id']}")

    assert renew_late_evening_series(api_client) == ["scheduled"] * 4


def test_list_leaves_out_time_off_that_has_ended(api_client):
    api_client.post("/time-off", TIME_OFF)
    api_client.post("/time-off", {"id": uuid.uuid4(), "start_date": "2026-07-01", "end_date": "2026-07-15"})

    assert [period["end_date"] for period in api_client.get("/time-off").json()] == ["2027-02-02"]


def test_replayed_create_stores_one_time_off(api_client):
    for _ in range(2):
        api_client.post("/time-off", TIME_OFF)

    assert TimeOff.objects.count() == 1


def test_end_date_before_start_date_is_refused(api_client):
    response = api_client.post("/time-off", TIME_OFF | {"end_date": "2027-01-25"})

    assert response.json()["field_errors"][0]["code"] == "invalid_date_range"
