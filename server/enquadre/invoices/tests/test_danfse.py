from io import BytesIO

import pytest
from pypdf import PdfReader

from test.factories.invoices import InvoiceFactory, IssuedNfseFactory
from test.pdf import extract_pdf_text


@pytest.fixture
def download_pdf(api_client):
    return lambda invoice: api_client.get(f"/invoices/{invoice.id}/pdf").content


def test_pdf_shows_access_key(download_pdf):
    invoice = IssuedNfseFactory()

    assert invoice.access_key in extract_pdf_text(download_pdf(invoice))


@pytest.mark.parametrize("expected_text", ["Marina Albuquerque", "111.444.777-35", "R$ 200,00", "07/01/2027"])
def test_pdf_shows_values_of_xml(download_pdf, expected_text):
    assert expected_text in extract_pdf_text(download_pdf(IssuedNfseFactory()))


def test_qr_code_links_to_verification_page(download_pdf):
    invoice = IssuedNfseFactory()

    [link] = PdfReader(BytesIO(download_pdf(invoice))).pages[0].annotations

    expected_url = f"https://www.nfse.gov.br/ConsultaPublica/?tpc=1&chave={invoice.access_key}"
    assert link.get_object()["/A"]["/URI"] == expected_url


@pytest.mark.parametrize("is_production", [True, False])
def test_only_test_invoice_is_marked_as_invalid(download_pdf, settings, is_production):
    settings.NFSE_IS_PRODUCTION = is_production

    text = extract_pdf_text(download_pdf(IssuedNfseFactory()))

    assert ("SEM VALIDADE JURÍDICA" in text) != is_production


def test_cancelled_invoice_has_watermark(download_pdf):
    assert "CANCELADA" in extract_pdf_text(download_pdf(IssuedNfseFactory(state="cancelled")))


def test_longest_description_fits_one_page(download_pdf):
    invoice = IssuedNfseFactory(
        description="07/01/2027, " * 166, payer_cpf="12345678909", payer_name="W" * 120
    )

    assert len(PdfReader(BytesIO(download_pdf(invoice))).pages) == 1


def test_queued_invoice_has_no_pdf(api_client):
    assert api_client.get(f"/invoices/{InvoiceFactory().id}/pdf").status_code == 409
