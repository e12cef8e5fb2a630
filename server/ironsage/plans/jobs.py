from datetime import UTC, datetime

from sqlalchemy import delete, update

from ironsage.database import db
from ironsage.plans.limits import DAY, MONTH
from ironsage.plans.models import AttemptStatus, PlanAttempt


def purge_attempts() -> None:
    """Erase drafts, keys and hashes after 24 hours, and delete rows that no limit counts."""
    now = datetime.now(UTC)
    is_day_old = PlanAttempt.created_at <= now - DAY
    is_old_failure = is_day_old & (PlanAttempt.status != AttemptStatus.SUCCEEDED)
    is_old_pro = (PlanAttempt.created_at <= now - MONTH) & PlanAttempt.subscription_id.is_not(None)
    db.session.execute(delete(PlanAttempt).where(is_old_failure | is_old_pro))
    db.session.execute(
        update(PlanAttempt)
        .where(is_day_old, PlanAttempt.idempotency_key.is_not(None))
        .values(idempotency_key=None, request_hash=None, ip_hash=None, draft=None)
    )
    db.session.commit()
