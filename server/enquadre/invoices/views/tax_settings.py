from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from enquadre.accounts.permissions import HasPerformancePlan
from enquadre.core.invalidation import broadcast_invalidation
from enquadre.core.serializers import parse_input
from enquadre.core.views import AccountScopedView
from enquadre.invoices.cities import search_cities
from enquadre.invoices.models import TaxSettings
from enquadre.invoices.serializers.tax_settings import (
    CitySearchSerializer,
    CitySerializer,
    TaxSettingsSerializer,
)


class TaxSettingsView(AccountScopedView):
    permission_classes = [HasPerformancePlan]
    serializer_class = TaxSettingsSerializer

    def get(self, request: Request) -> Response:
        return Response(TaxSettingsSerializer(TaxSettings.objects.first() or TaxSettings()).data)

    def put(self, request: Request) -> Response:
        values = parse_input(TaxSettingsSerializer, request.data)
        tax_settings, _ = TaxSettings.objects.update_or_create(defaults=values)
        broadcast_invalidation("tax-settings")
        return Response(TaxSettingsSerializer(tax_settings).data)


class CitySearchView(AccountScopedView):
    permission_classes = [HasPerformancePlan]

    @extend_schema(parameters=[CitySearchSerializer], responses=CitySerializer(many=True))
    def get(self, request: Request) -> Response:
        """The 30 best matches among Brazil's municipalities."""
        search_text = parse_input(CitySearchSerializer, request.query_params)["search"]
        return Response(search_cities(search_text))
