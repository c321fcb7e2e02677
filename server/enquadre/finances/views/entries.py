from typing import cast

from drf_spectacular.utils import extend_schema
from rest_framework import mixins
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.serializers import BaseSerializer

from enquadre.core.pagination import NewestFirstPagination
from enquadre.core.serializers import PatientQuerySerializer, parse_input
from enquadre.core.views import PartialUpdateMixin, RepeatableCreateMixin, RepeatableDestroyMixin
from enquadre.finances.entries import create_entry, delete_entry, update_entry
from enquadre.finances.models import FinanceEntry
from enquadre.finances.queries import (
    get_month_entries,
    get_receivable_entries,
    lock_entries,
)
from enquadre.finances.resources import publish_finance_changes
from enquadre.finances.serializers.entries import (
    FinanceEntrySerializer,
    select_entry_values,
    serialize_entries,
    serialize_entry_values,
)
from enquadre.finances.serializers.fields import MonthQuerySerializer, parse_month


class DueDatePagination(NewestFirstPagination):
    page_size = 50
    ordering = ("due_date", "created_at", "id")


class FinanceEntryViewSet(
    mixins.RetrieveModelMixin,
    RepeatableCreateMixin[FinanceEntry],
    PartialUpdateMixin[FinanceEntry],
    RepeatableDestroyMixin[FinanceEntry],
):
    queryset = FinanceEntry.objects.all()
    serializer_class = FinanceEntrySerializer
    pagination_class = None

    @extend_schema(parameters=[MonthQuerySerializer])
    def list(self, request: Request) -> Response:
        """The entries settled in `month`, the pending ones due in it, and earlier pending expenses."""
        return Response(serialize_entries(get_month_entries(parse_month(request))))

    @extend_schema(responses=FinanceEntrySerializer(many=True))
    @action(detail=False, url_path="receivable", pagination_class=DueDatePagination)
    def list_receivable_entries(self, request: Request) -> Response:
        """All pending income, by due date."""
        rows = self.paginate_queryset(select_entry_values(get_receivable_entries()))
        return self.get_paginated_response(serialize_entry_values(rows or []))

    @extend_schema(parameters=[PatientQuerySerializer], responses=FinanceEntrySerializer(many=True))
    @action(detail=False, url_path="owed")
    def list_owed_entries(self, request: Request) -> Response:
        """The pending income of one patient."""
        filters = parse_input(PatientQuerySerializer, request.query_params)
        return Response(serialize_entries(get_receivable_entries().filter(**filters)))

    def perform_create(self, serializer: BaseSerializer[FinanceEntry]) -> None:
        serializer.instance = create_entry(**serializer.validated_data)
        publish_finance_changes()

    def perform_update(self, serializer: BaseSerializer[FinanceEntry]) -> None:
        update_entry(cast(FinanceEntry, serializer.instance), serializer.validated_data)
        publish_finance_changes()

    def perform_destroy(self, row: FinanceEntry) -> None:
        for entry in lock_entries(self.get_queryset().filter(id=row.id)):
            delete_entry(entry)
        publish_finance_changes()
