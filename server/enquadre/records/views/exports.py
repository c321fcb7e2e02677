from django.http import HttpResponse
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request

from enquadre.core.downloads import PDF_MEDIA_TYPE, build_download_response, describe_download
from enquadre.core.serializers import parse_input
from enquadre.core.views import AccountScopedView
from enquadre.records.export import NotePeriod, render_record_pdf
from enquadre.records.models import RecordExport
from enquadre.records.serializers import RecordExportSerializer

# About 1,000 pages. Typesetting holds the whole document in the web process's memory.
MAX_NOTES_LENGTH = 3_000_000


class RecordExportView(AccountScopedView):
    @extend_schema(request=RecordExportSerializer, responses=describe_download(PDF_MEDIA_TYPE))
    def post(self, request: Request) -> HttpResponse:
        """Return a patient's record as a PDF, and log the export once for each `id`."""
        export = parse_input(RecordExportSerializer, request.data)
        pdf = render_record_pdf(
            export["patient"],
            export["sections"],
            note_period=NotePeriod(**export["note_period"]) if "note_period" in export else None,
            max_notes_length=MAX_NOTES_LENGTH,
        )
        log_entry = RecordExport(id=export["id"], patient=export["patient"])
        RecordExport.objects.bulk_create([log_entry], ignore_conflicts=True)
        return build_download_response(pdf, PDF_MEDIA_TYPE)
