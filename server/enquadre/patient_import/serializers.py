from typing import Any

from rest_framework import serializers

from enquadre.patient_import.cells import CellProblem
from enquadre.patient_import.columns import REPEATABLE_FIELDS, ColumnField
from enquadre.patient_import.limits import MAX_COLUMN_COUNT
from enquadre.patient_import.services import RowStatus
from enquadre.patients.models import Patient


class PreviewOptionsSerializer(serializers.Serializer[Any]):
    mapping = serializers.ListField(
        child=serializers.ChoiceField(ColumnField.choices),
        max_length=MAX_COLUMN_COUNT,
        required=False,
        help_text="The field of each column, in order. The default comes from the headers.",
    )
    is_month_first = serializers.BooleanField(
        required=False, allow_null=True, help_text="The default is false, unless the dates prove otherwise."
    )

    def validate_mapping(self, mapping: list[str]) -> list[str]:
        unique_fields = [field for field in mapping if field not in REPEATABLE_FIELDS]
        if len(unique_fields) != len(set(unique_fields)):
            raise serializers.ValidationError(
                f"mapping may repeat only phone, notes and ignored, got {mapping}"
            )
        return mapping


class ImportOptionsSerializer(PreviewOptionsSerializer):
    has_reminder_consent = serializers.BooleanField(
        default=False, help_text="The user confirms that these patients agreed to WhatsApp reminders."
    )


class ImportColumnSerializer(serializers.Serializer[Any]):
    header = serializers.CharField()
    sample = serializers.CharField()
    field = serializers.ChoiceField(ColumnField.choices)


class ImportedPatientSerializer(serializers.ModelSerializer[Patient]):
    class Meta:
        model = Patient
        fields = [
            "phone",
            "birth_date",
            "email",
            "cpf",
            "default_price",
            "notes",
            "guardian_name",
            "guardian_phone",
            "guardian_cpf",
        ]


class ImportDuplicateSerializer(serializers.Serializer[Any]):
    name = serializers.CharField()
    row_number = serializers.IntegerField(allow_null=True, help_text="Null for a patient of the account.")


class ImportCellErrorSerializer(serializers.Serializer[Any]):
    field = serializers.ChoiceField(ColumnField.choices)
    problem = serializers.ChoiceField(CellProblem.choices)
    excerpt = serializers.CharField()


class ImportRowSerializer(serializers.Serializer[Any]):
    number = serializers.IntegerField()
    name = serializers.CharField()
    status = serializers.ChoiceField(RowStatus.choices)
    patient = ImportedPatientSerializer(allow_null=True)
    duplicate_of = ImportDuplicateSerializer(allow_null=True)
    cell_errors = ImportCellErrorSerializer(many=True)


class ImportPreviewSerializer(serializers.Serializer[Any]):
    sheet_name = serializers.CharField(help_text="Empty unless the file has other sheets with data.")
    is_month_first = serializers.BooleanField()
    columns = ImportColumnSerializer(many=True)
    rows = ImportRowSerializer(many=True)


class ImportResultSerializer(serializers.Serializer[Any]):
    imported_count = serializers.IntegerField()
