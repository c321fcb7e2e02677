from datetime import UTC, date, datetime
from itertools import pairwise

import pytest
from hypothesis import given, strategies

from enquadre.core.account_scope import activate_account_scope
from enquadre.core.errors import RequestError
from enquadre.scheduling.models import RecurrenceRule
from enquadre.scheduling.national_holidays import get_holidays, is_holiday
from enquadre.scheduling.recurrence import compute_starts
from test.clock import parse_local_time
from test.factories.accounts import AccountFactory

SERIES_OPTIONS = strategies.fixed_dictionaries(
    {
        "start": strategies.dates(date(2020, 1, 1), date(2040, 1, 1)).map(
            lambda day: parse_local_time(f"{day} 22:30")
        ),
        "rule": strategies.sampled_from(RecurrenceRule.values),
        "occurrence_count": strategies.integers(1, 52),
    }
)


def compute_account_starts(*, time_zone="America/Sao_Paulo", **options):
    with activate_account_scope(AccountFactory.build(time_zone=time_zone)):
        return compute_starts(**options)


def compute_dates(first_date, **options):
    starts = compute_account_starts(start=parse_local_time(f"{first_date} 10:00"), **options)
    return [str(start.date()) for start in starts]


@pytest.mark.parametrize(
    ("rule", "expected_dates"),
    [
        ("weekly", ["2027-01-31", "2027-02-07", "2027-02-14"]),
        ("biweekly", ["2027-01-31", "2027-02-14", "2027-02-28"]),
        ("monthly", ["2027-01-31", "2027-02-28", "2027-03-31"]),
    ],
)
def test_rule_gives_expected_dates(rule, expected_dates):
    assert compute_dates("2027-01-31", rule=rule, occurrence_count=3) == expected_dates


def test_end_date_is_inclusive():
    assert compute_dates("2027-01-12", rule="weekly", end_date=date(2027, 1, 19)) == [
        "2027-01-12",
        "2027-01-19",
    ]


def test_end_date_past_limit_is_refused_with_last_possible_date():
    with pytest.raises(RequestError) as error:
        compute_dates("2027-01-12", rule="weekly", end_date=date(2028, 1, 11))

    assert error.value.params == {"last_date": "2028-01-04"}


def test_end_date_before_start_is_refused():
    with pytest.raises(RequestError, match="end_date must be 2027-01-12 or later"):
        compute_dates("2027-01-12", rule="weekly", end_date=date(2027, 1, 11))


def test_skipped_holiday_extends_series():
    dates = compute_dates("2027-04-14", rule="weekly", occurrence_count=2, skips_holidays=True)

    assert dates == ["2027-04-14", "2027-04-28"]


def test_local_hour_is_kept_across_daylight_saving_change():
    start = datetime(2027, 3, 22, 10, tzinfo=UTC)

    starts = compute_account_starts(time_zone="Europe/Lisbon", start=start, rule="weekly", occurrence_count=2)

    assert starts[1] == datetime(2027, 3, 29, 9, tzinfo=UTC)


@given(options=SERIES_OPTIONS, skips_holidays=strategies.booleans())
def test_series_has_requested_count(options, skips_holidays):
    assert (
        len(compute_account_starts(**options, skips_holidays=skips_holidays)) == options["occurrence_count"]
    )


@given(options=SERIES_OPTIONS)
def test_starts_are_strictly_increasing(options):
    assert all(earlier < later for earlier, later in pairwise(compute_account_starts(**options)))


@given(options=SERIES_OPTIONS)
def test_series_that_skips_holidays_has_none(options):
    assert not any(
        is_holiday(start.date()) for start in compute_account_starts(**options, skips_holidays=True)
    )


def test_optional_days_are_limited_to_those_a_practice_observes():
    optional_days = {
        str(day): holiday.name for day, holiday in get_holidays(2027).items() if holiday.is_optional
    }

    assert optional_days == {
        "2027-02-08": "Carnaval",
        "2027-02-09": "Carnaval",
        "2027-05-27": "Corpus Christi",
    }
