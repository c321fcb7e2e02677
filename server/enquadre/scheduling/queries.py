from bisect import bisect_right
from collections.abc import Sequence
from datetime import datetime, timedelta

from django.db.models import QuerySet
from django.utils import timezone

from enquadre.scheduling.models import MAX_DURATION_MINUTES, Session
from enquadre.scheduling.statuses import OPEN_STATUSES, SessionStatus


def get_future_sessions() -> QuerySet[Session]:
    return Session.objects.filter(status__in=OPEN_STATUSES, start__gt=timezone.now())


def lock_sessions(sessions: QuerySet[Session]) -> list[Session]:
    """Lock in one order, so that two transactions that lock several sessions cannot deadlock."""
    return list(
        sessions.select_for_update(no_key=True, of=("self",)).order_by("series_id", "series_position", "id")
    )


def lock_following_sessions(session: Session) -> list[Session]:
    return lock_sessions(
        Session.objects.filter(series=session.series, series_position__gt=session.series_position)
    )


def find_overlapping_sessions(*, starts: Sequence[datetime], duration_minutes: int) -> list[Session]:
    """Return the sessions that overlap any of the ascending `starts`."""
    duration = timedelta(minutes=duration_minutes)
    candidates = Session.objects.exclude(status=SessionStatus.CANCELLED).filter(
        start__gt=starts[0] - timedelta(minutes=MAX_DURATION_MINUTES), start__lt=starts[-1] + duration
    )
    return [
        session
        for session in candidates.only("patient_id", "start", "duration_minutes").order_by("start")
        if _overlaps_any(session, starts, duration)
    ]


def _overlaps_any(session: Session, starts: Sequence[datetime], duration: timedelta) -> bool:
    index = bisect_right(starts, session.start - duration)
    return index < len(starts) and starts[index] < session.end
