from typing import Any

from rest_framework import serializers

from enquadre.invoices.serializers.invoices import InvoiceSummarySerializer

RECIPIENT_ROLES = ["owner", "accountant"]


class WaitingReceiptFileSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField(source="receipt_file")
    year = serializers.IntegerField(source="receipt_file__year")
    receipt_count = serializers.IntegerField()


class ReceiptFileEmailSerializer(serializers.Serializer[Any]):
    email_id = serializers.UUIDField()
    role = serializers.ChoiceField(RECIPIENT_ROLES)


class ReceiptFileRecipientSerializer(serializers.Serializer[Any]):
    role = serializers.ChoiceField(RECIPIENT_ROLES)
    address = serializers.EmailField()


class ReceiptFileSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    year = serializers.IntegerField()
    filename = serializers.CharField()
    exported_at = serializers.DateTimeField(allow_null=True)
    receipts = InvoiceSummarySerializer(many=True)
    recipients = ReceiptFileRecipientSerializer(many=True)
