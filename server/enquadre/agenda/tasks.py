from datetime import datetime, timedelta
from uuid import UUID

from celery import shared_task
from django.db import transaction

from enquadre.accounts.subscriptions import is_account_operating
from enquadre.agenda.session_services import publish_session_changes
from enquadre.core.account_scope import activate_account_scope
from enquadre.core.jobs import enqueue_after_commit, lock_available_rows, register_scan
from enquadre.scheduling.models import Series
from enquadre.scheduling.series import RENEWAL_LEAD_TIME, renew_series


@shared_task
@transaction.atomic
def renew_due_series(series_id: UUID, current_time: datetime) -> None:
    series = lock_available_rows(Series.unscoped.filter(id=series_id)).first()
    if series is not None and is_account_operating(series.account):
        with activate_account_scope(series.account):
            publish_session_changes(renew_series(series, current_time=current_time))


@register_scan(interval=timedelta(hours=1))
def enqueue_series_renewals(*, current_time: datetime) -> None:
    due_series = Series.unscoped.filter(
        renews_automatically=True, last_start__lte=current_time + RENEWAL_LEAD_TIME
    )
    for series_id in due_series.values_list("id", flat=True):
        enqueue_after_commit(renew_due_series, series_id, current_time)
