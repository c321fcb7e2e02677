"""Start times of a series. They are local times, so a session keeps its hour across a UTC offset change."""

from collections.abc import Iterator
from datetime import date, datetime
from itertools import count, islice

from dateutil.relativedelta import relativedelta

from enquadre.core.account_scope import get_active_account
from enquadre.core.errors import RequestError
from enquadre.scheduling.models import RecurrenceRule
from enquadre.scheduling.national_holidays import is_holiday

MAX_OCCURRENCE_COUNT = 52

RULE_INTERVALS: dict[str, relativedelta] = {
    RecurrenceRule.WEEKLY: relativedelta(weeks=1),
    RecurrenceRule.BIWEEKLY: relativedelta(weeks=2),
    RecurrenceRule.MONTHLY: relativedelta(months=1),
}


def generate_starts(*, start: datetime, rule: str, skips_holidays: bool) -> Iterator[datetime]:
    local_start = get_active_account().convert_to_local_time(start)
    for index in count():
        # Each interval is added to the first date, so 31 January gives 28 February and then 31 March.
        occurrence_start = local_start + RULE_INTERVALS[rule] * index
        if not (skips_holidays and is_holiday(occurrence_start.date())):
            yield occurrence_start


def generate_starts_after(
    instant: datetime, *, start: datetime, rule: str, skips_holidays: bool
) -> Iterator[datetime]:
    starts = generate_starts(start=start, rule=rule, skips_holidays=skips_holidays)
    return (occurrence_start for occurrence_start in starts if occurrence_start > instant)


def compute_starts(
    *,
    start: datetime,
    rule: str,
    skips_holidays: bool = False,
    occurrence_count: int | None = None,
    end_date: date | None = None,
) -> list[datetime]:
    """Return the starts up to `end_date` inclusive or, without one, the first `occurrence_count`."""
    all_starts = generate_starts(start=start, rule=rule, skips_holidays=skips_holidays)
    candidates = list(islice(all_starts, MAX_OCCURRENCE_COUNT + 1))
    if end_date is None:
        return candidates[:occurrence_count]

    starts = [candidate for candidate in candidates if candidate.date() <= end_date]
    if not starts:
        raise RequestError(
            code="end_date_before_start",
            message=f"end_date must be {candidates[0].date()} or later, got {end_date}",
            field="end_date",
        )
    if len(starts) > MAX_OCCURRENCE_COUNT:
        last_date = starts[MAX_OCCURRENCE_COUNT - 1].date()
        raise RequestError(
            code="too_many_occurrences",
            message=f"end_date={end_date} needs over {MAX_OCCURRENCE_COUNT} sessions; use {last_date}",
            field="end_date",
            params={"last_date": last_date.isoformat()},
        )
    return starts
