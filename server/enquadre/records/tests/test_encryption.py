import pytest

from enquadre.records.models import NOTE_TEXT_FIELDS
from test.database import read_raw_row
from test.factories import records as factories

CLINICAL_COLUMNS = [
    *[(factories.ProgressNoteFactory, name) for name in (*NOTE_TEXT_FIELDS, "transcript")],
    *[(factories.NoteRevisionFactory, name) for name in NOTE_TEXT_FIELDS],
    (factories.FormulationFactory, "body"),
    (factories.FormulationRevisionFactory, "body"),
    (factories.AnamnesisFactory, "sections"),
]


@pytest.mark.parametrize(("create_row", "field_name"), CLINICAL_COLUMNS)
def test_clinical_text_is_readable_only_through_model(account, create_row, field_name):
    row = create_row(**{field_name: "confidential"})
    row.refresh_from_db()

    assert getattr(row, field_name) == "confidential"
    assert "confidential" not in read_raw_row(row)
