from typing import cast

from django.http import HttpResponse
from drf_spectacular.utils import extend_schema
from rest_framework.decorators import action
from rest_framework.exceptions import NotFound
from rest_framework.generics import get_object_or_404
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.serializers import BaseSerializer

from enquadre.core.downloads import PDF_MEDIA_TYPE, build_download_response, describe_download
from enquadre.core.pagination import NewestFirstPagination
from enquadre.core.serializers import PatientQuerySerializer, parse_input
from enquadre.core.views import PartialUpdateMixin, RepeatableCreateMixin, RepeatableDestroyMixin
from enquadre.finances.models import Payment
from enquadre.finances.months import get_month_range
from enquadre.finances.payments import settle_entries, undo_payment, update_payment
from enquadre.finances.queries import add_entry_totals
from enquadre.finances.resources import publish_finance_changes
from enquadre.finances.serializers.entries import FinanceEntrySerializer, serialize_entries
from enquadre.finances.serializers.payments import (
    NewPaymentSerializer,
    PatientPaymentSerializer,
    PaymentSerializer,
    StatementQuerySerializer,
)
from enquadre.finances.session_charges import settle_session
from enquadre.finances.statements import render_statement_pdf
from enquadre.scheduling.models import Session


class PaymentDatePagination(NewestFirstPagination):
    ordering = ("-date", "-created_at", "-id")


class PaymentViewSet(
    RepeatableCreateMixin[Payment], PartialUpdateMixin[Payment], RepeatableDestroyMixin[Payment]
):
    """Creating a payment settles entries. Deleting it makes them pending again."""

    queryset = Payment.objects.all()
    pagination_class = PaymentDatePagination

    def get_serializer_class(self) -> type[BaseSerializer[Payment]]:
        return NewPaymentSerializer if self.action == "create" else PaymentSerializer

    @extend_schema(parameters=[PatientQuerySerializer], responses=PatientPaymentSerializer(many=True))
    def list(self, request: Request) -> Response:
        """The payments of one patient, newest first."""
        payments = self.get_queryset().filter(**parse_input(PatientQuerySerializer, request.query_params))
        rows = self.paginate_queryset(payments.values("id", "date", "method"))
        return self.get_paginated_response(add_entry_totals(rows or []))

    @extend_schema(responses=FinanceEntrySerializer(many=True))
    @action(detail=True, url_path="entries", pagination_class=None)
    def list_entries(self, request: Request, pk: str) -> Response:
        """The entries that the payment settled."""
        return Response(serialize_entries(self.get_object().entries.all()))

    @extend_schema(parameters=[StatementQuerySerializer], responses=describe_download(PDF_MEDIA_TYPE))
    @action(detail=True, url_path="statement")
    def download_statement(self, request: Request, pk: str) -> HttpResponse:
        """The patient's statement for reimbursement."""
        payment = self.get_object()
        if payment.patient is None:
            raise NotFound(f"payment={payment.id} has no patient")
        payments = [payment]
        if parse_input(StatementQuerySerializer, request.query_params)["includes_whole_month"]:
            month_range = get_month_range(payment.date.replace(day=1))
            payments = [*self.get_queryset().filter(patient=payment.patient, date__range=month_range)]
        return build_download_response(render_statement_pdf(payment.patient, payments), PDF_MEDIA_TYPE)

    def perform_create(self, serializer: BaseSerializer[Payment]) -> None:
        values = dict(serializer.validated_data)
        if session_id := values.pop("session", None):
            session = get_object_or_404(Session.objects.select_for_update(no_key=True), id=session_id)
            serializer.instance = settle_session(session, values)
        else:
            serializer.instance = settle_entries(values.pop("entry_ids"), values)
        publish_finance_changes()

    def perform_update(self, serializer: BaseSerializer[Payment]) -> None:
        update_payment(cast(Payment, serializer.instance), serializer.validated_data)
        publish_finance_changes()

    def perform_destroy(self, row: Payment) -> None:
        undo_payment(row.id)
        publish_finance_changes()
