from typing import Any

from django.db.models import Func, IntegerField, OuterRef, QuerySet, Subquery
from django.http import HttpResponse
from django.utils import timezone
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.serializers import BaseSerializer

from enquadre.core.account_scope import get_active_account
from enquadre.core.downloads import PDF_MEDIA_TYPE, build_download_response, describe_download
from enquadre.core.invalidation import broadcast_invalidation
from enquadre.core.pagination import NewestFirstPagination
from enquadre.core.serializers import parse_input
from enquadre.core.views import AccountScopedModelViewSet
from enquadre.supervision.models import Meeting, Opinion, SupervisionCase, SupervisionGroup
from enquadre.supervision.opinion_pdf import render_opinion_pdf
from enquadre.supervision.serializers import (
    MeetingQuerySerializer,
    MeetingSerializer,
    OpinionQuerySerializer,
    OpinionSerializer,
    SupervisionCaseSerializer,
    SupervisionGroupSerializer,
)

MAX_UPCOMING_MEETING_COUNT = 10

# A subquery counts only for the rows of one page; a join would group every case of the account.
OPINION_COUNT = Subquery(
    Opinion.objects.filter(case=OuterRef("pk")).values(
        count=Func("id", function="COUNT", output_field=IntegerField())
    )
)


class QuerysetOrderPagination(NewestFirstPagination):
    def get_ordering(self, request: Request, queryset: QuerySet[Any], view: Any) -> tuple[str, ...]:
        return tuple(str(field) for field in queryset.query.order_by)


class SupervisionCaseViewSet(AccountScopedModelViewSet[SupervisionCase]):
    """Cases, most recently written first. Deleting a case deletes its opinions."""

    queryset = SupervisionCase.objects.annotate(opinion_count=OPINION_COUNT).order_by(
        "-last_activity_at", "-id"
    )
    serializer_class = SupervisionCaseSerializer
    pagination_class = QuerysetOrderPagination

    def perform_update(self, serializer: BaseSerializer[SupervisionCase]) -> None:
        serializer.save(last_activity_at=timezone.now())
        self.invalidate_resource()

    def invalidate_resource(self) -> None:
        broadcast_invalidation("supervision-cases", "opinions")


@extend_schema_view(list=extend_schema(parameters=[OpinionQuerySerializer]))
class OpinionViewSet(AccountScopedModelViewSet[Opinion]):
    """Opinions, newest first. Those of one `case` are in chronological order."""

    queryset = Opinion.objects.select_related("case").defer("case__summary")
    serializer_class = OpinionSerializer
    pagination_class = QuerysetOrderPagination

    def filter_queryset(self, queryset: QuerySet[Opinion, Any]) -> QuerySet[Opinion, Any]:
        if filters := parse_input(OpinionQuerySerializer, self.request.query_params):
            return queryset.filter(**filters).order_by("date", "created_at")
        return queryset.order_by("-date", "-created_at")

    def perform_create(self, serializer: BaseSerializer[Opinion]) -> None:
        self.save_opinion(serializer)

    def perform_update(self, serializer: BaseSerializer[Opinion]) -> None:
        self.save_opinion(serializer)

    def save_opinion(self, serializer: BaseSerializer[Opinion]) -> None:
        opinion = serializer.save()
        SupervisionCase.objects.filter(id=opinion.case_id).update(last_activity_at=timezone.now())
        self.invalidate_resource()

    def invalidate_resource(self) -> None:
        broadcast_invalidation("opinions", "supervision-cases")

    @extend_schema(responses=describe_download(PDF_MEDIA_TYPE))
    @action(detail=True, url_path="pdf")
    def download_pdf(self, request: Request, pk: str) -> HttpResponse:
        return build_download_response(render_opinion_pdf(self.get_object()), PDF_MEDIA_TYPE)


class SupervisionGroupViewSet(AccountScopedModelViewSet[SupervisionGroup]):
    """Groups. The list is not paginated: names are encrypted, so the app sorts them."""

    queryset = SupervisionGroup.objects.all()
    serializer_class = SupervisionGroupSerializer
    pagination_class = None

    def invalidate_resource(self) -> None:
        broadcast_invalidation("supervision-groups", "meetings")


@extend_schema_view(list=extend_schema(parameters=[MeetingQuerySerializer]))
class MeetingViewSet(AccountScopedModelViewSet[Meeting]):
    """Meetings, latest date first."""

    queryset = Meeting.objects.order_by("-date", "-id")
    serializer_class = MeetingSerializer
    pagination_class = QuerysetOrderPagination

    def filter_queryset(self, queryset: QuerySet[Meeting, Any]) -> QuerySet[Meeting, Any]:
        return queryset.filter(**parse_input(MeetingQuerySerializer, self.request.query_params))

    @extend_schema(responses=MeetingSerializer(many=True))
    @action(detail=False, url_path="upcoming", pagination_class=None)
    def list_upcoming_meetings(self, request: Request) -> Response:
        """The first 10 meetings from the start of today, in the account's time zone."""
        account = get_active_account()
        meetings = self.get_queryset().filter(date__gte=account.get_day_start(account.get_current_date()))
        return Response(self.get_serializer(meetings.reverse()[:MAX_UPCOMING_MEETING_COUNT], many=True).data)
