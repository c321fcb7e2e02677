"""Expansion and editing of a series. The caller holds the transaction."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from itertools import islice
from typing import Any

from enquadre.core.account_scope import get_active_account
from enquadre.scheduling.models import Series, Session, TimeOff
from enquadre.scheduling.queries import lock_following_sessions
from enquadre.scheduling.recurrence import compute_starts, generate_starts_after
from enquadre.scheduling.sessions import set_session_fields, set_session_status
from enquadre.scheduling.statuses import FINISHED_STATUSES, SessionStatus

RENEWAL_LEAD_TIME = timedelta(weeks=8)


def expand_new_series(series: Series) -> list[Session]:
    """Save an unsaved `series` with its first sessions."""
    starts = compute_starts(
        start=series.start,
        rule=series.rule,
        skips_holidays=series.skips_holidays,
        occurrence_count=series.occurrence_count,
        end_date=series.end_date,
    )
    series.occurrence_count = len(starts)
    return _append_sessions(series, starts)


def renew_series(series: Series, *, current_time: datetime) -> list[Session]:
    """Expand a renewing series until it ends beyond the lead time. No session is created in the past."""
    sessions: list[Session] = []
    while series.renews_automatically and series.last_start <= current_time + RENEWAL_LEAD_TIME:
        starts = generate_starts_after(
            max(series.last_start, current_time),
            start=series.start,
            rule=series.rule,
            skips_holidays=series.skips_holidays,
        )
        sessions += _append_sessions(series, list(islice(starts, series.occurrence_count)))
    _cancel_sessions_in_time_off(sessions)
    return sessions


def _cancel_sessions_in_time_off(sessions: Sequence[Session]) -> None:
    periods = TimeOff.objects.all()
    for session in sessions:
        session_date = get_active_account().convert_to_local_date(session.start)
        if any(period.start_date <= session_date <= period.end_date for period in periods):
            set_session_status(session, SessionStatus.CANCELLED)


def _append_sessions(series: Series, starts: Sequence[datetime]) -> list[Session]:
    sessions = [
        Session(
            series=series,
            series_position=position,
            start=start,
            patient=series.patient,
            duration_minutes=series.duration_minutes,
            modality=series.modality,
            price=series.price,
        )
        for position, start in enumerate(starts, start=series.session_count + 1)
    ]
    if series.session_count == 0:
        # The device knows this id, so it can act on the first session of a series that is still queued.
        sessions[0].id = series.id
    series.session_count += len(sessions)
    series.last_start = starts[-1]
    series.save()
    return Session.objects.bulk_create(sessions)


def set_following_session_fields(session: Session, values: dict[str, Any]) -> list[Session]:
    """Apply an edit of `session` to its series and later sessions. Call it before changing `session`."""
    series = Series.objects.select_for_update(no_key=True).get(session=session)
    following_sessions = lock_following_sessions(session)
    starts = [following_session.start for following_session in following_sessions]
    if values.get("start", session.start) != session.start:
        starts = _move_series(series, starts, old_start=session.start, new_start=values["start"])

    terms = {name: value for name, value in values.items() if name != "start"}
    for name, value in terms.items():
        setattr(series, name, value)
    series.save()
    for following_session, start in zip(following_sessions, starts, strict=True):
        if following_session.status not in FINISHED_STATUSES:
            set_session_fields(following_session, {**terms, "start": start})
    return following_sessions


def _move_series(
    series: Series, following_starts: Sequence[datetime], *, old_start: datetime, new_start: datetime
) -> list[datetime]:
    """Update the rule's origin for one moved session, and return the new `following_starts`."""
    convert_to_local_time = get_active_account().convert_to_local_time
    local_start = convert_to_local_time(new_start)

    def replace_time(start: datetime) -> datetime:
        return datetime.combine(convert_to_local_time(start).date(), local_start.timetz())

    if local_start.date() == convert_to_local_time(old_start).date():
        # Every date stays, including the 31st of a monthly series that is edited in February.
        series.start = replace_time(series.start)
        series.last_start = replace_time(series.last_start)
        return [replace_time(start) for start in following_starts]

    later_starts = generate_starts_after(
        new_start, start=new_start, rule=series.rule, skips_holidays=series.skips_holidays
    )
    starts = list(islice(later_starts, len(following_starts)))
    series.start = new_start
    series.last_start = starts[-1] if starts else new_start
    return starts
