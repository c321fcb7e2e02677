"""A month's settled money, for the accountant. Free text about a patient never enters it."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from uuid import UUID

from django.db.models import Sum

from enquadre.core.formatting import format_cpf
from enquadre.finances.choices import EntryType
from enquadre.finances.labels import get_label
from enquadre.finances.models import FinanceEntry, Payment
from enquadre.finances.months import get_month_range
from enquadre.finances.queries import get_settled_entries
from enquadre.finances.summary import ZERO


@dataclass(frozen=True)
class CategoryTotal:
    category: str
    amount: Decimal


@dataclass(frozen=True)
class ReportTotals:
    income_categories: list[CategoryTotal]
    expense_categories: list[CategoryTotal]
    income_amount: Decimal
    expense_amount: Decimal
    balance: Decimal


@dataclass(frozen=True)
class PaymentRow:
    date: date
    type_label: str
    category_label: str
    description: str
    payer_name: str
    payer_cpf: str
    patient_name: str
    patient_cpf: str
    method_label: str
    # Negative for an expense.
    amount: Decimal


def compute_report_totals(month: date) -> ReportTotals:
    categories_by_type = defaultdict(list)
    amounts_by_type: defaultdict[str, Decimal] = defaultdict(lambda: ZERO)
    totals = get_settled_entries(month).values_list("type", "category").annotate(total=Sum("amount"))
    for entry_type, category, amount in totals.order_by("-total", "category"):
        categories_by_type[entry_type].append(CategoryTotal(category=category, amount=amount))
        amounts_by_type[entry_type] += amount
    return ReportTotals(
        income_categories=categories_by_type[EntryType.INCOME],
        expense_categories=categories_by_type[EntryType.EXPENSE],
        income_amount=amounts_by_type[EntryType.INCOME],
        expense_amount=amounts_by_type[EntryType.EXPENSE],
        balance=amounts_by_type[EntryType.INCOME] - amounts_by_type[EntryType.EXPENSE],
    )


def list_reported_patient_ids(month: date) -> list[UUID]:
    payments = Payment.objects.filter(date__range=get_month_range(month), patient__isnull=False)
    return list(payments.order_by("patient").values_list("patient", flat=True).distinct())


def list_payment_rows(month: date) -> list[PaymentRow]:
    payments = Payment.objects.filter(date__range=get_month_range(month)).order_by("date", "created_at")
    return [
        _build_payment_row(payment, entries)
        for payment in payments.prefetch_related("patient", "entries")
        if (entries := list(payment.entries.all()))
    ]


def _build_payment_row(payment: Payment, entries: Sequence[FinanceEntry]) -> PaymentRow:
    patient = payment.patient
    amount = sum((entry.amount for entry in entries), ZERO)
    descriptions = sorted({entry.description for entry in entries if entry.description and patient is None})
    return PaymentRow(
        date=payment.date,
        type_label=get_label(entries[0].type),
        category_label=", ".join(sorted({get_label(entry.category) for entry in entries})),
        description=", ".join(descriptions),
        payer_name=patient.billing_name if patient else "",
        payer_cpf=format_cpf(patient.billing_cpf) if patient else "",
        patient_name=patient.name if patient else "",
        patient_cpf=format_cpf(patient.cpf) if patient else "",
        method_label=get_label(payment.method),
        amount=amount if entries[0].type == EntryType.INCOME else -amount,
    )
