"""The documents that a selection of payments would produce, and the data that they still lack."""

from collections import defaultdict
from collections.abc import Iterable, Iterator, Sequence
from dataclasses import dataclass
from decimal import Decimal
from itertools import chain
from uuid import UUID

from django.db import models

from enquadre.certificates.models import CertificateState
from enquadre.certificates.services import get_certificate_state
from enquadre.core.account_scope import get_active_account
from enquadre.finances.models import FinanceEntry, Payment
from enquadre.invoices.choices import InvoiceKind
from enquadre.invoices.descriptions import describe_nfse, describe_receipt
from enquadre.invoices.gateway import get_invoice_gateway
from enquadre.invoices.models import Invoice, TaxSettings
from enquadre.invoices.payments import get_uncovered_payments
from enquadre.patients.models import Patient


@dataclass(frozen=True)
class Draft:
    # Not saved.
    invoice: Invoice
    payments: list[Payment]


class Requirement(models.TextChoices):
    GATEWAY = "gateway"
    TAX_SETTINGS = "tax_settings"
    CERTIFICATE = "certificate"
    CERTIFICATE_RENEWAL = "certificate_renewal"
    ACCOUNT_CPF = "account_cpf"
    # These three are the names of Patient fields.
    PATIENT_CPF = "cpf"
    GUARDIAN_CPF = "guardian_cpf"
    PAYER_CPF = "payer_cpf"


@dataclass(frozen=True)
class MissingItem:
    kind: str
    requirement: Requirement
    patient_id: UUID | None = None
    # The person whose CPF is missing.
    person_name: str = ""
    # The patient's payments. Without them, the rest of the selection does not need this item.
    payment_ids: Sequence[UUID] = ()


def build_drafts(payment_ids: Iterable[UUID], *, kind: str) -> list[Draft]:
    """Build one receipt per payment, or one NFS-e per payer. Payments that have a `kind` are left out."""
    entries = models.Prefetch("entries", FinanceEntry.objects.select_related("session").defer("description"))
    selected_payments = get_uncovered_payments([kind]).filter(id__in=payment_ids)
    payments = selected_payments.prefetch_related("patient", entries).order_by("date", "created_at")
    groups = _group_by_payer(payments) if kind == InvoiceKind.NFSE else [[payment] for payment in payments]
    return [Draft(_build_invoice(group, kind=kind), group) for group in groups]


def find_missing_items(drafts: Sequence[Draft], *, kind: str) -> list[MissingItem]:
    if not drafts:
        return []
    items = [MissingItem(kind, requirement) for requirement in _find_issuer_requirements(kind)]
    payment_ids_by_patient: dict[Patient, list[UUID]] = defaultdict(list)
    for payment in chain.from_iterable(draft.payments for draft in drafts):
        if payment.patient:
            payment_ids_by_patient[payment.patient].append(payment.id)
    return items + [
        MissingItem(kind, requirement, patient.id, person_name, payment_ids)
        for patient, payment_ids in payment_ids_by_patient.items()
        for requirement, person_name in _find_missing_cpfs(patient, kind=kind)
    ]


def _group_by_payer(payments: Iterable[Payment]) -> list[list[Payment]]:
    """Identify a payer by CPF. Each payment without a patient has its own, unnamed payer."""
    groups: dict[str | UUID, list[Payment]] = defaultdict(list)
    for payment in payments:
        patient = payment.patient
        groups[(patient.billing_cpf or patient.id) if patient else payment.id].append(payment)
    return list(groups.values())


def _build_invoice(payments: list[Payment], *, kind: str) -> Invoice:
    latest_payment = payments[-1]
    invoice = Invoice(
        kind=kind,
        amount=sum((entry.amount for payment in payments for entry in payment.entries.all()), Decimal(0)),
        date=latest_payment.date,
        description=describe_nfse(payments) if kind == InvoiceKind.NFSE else describe_receipt(latest_payment),
    )
    if patient := latest_payment.patient:
        invoice.payer_name, invoice.payer_cpf = patient.billing_name, patient.billing_cpf
        if all(payment.patient == patient for payment in payments):
            invoice.patient, invoice.patient_name, invoice.patient_cpf = patient, patient.name, patient.cpf
    return invoice


def _find_issuer_requirements(kind: str) -> Iterator[Requirement]:
    issues_under_cpf = True
    if kind == InvoiceKind.NFSE:
        if not get_invoice_gateway().is_available():
            yield Requirement.GATEWAY
            return
        if tax_settings := TaxSettings.objects.first():
            issues_under_cpf = not tax_settings.is_simples
        else:
            yield Requirement.TAX_SETTINGS
        match get_certificate_state():
            case CertificateState.MISSING:
                yield Requirement.CERTIFICATE
            case CertificateState.EXPIRED:
                yield Requirement.CERTIFICATE_RENEWAL
    if issues_under_cpf and not get_active_account().cpf:
        yield Requirement.ACCOUNT_CPF


def _find_missing_cpfs(patient: Patient, *, kind: str) -> Iterator[tuple[Requirement, str]]:
    """Yield each missing CPF with its owner's name. An NFS-e needs only the payer's."""
    is_own_payer = not patient.payer_name and not patient.guardian_name
    if not is_own_payer and not patient.billing_cpf:
        yield Requirement.PAYER_CPF if patient.payer_name else Requirement.GUARDIAN_CPF, patient.billing_name
    if not patient.cpf and (is_own_payer or kind == InvoiceKind.HEALTH_RECEIPT):
        yield Requirement.PATIENT_CPF, patient.name
