from datetime import date
from decimal import Decimal

import factory

from dev.certificates import generate_identity
from dev.nfse.documents import build_nfse_xml
from enquadre.invoices.choices import InvoiceKind, InvoiceState
from enquadre.invoices.models import Invoice, InvoicePayment, ReceiptFile, TaxSettings
from enquadre.invoices.nfse.dps import build_dps
from enquadre.invoices.nfse.signature import sign_document
from enquadre.invoices.nfse.xml import get_access_key, parse_xml
from test.factories.finances import PaymentFactory
from test.factories.patients import PatientFactory

PATIENT_CPF = "11144477735"


class TaxSettingsFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = TaxSettings

    city_code = "3550308"


class ReceiptFileFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = ReceiptFile

    year = 2027


class InvoiceFactory(factory.django.DjangoModelFactory):
    """Creates a queued NFS-e that has no payments, and that no worker sends."""

    class Meta:
        model = Invoice

    kind = InvoiceKind.NFSE
    amount = Decimal("200.00")
    date = date(2027, 1, 7)
    description = "Atendimento psicológico. Sessão: 07/01/2027."
    patient = factory.SubFactory(PatientFactory, cpf=PATIENT_CPF)
    patient_name = factory.SelfAttribute("patient.name")
    patient_cpf = factory.SelfAttribute("patient.cpf")
    payer_name = factory.SelfAttribute("patient.billing_name")
    payer_cpf = factory.SelfAttribute("patient.billing_cpf")


class IssuedNfseFactory(InvoiceFactory):
    """Creates an NFS-e with its XML and access key."""

    state = InvoiceState.ISSUED
    number = factory.Sequence(lambda index: str(index + 1))

    @classmethod
    def _create(cls, model_class, **fields):
        invoice = model_class(**fields)
        dps = build_dps(invoice, TaxSettingsFactory.build(), dps_number=int(invoice.number))
        invoice.nfse_xml = build_nfse_xml(sign_document(dps, generate_identity()), number=int(invoice.number))
        invoice.access_key = get_access_key(parse_xml(invoice.nfse_xml))
        invoice.save()
        return invoice


class InvoicePaymentFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = InvoicePayment

    invoice = factory.SubFactory(InvoiceFactory)
    payment = factory.SubFactory(PaymentFactory, patient=factory.SelfAttribute("..invoice.patient"))
