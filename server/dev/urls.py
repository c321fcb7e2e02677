from django.urls import include, path
from django.views.generic import TemplateView

from dev.certificates import download_certificate
from dev.links import ExpireLinksView
from dev.views import CreateAccountView, RunScansView

urlpatterns = [
    path("dev", TemplateView.as_view(template_name="dev/index.html")),
    path("dev/accounts", CreateAccountView.as_view()),
    path("dev/certificate.pfx", download_certificate),
    path("dev/patients/<uuid:patient_id>/expire-links", ExpireLinksView.as_view()),
    path("dev/scans", RunScansView.as_view()),
    path("", include("dev.google_calendar.urls")),
    path("", include("dev.mail.urls")),
    path("", include("dev.nfse.urls")),
    path("", include("dev.whatsapp.urls")),
    path("", include("config.urls")),
]
