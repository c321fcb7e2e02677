from typing import Any

from rest_framework import serializers

from enquadre.accounts.serializers import CrpField
from enquadre.core.serializers import CpfField, MoneyField
from enquadre.core.validators import validate_year
from enquadre.documents.models import MAX_BODY_LENGTH, Template
from enquadre.patients.models import Patient
from enquadre.scheduling.models import MAX_DURATION_MINUTES, MIN_DURATION_MINUTES, Modality, RecurrenceRule


class DocumentTemplateSerializer(serializers.Serializer[Any]):
    template = serializers.ChoiceField(Template.choices)
    text = serializers.CharField(max_length=MAX_BODY_LENGTH)
    standard_text = serializers.CharField(read_only=True)
    placeholders = serializers.ListField(child=serializers.CharField(), read_only=True)


class PrefillTargetSerializer(serializers.Serializer[Any]):
    template = serializers.ChoiceField(Template.choices)
    patient = serializers.PrimaryKeyRelatedField(
        queryset=Patient.objects.all(), pk_field=serializers.UUIDField()
    )


class PrefillInputsSerializer(PrefillTargetSerializer):
    """Which inputs are required depends on the wording: see `input_names` of the prefill form."""

    patient_cpf = CpfField(required=False)
    guardian_cpf = CpfField(required=False)
    psychologist_cpf = CpfField(required=False)
    reg_number = CrpField(required=False)
    address = serializers.CharField(required=False, max_length=200)
    city = serializers.CharField(required=False, max_length=80)

    fee = MoneyField(required=False)
    frequency = serializers.ChoiceField(RecurrenceRule.choices, required=False)
    duration_minutes = serializers.IntegerField(
        required=False, min_value=MIN_DURATION_MINUTES, max_value=MAX_DURATION_MINUTES
    )
    modality = serializers.ChoiceField(Modality.choices, required=False)

    start_date = serializers.DateField(required=False, validators=[validate_year])
    end_date = serializers.DateField(required=False, validators=[validate_year])
    purpose = serializers.CharField(required=False, max_length=300)
    requester = serializers.CharField(required=False, max_length=120)
    condition = serializers.CharField(required=False, max_length=2000)
    validity_days = serializers.IntegerField(required=False, min_value=1, max_value=730)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        start_date, end_date = attrs.get("start_date"), attrs.get("end_date")
        if start_date and end_date and end_date < start_date:
            raise serializers.ValidationError(
                {"end_date": f"end_date={end_date} is before start_date={start_date}"},
                code="attendance_period_reversed",
            )
        return attrs


INPUT_NAMES = sorted(PrefillInputsSerializer().fields.keys() - PrefillTargetSerializer().fields.keys())


class PrefillFormSerializer(serializers.Serializer[Any]):
    """The inputs to ask for. Each other field is a suggestion, or null if there is none."""

    input_names = serializers.ListField(child=serializers.ChoiceField(INPUT_NAMES))
    address = serializers.CharField(allow_null=True)
    city = serializers.CharField(allow_null=True)
    fee = MoneyField(allow_null=True)
    frequency = serializers.ChoiceField(RecurrenceRule.choices, allow_null=True)
    duration_minutes = serializers.IntegerField(allow_null=True)
    modality = serializers.ChoiceField(Modality.choices, allow_null=True)
    first_attended_date = serializers.DateField(allow_null=True)
    last_attended_date = serializers.DateField(allow_null=True)
    requester = serializers.CharField(allow_null=True)


class PrefilledBodySerializer(serializers.Serializer[Any]):
    body = serializers.CharField()
