"""The service description of a document. Fiscal text is Portuguese in every account language."""

from collections import defaultdict
from collections.abc import Sequence
from textwrap import shorten

from enquadre.core.account_scope import get_active_account
from enquadre.core.formatting import format_cpf, format_numeric_date
from enquadre.finances.choices import Category
from enquadre.finances.models import FinanceEntry, Payment
from enquadre.patients.models import Patient

MAX_RECEIPT_DESCRIPTION_LENGTH = 255
MAX_NFSE_DESCRIPTION_LENGTH = 2000

DEFAULT_SERVICE_NAME = "Serviços de psicologia"
SERVICE_NAMES: dict[str, str] = {
    Category.SESSION: "Atendimento psicológico",
    Category.PACKAGE: "Atendimento psicológico",
    Category.ASSESSMENT: "Avaliação psicológica",
    Category.SUPERVISION: "Supervisão clínica em psicologia",
}


def describe_receipt(payment: Payment) -> str:
    return _describe_entries(list(payment.entries.all()), max_length=MAX_RECEIPT_DESCRIPTION_LENGTH)


def describe_nfse(payments: Sequence[Payment]) -> str:
    """Describe each patient's sessions under her name, which insurers require for a reimbursement."""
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
    services_text = " ".join(f"{name}." for name in [*service_names, *_describe_installments(entries)])
    account = get_active_account()
    starts = sorted(entry.session.start for entry in entries if entry.session)
    dates = [format_numeric_date(account.convert_to_local_date(start)) for start in starts]
    if not dates:
        return services_text
    full_text = f"{services_text} {'Sessão' if len(dates) == 1 else 'Sessões'}: {', '.join(dates)}."
    if len(full_text) <= max_length:
        return full_text
    return f"{services_text} {len(dates)} sessões, de {dates[0]} a {dates[-1]}."


def _describe_installments(entries: Sequence[FinanceEntry]) -> list[str]:
    numbers = sorted({entry.installment_number for entry in entries if entry.installment_number})
    label = "parcela" if len(numbers) == 1 else "parcelas"
    return [f"Pacote de sessões, {label} {', '.join(map(str, numbers))}"] if numbers else []
