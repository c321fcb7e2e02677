import uuid
from datetime import timedelta

import pytest

from enquadre.assessments.models import RiskFlag
from enquadre.notifications.models import SubjectKind
from enquadre.notifications.notifier import Subject
from test.factories.assessments import RISK_PHQ9_ANSWERS, RiskFlagFactory, build_answers


@pytest.mark.parametrize("item_9_value", [1, 2, 3])
def test_positive_item_9_raises_flag_at_minimal_score(api_client, post_result, patient, item_9_value):
    result = post_result(answers=build_answers(*[0] * 8, item_9_value)).json()

    assert api_client.get("/risk-flags").json() == [{"id": result["id"], "patient": str(patient.id)}]


@pytest.mark.parametrize(
    ("scale_id", "answers"), [("phq9", build_answers(*[3] * 8, 0)), ("k10", build_answers(*[5] * 10))]
)
def test_high_score_alone_raises_no_flag(api_client, post_result, scale_id, answers):
    assert post_result(scale_id=scale_id, answers=answers).status_code == 201

    assert api_client.get("/risk-flags").json() == []


def test_flag_sends_one_urgent_notification_despite_replay(post_result, notifier_calls):
    result_id = uuid.uuid4()

    post_result(id=result_id, answers=RISK_PHQ9_ANSWERS)
    post_result(id=result_id, answers=RISK_PHQ9_ANSWERS)

    assert [call.is_urgent for call in notifier_calls] == [True]


def test_notification_has_no_clinical_detail(post_result, notifier_calls):
    post_result(answers=RISK_PHQ9_ANSWERS)

    assert (notifier_calls[0].title, notifier_calls[0].body) == (
        "Uma resposta precisa da sua atenção",
        "Abra o prontuário de Marina Albuquerque.",
    )


def test_notification_opens_assessments_of_patient(post_result, patient, notifier_calls):
    post_result(answers=RISK_PHQ9_ANSWERS)

    assert notifier_calls[0].subject == Subject(SubjectKind.ASSESSMENT, patient.id, patient_id=patient.id)


def test_later_result_without_risk_leaves_flag_open(api_client, post_result):
    post_result(answers=RISK_PHQ9_ANSWERS)

    post_result()

    assert len(api_client.get("/risk-flags").json()) == 1


def test_detail_holds_only_the_answer_that_indicates_risk(api_client):
    detail = api_client.get(f"/risk-flags/{RiskFlagFactory().id}?language=en").json()

    assert detail["risk_answers"] == [
        {
            "item_text": "Thoughts that you would be better off dead or of hurting yourself in some way",
            "option_text": "Several days",
        }
    ]


def test_acknowledged_flag_leaves_list(api_client):
    api_client.post(f"/risk-flags/{RiskFlagFactory().id}/acknowledge")

    assert api_client.get("/risk-flags").json() == []


def test_replayed_acknowledgement_keeps_first_time(api_client, current_time, time_machine):
    flag = RiskFlagFactory()
    api_client.post(f"/risk-flags/{flag.id}/acknowledge")
    time_machine.shift(timedelta(minutes=5))

    api_client.post(f"/risk-flags/{flag.id}/acknowledge")

    result = api_client.get(f"/assessment-results/{flag.result_id}").json()
    assert result["risk_acknowledged_at"] == "2027-01-11T12:00:00Z"


def test_result_with_open_flag_cannot_be_deleted(api_client):
    response = api_client.delete(f"/assessment-results/{RiskFlagFactory().result_id}")

    assert response.json()["code"] == "risk_flag_open"


def test_archiving_patient_leaves_flag_open(api_client):
    patient_id = RiskFlagFactory().result.patient_id

    api_client.post(f"/patients/{patient_id}/archive", {"cancels_future_sessions": True})

    assert RiskFlag.objects.get(result__patient__archived=True).acknowledged_at is None


@pytest.mark.parametrize("flag_count", [1, 10])
def test_list_query_count_is_constant(api_client, django_assert_num_queries, flag_count):
    RiskFlagFactory.create_batch(flag_count)

    with django_assert_num_queries(3):
        api_client.get("/risk-flags")
