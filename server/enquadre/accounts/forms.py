from typing import Any, cast

from django import forms
from django.contrib.auth.forms import AuthenticationForm
from django.http import HttpRequest
from django.utils.translation import gettext_lazy as _
from rest_framework.exceptions import Throttled

from enquadre.accounts.models import MAX_PASSWORD_LENGTH
from enquadre.accounts.services import verify_credentials
from enquadre.core.errors import RequestError
from enquadre.core.rate_limits import get_client_ip

THROTTLED_MESSAGE = _("Too many attempts. Wait 15 minutes and try again.")


class PasswordFormField(forms.CharField):
    def __init__(self, *, autocomplete: str = "current-password", **kwargs: Any) -> None:
        widget = forms.PasswordInput(attrs={"autocomplete": autocomplete})
        super().__init__(max_length=MAX_PASSWORD_LENGTH, strip=False, widget=widget, **kwargs)


class SignInForm(AuthenticationForm):
    """Django's sign-in form, under the same rate limits as the app's sign-in."""

    username = forms.EmailField(label=_("E-mail"), widget=forms.EmailInput({"autocomplete": "username"}))
    password = PasswordFormField(label=_("Password"))

    error_messages = {**AuthenticationForm.error_messages, "invalid_login": _("Wrong e-mail or password.")}

    def clean(self) -> dict[str, Any]:
        if self.errors:
            return self.cleaned_data
        try:
            self.user_cache = verify_credentials(
                email=self.cleaned_data["username"],
                password=self.cleaned_data["password"],
                client_ip=get_client_ip(cast(HttpRequest, self.request)),
            )
        except Throttled as error:
            raise forms.ValidationError(THROTTLED_MESSAGE) from error
        except RequestError as error:
            raise self.get_invalid_login_error() from error
        self.confirm_login_allowed(self.user_cache)
        return self.cleaned_data
