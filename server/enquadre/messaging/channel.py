from dataclasses import dataclass
from typing import Literal, NotRequired, Protocol, TypedDict
from uuid import UUID

from django.conf import settings
from django.utils.module_loading import import_string

from enquadre.messaging.models import FailureReason


class Button(TypedDict):
    kind: Literal["quick_reply", "url"]
    label: str
    # The payload that a tap returns, or the suffix of the approved URL.
    value: str


class TemplateReference(TypedDict):
    name: str
    locale: str
    parameters: list[str]
    buttons: list[Button]


class MessageContent(TypedDict):
    # Without `template`, it is delivered only within 24 h of the recipient's last message.
    text: str
    template: NotRequired[TemplateReference]


@dataclass(frozen=True)
class SendReceipt:
    provider_message_id: str
    provider_recipient_id: str


class RetryableSendError(Exception):
    """The provider certainly did not accept the message, and may accept it later."""


class ThroughputExceededError(RetryableSendError):
    """The sending number is over its messages per second."""


class UnknownSendOutcomeError(Exception):
    """The provider may have accepted the message."""


class PermanentSendError(Exception):
    def __init__(self, reason: FailureReason) -> None:
        super().__init__(f"Message was refused with reason={reason}")
        self.reason = reason


class MessageChannel(Protocol):
    def is_available(self) -> bool: ...

    def send_message(self, *, message_id: UUID, phone: str, content: MessageContent) -> SendReceipt:
        """Send once, or raise one of the errors above."""


def get_message_channel() -> MessageChannel:
    channel: MessageChannel = import_string(settings.MESSAGE_CHANNEL)()
    return channel
