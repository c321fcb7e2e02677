import pytest
from cryptography.exceptions import InvalidTag

from enquadre.core.encrypted_files import delete_encrypted_file, read_encrypted_file, store_encrypted_file

pytestmark = pytest.mark.usefixtures("account")

CHUNKS = [b"secret" * 50_000, b"end"]


def test_stored_file_reads_back_unchanged():
    assert b"".join(read_encrypted_file(store_encrypted_file(CHUNKS))) == b"".join(CHUNKS)


def test_stored_bytes_hold_no_plaintext(media_root):
    file = store_encrypted_file(CHUNKS)

    assert b"secret" not in (media_root / file.storage_path).read_bytes()


def test_reading_truncated_file_raises(media_root):
    file = store_encrypted_file(CHUNKS)
    path = media_root / file.storage_path
    path.write_bytes(path.read_bytes()[:-20])

    with pytest.raises(InvalidTag):
        list(read_encrypted_file(file))


def test_delete_removes_stored_bytes(media_root, run_on_commit):
    file = store_encrypted_file(CHUNKS)
    path = media_root / file.storage_path

    with run_on_commit():
        delete_encrypted_file(file)

    assert not path.exists()
