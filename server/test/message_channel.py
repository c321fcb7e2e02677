"""The fake MessageChannel and its fixture."""

from dataclasses import dataclass
from uuid import UUID

import pytest

from enquadre.messaging.channel import MessageContent, SendReceipt


@dataclass(frozen=True)
class SentMessage:
    id: UUID
    phone: str
    content: MessageContent

    @property
    def provider_message_id(self):
        return f"wamid.{self.id.hex}"

    @property
    def recipient_id(self):
        """WhatsApp identifies many Brazilian accounts without the number's ninth digit."""
        return self.phone[1:5] + self.phone[6:]


class FakeMessageChannel:
    sent_messages = []
    # Each call raises the next of these instead of sending.
    errors = []
    has_credentials = True

    def is_available(self):
        return self.has_credentials

    def send_message(self, *, message_id, phone, content):
        if self.errors:
            raise self.errors.pop(0)
        message = SentMessage(message_id, phone, content)
        self.sent_messages.append(message)
        return SendReceipt(message.provider_message_id, message.recipient_id)


@pytest.fixture(autouse=True)
def message_channel():
    FakeMessageChannel.sent_messages.clear()
    FakeMessageChannel.errors.clear()
    FakeMessageChannel.has_credentials = True
    return FakeMessageChannel
