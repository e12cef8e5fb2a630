import pytest
from pydantic import ValidationError

from ironsage.training.draft import DraftDay, DraftExercise, PlanDraft
from tests.support.builders import build_day, build_draft, build_draft_exercise


def build_day_with_labels(labels):
    return build_day(exercises=[build_draft_exercise(pairLabel=label) for label in labels])


@pytest.mark.parametrize(
    "fields",
    [
        {"repMin": 5, "repMax": 5},
        {"repMin": 1, "repMax": 50},
        {"loadType": "timed", "repMin": 60, "repMax": 600},
        {"startingWeight": None},
        {"startingWeight": "0"},
        {"startingWeight": "1000.000"},
        {"increment": "0.125"},
        {"restSec": 15, "setCount": 1},
        {"restSec": 600, "setCount": 20},
    ],
    ids=str,
)
def test_exercise_accepts_boundary_value(fields):
    exercise = build_draft_exercise(**fields)

    assert DraftExercise.model_validate(exercise).model_dump() == exercise


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("movementName", "  "),
        ("movementName", "x" * 81),
        ("equipment", "sled"),
        ("setCount", 0),
        ("setCount", 21),
        ("repMin", 0),
        ("repMin", 13),
        ("repMax", 51),
        ("increment", "0.000"),
        ("increment", "-2.5"),
        ("restSec", 14),
        ("restSec", 601),
        ("startingWeight", "1000.001"),
        ("startingWeight", "62.5001"),
        ("startingWeight", "62,5"),
        ("startingWeight", 62.5),
    ],
)
def test_exercise_rejects_invalid_value(field, value):
    with pytest.raises(ValidationError, match=field):
        DraftExercise.model_validate(build_draft_exercise(**{field: value}))


def test_timed_exercise_rejects_more_than_600_seconds():
    with pytest.raises(ValidationError, match="repMax"):
        DraftExercise.model_validate(build_draft_exercise(loadType="timed", repMax=601))


def test_day_accepts_two_pairs():
    day = build_day_with_labels([None, "A", "A", "B", "B"])

    assert DraftDay.model_validate(day).model_dump() == day


@pytest.mark.parametrize("labels", [["A", None], ["A", "B"], ["A", "A", "A"]], ids=str)
def test_day_rejects_label_that_is_not_on_two_exercises(labels):
    with pytest.raises(ValidationError, match="pairLabel"):
        DraftDay.model_validate(build_day_with_labels(labels))


@pytest.mark.parametrize("exercise_count", [0, 21])
def test_day_rejects_exercise_count_out_of_range(exercise_count):
    with pytest.raises(ValidationError, match="exercises"):
        DraftDay.model_validate(build_day_with_labels([None] * exercise_count))


@pytest.mark.parametrize("weekdays", [[], [1, 1], [7], [-1]], ids=str)
def test_draft_rejects_invalid_weekdays(weekdays):
    days = [build_day(weekday=weekday) for weekday in weekdays]

    with pytest.raises(ValidationError, match="days"):
        PlanDraft.model_validate(build_draft(days=days))


@pytest.mark.parametrize(("model", "build"), [(PlanDraft, build_draft), (DraftDay, build_day)])
def test_name_over_80_characters_is_rejected(model, build):
    with pytest.raises(ValidationError, match="name"):
        model.model_validate(build(name="x" * 81))
