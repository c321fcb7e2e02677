import json
from itertools import pairwise

import pytest

from enquadre.accounts.models import Account
from enquadre.assessments.scales import load_scales, read_scale
from enquadre.assessments.scoring import compute_score
from enquadre.assessments.serializers.results import ITEM_ID_PATTERN

every_scale = pytest.mark.parametrize(
    "scale",
    [
        pytest.param(scale, id=f"{scale.id}-{language}")
        for language in Account.Language.values
        for scale in load_scales(language).values()
    ],
)


def sum_option_values(scale, select_value):
    return sum(
        select_value(option.value for option in item.options) for item in scale.items if item.is_scored
    )


@every_scale
def test_bands_span_the_attainable_scores(scale):
    assert (scale.min_score, scale.max_score) == (
        sum_option_values(scale, min),
        sum_option_values(scale, max),
    )


@every_scale
def test_bands_are_contiguous(scale):
    assert {upper.min_score - lower.max_score for lower, upper in pairwise(scale.bands)} == {1}


@every_scale
def test_item_ids_are_distinct_answer_keys(scale):
    assert len({item.id for item in scale.items if ITEM_ID_PATTERN.fullmatch(item.id)}) == len(scale.items)


@every_scale
def test_every_text_is_translated(scale):
    texts = [
        *(scale.name, scale.topic, scale.credit, scale.instructions),
        *(text for item in scale.items for text in (item.stem, item.text)),
        *(option.label for item in scale.items for option in item.options),
        *(text for band in scale.bands for text in (band.label, band.short_label)),
    ]

    assert {type(text) for text in texts} == {str}


def test_scales_are_listed_in_display_order(api_client):
    scales = api_client.get("/scales?language=en").json()

    assert [scale["short_name"] for scale in scales] == ["PHQ-9", "GAD-7", "PCL-5", "K10"]


@pytest.mark.parametrize(
    ("language", "expected_text"),
    [
        ("en", "Little interest or pleasure in doing things"),
        ("pt-BR", "Pouco interesse ou pouco prazer em fazer as coisas"),
    ],
)
def test_items_are_in_requested_language(api_client, language, expected_text):
    scales = api_client.get(f"/scales?language={language}").json()

    assert scales[0]["items"][0]["text"] == expected_text


def test_definition_file_alone_makes_a_scorable_scale(tmp_path):
    definition = {
        "id": "sleep2",
        "sort_order": 5,
        "short_name": "SLEEP-2",
        "name": "Sleep",
        "topic": "Sleep",
        "duration_minutes": 1,
        "credit": "",
        "instructions": "",
        "item_defaults": {"stem": "", "options": [{"value": 0, "label": "No"}, {"value": 2, "label": "Yes"}]},
        "items": [{"id": "1", "text": "Wakes early"}, {"id": "2", "text": "Wakes at night"}],
        "bands": [{"id": "any", "min_score": 0, "max_score": 4, "severity": "low", "label": "Any"}],
    }
    path = tmp_path / "sleep2.json"
    path.write_text(json.dumps(definition))

    assert compute_score(read_scale(path, "en"), {"1": 2, "2": 2}) == 4
