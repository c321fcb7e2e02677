from decimal import Decimal
from typing import Any, TypeVar

import phonenumbers
from rest_framework import serializers
from stdnum.br import cpf

from enquadre.core.models import AccountOwnedModel

OwnedModelT = TypeVar("OwnedModelT", bound=AccountOwnedModel)


def parse_input(
    serializer_class: type[serializers.Serializer[Any]], data: Any, *, partial: bool = False
) -> dict[str, Any]:
    """Validate a request body or query string, or raise `ValidationError`."""
    serializer = serializer_class(data=data, partial=partial)
    serializer.is_valid(raise_exception=True)
    return dict(serializer.validated_data)


class AccountOwnedSerializer(serializers.ModelSerializer[OwnedModelT]):
    """Takes the device's `id` on create. An update ignores it: saving another id would overwrite that row."""

    id = serializers.UUIDField()

    def to_internal_value(self, data: Any) -> Any:
        values = super().to_internal_value(data)
        if self.instance is not None:
            values.pop("id", None)
        return values


class PatientQuerySerializer(serializers.Serializer[Any]):
    patient = serializers.UUIDField()


class PhoneField(serializers.CharField):
    """Accepts a number as typed in Brazil, or a foreign one with its country code, and returns E.164."""

    default_error_messages = {"invalid_phone": "Value is not a valid phone number."}

    def to_internal_value(self, data: Any) -> str:
        try:
            number = phonenumbers.parse(super().to_internal_value(data), "BR")
        except phonenumbers.NumberParseException:
            self.fail("invalid_phone")
        if not phonenumbers.is_valid_number(number):
            self.fail("invalid_phone")
        return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)


class CpfField(serializers.CharField):
    """Accepts a CPF with or without punctuation, and returns its 11 digits."""

    default_error_messages = {"invalid_cpf": "Value is not a valid CPF."}

    def to_internal_value(self, data: Any) -> str:
        digits = cpf.compact(super().to_internal_value(data))
        # One repeated digit satisfies the check digits, but is never issued.
        if not cpf.is_valid(digits) or len(set(digits)) == 1:
            self.fail("invalid_cpf")
        return digits


class MoneyField(serializers.DecimalField):
    """An amount above zero with at most two decimals."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_digits=10, decimal_places=2, min_value=Decimal("0.01"), **kwargs)
