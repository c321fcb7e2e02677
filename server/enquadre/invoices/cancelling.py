from django.utils import timezone

from enquadre.certificates.services import load_signing_identity
from enquadre.invoices.choices import InvoiceState
from enquadre.invoices.models import Invoice
from enquadre.invoices.states import build_state_conflict, update_invoice
from enquadre.invoices.tasks import enqueue_nfse_request


def request_cancellation(invoice: Invoice, *, reason: str, note: str = "") -> None:
    """Queue the cancellation of an issued NFS-e. Needs the row lock."""
    if invoice.state in {InvoiceState.CANCELLING, InvoiceState.CANCELLED}:
        return
    if not invoice.uses_gateway or invoice.state != InvoiceState.ISSUED:
        raise build_state_conflict(invoice, action="cancel")
    # Reports a missing or expired certificate now, rather than from the worker.
    load_signing_identity()
    update_invoice(
        invoice,
        state=InvoiceState.CANCELLING,
        cancellation_reason=reason,
        cancellation_note=note,
        error_reason="",
        error_detail="",
        attempt_count=0,
        next_attempt_at=timezone.now(),
    )
    enqueue_nfse_request(invoice)
