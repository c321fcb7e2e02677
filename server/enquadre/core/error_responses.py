"""The one error body of the API."""

from collections.abc import Iterator
from typing import Any

from django.core.exceptions import RequestDataTooBig
from rest_framework import serializers
from rest_framework.exceptions import ValidationError
from rest_framework.response import Response
from rest_framework.views import exception_handler

from enquadre.core.errors import RequestError


class FieldErrorSerializer(serializers.Serializer[Any]):
    field = serializers.CharField(help_text="Nested fields are joined with dots.")
    code = serializers.CharField()
    params = serializers.DictField(child=serializers.CharField())


class ErrorBodySerializer(serializers.Serializer[Any]):
    code = serializers.CharField()
    message = serializers.CharField()
    field_errors = FieldErrorSerializer(many=True)


def handle_exception(error: Exception, context: dict[str, Any]) -> Response | None:
    if isinstance(error, RequestDataTooBig):
        error = RequestError(code="body_too_large", message=str(error))
    response = exception_handler(error, context)
    if response is not None:
        response.data = _build_error_body(error, response.data)
    return response


def _build_error_body(error: Exception, default_body: Any) -> dict[str, Any]:
    if isinstance(error, ValidationError):
        field_errors = list(_flatten_field_errors(error.detail, path=()))
        summary = ", ".join(f"{item['field']} ({item['code']})" for item in field_errors)
        return {
            "code": "invalid_input",
            "message": f"Invalid fields: {summary}",
            "field_errors": field_errors,
        }

    field_errors = []
    if isinstance(error, RequestError) and error.field:
        field_errors = [{"field": error.field, "code": error.code, "params": error.params}]
    detail = default_body["detail"]
    return {"code": detail.code, "message": str(detail), "field_errors": field_errors}


def _flatten_field_errors(detail: Any, *, path: tuple[str, ...]) -> Iterator[dict[str, Any]]:
    if isinstance(detail, dict):
        for name, child in detail.items():
            yield from _flatten_field_errors(child, path=(*path, str(name)))
    elif isinstance(detail, list):
        for index, child in enumerate(detail):
            yield from _flatten_field_errors(
                child, path=path if isinstance(child, str) else (*path, str(index))
            )
    else:
        yield {"field": ".".join(path), "code": detail.code, "params": {}}
