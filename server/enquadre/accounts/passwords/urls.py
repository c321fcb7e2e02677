from django.urls import path

from enquadre.accounts.passwords import pages

# Django's views redirect to these names.
urlpatterns = [
    path("reset", pages.ResetRequestPage.as_view(), name="password_reset"),
    path("requested", pages.ResetRequestedPage.as_view(), name="password_reset_done"),
    path("new/<uidb64>/<token>", pages.NewPasswordPage.as_view(), name="password_reset_confirm"),
    path("saved", pages.PasswordSavedPage.as_view(), name="password_reset_complete"),
]
