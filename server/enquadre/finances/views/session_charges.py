from django.db import transaction
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response

from enquadre.core.serializers import parse_input
from enquadre.core.views import RepeatableDestroyMixin
from enquadre.finances.models import FinanceEntry
from enquadre.finances.resources import publish_finance_changes
from enquadre.finances.serializers.entries import serialize_entries
from enquadre.finances.serializers.packages import PackageSerializer
from enquadre.finances.serializers.session_charges import NewSessionChargesSerializer, SessionChargeSerializer
from enquadre.finances.session_charges import charge_sessions, find_session_package, waive_session_charge
from enquadre.scheduling.models import Session
from enquadre.scheduling.queries import lock_sessions


class SessionChargeViewSet(RepeatableDestroyMixin[Session]):
    """A session's entry or package use, by the session's id. Deleting it never removes received money."""

    queryset = Session.objects.all()
    serializer_class = SessionChargeSerializer

    def retrieve(self, request: Request, pk: str) -> Response:
        session = self.get_object()
        if entries := serialize_entries(FinanceEntry.objects.filter(session=session)):
            return Response({"entry": entries[0], "package": None})
        package = find_session_package(session)
        return Response({"entry": None, "package": package and PackageSerializer(package).data})

    @extend_schema(request=NewSessionChargesSerializer, responses={204: None})
    @transaction.atomic
    def create(self, request: Request) -> Response:
        """Charge each session that has no charge. An open session is charged in advance."""
        session_ids = parse_input(NewSessionChargesSerializer, request.data)["session_ids"]
        charge_sessions(lock_sessions(self.get_queryset().filter(id__in=session_ids)))
        publish_finance_changes()
        return Response(status=status.HTTP_204_NO_CONTENT)

    def perform_destroy(self, row: Session) -> None:
        waive_session_charge(self.get_locked_object())
        publish_finance_changes()
