from datetime import timedelta

from django.db.models import DateTimeField, F
from django.db.models.functions import Cast

from dev.nfse.gateway import UNREGISTERED_CPF_ERRORS
from enquadre.finances.models import Payment
from enquadre.invoices.choices import ErrorReason, InvoiceKind
from enquadre.invoices.gateway import RequestRejectedError
from enquadre.invoices.issuing import issue_documents
from enquadre.invoices.models import Invoice, ReceiptFile, TaxSettings
from enquadre.invoices.nfse.attempts import refuse_request
from enquadre.invoices.payments import get_uncovered_payments
from enquadre.invoices.receipt_files import confirm_import
from enquadre.invoices.tasks import send_nfse_request

SAO_PAULO_CODE = "3550308"
# Counted from the latest payment. Older payments have all their documents.
PENDING_PAYMENT_COUNT = 9
RECENT_PAYMENT_COUNT = 4


def seed_invoices() -> None:
    """Create the active account's sample invoices."""
    TaxSettings.objects.create(city_code=SAO_PAULO_CODE, municipal_registration="7.654.321-0")
    payments = list(
        get_uncovered_payments(InvoiceKind.values)
        .prefetch_related("patient")
        .order_by("-date", "patient__name")
    )
    covered_payments = payments[PENDING_PAYMENT_COUNT:]
    recent_payments = [payment for payment in covered_payments if has_cpf(payment)][:RECENT_PAYMENT_COUNT]
    seed_older_documents([payment for payment in covered_payments if payment not in recent_payments])
    seed_recent_documents(recent_payments)


def has_cpf(payment: Payment) -> bool:
    return bool(payment.patient and payment.patient.cpf)


def seed_older_documents(payments: list[Payment]) -> None:
    issue_documents(
        [payment.id for payment in payments if has_cpf(payment)], kinds=[InvoiceKind.HEALTH_RECEIPT]
    )
    for receipt_file in ReceiptFile.objects.all():
        confirm_import(receipt_file)
    issue_documents([payment.id for payment in payments], kinds=InvoiceKind.values, is_external=True)
    Invoice.objects.update(created_at=Cast(F("date"), DateTimeField()) + timedelta(hours=3))


def seed_recent_documents(payments: list[Payment]) -> None:
    """Leave the receipts waiting for import, reject the first NFS-e and issue the others."""
    payment_ids = [payment.id for payment in payments]
    issue_documents(payment_ids, kinds=[InvoiceKind.HEALTH_RECEIPT])
    rejected_invoice, *other_invoices = issue_documents(payment_ids, kinds=[InvoiceKind.NFSE])
    detail = RequestRejectedError(UNREGISTERED_CPF_ERRORS).detail
    refuse_request(rejected_invoice, ErrorReason.CUSTOMER_CPF, detail=detail)
    for invoice in other_invoices:
        send_nfse_request(invoice.id, invoice.attempt_count)
