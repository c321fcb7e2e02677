from datetime import datetime, timedelta
from uuid import UUID

from celery import shared_task

from enquadre.core.account_scope import activate_account_scope
from enquadre.core.jobs import enqueue_after_commit, register_scan
from enquadre.invoices.models import Invoice
from enquadre.invoices.nfse.attempts import ClaimLostError, claim_invoice
from enquadre.invoices.nfse.sending import send_request


@shared_task(throws=(ClaimLostError,))
def send_nfse_request(invoice_id: UUID, attempt_count: int) -> None:
    if invoice := claim_invoice(invoice_id, attempt_count=attempt_count):
        with activate_account_scope(invoice.account):
            send_request(invoice)


def enqueue_nfse_request(invoice: Invoice) -> None:
    enqueue_after_commit(send_nfse_request, invoice.id, invoice.attempt_count)


@register_scan(interval=timedelta(seconds=30))
def enqueue_due_nfse_requests(*, current_time: datetime) -> None:
    """Covers retries, lost tasks and expired claims."""
    for invoice in Invoice.unscoped.filter(next_attempt_at__lte=current_time).only("attempt_count"):
        enqueue_nfse_request(invoice)
