"""Session rows are the reminder schedule: a reminder is due for a scheduled session that has none."""

import secrets
import uuid
from datetime import datetime, timedelta
from uuid import UUID

from django.db.models import QuerySet
from django.utils import timezone

from enquadre.accounts.subscriptions import is_account_operating
from enquadre.core.account_scope import get_active_account
from enquadre.core.digests import compute_sha256
from enquadre.core.errors import ConflictError
from enquadre.core.invalidation import broadcast_invalidation
from enquadre.messaging.models import UNDELIVERED_STATES
from enquadre.messaging.services import queue_message, require_message_channel
from enquadre.reminders.content import build_reminder_content
from enquadre.reminders.models import Reminder, ReminderSettings
from enquadre.scheduling.models import Session
from enquadre.scheduling.queries import lock_sessions
from enquadre.scheduling.statuses import SessionStatus

REMINDER_LEAD_TIME = timedelta(hours=24)
REMINDER_RESOURCES = ("sessions", "reminders")


def filter_remindable_sessions(sessions: QuerySet[Session], *, current_time: datetime) -> QuerySet[Session]:
    return sessions.filter(
        status=SessionStatus.SCHEDULED,
        start__gt=current_time,
        start__lte=current_time + REMINDER_LEAD_TIME,
        patient__reminders_enabled=True,
    )


def create_reminder(session: Session, *, reminder_id: UUID | None = None) -> Reminder:
    """Queue a reminder for `session`, whose row the caller has locked."""
    token = secrets.token_urlsafe(24)
    content = build_reminder_content(
        first_name=session.patient.first_name,
        start=session.start,
        personal_note=ReminderSettings.objects.values_list("personal_note", flat=True).first() or "",
        token=token,
    )
    session.reminder_message = queue_message(
        phone=session.patient.contact_phone,
        content=content,
        patient_id=session.patient_id,
        expires_at=session.start,
        resources=REMINDER_RESOURCES,
    )
    session.save(update_fields=["reminder_message"])
    broadcast_invalidation(*REMINDER_RESOURCES)
    return Reminder.objects.create(
        id=reminder_id or uuid.uuid4(),
        session=session,
        session_start=session.start,
        start_revision=session.start_revision,
        message=session.reminder_message,
        token_digest=compute_sha256(token),
    )


def resend_reminder(*, session_id: UUID, reminder_id: UUID) -> Reminder:
    require_message_channel()
    undelivered_sessions = Session.objects.filter(
        id=session_id, reminder_message__state__in=UNDELIVERED_STATES
    )
    sessions = lock_sessions(filter_remindable_sessions(undelivered_sessions, current_time=timezone.now()))
    if not sessions or not is_account_operating(get_active_account()):
        raise ConflictError(
            code="reminder_not_resendable",
            message=f"session_id={session_id} is not an upcoming session with an undelivered reminder",
        )
    return create_reminder(sessions[0], reminder_id=reminder_id)
