from lxml import etree
from signxml.algorithms import CanonicalizationMethod, DigestAlgorithm, SignatureMethod
from signxml.signer import XMLSigner
from signxml.util import namespaces

from enquadre.certificates.identity import SigningIdentity
from enquadre.invoices.nfse.xml import Element, get_document_id

XML_DECLARATION = '<?xml version="1.0" encoding="UTF-8"?>'


def sign_document(root: Element, identity: SigningIdentity) -> str:
    """Return `root` with an enveloped signature of its first child. Reformatting the result breaks it."""
    signer = XMLSigner(
        signature_algorithm=SignatureMethod.RSA_SHA256,
        digest_algorithm=DigestAlgorithm.SHA256,
        c14n_algorithm=CanonicalizationMethod.EXCLUSIVE_XML_CANONICALIZATION_1_0,
    )
    # Sefin rejects any namespace prefix.
    signer.namespaces = {None: namespaces.ds}  # type: ignore[dict-item]
    signed_root = signer.sign(
        root,
        key=identity.private_key,
        cert=[identity.certificate],
        reference_uri=f"#{get_document_id(root)}",
    )
    return XML_DECLARATION + etree.tostring(signed_root, encoding="unicode")
