import json
import sys
import threading
import uuid

import pytest
from pytest_httpserver import HTTPServer
from werkzeug import Response

from dev.local_deployment import HOST, LocalDeployment


class StubEndpoint:
    """Records each request, and holds its response while `is_answering` is clear."""

    def __init__(self, build_body):
        self.build_body = build_body
        self.request_bodies = []
        self.is_answering = threading.Event()
        self.is_answering.set()

    def __call__(self, request):
        self.request_bodies.append(request.get_data())
        self.is_answering.wait()
        return Response(json.dumps(self.build_body()), content_type="application/json")


@pytest.fixture
def stub_server():
    with HTTPServer(host=HOST, threaded=True) as server:
        yield server


@pytest.fixture
def add_stub_endpoint(stub_server, request):
    def add_endpoint(path, build_body):
        endpoint = StubEndpoint(build_body)
        stub_server.expect_request(path).respond_with_handler(endpoint)
        request.addfinalizer(endpoint.is_answering.set)
        return endpoint

    return add_endpoint


@pytest.fixture
def whatsapp(add_stub_endpoint):
    return add_stub_endpoint(
        "/1/messages", lambda: {"messages": [{"id": uuid.uuid4().hex}], "contacts": [{}]}
    )


@pytest.fixture
def deployment(transactional_db, media_root, stub_server, tmp_path):
    """Has Redis running. Each test starts the other processes that it needs."""
    variables = {
        "WHATSAPP_API_URL": stub_server.url_for("").rstrip("/"),
        "WHATSAPP_ACCESS_TOKEN": "token",
        "WHATSAPP_APP_SECRET": "secret",
        "WHATSAPP_PHONE_NUMBER_ID": "1",
        "SUMMARY_API_URL": stub_server.url_for("/v1"),
        "TRANSCRIPTION_API_URL": stub_server.url_for("/v1"),
    }
    deployment = LocalDeployment(log_path=tmp_path / "processes.log", variables=variables)
    deployment.start_processes("redis")
    yield deployment
    deployment.kill_processes()
    # pytest shows it when the test fails.
    sys.stderr.write(deployment.log_path.read_text())


@pytest.fixture
def web_client(deployment, account):
    deployment.start_processes("web")
    with deployment.create_client(account) as client:
        yield client
