import re
from io import StringIO

import pytest
from django.core.management import CommandError, call_command

from enquadre.accounts.models import Account
from test.mail import fail_mail

pytestmark = pytest.mark.django_db

NEW_PASSWORD = "a quiet consulting room"


def create_account(email="clara@example.com", *options):
    output = StringIO()
    call_command("create_account", email, "--name", "Clara Viana", *options, stdout=output)
    return output.getvalue()


def test_invitation_link_sets_first_password(client, mailoutbox):
    create_account()

    form_url = client.get(re.search(r"http\S+", mailoutbox[0].body)[0]).url
    client.post(form_url, {"new_password1": NEW_PASSWORD, "new_password2": NEW_PASSWORD})

    assert Account.objects.get().check_password(NEW_PASSWORD)


def test_new_account_has_no_password():
    create_account()

    assert not Account.objects.get().has_usable_password()


def test_create_account_normalizes_email(mailoutbox):
    create_account(" Clara@Example.com ")

    assert mailoutbox[0].to == ["clara@example.com"]


def test_create_account_sets_plan():
    create_account("clara@example.com", "--plan", "performance")

    assert Account.objects.get().plan == Account.Plan.PERFORMANCE


@pytest.mark.parametrize(
    ("email", "expected_message"), [("CLARA@example.com", "already exists"), ("clara", "valid email")]
)
def test_create_account_refuses_unusable_email(email, expected_message):
    create_account()

    with pytest.raises(CommandError, match=expected_message):
        create_account(email)


def test_failed_invitation_creates_no_account():
    with fail_mail(ConnectionRefusedError()), pytest.raises(CommandError, match="EMAIL_HOST"):
        create_account()

    assert not Account.objects.exists()


def test_create_account_prints_link_without_mail_server(settings):
    settings.EMAIL_HOST = ""

    assert f"{settings.PUBLIC_URL}/password/new/" in create_account()


def test_update_account_changes_plan(account, api_client):
    call_command("update_account", account.owner_email, "--plan", "basic")

    assert api_client.get("/account").json()["plan"] == "basic"


def test_update_account_deactivates_subscription(account, api_client):
    call_command("update_account", account.owner_email, "--subscription", "inactive")

    assert api_client.get("/account").json()["code"] == "subscription_inactive"


def test_update_account_reaches_open_app(account, run_on_commit, invalidated_resources):
    with run_on_commit():
        call_command("update_account", account.owner_email, "--plan", "basic")

    assert invalidated_resources == {"account"}


def test_update_account_refuses_unknown_email():
    with pytest.raises(CommandError, match="email=nobody@example"):
        call_command("update_account", "nobody@example.com", "--plan", "basic")
