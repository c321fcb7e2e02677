from datetime import date, timedelta
from decimal import Decimal

import pytest
from rest_framework.test import APIClient

from enquadre.accounts.services import issue_device_token
from enquadre.finances.models import FinanceEntry, Package, PackageUse
from enquadre.finances.tests.api_calls import (
    build_payment_body,
    change_status,
    charge_sessions,
    reopen_session,
)
from test.clock import parse_local_time
from test.concurrency import run_concurrently
from test.factories.finances import PackageFactory
from test.factories.scheduling import SessionFactory


@pytest.fixture
def session(account):
    return SessionFactory(price=Decimal("220.00"))


@pytest.fixture
def package(session):
    return PackageFactory(patient=session.patient, used_session_count=3)


def get_used_count(package):
    return Package.objects.get(id=package.id).used_session_count


def mark_paid(api_client, session):
    return api_client.post("/payments", build_payment_body(session=session.id))


def test_done_session_creates_one_pending_entry_at_its_price(api_client, session):
    change_status(api_client, session, "done")

    entry = FinanceEntry.objects.get()
    assert (entry.session, entry.patient, entry.amount, entry.status) == (
        session,
        session.patient,
        Decimal("220.00"),
        "pending",
    )


def test_entry_is_due_at_the_end_of_the_sessions_local_month(api_client):
    change_status(api_client, SessionFactory(start=parse_local_time("2026-12-31 22:00")), "done")

    assert FinanceEntry.objects.get().due_date == date(2026, 12, 31)


def test_free_session_is_not_charged(api_client, package):
    change_status(api_client, SessionFactory(patient=package.patient, price=None), "done")

    assert (FinanceEntry.objects.count(), get_used_count(package)) == (0, 3)


def test_done_session_uses_the_package_instead_of_an_entry(api_client, session, package):
    change_status(api_client, session, "done")

    assert (FinanceEntry.objects.count(), get_used_count(package)) == (0, 4)


def test_done_session_uses_the_oldest_open_package(api_client, session, package):
    oldest_package = PackageFactory(
        patient=session.patient, created_at=package.created_at - timedelta(days=1)
    )

    change_status(api_client, session, "done")

    assert PackageUse.objects.get().package == oldest_package


@pytest.mark.parametrize("fields", [{"used_session_count": 10}, {"closed_date": date(2027, 1, 5)}])
def test_finished_package_is_not_used(api_client, session, fields):
    PackageFactory(patient=session.patient, **fields)

    change_status(api_client, session, "done")

    assert (FinanceEntry.objects.count(), PackageUse.objects.count()) == (1, 0)


@pytest.mark.django_db(transaction=True)
def test_concurrent_sessions_share_no_package_session(account):
    package = PackageFactory(used_session_count=9)
    sessions = SessionFactory.create_batch(2, patient=package.patient)
    headers = {"Authorization": f"Token {issue_device_token(account)}"}

    run_concurrently(lambda: change_status(APIClient(headers=headers), sessions.pop(), "done"))

    assert (PackageUse.objects.count(), FinanceEntry.objects.count()) == (1, 1)


def test_replayed_done_uses_one_package_session(api_client, session, package):
    change_status(api_client, session, "done")

    change_status(api_client, session, "done")

    assert get_used_count(package) == 4


def test_replayed_done_does_not_restore_a_waived_charge(api_client, session):
    change_status(api_client, session, "done")
    api_client.delete(f"/session-charges/{session.id}")

    change_status(api_client, session, "done")

    assert not FinanceEntry.objects.exists()


def test_undoing_done_deletes_the_pending_entry(api_client, session):
    change_status(api_client, session, "done")

    reopen_session(api_client, session)

    assert not FinanceEntry.objects.exists()


def test_undoing_done_twice_returns_one_package_session(api_client, session, package):
    change_status(api_client, session, "done")

    reopen_session(api_client, session)
    reopen_session(api_client, session)

    assert get_used_count(package) == 3


def test_undoing_done_keeps_received_money(api_client, session):
    change_status(api_client, session, "done")
    mark_paid(api_client, session)

    reopen_session(api_client, session)

    assert FinanceEntry.objects.get().status == "received"


def test_paid_session_gets_no_second_entry_when_done(api_client, session):
    mark_paid(api_client, session)

    change_status(api_client, session, "done")

    assert FinanceEntry.objects.get().status == "received"


def test_paid_session_uses_no_package_when_done(api_client, session, package):
    mark_paid(api_client, session)

    change_status(api_client, session, "done")

    assert get_used_count(package) == 3


def test_session_that_used_a_package_cannot_be_marked_paid(api_client, session, package):
    change_status(api_client, session, "done")

    assert mark_paid(api_client, session).json()["code"] == "session_in_package"


def test_free_session_cannot_be_marked_paid(api_client):
    assert mark_paid(api_client, SessionFactory(price=None)).json()["code"] == "entry_missing"


@pytest.mark.parametrize("status", ["missed", "cancelled"])
class TestUnattendedSession:
    def test_is_not_charged_by_default(self, api_client, session, status):
        change_status(api_client, session, status)

        assert not FinanceEntry.objects.exists()

    def test_is_charged_on_request(self, api_client, session, status):
        change_status(api_client, session, status)

        charge_sessions(api_client, session)

        assert FinanceEntry.objects.get().amount == Decimal("220.00")

    def test_replayed_charge_uses_one_package_session(self, api_client, session, package, status):
        change_status(api_client, session, status)
        charge_sessions(api_client, session)

        charge_sessions(api_client, session)

        assert get_used_count(package) == 4

    def test_reopening_reverses_the_charge(self, api_client, session, status):
        change_status(api_client, session, status)
        charge_sessions(api_client, session)

        reopen_session(api_client, session)

        assert not FinanceEntry.objects.exists()


def test_open_sessions_show_their_covering_packages_in_start_order(api_client, current_time):
    first_package = PackageFactory(used_session_count=9, created_at=current_time - timedelta(days=1))
    second_package = PackageFactory(patient=first_package.patient, used_session_count=9)
    sessions = [
        SessionFactory(patient=first_package.patient, start=current_time + timedelta(days=offset))
        for offset in range(3)
    ]

    packages = [api_client.get(f"/session-charges/{session.id}").json()["package"] for session in sessions]

    assert [package and package["id"] for package in packages] == [
        str(first_package.id),
        str(second_package.id),
        None,
    ]


def test_done_session_shows_the_package_that_it_used(api_client, session, package):
    change_status(api_client, session, "done")

    assert api_client.get(f"/session-charges/{session.id}").json()["package"]["used_session_count"] == 4


def test_status_change_invalidates_the_cards(api_client, session, run_on_commit, invalidated_resources):
    with run_on_commit():
        change_status(api_client, session, "done")

    assert "finance-summary" in invalidated_resources
