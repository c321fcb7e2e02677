from dataclasses import asdict, astuple
from datetime import date
from typing import Any

from django.utils.translation import gettext as _

from enquadre.core.account_scope import get_active_account
from enquadre.core.formatting import format_cpf, format_money, format_numeric_date
from enquadre.core.pdf import render_pdf
from enquadre.core.spreadsheets import Cell, build_csv
from enquadre.finances.choices import EntryType
from enquadre.finances.labels import format_month, get_label
from enquadre.finances.reports import CategoryTotal, PaymentRow, compute_report_totals, list_payment_rows


def get_column_labels() -> dict[str, str]:
    """Return the label of each field of `PaymentRow`, in field order."""
    return {
        "date": _("Date"),
        "type_label": _("Type"),
        "category_label": _("Category"),
        "description": _("Description"),
        "payer_name": _("Payer"),
        "payer_cpf": _("Payer's CPF"),
        "patient_name": _("Patient"),
        "patient_cpf": _("Patient's CPF"),
        "method_label": _("Payment method"),
        "amount": _("Amount"),
    }


def render_report_csv(month: date) -> bytes:
    """The totals are outside the payments' amount column, so that the column sums to the balance."""
    totals = compute_report_totals(month)
    rows: list[tuple[Cell, ...]] = [
        tuple(get_column_labels().values()),
        *(astuple(row) for row in list_payment_rows(month)),
        (),
        (_("Totals by category"),),
        *_build_total_rows(EntryType.INCOME, totals.income_categories),
        *_build_total_rows(EntryType.EXPENSE, totals.expense_categories),
        (),
        (_("Income received"), None, totals.income_amount),
        (_("Expenses paid"), None, totals.expense_amount),
        (_("Balance"), None, totals.balance),
    ]
    return build_csv(rows)


def render_report_pdf(month: date) -> bytes:
    account = get_active_account()
    totals = compute_report_totals(month)
    rows = list_payment_rows(month)
    data = {
        "title": [_("Financial report"), format_month(month)],
        "professional": {"name": account.name, "cpf": format_cpf(account.cpf)},
        "note": _("Cash basis: each amount is reported on the date it was received or paid."),
        "labels": get_column_labels()
        | {"categories": _("Totals by category"), "no_cpf": _("No CPF on file")},
        "balance": {"label": _("Balance"), "amount": format_money(totals.balance)},
        "income": {
            "label": _("Income received"),
            "amount": format_money(totals.income_amount),
            "categories": _format_categories(totals.income_categories),
            "rows": [_format_row(row) for row in rows if row.amount > 0],
        },
        "expenses": {
            "label": _("Expenses paid"),
            "amount": format_money(totals.expense_amount),
            "categories": _format_categories(totals.expense_categories),
            "rows": [_format_row(row) for row in rows if row.amount < 0],
        },
    }
    title = _("Financial report") + f" · {format_month(month)}"
    return render_pdf("finances/typst/report.typ", title=title, data=data)


def _build_total_rows(entry_type: str, categories: list[CategoryTotal]) -> list[tuple[Cell, ...]]:
    return [(get_label(entry_type), get_label(total.category), total.amount) for total in categories]


def _format_categories(categories: list[CategoryTotal]) -> list[tuple[str, str]]:
    return [(get_label(total.category), format_money(total.amount)) for total in categories]


def _format_row(row: PaymentRow) -> dict[str, Any]:
    return asdict(row) | {"date": format_numeric_date(row.date), "amount": format_money(abs(row.amount))}
