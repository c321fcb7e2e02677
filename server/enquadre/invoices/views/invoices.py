from django.db import transaction
from django.http import HttpResponse
from drf_spectacular.utils import extend_schema
from rest_framework import mixins, status
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from enquadre.accounts.permissions import HasPerformancePlan
from enquadre.core.downloads import PDF_MEDIA_TYPE, build_download_response, describe_download
from enquadre.core.serializers import parse_input
from enquadre.core.views import AccountScopedViewSet
from enquadre.invoices.cancelling import request_cancellation
from enquadre.invoices.choices import InvoiceKind
from enquadre.invoices.drafts import build_drafts, find_missing_items
from enquadre.invoices.issuing import issue_documents, retry_document
from enquadre.invoices.models import Invoice
from enquadre.invoices.nfse.danfse import render_danfse
from enquadre.invoices.serializers.invoices import (
    InvoiceCancellationSerializer,
    InvoiceIssueSerializer,
    InvoiceOutcomeSerializer,
    InvoicePreviewSerializer,
    InvoiceSerializer,
    InvoiceSummarySerializer,
    IssuedInvoicesSerializer,
    PaymentSelectionSerializer,
)
from enquadre.invoices.states import build_state_conflict, report_outcome

XML_MEDIA_TYPE = "application/xml"


class InvoiceViewSet(mixins.RetrieveModelMixin, AccountScopedViewSet[Invoice]):
    """NFS-e and health receipts, newest first."""

    permission_classes = [HasPerformancePlan]
    queryset = Invoice.objects.defer("nfse_xml", "cancellation_xml", "request_xml")
    serializer_class = InvoiceSerializer

    @extend_schema(responses=InvoiceSummarySerializer)
    def list(self, request: Request) -> Response:
        rows = self.get_queryset().values(*InvoiceSummarySerializer.Meta.fields)
        return self.get_paginated_response(self.paginate_queryset(rows))

    @extend_schema(request=InvoiceIssueSerializer, responses={201: IssuedInvoicesSerializer})
    def create(self, request: Request) -> Response:
        """Issue the documents that the payments lack, and return only those."""
        invoices = issue_documents(**parse_input(InvoiceIssueSerializer, request.data))
        return Response(IssuedInvoicesSerializer({"invoices": invoices}).data, status=status.HTTP_201_CREATED)

    @extend_schema(request=PaymentSelectionSerializer, responses=InvoicePreviewSerializer)
    @action(detail=False, methods=["post"], url_path="preview")
    def preview_documents(self, request: Request) -> Response:
        """The documents of both kinds that the payments lack, and the data missing for them."""
        payment_ids = parse_input(PaymentSelectionSerializer, request.data)["payment_ids"]
        drafts, missing_items = [], []
        for kind in InvoiceKind:
            kind_drafts = build_drafts(payment_ids, kind=kind)
            drafts += kind_drafts
            missing_items += find_missing_items(kind_drafts, kind=kind)
        return Response(InvoicePreviewSerializer({"drafts": drafts, "missing_items": missing_items}).data)

    @extend_schema(request=None, responses={204: None})
    @action(detail=True, methods=["post"], url_path="retry")
    def retry_invoice(self, request: Request, pk: str) -> Response:
        retry_document(self.get_object())
        return Response(status=status.HTTP_204_NO_CONTENT)

    @extend_schema(request=InvoiceCancellationSerializer, responses={204: None})
    @action(detail=True, methods=["post"], url_path="cancel")
    @transaction.atomic
    def cancel_nfse(self, request: Request, pk: str) -> Response:
        invoice = self.get_locked_object()
        request_cancellation(invoice, **parse_input(InvoiceCancellationSerializer, request.data))
        return Response(status=status.HTTP_204_NO_CONTENT)

    @extend_schema(request=InvoiceOutcomeSerializer, responses={204: None})
    @action(detail=True, methods=["post"], url_path="outcome")
    @transaction.atomic
    def record_outcome(self, request: Request, pk: str) -> Response:
        """Record what happened to a receipt, or to an NFS-e that was issued elsewhere."""
        invoice = self.get_locked_object()
        report_outcome(invoice, parse_input(InvoiceOutcomeSerializer, request.data)["outcome"])
        return Response(status=status.HTTP_204_NO_CONTENT)

    @extend_schema(responses=describe_download(XML_MEDIA_TYPE))
    @action(detail=True, url_path="xml")
    def download_xml(self, request: Request, pk: str) -> HttpResponse:
        return build_download_response(self.get_invoice_with_xml().nfse_xml.encode(), XML_MEDIA_TYPE)

    @extend_schema(responses=describe_download(PDF_MEDIA_TYPE))
    @action(detail=True, url_path="pdf")
    def download_pdf(self, request: Request, pk: str) -> HttpResponse:
        return build_download_response(render_danfse(self.get_invoice_with_xml()), PDF_MEDIA_TYPE)

    def get_invoice_with_xml(self) -> Invoice:
        invoice = self.get_object()
        if not invoice.nfse_xml:
            raise build_state_conflict(invoice, action="download")
        return invoice
