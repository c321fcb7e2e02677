from django import forms
from django.utils.translation import gettext_lazy as _
from rest_framework.exceptions import Throttled

from enquadre.accounts.forms import THROTTLED_MESSAGE, PasswordFormField
from enquadre.accounts.passwords.services import confirm_password
from enquadre.core.account_scope import get_active_account
from enquadre.core.errors import RequestError


class PasswordConfirmationForm(forms.Form):
    password = PasswordFormField(label=_("Confirm with your password"))

    def clean_password(self) -> None:
        try:
            confirm_password(get_active_account(), self.cleaned_data["password"])
        except Throttled as error:
            raise forms.ValidationError(THROTTLED_MESSAGE) from error
        except RequestError as error:
            raise forms.ValidationError(_("Wrong password.")) from error
