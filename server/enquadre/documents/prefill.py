"""Turns a template into a patient's text: which inputs to ask for, what to suggest and what to keep."""

from typing import Any

from django.db import transaction
from rest_framework.exceptions import ValidationError

from enquadre.accounts.models import Account
from enquadre.core.account_scope import get_active_account
from enquadre.core.errors import RequestError
from enquadre.core.invalidation import broadcast_invalidation
from enquadre.documents.attendance import get_attended_sessions, get_session_date
from enquadre.documents.models import MAX_BODY_LENGTH, PracticeAddress, Template
from enquadre.documents.placeholders import PLACEHOLDER_PATTERN, Inputs, get_placeholder, replace_placeholders
from enquadre.documents.wording import get_wording
from enquadre.patients.models import Patient
from enquadre.scheduling.models import Session
from enquadre.scheduling.statuses import SessionStatus

# Every document ends with the city and the psychologist's registration.
SIGNATURE_INPUT_NAMES = {"city", "reg_number"}
# A child or a foreigner may have no CPF.
OPTIONAL_INPUT_NAMES = {"patient_cpf", "guardian_cpf"}
# The inputs that are asked for only while they are missing, and the field that stores each.
PATIENT_FIELD_NAMES = {"patient_cpf": "cpf", "guardian_cpf": "guardian_cpf"}
ACCOUNT_FIELD_NAMES = {"reg_number": "reg_number", "psychologist_cpf": "cpf"}


def list_input_names(*, template: str, patient: Patient) -> list[str]:
    """Return the inputs that the template's wording needs and that no record holds."""
    names = set(SIGNATURE_INPUT_NAMES)
    for token in PLACEHOLDER_PATTERN.findall(get_wording(template)):
        names.update(get_placeholder(template, token).input_names)
    if "client_cpf" in names:
        names.remove("client_cpf")
        names.add("guardian_cpf" if patient.guardian_name else "patient_cpf")
    stored_inputs = _read_stored_inputs(patient)
    return sorted(name for name in names if not stored_inputs.get(name))


def suggest_inputs(*, template: str, patient: Patient) -> dict[str, Any]:
    suggestions: dict[str, Any] = dict(PracticeAddress.objects.values("address", "city").first() or {})
    if template == Template.CONTRACT:
        return suggestions | _suggest_terms(patient)
    if template == Template.DECLARATION:
        return suggestions | _suggest_period(patient)
    return suggestions | {"requester": patient.contact_name}


@transaction.atomic
def prefill_template(*, template: str, patient: Patient, inputs: Inputs) -> str:
    """Return the wording with every placeholder replaced, and store the inputs that the records lacked."""
    given_inputs = {
        name: inputs.get(name, "") for name in list_input_names(template=template, patient=patient)
    }
    missing_names = {name for name, value in given_inputs.items() if not value} - OPTIONAL_INPUT_NAMES
    if missing_names:
        raise ValidationError(
            {name: f"{name} is required" for name in sorted(missing_names)}, code="required"
        )

    all_inputs = _read_stored_inputs(patient) | given_inputs
    body = replace_placeholders(get_wording(template), template=template, patient=patient, inputs=all_inputs)
    if len(body) > MAX_BODY_LENGTH:
        raise RequestError(
            code="document_too_long",
            message=f"body must have at most {MAX_BODY_LENGTH} characters, got {len(body)}",
        )

    _store_inputs(patient, PATIENT_FIELD_NAMES, given_inputs, resource="patients")
    _store_inputs(get_active_account(), ACCOUNT_FIELD_NAMES, given_inputs, resource="account")
    PracticeAddress.objects.update_or_create(
        defaults={name: value for name, value in given_inputs.items() if name in {"address", "city"}}
    )
    return body


def _read_stored_inputs(patient: Patient) -> dict[str, str]:
    account = get_active_account()
    return {
        **{name: getattr(patient, field_name) for name, field_name in PATIENT_FIELD_NAMES.items()},
        **{name: getattr(account, field_name) for name, field_name in ACCOUNT_FIELD_NAMES.items()},
    }


def _store_inputs(
    row: Patient | Account, field_names: dict[str, str], inputs: Inputs, *, resource: str
) -> None:
    for input_name, field_name in field_names.items():
        if inputs.get(input_name):
            setattr(row, field_name, inputs[input_name])
            row.save(update_fields=[field_name])
            broadcast_invalidation(resource)


def _suggest_terms(patient: Patient) -> dict[str, Any]:
    sessions = Session.objects.filter(patient=patient).exclude(status=SessionStatus.CANCELLED)
    session = sessions.order_by("start").last()
    if session is None:
        return {"fee": patient.default_price}
    return {
        "fee": patient.default_price or session.price,
        "frequency": session.series.rule if session.series else None,
        "duration_minutes": session.duration_minutes,
        "modality": session.modality,
    }


def _suggest_period(patient: Patient) -> dict[str, Any]:
    sessions = get_attended_sessions(patient).only("start")
    first_session, last_session = sessions.first(), sessions.last()
    if first_session is None or last_session is None:
        return {}
    return {
        "first_attended_date": get_session_date(first_session),
        "last_attended_date": get_session_date(last_session),
    }
