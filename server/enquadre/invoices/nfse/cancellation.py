"""The request that registers an NFS-e's cancellation event."""

from enquadre.invoices.choices import CancellationReason
from enquadre.invoices.models import Invoice
from enquadre.invoices.nfse.xml import (
    APPLICATION_VERSION,
    LAYOUT_VERSION,
    Element,
    build_field,
    build_group,
    find_text,
    get_environment_code,
    get_signing_time,
    parse_xml,
)
from enquadre.invoices.text import reduce_to_latin_1

CANCELLATION_EVENT_TYPE = "101101"
MAX_JUSTIFICATION_LENGTH = 255

# The cMotivo code, and a justification that meets the schema's minimum of 15 characters.
REASON_CODES_AND_TEXTS: dict[str, tuple[int, str]] = {
    CancellationReason.ISSUING_ERROR: (1, "Erro na emissão da nota."),
    CancellationReason.SERVICE_NOT_PROVIDED: (2, "Serviço não prestado."),
    CancellationReason.OTHER: (9, "Cancelada pelo prestador."),
}


def build_cancellation(invoice: Invoice) -> Element:
    nfse = parse_xml(invoice.nfse_xml)
    reason_code, reason_text = REASON_CODES_AND_TEXTS[invoice.cancellation_reason]
    justification = reduce_to_latin_1(f"{reason_text} {invoice.cancellation_note}")
    content = build_group(
        "infPedReg",
        build_field("tpAmb", get_environment_code()),
        build_field("verAplic", APPLICATION_VERSION),
        build_field("dhEvento", get_signing_time().isoformat()),
        # The NFS-e has one of these two. The tax settings may have changed since it was issued.
        build_field("CNPJAutor", find_text(nfse, "infNFSe/emit/CNPJ")),
        build_field("CPFAutor", find_text(nfse, "infNFSe/emit/CPF")),
        build_field("chNFSe", invoice.access_key),
        build_group(
            f"e{CANCELLATION_EVENT_TYPE}",
            build_field("xDesc", "Cancelamento de NFS-e"),
            build_field("cMotivo", reason_code),
            build_field("xMotivo", justification[:MAX_JUSTIFICATION_LENGTH]),
        ),
        Id=f"PRE{invoice.access_key}{CANCELLATION_EVENT_TYPE}",
    )
    return build_group("pedRegEvento", content, versao=LAYOUT_VERSION)
