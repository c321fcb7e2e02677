from datetime import timedelta

import pytest
from django.utils import timezone
from rest_framework.test import APIClient

from dev.fakes import FakeSubscriptionStatus
from enquadre.accounts.models import DeviceToken
from enquadre.accounts.services import issue_device_token
from test.factories.accounts import PASSWORD, AccountFactory

pytestmark = pytest.mark.django_db


def sign_in(email, password=PASSWORD):
    return APIClient().post("/auth/sign-in", {"email": email, "password": password})


def get_account(token):
    return APIClient().get("/account", headers={"Authorization": f"Token {token}"})


def test_sign_in_returns_working_token(account):
    token = sign_in(account.owner_email).json()["token"]

    assert get_account(token).json()["id"] == str(account.id)


def test_sign_in_accepts_email_as_typed_on_a_phone(account):
    assert sign_in(f" {account.owner_email.capitalize()} ").status_code == 200


@pytest.mark.parametrize("email", ["known@example.com", "unknown@example.com"])
def test_wrong_credentials_do_not_reveal_whether_account_exists(email):
    AccountFactory(owner_email="known@example.com", subscription_active=False)

    assert sign_in(email, "wrong").json()["code"] == "invalid_credentials"


def test_inactive_subscription_is_refused_at_sign_in():
    response = sign_in(AccountFactory(subscription_active=False).owner_email)

    assert (response.status_code, response.json()["code"]) == (403, "subscription_inactive")


def test_subscription_is_checked_on_every_request(api_client, settings, monkeypatch):
    settings.SUBSCRIPTION_STATUS = "dev.fakes.FakeSubscriptionStatus"
    monkeypatch.setattr(FakeSubscriptionStatus, "result", False)

    assert api_client.get("/patients").json()["code"] == "subscription_inactive"


def test_sign_in_is_throttled_after_ten_failures(account):
    for _ in range(10):
        sign_in(account.owner_email, "wrong")

    assert sign_in(account.owner_email).status_code == 429


def test_successful_sign_ins_are_not_throttled(account):
    status_codes = {sign_in(account.owner_email).status_code for _ in range(12)}

    assert status_codes == {200}


def test_stored_digest_is_not_a_valid_token(account):
    issue_device_token(account)

    assert get_account(DeviceToken.objects.get().key).status_code == 401


@pytest.mark.parametrize(("field_name", "age_days"), [("last_used_at", 31), ("created_at", 181)])
def test_expired_token_is_rejected(account, field_name, age_days):
    token = issue_device_token(account)
    DeviceToken.objects.update(**{field_name: timezone.now() - timedelta(days=age_days)})

    assert get_account(token).status_code == 401


def test_sign_out_revokes_token(api_client):
    api_client.post("/auth/sign-out")

    assert api_client.get("/account").status_code == 401


def test_sign_out_keeps_other_devices_signed_in(account, api_client):
    other_device_token = issue_device_token(account)

    api_client.post("/auth/sign-out")

    assert get_account(other_device_token).status_code == 200
