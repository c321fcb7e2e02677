"""Reads an uploaded CSV or XLSX as a table of text."""

import csv
import io
import math
import zipfile
from collections.abc import Iterator
from datetime import date
from typing import Any

import charset_normalizer
import openpyxl

from enquadre.core.errors import RequestError
from enquadre.patient_import.limits import (
    MAX_COLUMN_COUNT,
    MAX_ROW_COUNT,
    MAX_SHEET_COUNT,
    MAX_UNCOMPRESSED_BYTE_COUNT,
    build_limit_error,
)
from enquadre.patient_import.tables import Table, build_table, score_headers

ENCODINGS = ["utf_8", "utf_16", "cp1252"]
DELIMITERS = ";,\t|"
ZIP_SIGNATURE = b"PK\x03\x04"
XLSX_MAX_ROW_NUMBER = 2**20


def read_table(content: bytes) -> Table:
    return _read_xlsx(content) if content.startswith(ZIP_SIGNATURE) else _read_csv(content)


def _build_unreadable_error(cause: str) -> RequestError:
    return RequestError(code="unreadable_spreadsheet", message=f"file must be CSV or XLSX: {cause}")


def _read_csv(content: bytes) -> Table:
    # The library's noise score would reject or misread a file that has many prices, so the order decides.
    matches = charset_normalizer.from_bytes(content, cp_isolation=ENCODINGS, threshold=math.inf)
    match = min(matches, key=lambda candidate: ENCODINGS.index(candidate.encoding), default=None)
    if match is None or "\0" in str(match):
        raise _build_unreadable_error("it is not text")

    def create_reader(delimiter: str, *, strict: bool = False) -> Any:
        lines = io.StringIO(str(match), newline=None)
        return csv.reader(lines, delimiter=delimiter, skipinitialspace=True, strict=strict)

    try:
        # csv.Sniffer needs the same number of delimiters on each line, which title rows do not have.
        delimiter = max(DELIMITERS, key=lambda candidate: score_headers(create_reader(candidate)))
    except csv.Error as error:
        raise _build_unreadable_error(str(error)) from error
    return build_table(_read_records(create_reader(delimiter, strict=True)))


def _read_records(reader: Iterator[list[str]]) -> Iterator[list[str]]:
    """An unclosed quote would otherwise swallow the rows after it."""
    row_number = 1
    try:
        for record in reader:
            yield record
            row_number += 1
    except csv.Error as error:
        raise RequestError(
            code="misplaced_quote",
            message=f"row_number={row_number} is malformed: {error}",
            field="file",
            params={"row_number": str(row_number)},
        ) from error


def _read_xlsx(content: bytes) -> Table:
    try:
        members = zipfile.ZipFile(io.BytesIO(content)).infolist()
        if sum(member.file_size for member in members) > MAX_UNCOMPRESSED_BYTE_COUNT:
            raise build_limit_error("workbook_too_large", MAX_ROW_COUNT)
        workbook = openpyxl.load_workbook(io.BytesIO(content), read_only=True, data_only=True)
        sheets = [sheet for sheet in workbook.worksheets if sheet.sheet_state == "visible"]
        scores = [score_headers(_read_sheet_rows(sheet)) for sheet in sheets[:MAX_SHEET_COUNT]]
        sheet = sheets[scores.index(max(scores))]
        has_other_data = sum(cell_count > 0 for _, cell_count in scores) > 1
        return build_table(_read_sheet_rows(sheet), sheet_name=sheet.title if has_other_data else "")
    except RequestError:
        raise
    # For a damaged workbook, openpyxl lets the errors of zipfile, zlib and its XML parser through.
    except Exception as error:
        raise _build_unreadable_error(type(error).__name__) from error


def _read_sheet_rows(sheet: Any) -> Iterator[list[str]]:
    # Explicit bounds, since some programs write wrong dimensions. The extra column reveals an excess.
    for values in sheet.iter_rows(
        max_row=XLSX_MAX_ROW_NUMBER, max_col=MAX_COLUMN_COUNT + 1, values_only=True
    ):
        yield [_convert_to_text(value) for value in values] if any(values) else []


def _convert_to_text(value: object) -> str:
    match value:
        case None:
            return ""
        case date():
            return f"{value:%Y-%m-%d}"
        case float():
            return f"{value:.2f}".removesuffix(".00")
        case _:
            # Excel stores a carriage return as this escape.
            return str(value).replace("_x000D_", "")
