"""Requesting and cancelling the active account's deletion. `is_account_operating` reads the request."""

from datetime import datetime

from django.conf import settings
from django.db import transaction
from django.urls import reverse
from django.utils import timezone
from django.utils.translation import gettext as _

from enquadre.accounts.emails import queue_owner_email
from enquadre.accounts.models import DELETION_GRACE_PERIOD, Account
from enquadre.core.account_scope import get_active_account
from enquadre.core.formatting import format_instant
from enquadre.core.invalidation import broadcast_invalidation
from enquadre.core.mail_queue import delete_unsent_emails
from enquadre.core.models import OutgoingEmail
from enquadre.messaging.models import MessageState, OutgoingMessage
from enquadre.messaging.services import delete_unsent_message


@transaction.atomic
def request_deletion() -> None:
    """Schedule the purge. A repeated request keeps the first date and sends no second e-mail."""
    account = get_active_account()
    account.refresh_from_db(from_queryset=Account.objects.select_for_update(no_key=True))
    if account.deletion_requested_at:
        return
    account.deletion_requested_at = timezone.now()
    account.save(update_fields=["deletion_requested_at"])
    for message in OutgoingMessage.objects.filter(state=MessageState.PENDING):
        delete_unsent_message(message.id)
        broadcast_invalidation(*message.resources)
    delete_unsent_emails(OutgoingEmail.objects.exclude(patient_id=None))
    _queue_deletion_email(purge_at=account.deletion_requested_at + DELETION_GRACE_PERIOD)
    broadcast_invalidation("account")


def cancel_deletion() -> None:
    account = get_active_account()
    account.deletion_requested_at = None
    account.save(update_fields=["deletion_requested_at"])
    broadcast_invalidation("account")


def _queue_deletion_email(*, purge_at: datetime) -> None:
    queue_owner_email(
        subject=_("Enquadre: your account will be deleted"),
        paragraphs=[
            _("Your account and all its data will be erased for good on %(deadline)s.")
            % {"deadline": format_instant(purge_at)},
            _("Reminders, patient links and calendar sync have stopped."),
            _("Until then, you can export your records or cancel the deletion, in the app or on this page:"),
            settings.PUBLIC_URL + reverse("my-data"),
            _("If you did not ask for this, cancel the deletion and change your password."),
        ],
    )
