from contextlib import suppress
from datetime import datetime, timedelta

from django.contrib.admin.models import LogEntry
from django.core.files.storage import default_storage
from django.db import transaction
from django.db.models import QuerySet

from enquadre.accounts.models import DELETION_GRACE_PERIOD, Account
from enquadre.calendar_sync.connections import revoke_calendar_grant
from enquadre.core.account_scope import get_active_account
from enquadre.core.invalidation import broadcast_invalidation

# How long a purge waits for Google to accept the revocation. After that, the only tokens are destroyed.
REVOCATION_RETRY_PERIOD = timedelta(days=2)


def get_accounts_due_for_purge(current_time: datetime) -> QuerySet[Account]:
    return Account.objects.filter(deletion_requested_at__lte=current_time - DELETION_GRACE_PERIOD)


def purge_account(*, current_time: datetime) -> None:
    """Delete every row and file of the active account. Its own row is the schedule, so it goes last."""
    account = get_active_account()
    delay = timedelta() if revoke_calendar_grant() else REVOCATION_RETRY_PERIOD
    due_accounts = get_accounts_due_for_purge(current_time - delay).filter(id=account.id)
    with transaction.atomic():
        if due_accounts.select_for_update(skip_locked=True).first():
            _delete_storage_directory(str(account.id))
            # The admin's history names the account without a foreign key to it.
            LogEntry.objects.filter(object_id=str(account.id)).delete()
            broadcast_invalidation("account")
            account.delete()


def _delete_storage_directory(directory: str) -> None:
    """Listing the directory also finds a file whose row was rolled back."""
    with suppress(FileNotFoundError):
        _, file_names = default_storage.listdir(directory)
        for file_name in file_names:
            default_storage.delete(f"{directory}/{file_name}")
    default_storage.delete(directory)
