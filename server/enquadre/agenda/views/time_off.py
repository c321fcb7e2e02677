from enquadre.agenda.serializers.sessions import TimeOffSerializer
from enquadre.core.views import RepeatableCreateMixin, RepeatableDestroyMixin
from enquadre.scheduling.models import TimeOff


class TimeOffViewSet(RepeatableCreateMixin[TimeOff], RepeatableDestroyMixin[TimeOff]):
    """Time off affects later series renewals. `POST /sessions/cancel` cancels the existing sessions."""

    queryset = TimeOff.objects.all()
    serializer_class = TimeOffSerializer
