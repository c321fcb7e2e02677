from io import BytesIO

from pypdf import PdfReader


def extract_pdf_text(pdf):
    """Return the text of all pages, with each run of white space as one space."""
    return " ".join(word for page in PdfReader(BytesIO(pdf)).pages for word in page.extract_text().split())
