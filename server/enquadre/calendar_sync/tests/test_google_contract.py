"""The adapter's Calendar requests, checked against Google's discovery document."""

import json
import re

import pytest
from jsonschema import Draft202012Validator

from config.settings.google_calendar import GOOGLE_CALENDAR_URL
from dev.google_calendar import simulator
from enquadre.calendar_sync.client import EventContent
from enquadre.calendar_sync.google.client import GoogleCalendarClient
from enquadre.calendar_sync.google.oauth import SCOPE
from enquadre.calendar_sync.tests.helpers import FRIDAY_START, SATURDAY_START

pytestmark = pytest.mark.contract


@pytest.fixture(scope="module")
def discovery(contracts_directory):
    return json.loads((contracts_directory / "google-calendar-v3.discovery.json").read_text())


@pytest.fixture
def calls(google_stub, discovery, monkeypatch):
    """Each request of every adapter operation, with the discovery method that it matches."""
    monkeypatch.setattr(simulator, "MAX_PAGE_SIZE", 1)
    content = EventContent("M. A.", FRIDAY_START, SATURDAY_START, "America/Sao_Paulo")
    client = GoogleCalendarClient()
    grant = client.exchange_code(google_stub.account.issue_code(SCOPE))
    google_stub.requests.clear()

    calendar_id = client.create_calendar(grant, name="Enquadre", time_zone=content.time_zone)
    calendar = client.open_calendar(grant, calendar_id)
    calendar.verify_existence()
    calendar.insert_event("event1", content)
    calendar.insert_event("event2", content)
    calendar.list_events(sync_token=calendar.list_events().sync_token)
    event = calendar.update_event("event1", content, etag=calendar.get_event("event1").etag)
    calendar.delete_event("event1", etag=event.etag)
    return [(request, find_method(discovery, request)) for request in google_stub.requests]


def find_method(discovery, request):
    [method] = [
        method
        for resource in discovery["resources"].values()
        for method in resource["methods"].values()
        if method["httpMethod"] == request.method
        and re.fullmatch(
            discovery["basePath"] + re.sub(r"\{\w+\}", "[^/]+", method["path"]), request.url.path
        )
    ]
    return method


def convert_to_json_schema(discovery, schema, *, allows_null):
    """Unknown properties are errors. In a patch, null clears a property."""
    if "$ref" in schema:
        schema = discovery["schemas"][schema["$ref"]]
    result = {"type": [schema["type"], "null"] if allows_null else schema["type"]}
    if schema.get("format") == "date-time":
        result["pattern"] = r"^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d(\.\d+)?(Z|[+-]\d\d:\d\d)$"
    if "properties" in schema:
        result["additionalProperties"] = False
        result["properties"] = {
            name: convert_to_json_schema(discovery, child, allows_null=allows_null)
            for name, child in schema["properties"].items()
        }
    return result


def test_production_url_is_the_documented_base_url(discovery):
    assert discovery["baseUrl"] == f"{GOOGLE_CALENDAR_URL}/"


def test_requests_match_the_expected_methods(calls):
    assert {method["id"].removeprefix("calendar.") for _, method in calls} == {
        "calendars.get",
        "calendars.insert",
        "events.delete",
        "events.get",
        "events.insert",
        "events.list",
        "events.patch",
    }


def test_scope_allows_every_method(calls):
    assert [method["id"] for _, method in calls if SCOPE not in method["scopes"]] == []


def test_query_parameters_are_documented(calls):
    unknown_names = [
        name for request, method in calls for name in request.url.params if name not in method["parameters"]
    ]

    assert unknown_names == []


def test_request_bodies_match_their_schemas(calls, discovery):
    errors = []
    for request, method in calls:
        if request.content or "request" in method:
            schema = convert_to_json_schema(
                discovery, method["request"], allows_null=request.method == "PATCH"
            )
            errors += Draft202012Validator(schema).iter_errors(json.loads(request.content))

    assert errors == []
