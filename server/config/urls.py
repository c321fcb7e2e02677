from django.urls import include, path

from enquadre.accounts.admin import operator_site

urlpatterns = [
    path("", include("enquadre.accounts.urls")),
    path("", include("enquadre.patients.urls")),
    path("", include("enquadre.notifications.urls")),
    path("", include("enquadre.certificates.urls")),
    path("", include("enquadre.patient_import.urls")),
    path("", include("enquadre.supervision.urls")),
    path("", include("enquadre.reminders.urls")),
    path("", include("enquadre.finances.urls")),
    path("", include("enquadre.records.urls")),
    path("", include("enquadre.assessments.urls")),
    path("", include("enquadre.documents.urls")),
    path("", include("enquadre.recordings.urls")),
    path("", include("enquadre.invoices.urls")),
    path("", include("enquadre.agenda.urls")),
    path("", include("enquadre.calendar_sync.urls")),
    path("", include("enquadre.history.urls")),
    path("", include("enquadre.account_data.urls")),
    path("password/", include("enquadre.accounts.passwords.urls")),
    path("admin/", operator_site.urls),
]

handler400 = "enquadre.core.error_views.handle_bad_request"
handler403 = "enquadre.core.error_views.handle_permission_denied"
handler404 = "enquadre.core.error_views.handle_not_found"
handler500 = "enquadre.core.error_views.handle_server_error"
