from collections.abc import Callable
from typing import Any
from uuid import UUID

from rest_framework import serializers
from stdnum.br import cnpj

from enquadre.core.mail import is_mail_available
from enquadre.core.serializers import CpfField, PhoneField
from enquadre.finances.choices import PixKeyType
from enquadre.finances.models import FinanceSettings

# Each returns the key in the form that the Pix directory stores, or raises.
PIX_KEY_PARSERS: dict[str, Callable[[str], str]] = {
    PixKeyType.CPF: CpfField().to_internal_value,
    PixKeyType.CNPJ: cnpj.validate,
    PixKeyType.PHONE: PhoneField().to_internal_value,
    PixKeyType.EMAIL: lambda text: str(serializers.EmailField().run_validation(text)).lower(),
    PixKeyType.RANDOM: lambda text: str(UUID(text)),
}


class FinanceSettingsSerializer(serializers.ModelSerializer[FinanceSettings]):
    is_mail_available = serializers.SerializerMethodField()

    class Meta:
        model = FinanceSettings
        fields = ["pix_key_type", "pix_key", "pix_city", "accountant_email", "is_mail_available"]
        extra_kwargs = {
            name: {"required": True} for name in ["pix_key_type", "pix_key", "pix_city", "accountant_email"]
        }

    def get_is_mail_available(self, _: FinanceSettings) -> bool:
        return is_mail_available()

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if not attrs["pix_key"]:
            return attrs
        if not attrs["pix_city"]:
            raise serializers.ValidationError(
                {"pix_city": "pix_city is required with pix_key"}, code="required"
            )
        try:
            return attrs | {"pix_key": PIX_KEY_PARSERS[attrs["pix_key_type"]](attrs["pix_key"])}
        except (ValueError, serializers.ValidationError) as error:
            raise serializers.ValidationError(
                {"pix_key": f"pix_key is not a key of type={attrs['pix_key_type']}"}, code="invalid_pix_key"
            ) from error
