from typing import Any

from drf_spectacular.utils import PolymorphicProxySerializer
from rest_framework import serializers

from enquadre.core.serializers import MoneyField, PatientQuerySerializer
from enquadre.documents.models import Template
from enquadre.history.timeline import Position
from enquadre.records.models import RecordEventKind
from enquadre.scheduling.statuses import SessionStatus


def format_cursor(position: Position) -> str:
    return f"{position.occurred_at.isoformat()},{position.id}"


class HistoryQuerySerializer(PatientQuerySerializer):
    cursor = serializers.CharField(required=False, max_length=100)

    def validate_cursor(self, cursor: str) -> Position:
        instant, _, event_id = cursor.partition(",")
        return Position(
            serializers.DateTimeField().run_validation(instant),
            serializers.UUIDField().run_validation(event_id),
        )


class EventSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField(help_text="The id of the session, note, document or other row.")
    occurred_at = serializers.DateTimeField()


class SessionEventSerializer(EventSerializer):
    event_kind = serializers.ChoiceField(["session"])
    detail = serializers.ChoiceField(SessionStatus.choices)


class NoteEventSerializer(EventSerializer):
    event_kind = serializers.ChoiceField(["note"])
    detail = serializers.DateField(help_text="The clinical date.")


class RecordEventSerializer(EventSerializer):
    event_kind = serializers.ChoiceField(["anamnesis_sent", "anamnesis_answered", *RecordEventKind.values])


class AssessmentEventSerializer(EventSerializer):
    event_kind = serializers.ChoiceField(["assessment"])
    detail = serializers.CharField(help_text="The scale's short name.")


class DocumentEventSerializer(EventSerializer):
    event_kind = serializers.ChoiceField(["document_sent", "document_signed", "document_declined"])
    detail = serializers.ChoiceField(Template.choices)


class PaymentEventSerializer(EventSerializer):
    event_kind = serializers.ChoiceField(["payment"])
    detail = MoneyField(help_text="The amount received.")


class HistoryPageSerializer(serializers.Serializer[Any]):
    results = PolymorphicProxySerializer(
        "HistoryEvent", serializers=EventSerializer.__subclasses__(), resource_type_field_name=None, many=True
    )
    next_cursor = serializers.CharField(allow_null=True)
