import uuid
from datetime import timedelta

import pytest
from django.utils import timezone

from enquadre.assessments.models import AssessmentResult
from test.database import read_raw_row
from test.factories.assessments import AssessmentResultFactory


def create_past_result(patient, *, age_days, **fields):
    taken_at = timezone.now() - timedelta(days=age_days)
    return AssessmentResultFactory(patient=patient, taken_at=taken_at, **fields)


def test_replayed_create_stores_one_result(post_result):
    result_id = uuid.uuid4()

    post_result(id=result_id)
    post_result(id=result_id)

    assert AssessmentResult.objects.count() == 1


def test_result_synced_late_keeps_its_time(post_result, current_time):
    post_result(taken_at=current_time - timedelta(days=2))

    assert AssessmentResult.objects.get().taken_at == current_time - timedelta(days=2)


def test_future_time_is_replaced_with_current_time(post_result, current_time):
    post_result(taken_at=current_time + timedelta(hours=3))

    assert AssessmentResult.objects.get().taken_at == current_time


def test_result_in_person_sends_no_notification(post_result, notifier_calls):
    post_result()

    assert notifier_calls == []


def test_new_result_is_broadcast(post_result, run_on_commit, invalidated_resources):
    with run_on_commit():
        post_result()

    assert invalidated_resources == {"assessment-results"}


@pytest.mark.parametrize("plaintext", [": 2", ",8,"], ids=["answer", "score"])
def test_result_is_stored_encrypted(account, plaintext):
    assert plaintext not in read_raw_row(AssessmentResultFactory())


def test_previous_score_is_that_of_preceding_result_in_same_scale(api_client, patient):
    create_past_result(patient, age_days=30, score=19)
    create_past_result(patient, age_days=20, score=14)
    create_past_result(patient, age_days=15, score=3, scale_id="gad7")
    result = create_past_result(patient, age_days=10)
    create_past_result(patient, age_days=5, score=2)

    assert api_client.get(f"/assessment-results/{result.id}").json()["previous_score"] == 14


def test_first_result_of_patient_has_no_previous_score(post_result):
    AssessmentResultFactory()

    assert post_result().json()["previous_score"] is None


def test_list_holds_one_scale_of_one_patient_newest_first(api_client, patient):
    create_past_result(patient, age_days=10, score=8)
    create_past_result(patient, age_days=20, score=14)
    create_past_result(patient, age_days=5, score=3, scale_id="gad7")
    AssessmentResultFactory(score=27)

    page = api_client.get(f"/assessment-results?patient={patient.id}&scale_id=phq9").json()

    assert [result["score"] for result in page["results"]] == [8, 14]


def test_latest_holds_newest_result_of_each_scale(api_client, patient):
    create_past_result(patient, age_days=20, score=14)
    create_past_result(patient, age_days=5, score=8)
    create_past_result(patient, age_days=10, score=3, scale_id="gad7")

    results = api_client.get(f"/assessment-results/latest?patient={patient.id}").json()

    assert [(result["scale_id"], result["score"]) for result in results] == [("phq9", 8), ("gad7", 3)]


@pytest.mark.parametrize("path", ["/assessment-results", "/assessment-results/latest"])
@pytest.mark.parametrize("result_count", [1, 20])
def test_list_query_count_is_constant(api_client, patient, django_assert_num_queries, path, result_count):
    AssessmentResultFactory.create_batch(result_count, patient=patient)

    with django_assert_num_queries(3):
        api_client.get(path, {"patient": patient.id, "scale_id": "phq9"})


def test_delete_removes_result(api_client):
    api_client.delete(f"/assessment-results/{AssessmentResultFactory().id}")

    assert not AssessmentResult.objects.exists()
