"""The file is never stored: a preview and an import each read it from their own request."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from typing import Any

from django.db import models, transaction

from enquadre.accounts.models import Account
from enquadre.core.account_scope import get_active_account_id
from enquadre.core.errors import RequestError
from enquadre.core.invalidation import broadcast_invalidation
from enquadre.patient_import import birth_dates
from enquadre.patient_import.columns import ColumnField, suggest_mapping
from enquadre.patient_import.duplicates import Identity, IdentityIndex
from enquadre.patient_import.rows import MAX_EXCERPT_LENGTH, RowError, RowParser
from enquadre.patient_import.tables import Table
from enquadre.patients.models import Patient

INSERT_BATCH_SIZE = 500


class RowStatus(models.TextChoices):
    NEW = "new"
    DUPLICATE = "duplicate"
    INVALID = "invalid"


@dataclass(frozen=True)
class PreviewColumn:
    header: str
    sample: str
    field: str


@dataclass(frozen=True)
class PreviewRow:
    number: int
    name: str
    status: RowStatus
    # Unsaved. None for an invalid row.
    patient: Patient | None
    duplicate_of: Identity | None
    cell_errors: list[RowError]


@dataclass(frozen=True)
class ImportPreview:
    sheet_name: str
    is_month_first: bool
    columns: list[PreviewColumn]
    rows: list[PreviewRow]


def build_preview(
    table: Table, *, mapping: Sequence[str] = (), is_month_first: bool | None = None
) -> ImportPreview:
    """`mapping` has one field per column. Each option that is left out is derived from `table`."""
    mapping = mapping or suggest_mapping(table.headers)
    if len(mapping) != len(table.headers):
        raise RequestError(
            code="invalid",
            field="mapping",
            message=f"mapping must have {len(table.headers)} items, got {len(mapping)}",
        )
    column_cells = list(zip(*(row.cells for row in table.rows), strict=True))
    if is_month_first is None:
        cells_by_field = dict(zip(mapping, column_cells, strict=True))
        is_month_first = birth_dates.is_month_first(cells_by_field.get(ColumnField.BIRTH_DATE, ()))
    columns = [
        PreviewColumn(header[:MAX_EXCERPT_LENGTH], next(filter(None, cells), "")[:MAX_EXCERPT_LENGTH], field)
        for header, cells, field in zip(table.headers, column_cells, mapping, strict=True)
    ]
    rows = _classify_rows(table, RowParser(mapping, is_month_first=is_month_first))
    return ImportPreview(table.sheet_name, is_month_first, columns, list(rows))


@transaction.atomic
def import_patients(table: Table, *, has_reminder_consent: bool, **options: Any) -> int:
    """Create the patients that `build_preview` lists as new under the same `options`, and count them."""
    # The lock makes a concurrent import of the same file see these patients as duplicates.
    Account.objects.select_for_update(no_key=True).get(id=get_active_account_id())
    rows = build_preview(table, **options).rows
    patients = [row.patient for row in rows if row.patient and row.status == RowStatus.NEW]
    for patient in patients:
        patient.reminders_enabled = has_reminder_consent
    Patient.objects.bulk_create(patients, batch_size=INSERT_BATCH_SIZE)
    broadcast_invalidation("patients")
    return len(patients)


def _classify_rows(table: Table, parser: RowParser) -> Iterator[PreviewRow]:
    identities = IdentityIndex()
    for row in table.rows:
        parsed_row = parser.parse_row(row.cells)
        if parsed_row.errors:
            yield PreviewRow(row.number, parsed_row.name, RowStatus.INVALID, None, None, parsed_row.errors)
            continue
        patient = Patient(**parsed_row.values)
        identity = Identity(patient.name, patient.cpf, patient.birth_date, row.number)
        if original := identities.find_match(identity):
            yield PreviewRow(row.number, patient.name, RowStatus.DUPLICATE, patient, original, [])
        else:
            identities.add_identity(identity)
            yield PreviewRow(row.number, patient.name, RowStatus.NEW, patient, None, [])
