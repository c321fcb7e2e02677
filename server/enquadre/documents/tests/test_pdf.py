from datetime import timedelta
from io import BytesIO

import pytest
from pyhanko.keys import load_certs_from_pemder_data
from pyhanko.pdf_utils.reader import PdfFileReader
from pyhanko.sign.validation import SignatureCoverageLevel, validate_pdf_signature
from pyhanko_certvalidator import ValidationContext

from enquadre.documents.models import Template
from test.factories.certificates import CertificateFactory
from test.factories.documents import DocumentFactory
from test.pdf import extract_pdf_text


@pytest.fixture
def download_pdf(api_client):
    return lambda document: api_client.get(f"/documents/{document.id}/pdf").content


def list_signatures(pdf):
    return PdfFileReader(BytesIO(pdf)).embedded_signatures


def validate_signature(pdf, certificate):
    *_, authority = load_certs_from_pemder_data(certificate.certificates_pem.encode())
    [signature] = list_signatures(pdf)
    return validate_pdf_signature(signature, ValidationContext(trust_roots=[authority], allow_fetching=False))


def test_draft_pdf_has_watermark(download_pdf):
    assert "PRÉVIA" in extract_pdf_text(download_pdf(DocumentFactory()))


def test_pdf_keeps_markup_as_text(download_pdf):
    body = "#pagebreak() *a* $b$ <c>"

    assert body in extract_pdf_text(download_pdf(DocumentFactory(body=body)))


def test_contract_ends_with_signature_page(answer_document, download_pdf):
    document = DocumentFactory(has_recording_clause=True)

    answer_document(document, signer_name="Marina S. Albuquerque", recording_answer="no")

    page_text = extract_pdf_text(download_pdf(document)).partition("Página de assinaturas")[2]
    expected_texts = [
        "CRP 06/154321",
        "Marina S. Albuquerque",
        "09:00:00",
        "127.0.0.1",
        "Não autorizo",
        document.content_sha256,
    ]
    assert [text for text in expected_texts if text not in page_text] == []


@pytest.mark.parametrize("template", [Template.DECLARATION, Template.CERTIFICATE])
def test_proof_of_delivery_does_not_change_pdf(send_link, answer_document, download_pdf, template):
    document = DocumentFactory(template=template)
    send_link(document)
    sent_pdf = download_pdf(document)

    answer_document(document)

    assert download_pdf(document) == sent_pdf


def test_pdf_is_stored_encrypted(answer_document, media_root):
    document = DocumentFactory()

    answer_document(document)

    assert b"%PDF" not in (media_root / document.pdf_file.storage_path).read_bytes()


def test_signer_can_download_stored_pdf_repeatedly(client, answer_document, download_pdf):
    document = DocumentFactory()
    download_url = f"{answer_document(document).url}?download"

    client.get(download_url)

    assert client.get(download_url).content == download_pdf(document)


def test_copy_link_expires(client, answer_document, time_machine):
    copy_url = answer_document(DocumentFactory()).url

    time_machine.shift(timedelta(days=7))

    assert client.get(f"{copy_url}?download").status_code == 410


def test_expired_copy_can_be_sent_again(client, send_link, answer_document, time_machine):
    document = DocumentFactory()
    answer_document(document)
    time_machine.shift(timedelta(days=8))

    url = send_link(document, action="send-copy")["url"]

    assert "Baixar PDF" in client.get(url).text


def test_signature_token_does_not_download_pdf(client, send_link):
    url = send_link(DocumentFactory(template=Template.CERTIFICATE))["url"]

    assert client.get(f"{url.replace('/p/d-', '/p/f-')}?download").status_code == 404


@pytest.mark.parametrize("template", Template.values)
def test_pades_signature_is_valid_for_entire_file(answer_document, download_pdf, template):
    certificate = CertificateFactory()
    document = DocumentFactory(template=template)
    answer_document(document)

    status = validate_signature(download_pdf(document), certificate)

    assert (status.bottom_line, status.coverage) == (True, SignatureCoverageLevel.ENTIRE_FILE)


def test_signature_has_pades_subfilter(answer_document, download_pdf):
    CertificateFactory()
    document = DocumentFactory()
    answer_document(document)

    [signature] = list_signatures(download_pdf(document))

    assert signature.sig_object["/SubFilter"] == "/ETSI.CAdES.detached"


def test_changed_byte_breaks_pades_signature(answer_document, download_pdf):
    certificate = CertificateFactory()
    document = DocumentFactory()
    answer_document(document)
    pdf = bytearray(download_pdf(document))

    pdf[pdf.index(b"endstream") - 10] ^= 1

    assert not validate_signature(bytes(pdf), certificate).intact


def test_expired_certificate_does_not_sign(answer_document, download_pdf, current_time):
    CertificateFactory(expires_at=current_time)
    document = DocumentFactory()

    answer_document(document)

    assert (document.has_pades_signature, list_signatures(download_pdf(document))) == (False, [])
