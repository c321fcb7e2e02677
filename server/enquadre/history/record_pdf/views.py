from django.http import HttpResponse
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request

from enquadre.accounts.permissions import HasPerformancePlan
from enquadre.core.account_scope import get_active_account
from enquadre.core.downloads import PDF_MEDIA_TYPE, build_download_response, describe_download
from enquadre.core.invalidation import broadcast_invalidation
from enquadre.core.serializers import parse_input
from enquadre.core.views import AccountScopedView
from enquadre.history.record_pdf.notes_chapter import NotePeriod
from enquadre.history.record_pdf.rendering import RecordSection, render_record_pdf
from enquadre.history.record_pdf.serializers import RecordExportSerializer
from enquadre.records.models import RecordEvent, RecordEventKind

# About 1,000 pages. Typesetting holds the whole document in the web process's memory.
MAX_NOTES_LENGTH = 3_000_000


class RecordExportView(AccountScopedView):
    @extend_schema(request=RecordExportSerializer, responses=describe_download(PDF_MEDIA_TYPE))
    def post(self, request: Request) -> HttpResponse:
        """Return a patient's record as a PDF, and log the export once for each `id`."""
        export = parse_input(RecordExportSerializer, request.data)
        if RecordSection.ASSESSMENTS in export["sections"]:
            HasPerformancePlan().check_account(get_active_account())
        pdf = render_record_pdf(
            export["patient"],
            export["sections"],
            note_period=NotePeriod(**export["note_period"]) if "note_period" in export else None,
            max_notes_length=MAX_NOTES_LENGTH,
        )
        event = RecordEvent(id=export["id"], patient=export["patient"], kind=RecordEventKind.EXPORT)
        RecordEvent.objects.bulk_create([event], ignore_conflicts=True)
        broadcast_invalidation("record-exports")
        return build_download_response(pdf, PDF_MEDIA_TYPE)
