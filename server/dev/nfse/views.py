from django.http import HttpRequest, HttpResponse
from django.shortcuts import render

from dev.nfse.gateway import UNREGISTERED_CPF
from dev.nfse.models import SimulatedNfse
from enquadre.core.formatting import format_cpf
from enquadre.invoices.nfse.xml import find_text, parse_xml

MAX_INVOICE_COUNT = 50


def describe_invoice(invoice: SimulatedNfse) -> dict[str, object]:
    nfse = parse_xml(invoice.xml)
    return {
        "row": invoice,
        "number": find_text(nfse, "infNFSe/nNFSe"),
        "customer_name": find_text(nfse, "infNFSe/DPS/infDPS/toma/xNome"),
        "amount": find_text(nfse, "infNFSe/valores/vLiq"),
    }


def show_invoices(request: HttpRequest) -> HttpResponse:
    invoices = SimulatedNfse.unscoped.order_by("-created_at")[:MAX_INVOICE_COUNT]
    context = {
        "invoices": [describe_invoice(invoice) for invoice in invoices],
        "unregistered_cpf": format_cpf(UNREGISTERED_CPF),
    }
    return render(request, "nfse/invoices.html", context)
