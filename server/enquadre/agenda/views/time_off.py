from rest_framework.request import Request
from rest_framework.response import Response

from enquadre.agenda.serializers.sessions import TimeOffSerializer
from enquadre.core.account_scope import get_active_account
from enquadre.core.views import RepeatableCreateMixin, RepeatableDestroyMixin
from enquadre.scheduling.models import TimeOff


class TimeOffViewSet(RepeatableCreateMixin[TimeOff], RepeatableDestroyMixin[TimeOff]):
    """Time off affects later series renewals. `POST /sessions/cancel` cancels the existing sessions."""

    queryset = TimeOff.objects.all()
    serializer_class = TimeOffSerializer
    pagination_class = None

    def list(self, request: Request) -> Response:
        """The periods that have not ended."""
        periods = self.get_queryset().filter(end_date__gte=get_active_account().get_current_date())
        return Response(self.get_serializer(periods.order_by("start_date"), many=True).data)
