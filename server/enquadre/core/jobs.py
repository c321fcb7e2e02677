"""Background work. PostgreSQL rows are the schedule, so losing Redis delays work and loses none."""

from collections.abc import Callable
from datetime import datetime, timedelta
from typing import Any, Protocol, TypeVar

from celery import Task, current_app, shared_task
from django.db import transaction
from django.db.models import Model, QuerySet
from django.utils import timezone

ModelT = TypeVar("ModelT", bound=Model)


class Scan(Protocol):
    __name__: str

    def __call__(self, *, current_time: datetime) -> None: ...


SCANS: dict[str, Scan] = {}


@shared_task
def run_scan(name: str) -> None:
    SCANS[name](current_time=timezone.now())


def register_scan(*, interval: timedelta) -> Callable[[Scan], Scan]:
    """Make beat call the decorated function every `interval`. Use it in an app's `tasks` module."""

    def register(scan: Scan) -> Scan:
        name = scan.__name__
        SCANS[name] = scan
        current_app.add_periodic_task(
            interval.total_seconds(), run_scan.s(name), name=name, expires=interval.total_seconds()
        )
        return scan

    return register


def enqueue_after_commit(task: "Task[..., Any]", *arguments: Any) -> None:
    """Enqueue `task` once the transaction commits. A broker failure is only logged; a scan must cover it."""
    transaction.on_commit(lambda: task.delay(*arguments), robust=True)


def lock_available_rows(rows: QuerySet[ModelT]) -> QuerySet[ModelT]:
    """Lock those of `rows` that no other worker holds, and load their accounts without locking them."""
    return rows.select_related("account").select_for_update(skip_locked=True, no_key=True, of=("self",))
