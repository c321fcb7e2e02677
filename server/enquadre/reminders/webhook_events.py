"""Reads WhatsApp webhook payloads. Event types that Enquadre does not use are skipped."""

from collections.abc import Iterator
from dataclasses import dataclass
from datetime import UTC, datetime
from typing import Any

from enquadre.messaging.models import MessageState
from enquadre.messaging.whatsapp import get_failure_reason
from enquadre.reminders.models import ReplyKind

REPORTED_STATES = {MessageState.SENT, MessageState.DELIVERED, MessageState.READ, MessageState.FAILED}
FREE_FORM_TYPES = {"text", "audio", "document", "image", "video"}


@dataclass(frozen=True)
class StatusEvent:
    callback_data: str
    provider_message_id: str
    provider_recipient_id: str
    state: MessageState
    failure_reason: str


@dataclass(frozen=True)
class TapEvent:
    provider_message_id: str
    sent_at: datetime
    kind: ReplyKind
    token: str


@dataclass(frozen=True)
class TextEvent:
    provider_message_id: str
    sent_at: datetime
    sender_id: str | None
    quoted_message_id: str | None
    text: str


def parse_events(payload: dict[str, Any]) -> Iterator[StatusEvent | TapEvent | TextEvent]:
    for entry in payload.get("entry", []):
        for change in entry.get("changes", []):
            value = change["value"] if change.get("field") == "messages" else {}
            yield from filter(None, map(_parse_status, value.get("statuses", [])))
            yield from filter(None, map(_parse_message, value.get("messages", [])))


def _parse_status(status: dict[str, Any]) -> StatusEvent | None:
    if status["status"] not in REPORTED_STATES:
        return None
    state = MessageState(status["status"])
    error_code = next((error["code"] for error in status.get("errors", [])), None)
    return StatusEvent(
        callback_data=status.get("biz_opaque_callback_data", ""),
        provider_message_id=status["id"],
        provider_recipient_id=status.get("recipient_id", ""),
        state=state,
        failure_reason=get_failure_reason(error_code) if state == MessageState.FAILED else "",
    )


def _parse_message(message: dict[str, Any]) -> TapEvent | TextEvent | None:
    sent_at = datetime.fromtimestamp(int(message["timestamp"]), UTC)
    if message["type"] == "button":
        kind, _, token = message["button"]["payload"].partition(":")
        if kind in {ReplyKind.CONFIRM, ReplyKind.RESCHEDULE}:
            return TapEvent(message["id"], sent_at, ReplyKind(kind), token)
    if message["type"] in FREE_FORM_TYPES:
        return TextEvent(
            message["id"],
            sent_at,
            sender_id=message.get("from"),
            quoted_message_id=message.get("context", {}).get("id"),
            text=message.get("text", {}).get("body", ""),
        )
    return None
