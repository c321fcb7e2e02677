import os
from contextvars import Context
from pathlib import Path

import hypothesis
import pytest
from celery import Task
from rest_framework.test import APIClient

from dev.fakes import FakeNotifier
from enquadre.accounts.services import issue_device_token
from enquadre.core import invalidation
from enquadre.core.account_scope import activate_account_scope
from test.factories.accounts import AccountFactory
from test.factories.patients import PatientFactory

pytest_plugins = ["test.clock", "test.message_channel", "test.sefin_stub"]

hypothesis.settings.register_profile("seeded", derandomize=True, deadline=None)
hypothesis.settings.load_profile("seeded")


@pytest.fixture(autouse=True)
def media_root(settings, tmp_path):
    settings.MEDIA_ROOT = tmp_path / "media"
    return settings.MEDIA_ROOT


@pytest.fixture(autouse=True)
def isolate_task_context(monkeypatch):
    """Run each eager task outside the test's account scope, as a worker would."""
    apply_task = Task.apply
    monkeypatch.setattr(Task, "apply", lambda *args, **kwargs: Context().run(apply_task, *args, **kwargs))


@pytest.fixture
def account(db):
    """A Performance account whose scope is active for the whole test."""
    account = AccountFactory()
    with activate_account_scope(account):
        yield account


@pytest.fixture
def other_account(db):
    return AccountFactory()


@pytest.fixture
def api_client(account):
    return APIClient(headers={"Authorization": f"Token {issue_device_token(account)}"})


@pytest.fixture
def run_on_commit(django_capture_on_commit_callbacks):
    """A context manager that runs the on_commit callbacks of its block, Celery tasks included."""
    return lambda: django_capture_on_commit_callbacks(execute=True)


@pytest.fixture
def invalidated_resources(monkeypatch):
    """The resources that were broadcast inside `run_on_commit`."""
    resources = set()
    monkeypatch.setattr(
        invalidation, "publish_invalidation", lambda account_id, names: resources.update(names)
    )
    return resources


@pytest.fixture
def notifier_calls(settings):
    settings.NOTIFIER = "dev.fakes.FakeNotifier"
    FakeNotifier.calls.clear()
    return FakeNotifier.calls


@pytest.fixture(scope="session")
def contracts_directory():
    if "CONTRACTS_DIR" not in os.environ:
        pytest.skip("CONTRACTS_DIR is not set")
    return Path(os.environ["CONTRACTS_DIR"])


@pytest.fixture
def patient(account):
    return PatientFactory()
