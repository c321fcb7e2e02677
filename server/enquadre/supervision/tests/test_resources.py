"""Behaviour that the four supervision resources share."""

import uuid
from dataclasses import dataclass

import pytest

from test.database import read_raw_row
from test.factories.supervision import (
    MeetingFactory,
    OpinionFactory,
    SupervisionCaseFactory,
    SupervisionGroupFactory,
)


@dataclass(frozen=True)
class Resource:
    path: str
    factory: type
    text_field: str

    @property
    def rows(self):
        return self.factory._meta.model.objects


CASES = Resource("/supervision-cases", SupervisionCaseFactory, "summary")
GROUPS = Resource("/supervision-groups", SupervisionGroupFactory, "name")
MEETINGS = Resource("/meetings", MeetingFactory, "notes")
OPINIONS = Resource("/opinions", OpinionFactory, "body")

every_resource = pytest.mark.parametrize(
    "resource", [CASES, GROUPS, MEETINGS, OPINIONS], ids=lambda resource: resource.path
)


def build_create_body(api_client, resource):
    return api_client.get(f"{resource.path}/{resource.factory().id}").json() | {"id": str(uuid.uuid4())}


@every_resource
def test_create_stores_text(api_client, resource):
    body = build_create_body(api_client, resource) | {resource.text_field: "Manejo da transferência"}

    api_client.post(resource.path, body)

    assert getattr(resource.rows.get(id=body["id"]), resource.text_field) == "Manejo da transferência"


@every_resource
def test_replayed_create_returns_first_response(api_client, resource):
    body = build_create_body(api_client, resource)
    expected_row = api_client.post(resource.path, body).json()

    response = api_client.post(resource.path, body)

    assert (response.status_code, response.json()) == (201, expected_row)


@every_resource
def test_update_changes_text(api_client, resource):
    row_path = f"{resource.path}/{resource.factory().id}"

    api_client.patch(row_path, {resource.text_field: "Texto revisto"})

    assert api_client.get(row_path).json()[resource.text_field] == "Texto revisto"


@every_resource
def test_delete_removes_row(api_client, resource):
    api_client.delete(f"{resource.path}/{resource.factory().id}")

    assert not resource.rows.exists()


@every_resource
def test_write_is_broadcast(api_client, resource, run_on_commit, invalidated_resources):
    with run_on_commit():
        api_client.post(resource.path, build_create_body(api_client, resource))

    assert resource.path.removeprefix("/") in invalidated_resources


@every_resource
@pytest.mark.parametrize("row_count", [1, 10])
def test_list_query_count_is_constant(api_client, django_assert_num_queries, resource, row_count):
    resource.factory.create_batch(row_count)

    with django_assert_num_queries(3):
        api_client.get(resource.path)


@pytest.mark.parametrize(
    ("resource", "fields"),
    [
        (CASES, {"alias": "texto sigiloso"}),
        (CASES, {"summary": "texto sigiloso"}),
        (GROUPS, {"name": "texto sigiloso"}),
        (GROUPS, {"members": ["texto sigiloso"]}),
        (MEETINGS, {"notes": "texto sigiloso"}),
        (OPINIONS, {"body": "texto sigiloso"}),
    ],
)
def test_text_is_stored_encrypted(account, resource, fields):
    assert "sigiloso" not in read_raw_row(resource.factory(**fields))


@pytest.mark.parametrize(
    ("resource", "changes", "expected_field", "expected_code"),
    [
        (CASES, {"alias": " "}, "alias", "blank"),
        (CASES, {"alias": "x" * 81}, "alias", "max_length"),
        (CASES, {"summary": "x" * 20_001}, "summary", "max_length"),
        (GROUPS, {"name": ""}, "name", "blank"),
        (GROUPS, {"members": ["Paula", ""]}, "members.1", "blank"),
        (GROUPS, {"members": ["Paula"] * 51}, "members", "max_length"),
        (MEETINGS, {"date": "0001-01-01T10:00:00Z"}, "date", "year_out_of_range"),
        (MEETINGS, {"notes": "x" * 20_001}, "notes", "max_length"),
        (OPINIONS, {"body": ""}, "body", "blank"),
        (OPINIONS, {"case": None}, "case", "null"),
        (OPINIONS, {"date": "9999-01-01"}, "date", "year_out_of_range"),
    ],
)
def test_invalid_value_is_refused(api_client, resource, changes, expected_field, expected_code):
    response = api_client.post(resource.path, build_create_body(api_client, resource) | changes)

    assert response.json()["field_errors"] == [{"field": expected_field, "code": expected_code, "params": {}}]
