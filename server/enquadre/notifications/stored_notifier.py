import logging
from uuid import UUID

from django.db import transaction

from enquadre.accounts.models import Account
from enquadre.core.account_scope import activate_account_scope
from enquadre.core.invalidation import broadcast_invalidation
from enquadre.core.jobs import enqueue_after_commit
from enquadre.core.mail import is_mail_available
from enquadre.notifications.models import Notification
from enquadre.notifications.notifier import Subject
from enquadre.notifications.tasks import send_urgent_email

logger = logging.getLogger(__name__)


class StoredNotifier:
    """Stores the notification and tells the open apps. An urgent one is also announced by e-mail."""

    def send(
        self,
        account_id: UUID,
        title: str,
        body: str,
        *,
        subject: Subject | None = None,
        is_urgent: bool = False,
    ) -> None:
        try:
            with activate_account_scope(Account.objects.get(id=account_id)), transaction.atomic():
                notification = Notification.objects.create(
                    title=title,
                    body=body,
                    subject_kind=subject.kind if subject else "",
                    subject_id=subject.id if subject else None,
                    patient_id=subject.patient_id if subject else None,
                    is_urgent=is_urgent,
                    is_email_pending=is_urgent and is_mail_available(),
                )
                broadcast_invalidation("notifications")
                if notification.is_email_pending:
                    enqueue_after_commit(send_urgent_email, notification.id)
        except Exception:
            logger.exception("Notification for account_id=%s was not stored", account_id)
