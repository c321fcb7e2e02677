"""CSV files that a Brazilian Excel opens correctly on a double click."""

import csv
from collections.abc import Iterable
from datetime import date, datetime
from decimal import Decimal
from io import StringIO

from enquadre.core.account_scope import get_active_account
from enquadre.core.formatting import format_numeric_date

Cell = str | int | Decimal | date | datetime | None

FORMULA_PREFIXES = ("=", "+", "-", "@")


def build_csv(rows: Iterable[Iterable[Cell]]) -> bytes:
    """Return `rows` with semicolons, decimal commas and day-first dates. Excel needs the BOM to read UTF-8.

    Pass a CPF with its punctuation: Excel reads bare digits as a number and drops leading zeros.
    """
    output = StringIO()
    csv.writer(output, delimiter=";").writerows([_format_cell(cell) for cell in row] for row in rows)
    return output.getvalue().encode("utf-8-sig")


def _format_cell(cell: Cell) -> str:
    match cell:
        case None:
            return ""
        case Decimal():
            return f"{cell:.2f}".replace(".", ",")
        case datetime():
            return f"{get_active_account().convert_to_local_time(cell):%d/%m/%Y %H:%M}"
        case date():
            return format_numeric_date(cell)
        case str() if cell.lstrip().startswith(FORMULA_PREFIXES):
            # The apostrophe keeps a spreadsheet from evaluating the text as a formula.
            return f"'{cell}"
        case _:
            return str(cell)
