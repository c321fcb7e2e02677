import re
from datetime import timedelta

import pytest
from django.test import Client
from rest_framework.test import APIClient

from enquadre.accounts.passwords.links import build_password_url
from enquadre.core.models import OutgoingEmail
from test.database import read_raw_row
from test.factories.accounts import AccountFactory

pytestmark = pytest.mark.django_db

NEW_PASSWORD = "a quiet consulting room"


def request_reset(email):
    return APIClient().post("/auth/password-reset", {"email": email})


def submit_password(client, url, new_password=NEW_PASSWORD, repeated_password=NEW_PASSWORD):
    form_url = client.get(url).url
    return client.post(form_url, {"new_password1": new_password, "new_password2": repeated_password})


def sign_in(account, password):
    return APIClient().post("/auth/sign-in", {"email": account.owner_email, "password": password})


def test_emailed_link_sets_new_password(account, client, mailoutbox, run_on_commit):
    with run_on_commit():
        request_reset(account.owner_email.upper())

    submit_password(client, re.search(r"http\S+", mailoutbox[0].body)[0])

    assert sign_in(account, NEW_PASSWORD).status_code == 200


def test_web_page_sends_link_to_lapsed_subscriber(client, mailoutbox, run_on_commit):
    account = AccountFactory(subscription_active=False)

    with run_on_commit():
        client.post("/password/reset", {"email": account.owner_email})

    assert mailoutbox[0].to == [account.owner_email]


def test_account_with_expired_invitation_gets_link(mailoutbox, run_on_commit):
    with run_on_commit():
        request_reset(AccountFactory(password=None).owner_email)

    assert len(mailoutbox) == 1


@pytest.mark.parametrize("email", ["known@example.com", "unknown@example.com"])
def test_answers_do_not_reveal_whether_account_exists(email):
    AccountFactory(owner_email="known@example.com")

    assert [request_reset(email).status_code for _ in range(4)] == [204, 204, 204, 429]


def test_one_ip_cannot_try_many_emails():
    for index in range(20):
        request_reset(f"owner{index}@example.org")

    assert request_reset("next@example.org").status_code == 429


def test_web_page_shares_rate_limit_with_app(client):
    for _ in range(3):
        request_reset("unknown@example.com")

    assert "Too many attempts" in client.post("/password/reset", {"email": "unknown@example.com"}).text


def test_reset_is_refused_without_mail_server(settings):
    settings.EMAIL_HOST = ""

    assert request_reset("unknown@example.com").json()["code"] == "password_reset_unavailable"


def test_queued_link_is_encrypted(account):
    request_reset(account.owner_email)

    assert "/password/" not in read_raw_row(OutgoingEmail.objects.get())


def test_reset_signs_out_every_device(account, api_client, client):
    submit_password(client, build_password_url(account))

    assert api_client.get("/account").status_code == 401


def test_reset_lifts_sign_in_rate_limit(account, client):
    for _ in range(10):
        sign_in(account, "forgotten")

    submit_password(client, build_password_url(account))

    assert sign_in(account, NEW_PASSWORD).status_code == 200


def test_form_names_login_for_password_manager(account, client):
    page = client.get(client.get(build_password_url(account)).url).text

    assert f'autocomplete="username" value="{account.owner_email}"' in page


def test_link_works_once(account, client):
    url = build_password_url(account)

    submit_password(client, url)

    assert "no longer works" in client.get(url).text


def test_link_expires_after_one_day(account, client, advance_clock):
    url = build_password_url(account)

    advance_clock(timedelta(hours=24, minutes=1))

    assert "no longer works" in client.get(url).text


@pytest.mark.parametrize(
    ("new_password", "repeated_password", "expected_message"),
    [
        ("tx7-kq2", "tx7-kq2", "Use pelo menos 10 caracteres."),
        (NEW_PASSWORD, "something else", "As duas senhas estão diferentes."),
    ],
)
def test_form_errors_are_in_browser_language(account, new_password, repeated_password, expected_message):
    client = Client(headers={"Accept-Language": "pt-BR,pt;q=0.9"})

    response = submit_password(client, build_password_url(account), new_password, repeated_password)

    assert expected_message in response.text
