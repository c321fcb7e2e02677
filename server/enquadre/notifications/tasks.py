from datetime import datetime, timedelta
from uuid import UUID

from celery import shared_task
from django.core.mail import send_mail
from django.db import transaction
from django.utils.translation import gettext as _

from enquadre.core.account_scope import activate_account_scope
from enquadre.core.jobs import enqueue_after_commit, register_scan
from enquadre.notifications.models import Notification

EMAIL_RETRY_PERIOD = timedelta(days=1)


@shared_task
@transaction.atomic
def send_urgent_email(notification_id: UUID) -> None:
    """Send a pointer to the app. The e-mail names no patient, because it passes through other servers."""
    pending_notifications = Notification.unscoped.filter(id=notification_id, is_email_pending=True)
    notification = pending_notifications.select_for_update(skip_locked=True).first()
    if notification is None:
        return
    with activate_account_scope(notification.account):
        send_mail(
            subject=_("Enquadre: something needs your attention"),
            message=_("There is an urgent notification for you. Open Enquadre to see it."),
            from_email=None,
            recipient_list=[notification.account.owner_email],
        )
    pending_notifications.update(is_email_pending=False)


@register_scan(interval=timedelta(minutes=2))
def enqueue_urgent_emails(*, current_time: datetime) -> None:
    pending_notifications = Notification.unscoped.filter(
        is_email_pending=True, created_at__gt=current_time - EMAIL_RETRY_PERIOD
    )
    for notification_id in pending_notifications.values_list("id", flat=True):
        enqueue_after_commit(send_urgent_email, notification_id)
