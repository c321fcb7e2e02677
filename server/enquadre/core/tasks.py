from datetime import datetime, timedelta
from uuid import UUID

from celery import shared_task
from django.db import transaction
from django.utils import timezone

from enquadre.core.account_scope import activate_account_scope
from enquadre.core.invalidation import broadcast_invalidation
from enquadre.core.jobs import enqueue_after_commit, lock_available_rows, register_scan
from enquadre.core.mail import DeliveryOutcome, send_email
from enquadre.core.models import EmailState, OutgoingEmail, RateLimitCounter

EMAIL_RETRY_PERIOD = timedelta(days=1)
EMAIL_STATES_BY_OUTCOME = {
    DeliveryOutcome.SENT: EmailState.SENT,
    DeliveryOutcome.ADDRESS_REFUSED: EmailState.FAILED,
    DeliveryOutcome.FAILED: EmailState.PENDING,
}


@shared_task
@transaction.atomic
def send_queued_email(email_id: UUID) -> None:
    pending_emails = OutgoingEmail.unscoped.filter(id=email_id, state=EmailState.PENDING)
    email = lock_available_rows(pending_emails).first()
    if email is None:
        return
    state = _attempt_delivery(email)
    if state != EmailState.PENDING:
        pending_emails.update(state=state, body="")
        if email.resources:
            with activate_account_scope(email.account):
                broadcast_invalidation(*email.resources)


def _attempt_delivery(email: OutgoingEmail) -> EmailState:
    if timezone.now() - email.created_at > EMAIL_RETRY_PERIOD:
        return EmailState.FAILED
    outcome = send_email(recipient=email.recipient, subject=email.subject, body=email.body)
    return EMAIL_STATES_BY_OUTCOME[outcome]


@register_scan(interval=timedelta(minutes=2))
def enqueue_pending_emails(*, current_time: datetime) -> None:
    for email_id in OutgoingEmail.unscoped.filter(state=EmailState.PENDING).values_list("id", flat=True):
        enqueue_after_commit(send_queued_email, email_id)


@register_scan(interval=timedelta(hours=1))
def delete_expired_rate_limit_counters(*, current_time: datetime) -> None:
    RateLimitCounter.objects.filter(expires_at__lte=current_time).delete()
