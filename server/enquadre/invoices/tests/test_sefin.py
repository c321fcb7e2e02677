import ssl
from threading import Event

import httpx
import pytest
from werkzeug import Response

from dev.certificates import generate_identity
from enquadre.certificates.services import load_signing_identity
from enquadre.invoices.gateway import CertificateRefusedError, RequestRejectedError, UnknownOutcomeError
from enquadre.invoices.nfse.dps import build_dps
from enquadre.invoices.nfse.sefin import SefinGateway
from enquadre.invoices.nfse.signature import sign_document
from enquadre.invoices.nfse.xml import get_document_id, parse_xml
from test.factories.invoices import InvoiceFactory
from test.sefin_stub import build_json_response, encode_xml

gateway = SefinGateway()


@pytest.fixture
def identity(sefin):
    return load_signing_identity()


@pytest.fixture
def dps_xml(identity, tax_settings):
    return sign_document(build_dps(InvoiceFactory(), tax_settings, dps_number=1), identity)


def test_gateway_is_unavailable_without_address():
    assert not gateway.is_available()


def test_stub_refuses_connection_without_client_certificate(sefin, settings):
    context = ssl.create_default_context(cafile=settings.NFSE_CA_BUNDLE)

    with pytest.raises(httpx.TransportError):
        httpx.get(f"{settings.NFSE_API_URL}/dps/1", verify=context)


def test_send_dps_returns_issued_nfse(sefin, identity, dps_xml):
    assert [gateway.send_dps(dps_xml, identity)] == list(sefin.nfse_by_dps_id.values())


def test_dps_arrives_unchanged(sefin, identity, dps_xml):
    gateway.send_dps(dps_xml, identity)

    assert sefin.received_documents == [dps_xml]


def test_untrusted_server_receives_nothing(sefin, identity, dps_xml, settings):
    settings.NFSE_CA_BUNDLE = ""

    with pytest.raises(UnknownOutcomeError):
        gateway.send_dps(dps_xml, identity)
    assert sefin.routes == []


@pytest.mark.parametrize(
    "body",
    [
        {"erros": [{"codigo": "E0207", "descricao": "CPF não", "complemento": "encontrado"}]},
        {"erros": [{"Codigo": "E0207", "Descricao": "CPF não encontrado", "Complemento": None}]},
        {"erro": {"codigo": "E0207", "descricao": "CPF não encontrado"}},
        {"erro": [{"codigo": "E0207", "descricao": "CPF não encontrado"}]},
    ],
)
def test_rejection_carries_codes_and_descriptions(sefin, identity, dps_xml, body):
    sefin.forced_responses.append(build_json_response(body, 400))

    with pytest.raises(RequestRejectedError) as error:
        gateway.send_dps(dps_xml, identity)

    assert error.value.descriptions_by_code == {"E0207": "CPF não encontrado"}


def test_forbidden_status_means_refused_certificate(sefin, identity, dps_xml):
    sefin.forced_responses.append(Response("<html>Forbidden</html>", 403))

    with pytest.raises(CertificateRefusedError):
        gateway.send_dps(dps_xml, identity)


@pytest.mark.parametrize(
    "response",
    [
        build_json_response({"erros": [{"codigo": "E9999", "descricao": "Falha"}]}, 500),
        Response("<html>Bad gateway</html>", 502),
        Response("<html>Bad request</html>", 400),
        build_json_response({"erros": []}, 400),
        build_json_response({"nfseXmlGZipB64": "AAAA"}, 201),
    ],
)
def test_unusable_response_has_unknown_outcome(sefin, identity, dps_xml, response):
    sefin.forced_responses.append(response)

    with pytest.raises(UnknownOutcomeError):
        gateway.send_dps(dps_xml, identity)


def test_read_timeout_has_unknown_outcome(sefin, identity, dps_xml, settings):
    settings.NFSE_TIMEOUT_SECONDS = 0.5
    has_timed_out = Event()
    sefin.response_hooks.append(lambda request: has_timed_out.wait(timeout=30))

    with pytest.raises(UnknownOutcomeError, match="Timeout"):
        gateway.send_dps(dps_xml, identity)
    has_timed_out.set()


def test_lookup_recovers_nfse_whose_response_was_lost(sefin, identity, dps_xml):
    dps_id = get_document_id(parse_xml(dps_xml))
    sefin.drop_next_response()
    with pytest.raises(UnknownOutcomeError):
        gateway.send_dps(dps_xml, identity)

    assert gateway.find_nfse(dps_id, identity) == sefin.nfse_by_dps_id[dps_id]


def test_lookup_of_unsent_dps_finds_nothing(identity, dps_xml):
    assert gateway.find_nfse(get_document_id(parse_xml(dps_xml)), identity) is None


def test_lookup_falls_back_to_prefixed_id(httpserver, settings):
    settings.NFSE_API_URL = httpserver.url_for("/v2")
    httpserver.expect_request("/v2/dps/123").respond_with_data(status=400)
    httpserver.expect_request("/v2/dps/DPS123").respond_with_json({"chaveAcesso": "KEY"})
    httpserver.expect_request("/v2/nfse/KEY").respond_with_json({"nfseXmlGZipB64": encode_xml("<NFSe/>")})

    assert gateway.find_nfse("DPS123", generate_identity()) == "<NFSe/>"


def test_event_lookup_reads_documented_body(httpserver, settings):
    settings.NFSE_API_URL = httpserver.url_for("/v2")
    event_endpoint = httpserver.expect_request("/v2/nfse/KEY/eventos/101101/1")
    event_endpoint.respond_with_json({"eventoXmlGZipB64": encode_xml("<evento/>")})

    assert gateway.find_cancellation("KEY", generate_identity()) == "<evento/>"
