from decimal import Decimal
from typing import Any

from rest_framework import serializers

from enquadre.core.serializers import AccountOwnedSerializer, MoneyField
from enquadre.core.validators import validate_year
from enquadre.finances.models import Package

MAX_SESSION_COUNT = 200
MAX_INSTALLMENT_COUNT = 12


class PackageSerializer(AccountOwnedSerializer[Package]):
    session_count = serializers.IntegerField(min_value=1, max_value=MAX_SESSION_COUNT)
    used_session_count = serializers.IntegerField(min_value=0, max_value=MAX_SESSION_COUNT, default=0)
    total_amount = MoneyField()
    installment_count = serializers.IntegerField(min_value=1, max_value=MAX_INSTALLMENT_COUNT)

    class Meta:
        model = Package
        fields = [
            "id",
            "patient",
            "session_count",
            "used_session_count",
            "total_amount",
            "installment_count",
            "first_due_date",
            "method",
            "closed_date",
            "created_at",
        ]
        read_only_fields = ["closed_date"]
        extra_kwargs = {"first_due_date": {"validators": [validate_year]}}

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if attrs["used_session_count"] >= attrs["session_count"]:
            raise serializers.ValidationError(
                {"used_session_count": f"used_session_count must be below {attrs['session_count']}"},
                code="package_fully_used",
            )
        return attrs


class PackageClosingSerializer(serializers.Serializer[Any]):
    owed_amount = serializers.DecimalField(max_digits=10, decimal_places=2, min_value=Decimal(0))
    due_date = serializers.DateField(validators=[validate_year])
