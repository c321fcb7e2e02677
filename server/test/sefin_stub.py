"""A local Sefin that demands a client certificate, and its fixture."""

import gzip
import re
import ssl
from base64 import b64decode, b64encode
from socket import SHUT_RDWR

import orjson
import pytest
import trustme
from cryptography.hazmat.primitives.serialization import Encoding
from pytest_httpserver import HTTPServer
from werkzeug import Response

from dev.nfse.documents import build_event_xml, build_nfse_xml
from enquadre.certificates.services import load_signing_identity
from enquadre.invoices.nfse.xml import get_access_key, get_document_id, parse_xml
from test.factories.certificates import CertificateFactory


def encode_xml(xml):
    return b64encode(gzip.compress(xml.encode())).decode()


def decode_xml(encoded_xml):
    return gzip.decompress(b64decode(encoded_xml)).decode()


def build_json_response(body, status=200):
    return Response(orjson.dumps(body), status, content_type="application/json")


def build_rejection(code, description="Rejeitada."):
    return build_json_response({"erros": [{"codigo": code, "descricao": description}]}, 400)


def build_error(code, status):
    return build_json_response({"erro": {"codigo": code, "descricao": "Recusado."}}, status)


class SefinStub:
    """Use it as a context manager. A worker process needs `environment_variables`."""

    def __init__(self, *, client_authority, directory):
        server_authority = trustme.CA()
        self.ca_bundle_path = directory / "sefin-ca.pem"
        server_authority.cert_pem.write_to_path(self.ca_bundle_path)
        context = ssl.SSLContext(ssl.PROTOCOL_TLS_SERVER)
        server_authority.issue_cert("127.0.0.1").configure_cert(context)
        context.verify_mode = ssl.CERT_REQUIRED
        context.load_verify_locations(cadata=client_authority.public_bytes(Encoding.DER))
        self._server = HTTPServer("127.0.0.1", ssl_context=context, threaded=True)
        self._server.expect_request(re.compile("/v2/.*")).respond_with_handler(self._handle_request)

        # Each request as its method and first path segment, such as "POST nfse".
        self.routes = []
        # The signed XML of each POST.
        self.received_documents = []
        self.nfse_by_dps_id = {}
        self.events_by_access_key = {}
        # Each POST gets the next of these responses, and has no effect.
        self.forced_responses = []
        # Each POST takes effect, then calls the next of these with the request before it is answered.
        self.response_hooks = []

    def __enter__(self):
        self._server.start()
        return self

    def __exit__(self, *_):
        self._server.stop()

    @property
    def environment_variables(self):
        return {"NFSE_API_URL": self._server.url_for("/v2"), "NFSE_CA_BUNDLE": str(self.ca_bundle_path)}

    def drop_next_response(self):
        """Let the next POST take effect, then close its connection without an answer."""
        self.response_hooks.append(lambda request: request.environ["werkzeug.socket"].shutdown(SHUT_RDWR))

    def _handle_request(self, request):
        segments = request.path.split("/")[2:]
        self.routes.append(f"{request.method} {segments[0]}")
        if request.method == "GET":
            return self._handle_lookup(segments)

        field_name = "dpsXmlGZipB64" if segments == ["nfse"] else "pedidoRegistroEventoXmlGZipB64"
        xml = decode_xml(request.json[field_name])
        self.received_documents.append(xml)
        if self.forced_responses:
            return self.forced_responses.pop(0)
        response = self._issue_nfse(xml) if segments == ["nfse"] else self._cancel_nfse(segments[1], xml)
        if self.response_hooks:
            self.response_hooks.pop(0)(request)
        return response

    def _issue_nfse(self, dps_xml):
        dps_id = get_document_id(parse_xml(dps_xml))
        if dps_id in self.nfse_by_dps_id:
            return build_rejection("E0014")
        nfse_xml = build_nfse_xml(dps_xml, number=len(self.nfse_by_dps_id) + 1)
        self.nfse_by_dps_id[dps_id] = nfse_xml
        return build_json_response({"idDps": dps_id, **self._describe_nfse(nfse_xml)}, 201)

    def _cancel_nfse(self, access_key, request_xml):
        if access_key in self.events_by_access_key:
            return build_error("E0840", 400)
        event_xml = self.events_by_access_key[access_key] = build_event_xml(request_xml)
        return build_json_response({"eventoXmlGZipB64": encode_xml(event_xml)}, 201)

    def _handle_lookup(self, segments):
        bodies = [self._describe_nfse(nfse_xml) for nfse_xml in self.nfse_by_dps_id.values()]
        bodies_by_access_key = {body["chaveAcesso"]: body for body in bodies}
        match segments:
            case ["dps", dps_id] if dps_id.startswith("DPS"):
                return build_error("E2400", 400)
            case ["dps", dps_id] if nfse_xml := self.nfse_by_dps_id.get(f"DPS{dps_id}"):
                return build_json_response(
                    {"idDps": dps_id, "chaveAcesso": get_access_key(parse_xml(nfse_xml))}
                )
            case ["nfse", access_key] if access_key in bodies_by_access_key:
                return build_json_response(bodies_by_access_key[access_key])
            case ["nfse", access_key, "eventos", "101101", "1"] if access_key in self.events_by_access_key:
                encoded_xml = encode_xml(self.events_by_access_key[access_key])
                return build_json_response(
                    {"eventos": [{"arquivoXml": b64encode(encoded_xml.encode()).decode()}]}
                )
        return Response(status=404)

    def _describe_nfse(self, nfse_xml):
        return {"chaveAcesso": get_access_key(parse_xml(nfse_xml)), "nfseXmlGZipB64": encode_xml(nfse_xml)}


@pytest.fixture
def sefin(account, settings, tmp_path):
    """Gives the account a certificate, and points the real adapter at a stub that trusts it."""
    CertificateFactory()
    with SefinStub(client_authority=load_signing_identity().chain[0], directory=tmp_path) as stub:
        for name, value in stub.environment_variables.items():
            setattr(settings, name, value)
        yield stub
