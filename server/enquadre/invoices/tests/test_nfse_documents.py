from datetime import date

import pytest
import xmlsec
from cryptography.hazmat.primitives.serialization import Encoding
from lxml import etree

from dev.certificates import generate_identity
from enquadre.invoices.nfse.cancellation import build_cancellation
from enquadre.invoices.nfse.dps import build_dps
from enquadre.invoices.nfse.signature import sign_document
from enquadre.invoices.nfse.xml import find_text, get_document_id, parse_xml
from enquadre.invoices.tests.payments import GUARDIAN_CPF
from test.factories.invoices import PATIENT_CPF, InvoiceFactory, IssuedNfseFactory, TaxSettingsFactory

pytestmark = pytest.mark.usefixtures("account", "current_time")

SIMPLES_FIELDS = {"regime": "simples", "cnpj": "12ABC34501DE35"}


def build_signed_dps(settings_fields=None, **invoice_fields):
    tax_settings = TaxSettingsFactory.build(**settings_fields or {})
    dps = build_dps(InvoiceFactory(**invoice_fields), tax_settings, dps_number=7)
    return sign_document(dps, generate_identity())


def build_signed_cancellation(reason="issuing_error", note=""):
    invoice = IssuedNfseFactory(cancellation_reason=reason, cancellation_note=note)
    return sign_document(build_cancellation(invoice), generate_identity())


def find_schema_errors(xml, schema_path):
    schema = etree.XMLSchema(etree.parse(schema_path))
    schema.validate(parse_xml(xml))
    return [error.message for error in schema.error_log]


def is_signature_valid(xml):
    """Verify with xmlsec, which shares no code with the library that signs."""
    root = parse_xml(xml)
    xmlsec.tree.add_ids(root, ["Id"])
    context = xmlsec.SignatureContext()
    certificate_pem = generate_identity().certificate.public_bytes(Encoding.PEM)
    context.key = xmlsec.Key.from_memory(certificate_pem, xmlsec.KeyFormat.CERT_PEM)
    try:
        context.verify(root[-1])
    except xmlsec.VerificationError:
        return False
    return True


@pytest.mark.contract
@pytest.mark.parametrize(
    ("settings_fields", "invoice_fields"),
    [
        pytest.param({}, {}, id="individual"),
        pytest.param(SIMPLES_FIELDS, {}, id="simples"),
        pytest.param(
            {"regime": "self_employed", "municipal_registration": "1.234-5"}, {}, id="self-employed"
        ),
        pytest.param({"municipal_service_code": "001", "ibs_cbs_code": ""}, {}, id="other codes"),
        pytest.param({}, {"payer_cpf": GUARDIAN_CPF}, id="guardian pays"),
        pytest.param({}, {"payer_cpf": "", "patient_cpf": ""}, id="no customer"),
        pytest.param({}, {"payer_name": " Zoë D’Ávila <&>\x0b李 "}, id="markup and control character"),
    ],
)
def test_signed_dps_matches_official_schema(contracts_directory, settings_fields, invoice_fields):
    xml = build_signed_dps(settings_fields, **invoice_fields)

    assert find_schema_errors(xml, contracts_directory / "nfse-xsd/DPS_v1.02.xsd") == []


@pytest.mark.contract
@pytest.mark.parametrize(
    ("reason", "note"),
    [
        ("issuing_error", ""),
        ("service_not_provided", ""),
        ("other", "Paciente pediu “outra”\nnota 🙂"),
        ("other", "🙂"),
        ("other", "…" * 200),
    ],
    ids=range(5),
)
def test_signed_cancellation_matches_official_schema(contracts_directory, reason, note):
    xml = build_signed_cancellation(reason, note)

    assert find_schema_errors(xml, contracts_directory / "nfse-xsd/pedRegEvento_v1.02.xsd") == []


@pytest.mark.parametrize("build_xml", [build_signed_dps, build_signed_cancellation])
def test_signature_verifies_independently(build_xml):
    assert is_signature_valid(build_xml())


def test_changed_amount_breaks_signature():
    assert not is_signature_valid(build_signed_dps().replace("200.00", "900.00"))


def test_signed_dps_has_no_namespace_prefix():
    assert "xmlns:" not in build_signed_dps()


def test_signature_holds_only_signer_certificate():
    assert build_signed_dps().count("<X509Certificate>") == 1


@pytest.mark.parametrize(
    ("settings_fields", "expected_id"),
    [
        ({}, "DPS355030810005299822472500416000000000000007"),
        (SIMPLES_FIELDS, "DPS3550308212ABC34501DE3500416000000000000007"),
    ],
)
def test_dps_id_joins_city_issuer_series_and_number(settings_fields, expected_id):
    assert get_document_id(parse_xml(build_signed_dps(settings_fields))) == expected_id


@pytest.mark.parametrize(
    ("settings_fields", "path", "expected_text"),
    [
        ({}, "dhEmi", "2027-01-11T08:59:55-03:00"),
        ({}, "tpAmb", "2"),
        ({}, "serv/cServ/cTribNac", "041601"),
        ({}, "valores/vServPrest/vServ", "200.00"),
        ({}, "prest/regTrib/opSimpNac", "1"),
        ({}, "prest/regTrib/regApTribSN", ""),
        ({}, "IBSCBS/valores/trib/CST", "200"),
        ({}, "indDest", "0"),
        ({"regime": "self_employed"}, "prest/regTrib/regEspTrib", "5"),
        (SIMPLES_FIELDS, "prest/regTrib/opSimpNac", "3"),
        (SIMPLES_FIELDS, "prest/regTrib/regApTribSN", "1"),
        (SIMPLES_FIELDS, "valores/trib/totTrib/pTotTribSN", "6.00"),
    ],
)
def test_dps_field_follows_tax_settings(settings_fields, path, expected_text):
    assert find_text(parse_xml(build_signed_dps(settings_fields)), f"infDPS/{path}") == expected_text


def test_production_setting_selects_environment_code(settings):
    settings.NFSE_IS_PRODUCTION = True

    assert find_text(parse_xml(build_signed_dps()), "infDPS/tpAmb") == "1"


def test_patient_is_recipient_when_another_person_pays():
    dps = parse_xml(build_signed_dps(payer_cpf=GUARDIAN_CPF))

    assert (find_text(dps, "infDPS/indDest"), find_text(dps, "infDPS/dest/CPF")) == ("1", PATIENT_CPF)


def test_service_date_is_never_after_signing_date():
    dps = parse_xml(build_signed_dps(date=date(2027, 1, 12)))

    assert find_text(dps, "infDPS/dCompet") == "2027-01-11"
