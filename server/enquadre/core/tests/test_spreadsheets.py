import codecs
from datetime import UTC, date, datetime
from decimal import Decimal

import pytest

from enquadre.core.spreadsheets import build_csv


def build_line(*cells):
    return build_csv([cells]).decode("utf-8-sig").removesuffix("\r\n")


def test_file_is_utf8_with_bom_semicolons_and_crlf():
    assert build_csv([["João", "Luíza"], ["a", "b"]]) == codecs.BOM_UTF8 + "João;Luíza\r\na;b\r\n".encode()


@pytest.mark.parametrize(
    ("cell", "expected_text"),
    [
        (Decimal("1250.5"), "1250,50"),
        (Decimal("-1400.00"), "-1400,00"),
        (date(2027, 1, 8), "08/01/2027"),
        (datetime(2027, 1, 9, 1, 30, tzinfo=UTC), "08/01/2027 22:30"),
        (12, "12"),
        (None, ""),
    ],
)
def test_value_is_written_in_brazilian_format(account, cell, expected_text):
    assert build_line("first", cell) == f"first;{expected_text}"


@pytest.mark.parametrize("text", ["=1+1", "+5511987654321", "-2+3", "@SUM(A1)", "\t=1+1", " =1+1"])
def test_text_that_looks_like_formula_stays_text(text):
    assert build_line(text) == f"'{text}"


def test_text_with_separator_stays_in_one_cell():
    assert build_line('Ana;=1+1\n"Bia"') == '"Ana;=1+1\n""Bia"""'
