from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from enquadre.accounts.permissions import HasPerformancePlan
from enquadre.core.pagination import NewestFirstPagination
from enquadre.core.serializers import parse_input
from enquadre.core.views import AccountScopedViewSet
from enquadre.finances.models import Payment
from enquadre.finances.queries import add_entry_totals
from enquadre.invoices.choices import InvoiceKind
from enquadre.invoices.payments import MAX_PAYMENT_COUNT, get_uncovered_payments
from enquadre.invoices.serializers.invoices import (
    PaymentSelectionSerializer,
    UncoveredPaymentFilterSerializer,
    UncoveredPaymentSerializer,
)

LATEST_FIRST = ("-date", "-id")


class LatestPaymentFirstPagination(NewestFirstPagination):
    ordering = LATEST_FIRST


def filter_payments(request: Request) -> QuerySet[Payment]:
    kind = parse_input(UncoveredPaymentFilterSerializer, request.query_params).get("kind")
    return get_uncovered_payments([kind] if kind else InvoiceKind.values)


@extend_schema(parameters=[UncoveredPaymentFilterSerializer])
class UncoveredPaymentViewSet(AccountScopedViewSet[Payment]):
    """Received income that lacks an NFS-e or a health receipt."""

    permission_classes = [HasPerformancePlan]
    queryset = Payment.objects.all()
    serializer_class = UncoveredPaymentSerializer
    pagination_class = LatestPaymentFirstPagination

    def list(self, request: Request) -> Response:
        payments = filter_payments(request).values("id", "patient", "date", "has_nfse", "has_health_receipt")
        return self.get_paginated_response(add_entry_totals(self.paginate_queryset(payments) or []))

    @extend_schema(responses=PaymentSelectionSerializer)
    @action(detail=False, url_path="ids")
    def list_ids(self, request: Request) -> Response:
        """The ids of the latest 5,000, which is the most that one request can issue."""
        payment_ids = filter_payments(request).order_by(*LATEST_FIRST).values_list("id", flat=True)
        return Response({"payment_ids": [*payment_ids[:MAX_PAYMENT_COUNT]]})
