"""Turns a table row into a patient's values, under the same rules as the patient form."""

import re
from collections import defaultdict
from collections.abc import Callable, Sequence
from dataclasses import dataclass
from functools import partial
from typing import Any, cast

from rest_framework.exceptions import ValidationError

from enquadre.core.account_scope import get_active_account
from enquadre.patient_import import cells
from enquadre.patient_import.birth_dates import parse_birth_date
from enquadre.patient_import.cells import CellError, CellProblem
from enquadre.patient_import.columns import ColumnField
from enquadre.patients.serializers import PatientSerializer

PROBLEMS_BY_ERROR_CODE = {"required": CellProblem.MISSING, "max_length": CellProblem.TOO_LONG}
REQUIRED_FIELDS = [ColumnField.NAME, ColumnField.PHONE]
MAX_EXCERPT_LENGTH = 60
LOCAL_PHONE_PATTERN = re.compile(r"^(?=(\d[ .-]?){8,9}$)", re.MULTILINE)


@dataclass(frozen=True)
class RowError:
    field: str
    problem: CellProblem
    excerpt: str


@dataclass(frozen=True)
class ParsedRow:
    name: str
    # Patient fields. Empty if there are errors.
    values: dict[str, Any]
    errors: list[RowError]


class RowParser:
    def __init__(self, mapping: Sequence[str], *, is_month_first: bool) -> None:
        self._mapping = mapping
        # Partial, because an imported patient needs no birth date.
        self._serializer = PatientSerializer(partial=True)
        self._parsers: dict[str, Callable[[str], Any]] = {
            ColumnField.NAME: cells.parse_name,
            ColumnField.PHONE: cells.parse_phone,
            ColumnField.BIRTH_DATE: partial(
                parse_birth_date,
                is_month_first=is_month_first,
                current_date=get_active_account().get_current_date(),
            ),
            ColumnField.EMAIL: str,
            ColumnField.CPF: cells.parse_cpf,
            ColumnField.DEFAULT_PRICE: cells.parse_price,
            ColumnField.NOTES: str,
            ColumnField.GUARDIAN_NAME: cells.parse_name,
            ColumnField.GUARDIAN_PHONE: cells.parse_phone,
            ColumnField.GUARDIAN_CPF: cells.parse_cpf,
        }

    def parse_row(self, row_cells: Sequence[str]) -> ParsedRow:
        texts = self._collect_texts(row_cells)
        values, problems = self._parse_texts(texts)
        try:
            values = self._serializer.run_validation(values)
        except ValidationError as error:
            for field, [code, *_] in cast(dict[str, list[str]], error.get_codes()).items():
                # A field that another requires may be absent only because its text has a problem.
                if not (code == "required" and problems):
                    problems[field] = PROBLEMS_BY_ERROR_CODE.get(code, CellProblem.INVALID)
        if not problems:
            return ParsedRow(values[ColumnField.NAME], values, errors=[])
        errors = [
            RowError(field, problem, texts[field][:MAX_EXCERPT_LENGTH]) for field, problem in problems.items()
        ]
        return ParsedRow(texts[ColumnField.NAME][:MAX_EXCERPT_LENGTH], values={}, errors=errors)

    def _parse_texts(self, texts: dict[str, str]) -> tuple[dict[str, Any], dict[str, CellProblem]]:
        values: dict[str, Any] = {}
        problems: dict[str, CellProblem] = {
            field: CellProblem.MISSING for field in REQUIRED_FIELDS if not texts[field]
        }
        for field, parse_text in self._parsers.items():
            try:
                if texts[field]:
                    values[field] = parse_text(texts[field])
            except CellError as error:
                problems[field] = error.problem
        # A child's row often has one number, which is the guardian's.
        if texts[ColumnField.GUARDIAN_NAME] and ColumnField.PHONE in values:
            values.setdefault(ColumnField.GUARDIAN_PHONE, values[ColumnField.PHONE])
        return values, problems

    def _collect_texts(self, row_cells: Sequence[str]) -> dict[str, str]:
        """Return each field's text. Several columns of one field become its lines."""
        texts: dict[str, str] = defaultdict(str)
        for field, cell in zip(self._mapping, row_cells, strict=True):
            if field != ColumnField.IGNORED:
                texts[field] = f"{texts[field]}\n{cells.unwrap_cell(cell)}".strip()
        texts[ColumnField.NAME] = f"{texts[ColumnField.NAME]} {texts[ColumnField.LAST_NAME]}".strip()
        if area_code := texts[ColumnField.AREA_CODE]:
            texts[ColumnField.PHONE] = LOCAL_PHONE_PATTERN.sub(
                lambda _: f"{area_code[:5]} ", texts[ColumnField.PHONE]
            )
        texts[ColumnField.PHONE] = texts[ColumnField.PHONE] or texts[ColumnField.GUARDIAN_PHONE]
        return texts
