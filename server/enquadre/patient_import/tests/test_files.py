import io
import zipfile
from datetime import date

import pytest

from enquadre.patient_import.limits import MAX_FILE_BYTE_COUNT, MAX_UNCOMPRESSED_BYTE_COUNT
from enquadre.patient_import.tests.uploads import build_xlsx, preview_file

HEADER = "Nome;Telefone;Nascimento;CPF;Valor"
ROW = "João da Conceição;(11) 98765-4321;04/03/1992;012.345.678-90;R$ 1.200,50"
CLEAN_CSV = f"{HEADER}\n{ROW}\n"
TYPED_ROWS = [HEADER.split(";"), ["João da Conceição", 11987654321, date(1992, 3, 4), 1234567890, 1200.5]]

FILE_VARIANTS = {
    "utf-8": CLEAN_CSV,
    "utf-8 with BOM": CLEAN_CSV.encode("utf-8-sig"),
    "windows-1252": CLEAN_CSV.replace("\n", "\r\n").encode("cp1252"),
    "utf-16 with tabs": CLEAN_CSV.replace(";", "\t").encode("utf-16"),
    "carriage returns": CLEAN_CSV.replace("\n", "\r"),
    "quoted with commas": "\n".join('"' + line.replace(";", '","') + '"' for line in (HEADER, ROW)),
    "title and empty rows": f"Pacientes\nClínica Sol, unidade 2;(11) 3333-4444\n\n{HEADER}\n;;;;\n{ROW}\n\n",
    "separator hint": f"sep=;\n{CLEAN_CSV}",
    "commas in a header": f"{HEADER};Endereço (rua, número, bairro)\n{ROW};Rua A, 1, Centro",
    "repeated header": f"{CLEAN_CSV}{HEADER}\n",
    "units and total rows": f"{HEADER}\n-;;(dd/mm/aaaa);;R$\n{ROW}\nTotal;;;;1200,50",
    "english headers": f"FULL NAME;mobile;Date of Birth;Tax ID;Fee\n{ROW}",
    "decomposed accents": CLEAN_CSV.replace("ã", "a\u0303"),
    "xlsx with typed cells": build_xlsx(Sheet=[["Pacientes"], [], *TYPED_ROWS]),
    "xlsx with a cover sheet": build_xlsx(Capa=[["Relatório", "2027"]], Pacientes=TYPED_ROWS),
}


def build_zip(content):
    file = io.BytesIO()
    with zipfile.ZipFile(file, "w", zipfile.ZIP_DEFLATED) as archive:
        archive.writestr("member.xml", content)
    return file.getvalue()


@pytest.mark.parametrize("variant", FILE_VARIANTS)
def test_variant_gives_the_same_patient(api_client, variant):
    [row] = preview_file(api_client, FILE_VARIANTS[variant])["rows"]

    values = [row["patient"][field] for field in ("phone", "birth_date", "cpf", "default_price")]
    assert [row["name"], *values] == [
        "João da Conceição",
        "+5511987654321",
        "1992-03-04",
        "01234567890",
        "1200.50",
    ]


@pytest.mark.parametrize("encoding", ["cp1252", "utf-8"])
@pytest.mark.parametrize("name", ["João", "CONCEIÇÃO", "Érica D’Ávila"])
def test_file_with_many_prices_keeps_its_accents(api_client, name, encoding):
    rows = [f"{row_name};(11) 98765-4321;R$ 200,00" for row_name in ["Ana"] * 299 + [name]]
    content = "\r\n".join(["NOME;TEL;PREÇO", *rows]).encode(encoding)

    assert preview_file(api_client, content)["rows"][-1]["name"] == name


def test_sheet_is_named_when_another_has_data(api_client):
    assert preview_file(api_client, FILE_VARIANTS["xlsx with a cover sheet"])["sheet_name"] == "Pacientes"


def test_file_without_a_header_keeps_its_first_row(api_client):
    preview = preview_file(api_client, "Ana;11987654321\nBia;11987654322", mapping=["name", "phone"])

    assert [row["name"] for row in preview["rows"]] == ["Ana", "Bia"]


def test_unknown_headers_are_offered_for_mapping(api_client):
    assert preview_file(api_client, "Lista\nQuem;Ligar para\nAna;11987654321")["columns"] == [
        {"header": "Quem", "sample": "Ana", "field": "ignored"},
        {"header": "Ligar para", "sample": "11987654321", "field": "ignored"},
    ]


def test_unclosed_quote_is_refused_with_its_row(api_client):
    [error] = preview_file(api_client, f'{CLEAN_CSV}"Ana;11987654321\n{ROW}')["field_errors"]

    assert (error["code"], error["params"]) == ("misplaced_quote", {"row_number": "3"})


@pytest.mark.parametrize("content", [b"", "\n\n", HEADER, build_xlsx(Sheet=[])], ids=range(4))
def test_file_without_patients_is_refused(api_client, content):
    assert preview_file(api_client, content)["code"] == "empty_spreadsheet"


@pytest.mark.parametrize(
    "content",
    [b"\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1" + bytes(600), build_zip("text"), build_xlsx(Sheet=TYPED_ROWS)[:900]],
    ids=["xls", "zip", "truncated xlsx"],
)
def test_other_file_type_is_refused(api_client, content):
    assert preview_file(api_client, content)["code"] == "unreadable_spreadsheet"


def test_file_at_the_row_limit_is_read(api_client):
    assert len(preview_file(api_client, HEADER + "\nAna" * 5000)["rows"]) == 5000


@pytest.mark.parametrize(
    ("build_content", "expected_code", "expected_limit"),
    [
        (lambda: HEADER + "\nAna" * 5001, "too_many_rows", "5000"),
        (lambda: HEADER + ";Extra" * 96 + "\nAna", "too_many_columns", "100"),
        (lambda: bytes(MAX_FILE_BYTE_COUNT + 1), "spreadsheet_too_large", "5"),
        (lambda: build_zip(bytes(MAX_UNCOMPRESSED_BYTE_COUNT + 1)), "workbook_too_large", "5000"),
    ],
)
def test_file_past_a_limit_is_refused_with_that_limit(
    api_client, build_content, expected_code, expected_limit
):
    [error] = preview_file(api_client, build_content())["field_errors"]

    assert (error["code"], error["params"]) == (expected_code, {"limit": expected_limit})
