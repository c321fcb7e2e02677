from io import BytesIO
from zipfile import ZipFile

import pytest

from test.factories.accounts import PASSWORD


@pytest.fixture
def request_export(api_client, run_on_commit):
    """A function that requests an export and runs its task."""

    def request(password=PASSWORD):
        with run_on_commit():
            return api_client.post("/account-export", {"password": password})

    return request


@pytest.fixture
def download_archive(api_client, client, request_export):
    """A function that exports the account, and opens the file as a browser without a token gets it."""

    def download():
        request_export()
        url = api_client.post("/account-export/link").json()["url"]
        return ZipFile(BytesIO(client.get(url).getvalue()))

    return download


@pytest.fixture
def request_deletion(api_client, run_on_commit):
    def request(password=PASSWORD):
        with run_on_commit():
            return api_client.post("/account/deletion", {"password": password})

    return request


@pytest.fixture
def list_stored_files(media_root):
    return lambda: sorted(path for path in media_root.rglob("*") if path.is_file())
