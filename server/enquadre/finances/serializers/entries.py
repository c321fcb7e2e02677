from collections.abc import Iterable
from typing import Any

from django.db.models import F, QuerySet
from rest_framework import serializers

from enquadre.core.serializers import AccountOwnedSerializer, MoneyField
from enquadre.core.validators import validate_year
from enquadre.finances.choices import (
    CATEGORIES_BY_TYPE,
    SETTLED_STATUSES,
    Category,
    EntryStatus,
    EntryType,
    PaymentMethod,
)
from enquadre.finances.models import FinanceEntry
from enquadre.finances.serializers.fields import validate_payment_date
from enquadre.scheduling.statuses import SessionStatus

OWN_FIELDS = [
    "id",
    "type",
    "amount",
    "due_date",
    "category",
    "description",
    "method",
    "patient",
    "session",
    "package",
    "installment_number",
]


class EntryCountSerializer(serializers.Serializer[Any]):
    entry_count = serializers.IntegerField()
    categories = serializers.ListField(
        child=serializers.ChoiceField(Category.choices), help_text="The entries' distinct categories."
    )


class EntryPaymentSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField(help_text="Ignored when the entry already has a payment.")
    date = serializers.DateField(validators=[validate_payment_date])
    method = serializers.ChoiceField(PaymentMethod.choices)
    is_locked = serializers.BooleanField(read_only=True)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        # In a PATCH, DRF makes the fields of a nested serializer optional too.
        if missing_names := {"id", "date", "method"} - attrs.keys():
            raise serializers.ValidationError(
                {name: f"{name} is required" for name in sorted(missing_names)}, code="required"
            )
        return attrs


class FinanceEntrySerializer(AccountOwnedSerializer[FinanceEntry]):
    amount = MoneyField()
    payment = EntryPaymentSerializer(allow_null=True, help_text="Null while the entry is pending.")
    status = serializers.ChoiceField(EntryStatus.choices, read_only=True)
    session_start = serializers.DateTimeField(source="session.start", read_only=True, allow_null=True)
    session_status = serializers.ChoiceField(
        SessionStatus.choices, source="session.status", read_only=True, allow_null=True
    )
    installment_count = serializers.IntegerField(
        source="package.installment_count", read_only=True, allow_null=True
    )

    class Meta:
        model = FinanceEntry
        fields = [*OWN_FIELDS, "payment", "status", "session_start", "session_status", "installment_count"]
        read_only_fields = ["session", "package", "installment_number"]
        extra_kwargs = {"due_date": {"validators": [validate_year]}}

    def validate_type(self, entry_type: str) -> str:
        if self.instance is not None and entry_type != self.instance.type:
            raise serializers.ValidationError(f"type cannot change to {entry_type}")
        return entry_type

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        entry_type = attrs["type"] if self.instance is None else self.instance.type
        if "category" in attrs and attrs["category"] not in CATEGORIES_BY_TYPE[entry_type]:
            raise serializers.ValidationError({"category": f"category does not apply to type={entry_type}"})
        if entry_type == EntryType.EXPENSE and attrs.get("patient") is not None:
            raise serializers.ValidationError({"patient": "patient must be null for an expense"})
        return attrs


def select_entry_values(entries: QuerySet[FinanceEntry]) -> QuerySet[FinanceEntry, Any]:
    rows: QuerySet[FinanceEntry, Any] = entries.values(
        *OWN_FIELDS,
        "payment",
        "payment__date",
        "payment__method",
        "payment__has_nfse",
        "payment__has_health_receipt",
        session_start=F("session__start"),
        session_status=F("session__status"),
        installment_count=F("package__installment_count"),
    )
    return rows


def serialize_entry_values(rows: Iterable[dict[str, Any]]) -> list[dict[str, Any]]:
    return [_nest_payment(row) for row in rows]


def serialize_entries(entries: QuerySet[FinanceEntry]) -> list[dict[str, Any]]:
    """Return what `FinanceEntrySerializer(many=True)` would, without building a model for each row."""
    return serialize_entry_values(select_entry_values(entries))


def _nest_payment(row: dict[str, Any]) -> dict[str, Any]:
    payment = {
        "id": row["payment"],
        "date": row.pop("payment__date"),
        "method": row.pop("payment__method"),
        "is_locked": any([row.pop("payment__has_nfse"), row.pop("payment__has_health_receipt")]),
    }
    if row["payment"] is None:
        return row | {"status": EntryStatus.PENDING}
    return row | {"status": SETTLED_STATUSES[row["type"]], "payment": payment}
