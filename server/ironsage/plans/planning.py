from ironsage.api.errors import ApiError, ErrorCode
from ironsage.database import db
from ironsage.entitlements.subscriptions import refresh_if_stale
from ironsage.installs.queries import upsert_install
from ironsage.plans.attempts import cancel_attempt, finalize_attempt, reserve_attempt
from ironsage.plans.fingerprint import RequestFingerprint
from ironsage.plans.models import PlanAttempt
from ironsage.plans.schemas import PlanRequest
from ironsage.plans.slots import get_plan_slots
from ironsage.services import get_services
from ironsage.training.draft import PlanDraft

BUSY_RETRY_SEC = 5


def get_or_generate_draft(
    token_hash: str, plan_request: PlanRequest, fingerprint: RequestFingerprint
) -> PlanDraft:
    """Return the draft stored for the idempotency key, or generate one within the limits."""
    install = upsert_install(token_hash, plan_request.free_workouts_used)
    refresh_if_stale(install.subscription)
    # The workout count must persist even if the reservation is refused.
    db.session.commit()

    attempt = reserve_attempt(install, fingerprint)
    if attempt.draft is not None:
        return PlanDraft.model_validate(attempt.draft)
    return run_attempt(attempt, plan_request)


def run_attempt(attempt: PlanAttempt, plan_request: PlanRequest) -> PlanDraft:
    """Call the provider while holding a plan slot and no database connection."""
    generator = get_services().plan_generator
    slots = get_plan_slots()
    if not slots.acquire(blocking=False):
        cancel_attempt(attempt)
        raise ApiError(ErrorCode.SERVER_BUSY, "All plan slots are in use", BUSY_RETRY_SEC)

    draft = None
    try:
        draft = generator.generate_plan(plan_request.request_text, plan_request.context)
    finally:
        slots.release()
        finalize_attempt(attempt, draft)
    return draft
