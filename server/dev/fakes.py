"""In-memory stand-ins, selected by the NOTIFIER and SUBSCRIPTION_STATUS settings."""

from dataclasses import dataclass
from typing import ClassVar
from uuid import UUID

from enquadre.notifications.notifier import Subject


@dataclass(frozen=True)
class NotifierCall:
    account_id: UUID
    title: str
    body: str
    subject: Subject | None
    is_urgent: bool


class FakeNotifier:
    calls: ClassVar[list[NotifierCall]] = []

    def send(
        self,
        account_id: UUID,
        title: str,
        body: str,
        *,
        subject: Subject | None = None,
        is_urgent: bool = False,
    ) -> None:
        self.calls.append(NotifierCall(account_id, title, body, subject, is_urgent))


class FakeSubscriptionStatus:
    result: ClassVar[bool] = True

    def is_active(self, account_id: UUID) -> bool:
        return self.result
