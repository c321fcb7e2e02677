"""The pages that a patient or guardian opens."""

from typing import Any
from urllib.parse import urlsplit

from django import forms
from django.http import HttpResponse, HttpResponseRedirect, QueryDict
from django.shortcuts import get_object_or_404, render
from django.utils.text import slugify

from enquadre.core.downloads import PDF_MEDIA_TYPE
from enquadre.core.rate_limits import get_client_ip
from enquadre.documents.forms import SignatureForm
from enquadre.documents.models import Document
from enquadre.documents.pdf import read_pdf
from enquadre.documents.signing import decline_document, sign_document
from enquadre.patient_links.models import LinkPurpose, PatientLink
from enquadre.patient_links.views import OpenLinkView, PatientLinkView


class SignaturePageView(PatientLinkView):
    purpose = LinkPurpose.DOCUMENT
    form_template_name = "documents/signature.html"
    # A signature redirects to the copy instead, so that reloading the page keeps the download.
    submitted_template_name = "documents/declined.html"

    document: Document
    copy_url = ""

    def respond_to_open_link(self, link: PatientLink) -> HttpResponse:
        self.document = get_object_or_404(Document, link=link)
        response = super().respond_to_open_link(link)
        return HttpResponseRedirect(urlsplit(self.copy_url).path) if self.copy_url else response

    def build_form(self, link: PatientLink, data: QueryDict | None) -> SignatureForm:
        return SignatureForm(data, document=self.document)

    def save_submission(self, link: PatientLink, form: forms.Form) -> None:
        signer_name, signer_ip = form.cleaned_data["signer_name"], get_client_ip(self.request)
        if form.cleaned_data["is_declined"]:
            decline_document(self.document, signer_name=signer_name, signer_ip=signer_ip)
        else:
            self.copy_url = sign_document(
                self.document,
                signer_name=signer_name,
                signer_ip=signer_ip,
                is_recording_authorized=form.cleaned_data["recording_answer"] == "yes",
            )

    def get_context(self, link: PatientLink, form: forms.Form) -> dict[str, Any]:
        return super().get_context(link, form) | {
            "document": self.document,
            "content": self.document.frozen_content,
        }


class CopyPageView(OpenLinkView):
    """Shows a page first, so that a chat preview does not fetch the PDF."""

    purpose = LinkPurpose.DOCUMENT_PDF

    def respond_to_open_link(self, link: PatientLink) -> HttpResponse:
        document = get_object_or_404(Document, link=link)
        if "download" not in self.request.GET:
            return render(self.request, "documents/copy.html", {"content": document.frozen_content})
        disposition = f'attachment; filename="{slugify(document.frozen_content["title"])}.pdf"'
        return HttpResponse(
            read_pdf(document), content_type=PDF_MEDIA_TYPE, headers={"Content-Disposition": disposition}
        )
