"""Every row of the active account as JSON, decrypted, without its secrets."""

import re
from collections.abc import Iterable, Iterator
from typing import Any

import orjson
from django.utils.text import slugify

from enquadre.account_data.account_models import get_account_models
from enquadre.account_data.export.zip_stream import ArchiveEntry
from enquadre.account_data.models import AccountExport
from enquadre.accounts.serializers import AccountSerializer
from enquadre.calendar_sync.models import CalendarAuthorization, CalendarConnection, EventLink
from enquadre.core.account_scope import get_active_account
from enquadre.core.models import AccountOwnedModel, EncryptedFile
from enquadre.recordings.models import AudioPart

QUERY_CHUNK_SIZE = 100

# Keys, credentials and the server's own bookkeeping.
INTERNAL_MODELS = {
    AccountExport,
    AudioPart,
    CalendarAuthorization,
    CalendarConnection,
    EncryptedFile,
    EventLink,
}
SECRET_NAME_PATTERN = re.compile("token|secret|password|private_key|digest")
# Secret columns whose names do not say so. An unsent message or e-mail can hold a link's token.
SECRET_FIELD_LABELS = {"core.OutgoingEmail.body", "messaging.OutgoingMessage.content"}


def build_table_entries(directory: str) -> Iterator[ArchiveEntry]:
    account_row = dict(AccountSerializer(get_active_account()).data)
    yield ArchiveEntry(f"{directory}/account.json", _encode_json_array([account_row]))
    for model in get_account_models():
        if model not in INTERNAL_MODELS:
            rows = model.objects.order_by("created_at", "id").values(*_get_exported_columns(model))
            path = f"{directory}/{model._meta.app_label}/{slugify(str(model._meta.verbose_name))}.json"
            yield ArchiveEntry(path, _encode_json_array(rows.iterator(QUERY_CHUNK_SIZE)))


def _get_exported_columns(model: type[AccountOwnedModel]) -> list[str]:
    return [
        field.attname
        for field in model._meta.fields
        if not SECRET_NAME_PATTERN.search(field.name) and str(field) not in SECRET_FIELD_LABELS
    ]


def _encode_json_array(rows: Iterable[dict[str, Any]]) -> Iterator[bytes]:
    yield b"["
    for index, row in enumerate(rows):
        separator = b",\n" if index else b"\n"
        yield separator + orjson.dumps(row, default=str, option=orjson.OPT_INDENT_2 | orjson.OPT_UTC_Z)
    yield b"\n]\n"
