"""MessageChannel for the WhatsApp Business Cloud API."""

import logging
from functools import cache
from typing import Any
from urllib.parse import quote
from uuid import UUID

import httpx
from django.conf import settings

from enquadre.messaging.channel import (
    Button,
    MessageContent,
    PermanentSendError,
    RetryableSendError,
    SendReceipt,
    TemplateReference,
    ThroughputExceededError,
    UnknownSendOutcomeError,
)
from enquadre.messaging.models import FailureReason

# The HTTP status is not reliable: throttling arrives as 400, and some permanent faults as 500.
RETRYABLE_ERROR_CODES = {1, 2, 4, 80007, 130429, 131000, 131016, 131056, 131057, 133004}
THROUGHPUT_ERROR_CODE = 130429
RECIPIENT_ERROR_CODES = {130472, 131021, 131026, 131030, 131047, 131049, 131050}

logger = logging.getLogger(__name__)

get_http_client = cache(httpx.Client)


class WhatsAppChannel:
    def is_available(self) -> bool:
        return all(
            [settings.WHATSAPP_ACCESS_TOKEN, settings.WHATSAPP_PHONE_NUMBER_ID, settings.WHATSAPP_APP_SECRET]
        )

    def send_message(self, *, message_id: UUID, phone: str, content: MessageContent) -> SendReceipt:
        if not self.is_available():
            raise PermanentSendError(FailureReason.NOT_CONFIGURED)
        body = _post_request("messages", json=_build_request_body(message_id, phone, content))
        return SendReceipt(
            provider_message_id=body["messages"][0]["id"],
            provider_recipient_id=body["contacts"][0].get("wa_id", ""),
        )


def get_failure_reason(error_code: int | None) -> FailureReason:
    if error_code in RETRYABLE_ERROR_CODES:
        return FailureReason.SERVICE_UNAVAILABLE
    if error_code in RECIPIENT_ERROR_CODES:
        return FailureReason.RECIPIENT_UNREACHABLE
    logger.error("WhatsApp refused a message with error_code=%s; check the token and templates", error_code)
    return FailureReason.REJECTED


def _post_request(endpoint: str, **request_options: Any) -> Any:
    try:
        response = get_http_client().post(
            f"{settings.WHATSAPP_API_URL}/{settings.WHATSAPP_PHONE_NUMBER_ID}/{endpoint}",
            headers={"Authorization": f"Bearer {settings.WHATSAPP_ACCESS_TOKEN}"},
            timeout=settings.WHATSAPP_TIMEOUT_SECONDS,
            **request_options,
        )
        if response.is_success:
            return response.json()
        error_code = response.json()["error"]["code"]
    except (httpx.ConnectError, httpx.ConnectTimeout) as error:
        raise RetryableSendError(f"Connection failed: {error!r}") from error
    except (httpx.HTTPError, ValueError, KeyError) as error:
        raise UnknownSendOutcomeError(f"No valid response: {error!r}") from error

    if error_code == THROUGHPUT_ERROR_CODE:
        raise ThroughputExceededError(f"Refused with error_code={error_code}")
    reason = get_failure_reason(error_code)
    if reason == FailureReason.SERVICE_UNAVAILABLE:
        raise RetryableSendError(f"Refused with error_code={error_code}")
    raise PermanentSendError(reason)


def _build_request_body(message_id: UUID, phone: str, content: MessageContent) -> dict[str, Any]:
    envelope = {
        "messaging_product": "whatsapp",
        "recipient_type": "individual",
        "to": phone,
        # Status webhooks return this value, even when the response to this request is lost.
        "biz_opaque_callback_data": str(message_id),
    }
    if "template" in content:
        return {**envelope, "type": "template", "template": _build_template(content["template"])}
    return {**envelope, "type": "text", "text": {"body": content["text"]}}


def _build_template(template: TemplateReference) -> dict[str, Any]:
    body = {"type": "body", "parameters": [{"type": "text", "text": text} for text in template["parameters"]]}
    buttons = [_build_button(button, index) for index, button in enumerate(template["buttons"])]
    return {
        "name": template["name"],
        "language": {"code": template["locale"], "policy": "deterministic"},
        "components": [body, *buttons],
    }


def _build_button(button: Button, index: int) -> dict[str, Any]:
    if button["kind"] == "quick_reply":
        parameter = {"type": "payload", "payload": button["value"]}
    else:
        parameter = {"type": "text", "text": quote(button["value"], safe="")}
    return {"type": "button", "sub_type": button["kind"], "index": str(index), "parameters": [parameter]}
