from collections.abc import Callable
from typing import Any

from django.db import transaction
from django.http import HttpResponse
from drf_spectacular.utils import extend_schema
from rest_framework import mixins, status
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.serializers import BaseSerializer

from enquadre.core.downloads import PDF_MEDIA_TYPE, build_download_response, describe_download
from enquadre.core.errors import ConflictError
from enquadre.core.serializers import parse_input
from enquadre.core.views import PartialUpdateMixin, RepeatableCreateMixin, RepeatableDestroyMixin
from enquadre.documents.delivery import revoke_document_link
from enquadre.documents.models import Document, DocumentState
from enquadre.documents.pdf import read_pdf
from enquadre.documents.serializers.documents import (
    DocumentFilterSerializer,
    DocumentSendingSerializer,
    DocumentSerializer,
    DocumentSummarySerializer,
    DocumentTextSerializer,
    DocumentUrlSerializer,
)
from enquadre.documents.signing import send_copy, send_document
from enquadre.documents.statuses import SUMMARY_COLUMNS, build_summary
from enquadre.patient_links.models import PatientLink


def require_draft(document: Document) -> None:
    if document.state != DocumentState.DRAFT:
        raise ConflictError(code="document_frozen", message=f"state must be draft, got {document.state}")


class DocumentViewSet(
    mixins.RetrieveModelMixin,
    RepeatableCreateMixin[Document],
    PartialUpdateMixin[Document],
    RepeatableDestroyMixin[Document],
):
    """Only a draft can be changed or deleted."""

    queryset = Document.objects.select_related("link__message", "link__email")

    def get_serializer_class(self) -> type[BaseSerializer[Document]]:
        return DocumentTextSerializer if self.action == "partial_update" else DocumentSerializer

    @extend_schema(parameters=[DocumentFilterSerializer], responses=DocumentSummarySerializer(many=True))
    def list(self, request: Request) -> Response:
        documents = self.get_queryset().filter(**parse_input(DocumentFilterSerializer, request.query_params))
        rows: Any = self.paginate_queryset(documents.values(*SUMMARY_COLUMNS))
        return self.get_paginated_response([build_summary(row) for row in rows])

    def perform_update(self, serializer: BaseSerializer[Document]) -> None:
        document = self.get_object()
        # Repeating the last edit after the document was sent changes nothing, so it is not refused.
        if any(getattr(document, name) != value for name, value in serializer.validated_data.items()):
            require_draft(document)
            super().perform_update(serializer)

    def perform_destroy(self, row: Document) -> None:
        require_draft(self.get_locked_object())
        super().perform_destroy(row)

    @extend_schema(request=DocumentSendingSerializer, responses=DocumentUrlSerializer)
    @action(detail=True, methods=["post"], url_path="send")
    def send_signature_link(self, request: Request, pk: str) -> Response:
        """Freeze and sign a draft, and send its link. For a sent document, replace the link."""
        return self._send_link(send_document)

    @extend_schema(request=DocumentSendingSerializer, responses=DocumentUrlSerializer)
    @action(detail=True, methods=["post"], url_path="send-copy")
    def send_copy_link(self, request: Request, pk: str) -> Response:
        """Send a new link to a signed document's PDF."""
        return self._send_link(send_copy)

    @extend_schema(request=None, responses={204: None})
    @action(detail=True, methods=["post"], url_path="revoke-link")
    def revoke_link(self, request: Request, pk: str) -> Response:
        """Make the document's open link unusable."""
        revoke_document_link(self.get_object())
        return Response(status=status.HTTP_204_NO_CONTENT)

    @extend_schema(responses=describe_download(PDF_MEDIA_TYPE))
    @action(detail=True, url_path="pdf")
    def download_pdf(self, request: Request, pk: str) -> HttpResponse:
        """Return the final PDF or, while there is none, a watermarked preview."""
        return build_download_response(read_pdf(self.get_object()), PDF_MEDIA_TYPE)

    @transaction.atomic
    def _send_link(self, send: Callable[..., str]) -> Response:
        # The signature page locks the link and then the document. The same order here avoids a deadlock.
        if link_id := self.get_object().link_id:
            PatientLink.objects.select_for_update(no_key=True).get(id=link_id)
        document = self.get_locked_object()
        values = parse_input(DocumentSendingSerializer, self.request.data)
        if document.send_request_id == values["request_id"]:
            return Response({"url": None})
        document.send_request_id = values["request_id"]
        document.save(update_fields=["send_request_id"])
        return Response({"url": send(document, sends_on_whatsapp=values["sends_on_whatsapp"])})
