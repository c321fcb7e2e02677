from django.urls import path

from dev.nfse.views import show_invoices

urlpatterns = [path("dev/nfse", show_invoices)]
