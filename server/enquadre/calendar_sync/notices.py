"""The notifications that a sync sends to the active account."""

from django.utils.translation import gettext as _

from enquadre.calendar_sync.models import ConnectionStatus
from enquadre.core.account_scope import get_active_account_id
from enquadre.core.formatting import format_local_time
from enquadre.notifications.models import SubjectKind
from enquadre.notifications.notifier import Subject, get_notifier
from enquadre.reminders.content import format_session_date
from enquadre.scheduling.models import Session


def notify_cancellation(session: Session) -> None:
    _notify_about_session(
        session,
        _("Session with %(name)s cancelled"),
        _("The event of %(date)s, at %(time)s, was deleted in Google Calendar. Tap to review or undo."),
    )


def notify_restoration(session: Session) -> None:
    _notify_about_session(
        session,
        _("Session with %(name)s is back on the agenda"),
        _("The event of %(date)s, at %(time)s, was restored in Google Calendar."),
    )


def notify_reverted_edit(session: Session) -> None:
    if session.is_open:
        body = _(
            "The session with %(name)s stays on %(date)s, at %(time)s. "
            "Its event must last from 15 minutes to 4 hours, and cannot repeat."
        )
    else:
        body = _("The session with %(name)s of %(date)s, at %(time)s, is closed and did not change.")
    _notify_about_session(session, _("A change in Google Calendar was undone"), body)


def notify_lost_connection(status: ConnectionStatus) -> None:
    if status == ConnectionStatus.CALENDAR_DELETED:
        body = _("The Enquadre calendar was deleted in Google. No session was cancelled. Tap to reconnect.")
    else:
        body = _("Google no longer allows access. Your sessions are safe here. Tap to reconnect.")
    get_notifier().send(
        get_active_account_id(),
        _("Google Calendar was disconnected"),
        body,
        subject=Subject(SubjectKind.CALENDAR),
    )


def _notify_about_session(session: Session, title: str, body: str) -> None:
    values = {
        "name": session.patient.name,
        "date": format_session_date(session.start),
        "time": format_local_time(session.start),
    }
    get_notifier().send(
        session.account_id,
        title % values,
        body % values,
        subject=Subject(SubjectKind.SESSION, session.id, patient_id=session.patient_id),
    )
