from typing import Any

from enquadre.core.errors import ConflictError
from enquadre.core.invalidation import broadcast_invalidation
from enquadre.invoices.choices import INACTIVE_STATES, ErrorReason, InvoiceState
from enquadre.invoices.models import Invoice
from enquadre.invoices.payments import set_payments_covered

# For each outcome that the owner can report: the states that allow it, and the fields that it sets.
REPORTED_OUTCOMES: dict[str, tuple[set[InvoiceState], dict[str, Any]]] = {
    "rejected": (
        # A failed row may be noticed only after the import was confirmed.
        {InvoiceState.QUEUED, InvoiceState.ISSUED},
        {"state": InvoiceState.REJECTED, "error_reason": ErrorReason.IMPORT_FAILED},
    ),
    "issued_elsewhere": ({InvoiceState.QUEUED}, {"state": InvoiceState.ISSUED, "is_external": True}),
    "cancelled": ({InvoiceState.QUEUED, InvoiceState.ISSUED}, {"state": InvoiceState.CANCELLED}),
}


def publish_invoice_changes() -> None:
    broadcast_invalidation("invoices", "receipt-files")


def update_invoice(invoice: Invoice, **fields: Any) -> None:
    """Save `fields`, and release the payments if the document becomes inactive. Needs the row lock."""
    for name, value in fields.items():
        setattr(invoice, name, value)
    invoice.save(update_fields=fields.keys())
    if fields.get("state") in INACTIVE_STATES:
        payment_ids = invoice.payments.values_list("id", flat=True)
        set_payments_covered(payment_ids, kind=invoice.kind, is_covered=False)
    publish_invoice_changes()


def report_outcome(invoice: Invoice, outcome: str) -> None:
    """Record what happened to a document outside Enquadre. Needs the row lock."""
    allowed_states, fields = REPORTED_OUTCOMES[outcome]
    if invoice.state == fields["state"]:
        return
    if invoice.uses_gateway or invoice.state not in allowed_states:
        raise build_state_conflict(invoice, action=outcome)
    update_invoice(invoice, **fields)


def build_state_conflict(invoice: Invoice, *, action: str) -> ConflictError:
    return ConflictError(
        code="invoice_state_conflict",
        message=f"action={action} does not apply to kind={invoice.kind} in state={invoice.state}",
    )
