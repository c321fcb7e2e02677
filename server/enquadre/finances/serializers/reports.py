from typing import Any

from rest_framework import serializers

from enquadre.core.serializers import AccountOwnedSerializer
from enquadre.finances.choices import Category
from enquadre.finances.models import ReportDelivery
from enquadre.finances.serializers.fields import MonthField, TotalField


class ReportDeliverySerializer(AccountOwnedSerializer[ReportDelivery]):
    month = MonthField()

    class Meta:
        model = ReportDelivery
        fields = ["id", "month", "recipient", "outcome", "created_at"]
        read_only_fields = ["recipient", "outcome"]


class CategoryTotalSerializer(serializers.Serializer[Any]):
    category = serializers.ChoiceField(Category.choices)
    amount = TotalField()


class ReportTotalsSerializer(serializers.Serializer[Any]):
    income_categories = CategoryTotalSerializer(many=True)
    expense_categories = CategoryTotalSerializer(many=True)
    income_amount = TotalField()
    expense_amount = TotalField()
    balance = TotalField()


class FinanceReportSerializer(serializers.Serializer[Any]):
    totals = ReportTotalsSerializer()
    patient_ids = serializers.ListField(child=serializers.UUIDField())
    last_delivery = ReportDeliverySerializer(allow_null=True)
