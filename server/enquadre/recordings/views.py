from datetime import timedelta
from typing import Any

from django.db import transaction
from django.db.models import F, Q
from django.utils import timezone
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework import mixins, serializers
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from enquadre.core.serializers import parse_input
from enquadre.core.views import RepeatableCreateMixin, RepeatableDestroyMixin
from enquadre.recordings import review
from enquadre.recordings.inference import Summary, get_transcriber
from enquadre.recordings.models import OPEN_STATES, Recording, RecordingState
from enquadre.recordings.serializers import (
    RecordingOverviewSerializer,
    RecordingSerializer,
    RecordingStatusSerializer,
    SummarySerializer,
)
from enquadre.recordings.states import delete_recording
from enquadre.recordings.uploads import InvalidAudioError, append_audio

DISCARDED_DISPLAY_PERIOD = timedelta(days=30)
MAX_OVERVIEW_ROW_COUNT = 200


class AudioQuerySerializer(serializers.Serializer[Any]):
    offset = serializers.IntegerField(min_value=0, default=0, help_text="Position of the body in the file.")


class RecordingViewSet(
    mixins.RetrieveModelMixin, RepeatableCreateMixin[Recording], RepeatableDestroyMixin[Recording]
):
    """Session recordings. Deleting one discards its audio and draft, and keeps its state."""

    queryset = Recording.objects.all()
    serializer_class = RecordingSerializer

    def perform_destroy(self, row: Recording) -> None:
        review.discard_recording(self.get_locked_object())

    @extend_schema(responses=RecordingOverviewSerializer)
    @action(detail=False, url_path="overview")
    def get_overview(self, request: Request) -> Response:
        """The newest recordings that are in progress, await review or were recently discarded."""
        is_recently_discarded = Q(
            state=RecordingState.DISCARDED, created_at__gte=timezone.now() - DISCARDED_DISPLAY_PERIOD
        )
        recordings = (
            self.get_queryset()
            .filter(Q(state__in=OPEN_STATES) | is_recently_discarded)
            .annotate(patient=F("session__patient"), session_start=F("session__start"))
            .order_by("-created_at")
            .values(*RecordingStatusSerializer.Meta.fields)
        )
        return Response(
            {
                "is_transcription_available": get_transcriber().is_available(),
                "recordings": list(recordings[:MAX_OVERVIEW_ROW_COUNT]),
            }
        )

    @extend_schema(
        parameters=[AudioQuerySerializer], request={"application/octet-stream": OpenApiTypes.BINARY}
    )
    @action(detail=True, methods=["put"], url_path="audio")
    def upload_audio(self, request: Request, pk: str) -> Response:
        """Store the whole ADTS, WebM or WAV file, or its next part. Resume at `received_byte_count`."""
        byte_offset = parse_input(AudioQuerySerializer, request.query_params)["offset"]
        byte_count = int(request.META.get("CONTENT_LENGTH") or 0)
        with transaction.atomic():
            recording = self.get_locked_object()
            try:
                append_audio(recording, request, byte_offset=byte_offset, byte_count=byte_count)
                return Response(self.get_serializer(recording).data)
            except InvalidAudioError as error:
                delete_recording(recording)
                refusal = error
        # Raising inside the transaction would roll the deletion back.
        raise refusal

    @extend_schema(request=SummarySerializer)
    @action(detail=True, methods=["post"], url_path="approval")
    @transaction.atomic
    def approve_summary(self, request: Request, pk: str) -> Response:
        """Save the four fields and the transcript as one progress note."""
        recording = self.get_locked_object()
        review.approve_summary(recording, Summary(**parse_input(SummarySerializer, request.data)))
        return Response(self.get_serializer(recording).data)

    @extend_schema(request=None)
    @action(detail=True, methods=["post"], url_path="summary-retry")
    @transaction.atomic
    def retry_summary(self, request: Request, pk: str) -> Response:
        """Summarize the stored transcript again, after a failure."""
        recording = self.get_locked_object()
        review.retry_summary(recording)
        return Response(self.get_serializer(recording).data)
