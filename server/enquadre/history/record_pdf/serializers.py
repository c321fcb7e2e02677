from typing import Any

from rest_framework import serializers

from enquadre.core.validators import validate_year
from enquadre.history.record_pdf.rendering import RecordSection
from enquadre.patients.models import Patient


class NotePeriodSerializer(serializers.Serializer[Any]):
    start_date = serializers.DateField(validators=[validate_year])
    end_date = serializers.DateField(validators=[validate_year], help_text="Inclusive.")

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if attrs["end_date"] < attrs["start_date"]:
            raise serializers.ValidationError(
                {"end_date": f"end_date must not precede start_date={attrs['start_date']}"},
                code="period_reversed",
            )
        return attrs


class RecordExportSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    patient = serializers.PrimaryKeyRelatedField(queryset=Patient.objects.all())
    sections = serializers.ListField(
        child=serializers.ChoiceField(RecordSection.choices), min_length=1, max_length=len(RecordSection)
    )
    note_period = NotePeriodSerializer(required=False)
