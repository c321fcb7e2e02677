from typing import Any

from django.db import transaction
from drf_spectacular.utils import extend_schema
from rest_framework import serializers, status
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from enquadre.agenda import patient_services
from enquadre.core.serializers import MoneyField, parse_input
from enquadre.core.views import AccountScopedViewSet
from enquadre.patients.models import Patient


class ArchiveSerializer(serializers.Serializer[Any]):
    cancels_future_sessions = serializers.BooleanField()


class RepriceSerializer(serializers.Serializer[Any]):
    price = MoneyField()


class PatientAgendaViewSet(AccountScopedViewSet[Patient]):
    """Patient actions that also change the patient's sessions."""

    queryset = Patient.objects.all()

    @extend_schema(request=ArchiveSerializer, responses={204: None})
    @action(detail=True, methods=["post"], url_path="archive")
    @transaction.atomic
    def archive_patient(self, request: Request, pk: str) -> Response:
        patient_services.archive_patient(
            self.get_locked_object(), **parse_input(ArchiveSerializer, request.data)
        )
        return Response(status=status.HTTP_204_NO_CONTENT)

    @extend_schema(request=None, responses={204: None})
    @action(detail=True, methods=["post"], url_path="restore")
    def restore_patient(self, request: Request, pk: str) -> Response:
        patient_services.restore_patient(self.get_object())
        return Response(status=status.HTTP_204_NO_CONTENT)

    @extend_schema(request=RepriceSerializer, responses={204: None})
    @action(detail=True, methods=["post"], url_path="reprice")
    @transaction.atomic
    def reprice_future_sessions(self, request: Request, pk: str) -> Response:
        patient_services.reprice_future_sessions(
            self.get_object(), **parse_input(RepriceSerializer, request.data)
        )
        return Response(status=status.HTTP_204_NO_CONTENT)
