"""Values as people read them in messages, pages and PDFs, in the active language."""

from datetime import date, datetime
from decimal import Decimal

from babel import dates, numbers
from django.utils import translation

from enquadre.core.account_scope import get_active_account


def get_active_locale() -> str:
    return translation.to_locale(str(translation.get_language()))


def format_money(amount: Decimal) -> str:
    return numbers.format_currency(amount, "BRL", locale=get_active_locale())


def format_long_date(value: date) -> str:
    return dates.format_date(value, "long", locale=get_active_locale())


def format_local_time(instant: datetime) -> str:
    """Format `instant` as HH:MM in the active account's time zone."""
    return f"{get_active_account().convert_to_local_time(instant):%H:%M}"
