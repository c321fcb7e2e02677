import re
from collections.abc import Iterable
from datetime import date, timedelta

from babel.dates import get_month_names

from enquadre.patient_import.cells import CellError
from enquadre.patient_import.text import split_plain_words

MAX_DATE_TEXT_LENGTH = 60
TIME_PATTERN = re.compile(r"[T ]\d\d?:\d\d.*")
# A date in a cell without a date format shows as a number of days since this one.
SPREADSHEET_EPOCH = date(1899, 12, 30)
MONTHS_BY_PREFIX = {
    name[:3].lower(): number
    for locale in ("pt_BR", "en")
    for number, name in get_month_names(locale=locale).items()
}


def is_month_first(texts: Iterable[str]) -> bool:
    """Return whether some of a column's dates can only be month-first, and none can only be day-first."""
    matches = filter(None, (re.match(r"(\d\d?)\W(\d\d?)\W\d", text) for text in texts))
    pairs = [(int(match[1]), int(match[2])) for match in matches]
    return any(first <= 12 < second for first, second in pairs) and all(first <= 12 for first, _ in pairs)


def parse_birth_date(text: str, *, is_month_first: bool, current_date: date) -> date:
    """A two-digit year is the latest one that is not in the future."""
    if re.fullmatch(r"\d{5}", text):
        return SPREADSHEET_EPOCH + timedelta(days=int(text))
    try:
        year, month, day = _split_date(text[:MAX_DATE_TEXT_LENGTH], is_month_first=is_month_first)
        if len(year) != 2:
            return date(int(year), int(month), int(day))
        recent_date = date(2000 + int(year), int(month), int(day))
        return recent_date if recent_date <= current_date else recent_date.replace(year=1900 + int(year))
    except (ValueError, OverflowError) as error:
        raise CellError from error


def _split_date(text: str, *, is_month_first: bool) -> tuple[str, str, str]:
    """Return the year, month and day. Raise `ValueError` unless `text` has exactly these three parts."""
    if match := re.fullmatch(r"(\d\d)(\d\d)((?:19|20)\d\d)", text) or re.fullmatch(
        r"(\d{4})(\d\d)(\d\d)", text
    ):
        text = "/".join(match.groups())
    words = split_plain_words(TIME_PATTERN.sub("", text))
    numbers = [word for word in words if word.isdigit()]
    named_month = next((MONTHS_BY_PREFIX[word[:3]] for word in words if word[:3] in MONTHS_BY_PREFIX), None)
    if named_month:
        numbers.insert(1, str(named_month))
    first, second, third = numbers
    if len(first) == 4:
        return first, second, third
    return (third, first, second) if is_month_first and not named_month else (third, second, first)
