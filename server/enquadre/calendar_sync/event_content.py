"""What a session's event should show."""

import unicodedata

from enquadre.calendar_sync.client import DELETED_SCHEDULE, EventContent, EventSchedule
from enquadre.core.account_scope import get_active_account
from enquadre.scheduling.models import Session
from enquadre.scheduling.statuses import SessionStatus


def format_initials(name: str) -> str:
    """Return the initials of the first and last words of `name`, such as "M. A."."""
    words = ["".join(filter(str.isalpha, word)) for word in unicodedata.normalize("NFC", name).split()]
    initials = [f"{word[0].upper()}." for word in words if word]
    return " ".join(initials[:1] + initials[1:][-1:])


def get_session_schedule(session: Session) -> EventSchedule:
    if session.status == SessionStatus.CANCELLED:
        return DELETED_SCHEDULE
    return EventSchedule(session.start, session.end)


def build_event_content(session: Session) -> EventContent:
    return EventContent(
        title=format_initials(session.patient.name),
        start=session.start,
        end=session.end,
        time_zone=get_active_account().time_zone,
    )
