"""What the signer reads. The app's preview, the signature page and the PDF all show this one structure."""

from datetime import datetime
from typing import TypedDict

from django.utils import timezone
from django.utils.translation import gettext as _
from django.utils.translation import pgettext

from enquadre.core.account_scope import get_active_account
from enquadre.core.digests import compute_sha256
from enquadre.core.formatting import format_long_date
from enquadre.documents.models import Document, PracticeAddress, Template
from enquadre.documents.wording import get_recording_clause

MAX_HEADING_LENGTH = 80


class Paragraph(TypedDict):
    text: str
    is_heading: bool


class DocumentContent(TypedDict):
    title: str
    paragraphs: list[Paragraph]
    recording_clause: list[Paragraph]
    dateline: str
    author_name: str
    author_registration: str
    # Empty until the document is sent.
    signature_statement: str


def get_title(template: str) -> str:
    titles: dict[str, str] = {
        Template.CONTRACT: pgettext("document", "Psychotherapy contract"),
        Template.DECLARATION: pgettext("document", "Declaration"),
        Template.CERTIFICATE: pgettext("document", "Psychological certificate"),
    }
    return titles[template]


def get_content(document: Document) -> DocumentContent:
    return document.frozen_content or build_content(document)


def build_content(document: Document) -> DocumentContent:
    account = get_active_account()
    city = PracticeAddress.objects.values_list("city", flat=True).first()
    long_date = format_long_date(account.convert_to_local_date(document.sent_at or timezone.now()))
    # CFP Resolution 06/2019 requires a certificate to be one block of text, so that nothing can be inserted.
    body = " ".join(document.body.split()) if document.template == Template.CERTIFICATE else document.body
    return {
        "title": get_title(document.template),
        "paragraphs": _split_paragraphs(body),
        "recording_clause": _split_paragraphs(get_recording_clause())
        if document.has_recording_clause
        else [],
        "dateline": f"{city}, {long_date}." if city else f"{long_date}.",
        "author_name": account.name,
        "author_registration": _("Psychologist · CRP %(number)s") % {"number": account.reg_number},
        "signature_statement": format_signature_statement(document.sent_at) if document.sent_at else "",
    }


def compute_content_sha256(content: DocumentContent) -> str:
    """Hash the UTF-8 text in reading order, with one line feed between its lines."""
    lines = [
        content["title"],
        *(paragraph["text"] for paragraph in content["paragraphs"] + content["recording_clause"]),
        content["dateline"],
        content["author_name"],
        content["author_registration"],
        content["signature_statement"],
    ]
    return compute_sha256("\n".join(lines))


def format_timestamp(instant: datetime) -> str:
    local_time = get_active_account().convert_to_local_time(instant)
    offset = f"{local_time:%z}"
    return _("%(date)s, at %(time)s (UTC%(offset)s)") % {
        "date": format_long_date(local_time.date()),
        "time": f"{local_time:%H:%M:%S}",
        "offset": f"{offset[:3]}:{offset[3:]}",
    }


def format_signature_statement(instant: datetime) -> str:
    return _("Signed electronically on %(timestamp)s") % {"timestamp": format_timestamp(instant)}


def _split_paragraphs(text: str) -> list[Paragraph]:
    """Each line is a paragraph, and a short line in capitals is a heading."""
    lines = [line.strip() for line in text.splitlines() if line.strip()]
    return [
        {"text": line, "is_heading": line.isupper() and len(line) <= MAX_HEADING_LENGTH} for line in lines
    ]
