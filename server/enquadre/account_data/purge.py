from datetime import datetime, timedelta
from uuid import UUID

from django.contrib.admin.models import LogEntry
from django.db import connection, transaction
from django.db.models import QuerySet

from enquadre.account_data.account_models import get_account_models
from enquadre.accounts.models import DELETION_GRACE_PERIOD, Account
from enquadre.calendar_sync.connections import revoke_calendar_grant
from enquadre.core.account_scope import get_active_account
from enquadre.core.encrypted_files import delete_storage_directory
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
            delete_storage_directory()
            _delete_tenant_rows(account.id)
            # The admin's history names the account without a foreign key to it.
            LogEntry.objects.filter(object_id=str(account.id)).delete()
            broadcast_invalidation("account")
            account.delete()


def _delete_tenant_rows(account_id: UUID) -> None:
    """The ORM's cascade would load every row. Foreign keys are checked at commit, so any order works."""
    with connection.cursor() as cursor:
        for model in get_account_models():
            table_name = connection.ops.quote_name(model._meta.db_table)
            cursor.execute(f"DELETE FROM {table_name} WHERE account_id = %s", [account_id])  # noqa: S608
