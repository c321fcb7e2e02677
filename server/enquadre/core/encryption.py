"""Model fields that are stored as Fernet tokens. A failed decryption raises `InvalidToken`."""

import json
from functools import cache
from typing import TYPE_CHECKING, Any

from cryptography.fernet import Fernet, MultiFernet
from django.conf import settings
from django.core.exceptions import FieldError
from django.db import models

if TYPE_CHECKING:
    from django.db.models.lookups import Lookup


@cache
def _build_fernet(keys: tuple[str, ...]) -> MultiFernet:
    return MultiFernet([Fernet(key) for key in keys])


def get_fernet() -> MultiFernet:
    return _build_fernet(tuple(settings.ENCRYPTION_KEYS))


class EncryptedField(models.TextField[Any, Any]):
    def serialize_value(self, value: Any) -> str:
        return str(value)

    def deserialize_value(self, plaintext: str) -> Any:
        return plaintext

    def get_prep_value(self, value: Any) -> Any:
        if value is None:
            return None
        plaintext = self.serialize_value(value)
        return get_fernet().encrypt(plaintext.encode()).decode() if plaintext else ""

    def from_db_value(self, value: str | None, *_: Any) -> Any:
        return self.deserialize_value(get_fernet().decrypt(value).decode()) if value else value

    def get_lookup(self, lookup_name: str) -> "type[Lookup[Any]] | None":
        if lookup_name != "isnull":
            raise FieldError(f"Encrypted field {self.name!r} does not support lookup {lookup_name!r}")
        return super().get_lookup(lookup_name)


class EncryptedTextField(EncryptedField):
    """The empty string is stored as is."""


class EncryptedJSONField(EncryptedField):
    def serialize_value(self, value: Any) -> str:
        return json.dumps(value)

    def deserialize_value(self, plaintext: str) -> Any:
        return json.loads(plaintext)

    def to_python(self, value: Any) -> Any:
        return value
