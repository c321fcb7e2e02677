from dataclasses import dataclass
from datetime import date
from decimal import Decimal

from django.db.models import Count, Sum

from enquadre.core.account_scope import get_active_account
from enquadre.finances.choices import EntryType
from enquadre.finances.months import get_month_end
from enquadre.finances.queries import find_projected_sessions, get_pending_entries, get_settled_entries

ZERO = Decimal("0.00")


@dataclass
class MonthSummary:
    received_amount: Decimal = ZERO
    received_entry_count: int = 0
    receivable_amount: Decimal = ZERO
    overdue_amount: Decimal = ZERO
    later_months_amount: Decimal = ZERO
    open_session_amount: Decimal = ZERO
    projected_amount: Decimal = ZERO
    paid_expense_amount: Decimal = ZERO
    pending_expense_amount: Decimal = ZERO
    balance: Decimal = ZERO


def compute_month_summary(month: date) -> MonthSummary:
    summary = MonthSummary()
    _add_settled_entries(summary, month)
    _add_pending_entries(summary, month)
    summary.open_session_amount = sum((session["price"] for session in find_projected_sessions(month)), ZERO)
    summary.projected_amount = (
        summary.received_amount + summary.receivable_amount + summary.open_session_amount
    )
    summary.balance = summary.received_amount - summary.paid_expense_amount
    return summary


def _add_settled_entries(summary: MonthSummary, month: date) -> None:
    totals = get_settled_entries(month).values_list("type").annotate(Sum("amount"), entry_count=Count("*"))
    for entry_type, amount, entry_count in totals:
        if entry_type == EntryType.INCOME:
            summary.received_amount = amount
            summary.received_entry_count = entry_count
        else:
            summary.paid_expense_amount = amount


def _add_pending_entries(summary: MonthSummary, month: date) -> None:
    current_date = get_active_account().get_current_date()
    month_end = get_month_end(month)
    totals = get_pending_entries().values_list("type", "due_date").annotate(Sum("amount"))
    for entry_type, due_date, amount in totals:
        if entry_type == EntryType.INCOME:
            summary.receivable_amount += amount
            if due_date < current_date:
                summary.overdue_amount += amount
            elif due_date > month_end:
                summary.later_months_amount += amount
        elif due_date <= month_end:
            summary.pending_expense_amount += amount
