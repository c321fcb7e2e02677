"""Session operations that span features. The caller holds the transaction and the session's row lock."""

from collections.abc import Sequence
from typing import Any

from django.utils import timezone

from enquadre.core.errors import ConflictError
from enquadre.core.invalidation import broadcast_invalidation
from enquadre.finances import session_charges
from enquadre.finances.resources import FINANCE_RESOURCES
from enquadre.reminders.tasks import enqueue_immediate_reminders
from enquadre.scheduling.models import Series, Session
from enquadre.scheduling.queries import lock_following_sessions
from enquadre.scheduling.series import expand_new_series, renew_series, set_following_session_fields
from enquadre.scheduling.sessions import restore_previous_status, set_session_fields, set_session_status
from enquadre.scheduling.statuses import SessionStatus


def publish_session_changes(sessions: Sequence[Session]) -> None:
    enqueue_immediate_reminders(session for session in sessions if session.status == SessionStatus.SCHEDULED)
    broadcast_invalidation("sessions", "series", "reminders", *FINANCE_RESOURCES)


def create_session(values: dict[str, Any]) -> Session:
    session = Session.objects.create(**values)
    publish_session_changes([session])
    return session


def create_series(values: dict[str, Any]) -> Series:
    series = Series(**values)
    publish_session_changes(expand_new_series(series) + renew_series(series, current_time=timezone.now()))
    return series


def set_series_renewal(series: Series, *, renews_automatically: bool) -> None:
    if renews_automatically and series.patient.archived:
        raise ConflictError(code="patient_archived", message=f"patient={series.patient_id} is archived")
    series.renews_automatically = renews_automatically
    series.save(update_fields=["renews_automatically"])
    publish_session_changes(renew_series(series, current_time=timezone.now()))


def edit_session(session: Session, values: dict[str, Any], *, includes_following: bool = False) -> None:
    """Set any of start, duration_minutes, modality and price."""
    if not session.is_open:
        raise ConflictError(
            code="session_closed", message=f"A session with status={session.status} is read-only"
        )
    following_sessions = (
        set_following_session_fields(session, values) if includes_following and session.series_id else []
    )
    set_session_fields(session, values)
    session_charges.update_advance_charges([session, *following_sessions], changed_fields=values.keys())
    publish_session_changes([session, *following_sessions])


def change_session_status(session: Session, status: SessionStatus) -> None:
    if status == session.status:
        # A replay must not bring back a charge that was waived since, nor delete one that was added.
        return
    set_session_status(session, status)
    if status == SessionStatus.DONE:
        session_charges.charge_closed_session(session)
    elif status == SessionStatus.CANCELLED:
        session_charges.delete_pending_session_entries([session])
    publish_session_changes([session])


def cancel_open_sessions(sessions: Sequence[Session]) -> None:
    open_sessions = [session for session in sessions if session.is_open]
    for session in open_sessions:
        set_session_status(session, SessionStatus.CANCELLED)
    session_charges.delete_pending_session_entries(open_sessions)
    publish_session_changes(sessions)


def end_series_after(session: Session) -> None:
    """Cancel the later open sessions of `session`'s series, and stop its renewal."""
    if session.series_id:
        Series.objects.filter(id=session.series_id).update(renews_automatically=False)
        cancel_open_sessions(lock_following_sessions(session))


def reopen_sessions(sessions: Sequence[Session]) -> None:
    session_charges.reverse_closing_charges([session for session in sessions if not session.is_open])
    for session in sessions:
        restore_previous_status(session)
    publish_session_changes(sessions)
