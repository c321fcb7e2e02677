import pytest


@pytest.mark.parametrize(
    ("typed_value", "expected_value"),
    [("06/154321", "06/154321"), ("CRP 6/154.321", "06/154321"), ("crp-04 12345", "04/12345"), ("", "")],
)
def test_registration_number_is_normalized(api_client, typed_value, expected_value):
    response = api_client.patch("/account", {"reg_number": typed_value})

    assert response.json()["reg_number"] == expected_value


@pytest.mark.parametrize(
    ("field", "value", "expected_code"),
    [
        ("reg_number", "abc", "invalid_crp"),
        ("cpf", "123", "invalid_cpf"),
        ("time_zone", "Mars/Base", "invalid"),
    ],
)
def test_invalid_profile_value_is_refused(api_client, field, value, expected_code):
    response = api_client.patch("/account", {field: value})

    assert response.json()["field_errors"] == [{"field": field, "code": expected_code, "params": {}}]


def test_owner_cannot_change_plan(api_client):
    assert api_client.patch("/account", {"plan": "basic"}).json()["plan"] == "performance"
