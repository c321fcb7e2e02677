"""Base classes of the HTML pages."""

from http import HTTPStatus
from typing import Any

from django.http import HttpRequest, HttpResponse
from django.http.response import HttpResponseBase
from django.template.response import SimpleTemplateResponse
from django.utils import translation
from django.views import View

from enquadre.core.error_views import build_error_response


class Page(View):
    def http_method_not_allowed(self, request: HttpRequest, *args: Any, **kwargs: Any) -> HttpResponse:
        response = build_error_response(
            request, status=HTTPStatus.METHOD_NOT_ALLOWED, code="method_not_allowed"
        )
        response["Allow"] = super().http_method_not_allowed(request, *args, **kwargs)["Allow"]
        return response


class BrowserLanguagePage(Page):
    """For a page that knows no account. Django's LocaleMiddleware would also run on every API request."""

    def dispatch(self, request: HttpRequest, *args: Any, **kwargs: Any) -> HttpResponseBase:
        with translation.override(translation.get_language_from_request(request)):
            response = super().dispatch(request, *args, **kwargs)
            return response.render() if isinstance(response, SimpleTemplateResponse) else response
