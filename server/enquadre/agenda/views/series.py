from django.db import transaction
from drf_spectacular.utils import extend_schema
from rest_framework import mixins
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.serializers import BaseSerializer

from enquadre.agenda.preview import build_schedule_preview
from enquadre.agenda.serializers.series import (
    HolidayQuerySerializer,
    HolidaySerializer,
    SchedulePreviewQuerySerializer,
    SchedulePreviewSerializer,
    SeriesRenewalSerializer,
    SeriesSerializer,
)
from enquadre.agenda.session_services import create_series, set_series_renewal
from enquadre.core.serializers import parse_input
from enquadre.core.views import AccountScopedView, RepeatableCreateMixin
from enquadre.scheduling.models import Series
from enquadre.scheduling.national_holidays import get_holidays


class SeriesViewSet(mixins.RetrieveModelMixin, RepeatableCreateMixin[Series]):
    """Creating a series creates its sessions. The first one has the series' id."""

    queryset = Series.objects.all()
    serializer_class = SeriesSerializer

    def perform_create(self, serializer: BaseSerializer[Series]) -> None:
        serializer.instance = create_series(serializer.validated_data)

    @extend_schema(request=SeriesRenewalSerializer)
    @action(detail=True, methods=["post"], url_path="renewal")
    @transaction.atomic
    def set_renewal(self, request: Request, pk: str) -> Response:
        series = self.get_locked_object()
        set_series_renewal(series, **parse_input(SeriesRenewalSerializer, request.data))
        return Response(SeriesSerializer(series).data)


class SchedulePreviewView(AccountScopedView):
    @extend_schema(parameters=[SchedulePreviewQuerySerializer], responses=SchedulePreviewSerializer)
    def get(self, request: Request) -> Response:
        """What a session or series would overlap, and the holidays that it would fall on."""
        preview = build_schedule_preview(**parse_input(SchedulePreviewQuerySerializer, request.query_params))
        return Response(SchedulePreviewSerializer(preview).data)


class HolidayListView(AccountScopedView):
    @extend_schema(parameters=[HolidayQuerySerializer], responses=HolidaySerializer(many=True))
    def get(self, request: Request) -> Response:
        """National holidays, with Carnaval and Corpus Christi as optional days."""
        holidays = get_holidays(**parse_input(HolidayQuerySerializer, request.query_params))
        return Response([holidays[day] for day in sorted(holidays)])
