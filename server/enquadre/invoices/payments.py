"""Which payments have an active document. A payment's flags also lock its amount and date."""

from collections.abc import Iterable
from functools import reduce
from operator import or_
from uuid import UUID

from django.db.models import Q, QuerySet

from enquadre.core.invalidation import broadcast_invalidation
from enquadre.finances.models import MISSING_NFSE_CONDITION, MISSING_RECEIPT_CONDITION, Payment
from enquadre.finances.resources import FINANCE_RESOURCES
from enquadre.invoices.choices import InvoiceKind

MAX_PAYMENT_COUNT = 5000

FLAG_NAMES: dict[str, str] = {InvoiceKind.NFSE: "has_nfse", InvoiceKind.HEALTH_RECEIPT: "has_health_receipt"}
UNCOVERED_CONDITIONS: dict[str, Q] = {
    InvoiceKind.NFSE: MISSING_NFSE_CONDITION,
    InvoiceKind.HEALTH_RECEIPT: MISSING_RECEIPT_CONDITION,
}


def get_uncovered_payments(kinds: Iterable[str]) -> QuerySet[Payment]:
    """Return the received income that lacks an active document of any of `kinds`."""
    return Payment.objects.filter(reduce(or_, (UNCOVERED_CONDITIONS[kind] for kind in kinds)))


def lock_payments(payment_ids: Iterable[UUID]) -> list[UUID]:
    """Lock in id order, so that overlapping selections cannot deadlock, and return the ids that exist."""
    payments = Payment.objects.filter(id__in=payment_ids).order_by("id").select_for_update(no_key=True)
    return list(payments.values_list("id", flat=True))


def set_payments_covered(payment_ids: Iterable[UUID], *, kind: str, is_covered: bool) -> None:
    Payment.objects.filter(id__in=lock_payments(payment_ids)).update(**{FLAG_NAMES[kind]: is_covered})
    broadcast_invalidation(*FINANCE_RESOURCES)
