"""The one place that talks to the mail server. `mail_queue` adds a worker and retries."""

import logging
from collections.abc import Sequence
from smtplib import SMTPRecipientsRefused

from django.conf import settings
from django.core.mail import EmailAttachment, EmailMessage
from django.db import models

# A lower SMTP reply code, as greylisting gives, asks for a later attempt.
MIN_PERMANENT_REPLY_CODE = 500

logger = logging.getLogger(__name__)


class DeliveryOutcome(models.TextChoices):
    SENT = "sent"
    ADDRESS_REFUSED = "address_refused"
    FAILED = "failed"


def is_mail_available() -> bool:
    return bool(settings.EMAIL_HOST)


def send_email(
    *,
    recipient: str,
    subject: str,
    body: str,
    reply_to: str | None = None,
    attachments: Sequence[EmailAttachment] = (),
) -> DeliveryOutcome:
    """Send at once, for a caller that waits for the outcome. Only `FAILED` is worth another attempt."""
    message = EmailMessage(
        # A header cannot hold a line break.
        subject=" ".join(subject.split()),
        body=body,
        to=[recipient],
        reply_to=[reply_to] if reply_to else [],
        attachments=attachments,
    )
    try:
        message.send()
    except (OSError, UnicodeError) as error:
        logger.warning("An e-mail was not sent: %s", type(error).__name__)
        return DeliveryOutcome.ADDRESS_REFUSED if _is_address_refusal(error) else DeliveryOutcome.FAILED
    return DeliveryOutcome.SENT


def _is_address_refusal(error: Exception) -> bool:
    if isinstance(error, SMTPRecipientsRefused):
        return all(code >= MIN_PERMANENT_REPLY_CODE for code, _ in error.recipients.values())
    return isinstance(error, UnicodeError)
