from django.db import models
from django.utils import timezone

from enquadre.core.encryption import EncryptedJSONField, EncryptedTextField
from enquadre.core.models import AccountOwnedModel

MAX_NAME_LENGTH = 80
MAX_TEXT_LENGTH = 20_000


class SupervisionCase(AccountOwnedModel):
    """A supervisee's case. It is known by its alias only, so it has no relation to a patient."""

    alias = EncryptedTextField(max_length=MAX_NAME_LENGTH)
    summary = EncryptedTextField(blank=True, max_length=MAX_TEXT_LENGTH)
    # When the case or one of its opinions was last written.
    last_activity_at = models.DateTimeField(default=timezone.now, editable=False)

    class Meta:
        indexes = [
            models.Index(fields=["account", "-last_activity_at", "-id"], name="supervision_case_recent")
        ]


class Opinion(AccountOwnedModel):
    case = models.ForeignKey(SupervisionCase, on_delete=models.CASCADE, db_index=False)
    body = EncryptedTextField(max_length=MAX_TEXT_LENGTH)
    date = models.DateField()

    class Meta:
        indexes = [
            models.Index(fields=["case", "date", "created_at"], name="opinion_by_case"),
            models.Index(fields=["account", "date", "created_at"], name="opinion_by_account"),
        ]


class SupervisionGroup(AccountOwnedModel):
    name = EncryptedTextField(max_length=MAX_NAME_LENGTH)
    # A list of names.
    members = EncryptedJSONField(default=list)


class Meeting(AccountOwnedModel):
    # Null for an individual supervision. Deleting a group keeps its meetings and their notes.
    group = models.ForeignKey(
        SupervisionGroup, on_delete=models.SET_NULL, null=True, blank=True, db_index=False
    )
    date = models.DateTimeField()
    notes = EncryptedTextField(blank=True, max_length=MAX_TEXT_LENGTH)

    class Meta:
        indexes = [
            models.Index(fields=["account", "date", "id"], name="meeting_by_account"),
            models.Index(fields=["group", "date", "id"], name="meeting_by_group"),
        ]
