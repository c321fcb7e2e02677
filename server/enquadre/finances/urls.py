from django.urls import path
from rest_framework.routers import SimpleRouter

from enquadre.finances.views import reports, summary
from enquadre.finances.views.entries import FinanceEntryViewSet
from enquadre.finances.views.finance_settings import FinanceSettingsView
from enquadre.finances.views.packages import PackageViewSet
from enquadre.finances.views.payments import PaymentViewSet
from enquadre.finances.views.session_charges import SessionChargeViewSet

router = SimpleRouter(trailing_slash=False, use_regex_path=False)
router.register("finance-entries", FinanceEntryViewSet, basename="finance-entries")
router.register("packages", PackageViewSet, basename="packages")
router.register("payments", PaymentViewSet, basename="payments")
router.register("report-deliveries", reports.ReportDeliveryViewSet, basename="report-deliveries")
router.register("session-charges", SessionChargeViewSet, basename="session-charges")

urlpatterns = [
    path("finance-reports", reports.FinanceReportView.as_view()),
    path("finance-reports/csv", reports.ReportCsvView.as_view()),
    path("finance-reports/pdf", reports.ReportPdfView.as_view()),
    path("finance-settings", FinanceSettingsView.as_view()),
    path("finance-summary", summary.FinanceSummaryView.as_view()),
    path("finance-summary/patients", summary.PatientBalanceListView.as_view()),
    path("finance-summary/sessions", summary.ProjectedSessionListView.as_view()),
    *router.urls,
]
