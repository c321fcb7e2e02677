import socket
import uuid

import pytest
import yaml
from jsonschema import Draft202012Validator

from enquadre.messaging.channel import (
    PermanentSendError,
    RetryableSendError,
    SendReceipt,
    UnknownSendOutcomeError,
)
from enquadre.messaging.message_templates import MessageTemplate
from enquadre.messaging.whatsapp import WhatsAppChannel

MESSAGE_ID = uuid.uuid4()
TEMPLATE = MessageTemplate(name="sample", body="Hello {{1}}.")
TEXT_CONTENT = {"text": "Hello"}
QUICK_REPLY_CONTENT = TEMPLATE.build_content(
    ["Ana"], [{"kind": "quick_reply", "label": "OK", "value": "confirm:1"}]
)
URL_CONTENT = TEMPLATE.build_content(["Ana"], [{"kind": "url", "label": "Open", "value": "a-1"}])
SUCCESS_BODY = {
    "contacts": [{"input": "+5531999990000", "wa_id": "553199990000"}],
    "messages": [{"id": "wamid.X"}],
}


@pytest.fixture
def messages_endpoint(httpserver, settings):
    settings.WHATSAPP_API_URL = httpserver.url_for("/v25.0")
    settings.WHATSAPP_ACCESS_TOKEN = "token"
    settings.WHATSAPP_PHONE_NUMBER_ID = "123"
    return httpserver.expect_request("/v25.0/123/messages", "POST", headers={"Authorization": "Bearer token"})


def send_message(content=TEXT_CONTENT):
    return WhatsAppChannel().send_message(message_id=MESSAGE_ID, phone="+5531999990000", content=content)


def test_send_returns_provider_ids(messages_endpoint):
    messages_endpoint.respond_with_json(SUCCESS_BODY)

    assert send_message() == SendReceipt("wamid.X", "553199990000")


def test_template_request_has_documented_body(messages_endpoint, httpserver):
    messages_endpoint.respond_with_json(SUCCESS_BODY)

    send_message(QUICK_REPLY_CONTENT)

    assert httpserver.log[0][0].json == {
        "messaging_product": "whatsapp",
        "recipient_type": "individual",
        "to": "+5531999990000",
        "biz_opaque_callback_data": str(MESSAGE_ID),
        "type": "template",
        "template": {
            "name": "sample",
            "language": {"code": "en", "policy": "deterministic"},
            "components": [
                {"type": "body", "parameters": [{"type": "text", "text": "Ana"}]},
                {
                    "type": "button",
                    "sub_type": "quick_reply",
                    "index": "0",
                    "parameters": [{"type": "payload", "payload": "confirm:1"}],
                },
            ],
        },
    }


def test_template_parameter_is_reduced_to_one_line():
    assert TEMPLATE.build_content(["Ana\n\t     Lopes"], [])["template"]["parameters"] == ["Ana Lopes"]


@pytest.mark.parametrize(
    ("error_code", "expected_reason"),
    [(131026, "recipient_unreachable"), (132001, "rejected"), (190, "rejected")],
)
def test_final_error_code_is_permanent(messages_endpoint, error_code, expected_reason):
    messages_endpoint.respond_with_json({"error": {"code": error_code}}, status=500)

    with pytest.raises(PermanentSendError, match=expected_reason):
        send_message()


def test_rate_limit_is_retryable(messages_endpoint):
    messages_endpoint.respond_with_json({"error": {"code": 130429}}, status=400)

    with pytest.raises(RetryableSendError):
        send_message()


def test_refused_connection_is_retryable(messages_endpoint, settings):
    with socket.socket() as bound_socket:
        bound_socket.bind(("127.0.0.1", 0))
        settings.WHATSAPP_API_URL = f"http://127.0.0.1:{bound_socket.getsockname()[1]}"

        with pytest.raises(RetryableSendError):
            send_message()


def test_gateway_error_page_has_unknown_outcome(messages_endpoint):
    messages_endpoint.respond_with_data("<html>Bad gateway</html>", status=502)

    with pytest.raises(UnknownSendOutcomeError):
        send_message()


def test_read_timeout_has_unknown_outcome(messages_endpoint, settings):
    settings.WHATSAPP_TIMEOUT_SECONDS = 0.3
    with socket.create_server(("127.0.0.1", 0)) as silent_server:
        settings.WHATSAPP_API_URL = f"http://127.0.0.1:{silent_server.getsockname()[1]}"

        with pytest.raises(UnknownSendOutcomeError):
            send_message()


def test_send_without_credentials_is_refused():
    with pytest.raises(PermanentSendError, match="not_configured"):
        send_message()


@pytest.fixture(scope="module")
def message_validator(contracts_directory):
    source = (contracts_directory / "whatsapp-business-messaging-api_v23.0.yaml").read_text()
    # The published pattern for a button's index refuses "0", which the API requires for the first button.
    specification = yaml.load(source.replace("^[2-6, 11-14]$", "^[0-9]$"), yaml.CSafeLoader)
    # As published, TextMessage forbids the base properties that it also requires.
    del specification["components"]["schemas"]["TextMessage"]["allOf"][1]["additionalProperties"]
    return Draft202012Validator(
        {"$ref": "#/components/schemas/Message", "components": specification["components"]}
    )


@pytest.mark.contract
@pytest.mark.parametrize("content", [TEXT_CONTENT, QUICK_REPLY_CONTENT, URL_CONTENT])
def test_request_matches_official_schema(messages_endpoint, httpserver, message_validator, content):
    messages_endpoint.respond_with_json(SUCCESS_BODY)

    send_message(content)

    assert list(message_validator.iter_errors(httpserver.log[0][0].json)) == []
