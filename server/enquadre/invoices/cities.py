"""Brazil's municipalities, by IBGE code."""

import csv
import re
from dataclasses import dataclass
from functools import cache
from pathlib import Path

from enquadre.core.text import remove_accents

CITIES_PATH = Path(__file__).parent / "data" / "cities.csv"
MAX_RESULT_COUNT = 30


@dataclass(frozen=True)
class City:
    code: str
    name: str
    state: str


@cache
def get_cities_by_code() -> dict[str, City]:
    with CITIES_PATH.open(encoding="utf-8") as file:
        return {row["code"]: City(**row) for row in csv.DictReader(file)}


def search_cities(text: str) -> list[City]:
    """Match `text` against the name followed by the state, without accents, case or punctuation."""
    search_key = _build_search_key(text)
    if not search_key:
        return []
    matches = [(key, city) for key, city in _get_search_index() if search_key in key]
    matches.sort(key=lambda match: (not match[0].startswith(search_key), len(match[0])))
    return [city for _, city in matches[:MAX_RESULT_COUNT]]


@cache
def _get_search_index() -> list[tuple[str, City]]:
    return [(_build_search_key(city.name + city.state), city) for city in get_cities_by_code().values()]


def _build_search_key(text: str) -> str:
    return re.sub("[^a-z]", "", remove_accents(text).lower())
