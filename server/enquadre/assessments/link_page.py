"""The page on which a patient answers a scale. It never shows a score or a band."""

import uuid
from typing import cast

from django import forms
from django.http import QueryDict
from django.utils import timezone

from enquadre.assessments.models import AssessmentSource
from enquadre.assessments.results import record_result
from enquadre.assessments.scales import Item, Scale, get_scale
from enquadre.assessments.scoring import Answers, find_risk_answers
from enquadre.patient_links.models import LinkPurpose, PatientLink
from enquadre.patient_links.views import PatientLinkView


class ScaleForm(forms.Form):
    def __init__(self, scale: Scale, data: QueryDict | None) -> None:
        super().__init__(data, prefix="item")
        self.scale = scale
        for item in scale.items:
            self.fields[item.id] = forms.TypedChoiceField(
                choices=[(option.value, option.label) for option in item.options],
                coerce=int,
                empty_value=None,
                required=item.is_scored,
                widget=forms.RadioSelect,
            )

    @property
    def questions(self) -> list[tuple[Item, forms.BoundField]]:
        return [(item, self[item.id]) for item in self.scale.items]

    @property
    def answers(self) -> Answers:
        return {item_id: value for item_id, value in self.cleaned_data.items() if value is not None}

    @property
    def indicates_risk(self) -> bool:
        return bool(find_risk_answers(self.scale, self.answers))


class ScaleLinkView(PatientLinkView):
    purpose = LinkPurpose.ASSESSMENT
    form_template_name = "assessments/form.html"
    submitted_template_name = "assessments/submitted.html"

    def build_form(self, link: PatientLink, data: QueryDict | None) -> ScaleForm:
        return ScaleForm(get_scale(link.assessment_invitation.scale_id), data)

    def save_submission(self, link: PatientLink, form: forms.Form) -> None:
        record_result(
            result_id=uuid.uuid4(),
            patient=link.patient,
            scale_id=link.assessment_invitation.scale_id,
            answers=cast(ScaleForm, form).answers,
            source=AssessmentSource.LINK,
            taken_at=timezone.now(),
        )
