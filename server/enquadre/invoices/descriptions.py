"""The service description of a document. Fiscal text is Portuguese in every account language."""

from collections import defaultdict
from collections.abc import Sequence
from operator import attrgetter
from textwrap import shorten

from enquadre.core.account_scope import get_active_account
from enquadre.core.formatting import format_cpf, format_numeric_date
from enquadre.finances.choices import Category
from enquadre.finances.models import FinanceEntry, Payment
from enquadre.patients.models import Patient
from enquadre.scheduling.statuses import SessionStatus

MAX_RECEIPT_DESCRIPTION_LENGTH = 255
MAX_NFSE_DESCRIPTION_LENGTH = 2000

DEFAULT_SERVICE_NAME = "Serviços de psicologia"
SERVICE_NAMES: dict[str, str] = {
    Category.SESSION: "Atendimento psicológico",
    Category.PACKAGE: "Atendimento psicológico",
    Category.ASSESSMENT: "Avaliação psicológica",
    Category.SUPERVISION: "Supervisão clínica em psicologia",
}
UNATTENDED_STATUSES = {SessionStatus.MISSED, SessionStatus.CANCELLED}
# Singular and plural.
SESSION_LABELS = ("sessão", "sessões")
UNATTENDED_SESSION_LABELS = ("sessão não realizada", "sessões não realizadas")


def describe_receipt(payment: Payment) -> str:
    text = _describe_entries(list(payment.entries.all()), max_length=MAX_RECEIPT_DESCRIPTION_LENGTH)
    return shorten(text, MAX_RECEIPT_DESCRIPTION_LENGTH, placeholder="...")


def describe_nfse(payments: Sequence[Payment]) -> str:
    """Name each patient before that patient's sessions, as insurers require for a reimbursement."""
    entries_by_patient: dict[Patient | None, list[FinanceEntry]] = defaultdict(list)
    for payment in payments:
        entries_by_patient[payment.patient] += payment.entries.all()
    # Half of the limit is left for the names.
    max_length = MAX_NFSE_DESCRIPTION_LENGTH // 2 // len(entries_by_patient)
    parts = [
        f"{_describe_patient(patient)} {_describe_entries(entries, max_length=max_length)}"
        for patient, entries in entries_by_patient.items()
    ]
    return shorten(" ".join(parts), MAX_NFSE_DESCRIPTION_LENGTH, placeholder="...")


def _describe_patient(patient: Patient | None) -> str:
    if patient is None:
        return ""
    return f"Paciente: {patient.name}" + (f", CPF {format_cpf(patient.cpf)}." if patient.cpf else ".")


def _describe_entries(entries: Sequence[FinanceEntry], *, max_length: int) -> str:
    """List the session dates or, if they exceed `max_length`, give their count and range."""
    service_names = sorted({SERVICE_NAMES.get(entry.category, DEFAULT_SERVICE_NAME) for entry in entries})
    services = [*service_names, *_describe_installments(entries)]
    date_groups = _group_session_dates(entries)
    date_lists = [f"{label.capitalize()}: {', '.join(dates)}" for label, dates in date_groups]
    full_text = ". ".join(services + date_lists) + "."
    if len(full_text) <= max_length:
        return full_text
    date_ranges = [f"{len(dates)} {label}, de {dates[0]} a {dates[-1]}" for label, dates in date_groups]
    return ". ".join(services + date_ranges) + "."


def _group_session_dates(entries: Sequence[FinanceEntry]) -> list[tuple[str, list[str]]]:
    """Return labels with their dates. A tax document must not declare an unattended session as held."""
    convert_to_local_date = get_active_account().convert_to_local_date
    dates_by_labels: dict[tuple[str, str], list[str]] = {SESSION_LABELS: [], UNATTENDED_SESSION_LABELS: []}
    for session in sorted((entry.session for entry in entries if entry.session), key=attrgetter("start")):
        labels = UNATTENDED_SESSION_LABELS if session.status in UNATTENDED_STATUSES else SESSION_LABELS
        dates_by_labels[labels].append(format_numeric_date(convert_to_local_date(session.start)))
    return [
        (singular if len(dates) == 1 else plural, dates)
        for (singular, plural), dates in dates_by_labels.items()
        if dates
    ]


def _describe_installments(entries: Sequence[FinanceEntry]) -> list[str]:
    numbers = sorted({entry.installment_number for entry in entries if entry.installment_number})
    label = "parcela" if len(numbers) == 1 else "parcelas"
    return [f"Pacote de sessões, {label} {', '.join(map(str, numbers))}"] if numbers else []
