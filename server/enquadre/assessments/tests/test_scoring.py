import pytest

from enquadre.assessments.models import AssessmentResult
from test.factories.assessments import MILD_PHQ9_ANSWERS, build_answers

PUBLISHED_ITEM_COUNTS = {"phq9": 9, "gad7": 7, "pcl5": 20, "k10": 10}
PUBLISHED_BANDS = [
    ("phq9", "minimal", (0, 4)),
    ("phq9", "mild", (5, 9)),
    ("phq9", "moderate", (10, 14)),
    ("phq9", "moderately_severe", (15, 19)),
    ("phq9", "severe", (20, 27)),
    ("gad7", "minimal", (0, 4)),
    ("gad7", "mild", (5, 9)),
    ("gad7", "moderate", (10, 14)),
    ("gad7", "severe", (15, 21)),
    ("pcl5", "below_cutoff", (0, 35)),
    ("pcl5", "at_or_above_cutoff", (36, 80)),
    ("k10", "low", (10, 15)),
    ("k10", "moderate", (16, 21)),
    ("k10", "high", (22, 29)),
    ("k10", "very_high", (30, 50)),
]


def build_answers_with_sum(scale_id, total):
    item_count = PUBLISHED_ITEM_COUNTS[scale_id]
    base_value, remainder = divmod(total, item_count)
    return build_answers(*[base_value + 1] * remainder, *[base_value] * (item_count - remainder))


@pytest.mark.parametrize(
    ("scale_id", "expected_band", "score"),
    [(scale_id, band, score) for scale_id, band, edges in PUBLISHED_BANDS for score in edges],
)
def test_band_edge_belongs_to_its_band(post_result, scale_id, expected_band, score):
    result = post_result(scale_id=scale_id, answers=build_answers_with_sum(scale_id, score)).json()

    assert (result["score"], result["band"]) == (score, expected_band)


def test_unscored_item_adds_nothing(post_result):
    assert post_result(answers=MILD_PHQ9_ANSWERS | {"difficulty": 3}).json()["score"] == 8


def test_score_sent_by_client_is_ignored(post_result):
    assert post_result(score=0).json()["score"] == 8


def test_missing_answer_is_refused(post_result):
    response = post_result(answers=build_answers(1, 1, 1, 1, 1, 1, 1, 1))

    assert response.json()["field_errors"] == [{"field": "answers.9", "code": "missing_answer", "params": {}}]


@pytest.mark.parametrize(
    ("changed_answers", "expected_field", "expected_code"),
    [
        ({"3": 4}, "answers.3", "invalid_answer"),
        ({"3": -1}, "answers.3", "invalid_answer"),
        ({"difficulty": 4}, "answers.difficulty", "invalid_answer"),
        ({"3": None}, "answers.3", "null"),
        ({"3": ""}, "answers.3", "invalid"),
        ({"3": 1.5}, "answers.3", "invalid"),
        ({"3": False}, "answers.3", "invalid"),
        ({"10": 1}, "answers", "invalid_answer"),
        ({"x" * 31: None}, "answers", "invalid_answer"),
        (build_answers(*[None] * 201), "answers", "invalid_answer"),
    ],
)
def test_invalid_answer_is_refused(post_result, changed_answers, expected_field, expected_code):
    response = post_result(answers=MILD_PHQ9_ANSWERS | changed_answers)

    assert response.json()["field_errors"] == [{"field": expected_field, "code": expected_code, "params": {}}]


def test_zero_is_out_of_range_in_k10(post_result):
    response = post_result(scale_id="k10", answers=build_answers(0, *[2] * 9))

    assert response.json()["code"] == "invalid_answer"


def test_refused_answers_store_no_result(post_result):
    post_result(answers={})

    assert not AssessmentResult.objects.exists()


def test_unknown_scale_is_refused(post_result):
    [field_error] = post_result(scale_id="unknown").json()["field_errors"]

    assert field_error == {"field": "scale_id", "code": "does_not_exist", "params": {}}
