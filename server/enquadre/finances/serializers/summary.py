from typing import Any

from rest_framework import serializers

from enquadre.core.serializers import MoneyField
from enquadre.finances.serializers.entries import EntryCountSerializer
from enquadre.finances.serializers.fields import TotalField


class FinanceSummarySerializer(serializers.Serializer[Any]):
    received_amount = TotalField(help_text="Income whose payment date is in the month.")
    received_entry_count = serializers.IntegerField()
    receivable_amount = TotalField(help_text="All pending income, whatever its due date.")
    overdue_amount = TotalField(help_text="The part of the receivable that was due before today.")
    later_months_amount = TotalField(help_text="The part that is due after the month, and not overdue.")
    open_session_amount = TotalField(help_text="The month's open sessions with no entry and no package.")
    projected_amount = TotalField(help_text="Received, plus receivable, plus open sessions.")
    paid_expense_amount = TotalField()
    pending_expense_amount = TotalField(help_text="Pending expenses that are due by the month's end.")
    balance = TotalField(help_text="Received, minus paid expenses.")


class ProjectedSessionSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    patient = serializers.UUIDField()
    start = serializers.DateTimeField()
    price = MoneyField()


class PatientBalanceSerializer(EntryCountSerializer):
    patient = serializers.UUIDField(allow_null=True)
    owed_amount = TotalField()
    overdue_amount = TotalField()
