"""Errors that no view answers: a page for a browser, and the API's error body for any other client."""

from http import HTTPStatus

from django.http import HttpRequest, HttpResponse, JsonResponse
from django.template.loader import render_to_string
from django.utils import translation


def build_error_response(request: HttpRequest, *, status: HTTPStatus, code: str) -> HttpResponse:
    # `request.accepts` would also match the app's "*/*".
    if "text/html" not in request.headers.get("Accept", ""):
        return JsonResponse({"code": code, "message": status.phrase, "field_errors": []}, status=status)
    with translation.override(translation.get_language_from_request(request)):
        return HttpResponse(render_to_string("core/error.html", {"code": code}), status=status)


def handle_bad_request(request: HttpRequest, exception: Exception) -> HttpResponse:
    return build_error_response(request, status=HTTPStatus.BAD_REQUEST, code="bad_request")


def handle_permission_denied(request: HttpRequest, exception: Exception) -> HttpResponse:
    return build_error_response(request, status=HTTPStatus.FORBIDDEN, code="permission_denied")


def handle_csrf_failure(request: HttpRequest, reason: str = "") -> HttpResponse:
    return build_error_response(request, status=HTTPStatus.FORBIDDEN, code="csrf_failed")


def handle_not_found(request: HttpRequest, exception: Exception) -> HttpResponse:
    return build_error_response(request, status=HTTPStatus.NOT_FOUND, code="not_found")


def handle_server_error(request: HttpRequest) -> HttpResponse:
    return build_error_response(request, status=HTTPStatus.INTERNAL_SERVER_ERROR, code="server_error")
