"""Changes to entries. The caller holds the transaction and the entry's row lock."""

from typing import Any

from django.db.models import QuerySet

from enquadre.core.errors import ConflictError
from enquadre.finances.models import FinanceEntry, Payment
from enquadre.finances.payments import create_payment, require_unlocked_payment, update_payment
from enquadre.finances.queries import lock_entries


def create_entry(*, payment: dict[str, Any] | None, **values: Any) -> FinanceEntry:
    entry = FinanceEntry.objects.create(**values)
    if payment is not None:
        create_payment([entry], payment)
    return entry


def update_entry(entry: FinanceEntry, values: dict[str, Any]) -> None:
    """Set the given fields. `payment` is None for a pending entry, or else has an id, a date and a method."""
    if entry.payment_id is not None:
        entry.payment = Payment.objects.select_for_update().get(id=entry.payment_id)
    changes = {
        name: value for name, value in values.items() if name != "payment" and getattr(entry, name) != value
    }
    if "patient" in changes:
        _require_changeable_patient(entry)
    if "amount" in changes and entry.payment is not None:
        require_unlocked_payment(entry.payment)
    if "patient" in changes and entry.payment is not None:
        update_payment(entry.payment, {"patient": changes["patient"]})

    for name, value in changes.items():
        setattr(entry, name, value)
    entry.save(update_fields=changes)
    if "payment" in values:
        _set_payment(entry, values["payment"])


def delete_entry(entry: FinanceEntry) -> None:
    update_entry(entry, {"payment": None})
    entry.delete()


def delete_pending_entries(entries: QuerySet[FinanceEntry]) -> None:
    """Lock before deleting, so that an entry that another request is settling is kept."""
    if pending_entries := lock_entries(entries.filter(payment=None)):
        FinanceEntry.objects.filter(id__in=[entry.id for entry in pending_entries]).delete()


def _require_changeable_patient(entry: FinanceEntry) -> None:
    shares_payment = entry.payment is not None and entry.payment.entries.count() > 1
    if entry.session_id or entry.package_id or shares_payment:
        raise ConflictError(
            code="entry_patient_fixed",
            message=f"entry={entry.id} takes its patient from a session, a package or a shared payment",
            field="patient",
        )


def _set_payment(entry: FinanceEntry, values: dict[str, Any] | None) -> None:
    payment = entry.payment
    if payment is None:
        if values is not None:
            create_payment([entry], values)
    elif values is None:
        _remove_from_payment(entry, payment)
    else:
        update_payment(payment, {"date": values["date"], "method": values["method"]})


def _remove_from_payment(entry: FinanceEntry, payment: Payment) -> None:
    require_unlocked_payment(payment)
    entry.payment = None
    entry.save(update_fields=["payment"])
    if not payment.entries.exists():
        payment.delete()
