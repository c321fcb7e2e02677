"""Edits of notes and formulations. An edit never destroys text."""

from typing import Any
from uuid import UUID, uuid4

from django.utils import timezone
from rest_framework import status

from enquadre.core.errors import RequestError
from enquadre.records.models import Formulation, ProgressNote

REVISION_FIELDS = ("revision_id", "revision_number", "updated_at")


class PreconditionFailedError(RequestError):
    status_code = status.HTTP_412_PRECONDITION_FAILED


def save_revision(
    text: ProgressNote | Formulation,
    *,
    revision_id: UUID,
    base_revision_id: UUID,
    conflicting_text: dict[str, Any] | None = None,
    **fields: Any,
) -> None:
    """Make `fields` the current revision of `text`. The caller holds a row lock.

    A known `revision_id` is a replay and changes nothing. `conflicting_text` holds the fields of an edit that
    was refused and then not chosen; it is stored as the revision before the new one.
    """
    if revision_id == text.revision_id or text.revisions.filter(revision_id=revision_id).exists():
        return
    if base_revision_id != text.revision_id:
        raise PreconditionFailedError(
            code="revision_conflict",
            message=f"base_revision_id must be {text.revision_id}, got {base_revision_id}",
        )
    if conflicting_text:
        _replace_current_revision(text, revision_id=uuid4(), fields=conflicting_text)
    _replace_current_revision(text, revision_id=revision_id, fields=fields)


def _replace_current_revision(
    text: ProgressNote | Formulation, *, revision_id: UUID, fields: dict[str, Any]
) -> None:
    if text.revision_number > 0:
        text.revisions.create(**{name: getattr(text, name) for name in (*fields, *REVISION_FIELDS)})
    for name, value in fields.items():
        setattr(text, name, value)
    text.revision_id = revision_id
    text.revision_number += 1
    text.updated_at = timezone.now()
    text.save()
