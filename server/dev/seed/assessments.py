import uuid
from random import Random

from dev.seed.clock import get_past_instant, set_clock
from enquadre.assessments.invitations import create_invitation
from enquadre.assessments.models import AssessmentSource
from enquadre.assessments.results import record_result
from enquadre.assessments.scales import Scale, get_scale
from enquadre.assessments.scoring import Answers
from enquadre.patients.models import Patient

RESULT_INTERVAL_DAYS = 14

# Patient, scale, days since the latest result, and the scores from the oldest to the latest.
SCORE_SERIES = [
    ("Marina Albuquerque", "phq9", 7, [19, 17, 14, 12, 8]),
    ("Marina Albuquerque", "gad7", 14, [16, 13, 11]),
    ("Rafael Nogueira", "k10", 7, [34, 31, 33, 28, 26, 27, 22, 19]),
    ("Thiago Sampaio", "gad7", 21, [9]),
    ("Camila Teixeira", "pcl5", 14, [52, 47, 38, 31]),
    ("Ana Beatriz Lopes", "phq9", 15, [7, 9]),
]


def seed_assessments() -> None:
    patients_by_name = {patient.name: patient for patient in Patient.objects.all()}
    for name, scale_id, age_days, scores in SCORE_SERIES:
        for index, score in enumerate(reversed(scores)):
            record_result(
                result_id=uuid.uuid4(),
                patient=patients_by_name[name],
                scale_id=scale_id,
                answers=generate_answers(get_scale(scale_id), score=score),
                source=AssessmentSource.IN_PERSON,
                taken_at=get_past_instant(
                    age_days=age_days + index * RESULT_INTERVAL_DAYS, hour=10, minute=40
                ),
            )
    flagged_at = get_past_instant(age_days=1, hour=20, minute=35)
    with set_clock(flagged_at):
        record_result(
            result_id=uuid.uuid4(),
            patient=patients_by_name["Ana Beatriz Lopes"],
            scale_id="phq9",
            answers=generate_answers(get_scale("phq9"), score=12) | {"9": 1, "difficulty": 2},
            source=AssessmentSource.LINK,
            taken_at=flagged_at,
        )
        create_invitation(
            invitation_id=uuid.uuid4(),
            patient=patients_by_name["Marina Albuquerque"],
            scale_id="pcl5",
            sends_on_whatsapp=False,
        )


def generate_answers(scale: Scale, *, score: int) -> Answers:
    """Spread `score` at random over the items that cannot raise a risk flag."""
    scored_items = [item for item in scale.items if item.is_scored]
    answers = {item.id: min(option.value for option in item.options) for item in scored_items}
    increments = [item.id for item in scored_items if item.min_risk_value is None for _ in item.options[1:]]
    for item_id in Random(score).sample(increments, score - scale.min_score):
        answers[item_id] += 1
    return answers
