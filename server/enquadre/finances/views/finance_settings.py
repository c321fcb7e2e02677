from rest_framework.request import Request
from rest_framework.response import Response

from enquadre.core.invalidation import broadcast_invalidation
from enquadre.core.serializers import parse_input
from enquadre.core.views import AccountScopedView
from enquadre.finances.models import FinanceSettings
from enquadre.finances.serializers.finance_settings import FinanceSettingsSerializer


class FinanceSettingsView(AccountScopedView):
    """The Pix key and the accountant's address."""

    serializer_class = FinanceSettingsSerializer

    def get(self, request: Request) -> Response:
        return Response(FinanceSettingsSerializer(FinanceSettings.objects.first() or FinanceSettings()).data)

    def put(self, request: Request) -> Response:
        values = parse_input(FinanceSettingsSerializer, request.data)
        finance_settings, _ = FinanceSettings.objects.update_or_create(defaults=values)
        broadcast_invalidation("finance-settings")
        return Response(FinanceSettingsSerializer(finance_settings).data)
