from typing import Any

from rest_framework import serializers

from enquadre.core.serializers import PatientQuerySerializer
from enquadre.core.validators import MAX_YEAR, MIN_YEAR, validate_year
from enquadre.patients.models import Patient
from enquadre.records.models import MAX_TEXT_LENGTH, NOTE_TEXT_FIELDS
from enquadre.scheduling.models import Session

MAX_SEARCH_LENGTH = 200
MAX_SEARCH_OFFSET = 1_000_000


class RevisionSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField(read_only=True)
    revision_id = serializers.UUIDField(read_only=True)
    revision_number = serializers.IntegerField(read_only=True)
    updated_at = serializers.DateTimeField(read_only=True)


class EditSerializer(serializers.Serializer[Any]):
    revision_id = serializers.UUIDField(help_text="A new id. Repeating the request changes nothing.")
    base_revision_id = serializers.UUIDField(
        help_text="The edited revision. 412 unless it is the current one."
    )


class NoteTextSerializer(serializers.Serializer[Any]):
    clinical_date = serializers.DateField(validators=[validate_year])
    complaint = serializers.CharField(allow_blank=True, max_length=MAX_TEXT_LENGTH)
    content = serializers.CharField(allow_blank=True, max_length=MAX_TEXT_LENGTH)
    observations = serializers.CharField(allow_blank=True, max_length=MAX_TEXT_LENGTH)
    plan = serializers.CharField(allow_blank=True, max_length=MAX_TEXT_LENGTH)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if not any(attrs[name] for name in NOTE_TEXT_FIELDS):
            raise serializers.ValidationError(
                {"complaint": f"One of {NOTE_TEXT_FIELDS} must have text"}, code="note_empty"
            )
        return attrs


class NoteRevisionSerializer(RevisionSerializer, NoteTextSerializer):
    pass


class NoteEditSerializer(EditSerializer, NoteTextSerializer):
    conflicting_text = NoteTextSerializer(required=False)


class ProgressNoteSerializer(NoteRevisionSerializer):
    id = serializers.UUIDField()
    patient = serializers.PrimaryKeyRelatedField(queryset=Patient.objects.all())
    session = serializers.PrimaryKeyRelatedField(
        queryset=Session.objects.all(), allow_null=True, required=False
    )
    is_closing = serializers.BooleanField(required=False)
    ai_generated = serializers.BooleanField(read_only=True)
    created_at = serializers.DateTimeField(read_only=True)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        session = attrs.get("session")
        if session and session.patient_id != attrs["patient"].id:
            raise serializers.ValidationError(
                {"session": f"session={session.id} belongs to another patient"}, code="does_not_exist"
            )
        return super().validate(attrs)


class NoteWithTranscriptSerializer(ProgressNoteSerializer):
    transcript = serializers.CharField(read_only=True)


class NoteMoveSerializer(serializers.Serializer[Any]):
    patient = serializers.PrimaryKeyRelatedField(queryset=Patient.objects.all())


class NoteSearchSerializer(PatientQuerySerializer):
    text = serializers.CharField(max_length=MAX_SEARCH_LENGTH)
    cursor = serializers.IntegerField(min_value=0, max_value=MAX_SEARCH_OFFSET, default=0)


class NoteSearchPageSerializer(serializers.Serializer[Any]):
    results = ProgressNoteSerializer(many=True)
    next_cursor = serializers.CharField(allow_null=True)


class LastPlanQuerySerializer(serializers.Serializer[Any]):
    session = serializers.PrimaryKeyRelatedField(queryset=Session.objects.all())


class LastPlanSerializer(serializers.Serializer[Any]):
    note = ProgressNoteSerializer(allow_null=True)


class SessionNoteQuerySerializer(serializers.Serializer[Any]):
    year = serializers.IntegerField(min_value=MIN_YEAR, max_value=MAX_YEAR)
    month = serializers.IntegerField(min_value=1, max_value=12)


class SessionNoteSerializer(serializers.Serializer[Any]):
    session = serializers.UUIDField()
    note = serializers.UUIDField()


class FormulationTextSerializer(serializers.Serializer[Any]):
    body = serializers.CharField(max_length=MAX_TEXT_LENGTH)


class FormulationSerializer(RevisionSerializer, FormulationTextSerializer):
    pass


class FormulationEditSerializer(EditSerializer, FormulationTextSerializer):
    conflicting_text = FormulationTextSerializer(required=False)
