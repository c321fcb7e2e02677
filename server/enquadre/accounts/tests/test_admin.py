import pytest
from rest_framework.test import APIClient

from enquadre.accounts.models import Account
from test.factories.accounts import PASSWORD

pytestmark = pytest.mark.django_db


@pytest.fixture
def operator():
    return Account.objects.create_superuser("Operator@example.com", "Operator", PASSWORD)


@pytest.fixture
def operator_client(client, operator):
    sign_in(client, operator.owner_email)
    return client


def sign_in(client, email, password=PASSWORD):
    return client.post("/admin/login/?next=/admin/", {"username": email, "password": password})


def get_change_url(account):
    return f"/admin/accounts/account/{account.id}/change/"


def test_admin_has_only_accounts(operator_client):
    app_list = operator_client.get("/admin/").context["app_list"]

    assert [entry["model"] for app in app_list for entry in app["models"]] == [Account]


def test_admin_lists_accounts_by_plan(operator_client, other_account):
    response = operator_client.get("/admin/accounts/account/?plan__exact=performance")

    assert other_account.owner_email in response.text


def test_admin_does_not_show_cpf(operator_client, other_account):
    page = operator_client.get(get_change_url(other_account)).text

    assert other_account.reg_number in page
    assert other_account.cpf not in page


def test_admin_refuses_filter_on_password_hash(operator_client):
    assert operator_client.get("/admin/accounts/account/?password__startswith=md5").status_code == 400


def test_operator_changes_only_plan_and_subscription(operator_client, other_account):
    expected_values = (other_account.owner_email, "basic", False)

    operator_client.post(get_change_url(other_account), {"plan": "basic", "owner_email": "me@example.com"})

    saved_account = Account.objects.get(id=other_account.id)
    assert (
        saved_account.owner_email,
        saved_account.plan,
        saved_account.subscription_active,
    ) == expected_values


def test_change_in_admin_reaches_open_app(
    operator_client, other_account, run_on_commit, invalidated_resources
):
    with run_on_commit():
        operator_client.post(get_change_url(other_account), {"plan": "basic", "subscription_active": "on"})

    assert invalidated_resources == {"account"}


def test_operator_cannot_delete_account(operator_client, other_account):
    assert operator_client.get(f"/admin/accounts/account/{other_account.id}/delete/").status_code == 403


def test_psychologist_cannot_open_admin(client, other_account):
    client.force_login(other_account)

    assert client.get("/admin/").url.startswith("/admin/login/")


def test_operator_cannot_sign_in_to_app(operator):
    response = APIClient().post("/auth/sign-in", {"email": operator.owner_email, "password": PASSWORD})

    assert response.status_code == 403


def test_admin_sign_in_is_throttled_after_ten_failures(client, operator):
    for _ in range(10):
        sign_in(client, operator.owner_email, "wrong")

    assert "Too many attempts" in sign_in(client, operator.owner_email).text


def test_session_cookie_does_not_authenticate_api(client, other_account):
    client.force_login(other_account)

    assert client.get("/account").status_code == 401


def test_session_cookie_adds_no_query_to_api_request(api_client, operator, django_assert_max_num_queries):
    api_client.force_login(operator)

    # The token, and the subscription.
    with django_assert_max_num_queries(2):
        api_client.get("/account")
