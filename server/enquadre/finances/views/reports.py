from django.http import HttpResponse
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.serializers import BaseSerializer

from enquadre.core.downloads import CSV_MEDIA_TYPE, PDF_MEDIA_TYPE, build_download_response, describe_download
from enquadre.core.invalidation import broadcast_invalidation
from enquadre.core.views import AccountScopedView, RepeatableCreateMixin
from enquadre.finances.models import ReportDelivery
from enquadre.finances.report_files import render_report_csv, render_report_pdf
from enquadre.finances.report_mail import deliver_report
from enquadre.finances.reports import compute_report_totals, list_reported_patient_ids
from enquadre.finances.serializers.fields import MonthQuerySerializer, parse_month
from enquadre.finances.serializers.reports import FinanceReportSerializer, ReportDeliverySerializer


class FinanceReportView(AccountScopedView):
    @extend_schema(parameters=[MonthQuerySerializer], responses=FinanceReportSerializer)
    def get(self, request: Request) -> Response:
        """The report's totals, the patients that it names, and its latest delivery to the accountant."""
        month = parse_month(request)
        delivery = ReportDelivery.objects.filter(month=month).order_by("created_at").last()
        return Response(
            {
                "totals": compute_report_totals(month),
                "patient_ids": list_reported_patient_ids(month),
                "last_delivery": delivery and ReportDeliverySerializer(delivery).data,
            }
        )


class ReportCsvView(AccountScopedView):
    @extend_schema(parameters=[MonthQuerySerializer], responses=describe_download(CSV_MEDIA_TYPE))
    def get(self, request: Request) -> HttpResponse:
        return build_download_response(render_report_csv(parse_month(request)), CSV_MEDIA_TYPE)


class ReportPdfView(AccountScopedView):
    @extend_schema(parameters=[MonthQuerySerializer], responses=describe_download(PDF_MEDIA_TYPE))
    def get(self, request: Request) -> HttpResponse:
        return build_download_response(render_report_pdf(parse_month(request)), PDF_MEDIA_TYPE)


class ReportDeliveryViewSet(RepeatableCreateMixin[ReportDelivery]):
    """Creating a delivery e-mails the month's report to the accountant, and returns the outcome."""

    queryset = ReportDelivery.objects.all()
    serializer_class = ReportDeliverySerializer

    def perform_create(self, serializer: BaseSerializer[ReportDelivery]) -> None:
        values = serializer.validated_data
        serializer.instance = deliver_report(delivery_id=values["id"], month=values["month"])
        broadcast_invalidation("finance-reports")
