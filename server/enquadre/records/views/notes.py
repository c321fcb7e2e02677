from datetime import date

from django.db import transaction
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.serializers import BaseSerializer

from enquadre.core.serializers import PatientQuerySerializer, parse_input
from enquadre.core.views import RepeatableCreateMixin
from enquadre.records import queries, serializers
from enquadre.records.models import ProgressNote
from enquadre.records.notes import create_note, move_note
from enquadre.records.revisions import save_revision
from enquadre.records.views.pagination import NotePagination, RevisionPagination, build_revision_page


class NoteViewSet(RepeatableCreateMixin[ProgressNote]):
    """Progress notes. A note is corrected by a new revision or a move, and is never deleted."""

    queryset = ProgressNote.objects.all()
    serializer_class = serializers.ProgressNoteSerializer
    pagination_class = NotePagination

    @extend_schema(parameters=[PatientQuerySerializer])
    def list(self, request: Request) -> Response:
        filters = parse_input(PatientQuerySerializer, request.query_params)
        notes = self.paginate_queryset(self.get_queryset().filter(**filters).defer("transcript"))
        return self.get_paginated_response(self.get_serializer(notes, many=True).data)

    @extend_schema(responses=serializers.NoteWithTranscriptSerializer)
    def retrieve(self, request: Request, pk: str) -> Response:
        return Response(serializers.NoteWithTranscriptSerializer(self.get_object()).data)

    def perform_create(self, serializer: BaseSerializer[ProgressNote]) -> None:
        values = dict(serializer.validated_data)
        serializer.instance = create_note(note_id=values.pop("id"), **values)

    @extend_schema(request=serializers.NoteEditSerializer, responses={204: None})
    @transaction.atomic
    def update(self, request: Request, pk: str) -> Response:
        save_revision(self.get_locked_object(), **parse_input(serializers.NoteEditSerializer, request.data))
        self.invalidate_resource()
        return Response(status=status.HTTP_204_NO_CONTENT)

    @extend_schema(request=serializers.NoteMoveSerializer, responses={204: None})
    @action(detail=True, methods=["post"], url_path="move")
    @transaction.atomic
    def move_note(self, request: Request, pk: str) -> Response:
        """Move a note that was written in the wrong patient's record. It loses its session."""
        move_note(self.get_locked_object(), **parse_input(serializers.NoteMoveSerializer, request.data))
        return Response(status=status.HTTP_204_NO_CONTENT)

    @extend_schema(responses=serializers.NoteRevisionSerializer(many=True))
    @action(detail=True, url_path="revisions", pagination_class=RevisionPagination)
    def list_revisions(self, request: Request, pk: str) -> Response:
        """The revisions before the current one, newest first."""
        revisions = self.get_object().revisions.all()
        return build_revision_page(request, revisions, serializers.NoteRevisionSerializer)

    @extend_schema(request=serializers.NoteSearchSerializer, responses=serializers.NoteSearchPageSerializer)
    @action(detail=False, methods=["post"], url_path="search")
    def search_notes(self, request: Request) -> Response:
        """Search one patient's notes. It is a POST because URLs are logged, and the words are clinical."""
        search = parse_input(serializers.NoteSearchSerializer, request.data)
        notes, next_offset = queries.search_notes(
            patient_id=search["patient"], text=search["text"], offset=search["cursor"]
        )
        page = {"results": notes, "next_cursor": next_offset}
        return Response(serializers.NoteSearchPageSerializer(page).data)

    @extend_schema(parameters=[serializers.LastPlanQuerySerializer], responses=serializers.LastPlanSerializer)
    @action(detail=False, url_path="last-plan")
    def get_last_plan(self, request: Request) -> Response:
        """The note whose treatment plan the session follows."""
        session = parse_input(serializers.LastPlanQuerySerializer, request.query_params)["session"]
        note = queries.find_last_note_with_plan(session)
        return Response(serializers.LastPlanSerializer({"note": note}).data)

    @extend_schema(
        parameters=[serializers.SessionNoteQuerySerializer],
        responses=serializers.SessionNoteSerializer(many=True),
    )
    @action(detail=False, url_path="by-session", pagination_class=None)
    def list_session_notes(self, request: Request) -> Response:
        """The latest note of each session of a month. It holds only ids, so the app may store it."""
        month = parse_input(serializers.SessionNoteQuerySerializer, request.query_params)
        return Response(queries.list_session_notes(date(**month, day=1)))
