import factory
from django.utils import timezone

from enquadre.core.encrypted_files import store_encrypted_file
from enquadre.documents.models import Document, DocumentState, Template
from test.factories.patients import PatientFactory


class DocumentFactory(factory.django.DjangoModelFactory):
    """A draft."""

    class Meta:
        model = Document

    patient = factory.SubFactory(PatientFactory)
    template = Template.CONTRACT
    body = "As partes ajustam a prestação de serviços de psicoterapia."


class SignedDocumentFactory(DocumentFactory):
    """A signed document with a stored PDF."""

    state = DocumentState.SIGNED
    sent_at = factory.LazyFunction(timezone.now)
    signed_at = factory.LazyFunction(timezone.now)
    pdf_file = factory.LazyFunction(lambda: store_encrypted_file([b"%PDF-1.7"]))
