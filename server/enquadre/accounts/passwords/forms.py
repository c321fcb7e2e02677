from django import forms
from django.contrib.auth.forms import PasswordResetForm, SetPasswordForm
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


class ResetRequestForm(PasswordResetForm):
    email = forms.EmailField(
        label=_("E-mail"), max_length=254, widget=forms.EmailInput({"autocomplete": "username"})
    )


# SetPasswordForm is generic only in django-stubs.
class NewPasswordForm(SetPasswordForm):  # type: ignore[type-arg]
    new_password1 = PasswordFormField(
        label=_("New password"),
        help_text=_("At least 10 characters. A short sentence is easy to remember."),
        autocomplete="new-password",
    )
    new_password2 = PasswordFormField(label=_("Repeat the new password"), autocomplete="new-password")

    error_messages = {"password_mismatch": _("The two passwords are different.")}

    def validate_password_for_user(self, user: Account, password_field_name: str = "") -> None:
        # Django's own messages name model fields, and appear under the second input.
        new_password = self.cleaned_data.get("new_password1")
        if new_password and (code := find_password_weakness(user, new_password)):
            self.add_error("new_password1", WEAKNESS_MESSAGES[code])

    def save(self, commit: bool = True) -> Account:
        account: Account = self.user
        replace_password(account, self.cleaned_data["new_password1"])
        return account
