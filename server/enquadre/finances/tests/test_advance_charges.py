from datetime import date
from decimal import Decimal

import pytest

from enquadre.finances.models import FinanceEntry
from enquadre.finances.tests.api_calls import change_status, charge_sessions, post_payment, reopen_session
from enquadre.scheduling.models import Session
from test.factories.finances import PackageFactory
from test.factories.scheduling import SeriesFactory


@pytest.fixture
def sessions(account):
    """Three weekly sessions of 200.00, all in January."""
    return list(Session.objects.filter(series=SeriesFactory(occurrence_count=3)).order_by("start"))


@pytest.fixture
def charged_sessions(api_client, sessions):
    charge_sessions(api_client, *sessions)
    return sessions


def list_charged_sessions():
    return [entry.session for entry in FinanceEntry.objects.order_by("session__start")]


def list_amounts():
    return [entry.amount for entry in FinanceEntry.objects.order_by("session__start")]


def test_replayed_charge_gives_each_session_one_entry(api_client, charged_sessions):
    charge_sessions(api_client, *charged_sessions)

    assert list_charged_sessions() == charged_sessions


def test_sessions_that_a_package_covers_are_not_charged(api_client, sessions):
    PackageFactory(patient=sessions[0].patient, used_session_count=8)

    charge_sessions(api_client, *sessions)

    assert list_charged_sessions() == sessions[2:]


def test_undoing_done_keeps_the_advance_charge(api_client, charged_sessions):
    change_status(api_client, charged_sessions[0], "done")

    reopen_session(api_client, charged_sessions[0])

    assert list_charged_sessions() == charged_sessions


def test_cancelling_deletes_the_advance_charge(api_client, charged_sessions):
    change_status(api_client, charged_sessions[0], "cancelled")

    assert list_charged_sessions() == charged_sessions[1:]


def test_undoing_a_cancellation_restores_the_edited_advance_charge(api_client, charged_sessions):
    session = charged_sessions[0]
    changes = {"amount": "150.00", "due_date": "2027-01-20", "description": "Desconto", "method": "cash"}
    expected_entry = api_client.patch(f"/finance-entries/{session.id}", changes).json()
    change_status(api_client, session, "cancelled")

    reopen_session(api_client, session)

    assert api_client.get(f"/finance-entries/{session.id}").json() == expected_entry


@pytest.mark.parametrize("status", ["missed", "cancelled"])
def test_reopening_restores_an_advance_charge_that_was_waived(api_client, charged_sessions, status):
    change_status(api_client, charged_sessions[0], status)
    api_client.delete(f"/session-charges/{charged_sessions[0].id}")

    reopen_session(api_client, charged_sessions[0])

    assert list_charged_sessions() == charged_sessions


def test_reopening_keeps_the_payment_of_a_late_cancellation(api_client, charged_sessions):
    session = charged_sessions[0]
    change_status(api_client, session, "cancelled")
    charge_sessions(api_client, session)
    post_payment(api_client, session.finance_entry)

    reopen_session(api_client, session)

    assert FinanceEntry.objects.get(session=session).status == "received"


def test_restored_charge_that_was_deleted_is_not_restored_again(api_client, charged_sessions):
    session = charged_sessions[0]
    change_status(api_client, session, "cancelled")
    reopen_session(api_client, session)
    api_client.delete(f"/finance-entries/{session.id}")
    change_status(api_client, session, "cancelled")

    reopen_session(api_client, session)

    assert list_charged_sessions() == charged_sessions[1:]


def test_restored_charge_has_the_price_set_while_it_was_cancelled(api_client, charged_sessions):
    change_status(api_client, charged_sessions[1], "cancelled")
    api_client.patch(f"/sessions/{charged_sessions[0].id}", {"price": "250.00", "includes_following": True})

    reopen_session(api_client, charged_sessions[1])

    assert list_amounts() == [Decimal(250)] * 3


def test_cancelling_following_sessions_deletes_their_charges(api_client, charged_sessions):
    change_status(api_client, charged_sessions[1], "cancelled", includes_following=True)

    assert list_charged_sessions() == charged_sessions[:1]


def test_bulk_cancellation_keeps_the_charge_of_a_done_session(api_client, charged_sessions):
    change_status(api_client, charged_sessions[0], "done")

    api_client.post("/sessions/cancel", {"session_ids": [session.id for session in charged_sessions]})

    assert list_charged_sessions() == charged_sessions[:1]


def test_archiving_with_cancellation_deletes_the_advance_charges(api_client, charged_sessions):
    api_client.post(f"/patients/{charged_sessions[0].patient_id}/archive", {"cancels_future_sessions": True})

    assert list_charged_sessions() == []


def test_cancelling_keeps_received_money(api_client, charged_sessions):
    post_payment(api_client, *FinanceEntry.objects.all())

    change_status(api_client, charged_sessions[0], "cancelled")

    assert list_charged_sessions() == charged_sessions


def test_waiving_keeps_received_money(api_client, charged_sessions):
    post_payment(api_client, *FinanceEntry.objects.all())

    api_client.delete(f"/session-charges/{charged_sessions[0].id}")

    assert list_charged_sessions() == charged_sessions


def test_new_session_price_changes_the_pending_entries(api_client, charged_sessions):
    api_client.patch(f"/sessions/{charged_sessions[1].id}", {"price": "250.00", "includes_following": True})

    assert list_amounts() == [Decimal(200), Decimal(250), Decimal(250)]


def test_repricing_a_patient_leaves_received_entries_unchanged(api_client, charged_sessions):
    post_payment(api_client, charged_sessions[0].finance_entry)

    api_client.post(f"/patients/{charged_sessions[0].patient_id}/reprice", {"price": "250.00"})

    assert list_amounts() == [Decimal(200), Decimal(250), Decimal(250)]


def test_session_made_free_loses_its_pending_entry(api_client, charged_sessions):
    api_client.patch(f"/sessions/{charged_sessions[0].id}", {"price": None})

    assert list_charged_sessions() == charged_sessions[1:]


def test_rescheduling_moves_the_due_date_but_keeps_a_discount(api_client, charged_sessions):
    session = charged_sessions[0]
    api_client.patch(f"/finance-entries/{session.id}", {"amount": "150.00"})

    api_client.patch(f"/sessions/{session.id}", {"start": "2027-02-03T13:00:00Z"})

    entry = FinanceEntry.objects.get(session=session)
    assert (entry.due_date, entry.amount) == (date(2027, 2, 28), Decimal(150))
