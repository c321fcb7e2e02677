import uuid
from decimal import Decimal

import pytest
from hypothesis import given
from hypothesis import strategies as st

from enquadre.finances.models import FinanceEntry, Package
from enquadre.finances.packages import split_installments
from enquadre.finances.tests.api_calls import change_status, get_field_errors, post_payment
from test.factories.finances import PackageFactory
from test.factories.patients import PatientFactory
from test.factories.scheduling import SessionFactory

TOTAL_AMOUNTS = st.decimals(min_value="0.12", max_value="99999999.99", places=2)
INSTALLMENT_COUNTS = st.integers(1, 12)


def build_body(**overrides):
    return {
        "id": uuid.uuid4(),
        "patient": PatientFactory().id,
        "session_count": 5,
        "total_amount": "1000.00",
        "installment_count": 3,
        "first_due_date": "2027-01-31",
    } | overrides


@pytest.fixture
def package(api_client):
    return Package.objects.get(id=api_client.post("/packages", build_body()).json()["id"])


def list_entry_values(api_client, package, *names):
    rows = api_client.get(f"/packages/{package.id}/entries").json()
    return [tuple(row[name] for name in names) for row in rows]


def close_package(api_client, package, owed_amount):
    return api_client.post(
        f"/packages/{package.id}/close", {"owed_amount": owed_amount, "due_date": "2027-02-10"}
    )


@given(total_amount=TOTAL_AMOUNTS, installment_count=INSTALLMENT_COUNTS)
def test_installments_sum_to_the_total(total_amount, installment_count):
    assert (
        sum(split_installments(total_amount=total_amount, installment_count=installment_count))
        == total_amount
    )


@given(total_amount=TOTAL_AMOUNTS, installment_count=INSTALLMENT_COUNTS)
def test_first_installment_exceeds_the_last_by_only_the_remainder(total_amount, installment_count):
    amounts = split_installments(total_amount=total_amount, installment_count=installment_count)

    assert 0 <= amounts[0] - amounts[-1] < Decimal("0.01") * installment_count


def test_package_creates_pending_installments_with_remainder_on_the_first(api_client, package):
    assert list_entry_values(api_client, package, "amount", "status") == [
        ("333.34", "pending"),
        ("333.33", "pending"),
        ("333.33", "pending"),
    ]


def test_installments_return_to_the_31st_after_february(api_client, package):
    assert list_entry_values(api_client, package, "due_date") == [
        ("2027-01-31",),
        ("2027-02-28",),
        ("2027-03-31",),
    ]


@pytest.mark.parametrize(
    ("overrides", "expected_error"),
    [
        ({"total_amount": "0.02"}, ("total_amount", "total_too_small")),
        ({"installment_count": 0}, ("installment_count", "min_value")),
        ({"installment_count": 13}, ("installment_count", "max_value")),
        ({"session_count": 0}, ("session_count", "min_value")),
        ({"used_session_count": 5}, ("used_session_count", "package_fully_used")),
    ],
)
def test_invalid_package_is_refused(api_client, overrides, expected_error):
    response = api_client.post("/packages", build_body(**overrides))

    assert (get_field_errors(response), Package.objects.count()) == ([expected_error], 0)


def test_replayed_create_adds_no_installments(api_client):
    body = build_body()
    api_client.post("/packages", body)

    api_client.post("/packages", body)

    assert FinanceEntry.objects.count() == 3


def test_package_can_start_partly_used(api_client):
    api_client.post("/packages", build_body(used_session_count=2))

    assert Package.objects.get().remaining_session_count == 3


def test_closing_replaces_pending_installments_with_the_owed_amount(api_client, package):
    post_payment(api_client, package.entries.get(installment_number=1))

    close_package(api_client, package, "66.66")

    assert list_entry_values(api_client, package, "amount", "status") == [
        ("333.34", "received"),
        ("66.66", "pending"),
    ]


def test_closing_with_nothing_owed_leaves_no_pending_entry(api_client, package):
    close_package(api_client, package, "0.00")

    assert not FinanceEntry.objects.exists()


def test_replayed_closing_adds_no_second_balance(api_client, package):
    close_package(api_client, package, "66.66")
    post_payment(api_client, package.entries.get())

    close_package(api_client, package, "66.66")

    assert list_entry_values(api_client, package, "status") == [("received",)]


def test_closed_and_used_up_packages_are_finished(api_client, package):
    close_package(api_client, package, "0.00")
    used_up_package = PackageFactory(used_session_count=10)
    PackageFactory()

    rows = api_client.get("/packages/finished").json()["results"]

    assert {row["id"] for row in rows} == {str(package.id), str(used_up_package.id)}


def test_open_list_row_equals_detail(api_client, package):
    assert api_client.get("/packages/open").json() == [api_client.get(f"/packages/{package.id}").json()]


def test_deleting_an_unused_package_deletes_its_installments(api_client, package):
    api_client.delete(f"/packages/{package.id}")

    assert (Package.objects.count(), FinanceEntry.objects.count()) == (0, 0)


def test_package_with_a_payment_keeps_its_installments_when_deletion_is_refused(api_client, package):
    post_payment(api_client, package.entries.get(installment_number=1))

    response = api_client.delete(f"/packages/{package.id}")

    assert (response.json()["code"], FinanceEntry.objects.count()) == ("package_in_use", 3)


def test_package_with_a_used_session_cannot_be_deleted(api_client, package):
    change_status(api_client, SessionFactory(patient=package.patient), "done")

    assert api_client.delete(f"/packages/{package.id}").json()["code"] == "package_in_use"
