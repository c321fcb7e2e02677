from collections.abc import Callable

from django.http import HttpRequest, HttpResponse

RequestHandler = Callable[[HttpRequest], HttpResponse]


def forbid_caching(get_response: RequestHandler) -> RequestHandler:
    """Middleware. Without the header, iOS keeps responses in its URL cache, outside the app's encryption."""

    def handle_request(request: HttpRequest) -> HttpResponse:
        response = get_response(request)
        response["Cache-Control"] = "no-store"
        return response

    return handle_request
