import uuid
from datetime import date, timedelta

import pytest

from enquadre.supervision.models import Opinion, SupervisionCase
from test.factories.supervision import OpinionFactory, SupervisionCaseFactory
from test.pdf import extract_pdf_text


def list_values(api_client, path, field):
    return [row[field] for row in api_client.get(path).json()["results"]]


def test_case_has_no_relation_to_a_patient():
    related_models = {
        field.related_model for field in SupervisionCase._meta.get_fields() if field.is_relation
    }

    assert {model.__name__ for model in related_models} == {"Account", "Opinion"}


def test_edited_case_becomes_most_recent(api_client):
    older_case = SupervisionCaseFactory(alias="Ipê")
    SupervisionCaseFactory(alias="Jatobá")

    api_client.patch(f"/supervision-cases/{older_case.id}", {"summary": "Revisto"})

    assert list_values(api_client, "/supervision-cases", "alias") == ["Ipê", "Jatobá"]


def test_new_opinion_makes_its_case_most_recent(api_client):
    older_case = SupervisionCaseFactory(alias="Ipê")
    SupervisionCaseFactory(alias="Jatobá")

    api_client.post(
        "/opinions", {"id": uuid.uuid4(), "case": older_case.id, "date": "2027-01-05", "body": "a"}
    )

    assert list_values(api_client, "/supervision-cases", "alias") == ["Ipê", "Jatobá"]


def test_case_counts_its_own_opinions(api_client):
    OpinionFactory.create_batch(2, case=SupervisionCaseFactory())
    SupervisionCaseFactory()

    assert list_values(api_client, "/supervision-cases", "opinion_count") == [0, 2]


def test_opinions_of_case_are_in_chronological_order(api_client):
    case = SupervisionCaseFactory()
    OpinionFactory(case=case, date=date(2027, 1, 9), body="second")
    OpinionFactory(case=case, date=date(2027, 1, 2), body="first")
    OpinionFactory(case=case, date=date(2027, 1, 9), body="third")
    OpinionFactory(body="other case")

    assert list_values(api_client, f"/opinions?case={case.id}", "body") == ["first", "second", "third"]


def test_second_page_continues_chronological_order(api_client):
    case = SupervisionCaseFactory()
    for index in range(32):
        OpinionFactory(case=case, date=date(2026, 1, 1) + timedelta(days=index // 4), body=str(index))
    cursor = api_client.get("/opinions", {"case": case.id}).json()["next_cursor"]

    page = api_client.get("/opinions", {"case": case.id, "cursor": cursor}).json()

    assert [opinion["body"] for opinion in page["results"]] == ["30", "31"]


def test_opinions_of_all_cases_are_newest_first(api_client):
    OpinionFactory(case__alias="Jatobá", date=date(2027, 1, 9))
    OpinionFactory(case__alias="Ipê", date=date(2027, 1, 2))

    assert list_values(api_client, "/opinions", "case_alias") == ["Jatobá", "Ipê"]


def test_deleting_case_deletes_its_opinions(api_client):
    api_client.delete(f"/supervision-cases/{OpinionFactory().case_id}")

    assert not Opinion.objects.exists()


@pytest.mark.parametrize(
    "expected_text",
    ["Caso Ipê", "5 de janeiro de 2027", "Sugiro retomar o contrato terapêutico.", "CRP 06/154321"],
)
def test_opinion_pdf_contains_text(api_client, expected_text):
    response = api_client.get(f"/opinions/{OpinionFactory().id}/pdf")

    assert expected_text in extract_pdf_text(response.content)


def test_opinion_pdf_keeps_markup_as_text(api_client):
    opinion = OpinionFactory(body="#pagebreak() *foco* $x$")

    response = api_client.get(f"/opinions/{opinion.id}/pdf")

    assert opinion.body in extract_pdf_text(response.content)
