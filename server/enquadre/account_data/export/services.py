from datetime import timedelta

from django.db import transaction
from django.db.models import QuerySet
from django.utils import timezone

from enquadre.account_data.models import AccountExport
from enquadre.accounts.models import Account
from enquadre.core.account_scope import get_active_account_id
from enquadre.core.encrypted_files import delete_encrypted_file
from enquadre.core.invalidation import broadcast_invalidation
from enquadre.core.rate_limits import RateLimit

EXPORT_RESOURCE = "account-export"
EXPORT_RATE_LIMIT = RateLimit("account-export", max_attempt_count=5, window=timedelta(minutes=15))


def find_current_export() -> AccountExport | None:
    return AccountExport.objects.exclude(expires_at__lte=timezone.now()).select_related("file").first()


@transaction.atomic
def create_export() -> AccountExport:
    """Replace the account's export with a pending one. One that is in progress is returned instead."""
    Account.objects.select_for_update(no_key=True).get(id=get_active_account_id())
    current_export = find_current_export()
    if current_export and current_export.is_in_progress:
        return current_export
    EXPORT_RATE_LIMIT.consume_attempt(str(get_active_account_id()))
    delete_exports(AccountExport.objects.all())
    broadcast_invalidation(EXPORT_RESOURCE)
    return AccountExport.objects.create()


@transaction.atomic
def delete_exports(exports: QuerySet[AccountExport]) -> None:
    """Delete `exports` with their files. A worker that is building one stops at its next progress report."""
    for export in exports.select_for_update():
        export.delete()
        if export.file:
            delete_encrypted_file(export.file)
        broadcast_invalidation(EXPORT_RESOURCE)
