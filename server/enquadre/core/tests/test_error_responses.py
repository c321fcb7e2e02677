import pytest
from rest_framework.exceptions import ValidationError

from enquadre.core.error_responses import handle_exception
from enquadre.core.errors import RequestError


def test_nested_validation_error_has_dotted_field_name():
    error = ValidationError({"members": [{}, {"name": ["Missing"]}]}, code="required")

    body = handle_exception(error, {}).data

    assert body["field_errors"] == [{"field": "members.1.name", "code": "required", "params": {}}]


def test_request_error_with_field_carries_params():
    error = RequestError(
        code="too_late", message="end_date is too late", field="end_date", params={"max": "x"}
    )

    assert handle_exception(error, {}).data == {
        "code": "too_late",
        "message": "end_date is too late",
        "field_errors": [{"field": "end_date", "code": "too_late", "params": {"max": "x"}}],
    }


@pytest.mark.parametrize(("body", "expected_code"), [("{", "parse_error"), ("[]", "invalid_input")])
def test_malformed_body_gets_error_body(api_client, body, expected_code):
    response = api_client.post("/patients", body, content_type="application/json")

    assert response.json()["code"] == expected_code


def test_deeply_nested_body_is_refused(api_client):
    response = api_client.post("/patients", "[" * 100_000, content_type="application/json")

    assert response.json()["code"] == "parse_error"


def test_oversized_body_is_refused(api_client):
    response = api_client.post("/patients", {"notes": "x" * 3_000_000})

    assert response.json()["code"] == "body_too_large"
