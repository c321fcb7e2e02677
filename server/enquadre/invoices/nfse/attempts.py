"""Claims an NFS-e for one attempt, and stores the attempt's result only while the claim holds."""

from collections.abc import Iterator
from contextlib import contextmanager
from datetime import timedelta
from typing import Any
from uuid import UUID

from django.db import transaction
from django.utils import timezone
from django.utils.translation import gettext as _

from enquadre.core.formatting import format_money
from enquadre.invoices.choices import ErrorReason, InvoiceState
from enquadre.invoices.models import Invoice
from enquadre.invoices.states import update_invoice
from enquadre.notifications.models import SubjectKind
from enquadre.notifications.notifier import Subject, get_notifier

CLAIM_TIMEOUT = timedelta(minutes=5)
# The last delay repeats: a request whose outcome is unknown is never abandoned.
RETRY_DELAYS = [timedelta(minutes=minutes) for minutes in (1, 2, 5, 15, 60)]


class ClaimLostError(Exception):
    """The claim expired and another worker took the invoice."""


@transaction.atomic
def claim_invoice(invoice_id: UUID, *, attempt_count: int) -> Invoice | None:
    """Start the attempt that follows `attempt_count`. Of several workers, only one gets the invoice."""
    invoices = Invoice.unscoped.select_related("account").select_for_update(of=("self",))
    invoice = invoices.filter(
        id=invoice_id, attempt_count=attempt_count, next_attempt_at__isnull=False
    ).first()
    if invoice is not None:
        invoice.attempt_count += 1
        invoice.next_attempt_at = timezone.now() + CLAIM_TIMEOUT
        invoice.error_reason = ""
        invoice.save(update_fields=["attempt_count", "next_attempt_at", "error_reason"])
    return invoice


@contextmanager
def lock_claimed_invoice(invoice: Invoice) -> Iterator[None]:
    """Open a transaction that locks the invoice, or raise `ClaimLostError`."""
    claimed_invoice = Invoice.objects.filter(
        id=invoice.id, attempt_count=invoice.attempt_count, next_attempt_at=invoice.next_attempt_at
    )
    with transaction.atomic():
        if not claimed_invoice.select_for_update().exists():
            raise ClaimLostError(f"invoice_id={invoice.id} was claimed by another worker")
        yield


def finish_request(invoice: Invoice, **fields: Any) -> None:
    with lock_claimed_invoice(invoice):
        update_invoice(invoice, request_xml="", next_attempt_at=None, **fields)


def refuse_request(invoice: Invoice, reason: ErrorReason, *, detail: str = "") -> None:
    """Reject the invoice or, if the request was its cancellation, keep it issued."""
    if invoice.state == InvoiceState.CANCELLING:
        state, title = InvoiceState.ISSUED, _("An invoice could not be cancelled")
    else:
        state, title = InvoiceState.REJECTED, _("An invoice was rejected")
    with transaction.atomic():
        finish_request(invoice, state=state, error_reason=reason, error_detail=detail)
        _notify_owner(invoice, title)


def postpone_request(invoice: Invoice, reason: ErrorReason) -> None:
    delay = RETRY_DELAYS[min(invoice.attempt_count, len(RETRY_DELAYS)) - 1]
    with lock_claimed_invoice(invoice):
        update_invoice(invoice, error_reason=reason, next_attempt_at=timezone.now() + delay)
        if invoice.attempt_count == len(RETRY_DELAYS):
            _notify_owner(invoice, _("An invoice is still waiting for an answer"))


def _notify_owner(invoice: Invoice, title: str) -> None:
    summary = ", ".join(filter(None, [invoice.payer_name, format_money(invoice.amount)]))
    get_notifier().send(
        invoice.account_id,
        title,
        _("%(summary)s. Open it to see the cause.") % {"summary": summary},
        subject=Subject(SubjectKind.INVOICE, invoice.id, invoice.patient_id),
    )
