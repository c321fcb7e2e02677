import pytest

from enquadre.core.pdf import render_pdf
from test.pdf import extract_pdf_text

pytestmark = pytest.mark.usefixtures("account")


def render_text(text):
    return extract_pdf_text(render_pdf("core/tests/sample.typ", title="Sample", data={"text": text}))


@pytest.mark.parametrize("text", ["Avaliação e coração", '#panic("x") *bold* $x$ <b> @ref // comment'])
def test_text_is_rendered_literally(text):
    assert text in render_text(text)


def test_tab_separates_words():
    assert "sono ruim" in render_text("sono\truim")


def test_letterhead_has_registration_number():
    assert "CRP 06/154321" in render_text("")


def test_pdf_embeds_the_app_font():
    assert b"DMSans" in render_pdf("core/tests/sample.typ", title="Sample", data={"text": ""})
