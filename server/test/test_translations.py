"""Every translatable server text has a compiled Portuguese translation in its own app."""

from io import BytesIO
from pathlib import Path

import pytest
from babel.messages.extract import DEFAULT_KEYWORDS, extract
from babel.messages.mofile import read_mo
from babel.messages.pofile import read_po
from django.conf import settings
from django.utils.translation.template import templatize

APP_DIRECTORIES = sorted(path.parent for path in (settings.BASE_DIR / "enquadre").glob("*/__init__.py"))
KEYWORDS = {**DEFAULT_KEYWORDS, "gettext_lazy": None, "gettext_noop": None}
CATALOG_PATH = Path("locale/pt_BR/LC_MESSAGES/django.po")


def get_singular(message_id):
    return message_id if isinstance(message_id, str) else message_id[0]


def read_python_source(path):
    if path.suffix == ".py":
        return path.read_bytes()
    return "\n".join(line.strip() for line in templatize(path.read_text()).splitlines()).encode()


def extract_message_ids(app_directory):
    paths = [path for path in app_directory.rglob("*") if path.suffix in {".py", ".html", ".txt"}]
    sources = [read_python_source(path) for path in paths if not {"tests", "static"} & set(path.parts)]
    return {
        get_singular(message[1])
        for source in sources
        for message in extract("python", BytesIO(source), KEYWORDS)
    }


def read_translations(path, read_catalog):
    if not path.exists():
        return {}
    with path.open("rb") as file:
        messages = [message for message in read_catalog(file) if message.id and message.string]
    return {get_singular(message.id): get_singular(message.string) for message in messages}


@pytest.mark.parametrize("app_directory", APP_DIRECTORIES, ids=lambda path: path.name)
def test_catalog_has_exactly_the_messages_in_use(app_directory):
    translations = read_translations(app_directory / CATALOG_PATH, read_po)

    assert set(translations) == extract_message_ids(app_directory)


@pytest.mark.parametrize("app_directory", APP_DIRECTORIES, ids=lambda path: path.name)
def test_compiled_catalog_is_current(app_directory):
    catalog_path = app_directory / CATALOG_PATH

    assert read_translations(catalog_path.with_suffix(".mo"), read_mo) == read_translations(
        catalog_path, read_po
    )
