from datetime import date, timedelta
from uuid import UUID

from django.core.mail import EmailAttachment
from django.utils.translation import gettext as _

from enquadre.core.account_scope import get_active_account
from enquadre.core.downloads import CSV_MEDIA_TYPE, PDF_MEDIA_TYPE
from enquadre.core.errors import ConflictError
from enquadre.core.mail import DeliveryOutcome, is_mail_available, send_email
from enquadre.core.rate_limits import RateLimit
from enquadre.finances.labels import format_month
from enquadre.finances.models import FinanceSettings, ReportDelivery
from enquadre.finances.report_files import render_report_csv, render_report_pdf

DELIVERY_RATE_LIMIT = RateLimit(name="report-delivery", max_attempt_count=15, window=timedelta(minutes=15))


def deliver_report(*, delivery_id: UUID, month: date) -> ReportDelivery:
    """E-mail the report of `month` to the accountant. The caller holds the transaction."""
    if not is_mail_available():
        raise ConflictError(code="report_mail_unavailable", message="EMAIL_HOST is not set")
    recipient = FinanceSettings.objects.values_list("accountant_email", flat=True).first()
    if not recipient:
        raise ConflictError(code="accountant_email_missing", message="accountant_email is not set")
    # Inserting first makes a concurrent replay wait on the primary key, instead of sending a second mail.
    delivery = ReportDelivery.objects.create(
        id=delivery_id, month=month, recipient=recipient, outcome=DeliveryOutcome.FAILED
    )
    DELIVERY_RATE_LIMIT.consume_attempt(str(delivery.account_id))
    delivery.outcome = _send_report(month, recipient)
    delivery.save(update_fields=["outcome"])
    return delivery


def _send_report(month: date, recipient: str) -> DeliveryOutcome:
    account = get_active_account()
    names = {"name": account.name, "month": format_month(month)}
    file_stem = _("financial-report") + f"-{month:%Y-%m}"
    return send_email(
        recipient=recipient,
        subject=_("Financial report of %(name)s: %(month)s") % names,
        body=_(
            "Hello,\n\nAttached is the financial report of %(month)s, as a PDF and as a spreadsheet."
            " Reply to this e-mail to reach me.\n\n%(name)s"
        )
        % names,
        reply_to=account.owner_email,
        attachments=[
            EmailAttachment(f"{file_stem}.pdf", render_report_pdf(month), PDF_MEDIA_TYPE),
            EmailAttachment(f"{file_stem}.csv", render_report_csv(month), CSV_MEDIA_TYPE),
        ],
    )
