from flask import Blueprint, request

from ironsage.api.errors import ErrorCode
from ironsage.api.spec import BODY_ERRORS, define_operation
from ironsage.installs.authentication import get_token_hash, require_install
from ironsage.plans.fingerprint import build_fingerprint
from ironsage.plans.planning import get_or_generate_draft
from ironsage.plans.schemas import PlanHeaders, PlanRequest
from ironsage.training.draft import PlanDraft

blueprint = Blueprint("plans", __name__)

PLAN_ERRORS = [
    *BODY_ERRORS,
    ErrorCode.UNAUTHORIZED,
    ErrorCode.PRO_REQUIRED,
    ErrorCode.PLAN_IN_PROGRESS,
    ErrorCode.IDEMPOTENCY_KEY_REUSED,
    ErrorCode.FREE_LIMIT_REACHED,
    ErrorCode.DAILY_LIMIT_REACHED,
    ErrorCode.MONTHLY_LIMIT_REACHED,
    ErrorCode.IP_LIMIT_REACHED,
    ErrorCode.UNUSABLE_DRAFT,
    ErrorCode.PROVIDER_UNAVAILABLE,
    ErrorCode.BUDGET_EXHAUSTED,
    ErrorCode.SERVER_BUSY,
    ErrorCode.STORE_UNAVAILABLE,
    ErrorCode.DATABASE_UNAVAILABLE,
]


@blueprint.post("/plan")
@require_install
@define_operation("createPlan", PlanDraft, errors=PLAN_ERRORS)
def create_plan(json: PlanRequest, headers: PlanHeaders) -> PlanDraft:
    """Generate a plan draft.

    Repeating a request with the same `Idempotency-Key` returns the stored draft, or 409 with
    `Retry-After` (seconds) while it is being generated. A key whose attempt failed runs again.
    """
    fingerprint = build_fingerprint(headers.idempotency_key, json, request.remote_addr or "")
    return get_or_generate_draft(get_token_hash(), json, fingerprint)
