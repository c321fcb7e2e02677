"""Streams files into and out of Django's storage. No plaintext touches the disk."""

import tempfile
from collections.abc import Iterable, Iterator

from cryptography.cobblestone import Cobblestone256Decryptor, Cobblestone256Encryptor
from django.core.files import File
from django.core.files.storage import default_storage
from django.db import transaction

from enquadre.core.models import EncryptedFile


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
