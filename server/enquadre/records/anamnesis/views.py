from typing import Any, cast

from django import forms
from django.http import QueryDict
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.serializers import BaseSerializer

from enquadre.core.serializers import PatientQuerySerializer, parse_input
from enquadre.core.views import RepeatableCreateMixin
from enquadre.patient_links.models import LinkPurpose, PatientLink
from enquadre.patient_links.views import PatientLinkView
from enquadre.records.anamnesis.forms import FORM_CLASSES, AnamnesisForm
from enquadre.records.anamnesis.serializers import AnamnesisSerializer
from enquadre.records.anamnesis.services import save_answers, send_anamnesis
from enquadre.records.models import Anamnesis, AnamnesisKind


class AnamnesisViewSet(RepeatableCreateMixin[Anamnesis]):
    """Creating an anamnesis issues its link, and invalidates the patient's previous one."""

    queryset = Anamnesis.objects.select_related("link__message").order_by("-created_at")
    serializer_class = AnamnesisSerializer
    pagination_class = None

    @extend_schema(parameters=[PatientQuerySerializer])
    def list(self, request: Request) -> Response:
        """A patient's latest anamnesis, followed by the earlier ones that were answered."""
        anamneses = self.get_queryset().filter(**parse_input(PatientQuerySerializer, request.query_params))
        listed = [anamnesis for index, anamnesis in enumerate(anamneses) if index == 0 or anamnesis.sections]
        return Response(AnamnesisSerializer(listed, many=True).data)

    def perform_create(self, serializer: BaseSerializer[Anamnesis]) -> None:
        values = serializer.validated_data
        serializer.instance = send_anamnesis(
            anamnesis_id=values["id"],
            patient_id=values["patient"].id,
            sends_on_whatsapp=values["sends_on_whatsapp"],
        )


class AnamnesisPageView(PatientLinkView):
    purpose = LinkPurpose.ANAMNESIS
    form_template_name = "records/anamnesis_form.html"
    submitted_template_name = "records/anamnesis_submitted.html"

    def build_form(self, link: PatientLink, data: QueryDict | None) -> forms.Form:
        return FORM_CLASSES[link.anamnesis.kind](data)

    def get_context(self, link: PatientLink, form: forms.Form) -> dict[str, Any]:
        return {**super().get_context(link, form), "is_for_child": link.anamnesis.kind == AnamnesisKind.CHILD}

    def save_submission(self, link: PatientLink, form: forms.Form) -> None:
        save_answers(link.anamnesis, cast(AnamnesisForm, form))
