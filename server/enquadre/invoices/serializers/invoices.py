from typing import Any

from rest_framework import serializers

from enquadre.finances.serializers.entries import EntryCountSerializer
from enquadre.finances.serializers.fields import TotalField
from enquadre.invoices.choices import CancellationReason, InvoiceKind
from enquadre.invoices.drafts import Draft, MissingItem, Requirement
from enquadre.invoices.models import Invoice
from enquadre.invoices.payments import MAX_PAYMENT_COUNT
from enquadre.invoices.states import REPORTED_OUTCOMES

MAX_CANCELLATION_NOTE_LENGTH = 200


class InvoiceSummarySerializer(serializers.ModelSerializer[Invoice]):
    class Meta:
        model = Invoice
        fields = [
            "id",
            "kind",
            "state",
            "is_external",
            "number",
            "payer_name",
            "patient_name",
            "amount",
            "date",
            "error_reason",
            "receipt_file",
            "created_at",
        ]


class InvoiceSerializer(serializers.ModelSerializer[Invoice]):
    class Meta:
        model = Invoice
        fields = [
            *InvoiceSummarySerializer.Meta.fields,
            "payments",
            "payer_cpf",
            "patient",
            "patient_cpf",
            "description",
            "access_key",
            "error_detail",
            "cancellation_reason",
            "cancellation_note",
        ]


class UncoveredPaymentSerializer(EntryCountSerializer):
    id = serializers.UUIDField()
    patient = serializers.UUIDField(allow_null=True)
    date = serializers.DateField()
    has_nfse = serializers.BooleanField()
    has_health_receipt = serializers.BooleanField()
    amount = TotalField()


class UncoveredPaymentFilterSerializer(serializers.Serializer[Any]):
    kind = serializers.ChoiceField(
        InvoiceKind.choices, required=False, help_text="The document that is lacking. The default is either."
    )


class PaymentSelectionSerializer(serializers.Serializer[Any]):
    payment_ids = serializers.ListField(child=serializers.UUIDField(), max_length=MAX_PAYMENT_COUNT)


class InvoiceIssueSerializer(PaymentSelectionSerializer):
    kinds = serializers.ListField(
        child=serializers.ChoiceField(InvoiceKind.choices), min_length=1, max_length=len(InvoiceKind)
    )
    is_external = serializers.BooleanField(
        required=False, help_text="Only records that the documents were issued elsewhere."
    )


class IssuedInvoicesSerializer(serializers.Serializer[Any]):
    invoices = InvoiceSummarySerializer(many=True)


class InvoiceDraftSerializer(serializers.Serializer[Draft]):
    kind = serializers.ChoiceField(InvoiceKind.choices, source="invoice.kind")
    payer_name = serializers.CharField(source="invoice.payer_name")
    patient_name = serializers.CharField(source="invoice.patient_name")
    amount = TotalField(source="invoice.amount")
    date = serializers.DateField(source="invoice.date")
    payment_count = serializers.SerializerMethodField()

    def get_payment_count(self, draft: Draft) -> int:
        return len(draft.payments)


class InvoiceMissingItemSerializer(serializers.Serializer[MissingItem]):
    kind = serializers.ChoiceField(InvoiceKind.choices)
    requirement = serializers.ChoiceField(Requirement.choices)
    patient_id = serializers.UUIDField(allow_null=True)
    person_name = serializers.CharField()
    payment_ids = serializers.ListField(child=serializers.UUIDField())


class InvoicePreviewSerializer(serializers.Serializer[Any]):
    drafts = InvoiceDraftSerializer(many=True)
    missing_items = InvoiceMissingItemSerializer(many=True)


class InvoiceOutcomeSerializer(serializers.Serializer[Any]):
    outcome = serializers.ChoiceField(list(REPORTED_OUTCOMES))


class InvoiceCancellationSerializer(serializers.Serializer[Any]):
    reason = serializers.ChoiceField(CancellationReason.choices)
    note = serializers.CharField(max_length=MAX_CANCELLATION_NOTE_LENGTH, required=False, allow_blank=True)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if attrs["reason"] == CancellationReason.OTHER and not attrs.get("note"):
            raise serializers.ValidationError({"note": "note is required with reason=other"}, code="required")
        return attrs
