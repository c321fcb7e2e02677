"""One worker's attempt to build an export. A superseded attempt stores nothing."""

import logging
from datetime import timedelta
from functools import partial
from typing import Any
from uuid import UUID

from django.db import transaction
from django.utils import timezone
from django.utils.translation import gettext as _

from enquadre.account_data.export.contents import build_archive_entries
from enquadre.account_data.export.services import EXPORT_RESOURCE
from enquadre.account_data.export.zip_stream import stream_zip
from enquadre.account_data.models import AccountExport, ExportState
from enquadre.core.encrypted_files import delete_encrypted_file, store_encrypted_file
from enquadre.core.invalidation import broadcast_invalidation
from enquadre.core.jobs import lock_available_rows
from enquadre.core.models import EncryptedFile
from enquadre.notifications.models import SubjectKind
from enquadre.notifications.notifier import Subject, get_notifier

EXPORT_LIFETIME = timedelta(hours=48)
MAX_ATTEMPT_COUNT = 3

logger = logging.getLogger(__name__)


class AttemptSupersededError(Exception):
    pass


@transaction.atomic
def claim_export(export_id: UUID) -> AccountExport | None:
    pending_exports = AccountExport.unscoped.filter(id=export_id, state=ExportState.PENDING)
    export = lock_available_rows(pending_exports).first()
    if export is not None:
        export.state = ExportState.RUNNING
        export.attempt_count += 1
        export.heartbeat_at = timezone.now()
        export.save()
    return export


def run_attempt(export: AccountExport) -> None:
    entries = build_archive_entries(partial(_report_progress, export))
    local_time = export.account.convert_to_local_time(timezone.now())
    try:
        file = store_encrypted_file(stream_zip(entries, modified_at=local_time))
    except AttemptSupersededError:
        return
    except Exception:
        logger.exception("Attempt %s of export_id=%s failed", export.attempt_count, export.id)
        fail_attempt(export)
    else:
        _complete_attempt(export, file)


@transaction.atomic
def fail_attempt(export: AccountExport) -> None:
    if export.attempt_count < MAX_ATTEMPT_COUNT:
        _update_attempt(export, state=ExportState.PENDING, progress_percent=0)
    elif _update_attempt(export, state=ExportState.FAILED, expires_at=timezone.now() + EXPORT_LIFETIME):
        _notify_owner(export, _("Your export failed"), _("Your data is safe. Please try again."))


@transaction.atomic
def _complete_attempt(export: AccountExport, file: EncryptedFile) -> None:
    expires_at = timezone.now() + EXPORT_LIFETIME
    if _update_attempt(export, state=ExportState.READY, file=file, expires_at=expires_at):
        _notify_owner(export, _("Your export is ready"), _("Download it within 48 hours."))
    else:
        delete_encrypted_file(file)


def _report_progress(export: AccountExport, progress_percent: int) -> None:
    if progress_percent == export.progress_percent:
        return
    export.progress_percent = progress_percent
    if not _update_attempt(export, progress_percent=progress_percent, heartbeat_at=timezone.now()):
        raise AttemptSupersededError


def _update_attempt(export: AccountExport, **values: Any) -> bool:
    """Store `values` if this attempt still holds the claim, and return whether it does."""
    claimed_export = AccountExport.objects.filter(
        id=export.id, state=ExportState.RUNNING, attempt_count=export.attempt_count
    )
    holds_claim = bool(claimed_export.update(**values))
    broadcast_invalidation(EXPORT_RESOURCE)
    return holds_claim


def _notify_owner(export: AccountExport, title: str, body: str) -> None:
    get_notifier().send(export.account_id, title, body, subject=Subject(SubjectKind.ACCOUNT_EXPORT))
