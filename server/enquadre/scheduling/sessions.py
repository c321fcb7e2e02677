"""Changes to one session. The caller holds its row lock and broadcasts the invalidation."""

from typing import Any

from django.utils import timezone

from enquadre.core.errors import ConflictError
from enquadre.messaging.services import delete_unsent_message
from enquadre.scheduling.models import Session
from enquadre.scheduling.statuses import ALLOWED_STATUS_CHANGES, SessionStatus


def set_session_status(session: Session, status: SessionStatus) -> None:
    if status == session.status:
        return
    if status not in ALLOWED_STATUS_CHANGES[session.status]:
        raise ConflictError(
            code="status_change_not_allowed",
            message=f"status cannot change from {session.status} to {status}",
        )
    _delete_unsent_reminder(session)
    _save_changes(session, {"status": status, "previous_status": session.status})


def restore_previous_status(session: Session) -> None:
    if not session.is_open:
        _save_changes(session, {"status": session.previous_status})


def set_session_fields(session: Session, values: dict[str, Any]) -> None:
    """Set any of start, duration_minutes, modality and price. A new start discards the patient's reply."""
    changes = {name: value for name, value in values.items() if getattr(session, name) != value}
    if "start" in changes:
        _delete_unsent_reminder(session)
        changes |= {
            "status": SessionStatus.SCHEDULED if session.is_open else session.status,
            "previous_status": SessionStatus.SCHEDULED,
            "start_revision": session.start_revision + 1,
            "reminder_message": None,
        }
    _save_changes(session, changes)


def _delete_unsent_reminder(session: Session) -> None:
    if session.reminder_message_id and delete_unsent_message(session.reminder_message_id):
        session.reminder_message = None


def _get_calendar_values(session: Session) -> tuple[Any, ...]:
    return session.start, session.duration_minutes, session.status == SessionStatus.CANCELLED


def _save_changes(session: Session, changes: dict[str, Any]) -> None:
    previous_calendar_values = _get_calendar_values(session)
    for name, value in changes.items():
        setattr(session, name, value)
    if _get_calendar_values(session) != previous_calendar_values:
        session.revision += 1
        session.revised_at = timezone.now()
    session.save(update_fields=[*changes, "revision", "revised_at"])
