from django.db import transaction
from django.db.models import Count
from django.http import HttpResponse
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from enquadre.accounts.permissions import HasPerformancePlan
from enquadre.core.downloads import CSV_MEDIA_TYPE, build_download_response, describe_download
from enquadre.core.serializers import parse_input
from enquadre.core.views import AccountScopedViewSet
from enquadre.invoices import receipt_files
from enquadre.invoices.choices import InvoiceState
from enquadre.invoices.models import Invoice, ReceiptFile
from enquadre.invoices.serializers.invoices import InvoiceSummarySerializer
from enquadre.invoices.serializers.receipt_files import (
    ReceiptFileEmailSerializer,
    ReceiptFileSerializer,
    WaitingReceiptFileSerializer,
)


class ReceiptFileViewSet(AccountScopedViewSet[ReceiptFile]):
    """Files to import into Receita Saúde."""

    permission_classes = [HasPerformancePlan]
    queryset = ReceiptFile.objects.all()
    serializer_class = ReceiptFileSerializer
    pagination_class = None

    @extend_schema(responses=WaitingReceiptFileSerializer)
    def list(self, request: Request) -> Response:
        """The files that have receipts waiting for import, oldest first."""
        files = (
            Invoice.objects.filter(state=InvoiceState.QUEUED, receipt_file__isnull=False)
            .values("receipt_file", "receipt_file__year")
            .annotate(receipt_count=Count("*"))
            .order_by("receipt_file__created_at")
        )
        return Response(WaitingReceiptFileSerializer(files, many=True).data)

    def retrieve(self, request: Request, pk: str) -> Response:
        file = self.get_object()
        recipients = receipt_files.list_recipients()
        return Response(
            {
                "id": file.id,
                "year": file.year,
                "filename": receipt_files.get_filename(file),
                "exported_at": file.exported_at,
                "receipts": [*receipt_files.get_receipts(file).values(*InvoiceSummarySerializer.Meta.fields)],
                "recipients": [{"role": role, "address": address} for role, address in recipients.items()],
            }
        )

    @extend_schema(request=None, responses=describe_download(CSV_MEDIA_TYPE))
    @action(detail=True, methods=["post"], url_path="export")
    def export_file(self, request: Request, pk: str) -> HttpResponse:
        return build_download_response(receipt_files.export_receipt_file(self.get_object()), CSV_MEDIA_TYPE)

    @extend_schema(request=ReceiptFileEmailSerializer, responses={204: None})
    @action(detail=True, methods=["post"], url_path="email")
    @transaction.atomic
    def email_file(self, request: Request, pk: str) -> Response:
        file = self.get_locked_object()
        receipt_files.email_receipt_file(file, **parse_input(ReceiptFileEmailSerializer, request.data))
        return Response(status=status.HTTP_204_NO_CONTENT)

    @extend_schema(request=None, responses={204: None})
    @action(detail=True, methods=["post"], url_path="confirm-import")
    def confirm_import(self, request: Request, pk: str) -> Response:
        receipt_files.confirm_import(self.get_object())
        return Response(status=status.HTTP_204_NO_CONTENT)
