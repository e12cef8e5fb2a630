import datetime
from typing import Annotated

from pydantic import Field

from ironsage.api.models import ApiModel
from ironsage.training.exercise import PlanExercise
from ironsage.training.types import (
    Equipment,
    Experience,
    Goal,
    LoadType,
    Name,
    SetCount,
    Unit,
    Weekday,
)

Reps = Annotated[int, Field(ge=0, le=100_000, description="Seconds when loadType is timed.")]
# The app accepts 1000 kg, which has four integer digits in pounds.
LoggedWeight = Annotated[str, Field(pattern=r"^[0-9]{1,4}(\.[0-9]{1,3})?$")]


class Profile(ApiModel):
    goal: Goal
    experience: Experience


class Schedule(ApiModel):
    weekdays: Annotated[list[Weekday], Field(max_length=7)]


class LiftTarget(ApiModel):
    set_count: SetCount
    reps: Reps
    weight: LoggedWeight | None
    """Null before the first session."""


class LoggedSet(ApiModel):
    weight: LoggedWeight | None
    """Null when no weight was entered."""
    reps: Reps
    rpe: Annotated[float, Field(ge=6, le=10, multiple_of=0.5)] | None = None


class LiftResult(ApiModel):
    """The working sets of one lift in one session."""

    date: datetime.date
    sets: Annotated[list[LoggedSet], Field(max_length=50)]


class Lift(ApiModel):
    """A movement that the lifter trains. All its weights are in `unit`."""

    movement_name: Name
    load_type: LoadType
    unit: Unit
    target: LiftTarget | None = None
    recent_results: Annotated[list[LiftResult], Field(max_length=10)]
    """Newest first."""


class CurrentPlanDay(ApiModel):
    weekday: Weekday
    name: str
    exercises: Annotated[list[PlanExercise], Field(max_length=50)]


class Stall(ApiModel):
    movement_name: Name
    fail_streak: Annotated[int, Field(ge=0, le=100)]
    """Consecutive sessions that missed the target."""
    was_reset: bool
    """Whether a stall reset recently reduced the weight."""


class CurrentPlan(ApiModel):
    """The plan to adjust. Its presence asks for changes in place of a new plan."""

    name: str
    days: Annotated[list[CurrentPlanDay], Field(max_length=7)]
    stalls: Annotated[list[Stall], Field(max_length=150)]
    missed_days: Annotated[list[datetime.date], Field(max_length=100)]
    """Recent dates whose planned workout was skipped or not done."""


class TrainingContext(ApiModel):
    """What the lifter previewed and chose to send. Every part but `unit` is optional."""

    unit: Unit
    profile: Profile | None = None
    schedule: Schedule | None = None
    equipment: Annotated[list[Equipment], Field(max_length=len(Equipment))] | None = None
    lifts: Annotated[list[Lift], Field(max_length=150)] | None = None
    current_plan: CurrentPlan | None = None
