import os
from datetime import timedelta

import pytest

from enquadre.core.encrypted_files import store_encrypted_file


@pytest.fixture
def stored_file(current_time, account, media_root):
    file = store_encrypted_file([b"content"])
    os.utime(media_root / file.storage_path, (current_time.timestamp(),) * 2)
    return file


@pytest.mark.parametrize(("hour_count", "expected_file_count"), [(23, 1), (25, 0)])
def test_file_without_row_is_deleted_after_one_day(
    stored_file, advance_clock, list_stored_files, hour_count, expected_file_count
):
    stored_file.delete()

    advance_clock(timedelta(hours=hour_count))

    assert len(list_stored_files()) == expected_file_count


def test_file_with_row_is_kept(stored_file, advance_clock, list_stored_files):
    advance_clock(timedelta(days=2))

    assert len(list_stored_files()) == 1


def test_directory_of_unknown_account_is_kept(account, stored_file, advance_clock, list_stored_files):
    account.delete()

    advance_clock(timedelta(days=2))

    assert len(list_stored_files()) == 1
