import uuid
from datetime import date
from decimal import Decimal

import pytest
from rest_framework.test import APIClient

from enquadre.accounts.services import issue_device_token
from enquadre.finances.models import FinanceEntry, Payment
from enquadre.finances.tests.api_calls import build_payment_body, post_payment
from test.concurrency import run_concurrently
from test.factories.finances import FinanceEntryFactory, SettledEntryFactory
from test.factories.patients import PatientFactory

LOCK_FIELDS = ["has_nfse", "has_health_receipt"]


@pytest.fixture
def entries(account):
    return FinanceEntryFactory.create_batch(3, patient=PatientFactory())


@pytest.fixture(params=LOCK_FIELDS)
def locked_entry(request, account):
    return SettledEntryFactory(**{f"payment__{request.param}": True})


def test_entries_settled_together_are_one_payment(api_client, entries):
    payment_id = post_payment(api_client, *entries).json()["id"]

    assert api_client.get("/payments", {"patient": entries[0].patient_id}).json()["results"] == [
        {
            "id": payment_id,
            "date": "2027-01-10",
            "method": "pix",
            "amount": "600.00",
            "entry_count": 3,
            "categories": ["session"],
        }
    ]


def test_replayed_payment_is_accepted_once(api_client, entries):
    payment_id = uuid.uuid4()
    post_payment(api_client, *entries, id=payment_id)

    response = post_payment(api_client, *entries, id=payment_id)

    assert (response.status_code, Payment.objects.count()) == (201, 1)


def test_settled_entry_cannot_be_settled_again(api_client, entries):
    post_payment(api_client, entries[0])

    assert post_payment(api_client, *entries).json()["code"] == "entry_already_settled"


def test_payment_with_a_missing_entry_is_refused(api_client, entries):
    response = api_client.post("/payments", build_payment_body(entry_ids=[entries[0].id, uuid.uuid4()]))

    assert response.json()["code"] == "entry_missing"


def test_entries_of_two_patients_are_refused(api_client):
    assert post_payment(api_client, *FinanceEntryFactory.create_batch(2)).json()["code"] == "mixed_entries"


def test_payment_needs_entries_or_a_session(api_client):
    assert api_client.post("/payments", build_payment_body()).status_code == 400


@pytest.mark.django_db(transaction=True)
@pytest.mark.parametrize(
    ("overrides", "expected_statuses"), [({}, [201, 409]), ({"id": uuid.UUID(int=1)}, [201, 201])]
)
def test_concurrent_payments_settle_once(account, entries, overrides, expected_statuses):
    headers = {"Authorization": f"Token {issue_device_token(account)}"}

    statuses = run_concurrently(
        lambda: post_payment(APIClient(headers=headers), *entries, **overrides).status_code
    )

    assert (sorted(statuses), Payment.objects.count()) == (expected_statuses, 1)


def test_edited_date_and_method_apply_to_every_entry(api_client, entries):
    payment_id = post_payment(api_client, *entries).json()["id"]

    api_client.patch(f"/payments/{payment_id}", {"date": "2026-12-30", "method": "cash"})

    expected_payment = {"id": payment_id, "date": "2026-12-30", "method": "cash", "is_locked": False}
    rows = api_client.get(f"/payments/{payment_id}/entries").json()
    assert [row["payment"] for row in rows] == [expected_payment] * 3


def test_deleting_a_payment_makes_its_entries_pending(api_client, entries):
    payment_id = post_payment(api_client, *entries).json()["id"]

    api_client.delete(f"/payments/{payment_id}")

    assert [entry.status for entry in FinanceEntry.objects.all()] == ["pending"] * 3


@pytest.mark.parametrize(
    "changes",
    [
        {"amount": "1.00"},
        {"patient": None},
        {"payment": None},
        {"payment": build_payment_body(date="2027-01-02")},
    ],
)
def test_locked_entry_refuses_change(api_client, locked_entry, changes):
    assert api_client.patch(f"/finance-entries/{locked_entry.id}", changes).json()["code"] == "payment_locked"


def test_locked_entry_accepts_a_description_beside_its_unchanged_amount(api_client, locked_entry):
    changes = {"description": "Janeiro", "amount": Decimal("200.00")}

    assert api_client.patch(f"/finance-entries/{locked_entry.id}", changes).status_code == 200


def test_locked_entry_cannot_be_deleted(api_client, locked_entry):
    assert api_client.delete(f"/finance-entries/{locked_entry.id}").json()["code"] == "payment_locked"


def test_locked_payment_cannot_be_undone(api_client, locked_entry):
    assert api_client.delete(f"/payments/{locked_entry.payment_id}").json()["code"] == "payment_locked"


def test_locked_payment_keeps_its_date(api_client, locked_entry):
    api_client.patch(f"/payments/{locked_entry.payment_id}", {"date": "2027-01-02"})

    assert Payment.objects.get().date == date(2027, 1, 11)
