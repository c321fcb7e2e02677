from io import BytesIO

from cryptography.hazmat.primitives.serialization import NoEncryption, pkcs12
from pyhanko.pdf_utils.incremental_writer import IncrementalPdfFileWriter
from pyhanko.sign.fields import SigSeedSubFilter
from pyhanko.sign.signers import PdfSignatureMetadata, SimpleSigner, sign_pdf

from enquadre.certificates.identity import SigningIdentity


def add_pades_signature(pdf: bytes, identity: SigningIdentity) -> bytes:
    """Return `pdf` with an invisible PAdES baseline (B-B) signature over all of it."""
    pkcs12_content = pkcs12.serialize_key_and_certificates(
        None, identity.private_key, identity.certificate, identity.chain, NoEncryption()
    )
    signer = SimpleSigner.load_pkcs12_data(pkcs12_content, other_certs=[])
    metadata = PdfSignatureMetadata(
        field_name="Signature", md_algorithm="sha256", subfilter=SigSeedSubFilter.PADES
    )
    signed_pdf = BytesIO()
    sign_pdf(IncrementalPdfFileWriter(BytesIO(pdf)), metadata, signer, output=signed_pdf)
    return signed_pdf.getvalue()
