from datetime import date

import pytest

from enquadre.finances.models import PackageUse
from test.clock import parse_local_time
from test.factories.finances import FinanceEntryFactory, PackageFactory, PaymentFactory, SettledEntryFactory
from test.factories.scheduling import SessionFactory
from test.pdf import extract_pdf_text


@pytest.fixture
def payment(account):
    return PaymentFactory(
        patient__name="Bento Figueiredo",
        patient__cpf="01234567890",
        patient__guardian_name="Carla Figueiredo",
        patient__guardian_cpf="11144477735",
    )


def create_session(payment, local_start, status="done"):
    return SessionFactory(patient=payment.patient, start=parse_local_time(local_start), status=status)


def add_entry(payment, **fields):
    return FinanceEntryFactory(patient=payment.patient, payment=payment, **fields)


def read_statement(api_client, payment, **query):
    return extract_pdf_text(api_client.get(f"/payments/{payment.id}/statement", query).content)


@pytest.mark.parametrize(
    "expected_text",
    [
        "CRP 06/154321 · CPF 529.982.247-25",
        "Bento Figueiredo CPF 012.345.678-90",
        "Carla Figueiredo CPF 111.444.777-35",
        "01/12/2026 Sessão de psicoterapia 11/01/2027 · Pix R$ 200,00 08/12/2026 Sessão de psicoterapia",
        "Total R$ 440,00",
    ],
)
def test_statement_has_what_an_insurer_asks_for(api_client, payment, expected_text):
    add_entry(payment, amount=240, session=create_session(payment, "2026-12-08 22:00"))
    add_entry(payment, amount=200, session=create_session(payment, "2026-12-01 22:00"))

    assert expected_text in read_statement(api_client, payment)


@pytest.mark.parametrize(
    ("status", "expected_service"),
    [("missed", "Falta à sessão"), ("cancelled", "Sessão cancelada"), ("scheduled", "Sessão agendada")],
)
def test_session_that_was_not_held_is_named_as_such(api_client, payment, status, expected_service):
    add_entry(payment, session=create_session(payment, "2027-01-05 10:00", status))

    assert f"05/01/2027 {expected_service}" in read_statement(api_client, payment)


def test_installment_lists_the_sessions_held_under_its_package(api_client, payment):
    package = PackageFactory(patient=payment.patient)
    add_entry(payment, package=package, installment_number=1)
    for local_start, status in [
        ("2026-12-01 10:00", "done"),
        ("2026-12-08 10:00", "missed"),
        ("2026-12-15 10:00", "done"),
    ]:
        PackageUse.objects.create(package=package, session=create_session(payment, local_start, status))

    assert "01/12/2026, 15/12/2026" in read_statement(api_client, payment)


@pytest.mark.parametrize(("includes_whole_month", "expected_total"), [(False, "200,00"), (True, "230,00")])
def test_statement_can_cover_the_patients_whole_month(
    api_client, payment, includes_whole_month, expected_total
):
    add_entry(payment, amount=200)
    SettledEntryFactory(patient=payment.patient, amount=30, payment__date=date(2027, 1, 2))
    SettledEntryFactory(patient=payment.patient, amount=4, payment__date=date(2026, 12, 31))
    SettledEntryFactory(amount=5000)

    text = read_statement(api_client, payment, includes_whole_month=includes_whole_month)

    assert f"Total R$ {expected_total}" in text


@pytest.mark.parametrize("field_name", ["cpf", "reg_number"])
def test_statement_needs_a_complete_profile(api_client, account, payment, field_name):
    setattr(account, field_name, "")
    account.save()

    assert (
        api_client.get(f"/payments/{payment.id}/statement").json()["code"] == "statement_profile_incomplete"
    )


def test_expense_has_no_statement(api_client):
    assert (
        api_client.get(f"/payments/{SettledEntryFactory(is_expense=True).payment_id}/statement").status_code
        == 404
    )
