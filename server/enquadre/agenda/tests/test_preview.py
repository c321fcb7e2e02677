import pytest

from test.clock import parse_local_time
from test.factories.scheduling import SessionFactory

WEEKLY_SERIES = {"rule": "weekly", "occurrence_count": 3}


def get_preview(api_client, **options):
    query = {"start": "2027-04-14T17:00:00Z", "duration_minutes": 50, "language": "pt-BR"}
    return api_client.get("/schedule-preview", query | options).json()


@pytest.mark.parametrize(
    ("skips_holidays", "expected_last_start"),
    [(False, "2027-04-28T17:00:00Z"), (True, "2027-05-05T17:00:00Z")],
)
def test_preview_gives_last_start(api_client, skips_holidays, expected_last_start):
    assert (
        get_preview(api_client, **WEEKLY_SERIES, skips_holidays=skips_holidays)["last_start"]
        == expected_last_start
    )


@pytest.mark.parametrize("skips_holidays", [False, True])
def test_preview_names_holidays(api_client, skips_holidays):
    holidays = get_preview(api_client, **WEEKLY_SERIES, skips_holidays=skips_holidays)["holidays"]

    assert holidays == [{"date": "2027-04-21", "name": "Tiradentes", "is_optional": False}]


@pytest.mark.parametrize(
    ("other_time", "status", "expected_count"),
    [
        ("14:30", "scheduled", 1),
        ("13:11", "scheduled", 1),
        ("13:10", "scheduled", 0),
        ("14:50", "scheduled", 0),
        ("14:00", "cancelled", 0),
    ],
)
def test_preview_finds_overlaps(api_client, other_time, status, expected_count):
    SessionFactory(start=parse_local_time(f"2027-04-28 {other_time}"), status=status)

    assert len(get_preview(api_client, **WEEKLY_SERIES)["overlapping_sessions"]) == expected_count


def test_edited_session_does_not_overlap_itself(api_client):
    session = SessionFactory(start=parse_local_time("2027-04-14 14:00"))

    assert get_preview(api_client, edited_session_id=session.id)["overlapping_sessions"] == []


def test_holidays_are_named_in_requested_language(api_client):
    holidays = api_client.get("/holidays", {"year": 2027, "language": "en"}).json()

    assert holidays[-1] == {"date": "2027-12-25", "name": "Christmas Day", "is_optional": False}
