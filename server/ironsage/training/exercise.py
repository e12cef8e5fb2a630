from decimal import Decimal
from typing import Annotated, Self

from pydantic import Field, field_validator, model_validator

from ironsage.api.models import ApiModel
from ironsage.training.types import (
    MAX_REPS,
    MAX_TIMED_SEC,
    Equipment,
    LoadType,
    MuscleGroup,
    Name,
    SetCount,
    Unit,
    Weight,
)

RepBound = Annotated[
    int,
    Field(
        ge=1,
        le=MAX_TIMED_SEC,
        description=f"Reps, at most {MAX_REPS}; or seconds when loadType is timed.",
    ),
]


class PlanExercise(ApiModel):
    """A movement with its sets, rep range, increment and rest."""

    movement_name: Name
    muscle_group: MuscleGroup | None
    """Null for an imported movement whose muscles are unknown."""
    equipment: Equipment
    load_type: LoadType
    set_count: SetCount
    rep_min: RepBound
    rep_max: RepBound
    unit: Unit
    increment: Weight
    rest_sec: Annotated[int, Field(ge=15, le=600)]
    pair_label: Name | None
    """The two exercises of a day with the same label alternate as a pair. Null when unpaired."""

    @field_validator("increment")
    @classmethod
    def check_increment(cls, increment: str) -> str:
        if Decimal(increment) == 0:
            raise ValueError("increment must be greater than 0")
        return increment

    @model_validator(mode="after")
    def check_rep_range(self) -> Self:
        if self.rep_min > self.rep_max:
            raise ValueError("repMin must not exceed repMax")
        if self.load_type is not LoadType.TIMED and self.rep_max > MAX_REPS:
            raise ValueError(f"repMax must be at most {MAX_REPS} unless loadType is timed")
        return self
