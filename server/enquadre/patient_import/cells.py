"""Cell texts as people and spreadsheet programs write them. A parser raises `CellError` for a bad one."""

import re
from contextlib import suppress
from decimal import Decimal

from django.db import models
from rest_framework.exceptions import ValidationError

from enquadre.core.serializers import PhoneField

PLACEHOLDER_PATTERN = re.compile(
    r"[\W_0]*|#?n/?[ad]|nan|none|null|n[aã]o (informad[oa]|tem|possui)", re.IGNORECASE
)
# ="0123" and '0123 keep a spreadsheet program from reading text as a number.
TEXT_GUARD_PATTERN = re.compile(r"""^="(.*)"$|^'(?=[\d+=@-])""")
SCIENTIFIC_NOTATION_PATTERN = re.compile(r"\d([.,]\d+)?E\+?\d+", re.IGNORECASE)
PHONE_PATTERN = re.compile(r"\+?\(?\d[\d\s().\u2010-\u2015-]{6,24}\d")
MAX_PHONE_TEXT_LENGTH = 120
BRAZILIAN_MOBILE_PATTERN = re.compile(r"\+55\d\d9\d{8}")
# Money has no third decimal, so 1.200 and 1,200 are thousands. 200.000 could be either, and does not match.
PRICE_PATTERN = re.compile(
    r"(?P<units>[1-9]\d?[.,]\d{3}|\d{1,5})([.,](?P<cents>\d\d?)|[.,](?P<padded>\d\d)00+)?"
)
MIN_CPF_DIGIT_COUNT = 8
CPF_DIGIT_COUNT = 11

PHONE_FIELD = PhoneField()


class CellProblem(models.TextChoices):
    MISSING = "missing"
    INVALID = "invalid"
    TOO_LONG = "too_long"
    # A spreadsheet program rounded a long number, as in 5,51199E+12.
    ROUNDED = "rounded"


class CellError(ValueError):
    def __init__(self, problem: CellProblem = CellProblem.INVALID) -> None:
        super().__init__(f"Cell has problem={problem}")
        self.problem = problem


def unwrap_cell(text: str) -> str:
    """Return the value in `text`, which is empty for a placeholder such as "-" or "N/A"."""
    value = TEXT_GUARD_PATTERN.sub(r"\1", text)
    return "" if PLACEHOLDER_PATTERN.fullmatch(value) else value


def parse_name(text: str) -> str:
    if not any(map(str.isalpha, text)):
        raise CellError
    return " ".join(text.split())


def find_phones(text: str) -> list[str]:
    """Return the valid numbers in `text`, in E.164."""
    phones = []
    for candidate in PHONE_PATTERN.findall(_remove_zero_fraction(text[:MAX_PHONE_TEXT_LENGTH])):
        with suppress(ValidationError):
            phones.append(PHONE_FIELD.to_internal_value(candidate))
    return phones


def parse_phone(text: str) -> str:
    """Of several numbers, a mobile one is preferred, since reminders go by WhatsApp."""
    _refuse_rounded_number(text)
    phones = [phone for line in text[:MAX_PHONE_TEXT_LENGTH].splitlines() for phone in find_phones(line)]
    if not phones:
        raise CellError
    return next(filter(BRAZILIAN_MOBILE_PATTERN.fullmatch, phones), phones[0])


def parse_cpf(text: str) -> str:
    """Restore the leading zeros that a numeric cell lost. The caller verifies the check digits."""
    _refuse_rounded_number(text)
    digits = re.sub(r"[\W_]", "", _remove_zero_fraction(text))
    return digits.zfill(CPF_DIGIT_COUNT) if len(digits) >= MIN_CPF_DIGIT_COUNT else digits


def parse_price(text: str) -> Decimal | None:
    """Return None for a zero amount, which the accounting format writes as "R$ -"."""
    amount = re.sub(r"R\$|BRL|reais|\s", "", text, flags=re.IGNORECASE)
    if PLACEHOLDER_PATTERN.fullmatch(amount):
        return None
    match = PRICE_PATTERN.fullmatch(amount)
    if match is None:
        raise CellError
    units = re.sub("[.,]", "", match["units"])
    return Decimal(f"{units}.{match['cents'] or match['padded'] or 0}")


def _remove_zero_fraction(text: str) -> str:
    return re.sub(r"^(\d+)[.,]0$|^(\d{10,})[.,]00$", r"\1\2", text)


def _refuse_rounded_number(text: str) -> None:
    if SCIENTIFIC_NOTATION_PATTERN.search(text[:MAX_PHONE_TEXT_LENGTH]):
        raise CellError(CellProblem.ROUNDED)
