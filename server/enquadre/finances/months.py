"""A month is represented by its first day."""

from datetime import date

from dateutil.relativedelta import relativedelta


def get_month_end(day: date) -> date:
    return day + relativedelta(day=31)


def get_month_range(month: date) -> tuple[date, date]:
    return month, get_month_end(month)
