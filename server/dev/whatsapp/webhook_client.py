"""Builds WhatsApp's webhook payloads, and posts them signed to the real webhook route."""

import json
import uuid
from datetime import datetime
from typing import Any
from uuid import UUID

from django.test import Client
from django.utils import timezone

from enquadre.reminders.webhook import compute_signature


def build_incoming_message(
    *, sender_id: str, sent_at: datetime | None = None, **fields: Any
) -> dict[str, Any]:
    timestamp = int((sent_at or timezone.now()).timestamp())
    return {"from": sender_id, "id": f"wamid.{uuid.uuid4().hex}", "timestamp": str(timestamp), **fields}


def build_status(*, message_id: UUID, recipient_id: str, status: str, **fields: Any) -> dict[str, Any]:
    return {
        "id": f"wamid.{message_id.hex}",
        "status": status,
        "timestamp": str(int(timezone.now().timestamp())),
        "recipient_id": recipient_id,
        "biz_opaque_callback_data": str(message_id),
        **fields,
    }


def post_webhook(**value: list[dict[str, Any]]) -> None:
    """Post `messages` or `statuses` as WhatsApp would."""
    change = {"field": "messages", "value": {"messaging_product": "whatsapp", **value}}
    body = json.dumps(
        {"object": "whatsapp_business_account", "entry": [{"id": "1", "changes": [change]}]}
    ).encode()
    response = Client().post(
        "/webhooks/whatsapp",
        body,
        "application/json",
        headers={"X-Hub-Signature-256": compute_signature(body)},
    )
    if response.status_code != 200:
        raise RuntimeError(f"The webhook answered status_code={response.status_code}")
