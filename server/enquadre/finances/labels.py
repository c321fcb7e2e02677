"""Words and formats of the reports and statements, in the active language."""

from datetime import date

from babel import dates
from django.utils.translation import gettext_lazy as _
from django_stubs_ext import StrPromise

from enquadre.core.formatting import get_active_locale
from enquadre.finances.choices import Category, EntryType, PaymentMethod

LABELS: dict[str, StrPromise] = {
    EntryType.INCOME: _("Income"),
    EntryType.EXPENSE: _("Expense"),
    PaymentMethod.PIX: _("Pix"),
    PaymentMethod.CARD: _("Card"),
    PaymentMethod.CASH: _("Cash"),
    PaymentMethod.TRANSFER: _("Transfer"),
    Category.SESSION: _("Session"),
    Category.PACKAGE: _("Session package"),
    Category.ASSESSMENT: _("Assessment"),
    Category.SUPERVISION: _("Supervision"),
    Category.TEACHING: _("Classes and talks"),
    Category.RENT: _("Office rent"),
    Category.UTILITIES: _("Office bills"),
    Category.COUNCIL_DUES: _("CRP dues"),
    Category.TRAINING: _("Courses and books"),
    Category.SUPPLIES: _("Supplies"),
    Category.SOFTWARE: _("Software"),
    Category.ACCOUNTING: _("Accounting"),
    Category.TAXES: _("Taxes"),
    Category.OTHER: _("Other entries"),
}


def get_label(choice_value: str) -> str:
    """Translate an entry type, a payment method or a category."""
    return str(LABELS[choice_value])


def format_month(month: date) -> str:
    return dates.format_date(month, str(_("MMMM y")), locale=get_active_locale())
