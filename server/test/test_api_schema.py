"""Sends generated requests, valid and invalid, to each operation of openapi.yaml."""

import hypothesis
import pytest
import schemathesis
from django.conf import settings
from django.core.signals import request_finished, request_started
from django.db import close_old_connections, transaction
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from config.wsgi import application
from enquadre.accounts.services import issue_device_token
from enquadre.core.account_scope import activate_account_scope
from test.factories.accounts import AccountFactory
from test.factories.finances import FinanceEntryFactory, SettledEntryFactory
from test.factories.recordings import ConsentedSessionFactory
from test.factories.supervision import SupervisionCaseFactory
from test.routes import create_path_rows, get_view_class

CHECKS = [content_type_conformance, not_a_server_error, response_schema_conformance, status_code_conformance]
CONFIG = {"seed": 1, "generation": {"database": "none", "max-examples": 15}}

schema = schemathesis.openapi.from_path(
    settings.BASE_DIR / "openapi.yaml", config=schemathesis.Config.from_dict(CONFIG)
)
schema.app = application


@pytest.fixture(autouse=True)
def keep_database_connection(db):
    """Django closes the connection after each WSGI request, which would end the test's transaction."""
    for signal in (request_started, request_finished):
        signal.disconnect(close_old_connections)
    yield
    for signal in (request_started, request_finished):
        signal.connect(close_old_connections)


def replace_generated_ids(case, account):
    """Point the request at existing rows, since a generated id never gets past the lookup."""
    path_rows = create_path_rows(case.path, get_view_class(case.path), account)
    case.path_parameters = {name: str(row.pk) for name, row in path_rows.items()}
    session = ConsentedSessionFactory()
    id_builders = {
        "case": lambda: str(SupervisionCaseFactory().id),
        "entry_ids": lambda: [str(FinanceEntryFactory().id)],
        "patient": lambda: str(session.patient_id),
        "payment_ids": lambda: [str(SettledEntryFactory().payment_id)],
        "session": lambda: str(session.id),
        "session_ids": lambda: [str(session.id)],
    }
    for values in (case.query, case.body):
        if isinstance(values, dict):
            values.update({name: build_id() for name, build_id in id_builders.items() if values.get(name)})


@schema.parametrize()
@hypothesis.settings(suppress_health_check=list(hypothesis.HealthCheck))
def test_operation_answers_within_its_schema(case):
    with transaction.atomic(), activate_account_scope(account := AccountFactory()):
        replace_generated_ids(case, account)
        headers = {"Authorization": f"Token {issue_device_token(account)}"}

        case.call_and_validate(headers=headers, checks=CHECKS)

        transaction.set_rollback(True)
