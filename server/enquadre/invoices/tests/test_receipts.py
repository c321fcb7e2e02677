import uuid
from smtplib import SMTPServerDisconnected

import pytest

from enquadre.finances.models import FinanceEntry, Payment
from enquadre.invoices.models import Invoice, ReceiptFile
from enquadre.invoices.tests.payments import (
    GUARDIAN_CPF,
    GUARDIAN_FIELDS,
    PAYER_CPF,
    PAYER_FIELDS,
    create_payment,
)
from enquadre.scheduling.models import Session
from test.factories.finances import (
    FinanceEntryFactory,
    FinanceSettingsFactory,
    PaymentFactory,
    SettledEntryFactory,
)
from test.factories.invoices import PATIENT_CPF, IssuedNfseFactory
from test.factories.patients import PatientFactory
from test.mail import fail_mail

DESCRIPTION_INDEX = 5


@pytest.fixture
def export_rows(issue_documents, post_action):
    def export_payments(*payments):
        issue_documents(payments, "health_receipt")
        content = post_action(f"/receipt-files/{ReceiptFile.objects.get().id}/export").content
        return [line.split(";") for line in content.decode("ascii").splitlines()]

    return export_payments


@pytest.fixture
def receipt(issue_documents):
    issue_documents(
        [create_payment(session_starts=["2026-12-29 10:00", "2027-01-05 22:30"])], "health_receipt"
    )
    return Invoice.objects.get()


@pytest.fixture
def file_path(receipt):
    return f"/receipt-files/{receipt.receipt_file_id}"


@pytest.fixture
def email_file(post_action, file_path):
    email_id = uuid.uuid4()
    return lambda role: post_action(f"{file_path}/email", {"email_id": email_id, "role": role})


@pytest.fixture
def report_outcome(post_action):
    return lambda invoice, outcome: post_action(f"/invoices/{invoice.id}/outcome", {"outcome": outcome})


def test_payment_is_one_official_row(post_action, file_path):
    assert post_action(f"{file_path}/export").content == (
        b"07/01/2027;R01.001.001;255;400,00;;Atendimento psicologico. Sessoes: 29/12/2026, 05/01/2027.;"
        b"PF;11144477735;11144477735;;;;;S;52998224725;\r\n"
    )


@pytest.mark.parametrize(
    ("patient_fields", "expected_payer_cpf"),
    [({}, PATIENT_CPF), (GUARDIAN_FIELDS, GUARDIAN_CPF), (GUARDIAN_FIELDS | PAYER_FIELDS, PAYER_CPF)],
)
def test_row_names_payer_then_patient(export_rows, patient_fields, expected_payer_cpf):
    [row] = export_rows(create_payment(**patient_fields))

    assert row[7:9] == [expected_payer_cpf, PATIENT_CPF]


def test_too_many_session_dates_become_range(export_rows):
    [row] = export_rows(create_payment(session_starts=[f"2026-12-{day:02} 10:00" for day in range(1, 25)]))

    assert row[DESCRIPTION_INDEX] == "Atendimento psicologico. 24 sessoes, de 01/12/2026 a 24/12/2026."


@pytest.mark.parametrize("status", ["missed", "cancelled"])
def test_unattended_session_is_declared_as_not_held(export_rows, status):
    payment = create_payment(session_starts=["2026-12-29 10:00", "2027-01-05 10:00"])
    Session.objects.filter(start__year=2026).update(status=status)

    [row] = export_rows(payment)

    assert row[DESCRIPTION_INDEX].endswith("Sessao: 05/01/2027. Sessao nao realizada: 29/12/2026.")


def test_installment_is_described_without_entry_text(export_rows):
    entry = SettledEntryFactory(
        patient__cpf=PATIENT_CPF, category="package", installment_number=2, description='Luto; "urgente"'
    )

    [row] = export_rows(entry.payment)

    assert row[DESCRIPTION_INDEX] == "Atendimento psicologico. Pacote de sessoes, parcela 2."


def test_files_are_split_by_year(issue_documents, api_client):
    issue_documents([create_payment(day="2026-12-31"), create_payment(day="2027-01-01")], "health_receipt")

    files = api_client.get("/receipt-files").json()

    assert [(file["year"], file["receipt_count"]) for file in files] == [(2026, 1), (2027, 1)]


def test_files_are_split_at_1000_rows(issue_documents, api_client):
    patient = PatientFactory(cpf=PATIENT_CPF)
    payments = Payment.objects.bulk_create(PaymentFactory.build_batch(1001, patient=patient))
    FinanceEntry.objects.bulk_create(
        FinanceEntryFactory.build(patient=patient, payment=payment) for payment in payments
    )

    issue_documents(payments, "health_receipt")

    assert [file["receipt_count"] for file in api_client.get("/receipt-files").json()] == [1000, 1]


def test_export_keeps_receipt_queued(post_action, api_client, file_path):
    post_action(f"{file_path}/export")

    file = api_client.get(file_path).json()
    assert (file["exported_at"] is not None, file["receipts"][0]["state"]) == (True, "queued")


def test_confirmation_issues_only_queued_receipts(issue_documents, post_action, report_outcome):
    issue_documents([create_payment(), create_payment()], "health_receipt")
    report_outcome(Invoice.objects.first(), "rejected")

    post_action(f"/receipt-files/{ReceiptFile.objects.get().id}/confirm-import")

    assert sorted(Invoice.objects.values_list("state", flat=True)) == ["issued", "rejected"]


def test_imported_file_cannot_be_exported_again(post_action, file_path):
    post_action(f"{file_path}/confirm-import")

    assert post_action(f"{file_path}/export").json()["code"] == "receipt_file_closed"


def test_receipt_issued_elsewhere_leaves_file(issue_documents, post_action, report_outcome):
    issue_documents([create_payment(), create_payment()], "health_receipt")
    report_outcome(Invoice.objects.first(), "issued_elsewhere")

    content = post_action(f"/receipt-files/{ReceiptFile.objects.get().id}/export").content

    assert len(content.splitlines()) == 1


@pytest.mark.parametrize(
    ("outcome", "expected_state", "is_locked"),
    [
        ("rejected", "rejected", False),
        ("cancelled", "cancelled", False),
        ("issued_elsewhere", "issued", True),
    ],
)
def test_outcome_decides_payment_lock(receipt, report_outcome, outcome, expected_state, is_locked):
    report_outcome(receipt, outcome)

    assert (Invoice.objects.get().state, Payment.objects.get().is_locked) == (expected_state, is_locked)


def test_repeated_cancellation_keeps_lock_of_newer_receipt(receipt, report_outcome, issue_documents):
    report_outcome(receipt, "cancelled")
    issue_documents([Payment.objects.get()], "health_receipt")

    response = report_outcome(receipt, "cancelled")

    assert (response.status_code, Payment.objects.get().has_health_receipt) == (204, True)


def test_cancelled_receipt_cannot_become_active_again(receipt, report_outcome):
    report_outcome(receipt, "cancelled")

    assert report_outcome(receipt, "issued_elsewhere").status_code == 409


def test_nfse_from_gateway_refuses_reported_outcome(account, report_outcome):
    assert report_outcome(IssuedNfseFactory(), "cancelled").status_code == 409


def test_retry_puts_rejected_receipt_in_new_file(receipt, report_outcome, post_action):
    report_outcome(receipt, "rejected")

    post_action(f"/invoices/{receipt.id}/retry")

    assert Invoice.objects.get(state="queued").receipt_file_id != receipt.receipt_file_id


def test_email_attaches_exported_bytes(email_file, post_action, file_path, mailoutbox):
    FinanceSettingsFactory(accountant_email="contador@example.com")

    email_file("accountant")

    [email] = mailoutbox
    attachment = email.message().get_payload(1).get_payload(decode=True)
    assert (email.to, attachment) == (["contador@example.com"], post_action(f"{file_path}/export").content)


def test_email_warns_against_second_import(email_file, mailoutbox):
    email_file("owner")

    assert "Uma segunda importação duplica todos os recibos." in mailoutbox[0].body


def test_email_requires_saved_accountant(email_file):
    assert email_file("accountant").status_code == 409


def test_smtp_failure_is_reported(email_file):
    with fail_mail(SMTPServerDisconnected()):
        response = email_file("owner")

    assert (response.json()["code"], ReceiptFile.objects.get().exported_at) == ("receipt_email_failed", None)


def test_replayed_email_request_sends_once(email_file, mailoutbox):
    email_file("owner")
    email_file("owner")

    assert len(mailoutbox) == 1


def test_receipt_locks_entry_amount(receipt, api_client):
    entry = FinanceEntry.objects.first()

    response = api_client.patch(f"/finance-entries/{entry.id}", {"amount": "1.00"})

    assert (response.status_code, FinanceEntry.objects.get(id=entry.id).amount) == (409, 200)
