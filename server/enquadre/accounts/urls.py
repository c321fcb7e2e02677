from django.urls import path

from enquadre.accounts.passwords.views import PasswordChangeView, PasswordResetView
from enquadre.accounts.views import AccountView, SignInView, SignOutView

urlpatterns = [
    path("auth/sign-in", SignInView.as_view()),
    path("auth/sign-out", SignOutView.as_view()),
    path("auth/password-reset", PasswordResetView.as_view()),
    path("account", AccountView.as_view()),
    path("account/password", PasswordChangeView.as_view()),
]
