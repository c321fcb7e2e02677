from typing import Any, ClassVar

from django import forms
from django.utils.translation import gettext_lazy as _
from django_stubs_ext import StrPromise

from enquadre.records.anamnesis.fields import (
    LongAnswerField,
    PhoneAnswerField,
    RiskAnswer,
    RiskField,
    ShortAnswerField,
)
from enquadre.records.models import AnamnesisKind

EMERGENCY_CONTACT_SECTION = (_("Emergency contact"), ["contact_name", "contact_phone"])


class AnamnesisForm(forms.Form):
    # Pairs of title and field names, in page order.
    sections: ClassVar[list[tuple[StrPromise, list[str]]]]

    contact_name = ShortAnswerField(_("Name and relationship"))
    contact_phone = PhoneAnswerField(_("Phone, with area code"))

    @property
    def indicates_risk(self) -> bool:
        return self.cleaned_data["risk"] in {RiskAnswer.PAST, RiskAnswer.RECENT}

    def get_bound_sections(self) -> list[tuple[StrPromise, list[forms.BoundField]]]:
        return [(title, [self[name] for name in names]) for title, names in self.sections]

    def serialize_sections(self) -> list[dict[str, Any]]:
        """Return the valid answers with the wording that the respondent read."""
        return [
            {"title": str(title), "answers": [self._serialize_answer(name) for name in names]}
            for title, names in self.sections
        ]

    def _serialize_answer(self, name: str) -> dict[str, Any]:
        answer = self.cleaned_data[name]
        is_risk_answer = name == "risk" and answer != ""
        return {
            "name": name,
            "question": str(self[name].label),
            "answer": str(RiskAnswer(answer).label) if is_risk_answer else answer,
            "indicates_risk": is_risk_answer and self.indicates_risk,
        }


class AdultForm(AnamnesisForm):
    sections = [
        (_("Reason for coming"), ["reason", "course", "goals"]),
        (_("Everyday life"), ["preferred_name", "occupation", "support", "habits"]),
        (_("Health and history"), ["earlier_care", "health", "life_history", "risk"]),
        EMERGENCY_CONTACT_SECTION,
    ]

    reason = LongAnswerField(_("What brings you to therapy?"), required=True)
    course = LongAnswerField(_("When did it start, and how does it affect your days?"))
    goals = LongAnswerField(_("What would you like to be different?"))
    preferred_name = ShortAnswerField(_("What name and pronouns do you prefer?"))
    occupation = ShortAnswerField(_("What do you do for work or study?"))
    support = LongAnswerField(_("Who do you live with, and who can you count on?"))
    habits = LongAnswerField(_("How are your sleep, your appetite and your use of alcohol or other drugs?"))
    earlier_care = LongAnswerField(_("Have you had therapy or psychiatric care before?"))
    health = LongAnswerField(_("Do you have a health condition or take any medicine?"))
    life_history = LongAnswerField(
        _("Is there anything in your own or your family's history to mention now?")
    )
    risk = RiskField(_("Have you thought about or tried hurting yourself or ending your life?"))


class ChildForm(AnamnesisForm):
    sections = [
        (_("Reason for coming"), ["respondent", "reason", "course"]),
        (_("Everyday life"), ["household", "school", "routine", "interests"]),
        (_("Health and history"), ["development", "health", "life_history", "risk"]),
        EMERGENCY_CONTACT_SECTION,
    ]

    respondent = ShortAnswerField(_("Your name and your relationship to the child"), required=True)
    reason = LongAnswerField(_("What led you to look for therapy?"), required=True)
    course = LongAnswerField(_("When did it start? Did anything change around that time?"))
    household = LongAnswerField(_("Who does the child live with, and who has custody?"))
    school = LongAnswerField(
        _("Which school year is the child in, and how are studies and friendships going?")
    )
    routine = LongAnswerField(_("How are sleep, eating and screen time?"))
    interests = LongAnswerField(_("What does the child most enjoy doing?"))
    development = LongAnswerField(_("How were the pregnancy, the birth, and the first steps and words?"))
    health = LongAnswerField(_("Is there a health condition, a medicine, or another professional involved?"))
    life_history = LongAnswerField(_("Is there a loss, a hard experience or family history to mention now?"))
    risk = RiskField(_("Has the child hurt themselves on purpose or talked about wanting to die?"))


FORM_CLASSES: dict[str, type[AnamnesisForm]] = {
    AnamnesisKind.ADULT: AdultForm,
    AnamnesisKind.CHILD: ChildForm,
}
