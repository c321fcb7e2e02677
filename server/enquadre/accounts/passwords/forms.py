from typing import Any

from django import forms
from django.utils.translation import gettext_lazy as _

from enquadre.accounts.forms import PasswordFormField
from enquadre.accounts.models import Account
from enquadre.accounts.passwords.services import find_password_weakness, replace_password

WEAKNESS_MESSAGES = {
    "password_too_short": _("Use at least 10 characters."),
    "password_too_common": _("This password is too common. Choose one that is harder to guess."),
    "password_entirely_numeric": _("Use letters too, not only digits."),
    "password_too_similar": _("Choose a password that does not resemble your name or e-mail."),
}


class ResetRequestForm(forms.Form):
    email = forms.EmailField(
        label=_("E-mail"), max_length=254, widget=forms.EmailInput({"autocomplete": "username"})
    )


class NewPasswordForm(forms.Form):
    """Takes the place of Django's `SetPasswordForm`, whose `save` would leave the devices signed in."""

    new_password = PasswordFormField(
        label=_("New password"),
        help_text=_("At least 10 characters. A short sentence is easy to remember."),
        autocomplete="new-password",
    )
    repeated_password = PasswordFormField(label=_("Repeat the new password"), autocomplete="new-password")

    def __init__(self, user: Account, **kwargs: Any) -> None:
        super().__init__(**kwargs)
        self.account = user

    def clean_new_password(self) -> str:
        new_password: str = self.cleaned_data["new_password"]
        if code := find_password_weakness(self.account, new_password):
            raise forms.ValidationError(WEAKNESS_MESSAGES[code])
        return new_password

    def clean_repeated_password(self) -> str:
        repeated_password: str = self.cleaned_data["repeated_password"]
        if repeated_password != self.data.get("new_password"):
            raise forms.ValidationError(_("The two passwords are different."))
        return repeated_password

    def save(self) -> Account:
        replace_password(self.account, self.cleaned_data["new_password"])
        return self.account
