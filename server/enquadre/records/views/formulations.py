from django.db import transaction
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from enquadre.core.serializers import parse_input
from enquadre.core.views import AccountScopedViewSet
from enquadre.patients.models import Patient
from enquadre.records.models import FormulationRevision
from enquadre.records.queries import get_formulation
from enquadre.records.revisions import save_revision
from enquadre.records.serializers import FormulationEditSerializer, FormulationSerializer
from enquadre.records.views.pagination import RevisionPagination, build_revision_page


class FormulationViewSet(AccountScopedViewSet[Patient]):
    """A patient's formulation, addressed by the patient's id. Until it is written, it is blank revision 0."""

    queryset = Patient.objects.only("id")
    serializer_class = FormulationSerializer
    pagination_class = RevisionPagination

    def retrieve(self, request: Request, pk: str) -> Response:
        return Response(FormulationSerializer(get_formulation(self.get_object())).data)

    @extend_schema(request=FormulationEditSerializer, responses={204: None})
    @transaction.atomic
    def update(self, request: Request, pk: str) -> Response:
        formulation = get_formulation(self.get_locked_object())
        save_revision(formulation, **parse_input(FormulationEditSerializer, request.data))
        self.invalidate_resource()
        return Response(status=status.HTTP_204_NO_CONTENT)

    @extend_schema(responses=FormulationSerializer(many=True))
    @action(detail=True, url_path="revisions")
    def list_revisions(self, request: Request, pk: str) -> Response:
        """The revisions before the current one, newest first."""
        revisions = FormulationRevision.objects.filter(formulation__patient=self.get_object())
        return build_revision_page(request, revisions, FormulationSerializer)
