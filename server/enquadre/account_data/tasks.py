from datetime import datetime, timedelta
from uuid import UUID

from celery import shared_task

from enquadre.account_data.export.attempts import claim_export, fail_attempt, run_attempt
from enquadre.account_data.export.services import create_export, delete_exports
from enquadre.account_data.models import AccountExport, ExportState
from enquadre.account_data.purge import get_accounts_due_for_purge, purge_account
from enquadre.accounts.models import Account
from enquadre.core.account_scope import activate_account_scope
from enquadre.core.encrypted_files import delete_orphaned_files
from enquadre.core.jobs import enqueue_after_commit, register_scan

HEARTBEAT_TIMEOUT = timedelta(minutes=15)


def start_export() -> AccountExport:
    export = create_export()
    enqueue_after_commit(build_export, export.id)
    return export


@shared_task
def build_export(export_id: UUID) -> None:
    if export := claim_export(export_id):
        with activate_account_scope(export.account):
            run_attempt(export)


@register_scan(interval=timedelta(minutes=1))
def enqueue_pending_exports(*, current_time: datetime) -> None:
    exports = AccountExport.unscoped.select_related("account")
    for export in exports.filter(
        state=ExportState.RUNNING, heartbeat_at__lte=current_time - HEARTBEAT_TIMEOUT
    ):
        with activate_account_scope(export.account):
            fail_attempt(export)
    for export_id in exports.filter(state=ExportState.PENDING).values_list("id", flat=True):
        enqueue_after_commit(build_export, export_id)


@register_scan(interval=timedelta(minutes=5))
def delete_expired_exports(*, current_time: datetime) -> None:
    for export in AccountExport.unscoped.select_related("account").filter(expires_at__lte=current_time):
        with activate_account_scope(export.account):
            delete_exports(AccountExport.objects.filter(id=export.id))


@shared_task
def purge_due_account(account_id: UUID, current_time: datetime) -> None:
    if account := get_accounts_due_for_purge(current_time).filter(id=account_id).first():
        with activate_account_scope(account):
            purge_account(current_time=current_time)


@register_scan(interval=timedelta(minutes=15))
def enqueue_account_purges(*, current_time: datetime) -> None:
    for account_id in get_accounts_due_for_purge(current_time).values_list("id", flat=True):
        enqueue_after_commit(purge_due_account, account_id, current_time)


@shared_task
def clean_up_storage() -> None:
    """Only existing accounts are visited, so a wrong DATABASE_URL cannot empty the storage."""
    for account in Account.objects.iterator():
        with activate_account_scope(account):
            delete_orphaned_files()


@register_scan(interval=timedelta(hours=6))
def enqueue_storage_cleanup(*, current_time: datetime) -> None:
    enqueue_after_commit(clean_up_storage)
