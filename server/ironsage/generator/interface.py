"""The plan generator's contract. Exception messages are logged, so they never quote content."""

from typing import Protocol

from ironsage.training.context import TrainingContext
from ironsage.training.draft import PlanDraft


class ProviderUnavailableError(Exception):
    """The provider was unreachable, returned an error status or missed the deadline."""


class UnusableDraftError(Exception):
    """The provider answered with a refusal, a truncated reply or an invalid draft."""


class PlanGenerator(Protocol):
    def generate_plan(self, request_text: str, context: TrainingContext) -> PlanDraft:
        """Return a validated draft, or raise one of this module's exceptions."""
        ...
