"""Liveness and readiness for a process supervisor or a load balancer."""

from http import HTTPStatus

import redis
from django.conf import settings
from django.db import DatabaseError, connection
from django.http import HttpRequest, HttpResponse, JsonResponse

from enquadre.core.caching import RequestHandler


def answer_probes(get_response: RequestHandler) -> RequestHandler:
    """The first middleware: a probe uses plain HTTP and an IP address, which the later ones refuse."""

    def handle_request(request: HttpRequest) -> HttpResponse:
        if request.path == "/health":
            return JsonResponse({})
        if request.path == "/ready":
            return _build_readiness_response()
        return get_response(request)

    return handle_request


def _build_readiness_response() -> JsonResponse:
    """Redis is reported but not required, since the API works without it."""
    states = {"database": _is_database_reachable(), "redis": _is_redis_reachable()}
    return JsonResponse(
        states, status=HTTPStatus.OK if states["database"] else HTTPStatus.SERVICE_UNAVAILABLE
    )


def _is_database_reachable() -> bool:
    try:
        with connection.cursor() as cursor:
            cursor.execute("SELECT 1")
    except DatabaseError:
        return False
    return True


def _is_redis_reachable() -> bool:
    try:
        with redis.Redis.from_url(settings.REDIS_URL, **settings.REDIS_TIMEOUTS) as client:
            return bool(client.ping())
    except redis.RedisError:
        return False
