from collections import Counter
from typing import Annotated, Self

from pydantic import Field, StringConstraints, model_validator

from ironsage.api.models import ApiModel
from ironsage.training.exercise import PlanExercise
from ironsage.training.types import MuscleGroup, Weekday, Weight

# The app's limit. A draft that the app rejects must not use an allowance.
DraftName = Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=80)]


class DraftExercise(PlanExercise):
    movement_name: DraftName
    muscle_group: MuscleGroup
    starting_weight: Weight | None
    """Null when the lifter should choose the weight on the first set."""


class DraftDay(ApiModel):
    weekday: Weekday
    name: DraftName
    exercises: Annotated[list[DraftExercise], Field(min_length=1, max_length=20)]

    @model_validator(mode="after")
    def check_pairs(self) -> Self:
        labels = [exercise.pair_label for exercise in self.exercises if exercise.pair_label]
        if any(count != 2 for count in Counter(labels).values()):
            raise ValueError("each pairLabel must be on exactly 2 exercises of a day")
        return self


class PlanDraft(ApiModel):
    """A weekly training plan for the lifter to accept or discard."""

    name: DraftName
    rationale: Annotated[str, Field(min_length=1, max_length=1000)]
    """Why the plan suits the lifter, or what changed from the current plan."""
    days: Annotated[list[DraftDay], Field(min_length=1, max_length=7)]

    @model_validator(mode="after")
    def check_weekdays(self) -> Self:
        if len({day.weekday for day in self.days}) != len(self.days):
            raise ValueError("days must have distinct weekdays")
        return self
