"""Finds the header and the data among a sheet's rows."""

import re
import unicodedata
from collections.abc import Iterable, Iterator, Sequence
from dataclasses import dataclass
from itertools import islice

from enquadre.core.errors import RequestError
from enquadre.patient_import.cells import find_phones
from enquadre.patient_import.columns import count_known_headers
from enquadre.patient_import.limits import (
    HEADER_SEARCH_ROW_COUNT,
    MAX_COLUMN_COUNT,
    MAX_ROW_COUNT,
    build_limit_error,
)

# Text that is copied from WhatsApp or a contacts app carries direction marks.
INVISIBLE_CHARACTERS = re.compile("[\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]")
TOTAL_PATTERN = re.compile(r"(sub)?tota(l|is)\b", re.IGNORECASE)
UNIT_PATTERN = re.compile(r"[(\[]\D*[)\]]|R\$|\W+")


@dataclass(frozen=True)
class TableRow:
    # As a spreadsheet program shows it, from 1.
    number: int
    cells: list[str]


@dataclass(frozen=True)
class Table:
    # One per column. All are empty if the sheet has no header row.
    headers: list[str]
    rows: list[TableRow]
    # Empty unless the file has other sheets with data.
    sheet_name: str = ""


def score_headers(raw_rows: Iterable[Sequence[str]]) -> tuple[int, int]:
    """Rank a reading of a file: by the number of known headers in one row, then by the number of cells."""
    first_rows = _clean_rows(islice(raw_rows, MAX_ROW_COUNT))
    rows = [row.cells for row in islice(first_rows, HEADER_SEARCH_ROW_COUNT)]
    known_header_count = max((count_known_headers(cells) for cells in rows if len(cells) > 1), default=0)
    return known_header_count, sum(map(len, rows))


def build_table(raw_rows: Iterable[Sequence[str]], *, sheet_name: str = "") -> Table:
    """Stop reading `raw_rows` as soon as they are known to exceed the row limit."""
    rows = list(islice(_clean_rows(raw_rows), HEADER_SEARCH_ROW_COUNT + MAX_ROW_COUNT + 1))
    column_count = max((len(row.cells) for row in rows), default=0)
    if column_count > MAX_COLUMN_COUNT:
        raise build_limit_error("too_many_columns", MAX_COLUMN_COUNT)

    header = _find_header(rows[:HEADER_SEARCH_ROW_COUNT]) or TableRow(number=0, cells=[])
    rows = [row for row in rows if row.number > header.number]
    if len(rows) > MAX_ROW_COUNT:
        raise build_limit_error("too_many_rows", MAX_ROW_COUNT)
    rows = [row for row in rows if not _is_report_row(row, header)]
    if not rows:
        raise RequestError(code="empty_spreadsheet", message="file has no data row")

    def pad_cells(row: TableRow) -> list[str]:
        return row.cells + [""] * (column_count - len(row.cells))

    return Table(pad_cells(header), [TableRow(row.number, pad_cells(row)) for row in rows], sheet_name)


def _is_report_row(row: TableRow, header: TableRow) -> bool:
    """Return whether `row` is a repeated header, a total, or a row of units such as "(R$)"."""
    texts = list(filter(None, row.cells))
    is_total = TOTAL_PATTERN.match(texts[0]) is not None
    return row.cells == header.cells or is_total or all(map(UNIT_PATTERN.fullmatch, texts))


def _clean_rows(raw_rows: Iterable[Sequence[str]]) -> Iterator[TableRow]:
    for number, raw_cells in enumerate(raw_rows, start=1):
        if not any(raw_cells):
            continue
        # Everything past the column limit becomes one cell, which is enough to refuse the file.
        cells = [*raw_cells[:MAX_COLUMN_COUNT], "".join(raw_cells[MAX_COLUMN_COUNT:])]
        cells = [unicodedata.normalize("NFC", INVISIBLE_CHARACTERS.sub("", cell)).strip() for cell in cells]
        while cells and not cells[-1]:
            cells.pop()
        if cells:
            yield TableRow(number, cells)


def _find_header(rows: Sequence[TableRow]) -> TableRow | None:
    """Return the row with the most known headers, else the first that is neither a title nor a patient."""
    candidates = [row for row in rows if sum(map(bool, row.cells)) > 1] or rows
    best_row = max(candidates, key=lambda row: count_known_headers(row.cells), default=None)
    if best_row is None or count_known_headers(best_row.cells) > 1:
        return best_row
    return None if any(map(find_phones, candidates[0].cells)) else candidates[0]
