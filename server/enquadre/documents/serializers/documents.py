from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from enquadre.core.mail import is_mail_available
from enquadre.core.models import OutgoingEmail
from enquadre.core.serializers import AccountOwnedSerializer
from enquadre.documents.content import DocumentContent, get_content
from enquadre.documents.models import MAX_BODY_LENGTH, Document, DocumentState, Template
from enquadre.documents.statuses import SUMMARY_FIELDS, DocumentStatus, compute_status
from enquadre.documents.wording import find_blank
from enquadre.patient_links.serializers import PatientLinkSerializer


class DocumentParagraphSerializer(serializers.Serializer[Any]):
    text = serializers.CharField()
    is_heading = serializers.BooleanField()


class DocumentContentSerializer(serializers.Serializer[Any]):
    title = serializers.CharField()
    paragraphs = DocumentParagraphSerializer(many=True)
    recording_clause = DocumentParagraphSerializer(many=True)
    dateline = serializers.CharField()
    author_name = serializers.CharField()
    author_registration = serializers.CharField()
    signature_statement = serializers.CharField(help_text="Empty for a draft.")


class LinkEmailSerializer(serializers.ModelSerializer[OutgoingEmail]):
    class Meta:
        model = OutgoingEmail
        fields = ["recipient", "state"]


class DocumentTextSerializer(serializers.ModelSerializer[Document]):
    body = serializers.CharField(max_length=MAX_BODY_LENGTH)

    class Meta:
        model = Document
        fields = ["body", "has_recording_clause"]

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        template = self.instance.template if self.instance else attrs["template"]
        if attrs.get("has_recording_clause") and template != Template.CONTRACT:
            raise serializers.ValidationError(
                {"has_recording_clause": f"template must be contract, got {template}"}
            )
        return attrs


class DocumentSerializer(AccountOwnedSerializer[Document], DocumentTextSerializer):
    status = serializers.SerializerMethodField()
    content = serializers.SerializerMethodField()
    unfilled_blank = serializers.SerializerMethodField(help_text="A part of `body` that prevents sending.")
    link = PatientLinkSerializer(read_only=True, allow_null=True)
    email = LinkEmailSerializer(source="link.email", read_only=True, allow_null=True)
    is_mail_available = serializers.SerializerMethodField()
    has_final_pdf = serializers.SerializerMethodField()

    class Meta:
        model = Document
        read_only_fields = [
            "state",
            "sent_at",
            "content_sha256",
            "signed_at",
            "declined_at",
            "signer_name",
            "signer_ip",
            "is_recording_authorized",
            "has_pades_signature",
            "created_at",
        ]
        fields = [
            "id",
            "patient",
            "template",
            "body",
            "has_recording_clause",
            "status",
            "content",
            "unfilled_blank",
            "link",
            "email",
            "is_mail_available",
            "has_final_pdf",
            *read_only_fields,
        ]

    @extend_schema_field(serializers.ChoiceField(DocumentStatus.choices))
    def get_status(self, document: Document) -> str:
        if document.link is None:
            return document.state
        return compute_status(
            document.state,
            link_revoked_at=document.link.revoked_at,
            link_expires_at=document.link.expires_at,
            message_state=document.link.message.state if document.link.message else None,
        )

    @extend_schema_field(DocumentContentSerializer)
    def get_content(self, document: Document) -> DocumentContent:
        return get_content(document)

    def get_unfilled_blank(self, document: Document) -> str | None:
        return find_blank(document.body)

    def get_is_mail_available(self, _: Document) -> bool:
        return is_mail_available()

    def get_has_final_pdf(self, document: Document) -> bool:
        return document.pdf_file_id is not None


class DocumentSummarySerializer(serializers.ModelSerializer[Document]):
    status = serializers.ChoiceField(DocumentStatus.choices)

    class Meta:
        model = Document
        fields = [*SUMMARY_FIELDS, "status"]


class DocumentFilterSerializer(serializers.Serializer[Any]):
    patient = serializers.UUIDField(required=False)
    state = serializers.ChoiceField(DocumentState.choices, required=False)


class DocumentSendingSerializer(serializers.Serializer[Any]):
    request_id = serializers.UUIDField(help_text="A repeated request has the same id, and sends nothing.")
    sends_on_whatsapp = serializers.BooleanField()


class DocumentUrlSerializer(serializers.Serializer[Any]):
    url = serializers.CharField(allow_null=True, help_text="Null for a repeated request.")
