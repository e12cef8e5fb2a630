"""Value types shared by the training context and the draft."""

from enum import StrEnum, auto
from typing import Annotated

from pydantic import Field, StringConstraints

MAX_REPS = 50
MAX_TIMED_SEC = 600

Name = Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=120)]
Weekday = Annotated[int, Field(ge=0, le=6, description="0 is Sunday and 6 is Saturday.")]
SetCount = Annotated[int, Field(ge=1, le=20)]
Weight = Annotated[
    str,
    Field(
        pattern=r"^(1000(\.0{1,3})?|[0-9]{1,3}(\.[0-9]{1,3})?)$",
        description='A decimal from 0 to 1000 with at most 3 decimal places, such as "62.5".',
    ),
]


class Unit(StrEnum):
    KG = auto()
    LB = auto()


class Goal(StrEnum):
    STRENGTH = auto()
    MUSCLE = auto()
    LEAN = auto()
    FITNESS = auto()


class Experience(StrEnum):
    NOVICE = auto()
    INTERMEDIATE = auto()
    ADVANCED = auto()


class Equipment(StrEnum):
    BARBELL = auto()
    SPECIALTY_BAR = "specialtyBar"
    DUMBBELL = auto()
    MACHINE = auto()
    CABLE = auto()
    KETTLEBELL = auto()
    BAND = auto()
    PULL_UP_BAR = "pullUpBar"
    BODYWEIGHT = auto()


class MuscleGroup(StrEnum):
    CHEST = auto()
    BACK = auto()
    LEGS = auto()
    SHOULDERS = auto()
    ARMS = auto()
    CORE = auto()


class LoadType(StrEnum):
    EXTERNAL = auto()
    BODYWEIGHT = auto()
    ASSISTED = auto()
    TIMED = auto()
