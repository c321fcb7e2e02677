from dataclasses import dataclass
from datetime import datetime
from itertools import takewhile
from typing import Any
from uuid import UUID

from enquadre.core.account_scope import get_active_account
from enquadre.scheduling.models import Session
from enquadre.scheduling.national_holidays import Holiday, get_holidays
from enquadre.scheduling.queries import find_overlapping_sessions
from enquadre.scheduling.recurrence import compute_starts, generate_starts


@dataclass(frozen=True)
class SchedulePreview:
    session_count: int
    last_start: datetime
    overlapping_sessions: list[Session]
    # Includes the holidays that the series would skip.
    holidays: list[Holiday]


def build_schedule_preview(
    *,
    start: datetime,
    duration_minutes: int,
    language: str,
    edited_session_id: UUID | None = None,
    rule: str | None = None,
    **recurrence_options: Any,
) -> SchedulePreview:
    if rule is None:
        starts = unskipped_starts = [get_active_account().convert_to_local_time(start)]
    else:
        starts = compute_starts(start=start, rule=rule, **recurrence_options)
        all_starts = generate_starts(start=start, rule=rule, skips_holidays=False)
        unskipped_starts = list(takewhile(lambda candidate: candidate <= starts[-1], all_starts))

    overlapping_sessions = find_overlapping_sessions(starts=starts, duration_minutes=duration_minutes)
    holidays = (
        get_holidays(candidate.year, language).get(candidate.date()) for candidate in unskipped_starts
    )
    return SchedulePreview(
        session_count=len(starts),
        last_start=starts[-1],
        overlapping_sessions=[session for session in overlapping_sessions if session.id != edited_session_id],
        holidays=list(filter(None, holidays)),
    )
