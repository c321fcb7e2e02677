from rest_framework.request import Request
from rest_framework.response import Response

from enquadre.core.views import PartialUpdateMixin, RepeatableCreateMixin
from enquadre.patients.models import Patient
from enquadre.patients.serializers import PatientSerializer


class PatientViewSet(RepeatableCreateMixin[Patient], PartialUpdateMixin[Patient]):
    """The list is not paginated: the app keeps all of it for offline search."""

    queryset = Patient.objects.all()
    serializer_class = PatientSerializer
    pagination_class = None

    def list(self, request: Request) -> Response:
        # values() skips building a model and running a serializer for each row.
        return Response(list(self.get_queryset().values(*PatientSerializer.Meta.fields)))
