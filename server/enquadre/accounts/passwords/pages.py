"""Django's password reset views, in the app's look."""

from typing import Any

from django.contrib.auth import views as auth_views
from django.http import HttpResponse
from django.shortcuts import redirect
from django.utils.translation import gettext as _
from rest_framework.exceptions import Throttled

from enquadre.accounts.forms import THROTTLED_MESSAGE
from enquadre.accounts.passwords.forms import NewPasswordForm, ResetRequestForm
from enquadre.accounts.passwords.links import request_password_reset
from enquadre.core.errors import ConflictError
from enquadre.core.pages import BrowserLanguagePage
from enquadre.core.rate_limits import get_client_ip


class ResetRequestPage(BrowserLanguagePage, auth_views.PasswordResetView):
    form_class = ResetRequestForm
    template_name = "accounts/reset_request.html"

    def form_valid(self, form: Any) -> HttpResponse:
        try:
            request_password_reset(email=form.cleaned_data["email"], client_ip=get_client_ip(self.request))
        except Throttled:
            form.add_error(None, THROTTLED_MESSAGE)
        except ConflictError:
            form.add_error(None, _("This server cannot send e-mail. Ask support for a new password."))
        return self.form_invalid(form) if form.errors else redirect(self.get_success_url())


class ResetRequestedPage(BrowserLanguagePage, auth_views.PasswordResetDoneView):
    template_name = "accounts/reset_requested.html"


class NewPasswordPage(BrowserLanguagePage, auth_views.PasswordResetConfirmView):
    form_class = NewPasswordForm
    template_name = "accounts/new_password.html"


class PasswordSavedPage(BrowserLanguagePage, auth_views.PasswordResetCompleteView):
    template_name = "accounts/password_saved.html"
