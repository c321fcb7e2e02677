"""The wording of reminders."""

from datetime import datetime

from babel.dates import format_datetime
from django.utils.translation import gettext as _
from django.utils.translation import gettext_lazy

from enquadre.core.account_scope import get_active_account
from enquadre.core.formatting import format_local_time, get_active_locale
from enquadre.messaging.channel import Button, MessageContent
from enquadre.messaging.message_templates import MessageTemplate
from enquadre.reminders.models import ReplyKind

REMINDER_TEMPLATE = MessageTemplate(
    name="session_reminder",
    body=gettext_lazy(
        "Hello! This is a reminder of the session of {{1}} with {{2}}, booked for {{3}}, at {{4}}.\n\n"
        "Please tap a button below to answer."
    ),
)
REMINDER_WITH_NOTE_TEMPLATE = MessageTemplate(
    name="session_reminder_with_note",
    body=gettext_lazy(
        "Hello! This is a reminder of the session of {{1}} with {{2}}, booked for {{3}}, at {{4}}.\n\n"
        "About this session: {{5}}\n\n"
        "Please tap a button below to answer."
    ),
)


def format_session_date(start: datetime) -> str:
    return format_datetime(
        start, _("EEEE, MMMM d"), tzinfo=get_active_account().tzinfo, locale=get_active_locale()
    )


def build_reminder_content(
    *, first_name: str, start: datetime, personal_note: str, token: str
) -> MessageContent:
    parameters = [first_name, get_active_account().name, format_session_date(start), format_local_time(start)]
    buttons: list[Button] = [
        {"kind": "quick_reply", "label": _("Confirm"), "value": f"{ReplyKind.CONFIRM}:{token}"},
        {"kind": "quick_reply", "label": _("Reschedule"), "value": f"{ReplyKind.RESCHEDULE}:{token}"},
    ]
    if personal_note:
        return REMINDER_WITH_NOTE_TEMPLATE.build_content([*parameters, personal_note], buttons)
    return REMINDER_TEMPLATE.build_content(parameters, buttons)
