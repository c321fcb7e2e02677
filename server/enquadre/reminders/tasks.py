from collections.abc import Iterable
from datetime import datetime, timedelta
from uuid import UUID

from celery import shared_task
from django.db import transaction
from django.db.models import QuerySet
from django.utils import timezone

from enquadre.accounts.subscriptions import is_account_operating
from enquadre.core.account_scope import activate_account_scope
from enquadre.core.invalidation import broadcast_invalidation
from enquadre.core.jobs import enqueue_after_commit, lock_available_rows, register_scan
from enquadre.messaging.models import ACCEPTED_STATES
from enquadre.reminders.services import REMINDER_LEAD_TIME, create_reminder, filter_remindable_sessions
from enquadre.scheduling.models import Session
from enquadre.scheduling.sessions import set_session_status
from enquadre.scheduling.statuses import SessionStatus

NO_ANSWER_LEAD_TIME = timedelta(hours=2)
MIN_REPLY_TIME = timedelta(minutes=30)
# Bounds the scan, which would otherwise read every past session that was never marked.
NO_ANSWER_SCAN_PERIOD = timedelta(days=2)


def enqueue_immediate_reminders(sessions: Iterable[Session]) -> None:
    """Remind the sessions that were booked or moved within the lead time, ahead of the next scan."""
    current_time = timezone.now()
    for session in sessions:
        if current_time < session.start <= current_time + REMINDER_LEAD_TIME:
            enqueue_after_commit(create_due_reminder, session.id, current_time)


@shared_task
@transaction.atomic
def create_due_reminder(session_id: UUID, enqueued_at: datetime) -> None:
    due_sessions = _get_sessions_due_for_reminder(max(enqueued_at, timezone.now()))
    for session in lock_available_rows(due_sessions.filter(id=session_id).select_related("patient")):
        if is_account_operating(session.account):
            with activate_account_scope(session.account):
                create_reminder(session)


@register_scan(interval=timedelta(seconds=30))
def enqueue_due_reminders(*, current_time: datetime) -> None:
    due_sessions = _get_sessions_due_for_reminder(current_time).filter(
        account__subscription_active=True, account__deletion_requested_at=None
    )
    for session_id in due_sessions.order_by("start").values_list("id", flat=True):
        enqueue_after_commit(create_due_reminder, session_id, current_time)


@register_scan(interval=timedelta(minutes=1))
def mark_unanswered_sessions(*, current_time: datetime) -> None:
    unanswered_sessions = Session.unscoped.filter(
        status=SessionStatus.SCHEDULED,
        start__range=(current_time - NO_ANSWER_SCAN_PERIOD, current_time + NO_ANSWER_LEAD_TIME),
        reminder_message__state__in=ACCEPTED_STATES,
        reminder_message__sent_at__lte=current_time - MIN_REPLY_TIME,
    )
    with transaction.atomic():
        for session in lock_available_rows(unanswered_sessions):
            with activate_account_scope(session.account):
                set_session_status(session, SessionStatus.NO_ANSWER)
                broadcast_invalidation("sessions")


def _get_sessions_due_for_reminder(current_time: datetime) -> QuerySet[Session]:
    return filter_remindable_sessions(
        Session.unscoped.filter(reminder_message=None), current_time=current_time
    )
