"""The {names} that a wording can use, and the text that replaces each."""

import re
from collections.abc import Callable, Collection, Mapping
from dataclasses import dataclass
from typing import Any

from django.utils.text import slugify
from django.utils.translation import gettext as _
from django.utils.translation import ngettext, pgettext

from enquadre.accounts.models import Account
from enquadre.core.account_scope import get_active_account
from enquadre.core.formatting import format_cpf, format_money
from enquadre.documents.attendance import (
    format_attended_sessions,
    format_first_attended_date,
    format_modality,
)
from enquadre.documents.models import Template
from enquadre.patients.models import Patient
from enquadre.scheduling.models import RecurrenceRule

PLACEHOLDER_PATTERN = re.compile(r"\{[^{}\n]{0,60}\}")

# The fields of PrefillInputsSerializer, by name.
Inputs = Mapping[str, Any]


@dataclass(frozen=True)
class Placeholder:
    english_name: str
    portuguese_name: str
    format_value: Callable[[Patient, Inputs], str]
    # "client_cpf" stands for guardian_cpf if the patient has a guardian, and for patient_cpf otherwise.
    input_names: Collection[str] = ()

    @property
    def token(self) -> str:
        is_english = get_active_account().language == Account.Language.ENGLISH
        return "{" + (self.english_name if is_english else self.portuguese_name) + "}"


def _format_person(name: str, cpf_digits: str) -> str:
    return f"{name} (CPF {format_cpf(cpf_digits)})" if cpf_digits else name


def _format_patient_with_cpf(patient: Patient, inputs: Inputs) -> str:
    return _format_person(patient.name, inputs["patient_cpf"])


def _format_client(patient: Patient, inputs: Inputs) -> str:
    if not patient.guardian_name:
        return _format_patient_with_cpf(patient, inputs)
    return _("%(guardian)s, legal guardian of %(patient)s, whose care they hereby authorise") % {
        "guardian": _format_person(patient.guardian_name, inputs["guardian_cpf"]),
        "patient": patient.name,
    }


def _format_frequency(patient: Patient, inputs: Inputs) -> str:
    return {
        RecurrenceRule.WEEKLY: pgettext("document", "weekly"),
        RecurrenceRule.BIWEEKLY: pgettext("document", "every two weeks"),
        RecurrenceRule.MONTHLY: pgettext("document", "monthly"),
    }[inputs["frequency"]]


def _format_duration(patient: Patient, inputs: Inputs) -> str:
    return _("%(count)d minutes") % {"count": inputs["duration_minutes"]}


def _format_validity(patient: Patient, inputs: Inputs) -> str:
    day_count = inputs["validity_days"]
    return ngettext("%(count)d day", "%(count)d days", day_count) % {"count": day_count}


def _format_sessions(patient: Patient, inputs: Inputs) -> str:
    return format_attended_sessions(patient, start_date=inputs["start_date"], end_date=inputs["end_date"])


def _build_text_placeholder(name: str, portuguese_name: str) -> Placeholder:
    """The value is the input called `name`, as typed."""
    return Placeholder(name, portuguese_name, lambda patient, inputs: inputs[name], [name])


COMMON_PLACEHOLDERS = [
    Placeholder("patient", "paciente", lambda patient, inputs: patient.name),
    Placeholder("patient with CPF", "paciente com CPF", _format_patient_with_cpf, ["patient_cpf"]),
    Placeholder("psychologist", "profissional", lambda patient, inputs: get_active_account().name),
    Placeholder("CRP", "CRP", lambda patient, inputs: inputs["reg_number"], ["reg_number"]),
    Placeholder(
        "psychologist CPF",
        "CPF profissional",
        lambda patient, inputs: format_cpf(inputs["psychologist_cpf"]),
        ["psychologist_cpf"],
    ),
    _build_text_placeholder("address", "endereço"),
    _build_text_placeholder("city", "cidade"),
]
PLACEHOLDERS: dict[str, list[Placeholder]] = {
    Template.CONTRACT: [
        Placeholder("client", "contratante", _format_client, ["client_cpf"]),
        Placeholder("fee", "valor", lambda patient, inputs: format_money(inputs["fee"]), ["fee"]),
        Placeholder("frequency", "frequência", _format_frequency, ["frequency"]),
        Placeholder("duration", "duração", _format_duration, ["duration_minutes"]),
        Placeholder(
            "modality",
            "modalidade",
            lambda patient, inputs: format_modality(inputs["modality"]),
            ["modality"],
        ),
        *COMMON_PLACEHOLDERS,
    ],
    Template.DECLARATION: [
        Placeholder("sessions", "sessões", _format_sessions, ["start_date", "end_date"]),
        Placeholder(
            "start of care",
            "início do acompanhamento",
            lambda patient, inputs: format_first_attended_date(patient),
        ),
        _build_text_placeholder("purpose", "finalidade"),
        *COMMON_PLACEHOLDERS,
    ],
    Template.CERTIFICATE: [
        _build_text_placeholder("requester", "solicitante"),
        _build_text_placeholder("condition", "condição"),
        _build_text_placeholder("purpose", "finalidade"),
        Placeholder("validity", "validade", _format_validity, ["validity_days"]),
        *COMMON_PLACEHOLDERS,
    ],
}
PLACEHOLDERS_BY_SLUG = {
    (template, slugify(name)): placeholder
    for template, placeholders in PLACEHOLDERS.items()
    for placeholder in placeholders
    for name in (placeholder.english_name, placeholder.portuguese_name)
}


def get_placeholder(template: str, token: str) -> Placeholder:
    """Look `token` up in either language, whatever its case and accents, or raise `KeyError`."""
    return PLACEHOLDERS_BY_SLUG[template, slugify(token)]


def replace_placeholders(wording: str, *, template: str, patient: Patient, inputs: Inputs) -> str:
    values = {
        token: get_placeholder(template, token).format_value(patient, inputs)
        for token in dict.fromkeys(PLACEHOLDER_PATTERN.findall(wording))
    }

    def get_replacement(match: re.Match[str]) -> str:
        # A typed value may end with the full stop that the wording also has.
        ends_sentence = wording.startswith(".", match.end())
        return values[match[0]].removesuffix(".") if ends_sentence else values[match[0]]

    return PLACEHOLDER_PATTERN.sub(get_replacement, wording)
