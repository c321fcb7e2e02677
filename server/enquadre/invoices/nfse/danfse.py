"""The DANFSe, an NFS-e's printable form. It shows only what the XML holds, always in Portuguese."""

from collections.abc import Callable
from datetime import date, datetime
from decimal import Decimal

import segno
from babel.numbers import format_currency
from stdnum.br import cnpj

from enquadre.core.formatting import format_cpf, format_numeric_date
from enquadre.core.pdf import render_pdf
from enquadre.invoices.choices import InvoiceState
from enquadre.invoices.models import Invoice
from enquadre.invoices.nfse.xml import PRODUCTION_ENVIRONMENT_CODE, Element, find_text, parse_xml

VERIFICATION_URL = "https://www.nfse.gov.br/ConsultaPublica/?tpc=1&chave={access_key}"
DPS = "DPS/infDPS"


def _format_money(text: str) -> str:
    return format_currency(Decimal(text), "BRL", locale="pt_BR")


def _format_percent(text: str) -> str:
    return f"{text.replace('.', ',')}%"


def _format_date(text: str) -> str:
    return format_numeric_date(date.fromisoformat(text))


def _format_time(text: str) -> str:
    return f"{datetime.fromisoformat(text):%d/%m/%Y %H:%M:%S}"


# The name of each value in the template, with its path under infNFSe and its formatter.
FIELDS: dict[str, tuple[str, Callable[[str], str]]] = {
    "number": ("nNFSe", str),
    "issued_at": ("dhProc", _format_time),
    "service_date": (f"{DPS}/dCompet", _format_date),
    "dps_number": (f"{DPS}/nDPS", str),
    "dps_series": (f"{DPS}/serie", str),
    "dps_issued_at": (f"{DPS}/dhEmi", _format_time),
    "issuer_name": ("emit/xNome", str),
    "issuer_cpf": ("emit/CPF", format_cpf),
    "issuer_cnpj": ("emit/CNPJ", cnpj.format),
    "issuer_registration": ("emit/IM", str),
    "issuer_phone": ("emit/fone", str),
    "issuer_email": ("emit/email", str),
    "issuer_street": ("emit/enderNac/xLgr", str),
    "issuer_street_number": ("emit/enderNac/nro", str),
    "issuer_district": ("emit/enderNac/xBairro", str),
    "issuer_postal_code": ("emit/enderNac/CEP", str),
    "issuer_city": ("xLocEmi", str),
    "issuer_state": ("emit/enderNac/UF", str),
    "simples_option": (f"{DPS}/prest/regTrib/opSimpNac", str),
    "special_regime": (f"{DPS}/prest/regTrib/regEspTrib", str),
    "customer_name": (f"{DPS}/toma/xNome", str),
    "customer_cpf": (f"{DPS}/toma/CPF", format_cpf),
    "recipient_name": (f"{DPS}/dest/xNome", str),
    "recipient_cpf": (f"{DPS}/dest/CPF", format_cpf),
    "national_code": (f"{DPS}/serv/cServ/cTribNac", str),
    "national_code_name": ("xTribNac", str),
    "municipal_code": (f"{DPS}/serv/cServ/cTribMun", str),
    "nbs_code": (f"{DPS}/serv/cServ/cNBS", str),
    "service_city": ("xLocPrestacao", str),
    "description": (f"{DPS}/serv/cServ/xDescServ", str),
    "iss_city": ("xLocIncid", str),
    "iss_base": ("valores/vBC", _format_money),
    "iss_rate": ("valores/pAliqAplic", _format_percent),
    "iss_amount": ("valores/vISSQN", _format_money),
    "cst": (f"{DPS}/IBSCBS/valores/trib/CST", str),
    "ibs_cbs_code": (f"{DPS}/IBSCBS/valores/trib/cClassTrib", str),
    "operation_code": (f"{DPS}/IBSCBS/cIndOp", str),
    "ibs_amount": ("IBSCBS/totCIBS/gIBS/vIBSTot", _format_money),
    "cbs_amount": ("IBSCBS/totCIBS/gCBS/vCBS", _format_money),
    "service_amount": (f"{DPS}/valores/vServPrest/vServ", _format_money),
    "withheld_amount": ("valores/vTotalRet", _format_money),
    "net_amount": ("valores/vLiq", _format_money),
    "total_amount": ("IBSCBS/totCIBS/vTotNF", _format_money),
    "federal_burden": (f"{DPS}/valores/trib/totTrib/pTotTrib/pTotTribFed", _format_percent),
    "state_burden": (f"{DPS}/valores/trib/totTrib/pTotTrib/pTotTribEst", _format_percent),
    "municipal_burden": (f"{DPS}/valores/trib/totTrib/pTotTrib/pTotTribMun", _format_percent),
    "simples_burden": (f"{DPS}/valores/trib/totTrib/pTotTribSN", _format_percent),
}


def render_danfse(invoice: Invoice) -> bytes:
    """Render the PDF of an invoice that has `nfse_xml`."""
    nfse = parse_xml(invoice.nfse_xml)
    verification_url = VERIFICATION_URL.format(access_key=invoice.access_key)
    data = {
        **_read_fields(nfse),
        "access_key": invoice.access_key,
        "verification_url": verification_url,
        "qr_modules": [list(row) for row in segno.make_qr(verification_url, error="m").matrix],
        "is_cancelled": invoice.state == InvoiceState.CANCELLED,
        "is_production": find_text(nfse, f"infNFSe/{DPS}/tpAmb") == PRODUCTION_ENVIRONMENT_CODE,
    }
    return render_pdf("invoices/typst/danfse.typ", title=f"NFS-e {invoice.number}", data=data)


def _read_fields(nfse: Element) -> dict[str, str]:
    values = {}
    for name, (path, format_value) in FIELDS.items():
        text = find_text(nfse, f"infNFSe/{path}")
        values[name] = text and format_value(text)
    return values
