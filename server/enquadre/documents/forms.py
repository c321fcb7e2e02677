from django import forms
from django.http import QueryDict
from django.utils.text import slugify
from django.utils.translation import gettext as _
from django.utils.translation import gettext_lazy

from enquadre.core.text import remove_accents
from enquadre.documents.models import Document


class SignatureForm(forms.Form):
    # Set by the button that declines.
    is_declined = forms.BooleanField(required=False)
    signer_name = forms.CharField(
        max_length=120,
        widget=forms.TextInput(attrs={"autocomplete": "name", "autocapitalize": "words"}),
        error_messages={"required": gettext_lazy("Type your full name.")},
    )
    recording_answer = forms.ChoiceField(
        choices=[("yes", gettext_lazy("I authorise")), ("no", gettext_lazy("I do not authorise"))],
        widget=forms.RadioSelect,
        error_messages={"required": gettext_lazy("Choose whether you authorise the recording.")},
    )

    def __init__(self, data: QueryDict | None, *, document: Document) -> None:
        super().__init__(data)
        self.expected_name = document.patient.contact_name
        self.fields["recording_answer"].required = (
            document.has_recording_clause and not self["is_declined"].data
        )

    def clean_signer_name(self) -> str:
        """Only the first name must match: the record may lack a middle name or a surname."""
        words: list[str] = self.cleaned_data["signer_name"].split()
        expected_words = self.expected_name.split()
        if _normalize_name(words[0]) != _normalize_name(expected_words[0]):
            raise forms.ValidationError(
                _("This document is for %(name)s to sign. Check the name."),
                params={"name": self.expected_name},
            )
        if len(words) == 1 and len(expected_words) > 1:
            raise forms.ValidationError(_("Type your full name."))
        return " ".join(words)


def _normalize_name(name: str) -> str:
    """Remove accents, case and punctuation, and keep the letters of any alphabet."""
    return slugify(remove_accents(name), allow_unicode=True)
