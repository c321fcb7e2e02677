"""Responses that the app hands to the share sheet. The app names the file, so no name enters a header."""

from django.http import HttpResponse
from drf_spectacular.types import OpenApiTypes

PDF_MEDIA_TYPE = "application/pdf"
CSV_MEDIA_TYPE = "text/csv"


def describe_download(media_type: str) -> dict[tuple[int, str], OpenApiTypes]:
    """Return the `responses` argument of `extend_schema`."""
    return {(200, media_type): OpenApiTypes.BINARY}


def build_download_response(content: bytes, media_type: str) -> HttpResponse:
    return HttpResponse(content, content_type=media_type, headers={"Content-Disposition": "attachment"})
