from django.urls import path

from enquadre.account_data import pages, views

urlpatterns = [
    path("account-export", views.AccountExportView.as_view()),
    path("account-export/link", views.ExportLinkView.as_view()),
    path("account/deletion", views.AccountDeletionView.as_view()),
    path("patients/<uuid:patient_id>/data", views.PatientDataView.as_view()),
    path("my-data", pages.OverviewPage.as_view(), name="my-data"),
    path("my-data/sign-in", pages.SignInPage.as_view(), name="my-data-sign-in"),
    path("my-data/sign-out", pages.SignOutAction.as_view(), name="my-data-sign-out"),
    path("my-data/export", pages.StartExportAction.as_view(), name="my-data-export"),
    path("my-data/download", pages.DownloadExportAction.as_view(), name="my-data-download"),
    path("my-data/download/<token>", pages.ExportFileView.as_view(), name="export-file"),
    path("my-data/deletion", pages.DeletionPage.as_view(), name="my-data-deletion"),
    path("my-data/deletion/cancel", pages.CancelDeletionAction.as_view(), name="my-data-cancel-deletion"),
]
