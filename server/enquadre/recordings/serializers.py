from typing import Any

from rest_framework import serializers

from enquadre.core.serializers import AccountOwnedSerializer
from enquadre.recordings.models import MAX_BYTE_COUNT, MAX_DURATION_SECONDS, Recording, RecordingFailure
from enquadre.records.models import MAX_TEXT_LENGTH
from enquadre.scheduling.models import Session


class SummarySerializer(serializers.Serializer[Any]):
    complaint = serializers.CharField(allow_blank=True, max_length=MAX_TEXT_LENGTH)
    content = serializers.CharField(allow_blank=True, max_length=MAX_TEXT_LENGTH)
    observations = serializers.CharField(allow_blank=True, max_length=MAX_TEXT_LENGTH)
    plan = serializers.CharField(allow_blank=True, max_length=MAX_TEXT_LENGTH)

    def validate(self, attrs: dict[str, str]) -> dict[str, str]:
        if not any(attrs.values()):
            raise serializers.ValidationError({"complaint": "One field must have text"}, code="note_empty")
        return attrs


class RecordingSerializer(AccountOwnedSerializer[Recording]):
    byte_count = serializers.IntegerField(min_value=1)
    cut_seconds = serializers.IntegerField(
        min_value=1, max_value=MAX_DURATION_SECONDS, required=False, allow_null=True
    )
    failure_reason = serializers.ChoiceField(RecordingFailure.choices, allow_blank=True, read_only=True)
    summary = SummarySerializer(allow_null=True, read_only=True)

    class Meta:
        model = Recording
        read_only_fields = [
            "state",
            "received_byte_count",
            "duration_seconds",
            "next_attempt_at",
            "transcript",
            "note",
        ]
        fields = [
            "id",
            "session",
            "language",
            "byte_count",
            "cut_seconds",
            "failure_reason",
            "summary",
            *read_only_fields,
        ]

    def validate_session(self, session: Session) -> Session:
        if session.patient.recording_consent_date is None:
            raise serializers.ValidationError(
                f"patient={session.patient_id} has no recording_consent_date", code="consent_required"
            )
        return session

    def validate_byte_count(self, byte_count: int) -> int:
        if byte_count > MAX_BYTE_COUNT:
            raise serializers.ValidationError(
                f"byte_count must be at most {MAX_BYTE_COUNT}, got {byte_count}", code="audio_too_large"
            )
        return byte_count


class RecordingStatusSerializer(serializers.ModelSerializer[Recording]):
    """Holds no clinical text, so the app stores it for use offline."""

    failure_reason = serializers.ChoiceField(RecordingFailure.choices, allow_blank=True)
    patient = serializers.UUIDField()
    session_start = serializers.DateTimeField()

    class Meta:
        model = Recording
        fields = ["id", "session", "patient", "session_start", "state", "failure_reason", "duration_seconds"]


class RecordingOverviewSerializer(serializers.Serializer[Any]):
    is_transcription_available = serializers.BooleanField()
    recordings = RecordingStatusSerializer(many=True)
