from datetime import datetime, timedelta
from uuid import UUID

from celery import shared_task
from django.core.mail import send_mail
from django.db import transaction

from enquadre.accounts.authentication import TOKEN_MAX_AGE
from enquadre.accounts.models import DeviceToken, PendingEmail
from enquadre.core.jobs import enqueue_after_commit, register_scan

EMAIL_RETRY_PERIOD = timedelta(days=1)


@register_scan(interval=timedelta(hours=1))
def delete_expired_device_tokens(*, current_time: datetime) -> None:
    DeviceToken.objects.filter(created_at__lt=current_time - TOKEN_MAX_AGE).delete()


@shared_task
@transaction.atomic
def send_pending_email(email_id: UUID) -> None:
    email = PendingEmail.unscoped.select_for_update(skip_locked=True).filter(id=email_id).first()
    if email is not None:
        send_mail(email.subject, email.body, from_email=None, recipient_list=[email.account.owner_email])
        email.delete()


@register_scan(interval=timedelta(minutes=2))
def enqueue_pending_emails(*, current_time: datetime) -> None:
    PendingEmail.unscoped.filter(created_at__lte=current_time - EMAIL_RETRY_PERIOD).delete()
    for email_id in PendingEmail.unscoped.values_list("id", flat=True):
        enqueue_after_commit(send_pending_email, email_id)
