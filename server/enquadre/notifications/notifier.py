from dataclasses import dataclass
from typing import Protocol
from uuid import UUID

from django.conf import settings
from django.utils.module_loading import import_string

from enquadre.notifications.models import SubjectKind


@dataclass(frozen=True)
class Subject:
    kind: SubjectKind
    id: UUID | None = None
    patient_id: UUID | None = None


class Notifier(Protocol):
    def send(
        self,
        account_id: UUID,
        title: str,
        body: str,
        *,
        subject: Subject | None = None,
        is_urgent: bool = False,
    ) -> None:
        """Alert the account's owner. `title` and `body` hold no clinical text. Failures are only logged."""


def get_notifier() -> Notifier:
    notifier: Notifier = import_string(settings.NOTIFIER)()
    return notifier
