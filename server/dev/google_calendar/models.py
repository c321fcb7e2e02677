from collections.abc import Iterator
from contextlib import contextmanager

from django.db import models, transaction

from dev.google_calendar.google_account import GoogleAccount


class StoredGoogleAccount(models.Model):
    """A `GoogleAccount` that the web and worker processes share."""

    email = models.TextField(primary_key=True)
    state = models.JSONField()
    updated_at = models.DateTimeField(auto_now=True)


@contextmanager
def edit_google_account(email: str) -> Iterator[GoogleAccount]:
    with transaction.atomic():
        row, _ = StoredGoogleAccount.objects.select_for_update().get_or_create(
            email=email, defaults={"state": {"email": email}}
        )
        account = GoogleAccount(**row.state)
        yield account
        row.state = vars(account)
        row.save()
