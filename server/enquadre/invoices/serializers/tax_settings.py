from typing import Any

from rest_framework import serializers
from stdnum.br import cnpj

from enquadre.invoices.choices import TaxRegime
from enquadre.invoices.cities import City, get_cities_by_code
from enquadre.invoices.models import TaxSettings


class CitySerializer(serializers.Serializer[City]):
    code = serializers.CharField()
    name = serializers.CharField()
    state = serializers.CharField()


class CitySearchSerializer(serializers.Serializer[Any]):
    search = serializers.CharField(max_length=200, allow_blank=True)


class TaxSettingsSerializer(serializers.ModelSerializer[TaxSettings]):
    """`city_code` is empty until the settings are first saved."""

    city_name = serializers.SerializerMethodField()
    cnpj = serializers.CharField(max_length=30, required=False, allow_blank=True)

    class Meta:
        model = TaxSettings
        fields = [
            "city_code",
            "city_name",
            "regime",
            "cnpj",
            "municipal_registration",
            "national_service_code",
            "municipal_service_code",
            "nbs_code",
            "ibs_cbs_code",
            "federal_tax_percent",
            "municipal_tax_percent",
            "simples_tax_percent",
            "dps_series",
        ]
        extra_kwargs = {"regime": {"required": True}}

    def get_city_name(self, tax_settings: TaxSettings) -> str:
        city = get_cities_by_code().get(tax_settings.city_code)
        return f"{city.name}, {city.state}" if city else ""

    def validate_city_code(self, city_code: str) -> str:
        if city_code not in get_cities_by_code():
            raise serializers.ValidationError(f"city_code must be an IBGE code, got {city_code!r}")
        return city_code

    def validate_cnpj(self, value: str) -> str:
        if value and not cnpj.is_valid(value):
            raise serializers.ValidationError("Value is not a valid CNPJ.", code="invalid_cnpj")
        return cnpj.compact(value)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if attrs["regime"] == TaxRegime.SIMPLES and not attrs.get("cnpj"):
            raise serializers.ValidationError(
                {"cnpj": "cnpj is required with regime=simples"}, code="required"
            )
        return attrs
