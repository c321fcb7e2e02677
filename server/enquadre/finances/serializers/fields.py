from datetime import date
from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers
from rest_framework.request import Request

from enquadre.core.account_scope import get_active_account
from enquadre.core.serializers import parse_input
from enquadre.core.validators import validate_year


@extend_schema_field({"type": "string", "pattern": r"^\d{4}-\d{1,2}$"})
class MonthField(serializers.DateField):
    """YYYY-MM on the wire, and the month's first day in Python."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(format="%Y-%m", input_formats=["%Y-%m"], validators=[validate_year], **kwargs)


class TotalField(serializers.DecimalField):
    """A sum of amounts. It can be zero or negative."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_digits=18, decimal_places=2, **kwargs)


class MonthQuerySerializer(serializers.Serializer[Any]):
    month = MonthField()


def parse_month(request: Request) -> date:
    month: date = parse_input(MonthQuerySerializer, request.query_params)["month"]
    return month


def validate_payment_date(payment_date: date) -> None:
    validate_year(payment_date)
    if payment_date > get_active_account().get_current_date():
        raise serializers.ValidationError(
            f"date must not be in the future, got {payment_date}", code="future_payment_date"
        )
