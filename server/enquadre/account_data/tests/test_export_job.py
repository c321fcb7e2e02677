from datetime import timedelta

import pytest

from enquadre.account_data.export import attempts, contents
from enquadre.account_data.models import AccountExport, ExportState
from enquadre.account_data.tasks import build_export
from enquadre.notifications.models import SubjectKind
from test.factories.account_data import ReadyExportFactory
from test.factories.accounts import PASSWORD
from test.factories.patients import PatientFactory


def get_export(api_client):
    return api_client.get("/account-export").json()["export"]


def get_download_url(api_client):
    return api_client.post("/account-export/link").json()["url"]


def raise_render_error(patient, sections):
    raise RuntimeError("render failed")


def test_export_needs_password(api_client, request_export):
    request_export("wrong")

    assert get_export(api_client) is None


def test_repeated_request_returns_export_in_progress(api_client):
    responses = [api_client.post("/account-export", {"password": PASSWORD}).json() for _ in range(2)]

    assert responses[0]["export"]["id"] == responses[1]["export"]["id"]


def test_export_in_progress_has_no_link(api_client):
    AccountExport.objects.create()

    assert api_client.post("/account-export/link").json()["code"] == "export_not_ready"


def test_ready_export_is_announced_once(request_export, notifier_calls):
    export_id = request_export().json()["export"]["id"]

    build_export(export_id)

    assert [call.subject.kind for call in notifier_calls] == [SubjectKind.ACCOUNT_EXPORT]


def test_progress_follows_rendered_records(account):
    PatientFactory.create_batch(4)
    percentages = []

    list(contents.build_archive_entries(percentages.append))

    assert percentages == [25, 50, 75, 100]


def test_stored_archive_is_encrypted(request_export, list_stored_files):
    request_export()

    [path] = list_stored_files()

    assert b"account.json" not in path.read_bytes()


def test_new_export_replaces_previous_file(request_export, list_stored_files):
    request_export()

    request_export()

    assert len(list_stored_files()) == 1


def test_sixth_export_in_a_row_is_throttled(request_export):
    assert [request_export().status_code for _ in range(6)] == [202] * 5 + [429]


def test_scan_builds_export_whose_task_was_lost(api_client, advance_clock):
    AccountExport.objects.create()

    advance_clock(timedelta(minutes=1))

    assert get_export(api_client)["state"] == "ready"


def test_scan_rebuilds_export_of_killed_worker(api_client, advance_clock):
    attempts.claim_export(AccountExport.objects.create().id)

    advance_clock(timedelta(minutes=15))

    assert get_export(api_client)["state"] == "ready"


def test_superseded_attempt_stores_no_file(account, advance_clock, run_on_commit, list_stored_files):
    stalled_export = attempts.claim_export(AccountExport.objects.create().id)
    advance_clock(timedelta(minutes=15))
    expected_files = list_stored_files()

    with run_on_commit():
        attempts.run_attempt(stalled_export)

    assert list_stored_files() == expected_files


def test_export_fails_after_three_attempts(request_export, advance_clock, monkeypatch):
    PatientFactory()
    monkeypatch.setattr(contents, "render_record_pdf", raise_render_error)
    request_export()

    for _ in range(3):
        advance_clock(timedelta(minutes=1))

    assert AccountExport.objects.values_list("state", "attempt_count").get() == (ExportState.FAILED, 3)


@pytest.mark.parametrize(("hour_count", "expected_file_count"), [(47, 1), (48, 0)])
def test_export_expires_after_48_hours(
    advance_clock, request_export, list_stored_files, hour_count, expected_file_count
):
    request_export()

    advance_clock(timedelta(hours=hour_count))

    assert len(list_stored_files()) == expected_file_count


def test_link_expires_after_ten_minutes(api_client, client, advance_clock):
    ReadyExportFactory()
    url = get_download_url(api_client)

    advance_clock(timedelta(minutes=11))

    assert client.get(url).status_code == 410


def test_altered_link_is_refused(api_client, client):
    ReadyExportFactory()

    assert client.get(get_download_url(api_client) + "x").status_code == 410
