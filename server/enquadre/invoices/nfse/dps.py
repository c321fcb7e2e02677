"""The DPS (Declaração de Prestação de Serviço), from which Sefin generates an NFS-e."""

from decimal import Decimal

from enquadre.core.account_scope import get_active_account
from enquadre.invoices.choices import TaxRegime
from enquadre.invoices.models import Invoice, TaxSettings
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

# A service at the provider's premises. The code for a remote service needs the customer's address.
OPERATION_CODE = "030101"


def build_dps(invoice: Invoice, tax_settings: TaxSettings, *, dps_number: int) -> Element:
    signing_time = get_signing_time()
    customer = _build_person("toma", cpf=invoice.payer_cpf, name=invoice.payer_name)
    recipient = None
    if invoice.patient_cpf != invoice.payer_cpf:
        recipient = _build_person("dest", cpf=invoice.patient_cpf, name=invoice.patient_name)
    content = build_group(
        "infDPS",
        build_field("tpAmb", get_environment_code()),
        build_field("dhEmi", signing_time.isoformat()),
        build_field("verAplic", APPLICATION_VERSION),
        build_field("serie", tax_settings.dps_series),
        build_field("nDPS", dps_number),
        build_field("dCompet", min(invoice.date, signing_time.date())),
        build_field("tpEmit", 1),  # Issued by the provider
        build_field("finNFSe", 0),  # A regular invoice
        build_field("cLocEmi", tax_settings.city_code),
        _build_provider(tax_settings),
        customer,
        build_field("indDest", 0 if recipient is None else 1),
        recipient,
        _build_service(invoice, tax_settings),
        _build_amounts(invoice, tax_settings),
        _build_ibs_cbs(tax_settings),
        Id=_build_dps_id(tax_settings, dps_number),
    )
    return build_group("DPS", content, versao=LAYOUT_VERSION)


def is_nfse_of_dps(nfse_xml: str, dps_xml: str) -> bool:
    """Return whether the NFS-e came from this DPS, rather than from another one with the same Id."""
    return _read_summary(nfse_xml, "infNFSe/DPS/infDPS") == _read_summary(dps_xml, "infDPS")


def _read_summary(xml: str, dps_path: str) -> tuple[str, str, Decimal]:
    root = parse_xml(xml)
    return (
        find_text(root, f"{dps_path}/toma/CPF"),
        find_text(root, f"{dps_path}/dCompet"),
        Decimal(find_text(root, f"{dps_path}/valores/vServPrest/vServ")),
    )


def _build_dps_id(tax_settings: TaxSettings, dps_number: int) -> str:
    tax_id = f"2{tax_settings.cnpj}" if tax_settings.is_simples else f"1{get_active_account().cpf:0>14}"
    return f"DPS{tax_settings.city_code}{tax_id}{tax_settings.dps_series:05}{dps_number:015}"


def _build_person(tag: str, *, cpf: str, name: str) -> Element | None:
    return build_group(tag, build_field("CPF", cpf), build_field("xNome", name)) if cpf else None


def _build_provider(tax_settings: TaxSettings) -> Element:
    if tax_settings.is_simples:
        tax_id = build_field("CNPJ", tax_settings.cnpj)
        regime = build_group(
            "regTrib",
            build_field("opSimpNac", 3),  # ME or EPP
            build_field("regApTribSN", 1),  # Every tax is paid through Simples
            build_field("regEspTrib", 0),
        )
    else:
        tax_id = build_field("CPF", get_active_account().cpf)
        regime = build_group(
            "regTrib",
            build_field("opSimpNac", 1),  # Outside Simples
            build_field("regEspTrib", 5 if tax_settings.regime == TaxRegime.SELF_EMPLOYED else 0),
        )
    return build_group("prest", tax_id, build_field("IM", tax_settings.municipal_registration), regime)


def _build_service(invoice: Invoice, tax_settings: TaxSettings) -> Element:
    return build_group(
        "serv",
        build_group("locPrest", build_field("cLocPrestacao", tax_settings.city_code)),
        build_group(
            "cServ",
            build_field("cTribNac", tax_settings.national_service_code),
            build_field("cTribMun", tax_settings.municipal_service_code),
            build_field("cNBS", tax_settings.nbs_code),
            build_field("xDescServ", invoice.description),
        ),
    )


def _build_amounts(invoice: Invoice, tax_settings: TaxSettings) -> Element:
    if tax_settings.is_simples:
        tax_burden = build_field("pTotTribSN", f"{tax_settings.simples_tax_percent:.2f}")
    else:
        tax_burden = build_group(
            "pTotTrib",
            build_field("pTotTribFed", f"{tax_settings.federal_tax_percent:.2f}"),
            build_field("pTotTribEst", "0.00"),
            build_field("pTotTribMun", f"{tax_settings.municipal_tax_percent:.2f}"),
        )
    municipal_tax = build_group(
        "tribMun",
        build_field("tribISSQN", 1),  # Taxable
        build_field("tpRetISSQN", 1),  # Not withheld
    )
    return build_group(
        "valores",
        build_group("vServPrest", build_field("vServ", f"{invoice.amount:.2f}")),
        build_group("trib", municipal_tax, build_group("totTrib", tax_burden)),
    )


def _build_ibs_cbs(tax_settings: TaxSettings) -> Element | None:
    code = tax_settings.ibs_cbs_code
    if not code:
        return None
    # A classification code starts with its CST.
    classification = build_group("trib", build_field("CST", code[:3]), build_field("cClassTrib", code))
    return build_group(
        "IBSCBS",
        build_field("indFinal", 1),  # For personal use
        build_field("cIndOp", OPERATION_CODE),
        build_group("valores", classification),
    )
