from typing import Any

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from enquadre.core.serializers import parse_input
from enquadre.core.views import AccountScopedView
from enquadre.documents.models import Template
from enquadre.documents.placeholders import PLACEHOLDERS
from enquadre.documents.prefill import list_input_names, prefill_template, suggest_inputs
from enquadre.documents.serializers.templates import (
    DocumentTemplateSerializer,
    PrefilledBodySerializer,
    PrefillFormSerializer,
    PrefillInputsSerializer,
    PrefillTargetSerializer,
)
from enquadre.documents.wording import get_standard_wording, get_wording, save_wording


def describe_template(template: str) -> dict[str, Any]:
    return {
        "template": template,
        "text": get_wording(template),
        "standard_text": get_standard_wording(template),
        "placeholders": [placeholder.token for placeholder in PLACEHOLDERS[template]],
    }


class DocumentTemplatesView(AccountScopedView):
    @extend_schema(responses=DocumentTemplateSerializer(many=True))
    def get(self, request: Request) -> Response:
        return Response([describe_template(template) for template in Template.values])

    @extend_schema(request=DocumentTemplateSerializer, responses=DocumentTemplateSerializer)
    def put(self, request: Request) -> Response:
        """Save the wording of one template, for the account's current language."""
        values = parse_input(DocumentTemplateSerializer, request.data)
        save_wording(**values)
        return Response(describe_template(values["template"]))


class DocumentPrefillView(AccountScopedView):
    @extend_schema(parameters=[PrefillTargetSerializer], responses=PrefillFormSerializer)
    def get(self, request: Request) -> Response:
        """Return the inputs to ask for, and their suggested values."""
        target = parse_input(PrefillTargetSerializer, request.query_params)
        form = {"input_names": list_input_names(**target), **suggest_inputs(**target)}
        return Response(PrefillFormSerializer(form).data)

    @extend_schema(request=PrefillInputsSerializer, responses=PrefilledBodySerializer)
    def post(self, request: Request) -> Response:
        """Return the text for a new document, and save the CPFs, CRP and address that were missing."""
        inputs = parse_input(PrefillInputsSerializer, request.data)
        return Response(
            {"body": prefill_template(template=inputs["template"], patient=inputs["patient"], inputs=inputs)}
        )
