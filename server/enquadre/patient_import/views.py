from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from enquadre.core.serializers import parse_input
from enquadre.core.views import AccountScopedView
from enquadre.patient_import.files import read_table
from enquadre.patient_import.limits import MAX_FILE_BYTE_COUNT, MAX_FILE_MEGABYTES, build_limit_error
from enquadre.patient_import.serializers import (
    ImportOptionsSerializer,
    ImportPreviewSerializer,
    ImportResultSerializer,
    PreviewOptionsSerializer,
)
from enquadre.patient_import.services import build_preview, import_patients
from enquadre.patient_import.tables import Table

FILE_REQUEST = {"application/octet-stream": OpenApiTypes.BINARY}


def read_uploaded_table(request: Request) -> Table:
    content = request.stream.read(MAX_FILE_BYTE_COUNT + 1) if request.stream else b""
    if len(content) > MAX_FILE_BYTE_COUNT:
        raise build_limit_error("spreadsheet_too_large", MAX_FILE_MEGABYTES)
    return read_table(content)


class ImportPreviewView(AccountScopedView):
    @extend_schema(
        request=FILE_REQUEST, parameters=[PreviewOptionsSerializer], responses=ImportPreviewSerializer
    )
    def post(self, request: Request) -> Response:
        """Report what importing a CSV or XLSX would do, and change nothing."""
        options = parse_input(PreviewOptionsSerializer, request.query_params)
        return Response(ImportPreviewSerializer(build_preview(read_uploaded_table(request), **options)).data)


class ImportView(AccountScopedView):
    @extend_schema(
        request=FILE_REQUEST, parameters=[ImportOptionsSerializer], responses=ImportResultSerializer
    )
    def post(self, request: Request) -> Response:
        """Create the new patients of a CSV or XLSX. A replay finds only duplicates."""
        options = parse_input(ImportOptionsSerializer, request.query_params)
        return Response({"imported_count": import_patients(read_uploaded_table(request), **options)})
