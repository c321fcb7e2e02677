from django.urls import path
from rest_framework.routers import SimpleRouter

from enquadre.invoices.views.invoices import InvoiceViewSet
from enquadre.invoices.views.payments import UncoveredPaymentViewSet
from enquadre.invoices.views.receipt_files import ReceiptFileViewSet
from enquadre.invoices.views.tax_settings import CitySearchView, TaxSettingsView

router = SimpleRouter(trailing_slash=False, use_regex_path=False)
router.register("invoices", InvoiceViewSet, basename="invoices")
router.register("receipt-files", ReceiptFileViewSet, basename="receipt-files")
router.register("uncovered-payments", UncoveredPaymentViewSet, basename="uncovered-payments")

urlpatterns = [
    path("cities", CitySearchView.as_view()),
    path("tax-settings", TaxSettingsView.as_view()),
    *router.urls,
]
