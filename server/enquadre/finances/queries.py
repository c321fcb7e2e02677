"""Writers lock rows in one order, so that they cannot deadlock: sessions, packages, entries, payments."""

from collections import Counter
from collections.abc import Iterable, Sequence
from datetime import date, timedelta
from typing import Any
from uuid import UUID

from django.contrib.postgres.aggregates import ArrayAgg
from django.contrib.postgres.expressions import ArraySubquery
from django.db.models import BooleanField, Count, F, Func, OuterRef, Q, QuerySet, Subquery, Sum

from enquadre.core.account_scope import get_active_account
from enquadre.finances.choices import EntryType
from enquadre.finances.models import OPEN_PACKAGE_CONDITION, FinanceEntry, Package, Payment
from enquadre.finances.months import get_month_end, get_month_range
from enquadre.scheduling.models import Session
from enquadre.scheduling.statuses import OPEN_STATUSES

# The fields of `EntryCountSerializer`.
ENTRY_COUNT_AGGREGATES = {"entry_count": Count("*"), "categories": ArrayAgg("category", distinct=True)}


class EqualsAny(Func):
    """`column = ANY(array)` uses the index of `column`; a join or IN scans the whole history."""

    template = "%(expressions)s)"
    arg_joiner = " = ANY("
    output_field = BooleanField()


def get_pending_entries() -> QuerySet[FinanceEntry]:
    return FinanceEntry.objects.filter(payment=None)


def get_receivable_entries() -> QuerySet[FinanceEntry]:
    return get_pending_entries().filter(type=EntryType.INCOME)


def get_settled_entries(month: date) -> QuerySet[FinanceEntry]:
    payment_ids = Payment.objects.filter(date__range=get_month_range(month)).values("id")
    return FinanceEntry.objects.filter(EqualsAny(F("payment"), ArraySubquery(payment_ids)))


def get_month_entries(month: date) -> QuerySet[FinanceEntry]:
    """The entries settled in `month`, the pending ones due in it, and the pending expenses due before it."""
    pending_entries = get_pending_entries().filter(
        Q(due_date__gte=month) | Q(type=EntryType.EXPENSE), due_date__lte=get_month_end(month)
    )
    return get_settled_entries(month) | pending_entries


def add_entry_totals(payment_rows: Sequence[Any]) -> list[dict[str, Any]]:
    """Add amount, entry_count and categories to one page of payments. A join would sum the whole history."""
    entries = FinanceEntry.objects.filter(payment__in=[row["id"] for row in payment_rows])
    totals = entries.values("payment").annotate(amount=Sum("amount"), **ENTRY_COUNT_AGGREGATES)
    totals_by_payment_id = {total.pop("payment"): total for total in map(dict, totals)}
    # A payment that was deleted since its page was read has no entries.
    return [
        row | totals_by_payment_id[row["id"]] for row in payment_rows if row["id"] in totals_by_payment_id
    ]


def lock_entries(entries: QuerySet[FinanceEntry]) -> list[FinanceEntry]:
    return list(entries.select_for_update(no_key=True, of=("self",)).order_by("id"))


def get_open_packages() -> QuerySet[Package]:
    """Oldest first, which is the order in which they are used."""
    return Package.objects.filter(OPEN_PACKAGE_CONDITION).order_by("created_at", "id")


def get_uncharged_sessions() -> QuerySet[Session]:
    """The open sessions that have a price and no entry, in start order."""
    sessions = Session.objects.filter(status__in=OPEN_STATUSES, price__isnull=False)
    # A scalar subquery is one index lookup per session; a join can scan the entries of every account.
    entry_id = Subquery(FinanceEntry.objects.filter(session=OuterRef("id")).values("id"))
    return sessions.alias(entry_id=entry_id).filter(entry_id=None).order_by("start", "id")


def find_covering_packages(patient_ids: Iterable[UUID]) -> dict[UUID, Package]:
    """Return, by session id, the package that each uncharged session uses if they are done in start order."""
    packages_by_session_id: dict[UUID, Package] = {}
    for package in get_open_packages().filter(patient__in=patient_ids):
        sessions = get_uncharged_sessions().filter(patient=package.patient_id)
        session_ids = sessions.exclude(id__in=list(packages_by_session_id)).values_list("id", flat=True)
        packages_by_session_id |= dict.fromkeys(session_ids[: package.remaining_session_count], package)
    return packages_by_session_id


def find_projected_sessions(month: date, *, field_names: Iterable[str] = ()) -> list[dict[str, Any]]:
    """Return patient, start, price and `field_names` of each uncharged session that no package covers."""
    account = get_active_account()
    month_start = account.get_day_start(month)
    next_month_start = account.get_day_start(get_month_end(month) + timedelta(days=1))
    remaining_counts = _count_remaining_package_sessions()
    # The open sessions of earlier months use the package first.
    sessions = get_uncharged_sessions().filter(
        Q(start__gte=month_start) | Q(patient__in=list(remaining_counts)), start__lt=next_month_start
    )
    projected_sessions = []
    for session in sessions.values("patient", "start", "price", *field_names):
        if remaining_counts[session["patient"]] > 0:
            remaining_counts[session["patient"]] -= 1
        elif session["start"] >= month_start:
            projected_sessions.append(session)
    return projected_sessions


def _count_remaining_package_sessions() -> Counter[UUID]:
    remaining_counts: Counter[UUID] = Counter()
    packages = get_open_packages().values_list("patient", "session_count", "used_session_count")
    for patient_id, session_count, used_session_count in packages:
        remaining_counts[patient_id] += session_count - used_session_count
    return remaining_counts
