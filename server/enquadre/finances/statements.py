"""The statement of paid sessions that a health insurer requires for a reimbursement."""

from collections.abc import Sequence
from datetime import date
from typing import Any

from django.utils.translation import gettext as _

from enquadre.core.account_scope import get_active_account
from enquadre.core.errors import ConflictError
from enquadre.core.formatting import format_cpf, format_long_date, format_money, format_numeric_date
from enquadre.core.pdf import render_pdf
from enquadre.finances.labels import get_label
from enquadre.finances.models import FinanceEntry, Package, Payment
from enquadre.finances.summary import ZERO
from enquadre.patients.models import Patient
from enquadre.scheduling.models import Session
from enquadre.scheduling.statuses import SessionStatus


def render_statement_pdf(patient: Patient, payments: Sequence[Payment]) -> bytes:
    account = get_active_account()
    if not account.cpf or not account.reg_number:
        raise ConflictError(code="statement_profile_incomplete", message="cpf and reg_number must be set")
    entries = FinanceEntry.objects.filter(payment__in=payments).select_related(
        "payment", "session", "package"
    )
    total = format_money(sum((entry.amount for entry in entries), ZERO))
    package_sessions = Session.objects.filter(
        package_use__package__in=entries.values("package"), status=SessionStatus.DONE
    )
    data = {
        "title": [_("Statement"), _("for reimbursement")],
        "declaration": _(
            "I received %(total)s from %(payer)s for the psychology services below, provided to %(patient)s."
        )
        % {"total": total, "payer": patient.billing_name, "patient": patient.name},
        "people": [
            {"label": _("Patient"), "name": patient.name, "cpf": format_cpf(patient.cpf)},
            {"label": _("Payer"), "name": patient.billing_name, "cpf": format_cpf(patient.billing_cpf)},
        ],
        "columns": [_("Date"), _("Service"), _("Paid on"), _("Amount")],
        "rows": [_build_row(entry) for entry in sorted(entries, key=_get_service_date)],
        "total": {"label": _("Total"), "amount": total},
        "package_sessions": {
            "label": _("Sessions held under the package"),
            "dates": [
                format_numeric_date(_get_session_date(session))
                for session in package_sessions.order_by("start")
            ],
        },
        "issue_date": format_long_date(account.get_current_date()),
        "professional": {"name": account.name, "cpf": format_cpf(account.cpf), "crp": account.reg_number},
    }
    return render_pdf("finances/typst/statement.typ", title=_("Statement for reimbursement"), data=data)


def _get_session_date(session: Session) -> date:
    return get_active_account().convert_to_local_date(session.start)


def _get_service_date(entry: FinanceEntry) -> date:
    return _get_session_date(entry.session) if entry.session else entry.due_date


def _build_row(entry: FinanceEntry) -> list[Any]:
    payment = entry.payment
    return [
        format_numeric_date(_get_service_date(entry)),
        _describe_service(entry),
        payment and f"{format_numeric_date(payment.date)} · {get_label(payment.method)}",
        format_money(entry.amount),
    ]


def _describe_service(entry: FinanceEntry) -> str:
    if entry.session is not None:
        return _describe_session(entry.session)
    if entry.package is not None:
        return _describe_installment(entry.package, entry.installment_number)
    return get_label(entry.category)


def _describe_session(session: Session) -> str:
    """A session that was paid for but not held must not read as attended."""
    match session.status:
        case SessionStatus.DONE:
            return _("Psychotherapy session")
        case SessionStatus.MISSED:
            return _("Missed session")
        case SessionStatus.CANCELLED:
            return _("Cancelled session")
        case _:
            return _("Booked session, paid in advance")


def _describe_installment(package: Package, installment_number: int | None) -> str:
    if installment_number is None:
        return _("Session package, closing balance")
    return _("Package of %(session_count)s sessions, installment %(number)s of %(count)s") % {
        "session_count": package.session_count,
        "number": installment_number,
        "count": package.installment_count,
    }
