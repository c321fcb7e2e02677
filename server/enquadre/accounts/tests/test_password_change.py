import pytest
from rest_framework.test import APIClient

from enquadre.accounts.services import issue_device_token
from test.factories.accounts import PASSWORD

NEW_PASSWORD = "a quiet consulting room"


def change_password(api_client, *, password=PASSWORD, new_password=NEW_PASSWORD):
    return api_client.post("/account/password", {"password": password, "new_password": new_password})


def test_new_password_signs_in(account, api_client):
    change_password(api_client)

    response = APIClient().post("/auth/sign-in", {"email": account.owner_email, "password": NEW_PASSWORD})

    assert response.status_code == 200


def test_change_signs_out_other_devices(account, api_client):
    other_device = APIClient(headers={"Authorization": f"Token {issue_device_token(account)}"})

    change_password(api_client)

    assert other_device.get("/account").status_code == 401


def test_change_keeps_this_device_signed_in(api_client):
    change_password(api_client)

    assert api_client.get("/account").status_code == 200


def test_change_reaches_open_apps(api_client, run_on_commit, invalidated_resources):
    with run_on_commit():
        change_password(api_client)

    assert invalidated_resources == {"account"}


def test_change_needs_current_password(api_client):
    field_errors = change_password(api_client, password="wrong").json()["field_errors"]

    assert field_errors == [{"field": "password", "code": "wrong_password", "params": {}}]


@pytest.mark.parametrize(
    ("new_password", "expected_code"),
    [
        ("tx7-kq2", "password_too_short"),
        ("password123", "password_too_common"),
        ("8302749165028", "password_entirely_numeric"),
        ("helenaprado", "password_too_similar"),
    ],
)
def test_weak_password_is_refused(api_client, new_password, expected_code):
    assert change_password(api_client, new_password=new_password).json()["code"] == expected_code


def test_change_is_throttled_after_ten_wrong_passwords(api_client):
    for _ in range(10):
        change_password(api_client, password="wrong")

    assert change_password(api_client).status_code == 429
