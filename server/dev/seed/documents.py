from datetime import timedelta
from typing import Any

import time_machine
from django.utils import timezone

from dev.certificates import install_test_certificate
from enquadre.accounts.models import Account
from enquadre.core.account_scope import get_active_account
from enquadre.core.models import EmailState, OutgoingEmail
from enquadre.documents.models import Document, PracticeAddress, Template
from enquadre.documents.prefill import prefill_template, suggest_inputs
from enquadre.documents.signing import decline_document, send_document, sign_document
from enquadre.patients.models import Patient

SIGNER_IP = "203.0.113.24"


def seed_documents() -> None:
    """Create one document in each state."""
    PracticeAddress.objects.create(address="Rua Harmonia, 480, sala 32, Vila Madalena", city="São Paulo")
    with travel_back(day_count=143):
        send_and_sign(create_draft("Marina Albuquerque", Template.CONTRACT))
    with travel_back(day_count=21):
        document = create_draft("Thiago Sampaio", Template.CONTRACT)
        send_document(document, sends_on_whatsapp=False)
        decline_document(document, signer_name="Thiago Sampaio", signer_ip=SIGNER_IP)
    with travel_back(day_count=9):
        send_document(create_draft("Bento Figueiredo", Template.CONTRACT), sends_on_whatsapp=False)

    account = get_active_account()
    if account.plan == Account.Plan.PERFORMANCE:
        install_test_certificate()
    with travel_back(day_count=3):
        end_date = account.get_current_date()
        declaration = create_draft(
            "Marina Albuquerque",
            Template.DECLARATION,
            start_date=end_date - timedelta(days=45),
            end_date=end_date,
            purpose="pedido de reembolso ao plano de saúde",
        )
        send_and_sign(declaration)
    OutgoingEmail.objects.update(state=EmailState.SENT, body="")

    # This link reaches /dev/whatsapp and /dev/mail, where it can be opened.
    send_document(create_draft("Rafael Nogueira", Template.CONTRACT), sends_on_whatsapp=True)
    create_draft(
        "Luíza Carvalho",
        Template.CERTIFICATE,
        condition="ansiedade intensa, com prejuízo do sono, que recomenda 5 dias de afastamento",
        purpose="justificar ausência no trabalho",
        validity_days=15,
    )


def travel_back(*, day_count: int) -> time_machine.travel:
    """Sent documents freeze the time in their text, so it cannot be backdated afterwards."""
    return time_machine.travel((timezone.now() - timedelta(days=day_count)).timestamp())


def create_draft(patient_name: str, template: Template, **inputs: Any) -> Document:
    patient = Patient.objects.get(name=patient_name)
    all_inputs = suggest_inputs(template=template, patient=patient) | {"frequency": "weekly", **inputs}
    return Document.objects.create(
        patient=patient,
        template=template,
        body=prefill_template(template=template, patient=patient, inputs=all_inputs),
        has_recording_clause=template == Template.CONTRACT,
    )


def send_and_sign(document: Document) -> None:
    send_document(document, sends_on_whatsapp=False)
    sign_document(
        document, signer_name=document.patient.name, signer_ip=SIGNER_IP, is_recording_authorized=True
    )
