"""The files of an export. Paths are ASCII slugs, which every system and unzip program accepts."""

from collections.abc import Callable, Iterator
from itertools import chain
from uuid import UUID

from django.utils.text import slugify
from django.utils.translation import gettext as _
from django.utils.translation import gettext_lazy

from enquadre.account_data.export.spreadsheets import build_spreadsheet_entries
from enquadre.account_data.export.tables import QUERY_CHUNK_SIZE, build_table_entries
from enquadre.account_data.export.zip_stream import ArchiveEntry
from enquadre.core.account_scope import get_active_account
from enquadre.core.encrypted_files import read_encrypted_file
from enquadre.documents.models import Document, Template
from enquadre.history.record_pdf.rendering import DEFAULT_SECTIONS, RecordSection, render_record_pdf
from enquadre.invoices.models import Invoice
from enquadre.invoices.nfse.danfse import render_danfse
from enquadre.patients.models import Patient

# Keeps a path under the 260 characters that Windows allows.
MAX_SLUG_LENGTH = 60
DOCUMENT_FILE_NAMES = {
    Template.CONTRACT: gettext_lazy("contract"),
    Template.DECLARATION: gettext_lazy("declaration"),
    Template.CERTIFICATE: gettext_lazy("psychological-certificate"),
}


def build_archive_entries(report_progress: Callable[[int], None]) -> Iterator[ArchiveEntry]:
    """Yield the active account's files one at a time, and call `report_progress` with a percentage."""
    yield from build_table_entries(_("data"))
    yield from build_spreadsheet_entries()

    patients = Patient.objects.order_by("name")
    invoices = Invoice.objects.exclude(access_key="").order_by("date")
    total_count = patients.count() + invoices.count()
    entry_groups = chain(
        map(_build_patient_entries, patients.iterator(QUERY_CHUNK_SIZE)),
        map(_build_invoice_entries, invoices.iterator(QUERY_CHUNK_SIZE)),
    )
    for done_count, entries in enumerate(entry_groups, start=1):
        yield from entries
        # Rows can be added after they were counted.
        report_progress(100 * done_count // max(total_count, done_count))


def _build_patient_entries(patient: Patient) -> Iterator[ArchiveEntry]:
    directory = _("patients") + "/" + _build_unique_name(patient.name, patient.id)
    # The JSON tables hold a scale's answers as numbers, without their wording.
    record_pdf = render_record_pdf(patient, [*DEFAULT_SECTIONS, RecordSection.ASSESSMENTS])
    yield ArchiveEntry(directory + "/" + _("record.pdf"), [record_pdf])
    for document in Document.objects.filter(patient=patient).select_related("pdf_file"):
        if document.pdf_file and document.sent_at:
            sent_date = get_active_account().convert_to_local_date(document.sent_at)
            title = f"{sent_date} {DOCUMENT_FILE_NAMES[Template(document.template)]}"
            path = f"{directory}/{_build_unique_name(title, document.id)}.pdf"
            yield ArchiveEntry(path, read_encrypted_file(document.pdf_file))


def _build_invoice_entries(invoice: Invoice) -> Iterator[ArchiveEntry]:
    stem = _("invoices") + "/" + _build_unique_name(f"{invoice.date} nfse {invoice.number}", invoice.id)
    yield ArchiveEntry(f"{stem}.xml", [invoice.nfse_xml.encode()])
    yield ArchiveEntry(f"{stem}.pdf", [render_danfse(invoice)])
    if invoice.cancellation_xml:
        yield ArchiveEntry(stem + "-" + _("cancellation.xml"), [invoice.cancellation_xml.encode()])


def _build_unique_name(title: str, row_id: UUID) -> str:
    return slugify(f"{title[:MAX_SLUG_LENGTH]} {row_id.hex[:8]}")
