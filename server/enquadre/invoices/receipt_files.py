"""The CSV that Receita Saúde imports through Carnê-Leão."""

import csv
from datetime import timedelta
from io import StringIO
from uuid import UUID

from django.core.mail import EmailAttachment
from django.db.models import QuerySet
from django.utils import timezone
from django.utils.translation import gettext as _

from enquadre.core.account_scope import get_active_account
from enquadre.core.errors import ConflictError
from enquadre.core.formatting import format_numeric_date
from enquadre.core.mail import DeliveryOutcome, is_mail_available, send_email
from enquadre.core.rate_limits import RateLimit
from enquadre.finances.models import FinanceSettings
from enquadre.invoices.choices import InvoiceState
from enquadre.invoices.models import Invoice, ReceiptFile
from enquadre.invoices.states import publish_invoice_changes
from enquadre.invoices.text import fold_to_ascii

MAX_ROW_COUNT = 1000
SELF_EMPLOYMENT_INCOME_CODE = "R01.001.001"
PSYCHOLOGIST_OCCUPATION_CODE = "255"
EMAIL_RATE_LIMIT = RateLimit(name="receipt-email", max_attempt_count=15, window=timedelta(minutes=15))


def get_receipts(receipt_file: ReceiptFile) -> QuerySet[Invoice]:
    return receipt_file.receipts.order_by("date", "created_at", "id")


def get_filename(receipt_file: ReceiptFile) -> str:
    return f"receita-saude-{receipt_file.year}-{receipt_file.id.hex[:6]}.csv"


def build_receipt_csv(receipt_file: ReceiptFile) -> bytes:
    """Write only the receipts that wait for import, since importing a row twice duplicates its receipt."""
    receipts = list(get_receipts(receipt_file).filter(state=InvoiceState.QUEUED))
    if not receipts:
        raise ConflictError(
            code="receipt_file_closed", message=f"receipt_file_id={receipt_file.id} has no queued receipt"
        )
    issuer_cpf = get_active_account().cpf
    if not issuer_cpf:
        raise ConflictError(code="issuer_cpf_missing", message="The account has no cpf")
    output = StringIO()
    writer = csv.writer(output, delimiter=";", quoting=csv.QUOTE_NONE)
    writer.writerows(_build_row(receipt, issuer_cpf=issuer_cpf) for receipt in receipts)
    return output.getvalue().encode("ascii")


def export_receipt_file(receipt_file: ReceiptFile) -> bytes:
    content = build_receipt_csv(receipt_file)
    _record_export(receipt_file)
    return content


def list_recipients() -> dict[str, str]:
    """Return, by role, the addresses to which a file can be e-mailed."""
    if not is_mail_available():
        return {}
    addresses = {"owner": get_active_account().owner_email}
    if accountant_email := FinanceSettings.objects.values_list("accountant_email", flat=True).first():
        addresses["accountant"] = accountant_email
    return addresses


def email_receipt_file(receipt_file: ReceiptFile, *, email_id: UUID, role: str) -> None:
    """Send the file with its instructions. Needs the row lock."""
    if receipt_file.last_email_id == email_id:
        return
    EMAIL_RATE_LIMIT.consume_attempt(str(receipt_file.account_id))
    address = list_recipients().get(role)
    if address is None:
        raise ConflictError(code="receipt_email_failed", message=f"role={role} has no usable address")
    outcome = _send_receipt_file(receipt_file, address)
    if outcome != DeliveryOutcome.SENT:
        raise ConflictError(code="receipt_email_failed", message=f"The e-mail had outcome={outcome}")
    receipt_file.last_email_id = email_id
    receipt_file.save(update_fields=["last_email_id"])
    _record_export(receipt_file)


def confirm_import(receipt_file: ReceiptFile) -> None:
    receipt_file.receipts.filter(state=InvoiceState.QUEUED).update(state=InvoiceState.ISSUED)
    publish_invoice_changes()


def _record_export(receipt_file: ReceiptFile) -> None:
    ReceiptFile.objects.filter(id=receipt_file.id, exported_at=None).update(exported_at=timezone.now())
    publish_invoice_changes()


def _send_receipt_file(receipt_file: ReceiptFile, address: str) -> DeliveryOutcome:
    account = get_active_account()
    names = {"name": account.name, "year": receipt_file.year}
    content = build_receipt_csv(receipt_file)
    return send_email(
        recipient=address,
        subject=_("Receita Saúde receipts of %(name)s (%(year)s)") % names,
        body=_build_instructions(),
        reply_to=account.owner_email,
        # A text/csv attachment would have its CRLF line endings rewritten.
        attachments=[EmailAttachment(get_filename(receipt_file), content, "application/octet-stream")],
    )


def _build_instructions() -> str:
    lines = [
        _("To issue the receipts in the attached file:"),
        "",
        _("1. Save the file without opening it in a spreadsheet, which would change it."),
        _("2. In e-CAC, open Carnê-Leão > Escrituração > Importar Escrituração and choose the file."),
        _("3. In Enquadre, mark any row that failed and confirm the import."),
        "",
        _("Import this file only once. A second import duplicates every receipt."),
    ]
    return "\n".join(lines)


def _build_row(receipt: Invoice, *, issuer_cpf: str) -> list[str]:
    return [
        format_numeric_date(receipt.date),
        SELF_EMPLOYMENT_INCOME_CODE,
        PSYCHOLOGIST_OCCUPATION_CODE,
        f"{receipt.amount:.2f}".replace(".", ","),
        "",  # Deduction
        fold_to_ascii(receipt.description),
        "PF",  # Received from an individual
        receipt.payer_cpf,
        receipt.patient_cpf,
        "",  # No-CPF indicator
        "",  # CNPJ
        "",  # Withheld tax indicator
        "",  # Withheld tax amount
        "S",  # Issue a receipt
        issuer_cpf,
        "",  # Council registration, needed only by a professional who has several
    ]
