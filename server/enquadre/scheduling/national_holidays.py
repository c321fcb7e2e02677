from dataclasses import dataclass
from datetime import date, timedelta
from functools import cache

import holidays
from dateutil.easter import easter

# Days from Easter of Carnaval's Monday and Tuesday, and of Corpus Christi. Private practices work on the
# other optional days.
OPTIONAL_DAY_OFFSETS = (-48, -47, 60)


@dataclass(frozen=True)
class Holiday:
    date: date
    name: str
    is_optional: bool


@cache
def get_holidays(year: int, language: str = "pt-BR") -> dict[date, Holiday]:
    locale = "en_US" if language == "en" else "pt_BR"
    public_days = holidays.country_holidays("BR", years=year, language=locale)
    optional_days = holidays.country_holidays("BR", years=year, language=locale, categories="optional")
    optional_dates = [easter(year) + timedelta(days=offset) for offset in OPTIONAL_DAY_OFFSETS]
    return {
        **{day: Holiday(day, optional_days[day], is_optional=True) for day in optional_dates},
        **{day: Holiday(day, name, is_optional=False) for day, name in public_days.items()},
    }


def is_holiday(day: date) -> bool:
    return day in get_holidays(day.year)
