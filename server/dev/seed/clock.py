"""Past instants within working hours, so that no sample shows the time at which the seed ran."""

from datetime import datetime, timedelta

import time_machine

from enquadre.core.account_scope import get_active_account
from enquadre.scheduling.national_holidays import is_holiday


def move_before_holiday(instant: datetime) -> datetime:
    """Return `instant`, or the same time on the last day before its holiday."""
    while is_holiday(get_active_account().convert_to_local_date(instant)):
        instant -= timedelta(days=1)
    return instant


def get_past_instant(*, age_days: int, hour: int, minute: int) -> datetime:
    account = get_active_account()
    day_start = account.get_day_start(account.get_current_date() - timedelta(days=age_days))
    return move_before_holiday(day_start + timedelta(hours=hour, minutes=minute))


def set_clock(instant: datetime) -> time_machine.travel:
    """Return a context in which the services see `instant` as the current time."""
    return time_machine.travel(instant.timestamp())
