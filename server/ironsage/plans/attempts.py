"""The short transactions before and after a provider call."""

from datetime import UTC, datetime, timedelta

from sqlalchemy import func, select, update

from ironsage.api.errors import ApiError, ErrorCode
from ironsage.database import db
from ironsage.installs.models import Install
from ironsage.plans.fingerprint import RequestFingerprint
from ironsage.plans.limits import build_free_limits, build_pro_limits, enforce_limits
from ironsage.plans.models import AttemptStatus, PlanAttempt
from ironsage.training.draft import PlanDraft

FREE_WORKOUT_COUNT = 3
LEASE_DURATION = timedelta(seconds=120)
POLL_INTERVAL_SEC = 2
RESERVATION_LOCK_ID = 1


def reserve_attempt(install: Install, fingerprint: RequestFingerprint) -> PlanAttempt:
    """Return the key's succeeded attempt or a new pending one, or raise `ApiError`.

    Budgets are global, so one advisory lock serializes counting and inserting for all workers.
    """
    with db.session.begin():
        db.session.execute(select(func.pg_advisory_xact_lock(RESERVATION_LOCK_ID)))
        now = datetime.now(UTC)
        succeeded_attempt = find_succeeded_attempt(install, fingerprint, now)
        return succeeded_attempt or admit_attempt(install, fingerprint, now)


def find_succeeded_attempt(
    install: Install, fingerprint: RequestFingerprint, now: datetime
) -> PlanAttempt | None:
    """Return None if the key may run. Raise if it is running or belongs to another body."""
    attempt = db.session.scalar(
        select(PlanAttempt)
        .filter_by(install_id=install.id, idempotency_key=fingerprint.idempotency_key)
        .order_by(PlanAttempt.id.desc())
        .limit(1)
    )
    if attempt is None:
        return None
    if attempt.request_hash != fingerprint.request_hash:
        message = "Idempotency-Key was already used with a different body"
        raise ApiError(ErrorCode.IDEMPOTENCY_KEY_REUSED, message)
    if attempt.status is AttemptStatus.PENDING and attempt.lease_expires_at > now:
        message = "The plan for this Idempotency-Key is still being generated"
        raise ApiError(ErrorCode.PLAN_IN_PROGRESS, message, retry_after_sec=POLL_INTERVAL_SEC)
    return attempt if attempt.status is AttemptStatus.SUCCEEDED else None


def admit_attempt(install: Install, fingerprint: RequestFingerprint, now: datetime) -> PlanAttempt:
    attempt = PlanAttempt(
        install_id=install.id,
        status=AttemptStatus.PENDING,
        created_at=now,
        lease_expires_at=now + LEASE_DURATION,
        idempotency_key=fingerprint.idempotency_key,
        request_hash=fingerprint.request_hash,
    )
    if install.subscription is not None and install.subscription.grants_pro:
        enforce_limits(build_pro_limits(install.subscription.id, now))
        attempt.subscription_id = install.subscription.id
    elif install.free_workouts_used < FREE_WORKOUT_COUNT:
        enforce_limits(build_free_limits(install.id, fingerprint.ip_hash, now))
        attempt.ip_hash = fingerprint.ip_hash
    else:
        message = f"Hosted plans require Pro after {FREE_WORKOUT_COUNT} workouts"
        raise ApiError(ErrorCode.PRO_REQUIRED, message)
    db.session.add(attempt)
    return attempt


def finalize_attempt(attempt: PlanAttempt, draft: PlanDraft | None) -> None:
    """Record `draft`, or a failure if it is None.

    An expired lease has already returned its allowance, so that attempt is left unchanged.
    """
    with db.session.begin():
        db.session.execute(
            update(PlanAttempt)
            .where(PlanAttempt.id == attempt.id, PlanAttempt.lease_expires_at > datetime.now(UTC))
            .values(
                status=AttemptStatus.SUCCEEDED if draft else AttemptStatus.FAILED,
                draft=draft.model_dump(mode="json") if draft else None,
            )
        )


def cancel_attempt(attempt: PlanAttempt) -> None:
    """Delete an attempt that never reached the provider, so that it counts against nothing."""
    with db.session.begin():
        db.session.delete(attempt)
