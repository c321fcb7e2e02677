from django.db.models import Q, Sum
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from enquadre.core.account_scope import get_active_account
from enquadre.core.views import AccountScopedView
from enquadre.finances.queries import ENTRY_COUNT_AGGREGATES, find_projected_sessions, get_receivable_entries
from enquadre.finances.serializers.fields import MonthQuerySerializer, parse_month
from enquadre.finances.serializers.summary import (
    FinanceSummarySerializer,
    PatientBalanceSerializer,
    ProjectedSessionSerializer,
)
from enquadre.finances.summary import ZERO, compute_month_summary


class FinanceSummaryView(AccountScopedView):
    @extend_schema(parameters=[MonthQuerySerializer], responses=FinanceSummarySerializer)
    def get(self, request: Request) -> Response:
        """The figures of the monthly cards."""
        return Response(compute_month_summary(parse_month(request)))


class ProjectedSessionListView(AccountScopedView):
    @extend_schema(parameters=[MonthQuerySerializer], responses=ProjectedSessionSerializer(many=True))
    def get(self, request: Request) -> Response:
        """The open sessions that the month's projection counts, in start order."""
        return Response(find_projected_sessions(parse_month(request), field_names=["id"]))


class PatientBalanceListView(AccountScopedView):
    @extend_schema(responses=PatientBalanceSerializer(many=True))
    def get(self, request: Request) -> Response:
        """The receivable of each patient who owes anything, most overdue first."""
        is_overdue = Q(due_date__lt=get_active_account().get_current_date())
        balances = (
            get_receivable_entries()
            .values("patient")
            .annotate(
                owed_amount=Sum("amount"),
                overdue_amount=Sum("amount", filter=is_overdue, default=ZERO),
                **ENTRY_COUNT_AGGREGATES,
            )
        )
        return Response(list(balances.order_by("-overdue_amount", "-owed_amount", "patient")))
