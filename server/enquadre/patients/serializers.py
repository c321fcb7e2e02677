from datetime import date
from typing import Any

from rest_framework import serializers

from enquadre.core.account_scope import get_active_account
from enquadre.core.serializers import AccountOwnedSerializer, CpfField, MoneyField, PhoneField
from enquadre.patients.models import Patient

MIN_BIRTH_DATE = date(1900, 1, 1)

# A value in the first field makes the second one required.
FIELD_DEPENDENCIES = [
    ("guardian_name", "guardian_phone"),
    ("guardian_phone", "guardian_name"),
    ("guardian_cpf", "guardian_name"),
    ("payer_cpf", "payer_name"),
]


class PatientSerializer(AccountOwnedSerializer[Patient]):
    phone = PhoneField()
    cpf = CpfField(required=False, allow_blank=True)
    default_price = MoneyField(required=False, allow_null=True)
    guardian_phone = PhoneField(required=False, allow_blank=True)
    guardian_cpf = CpfField(required=False, allow_blank=True)
    payer_cpf = CpfField(required=False, allow_blank=True)

    class Meta:
        model = Patient
        fields = [
            "id",
            "name",
            "birth_date",
            "phone",
            "email",
            "cpf",
            "notes",
            "archived",
            "default_price",
            "reminders_enabled",
            "recording_consent_date",
            "guardian_name",
            "guardian_phone",
            "guardian_cpf",
            "payer_name",
            "payer_cpf",
            "created_at",
        ]
        read_only_fields = ["archived"]
        extra_kwargs = {"birth_date": {"required": True}}

    def validate_birth_date(self, birth_date: date | None) -> date:
        if birth_date is None:
            raise serializers.ValidationError("birth_date must not be null", code="required")
        if not MIN_BIRTH_DATE <= birth_date <= get_active_account().get_current_date():
            raise serializers.ValidationError(
                f"birth_date must be from {MIN_BIRTH_DATE} to today, got {birth_date}",
                code="invalid_birth_date",
            )
        return birth_date

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        def get_value(field_name: str) -> Any:
            return attrs.get(field_name, getattr(self.instance, field_name, ""))

        for given_field, required_field in FIELD_DEPENDENCIES:
            if get_value(given_field) and not get_value(required_field):
                raise serializers.ValidationError(
                    {required_field: f"{required_field} is required with {given_field}"}, code="required"
                )
        return attrs
