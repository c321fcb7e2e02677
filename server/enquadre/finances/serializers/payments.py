from typing import Any

from rest_framework import serializers

from enquadre.core.serializers import AccountOwnedSerializer
from enquadre.finances.choices import PaymentMethod
from enquadre.finances.models import Payment
from enquadre.finances.serializers.entries import EntryCountSerializer
from enquadre.finances.serializers.fields import TotalField, validate_payment_date

MAX_PAYMENT_ENTRY_COUNT = 1000


class PaymentSerializer(serializers.ModelSerializer[Payment]):
    class Meta:
        model = Payment
        fields = ["id", "patient", "date", "method", "is_locked"]
        read_only_fields = ["id", "patient"]
        extra_kwargs = {"date": {"validators": [validate_payment_date]}}


class NewPaymentSerializer(AccountOwnedSerializer[Payment]):
    entry_ids = serializers.ListField(
        child=serializers.UUIDField(),
        min_length=1,
        max_length=MAX_PAYMENT_ENTRY_COUNT,
        required=False,
        write_only=True,
    )
    session = serializers.UUIDField(
        required=False, write_only=True, help_text="In place of `entry_ids`. A missing entry is created."
    )

    class Meta:
        model = Payment
        fields = ["id", "date", "method", "entry_ids", "session"]
        extra_kwargs = {"date": {"validators": [validate_payment_date]}}

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if ("entry_ids" in attrs) == ("session" in attrs):
            raise serializers.ValidationError({"entry_ids": "Give either entry_ids or session"})
        return attrs


class PatientPaymentSerializer(EntryCountSerializer):
    id = serializers.UUIDField()
    date = serializers.DateField()
    method = serializers.ChoiceField(PaymentMethod.choices)
    amount = TotalField()


class StatementQuerySerializer(serializers.Serializer[Any]):
    includes_whole_month = serializers.BooleanField(
        default=False, help_text="Adds the patient's other payments of the same month."
    )
