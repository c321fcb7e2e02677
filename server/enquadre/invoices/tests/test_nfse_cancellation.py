from datetime import timedelta

import pytest

from enquadre.certificates.models import Certificate
from enquadre.finances.models import Payment
from enquadre.invoices.models import Invoice
from enquadre.invoices.nfse.xml import find_text, parse_xml
from enquadre.invoices.tests.payments import create_payment
from test.sefin_stub import build_error


@pytest.fixture
def cancel_nfse(current_time, sefin, tax_settings, issue_documents, post_action):
    issue_documents([create_payment()], "nfse")
    path = f"/invoices/{Invoice.objects.get().id}/cancel"
    return lambda **body: post_action(path, {"reason": "issuing_error", **body})


def get_status():
    return Invoice.objects.values_list("state", "error_reason").get()


def test_cancellation_keeps_event_xml(sefin, cancel_nfse):
    cancel_nfse()

    invoice = Invoice.objects.get(state="cancelled")
    assert invoice.cancellation_xml == sefin.events_by_access_key[invoice.access_key]


def test_cancellation_sends_reason(sefin, cancel_nfse):
    cancel_nfse(reason="other", note="Pagamento devolvido")

    request = parse_xml(sefin.received_documents[-1])
    assert find_text(request, "infPedReg/e101101/cMotivo") == "9"
    assert find_text(request, "infPedReg/e101101/xMotivo") == "Cancelada pelo prestador. Pagamento devolvido"


def test_cancellation_unlocks_payment(cancel_nfse):
    cancel_nfse()

    assert not Payment.objects.get().is_locked


def test_repeated_cancellation_sends_one_event(sefin, cancel_nfse):
    statuses = [cancel_nfse().status_code, cancel_nfse().status_code]

    assert (statuses, len(sefin.received_documents)) == ([204, 204], 2)


def test_other_reason_requires_note(cancel_nfse):
    assert cancel_nfse(reason="other").json()["field_errors"][0]["field"] == "note"


def test_cancellation_requires_certificate(cancel_nfse):
    Certificate.objects.all().delete()

    assert cancel_nfse().json()["code"] == "certificate_missing"


def test_refused_cancellation_keeps_invoice_issued(sefin, cancel_nfse):
    sefin.forced_responses.append(build_error("E0822", 400))

    cancel_nfse()

    assert (get_status(), Payment.objects.get().has_nfse) == (("issued", "cancellation_not_allowed"), True)


def test_refused_cancellation_notifies_owner(sefin, cancel_nfse, notifier_calls):
    sefin.forced_responses.append(build_error("E0822", 400))

    cancel_nfse()

    assert [call.title for call in notifier_calls] == ["Não foi possível cancelar uma nota fiscal"]


def test_lost_cancellation_response_is_recovered_by_lookup(sefin, cancel_nfse, advance_clock):
    sefin.drop_next_response()
    cancel_nfse()

    advance_clock(timedelta(minutes=1))

    assert (get_status(), sefin.routes) == (("cancelled", ""), ["POST nfse", "POST nfse", "GET nfse"])


@pytest.mark.parametrize(("retry_count", "expected_state"), [(2, "cancelling"), (3, "issued")])
def test_event_conflict_is_refusal_only_after_lookup_lag(
    sefin, cancel_nfse, advance_clock, retry_count, expected_state
):
    sefin.forced_responses.extend([build_error("E0840", 400)] * 4)
    cancel_nfse()

    for _ in range(retry_count):
        advance_clock(timedelta(minutes=5))

    assert Invoice.objects.get().state == expected_state
