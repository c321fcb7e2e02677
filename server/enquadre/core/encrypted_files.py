"""Streams files into and out of Django's storage. No plaintext touches the disk."""

import tempfile
from collections.abc import Iterable, Iterator
from contextlib import suppress
from datetime import timedelta

from cryptography.cobblestone import Cobblestone256Decryptor, Cobblestone256Encryptor
from django.core.files import File
from django.core.files.storage import default_storage
from django.db import transaction
from django.utils import timezone

from enquadre.core.account_scope import get_active_account_id
from enquadre.core.models import EncryptedFile

# The row of a newer file may belong to a transaction that has not committed yet.
MIN_ORPHAN_AGE = timedelta(days=1)


def store_encrypted_file(chunks: Iterable[bytes]) -> EncryptedFile:
    key = Cobblestone256Encryptor.generate_key()
    file = EncryptedFile(hex_key=key.hex())
    encryptor = Cobblestone256Encryptor(key, file.id.bytes)
    with tempfile.TemporaryFile() as ciphertext:
        for chunk in chunks:
            file.byte_count += len(chunk)
            ciphertext.write(encryptor.update(chunk))
        ciphertext.write(encryptor.finalize())
        default_storage.save(file.storage_path, File(ciphertext))
    file.save()
    return file


def read_encrypted_file(file: EncryptedFile) -> Iterator[bytes]:
    """Yield the plaintext in chunks. A truncated or modified file raises `InvalidTag`."""
    decryptor = Cobblestone256Decryptor(bytes.fromhex(file.hex_key), file.id.bytes)
    with default_storage.open(file.storage_path) as ciphertext:
        for chunk in ciphertext.chunks():
            yield decryptor.update(chunk)
    yield decryptor.finalize()


def delete_encrypted_file(file: EncryptedFile) -> None:
    """Delete the row, and the stored bytes once the transaction commits."""
    storage_path = file.storage_path
    file.delete()
    transaction.on_commit(lambda: default_storage.delete(storage_path))


def delete_orphaned_files() -> None:
    """Delete the active account's stored files that have no row, as after a rollback or a killed process."""
    stored_paths = _list_stored_paths()
    referenced_paths = {file.storage_path for file in EncryptedFile.objects.only("account")}
    for path in stored_paths - referenced_paths:
        # `delete_encrypted_file` can remove the file after it was listed.
        with suppress(FileNotFoundError):
            if timezone.now() - default_storage.get_modified_time(path) > MIN_ORPHAN_AGE:
                default_storage.delete(path)


def delete_storage_directory() -> None:
    """Delete every stored file of the active account, with or without a row."""
    for path in _list_stored_paths():
        default_storage.delete(path)
    default_storage.delete(str(get_active_account_id()))


def _list_stored_paths() -> set[str]:
    directory = str(get_active_account_id())
    try:
        _, file_names = default_storage.listdir(directory)
    except FileNotFoundError:
        return set()
    return {f"{directory}/{file_name}" for file_name in file_names}
