from datetime import date
from decimal import Decimal

import pytest

from enquadre.patient_import.birth_dates import is_month_first, parse_birth_date
from enquadre.patient_import.cells import CellError, parse_cpf, parse_phone, parse_price, unwrap_cell
from enquadre.patient_import.columns import match_header, suggest_mapping


def parse_day_first_date(text):
    return parse_birth_date(text, is_month_first=False, current_date=date(2027, 1, 11))


@pytest.mark.parametrize(
    ("header", "expected_field"),
    [
        ("NOME COMPLETO", "name"),
        ("Paciente", "name"),
        ("Nome do(a) paciente *", "name"),
        ("Patient's name", "name"),
        ("last_name", "last_name"),
        ("Celular/WhatsApp", "phone"),
        ("Telefone (com DDD)", "phone"),
        ("Phone 2", "phone"),
        ("DDD", "area_code"),
        ("Dt. Nasc.", "birth_date"),
        ("Nascimento (dd/mm/aaaa)", "birth_date"),
        ("dateOfBirth", "birth_date"),
        ("Endereço de e-mail", "email"),
        ("CPF/CNPJ", "cpf"),
        ("Valor da sessão (R$)", "default_price"),
        ("Observações", "notes"),
        ("Responsável", "guardian_name"),
        ("Telefone (responsável)", "guardian_phone"),
        ("CPF do responsável", "guardian_cpf"),
        ("Nome da mãe", "ignored"),
        ("Telefone (emergência)", "ignored"),
        ("Profissional responsável", "ignored"),
        ("Data de cadastro", "ignored"),
        ("Nº do paciente", "ignored"),
        ("Endereço", "ignored"),
    ],
)
def test_header_maps_to_field(header, expected_field):
    assert match_header(header) == expected_field


def test_second_name_column_is_ignored():
    assert suggest_mapping(["Nome", "Cliente"]) == ["name", "ignored"]


@pytest.mark.parametrize("text", ["-", "N/A", "Não informado", "000.000.000-00", "00/00/0000", "NULL"])
def test_placeholder_is_empty(text):
    assert unwrap_cell(text) == ""


@pytest.mark.parametrize("text", ['="0123"', "'0123"])
def test_text_guard_is_removed(text):
    assert unwrap_cell(text) == "0123"


@pytest.mark.parametrize(
    "text",
    [
        "(11) 98765-4321",
        "11 9 8765 4321",
        "011987654321",
        "5511987654321",
        "+55 (11) 98765\u20114321",
        "11987654321.0",
        "11 98765-4321 (WhatsApp)",
        "(11) 3333-4444 / (11) 98765-4321",
    ],
)
def test_phone_is_read_as_typed(text):
    assert parse_phone(text) == "+5511987654321"


@pytest.mark.parametrize("text", ["1234567890", "12.345.678-90", "012.345.678-90", "1234567890.0"])
def test_cpf_gets_its_leading_zero(text):
    assert parse_cpf(text) == "01234567890"


@pytest.mark.parametrize(
    ("text", "expected_price"),
    [
        ("R$ 1.200,00", Decimal(1200)),
        ("R$\u00a01,200.00", Decimal(1200)),
        ("1.200", Decimal(1200)),
        ("180,5", Decimal("180.50")),
        ("180.5000", Decimal("180.50")),
        ("200 reais", Decimal(200)),
        ("R$ 0,00", None),
        ("R$ -", None),
    ],
)
def test_price_is_read_as_typed(text, expected_price):
    assert parse_price(text) == expected_price


@pytest.mark.parametrize("text", ["-200", "200.000", "150/200", "US$ 50", "a combinar"])
def test_unclear_price_is_refused(text):
    with pytest.raises(CellError):
        parse_price(text)


@pytest.mark.parametrize(
    "text",
    [
        "04/03/1992",
        "4/3/92",
        "04.03.1992",
        "04031992",
        "19920304",
        "1992-03-04T00:00:00Z",
        "04/03/1992 00:00",
        "4 de março de 1992",
        "04-Mar-92",
        "March 4th, 1992",
        "33667",
    ],
)
def test_birth_date_is_read_day_first(text):
    assert parse_day_first_date(text) == date(1992, 3, 4)


def test_two_digit_year_of_a_child_is_in_this_century():
    assert parse_day_first_date("04/03/16") == date(2016, 3, 4)


@pytest.mark.parametrize("text", ["31/02/1990", "14/03", "1992", "34 anos", "março de 1992"])
def test_incomplete_or_impossible_date_is_refused(text):
    with pytest.raises(CellError):
        parse_day_first_date(text)


@pytest.mark.parametrize(
    ("texts", "expected_result"),
    [(["04/03/1992"], False), (["04/03/1992", "03/14/1992"], True), (["14/03/1992", "03/14/1992"], False)],
)
def test_column_is_month_first_only_when_its_dates_prove_it(texts, expected_result):
    assert is_month_first(texts) == expected_result
