from collections import defaultdict
from collections.abc import Iterable, Sequence
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from enquadre.core.errors import ConflictError
from enquadre.invoices.choices import InvoiceKind, InvoiceState
from enquadre.invoices.drafts import Draft, build_drafts, find_missing_items
from enquadre.invoices.models import Invoice, InvoicePayment, ReceiptFile
from enquadre.invoices.payments import lock_payments, set_payments_covered
from enquadre.invoices.receipt_files import MAX_ROW_COUNT
from enquadre.invoices.states import publish_invoice_changes
from enquadre.invoices.tasks import enqueue_nfse_request


@transaction.atomic
def issue_documents(
    payment_ids: Iterable[UUID], *, kinds: Iterable[str], is_external: bool = False
) -> list[Invoice]:
    """Create the documents of `kinds` that the payments lack. A repeated call creates nothing."""
    locked_ids = lock_payments(payment_ids)
    invoices = []
    for kind in kinds:
        drafts = build_drafts(locked_ids, kind=kind)
        if not is_external:
            _require_complete_data(drafts, kind=kind)
        _replace_rejected_documents(drafts, kind=kind)
        invoices += _save_drafts(drafts, kind=kind, is_external=is_external)
    publish_invoice_changes()
    return invoices


def retry_document(invoice: Invoice) -> None:
    """Issue a rejected document again from the current records, or skip the delay before a new attempt."""
    if invoice.state == InvoiceState.REJECTED:
        payment_ids = list(invoice.payments.values_list("id", flat=True))
        if not payment_ids:
            raise ConflictError(
                code="invoice_payments_deleted", message=f"invoice_id={invoice.id} has no payment left"
            )
        issue_documents(payment_ids, kinds=[invoice.kind])
    elif invoice.next_attempt_at and invoice.error_reason:
        enqueue_nfse_request(invoice)


def _require_complete_data(drafts: Sequence[Draft], *, kind: str) -> None:
    if missing_items := find_missing_items(drafts, kind=kind):
        requirements = sorted({item.requirement.value for item in missing_items})
        raise ConflictError(code="invoice_data_missing", message=f"kind={kind} lacks {requirements}")


def _replace_rejected_documents(drafts: Sequence[Draft], *, kind: str) -> None:
    """Delete the payments' rejected documents. A draft inherits the id, so notifications still open it."""
    drafts_by_payment_id = {payment.id: draft for draft in drafts for payment in draft.payments}
    links = InvoicePayment.objects.filter(payment_id__in=drafts_by_payment_id)
    successors_by_id = {link.invoice_id: drafts_by_payment_id[link.payment_id].invoice for link in links}
    rejected_invoices = Invoice.objects.filter(
        id__in=successors_by_id, kind=kind, state=InvoiceState.REJECTED
    )
    # The lock stops a concurrent call, for other payments of the same NFS-e, from inheriting its id too.
    rejected_ids = list(rejected_invoices.order_by("id").select_for_update().values_list("id", flat=True))
    Invoice.objects.filter(id__in=rejected_ids).delete()
    for rejected_id in rejected_ids:
        successors_by_id[rejected_id].id = rejected_id


def _save_drafts(drafts: Sequence[Draft], *, kind: str, is_external: bool) -> list[Invoice]:
    invoices = [draft.invoice for draft in drafts]
    if is_external:
        for invoice in invoices:
            invoice.state, invoice.is_external = InvoiceState.ISSUED, True
    elif kind == InvoiceKind.NFSE:
        for invoice in invoices:
            invoice.next_attempt_at = timezone.now()
            enqueue_nfse_request(invoice)
    else:
        _assign_receipt_files(invoices)

    links = [
        InvoicePayment(invoice=draft.invoice, payment=payment)
        for draft in drafts
        for payment in draft.payments
    ]
    Invoice.objects.bulk_create(invoices)
    InvoicePayment.objects.bulk_create(links)
    set_payments_covered([link.payment_id for link in links], kind=kind, is_covered=True)
    return invoices


def _assign_receipt_files(receipts: Iterable[Invoice]) -> None:
    receipts_by_year: dict[int, list[Invoice]] = defaultdict(list)
    for receipt in receipts:
        receipts_by_year[receipt.date.year].append(receipt)
    for year, year_receipts in receipts_by_year.items():
        for start_index in range(0, len(year_receipts), MAX_ROW_COUNT):
            receipt_file = ReceiptFile.objects.create(year=year)
            for receipt in year_receipts[start_index : start_index + MAX_ROW_COUNT]:
                receipt.receipt_file = receipt_file
