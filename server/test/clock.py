from datetime import datetime
from zoneinfo import ZoneInfo

import pytest
from django.utils import timezone
from django.utils.module_loading import autodiscover_modules

from enquadre.core.jobs import SCANS


def parse_local_time(text):
    """Parse a time in the default account time zone."""
    return datetime.fromisoformat(text).replace(tzinfo=ZoneInfo("America/Sao_Paulo"))


@pytest.fixture
def current_time(time_machine):
    """Freezes the clock on a Monday morning."""
    time_machine.move_to(parse_local_time("2027-01-11 09:00").timestamp(), tick=False)
    return timezone.now()


@pytest.fixture
def advance_clock(current_time, time_machine, run_on_commit):
    """A function that moves the frozen clock by a timedelta, then runs every scan and the tasks it starts."""
    autodiscover_modules("tasks")

    def advance(duration):
        time_machine.shift(duration)
        for scan in SCANS.values():
            with run_on_commit():
                scan(current_time=timezone.now())

    return advance
