"""A declaration's facts. They come from the agenda alone, never from notes."""

from datetime import date, timedelta

from django.db.models import QuerySet
from django.utils.translation import gettext as _
from django.utils.translation import pgettext

from enquadre.core.account_scope import get_active_account
from enquadre.core.errors import RequestError
from enquadre.core.formatting import format_local_time, format_long_date
from enquadre.patients.models import Patient
from enquadre.scheduling.models import Modality, Session
from enquadre.scheduling.statuses import SessionStatus

MAX_LISTED_SESSION_COUNT = 200


def get_attended_sessions(patient: Patient) -> QuerySet[Session]:
    return Session.objects.filter(patient=patient, status=SessionStatus.DONE).order_by("start")


def get_session_date(session: Session) -> date:
    return get_active_account().convert_to_local_date(session.start)


def format_modality(modality: str) -> str:
    return (
        pgettext("document", "online") if modality == Modality.ONLINE else pgettext("document", "in person")
    )


def format_first_attended_date(patient: Patient) -> str:
    session = get_attended_sessions(patient).first()
    if session is None:
        raise RequestError(
            code="never_attended", message=f"patient={patient.id} has no session with status=done"
        )
    return format_long_date(get_session_date(session))


def format_attended_sessions(patient: Patient, *, start_date: date, end_date: date) -> str:
    """Return one line for each session attended from `start_date` through `end_date`."""
    account = get_active_account()
    sessions = get_attended_sessions(patient).filter(
        start__gte=account.get_day_start(start_date),
        start__lt=account.get_day_start(end_date + timedelta(days=1)),
    )
    lines = [_format_session(session) for session in sessions[: MAX_LISTED_SESSION_COUNT + 1]]
    if not lines:
        raise RequestError(
            code="no_attended_sessions",
            message=f"patient={patient.id} has no session with status=done in {start_date}..{end_date}",
            field="start_date",
        )
    if len(lines) > MAX_LISTED_SESSION_COUNT:
        raise RequestError(
            code="too_many_attended_sessions",
            message=f"{start_date}..{end_date} has more than {MAX_LISTED_SESSION_COUNT} attended sessions",
            field="start_date",
            params={"max": str(MAX_LISTED_SESSION_COUNT)},
        )
    return "\n".join(lines)


def _format_session(session: Session) -> str:
    return _("• %(date)s, from %(start)s to %(end)s (%(modality)s)") % {
        "date": format_long_date(get_session_date(session)),
        "start": format_local_time(session.start),
        "end": format_local_time(session.end),
        "modality": format_modality(session.modality),
    }
