from io import BytesIO
from zipfile import ZipFile

import pytest
from django.test import Client
from rest_framework.test import APIClient

from enquadre.accounts.models import Account
from enquadre.accounts.passwords.services import replace_password
from test.factories.accounts import PASSWORD, AccountFactory

pytestmark = pytest.mark.django_db


@pytest.fixture
def lapsed_account(current_time):
    return AccountFactory(subscription_active=False)


@pytest.fixture
def browser(client, lapsed_account):
    sign_in(client, lapsed_account)
    return client


def sign_in(client, account, password=PASSWORD):
    return client.post("/my-data/sign-in", {"username": account.owner_email, "password": password})


@pytest.mark.parametrize("path", ["", "/export", "/download", "/deletion", "/deletion/cancel"])
def test_page_requires_sign_in(client, path):
    assert client.post(f"/my-data{path}").url == "/my-data/sign-in"


def test_wrong_password_is_explained(client, lapsed_account):
    assert "Wrong e-mail or password." in sign_in(client, lapsed_account, "wrong").text


def test_sign_in_shares_rate_limit_with_app(client, lapsed_account):
    for _ in range(10):
        APIClient().post("/auth/sign-in", {"email": lapsed_account.owner_email, "password": "wrong"})

    assert "Too many attempts" in sign_in(client, lapsed_account).text


def test_lapsed_subscriber_downloads_export(browser, lapsed_account, run_on_commit):
    with run_on_commit():
        browser.post("/my-data/export")

    archive = ZipFile(BytesIO(browser.get(browser.get("/my-data/download").url).getvalue()))

    assert lapsed_account.owner_email in archive.read("dados/account.json").decode()


def test_download_without_export_returns_to_overview(browser):
    assert browser.get("/my-data/download").url == "/my-data"


def test_lapsed_subscriber_schedules_deletion(browser):
    response = browser.post("/my-data/deletion", {"password": PASSWORD}, follow=True)

    assert "25 de janeiro de 2027, às 09:00" in response.text


def test_deletion_needs_password_again(browser):
    browser.post("/my-data/deletion", {"password": "wrong"})

    assert Account.objects.get().deletion_requested_at is None


def test_lapsed_subscriber_cancels_deletion(browser):
    browser.post("/my-data/deletion", {"password": PASSWORD})

    browser.post("/my-data/deletion/cancel")

    assert Account.objects.get().deletion_requested_at is None


def test_password_change_ends_web_session(browser, lapsed_account):
    replace_password(lapsed_account, "a quiet consulting room")

    assert browser.get("/my-data").url == "/my-data/sign-in"


def test_cross_site_request_is_refused(lapsed_account):
    client = Client(enforce_csrf_checks=True)
    client.force_login(lapsed_account)

    assert client.post("/my-data/export").status_code == 403
