"""Settlement of entries. The caller holds the transaction and broadcasts the invalidation."""

from collections.abc import Collection, Sequence
from typing import Any
from uuid import UUID

from django.db import IntegrityError, transaction

from enquadre.core.errors import ConflictError, RequestError
from enquadre.finances.models import FinanceEntry, Payment
from enquadre.finances.queries import lock_entries


def require_unlocked_payment(payment: Payment) -> None:
    if payment.is_locked:
        raise ConflictError(
            code="payment_locked", message=f"payment={payment.id} has an active invoice or receipt"
        )


def create_payment(entries: Sequence[FinanceEntry], values: dict[str, Any]) -> Payment:
    """Settle the locked, pending `entries`. `values` has the payment's id, date and method."""
    try:
        with transaction.atomic():
            payment = Payment.objects.create(type=entries[0].type, patient_id=entries[0].patient_id, **values)
    except IntegrityError as error:
        raise ConflictError(code="id_in_use", message=f"payment id={values['id']} is in use") from error
    for entry in entries:
        entry.payment = payment
    FinanceEntry.objects.filter(id__in=[entry.id for entry in entries]).update(payment=payment)
    return payment


def settle_entries(entry_ids: Collection[UUID], values: dict[str, Any]) -> Payment:
    """Settle `entry_ids` with one payment. `values` has its id, date and method."""
    entries = lock_entries(FinanceEntry.objects.filter(id__in=entry_ids))
    if not entries or len(entries) < len(set(entry_ids)):
        raise ConflictError(
            code="entry_missing", message=f"An entry of payment={values['id']} does not exist"
        )
    payment_ids = {entry.payment_id for entry in entries}
    if payment_ids == {values["id"]}:
        # A concurrent replay committed while this one waited for the locks.
        return Payment.objects.get(id=values["id"])
    if payment_ids != {None}:
        raise ConflictError(
            code="entry_already_settled", message=f"An entry of payment={values['id']} has another payment"
        )
    if len({(entry.type, entry.patient_id) for entry in entries}) > 1:
        raise RequestError(code="mixed_entries", message="entry_ids must have one type and one patient")
    return create_payment(entries, values)


def update_payment(payment: Payment, values: dict[str, Any]) -> None:
    """Set any of date, method and patient. The caller holds the row lock."""
    changes = {name: value for name, value in values.items() if getattr(payment, name) != value}
    if changes:
        require_unlocked_payment(payment)
        for name, value in changes.items():
            setattr(payment, name, value)
        payment.save(update_fields=changes)


def undo_payment(payment_id: UUID) -> None:
    """Delete the payment, and make its entries pending again."""
    entries = FinanceEntry.objects.filter(payment=payment_id)
    lock_entries(entries)
    if payment := Payment.objects.select_for_update().filter(id=payment_id).first():
        require_unlocked_payment(payment)
        entries.update(payment=None)
        payment.delete()
