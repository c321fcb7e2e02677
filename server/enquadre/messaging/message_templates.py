import re
from collections.abc import Sequence
from dataclasses import dataclass

from django_stubs_ext import StrOrPromise

from enquadre.core.formatting import get_active_locale
from enquadre.messaging.channel import Button, MessageContent

VARIABLE_PATTERN = re.compile(r"\{\{(\d+)\}\}")


@dataclass(frozen=True)
class MessageTemplate:
    """A WhatsApp template. `body` must equal the approved wording, which docs/whatsapp.md lists."""

    name: str
    body: StrOrPromise

    def build_content(self, parameters: Sequence[str], buttons: Sequence[Button]) -> MessageContent:
        # WhatsApp refuses a parameter that has a newline, a tab or a long run of spaces.
        values = [" ".join(parameter.split()) for parameter in parameters]
        return {
            "text": VARIABLE_PATTERN.sub(lambda match: values[int(match[1]) - 1], str(self.body)),
            "template": {
                "name": self.name,
                "locale": get_active_locale(),
                "parameters": values,
                "buttons": list(buttons),
            },
        }
