import uuid
from datetime import date

import pytest

from enquadre.core.account_scope import activate_account_scope
from enquadre.finances.models import FinanceEntry, Payment
from enquadre.finances.tests.api_calls import build_payment_body, get_field_errors
from test.database import read_raw_row
from test.factories.finances import FinanceEntryFactory, PackageFactory, PaymentFactory, SettledEntryFactory
from test.factories.patients import PatientFactory

FIRST_QUARTER = ["2027-01", "2027-02", "2027-03"]


def build_body(**overrides):
    return {
        "id": uuid.uuid4(),
        "type": "income",
        "amount": "150.00",
        "due_date": "2027-01-20",
        "category": "other",
        "payment": None,
    } | overrides


def patch_entry(api_client, entry, **changes):
    return api_client.patch(f"/finance-entries/{entry.id}", changes)


def list_month_ids(api_client, month):
    return {row["id"] for row in api_client.get("/finance-entries", {"month": month}).json()}


def create_shared_payment():
    first_entry = SettledEntryFactory()
    return first_entry, FinanceEntryFactory(patient=first_entry.patient, payment=first_entry.payment)


@pytest.mark.parametrize(
    ("entry_type", "is_settled", "expected_status"),
    [
        ("income", False, "pending"),
        ("income", True, "received"),
        ("expense", False, "pending"),
        ("expense", True, "paid"),
    ],
)
def test_status_follows_type_and_payment(api_client, entry_type, is_settled, expected_status):
    body = build_body(type=entry_type, payment=build_payment_body() if is_settled else None)

    assert api_client.post("/finance-entries", body).json()["status"] == expected_status


@pytest.mark.parametrize(
    ("overrides", "expected_error"),
    [
        ({"amount": "0.00"}, ("amount", "min_value")),
        ({"amount": "-5.00"}, ("amount", "min_value")),
        ({"amount": "10.001"}, ("amount", "max_decimal_places")),
        ({"category": "rent"}, ("category", "invalid")),
        ({"description": "x" * 121}, ("description", "max_length")),
        ({"due_date": "0027-01-20"}, ("due_date", "year_out_of_range")),
        ({"payment": build_payment_body(date="2027-01-12")}, ("payment.date", "future_payment_date")),
    ],
)
def test_invalid_entry_is_refused(api_client, overrides, expected_error):
    assert get_field_errors(api_client.post("/finance-entries", build_body(**overrides))) == [expected_error]


def test_expense_with_patient_is_refused(api_client):
    response = api_client.post("/finance-entries", build_body(type="expense", patient=PatientFactory().id))

    assert get_field_errors(response) == [("patient", "invalid")]


def test_replayed_create_stores_one_entry_with_one_payment(api_client):
    body = build_body(payment=build_payment_body())
    api_client.post("/finance-entries", body)

    api_client.post("/finance-entries", body)

    assert (FinanceEntry.objects.count(), Payment.objects.count()) == (1, 1)


def test_payment_id_of_another_account_stores_nothing(api_client, other_account):
    with activate_account_scope(other_account):
        foreign_payment = PaymentFactory()

    response = api_client.post(
        "/finance-entries", build_body(payment=build_payment_body(id=foreign_payment.id))
    )

    assert (response.status_code, FinanceEntry.unscoped.count()) == (409, 0)


def test_description_is_stored_encrypted(account):
    assert "Laudo" not in read_raw_row(FinanceEntryFactory(description="Laudo"))


def test_create_invalidates_the_cards(api_client, run_on_commit, invalidated_resources):
    with run_on_commit():
        api_client.post("/finance-entries", build_body())

    assert "finance-summary" in invalidated_resources


def test_settled_entry_is_listed_in_the_month_of_its_payment(api_client):
    entry = SettledEntryFactory(due_date=date(2026, 12, 31), payment__date=date(2027, 1, 2))

    assert [list_month_ids(api_client, month) for month in ["2026-12", "2027-01"]] == [set(), {str(entry.id)}]


def test_pending_income_is_listed_only_in_the_month_it_is_due(api_client):
    FinanceEntryFactory(due_date=date(2027, 2, 28))

    assert [month for month in FIRST_QUARTER if list_month_ids(api_client, month)] == ["2027-02"]


def test_pending_expense_is_listed_from_the_month_it_is_due(api_client):
    FinanceEntryFactory(is_expense=True, due_date=date(2027, 2, 28))

    assert [month for month in FIRST_QUARTER if list_month_ids(api_client, month)] == ["2027-02", "2027-03"]


@pytest.mark.parametrize(
    "create_entry",
    [
        lambda: FinanceEntryFactory(has_session=True, description="Desconto"),
        lambda: SettledEntryFactory(package=PackageFactory(), installment_number=2, payment__has_nfse=True),
        lambda: SettledEntryFactory(is_expense=True),
    ],
)
def test_list_row_equals_detail(api_client, create_entry):
    entry = create_entry()

    rows = api_client.get("/finance-entries", {"month": "2027-01"}).json()

    assert rows == [api_client.get(f"/finance-entries/{entry.id}").json()]


@pytest.mark.parametrize("month", ["2027", "2027-13", "9999-12", "2027-01-01"])
def test_invalid_month_is_refused(api_client, month):
    assert api_client.get("/finance-entries", {"month": month}).status_code == 400


def test_receivable_pages_hold_each_entry_once(api_client):
    entries = FinanceEntryFactory.create_batch(60, patient=PatientFactory())

    first_page = api_client.get("/finance-entries/receivable").json()
    second_page = api_client.get("/finance-entries/receivable", {"cursor": first_page["next_cursor"]}).json()

    listed_ids = [row["id"] for row in first_page["results"] + second_page["results"]]
    assert sorted(listed_ids) == sorted(str(entry.id) for entry in entries)


def test_owed_list_has_only_the_pending_entries_of_the_patient(api_client):
    entry = FinanceEntryFactory()
    SettledEntryFactory(patient=entry.patient)
    FinanceEntryFactory()

    rows = api_client.get("/finance-entries/owed", {"patient": entry.patient_id}).json()

    assert [row["id"] for row in rows] == [str(entry.id)]


def test_replayed_update_creates_one_payment(api_client):
    entry, payment_body = FinanceEntryFactory(), build_payment_body()
    patch_entry(api_client, entry, payment=payment_body)

    patch_entry(api_client, entry, payment=payment_body)

    assert Payment.objects.get().id == payment_body["id"]


def test_update_with_incomplete_payment_is_refused(api_client):
    response = patch_entry(api_client, FinanceEntryFactory(), payment={"id": uuid.uuid4(), "method": "pix"})

    assert get_field_errors(response) == [("payment.date", "required")]


def test_type_cannot_change(api_client):
    assert get_field_errors(patch_entry(api_client, FinanceEntryFactory(), type="expense")) == [
        ("type", "invalid")
    ]


def test_unsettling_the_last_entry_deletes_its_payment(api_client):
    patch_entry(api_client, SettledEntryFactory(), payment=None)

    assert not Payment.objects.exists()


def test_unsettling_one_entry_keeps_the_others_settled(api_client):
    first_entry, second_entry = create_shared_payment()

    patch_entry(api_client, first_entry, payment=None)

    assert list(Payment.objects.get().entries.all()) == [second_entry]


def test_new_patient_moves_the_payment_too(api_client):
    entry, patient = SettledEntryFactory(), PatientFactory()

    patch_entry(api_client, entry, patient=patient.id)

    assert Payment.objects.get().patient == patient


@pytest.mark.parametrize(
    "create_entry",
    [
        lambda: FinanceEntryFactory(has_session=True),
        lambda: FinanceEntryFactory(package=PackageFactory()),
        lambda: create_shared_payment()[0],
    ],
)
def test_patient_of_linked_entry_cannot_change(api_client, create_entry):
    response = patch_entry(api_client, create_entry(), patient=PatientFactory().id)

    assert response.json()["code"] == "entry_patient_fixed"


def test_deleting_a_settled_entry_deletes_its_payment(api_client):
    api_client.delete(f"/finance-entries/{SettledEntryFactory().id}")

    assert (FinanceEntry.objects.count(), Payment.objects.count()) == (0, 0)
