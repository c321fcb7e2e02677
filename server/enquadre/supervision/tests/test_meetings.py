import uuid

from test.clock import parse_local_time
from test.factories.supervision import MeetingFactory, SupervisionGroupFactory


def test_meeting_needs_no_group(api_client):
    response = api_client.post("/meetings", {"id": uuid.uuid4(), "date": "2027-01-12T13:00:00Z"})

    assert response.json()["group"] is None


def test_meetings_of_group_are_latest_first(api_client):
    group = SupervisionGroupFactory()
    MeetingFactory(group=group, date=parse_local_time("2027-01-12 19:00"), notes="later")
    MeetingFactory(group=group, date=parse_local_time("2027-01-05 19:00"), notes="earlier")
    MeetingFactory(notes="other group")

    page = api_client.get(f"/meetings?group={group.id}").json()

    assert [meeting["notes"] for meeting in page["results"]] == ["later", "earlier"]


def test_upcoming_starts_at_local_midnight(current_time, api_client):
    MeetingFactory(date=parse_local_time("2027-01-12 19:00"), notes="tomorrow")
    MeetingFactory(date=parse_local_time("2027-01-11 00:00"), notes="today")
    MeetingFactory(date=parse_local_time("2027-01-10 23:59"), notes="yesterday")

    meetings = api_client.get("/meetings/upcoming").json()

    assert [meeting["notes"] for meeting in meetings] == ["today", "tomorrow"]


def test_deleting_group_keeps_its_meetings(api_client):
    meeting = MeetingFactory()

    api_client.delete(f"/supervision-groups/{meeting.group_id}")

    assert api_client.get(f"/meetings/{meeting.id}").json()["notes"] == meeting.notes


def test_update_replaces_members(api_client):
    group_path = f"/supervision-groups/{SupervisionGroupFactory().id}"

    api_client.patch(group_path, {"members": [" Íris Campos "]})

    assert api_client.get(group_path).json()["members"] == ["Íris Campos"]
