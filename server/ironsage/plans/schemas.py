from typing import Annotated

from pydantic import BaseModel, Field

from ironsage.api.models import ApiModel
from ironsage.training.context import TrainingContext


class PlanRequest(ApiModel):
    request_text: Annotated[str, Field(max_length=2000)]
    """The lifter's own words. When empty, the plan follows from the context alone."""
    context: TrainingContext
    free_workouts_used: Annotated[int, Field(ge=0, le=1_000_000)]
    """Completed workouts. The server keeps the highest count and sends it to no provider."""


class PlanHeaders(BaseModel):
    idempotency_key: str = Field(
        alias="Idempotency-Key",
        pattern=r"^[A-Za-z0-9_-]{16,128}$",
        description="A random value, such as a UUID. Keep it to retry; replace it for a new body.",
    )
