from datetime import timedelta
from typing import Any

from dev.certificates import install_test_certificate
from dev.seed.clock import get_past_instant, set_clock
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
    with set_clock(get_past_instant(age_days=143, hour=18, minute=20)):
        send_and_sign(create_draft("Marina Albuquerque", Template.CONTRACT))
    with set_clock(get_past_instant(age_days=21, hour=13, minute=5)):
        document = create_draft("Thiago Sampaio", Template.CONTRACT)
        send_document(document, sends_on_whatsapp=False)
        decline_document(document, signer_name="Thiago Sampaio", signer_ip=SIGNER_IP)
    with set_clock(get_past_instant(age_days=9, hour=16, minute=10)):
        send_document(create_draft("Bento Figueiredo", Template.CONTRACT), sends_on_whatsapp=False)

    account = get_active_account()
    if account.plan == Account.Plan.PERFORMANCE:
        install_test_certificate()
    with set_clock(get_past_instant(age_days=3, hour=11, minute=15)):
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

    with set_clock(get_past_instant(age_days=1, hour=17, minute=40)):
        # This link reaches /dev/whatsapp and /dev/mail, where it can be opened.
        send_document(create_draft("Rafael Nogueira", Template.CONTRACT), sends_on_whatsapp=True)
        create_draft(
            "Luíza Carvalho",
            Template.CERTIFICATE,
            condition="ansiedade intensa, com prejuízo do sono, que recomenda 5 dias de afastamento",
            purpose="justificar ausência no trabalho",
            validity_days=15,
        )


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
