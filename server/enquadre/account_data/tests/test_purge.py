from datetime import timedelta

import pytest
from django.contrib.admin.models import CHANGE, LogEntry
from django.core.files.storage import default_storage
from django.db import connection
from django.utils import timezone

from enquadre.account_data.tasks import enqueue_account_purges
from enquadre.accounts.models import Account
from enquadre.accounts.services import issue_device_token
from enquadre.core.account_scope import activate_account_scope
from enquadre.core.encrypted_files import store_encrypted_file
from test.factories.account_data import create_row_of_each_model
from test.factories.accounts import AccountFactory
from test.factories.calendar_sync import CalendarConnectionFactory

pytestmark = pytest.mark.django_db


@pytest.fixture
def run_purge_scan(run_on_commit):
    def run(*, day_count=14):
        with run_on_commit():
            enqueue_account_purges(current_time=timezone.now() + timedelta(days=day_count))

    return run


@pytest.fixture(autouse=True)
def revocation_endpoint(httpserver, settings):
    settings.GOOGLE_CLIENT_ID = settings.GOOGLE_CLIENT_SECRET = "test"
    settings.GOOGLE_OAUTH_URL = httpserver.url_for("/oauth")
    endpoint = httpserver.expect_request("/oauth/revoke")
    endpoint.respond_with_json({})
    return endpoint


def create_account_pending_deletion(create_rows):
    account = AccountFactory(deletion_requested_at=timezone.now())
    issue_device_token(account)
    with activate_account_scope(account):
        create_rows()
    return account


def dump_database():
    """Return every row of every table as text."""
    rows = []
    with connection.cursor() as cursor:
        for table_name in connection.introspection.table_names():
            cursor.execute(f"SELECT '{table_name}', stored::text FROM {table_name} stored")
            rows += cursor.fetchall()
    return sorted(rows)


def test_purge_leaves_database_as_before_account_existed(other_account, run_purge_scan):
    with activate_account_scope(other_account):
        create_row_of_each_model()
    expected_rows = dump_database()
    account = create_account_pending_deletion(create_row_of_each_model)
    LogEntry.objects.log_actions(other_account.id, [account], CHANGE)

    run_purge_scan()

    assert dump_database() == expected_rows


def test_purge_leaves_storage_as_before_account_existed(other_account, run_purge_scan, media_root):
    with activate_account_scope(other_account):
        create_row_of_each_model()
    expected_paths = set(media_root.rglob("*"))
    create_account_pending_deletion(create_row_of_each_model)

    run_purge_scan()

    assert set(media_root.rglob("*")) == expected_paths


def test_purge_deletes_file_without_row(run_purge_scan, list_stored_files):
    create_account_pending_deletion(lambda: store_encrypted_file([b"content"]).delete())

    run_purge_scan()

    assert list_stored_files() == []


def test_purge_waits_14_days(run_purge_scan):
    AccountFactory(deletion_requested_at=timezone.now())

    run_purge_scan(day_count=13)

    assert Account.objects.exists()


def test_interrupted_purge_is_completed_by_next_scan(run_purge_scan, list_stored_files, monkeypatch):
    def raise_storage_error(name):
        raise OSError("storage unavailable")

    create_account_pending_deletion(lambda: store_encrypted_file([b"content"]))
    with monkeypatch.context() as patch:
        patch.setattr(default_storage, "delete", raise_storage_error)
        run_purge_scan()

    run_purge_scan()

    assert (Account.objects.count(), list_stored_files()) == (0, [])


def test_purge_revokes_google_grant(run_purge_scan, httpserver):
    create_account_pending_deletion(lambda: CalendarConnectionFactory(refresh_token="stored-token"))

    run_purge_scan()

    assert [request.form["token"] for request, _ in httpserver.log] == ["stored-token"]


@pytest.mark.parametrize(("day_count", "expected_account_count"), [(15, 1), (16, 0)])
def test_purge_waits_two_days_for_google(
    run_purge_scan, revocation_endpoint, day_count, expected_account_count
):
    revocation_endpoint.respond_with_json({}, status=503)
    create_account_pending_deletion(CalendarConnectionFactory)

    run_purge_scan(day_count=day_count)

    assert Account.objects.count() == expected_account_count
