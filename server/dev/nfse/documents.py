"""Sefin's answers, as the dev gateway and the test stub produce them. They lack Sefin's own signature."""

from base64 import b64decode
from datetime import datetime

from cryptography import x509
from cryptography.x509.oid import NameOID
from lxml import etree

from enquadre.certificates.identity import get_name_attribute
from enquadre.invoices.cities import get_cities_by_code
from enquadre.invoices.nfse.signature import XML_DECLARATION
from enquadre.invoices.nfse.xml import (
    LAYOUT_VERSION,
    Element,
    build_field,
    build_group,
    find_text,
    get_document_id,
    parse_xml,
)

APPLICATION_VERSION = "stand-in"


def build_nfse_xml(dps_xml: str, *, number: int) -> str:
    dps = parse_xml(dps_xml)
    city = get_cities_by_code()[find_text(dps, "infDPS/cLocEmi")]
    address = build_group(
        "enderNac",
        build_field("xLgr", "Rua Exemplo"),
        build_field("nro", 100),
        build_field("xBairro", "Centro"),
        build_field("cMun", city.code),
        build_field("UF", city.state),
        build_field("CEP", "01000000"),
    )
    issuer = build_group(
        "emit",
        build_field("CNPJ", find_text(dps, "infDPS/prest/CNPJ")),
        build_field("CPF", find_text(dps, "infDPS/prest/CPF")),
        build_field("IM", find_text(dps, "infDPS/prest/IM")),
        build_field("xNome", _read_signer_name(dps)),
        address,
    )
    content = build_group(
        "infNFSe",
        build_field("xLocEmi", city.name),
        build_field("xLocPrestacao", city.name),
        build_field("nNFSe", number),
        build_field("cLocIncid", city.code),
        build_field("xLocIncid", city.name),
        build_field("xTribNac", "Psicologia."),
        build_field("verAplic", APPLICATION_VERSION),
        build_field("ambGer", 2),
        build_field("tpEmis", 1),
        build_field("cStat", 100),
        build_field("dhProc", find_text(dps, "infDPS/dhEmi")),
        build_field("nDFSe", number),
        issuer,
        build_group("valores", build_field("vLiq", find_text(dps, "infDPS/valores/vServPrest/vServ"))),
        dps,
        Id=f"NFS{_build_access_key(dps, number)}",
    )
    return _serialize_document("NFSe", content)


def build_event_xml(request_xml: str) -> str:
    request = parse_xml(request_xml)
    content = build_group(
        "infEvento",
        build_field("verAplic", APPLICATION_VERSION),
        build_field("ambGer", 2),
        build_field("nSeqEvento", 1),
        build_field("dhProc", find_text(request, "infPedReg/dhEvento")),
        build_field("nDFSe", 1),
        request,
        Id=f"EVT{get_document_id(request).removeprefix('PRE')}001",
    )
    return _serialize_document("evento", content)


def _serialize_document(tag: str, content: Element) -> str:
    root = build_group(tag, content, versao=LAYOUT_VERSION)
    return XML_DECLARATION + etree.tostring(root, encoding="unicode")


def _build_access_key(dps: Element, number: int) -> str:
    """Follow the official layout, except that the random code and the check digit are zeros."""
    dps_id = get_document_id(dps)
    city_code, tax_id = dps_id[3:10], dps_id[10:25]
    issued_at = datetime.fromisoformat(find_text(dps, "infDPS/dhEmi"))
    return f"{city_code}2{tax_id}{number:013}{issued_at:%y%m}{0:010}"


def _read_signer_name(dps: Element) -> str:
    certificate = x509.load_der_x509_certificate(b64decode(dps.findtext(".//{*}X509Certificate") or ""))
    return get_name_attribute(certificate.subject, NameOID.COMMON_NAME).partition(":")[0]
