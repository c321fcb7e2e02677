"""Values as people read them in messages, pages and PDFs, in the active language."""

from datetime import date, datetime
from decimal import Decimal

from babel import dates, numbers
from django.utils import translation
from django.utils.translation import gettext as _
from stdnum.br import cpf

from enquadre.core.account_scope import get_active_account


def get_active_locale() -> str:
    return translation.to_locale(str(translation.get_language()))


def format_money(amount: Decimal) -> str:
    return numbers.format_currency(amount, "BRL", locale=get_active_locale())


def format_cpf(digits: str) -> str:
    return cpf.format(digits) if digits else ""


def format_numeric_date(value: date) -> str:
    """Day first in either language: the readers are Brazilian accountants, insurers and tax systems."""
    return f"{value:%d/%m/%Y}"


def format_long_date(value: date) -> str:
    return dates.format_date(value, "long", locale=get_active_locale())


def format_local_time(instant: datetime) -> str:
    """Format `instant` as HH:MM in the active account's time zone."""
    return f"{get_active_account().convert_to_local_time(instant):%H:%M}"


def format_instant(instant: datetime) -> str:
    """Format `instant` as a long date and a time in the active account's time zone."""
    local_date = get_active_account().convert_to_local_date(instant)
    return _("%(date)s, at %(time)s") % {
        "date": format_long_date(local_date),
        "time": format_local_time(instant),
    }
