from datetime import timedelta

import pytest
from django.utils import timezone
from werkzeug import Response

from enquadre.certificates.models import Certificate
from enquadre.finances.models import Payment
from enquadre.invoices.models import Invoice, TaxSettings
from enquadre.invoices.nfse.attempts import ClaimLostError, claim_invoice
from enquadre.invoices.nfse.sending import send_request
from enquadre.invoices.tasks import send_nfse_request
from enquadre.invoices.tests.payments import PAYER_CPF, create_payment
from enquadre.patients.models import Patient
from test.concurrency import run_concurrently
from test.database import read_raw_row
from test.factories.invoices import PATIENT_CPF, InvoiceFactory
from test.sefin_stub import build_rejection

pytestmark = pytest.mark.usefixtures("current_time", "sefin", "tax_settings")


@pytest.fixture
def issue_nfse(issue_documents):
    def issue_invoice(**payment_fields):
        response = issue_documents([create_payment(**payment_fields)], "nfse")
        return Invoice.objects.get(id=response.json()["invoices"][0]["id"])

    return issue_invoice


@pytest.fixture
def rejected_invoice(sefin, issue_nfse, notifier_calls):
    sefin.forced_responses.append(build_rejection("E0207", "CPF não encontrado."))
    return issue_nfse()


@pytest.fixture
def unanswered_invoice(sefin, issue_nfse):
    """An invoice that Sefin issued, but whose response was lost."""
    sefin.drop_next_response()
    return issue_nfse()


def get_status():
    return Invoice.objects.values_list("state", "error_reason").get()


def test_issued_invoice_has_sefin_number(issue_nfse):
    invoice = issue_nfse()

    assert (invoice.state, invoice.number, len(invoice.access_key)) == ("issued", "1", 50)


def test_returned_xml_is_served_unchanged(sefin, issue_nfse, api_client):
    response = api_client.get(f"/invoices/{issue_nfse().id}/xml")

    assert [response.content.decode()] == list(sefin.nfse_by_dps_id.values())


def test_patient_cpf_is_stored_encrypted(issue_nfse):
    assert PATIENT_CPF not in read_raw_row(issue_nfse())


def test_each_invoice_takes_next_dps_number(sefin, issue_nfse):
    issue_nfse()
    issue_nfse()

    assert [int(dps_id[-15:]) for dps_id in sefin.nfse_by_dps_id] == [1, 2]


def test_worker_broadcasts_result(advance_clock, invalidated_resources):
    InvoiceFactory(next_attempt_at=timezone.now())

    advance_clock(timedelta(seconds=30))

    assert "invoices" in invalidated_resources


def test_rejection_stores_its_cause(rejected_invoice):
    assert get_status() == ("rejected", "customer_cpf")
    assert rejected_invoice.error_detail == "CPF não encontrado. (E0207)"


def test_rejection_notifies_owner(rejected_invoice, notifier_calls):
    assert [(call.title, call.subject.id) for call in notifier_calls] == [
        ("Uma nota fiscal foi rejeitada", rejected_invoice.id)
    ]


def test_rejection_unlocks_payment(rejected_invoice):
    assert not Payment.objects.get().is_locked


def test_retry_issues_same_invoice_from_corrected_record(rejected_invoice, post_action):
    Patient.objects.update(cpf=PAYER_CPF)

    post_action(f"/invoices/{rejected_invoice.id}/retry")

    invoice = Invoice.objects.get()
    assert (invoice.id, invoice.state, invoice.payer_cpf) == (rejected_invoice.id, "issued", PAYER_CPF)


def test_repeated_retry_issues_once(sefin, rejected_invoice, post_action):
    post_action(f"/invoices/{rejected_invoice.id}/retry")
    post_action(f"/invoices/{rejected_invoice.id}/retry")

    assert len(sefin.nfse_by_dps_id) == 1


def test_lost_response_keeps_invoice_queued(unanswered_invoice):
    assert get_status() == ("queued", "service_unavailable")


def test_lost_response_is_recovered_by_lookup_alone(sefin, unanswered_invoice, advance_clock):
    advance_clock(timedelta(minutes=1))

    assert (get_status(), sefin.routes) == (("issued", ""), ["POST nfse", "GET dps", "GET nfse"])


def test_retry_skips_delay_of_unanswered_invoice(unanswered_invoice, post_action):
    post_action(f"/invoices/{unanswered_invoice.id}/retry")

    assert get_status() == ("issued", "")


def test_resend_follows_lookup_that_finds_nothing(sefin, issue_nfse, advance_clock):
    sefin.forced_responses.append(Response(status=502))
    issue_nfse()

    advance_clock(timedelta(minutes=1))

    assert (get_status(), sefin.routes) == (("issued", ""), ["POST nfse", "GET dps", "POST nfse"])


def test_resend_has_same_bytes_after_settings_change(sefin, issue_nfse, advance_clock):
    sefin.forced_responses.append(Response(status=502))
    issue_nfse()
    TaxSettings.objects.update(dps_series=9)

    advance_clock(timedelta(minutes=1))

    first_document, second_document = sefin.received_documents
    assert second_document == first_document


def test_duplicate_error_without_visible_nfse_keeps_invoice_queued(sefin, issue_nfse):
    sefin.forced_responses.append(build_rejection("E0014"))

    issue_nfse()

    assert (get_status(), sefin.routes) == (("queued", "service_unavailable"), ["POST nfse", "GET dps"])


def test_number_of_another_invoice_is_not_adopted(issue_nfse):
    issue_nfse(day="2026-12-07")
    TaxSettings.objects.update(last_dps_number=0)

    invoice = issue_nfse(day="2027-01-07")

    assert (invoice.state, invoice.error_reason) == ("rejected", "series_in_use")


def test_refused_certificate_rejects_first_send(sefin, issue_nfse):
    sefin.forced_responses.append(Response(status=403))

    issue_nfse()

    assert get_status() == ("rejected", "certificate")


def test_expired_certificate_keeps_unanswered_invoice_queued(unanswered_invoice, advance_clock):
    Certificate.objects.update(expires_at=timezone.now())

    advance_clock(timedelta(minutes=1))

    assert get_status() == ("queued", "certificate")


def test_long_outage_notifies_owner_once(sefin, issue_nfse, advance_clock, notifier_calls):
    sefin.forced_responses.extend([Response(status=503)] * 7)
    issue_nfse()

    for _ in range(6):
        advance_clock(timedelta(hours=1))

    assert [call.title for call in notifier_calls] == ["Uma nota fiscal ainda aguarda resposta"]


def test_scan_takes_over_expired_claim(advance_clock):
    claim_invoice(InvoiceFactory(next_attempt_at=timezone.now()).id, attempt_count=0)

    advance_clock(timedelta(minutes=5))

    assert get_status() == ("issued", "")


def test_worker_with_expired_claim_sends_nothing(sefin, advance_clock):
    stale_invoice = claim_invoice(InvoiceFactory(next_attempt_at=timezone.now()).id, attempt_count=0)
    advance_clock(timedelta(minutes=5))

    with pytest.raises(ClaimLostError):
        send_request(stale_invoice)
    assert sefin.routes == ["POST nfse"]


@pytest.mark.django_db(transaction=True)
def test_concurrent_workers_send_once(sefin):
    invoice = InvoiceFactory(next_attempt_at=timezone.now())

    run_concurrently(lambda: send_nfse_request(invoice.id, 0), thread_count=4)

    assert sefin.routes == ["POST nfse"]
