import logging
from datetime import datetime, timedelta
from smtplib import SMTPRecipientsRefused
from uuid import UUID

from celery import shared_task
from django.core.mail import send_mail
from django.db import transaction
from django.utils import timezone

from enquadre.core.account_scope import activate_account_scope
from enquadre.core.invalidation import broadcast_invalidation
from enquadre.core.jobs import enqueue_after_commit, register_scan
from enquadre.documents.models import EmailState, LinkEmail
from enquadre.patient_links.models import LinkState

EMAIL_RETRY_PERIOD = timedelta(days=1)

logger = logging.getLogger(__name__)


@shared_task
@transaction.atomic
def send_link_email(email_id: UUID) -> None:
    pending_emails = LinkEmail.unscoped.filter(id=email_id, state=EmailState.PENDING)
    email = pending_emails.select_for_update(skip_locked=True).first()
    if email is None:
        return
    with activate_account_scope(email.account):
        state = _attempt_delivery(email)
        if state != EmailState.PENDING:
            pending_emails.update(state=state, body_with_token="")
            broadcast_invalidation("documents")


def _attempt_delivery(email: LinkEmail) -> EmailState:
    if email.link.state != LinkState.OPEN or timezone.now() - email.created_at > EMAIL_RETRY_PERIOD:
        return EmailState.FAILED
    try:
        send_mail(email.subject, email.body_with_token, from_email=None, recipient_list=[email.recipient])
    except SMTPRecipientsRefused:
        return EmailState.FAILED
    except OSError as error:
        logger.warning("email_id=%s will be retried after %s", email.id, type(error).__name__)
        return EmailState.PENDING
    return EmailState.SENT


@register_scan(interval=timedelta(minutes=2))
def enqueue_link_emails(*, current_time: datetime) -> None:
    for email_id in LinkEmail.unscoped.filter(state=EmailState.PENDING).values_list("id", flat=True):
        enqueue_after_commit(send_link_email, email_id)
