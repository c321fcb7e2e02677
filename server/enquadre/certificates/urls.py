from django.urls import path

from enquadre.certificates.views import CertificateView

urlpatterns = [path("certificate", CertificateView.as_view())]
