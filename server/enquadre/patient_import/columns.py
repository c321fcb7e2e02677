"""Which patient field a column's header names."""

import re
from collections.abc import Sequence

from django.db import models

from enquadre.patient_import.text import split_plain_words


class ColumnField(models.TextChoices):
    NAME = "name"
    LAST_NAME = "last_name"
    PHONE = "phone"
    AREA_CODE = "area_code"
    BIRTH_DATE = "birth_date"
    EMAIL = "email"
    CPF = "cpf"
    DEFAULT_PRICE = "default_price"
    NOTES = "notes"
    GUARDIAN_NAME = "guardian_name"
    GUARDIAN_PHONE = "guardian_phone"
    GUARDIAN_CPF = "guardian_cpf"
    IGNORED = "ignored"


# Several columns may map to each of these.
REPEATABLE_FIELDS = {ColumnField.PHONE, ColumnField.NOTES, ColumnField.IGNORED}

MAX_HEADER_LENGTH = 80
CAMEL_CASE_BOUNDARY = re.compile("(?<=[a-z])(?=[A-Z])")

FILLER_WORDS = re.compile(
    r"a|com|da|de|do|em|n|no|of|or|ou|per|por|s|the|\d+"
    "|cliente?s?|pacientes?|patients?|sessao|session"
    "|address|civil|completo|default|endereco|full|main|number|numeros?|padrao|primary|principal"
    "|aaaa|brl|dd|mm|obrigatorio|op[ct]ional|r|required|yyyy"
)
PHONE_WORD = "(cel|cell|celular|conta(ct|to)|ddd|fixo|mobile|(cell|tele)?(ph|f)ones?|tel|whats( ?app)?|zap)"
# Parents and emergency contacts do not match: a guardian receives the patient's messages.
GUARDIAN_WORDS = re.compile("guardian|legal|resp|responsavel")

# Matched against the header's words, without the filler and guardian words.
FIELD_PATTERNS = {
    ColumnField.NAME: "(first |given |primeiro )?n[ao]mes?",
    ColumnField.LAST_NAME: "sobrenome|surname|(last|family|ultimo) n[ao]me",
    ColumnField.AREA_CODE: "ddd|area code",
    ColumnField.PHONE: f"{PHONE_WORD}( {PHONE_WORD})*",
    ColumnField.BIRTH_DATE: "(data |dt )?(nasc|nascimento|aniversario)|birth ?(date|day)|date birth|dob|dn",
    ColumnField.EMAIL: "e ?mail( contato)?",
    ColumnField.CPF: "cpf( cnpj)?|tax id",
    ColumnField.DEFAULT_PRICE: "(valor|preco)( consulta| atendimento)?|honorarios?|price|fee|rate",
    ColumnField.NOTES: "obs|observac(ao|oes)|anotac(ao|oes)|notas|comentarios?|notes?|comments?",
}
GUARDIAN_FIELDS = {
    ColumnField.NAME: ColumnField.GUARDIAN_NAME,
    ColumnField.PHONE: ColumnField.GUARDIAN_PHONE,
    ColumnField.CPF: ColumnField.GUARDIAN_CPF,
}
# A header that is only a person's role holds that person's name.
ROLE_PATTERN = re.compile("pacientes?|patients?|cliente?s?|responsavel( legal)?|(legal )?guardian")


def match_header(header: str) -> ColumnField:
    words = split_plain_words(CAMEL_CASE_BOUNDARY.sub(" ", header[:MAX_HEADER_LENGTH]))
    if ROLE_PATTERN.fullmatch(" ".join(words)):
        words.append("name")
    key = " ".join(
        word for word in words if not (FILLER_WORDS.fullmatch(word) or GUARDIAN_WORDS.fullmatch(word))
    )
    field = next(
        (field for field, pattern in FIELD_PATTERNS.items() if re.fullmatch(pattern, key)),
        ColumnField.IGNORED,
    )
    if any(GUARDIAN_WORDS.fullmatch(word) for word in words):
        return GUARDIAN_FIELDS.get(field, ColumnField.IGNORED)
    return field


def suggest_mapping(headers: Sequence[str]) -> list[ColumnField]:
    mapping: list[ColumnField] = []
    for field in map(match_header, headers):
        is_taken = field not in REPEATABLE_FIELDS and field in mapping
        mapping.append(ColumnField.IGNORED if is_taken else field)
    return mapping


def count_known_headers(cells: Sequence[str]) -> int:
    return len({match_header(cell) for cell in cells} - {ColumnField.IGNORED})
