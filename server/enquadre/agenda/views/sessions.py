from datetime import timedelta

from django.db import transaction
from django.db.models import Count, F, Min
from django.utils import timezone
from drf_spectacular.utils import extend_schema
from rest_framework import mixins, status
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.serializers import BaseSerializer

from enquadre.agenda import session_services
from enquadre.agenda.serializers.sessions import (
    DateRangeSerializer,
    SessionEditSerializer,
    SessionIdsSerializer,
    SessionSerializer,
    StatusChangeSerializer,
    UnresolvedSessionsSerializer,
    UpcomingSummarySerializer,
    serialize_sessions,
)
from enquadre.core.account_scope import get_active_account
from enquadre.core.serializers import parse_input
from enquadre.core.views import RepeatableCreateMixin
from enquadre.scheduling.models import Session
from enquadre.scheduling.queries import get_future_sessions, lock_sessions
from enquadre.scheduling.statuses import OPEN_STATUSES, SessionStatus

MAX_UNRESOLVED_SESSION_COUNT = 100


def lock_requested_sessions(request: Request) -> list[Session]:
    session_ids = parse_input(SessionIdsSerializer, request.data)["session_ids"]
    return lock_sessions(Session.objects.filter(id__in=session_ids))


class SessionViewSet(mixins.RetrieveModelMixin, RepeatableCreateMixin[Session]):
    """Sessions. Days are cut in the account's time zone."""

    queryset = Session.objects.all()
    serializer_class = SessionSerializer
    pagination_class = None

    @extend_schema(parameters=[DateRangeSerializer])
    def list(self, request: Request) -> Response:
        date_range = parse_input(DateRangeSerializer, request.query_params)
        account = get_active_account()
        sessions = self.get_queryset().filter(
            start__gte=account.get_day_start(date_range["start_date"]),
            start__lt=account.get_day_start(date_range["end_date"] + timedelta(days=1)),
        )
        return Response(serialize_sessions(sessions.order_by("start")))

    def perform_create(self, serializer: BaseSerializer[Session]) -> None:
        serializer.instance = session_services.create_session(serializer.validated_data)

    @extend_schema(request=SessionEditSerializer)
    @transaction.atomic
    def partial_update(self, request: Request, pk: str) -> Response:
        session = self.get_locked_object()
        values = parse_input(SessionEditSerializer, request.data, partial=True)
        includes_following = values.pop("includes_following", False)
        session_services.edit_session(session, values, includes_following=includes_following)
        return Response(SessionSerializer(session).data)

    @extend_schema(request=StatusChangeSerializer, responses={204: None})
    @action(detail=True, methods=["post"], url_path="status")
    @transaction.atomic
    def change_status(self, request: Request, pk: str) -> Response:
        session = self.get_locked_object()
        change = parse_input(StatusChangeSerializer, request.data)
        session_services.change_session_status(session, SessionStatus(change["status"]))
        if change["status"] == SessionStatus.CANCELLED and change.get("includes_following"):
            session_services.end_series_after(session)
        return Response(status=status.HTTP_204_NO_CONTENT)

    @extend_schema(request=SessionIdsSerializer, responses={204: None})
    @action(detail=False, methods=["post"], url_path="cancel")
    @transaction.atomic
    def cancel_sessions(self, request: Request) -> Response:
        """Cancel the open sessions among `session_ids`."""
        session_services.cancel_open_sessions(lock_requested_sessions(request))
        return Response(status=status.HTTP_204_NO_CONTENT)

    @extend_schema(request=SessionIdsSerializer, responses={204: None})
    @action(detail=False, methods=["post"], url_path="reopen")
    @transaction.atomic
    def reopen_sessions(self, request: Request) -> Response:
        """Undo done, missed or cancelled for each of `session_ids`."""
        session_services.reopen_sessions(lock_requested_sessions(request))
        return Response(status=status.HTTP_204_NO_CONTENT)

    @extend_schema(responses=UnresolvedSessionsSerializer)
    @action(detail=False, url_path="unresolved")
    def list_unresolved_sessions(self, request: Request) -> Response:
        """The latest 100 sessions that have ended and are still open."""
        current_time = timezone.now()
        started_sessions = self.get_queryset().filter(status__in=OPEN_STATUSES, start__lt=current_time)
        sessions = started_sessions.filter(
            start__lte=current_time - F("duration_minutes") * timedelta(minutes=1)
        )
        latest_sessions = serialize_sessions(sessions.order_by("-start")[:MAX_UNRESOLVED_SESSION_COUNT])
        return Response({"total_count": sessions.count(), "sessions": latest_sessions})

    @extend_schema(responses=UpcomingSummarySerializer(many=True))
    @action(detail=False, url_path="upcoming")
    def list_upcoming_summaries(self, request: Request) -> Response:
        """The next start and the number of future sessions of each patient who has any."""
        summaries = (
            get_future_sessions()
            .values("patient")
            .annotate(next_start=Min("start"), session_count=Count("*"))
        )
        return Response([*summaries])
