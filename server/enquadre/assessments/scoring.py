from dataclasses import dataclass

from enquadre.assessments.scales import Item, Option, Scale
from enquadre.core.errors import RequestError

# The chosen option's value, by item id.
Answers = dict[str, int]


@dataclass(frozen=True)
class AnsweredItem:
    item: Item
    option: Option

    @property
    def indicates_risk(self) -> bool:
        return self.item.min_risk_value is not None and self.option.value >= self.item.min_risk_value


def parse_answers(scale: Scale, answers: Answers) -> list[AnsweredItem]:
    """Pair each answer with its item, in the scale's order. An invalid answer raises `RequestError`."""
    if unknown_ids := answers.keys() - {item.id for item in scale.items}:
        raise RequestError(
            code="invalid_answer", message=f"{scale.id} has no item {min(unknown_ids)!a}", field="answers"
        )
    return [_parse_answer(item, answers) for item in scale.items if item.is_scored or item.id in answers]


def compute_score(scale: Scale, answers: Answers) -> int:
    return sum(answer.option.value for answer in parse_answers(scale, answers) if answer.item.is_scored)


def find_risk_answers(scale: Scale, answers: Answers) -> list[AnsweredItem]:
    return [answer for answer in parse_answers(scale, answers) if answer.indicates_risk]


def _parse_answer(item: Item, answers: Answers) -> AnsweredItem:
    field = f"answers.{item.id}"
    if item.id not in answers:
        raise RequestError(code="missing_answer", message=f"{field} is required", field=field)
    option = item.find_option(answers[item.id])
    if option is None:
        allowed_values = sorted(option.value for option in item.options)
        message = f"{field} must be one of {allowed_values}, got {answers[item.id]}"
        raise RequestError(code="invalid_answer", message=message, field=field)
    return AnsweredItem(item, option)
