import logging
from uuid import UUID

from django.db import transaction
from django.utils.translation import gettext as _

from enquadre.accounts.emails import queue_owner_email
from enquadre.accounts.models import Account
from enquadre.core.account_scope import activate_account_scope
from enquadre.core.invalidation import broadcast_invalidation
from enquadre.notifications.models import Notification
from enquadre.notifications.notifier import Subject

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
                Notification.objects.create(
                    title=title,
                    body=body,
                    subject_kind=subject.kind if subject else "",
                    subject_id=subject.id if subject else None,
                    patient_id=subject.patient_id if subject else None,
                    is_urgent=is_urgent,
                )
                broadcast_invalidation("notifications")
                if is_urgent:
                    _queue_urgent_email()
        except Exception:
            logger.exception("Notification for account_id=%s was not stored", account_id)


def _queue_urgent_email() -> None:
    """The e-mail names no patient, because it passes through other servers."""
    queue_owner_email(
        subject=_("Enquadre: something needs your attention"),
        paragraphs=[_("There is an urgent notification for you. Open Enquadre to see it.")],
    )
