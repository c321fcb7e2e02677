from django.db import transaction
from drf_spectacular.utils import extend_schema
from rest_framework import mixins
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.serializers import BaseSerializer

from enquadre.core.serializers import parse_input
from enquadre.core.views import RepeatableCreateMixin, RepeatableDestroyMixin
from enquadre.finances import packages
from enquadre.finances.models import OPEN_PACKAGE_CONDITION, Package
from enquadre.finances.queries import get_open_packages
from enquadre.finances.resources import publish_finance_changes
from enquadre.finances.serializers.entries import FinanceEntrySerializer, serialize_entries
from enquadre.finances.serializers.packages import PackageClosingSerializer, PackageSerializer


class PackageViewSet(
    mixins.RetrieveModelMixin, RepeatableCreateMixin[Package], RepeatableDestroyMixin[Package]
):
    """Creating a package creates its monthly installments."""

    queryset = Package.objects.all()
    serializer_class = PackageSerializer

    @extend_schema(responses=PackageSerializer(many=True))
    @action(detail=False, url_path="open", pagination_class=None)
    def list_open_packages(self, request: Request) -> Response:
        """The packages with sessions left, oldest first."""
        return Response(list(get_open_packages().values(*PackageSerializer.Meta.fields)))

    @extend_schema(responses=PackageSerializer(many=True))
    @action(detail=False, url_path="finished")
    def list_finished_packages(self, request: Request) -> Response:
        """The packages that are used up or were closed early, newest first."""
        rows = self.get_queryset().exclude(OPEN_PACKAGE_CONDITION).values(*PackageSerializer.Meta.fields)
        return self.get_paginated_response(self.paginate_queryset(rows))

    @extend_schema(responses=FinanceEntrySerializer(many=True))
    @action(detail=True, url_path="entries", pagination_class=None)
    def list_entries(self, request: Request, pk: str) -> Response:
        """The installments, and the balance of a package that was closed early."""
        return Response(serialize_entries(self.get_object().entries.order_by("due_date")))

    @extend_schema(request=PackageClosingSerializer)
    @action(detail=True, methods=["post"], url_path="close")
    @transaction.atomic
    def close_package(self, request: Request, pk: str) -> Response:
        """End the package early. One entry of `owed_amount` replaces its pending installments."""
        package = self.get_locked_object()
        packages.close_package(package, **parse_input(PackageClosingSerializer, request.data))
        publish_finance_changes()
        return Response(PackageSerializer(package).data)

    def perform_create(self, serializer: BaseSerializer[Package]) -> None:
        serializer.instance = packages.create_package(serializer.validated_data)
        publish_finance_changes()

    def perform_destroy(self, row: Package) -> None:
        packages.delete_package(self.get_locked_object())
        publish_finance_changes()
