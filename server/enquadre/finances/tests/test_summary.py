from datetime import date
from decimal import Decimal

import pytest

from enquadre.core.account_scope import activate_account_scope
from test.clock import parse_local_time
from test.database import capture_queries
from test.factories.finances import FinanceEntryFactory, PackageFactory, SettledEntryFactory
from test.factories.patients import PatientFactory
from test.factories.scheduling import SessionFactory


def get_summary(api_client, month="2027-01"):
    return api_client.get("/finance-summary", {"month": month}).json()


def create_session(patient, local_start, price):
    return SessionFactory(patient=patient, start=parse_local_time(local_start), price=Decimal(price))


def test_received_counts_income_by_payment_date(api_client):
    SettledEntryFactory(amount=200, due_date=date(2026, 11, 30), payment__date=date(2027, 1, 1))
    SettledEntryFactory(amount=70, due_date=date(2027, 1, 5), payment__date=date(2026, 12, 31))
    SettledEntryFactory(amount=5, is_expense=True)

    assert get_summary(api_client)["received_amount"] == "200.00"


@pytest.mark.parametrize(
    ("month", "expected_parts"),
    [
        ("2027-01", ("1111.00", "1.00", "1000.00")),
        ("2027-02", ("1111.00", "1.00", "0.00")),
        ("2026-12", ("1111.00", "1.00", "1110.00")),
    ],
)
def test_receivable_has_all_pending_income_with_its_overdue_and_later_parts(
    api_client, month, expected_parts
):
    for amount, due_date in [
        (1, "2027-01-10"),
        (10, "2027-01-11"),
        (100, "2027-01-31"),
        (1000, "2027-02-01"),
    ]:
        FinanceEntryFactory(amount=amount, due_date=due_date)
    FinanceEntryFactory(is_expense=True)

    summary = get_summary(api_client, month)

    assert (
        summary["receivable_amount"],
        summary["overdue_amount"],
        summary["later_months_amount"],
    ) == expected_parts


def test_projection_is_received_plus_receivable_plus_open_sessions(api_client):
    SettledEntryFactory(amount=200)
    FinanceEntryFactory(amount=150)
    SessionFactory(price=Decimal(220))

    assert get_summary(api_client)["projected_amount"] == "570.00"


def test_balance_is_received_minus_paid_expenses(api_client):
    SettledEntryFactory(amount=200)
    SettledEntryFactory(amount=1400, is_expense=True)
    FinanceEntryFactory(amount=90, is_expense=True)

    assert get_summary(api_client)["balance"] == "-1200.00"


def test_pending_expenses_are_those_due_by_the_end_of_the_month(api_client):
    FinanceEntryFactory(amount=400, is_expense=True, due_date=date(2026, 12, 5))
    FinanceEntryFactory(amount=90, is_expense=True)
    FinanceEntryFactory(amount=7, is_expense=True, due_date=date(2027, 2, 1))

    assert get_summary(api_client)["pending_expense_amount"] == "490.00"


@pytest.mark.parametrize(
    ("status", "expected_amount"),
    [
        ("scheduled", "200.00"),
        ("confirmed", "200.00"),
        ("no_answer", "200.00"),
        ("reschedule_requested", "200.00"),
        ("done", "0.00"),
        ("missed", "0.00"),
        ("cancelled", "0.00"),
    ],
)
def test_projection_counts_only_open_sessions(api_client, status, expected_amount):
    SessionFactory(status=status)

    assert get_summary(api_client)["open_session_amount"] == expected_amount


def test_session_with_an_entry_counts_once(api_client):
    FinanceEntryFactory(has_session=True)

    assert get_summary(api_client)["projected_amount"] == "200.00"


def test_month_is_cut_in_the_account_time_zone(api_client):
    create_session(PatientFactory(), "2026-12-31 22:00", 1)
    create_session(PatientFactory(), "2027-01-31 22:00", 10)

    assert get_summary(api_client)["open_session_amount"] == "10.00"


def test_package_covers_sessions_in_start_order_across_months(api_client):
    patient = PackageFactory(used_session_count=8).patient
    uncovered_session = create_session(patient, "2027-02-09 10:00", 100)
    create_session(patient, "2027-02-02 10:00", 10)
    create_session(patient, "2027-01-26 10:00", 1)

    sessions = api_client.get("/finance-summary/sessions", {"month": "2027-02"}).json()

    assert [session["id"] for session in sessions] == [str(uncovered_session.id)]


def test_package_covers_only_its_own_patient(api_client):
    PackageFactory()
    SessionFactory()

    assert get_summary(api_client)["open_session_amount"] == "200.00"


def test_other_accounts_money_is_not_counted(api_client, other_account):
    with activate_account_scope(other_account):
        SettledEntryFactory()
        FinanceEntryFactory()
        SessionFactory()

    assert get_summary(api_client)["projected_amount"] == "0.00"


def test_patient_balances_list_the_most_overdue_first(api_client):
    punctual_patient = FinanceEntryFactory(amount=900).patient
    late_patient = FinanceEntryFactory(amount=200, due_date=date(2026, 12, 31)).patient
    FinanceEntryFactory(amount=50, patient=late_patient, category="assessment")

    assert api_client.get("/finance-summary/patients").json() == [
        {
            "patient": str(late_patient.id),
            "owed_amount": "250.00",
            "overdue_amount": "200.00",
            "entry_count": 2,
            "categories": ["assessment", "session"],
        },
        {
            "patient": str(punctual_patient.id),
            "owed_amount": "900.00",
            "overdue_amount": "0.00",
            "entry_count": 1,
            "categories": ["session"],
        },
    ]


@pytest.mark.parametrize(
    "path",
    [
        "/finance-summary",
        "/finance-summary/patients",
        "/finance-summary/sessions",
        "/finance-entries",
        "/finance-entries/owed",
        "/finance-entries/receivable",
        "/finance-reports",
        "/finance-reports/csv",
        "/packages/open",
        "/payments",
    ],
)
def test_query_count_does_not_grow_with_rows(api_client, path):
    first_patient = PatientFactory()

    def count_queries_after_adding_rows(patients):
        for patient in patients:
            PackageFactory(patient=patient)
            SessionFactory(patient=patient)
            FinanceEntryFactory(patient=patient, has_session=True)
            SettledEntryFactory(patient=patient, has_session=True)
        with capture_queries() as queries:
            assert api_client.get(path, {"month": "2027-01", "patient": first_patient.id}).status_code == 200
        return len(queries)

    expected_count = count_queries_after_adding_rows([first_patient])

    assert count_queries_after_adding_rows([first_patient, PatientFactory()]) == expected_count
