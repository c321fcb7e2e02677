from datetime import timedelta

from django.utils import timezone

from dev.whatsapp.models import ChatMessage
from enquadre.core.formatting import format_local_time
from enquadre.messaging.models import FailureReason, MessageState, OutgoingMessage
from enquadre.messaging.states import advance_message_state, update_message
from enquadre.notifications.models import Notification, SubjectKind
from enquadre.reminders.content import format_session_date
from enquadre.reminders.models import Reminder, Reply, ReplyKind
from enquadre.reminders.services import REMINDER_LEAD_TIME, create_reminder
from enquadre.scheduling.models import Session
from enquadre.scheduling.statuses import SessionStatus

UNREACHABLE_PATIENT_NAME = "Ana Beatriz Lopes"
REPLY_DELAY = timedelta(minutes=12)
REPLIES_BY_STATUS: dict[str, tuple[ReplyKind, str]] = {
    SessionStatus.CONFIRMED: (ReplyKind.CONFIRM, "Confirmar"),
    SessionStatus.DONE: (ReplyKind.CONFIRM, "Confirmar"),
    SessionStatus.RESCHEDULE_REQUESTED: (ReplyKind.RESCHEDULE, "Remarcar"),
}


def seed_reminders() -> None:
    """Log the reminders of the last week as already sent."""
    current_time = timezone.now()
    for session in Session.objects.filter(
        start__range=(current_time - timedelta(days=7), current_time + REMINDER_LEAD_TIME)
    ):
        reminder = create_reminder(session)
        reminder.created_at = session.start - REMINDER_LEAD_TIME
        reminder.save()
        OutgoingMessage.objects.filter(id=reminder.message_id).update(
            created_at=reminder.created_at, sent_at=reminder.created_at
        )
        if session.patient.name == UNREACHABLE_PATIENT_NAME and session.status == SessionStatus.SCHEDULED:
            advance_message_state(
                reminder.message, MessageState.FAILED, failure_reason=FailureReason.SERVICE_UNAVAILABLE
            )
        else:
            deliver_reminder(reminder)
            if session.status in REPLIES_BY_STATUS:
                create_reply(reminder, *REPLIES_BY_STATUS[session.status])


def deliver_reminder(reminder: Reminder) -> None:
    message = reminder.message
    chat_message = ChatMessage.objects.create(
        id=message.id, phone=message.phone, content=message.content, created_at=reminder.created_at
    )
    update_message(
        message,
        provider_message_id=chat_message.provider_message_id,
        provider_recipient_id=chat_message.provider_recipient_id,
    )
    advance_message_state(message, MessageState.DELIVERED)


def create_reply(reminder: Reminder, kind: ReplyKind, button_label: str) -> None:
    sent_at = min(reminder.created_at + REPLY_DELAY, timezone.now())
    chat_message = ChatMessage.objects.create(
        phone=reminder.message.phone, is_from_patient=True, content={"text": button_label}, created_at=sent_at
    )
    Reply.objects.create(
        reminder=reminder, provider_message_id=chat_message.provider_message_id, kind=kind, sent_at=sent_at
    )
    if kind == ReplyKind.RESCHEDULE:
        session = reminder.session
        Notification.objects.create(
            title=f"{session.patient.contact_name} pediu para remarcar",
            body=f"Sessão de {format_session_date(session.start)}, às {format_local_time(session.start)}.",
            subject_kind=SubjectKind.SESSION,
            subject_id=session.id,
            patient_id=session.patient_id,
            created_at=sent_at,
        )
