"""Screening scales. Each JSON file in scale_definitions/ defines one, in every supported language."""

import json
from dataclasses import dataclass
from functools import cache
from pathlib import Path
from typing import Any

from django.db import models

from enquadre.core.account_scope import get_active_account

DEFINITIONS_DIRECTORY = Path(__file__).parent / "scale_definitions"


class Severity(models.TextChoices):
    """Selects the colour of a band in the app."""

    LOW = "low"
    MODERATE = "moderate"
    HIGH = "high"


@dataclass(frozen=True)
class Option:
    value: int
    label: str


@dataclass(frozen=True)
class Item:
    id: str
    # The lead-in that the published form prints above the item. It may be empty.
    stem: str
    text: str
    options: list[Option]
    # An item that is not scored is also optional.
    is_scored: bool = True
    # An answer of this value or more raises a risk flag.
    min_risk_value: int | None = None

    def find_option(self, value: int) -> Option | None:
        return next((option for option in self.options if option.value == value), None)


@dataclass(frozen=True)
class Band:
    id: str
    min_score: int
    max_score: int
    severity: Severity
    label: str
    short_label: str


@dataclass(frozen=True)
class Scale:
    id: str
    sort_order: int
    short_name: str
    name: str
    topic: str
    duration_minutes: int
    credit: str
    instructions: str
    items: list[Item]
    # In ascending order of score, with no gap.
    bands: list[Band]

    @property
    def min_score(self) -> int:
        return self.bands[0].min_score

    @property
    def max_score(self) -> int:
        return self.bands[-1].max_score

    def get_band(self, score: int) -> Band:
        for band in self.bands:
            if band.min_score <= score <= band.max_score:
                return band
        raise ValueError(f"score must be {self.min_score}..{self.max_score} for {self.id}, got {score}")


def get_scale(scale_id: str) -> Scale:
    """Return the scale in the active account's language."""
    return load_scales(get_active_account().language)[scale_id]


@cache
def load_scales(language: str) -> dict[str, Scale]:
    """Return every scale by id, in display order."""
    scales = [read_scale(path, language) for path in DEFINITIONS_DIRECTORY.glob("*.json")]
    return {scale.id: scale for scale in sorted(scales, key=lambda scale: scale.sort_order)}


def read_scale(path: Path, language: str) -> Scale:
    # An object keyed by language is a translated text: the hook replaces it with its string in `language`.
    fields = json.loads(path.read_bytes(), object_hook=lambda mapping: mapping.get(language, mapping))
    item_defaults = fields.pop("item_defaults")
    items = [_build_item(item_defaults | item_fields) for item_fields in fields.pop("items")]
    bands = [_build_band(band_fields) for band_fields in fields.pop("bands")]
    return Scale(**fields, items=items, bands=bands)


def _build_item(fields: dict[str, Any]) -> Item:
    options = [Option(**option_fields) for option_fields in fields.pop("options")]
    return Item(**fields, options=options)


def _build_band(fields: dict[str, Any]) -> Band:
    fields.setdefault("short_label", fields["label"])
    severity = Severity(fields.pop("severity"))
    return Band(**fields, severity=severity)
