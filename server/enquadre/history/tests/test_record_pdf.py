import re
import uuid
from datetime import date

import pytest

from enquadre.history.record_pdf import views
from enquadre.history.record_pdf.rendering import DEFAULT_SECTIONS, render_record_pdf
from enquadre.records.models import RecordEvent
from test.factories.assessments import AssessmentResultFactory, RiskFlagFactory
from test.factories.documents import DocumentFactory
from test.factories.records import AnamnesisFactory, FormulationFactory, ProgressNoteFactory
from test.pdf import extract_pdf_text

SECTION_TEXTS = ["Resposta", "Hipótese", "Relato", "Diálogo", "Declaro", "PHQ-9"]


def request_export(api_client, patient, **fields):
    body = {"id": uuid.uuid4(), "patient": patient.id, "sections": DEFAULT_SECTIONS, **fields}
    return api_client.post("/record-exports", body)


def render_text(patient, sections=DEFAULT_SECTIONS):
    return extract_pdf_text(render_record_pdf(patient, sections))


@pytest.fixture
def full_record(patient, current_time):
    sections = [{"title": "Motivo", "answers": [{"question": "Por quê?", "answer": "Resposta"}]}]
    AnamnesisFactory(patient=patient, sections=sections, link__used_at=current_time)
    FormulationFactory(patient=patient, body="Hipótese")
    ProgressNoteFactory(patient=patient, content="Relato", transcript="Diálogo", ai_generated=True)
    DocumentFactory(patient=patient, template="declaration", body="Declaro", sent_at=current_time)
    AssessmentResultFactory(patient=patient)


def test_notes_are_in_clinical_date_order(patient):
    ProgressNoteFactory(patient=patient, clinical_date=date(2027, 1, 5), content="Segunda")
    ProgressNoteFactory(patient=patient, clinical_date=date(2026, 12, 1), content="Primeira")

    assert re.findall("Primeira|Segunda", render_text(patient)) == ["Primeira", "Segunda"]


def test_other_patient_is_left_out(patient, current_time):
    ProgressNoteFactory(content="Alheio")
    FormulationFactory(body="Alheio")
    AnamnesisFactory(sections=[{"title": "Alheio", "answers": []}], link__used_at=current_time)
    DocumentFactory(template="declaration", body="Alheio", sent_at=current_time)

    assert "Alheio" not in render_text(patient)


def test_scale_result_of_other_patient_is_left_out(patient):
    AssessmentResultFactory()

    assert "PHQ-9" not in render_text(patient, ["assessments"])


def test_draft_document_is_left_out(patient):
    DocumentFactory(patient=patient, template="declaration", body="Declaro")

    assert "Declaro" not in render_text(patient)


@pytest.mark.parametrize(
    "expected_text",
    ["8 de 27 · Leve", "em fazer as coisas Vários dias", "Robert L. Spitzer", "não um diagnóstico"],
)
def test_scale_result_has_required_element(patient, expected_text):
    AssessmentResultFactory(patient=patient)

    assert expected_text in render_text(patient, ["assessments"])


def test_risk_flag_has_time_of_its_acknowledgement(patient, current_time):
    RiskFlagFactory(result__patient=patient, acknowledged_at=current_time)

    assert "Ciência registrada em 11 de janeiro de 2027" in render_text(patient, ["assessments"])


@pytest.mark.parametrize(("sections", "expected_status"), [(DEFAULT_SECTIONS, 200), (["assessments"], 403)])
def test_basic_plan_locks_only_scale_results(api_client, account, patient, sections, expected_status):
    account.plan = "basic"
    account.save()

    assert request_export(api_client, patient, sections=sections).status_code == expected_status


@pytest.mark.parametrize(
    "expected_text",
    ["CRP 06/154321", "Marina Albuquerque", "14 de março de 1992", "1 / 2", "Rascunho feito por IA"],
)
def test_record_has_required_element(patient, full_record, expected_text):
    assert expected_text in render_text(patient)


@pytest.mark.parametrize("text", ["Diálogo", "PHQ-9"], ids=["transcript", "scale result"])
def test_restricted_section_is_left_out_by_default(patient, full_record, text):
    assert text not in render_text(patient)


@pytest.mark.parametrize(
    ("sections", "expected_texts"),
    [
        (["anamnesis"], ["Resposta"]),
        (["formulation"], ["Hipótese"]),
        (["notes"], ["Relato"]),
        (["notes", "transcripts"], ["Relato", "Diálogo"]),
        (["documents"], ["Declaro"]),
        (["assessments"], ["PHQ-9"]),
    ],
)
def test_only_chosen_sections_are_exported(api_client, patient, full_record, sections, expected_texts):
    pdf_text = extract_pdf_text(request_export(api_client, patient, sections=sections).content)

    assert [text for text in SECTION_TEXTS if text in pdf_text] == expected_texts


def test_period_is_inclusive(api_client, patient):
    for day in range(1, 5):
        ProgressNoteFactory(patient=patient, clinical_date=date(2027, 1, day), content=f"Dia{day}")
    period = {"start_date": "2027-01-02", "end_date": "2027-01-03"}

    pdf_text = extract_pdf_text(request_export(api_client, patient, note_period=period).content)

    assert re.findall(r"Dia\d", pdf_text) == ["Dia2", "Dia3"]


def test_reversed_period_is_refused(api_client, patient):
    response = request_export(
        api_client, patient, note_period={"start_date": "2027-01-02", "end_date": "2027-01-01"}
    )

    assert response.json()["field_errors"][0]["code"] == "period_reversed"


@pytest.mark.parametrize("text", ["Avó, coração e pôr do sol", "🙂", '= #panic("x") *a* $b$ <i> @c // d \\'])
def test_note_text_is_rendered_literally(patient, text):
    ProgressNoteFactory(patient=patient, content=text)

    assert text in render_text(patient)


def test_twenty_page_note_is_complete(patient):
    sentence_numbers = [str(number) for number in range(2000)]
    content = " ".join(f"Frase{number} do relato, escrita sem nenhuma pausa." for number in sentence_numbers)
    ProgressNoteFactory(patient=patient, content=content)

    pdf_text = render_text(patient)

    assert " 20 / " in pdf_text
    assert re.findall(r"Frase(\d+)", pdf_text) == sentence_numbers


def test_repeated_export_is_logged_once(api_client, patient):
    export_id = uuid.uuid4()

    request_export(api_client, patient, id=export_id)
    request_export(api_client, patient, id=export_id)

    assert RecordEvent.objects.get(kind="export").patient == patient


def test_export_is_broadcast(api_client, patient, run_on_commit, invalidated_resources):
    with run_on_commit():
        request_export(api_client, patient)

    assert invalidated_resources == {"record-exports"}


def test_notes_past_limit_are_refused(api_client, patient, monkeypatch):
    monkeypatch.setattr(views, "MAX_NOTES_LENGTH", 1000)
    ProgressNoteFactory.create_batch(2, patient=patient, content="a" * 500)

    assert request_export(api_client, patient).json()["code"] == "record_too_large"
