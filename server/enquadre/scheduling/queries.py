from bisect import bisect_right
from collections.abc import Sequence
from datetime import datetime, timedelta
from operator import itemgetter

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
    # A year has hundreds of candidates. Comparing timestamps is several times faster than building models.
    intervals = [(start.timestamp(), (start + duration).timestamp()) for start in starts]
    overlapping_ids = [
        session_id
        for session_id, start, minutes in candidates.values_list("id", "start", "duration_minutes")
        if _overlaps_any(intervals, start=start.timestamp(), duration_seconds=minutes * 60)
    ]
    return list(Session.objects.filter(id__in=overlapping_ids).only("patient_id", "start").order_by("start"))


def _overlaps_any(intervals: Sequence[tuple[float, float]], *, start: float, duration_seconds: int) -> bool:
    index = bisect_right(intervals, start, key=itemgetter(1))
    return index < len(intervals) and intervals[index][0] < start + duration_seconds
