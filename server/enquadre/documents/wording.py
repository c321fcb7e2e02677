"""The text of each template: the standard one under wordings/, or the psychologist's own."""

import re
from functools import cache
from pathlib import Path

from enquadre.core.account_scope import get_active_account
from enquadre.core.errors import RequestError
from enquadre.core.invalidation import broadcast_invalidation
from enquadre.documents.models import CustomWording
from enquadre.documents.placeholders import PLACEHOLDER_PATTERN, get_placeholder

WORDINGS_DIRECTORY = Path(__file__).parent / "wordings"
# A placeholder, half of one, or the [NAME] and ____ of a text pasted from a word processor.
BLANK_PATTERN = re.compile(rf"{PLACEHOLDER_PATTERN.pattern}|[{{}}]|\[[^\[\]\n]{{0,60}}\]|_{{3,10}}")


@cache
def _read_wording_file(language: str, name: str) -> str:
    return (WORDINGS_DIRECTORY / language / f"{name}.txt").read_text(encoding="utf-8").strip()


def get_standard_wording(template: str) -> str:
    return _read_wording_file(get_active_account().language, template)


def get_recording_clause() -> str:
    """The clause cannot be reworded, so a recorded consent always refers to what the recorder does."""
    return _read_wording_file(get_active_account().language, "recording_clause")


def get_wording(template: str) -> str:
    wording = CustomWording.objects.filter(template=template, language=get_active_account().language).first()
    return wording.text if wording else get_standard_wording(template)


def save_wording(*, template: str, text: str) -> None:
    for token in PLACEHOLDER_PATTERN.findall(text):
        try:
            get_placeholder(template, token)
        except KeyError as error:
            raise RequestError(
                code="unknown_placeholder",
                message=f"template={template} has no placeholder {token}",
                field="text",
                params={"placeholder": token},
            ) from error
    language = get_active_account().language
    if text == get_standard_wording(template):
        CustomWording.objects.filter(template=template, language=language).delete()
    else:
        CustomWording.objects.update_or_create(template=template, language=language, defaults={"text": text})
    broadcast_invalidation("document-templates")


def find_blank(body: str) -> str | None:
    """Return the first part of `body` that still waits for a value."""
    match = BLANK_PATTERN.search(body)
    return match[0] if match else None
