from typing import Any

from drf_spectacular.openapi import AutoSchema


class ErrorDocumentingSchema(AutoSchema):
    """Adds the common error body to every operation."""

    def get_operation(self, *args: Any, **kwargs: Any) -> dict[str, Any] | None:
        # Imported late: rest_framework.views loads this module while it is being imported.
        from enquadre.core.error_responses import ErrorBodySerializer

        operation = super().get_operation(*args, **kwargs)
        if operation is not None:
            error_schema = self.resolve_serializer(ErrorBodySerializer(), "response").ref
            operation["responses"]["4XX"] = {
                "description": "Refused request",
                "content": {"application/json": {"schema": error_schema}},
            }
        return operation


def require_response_properties(result: dict[str, Any], **_: Any) -> dict[str, Any]:
    """Mark every response property as required: a field that is optional on input is always serialized."""
    for name, schema in result["components"]["schemas"].items():
        if "properties" in schema and not name.endswith("Request"):
            schema["required"] = sorted(schema["properties"])
    return result
