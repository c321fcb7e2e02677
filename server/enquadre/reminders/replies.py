"""What a patient's tap or typed message does."""

from datetime import timedelta

from django.db import transaction
from django.utils import timezone
from django.utils.translation import gettext as _

from enquadre.core.account_scope import activate_account_scope, get_active_account
from enquadre.core.digests import compute_sha256
from enquadre.core.formatting import format_local_time
from enquadre.core.invalidation import broadcast_invalidation
from enquadre.messaging.models import OutgoingMessage
from enquadre.messaging.services import queue_message
from enquadre.notifications.models import SubjectKind
from enquadre.notifications.notifier import Subject, get_notifier
from enquadre.reminders.content import format_session_date
from enquadre.reminders.models import Reminder, Reply, ReplyKind
from enquadre.reminders.services import REMINDER_RESOURCES
from enquadre.reminders.webhook_events import TapEvent, TextEvent
from enquadre.scheduling.models import Session
from enquadre.scheduling.queries import lock_sessions
from enquadre.scheduling.sessions import set_session_status
from enquadre.scheduling.statuses import SessionStatus

ACKNOWLEDGEMENT_LIFETIME = timedelta(hours=1)
# An unquoted message answers a reminder only within this period.
TEXT_REPLY_PERIOD = timedelta(days=7)
# An unquoted message is not attributed if another practice wrote to the same person within this period.
AMBIGUITY_PERIOD = timedelta(days=45)


def apply_tap_event(event: TapEvent) -> None:
    reminder = (
        Reminder.unscoped.select_related("account").filter(token_digest=compute_sha256(event.token)).first()
    )
    if reminder is None:
        return
    with activate_account_scope(reminder.account), transaction.atomic():
        [session] = lock_sessions(Session.objects.filter(id=reminder.session_id))
        if not _store_reply(reminder, event, kind=event.kind) or _has_later_tap(reminder, event):
            return
        is_current = reminder.start_revision == session.start_revision and event.sent_at < session.start
        if not (is_current and session.is_open):
            text = _("This reminder is no longer valid. Please contact %(name)s directly.")
        elif event.kind == ReplyKind.CONFIRM:
            set_session_status(session, SessionStatus.CONFIRMED)
            text = _("Your session with %(name)s is confirmed. See you then!")
        else:
            set_session_status(session, SessionStatus.RESCHEDULE_REQUESTED)
            _notify_owner(session, _("%(name)s asked to reschedule"))
            text = _("Your request was received. %(name)s will contact you to arrange a new time.")
        _queue_acknowledgement(reminder.message, text, deduplication_key=f"{reminder.id}:{text}")


def apply_text_event(event: TextEvent) -> None:
    messages = OutgoingMessage.unscoped.select_related("account").order_by("-created_at")
    quoted_message = messages.filter(provider_message_id=event.quoted_message_id).first()
    message = quoted_message or messages.filter(provider_recipient_id=event.sender_id).first()
    if message is None:
        return
    with activate_account_scope(message.account), transaction.atomic():
        is_attributable = quoted_message is not None or not _has_other_practice(message)
        reminder = _find_answered_reminder(message) if is_attributable else None
        if reminder and _store_reply(reminder, event, kind=ReplyKind.TEXT, text=event.text):
            _notify_owner(reminder.session, _("%(name)s wrote a reply to the reminder"))
        text = _(
            "This number sends automatic messages and is not watched. "
            "Please contact your psychologist directly. "
            "If you need emotional support now, call CVV at 188 (free, 24 hours)."
        )
        deduplication_key = f"{message.account_id}:{message.phone}:{event.sent_at.date()}"
        _queue_acknowledgement(message, text, deduplication_key=deduplication_key)


def _store_reply(reminder: Reminder, event: TapEvent | TextEvent, *, kind: ReplyKind, text: str = "") -> bool:
    """Return False for an event that was already stored."""
    _reply, is_new = Reply.unscoped.get_or_create(
        provider_message_id=event.provider_message_id,
        defaults={"reminder": reminder, "kind": kind, "text": text, "sent_at": event.sent_at},
    )
    broadcast_invalidation(*REMINDER_RESOURCES)
    return is_new


def _has_later_tap(reminder: Reminder, event: TapEvent) -> bool:
    replies = Reply.objects.filter(
        reminder__session_id=reminder.session_id, reminder__start_revision=reminder.start_revision
    )
    return replies.exclude(kind=ReplyKind.TEXT).filter(sent_at__gt=event.sent_at).exists()


def _has_other_practice(message: OutgoingMessage) -> bool:
    recent_messages = OutgoingMessage.unscoped.filter(
        provider_recipient_id=message.provider_recipient_id, created_at__gt=timezone.now() - AMBIGUITY_PERIOD
    )
    return recent_messages.exclude(account_id=message.account_id).exists()


def _find_answered_reminder(message: OutgoingMessage) -> Reminder | None:
    """Return the reminder that `message` carried, or else the latest one to the same recipient."""
    recent_reminders = Reminder.objects.filter(
        message__phone=message.phone, created_at__gt=timezone.now() - TEXT_REPLY_PERIOD
    )
    return Reminder.objects.filter(message=message).first() or recent_reminders.order_by("created_at").last()


def _notify_owner(session: Session, title: str) -> None:
    body = _("Session of %(date)s, at %(time)s.")
    get_notifier().send(
        session.account_id,
        title % {"name": session.patient.contact_name},
        body % {"date": format_session_date(session.start), "time": format_local_time(session.start)},
        subject=Subject(SubjectKind.SESSION, session.id, patient_id=session.patient_id),
    )


def _queue_acknowledgement(answered_message: OutgoingMessage, text: str, *, deduplication_key: str) -> None:
    queue_message(
        phone=answered_message.phone,
        content={"text": text % {"name": get_active_account().name}},
        patient_id=answered_message.patient_id,
        expires_at=timezone.now() + ACKNOWLEDGEMENT_LIFETIME,
        deduplication_key=deduplication_key,
    )
