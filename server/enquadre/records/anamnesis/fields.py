"""The kinds of question. Each is optional unless it is declared with `required=True`."""

from typing import Any

from django import forms
from django.core.validators import MaxLengthValidator
from django.db import models
from django.utils.translation import gettext_lazy as _
from django_stubs_ext import StrPromise
from rest_framework import serializers

from enquadre.core.serializers import PhoneField

MAX_SHORT_ANSWER_LENGTH = 200
MAX_LONG_ANSWER_LENGTH = 5000


class ShortAnswerField(forms.CharField):
    max_answer_length = MAX_SHORT_ANSWER_LENGTH
    default_error_messages = {
        "required": _("Please answer this one. A few words are enough."),
        "max_length": _("Use at most %(limit_value)d characters; this has %(show_value)d."),
    }

    def __init__(self, label: StrPromise, *, required: bool = False) -> None:
        # With `max_length`, the browser would silently cut the end of a paste.
        super().__init__(
            label=label, required=required, validators=[MaxLengthValidator(self.max_answer_length)]
        )


class LongAnswerField(ShortAnswerField):
    max_answer_length = MAX_LONG_ANSWER_LENGTH
    widget = forms.Textarea(attrs={"rows": 3})

    def to_python(self, value: Any) -> str:
        return str(super().to_python(value)).replace("\r\n", "\n")


class PhoneAnswerField(ShortAnswerField):
    """Keeps the number as it was typed."""

    widget = forms.TelInput()

    def validate(self, value: str) -> None:
        try:
            PhoneField(allow_blank=True).run_validation(value)
        except serializers.ValidationError as error:
            message = _("Enter the area code and number. Outside Brazil, start with + and the country code.")
            raise forms.ValidationError(message, code="invalid_phone") from error


class RiskAnswer(models.TextChoices):
    NEVER = "never", _("No, never")
    PAST = "past", _("Yes, in the past")
    RECENT = "recent", _("Yes, in recent weeks")
    DEFERRED = "deferred", _("I would rather talk about it in the session")


class RiskField(forms.ChoiceField):
    widget = forms.RadioSelect

    def __init__(self, label: StrPromise) -> None:
        super().__init__(label=label, required=False, choices=RiskAnswer.choices)
