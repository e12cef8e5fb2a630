"""Allowances and budgets. Windows are rolling: the last 24 hours and the last 30 days."""

from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import ColumnElement, func, select

from ironsage.api.errors import ApiError, ErrorCode
from ironsage.database import db
from ironsage.plans.models import AttemptStatus, PlanAttempt
from ironsage.services import get_config

DAY = timedelta(days=1)
MONTH = timedelta(days=30)


@dataclass(frozen=True)
class Limit:
    """At most `maximum` attempts may match `condition`."""

    code: ErrorCode
    maximum: int
    condition: ColumnElement[bool]


def build_allowance_condition(now: datetime) -> ColumnElement[bool]:
    """Match attempts that produced a draft or still may."""
    is_running = (PlanAttempt.status == AttemptStatus.PENDING) & (
        PlanAttempt.lease_expires_at > now
    )
    return (PlanAttempt.status == AttemptStatus.SUCCEEDED) | is_running


def build_free_limits(install_id: int, ip_hash: str, now: datetime) -> list[Limit]:
    config = get_config()
    install_plans = (PlanAttempt.install_id == install_id) & build_allowance_condition(now)
    same_ip = PlanAttempt.ip_hash == ip_hash
    is_free = PlanAttempt.subscription_id.is_(None)
    last_day = PlanAttempt.created_at > now - DAY
    return [
        Limit(ErrorCode.FREE_LIMIT_REACHED, config.free_plans_per_install, is_free & install_plans),
        Limit(ErrorCode.IP_LIMIT_REACHED, config.free_attempts_per_ip_per_day, same_ip & last_day),
        Limit(ErrorCode.BUDGET_EXHAUSTED, config.free_daily_budget, is_free & last_day),
    ]


def build_pro_limits(subscription_id: int, now: datetime) -> list[Limit]:
    config = get_config()
    attempts = PlanAttempt.subscription_id == subscription_id
    plans = attempts & build_allowance_condition(now)
    is_pro = PlanAttempt.subscription_id.is_not(None)
    last_day = PlanAttempt.created_at > now - DAY
    last_month = PlanAttempt.created_at > now - MONTH
    return [
        Limit(ErrorCode.MONTHLY_LIMIT_REACHED, config.pro_plans_per_month, plans & last_month),
        Limit(ErrorCode.DAILY_LIMIT_REACHED, config.pro_plans_per_day, plans & last_day),
        # Stops one subscriber's failing requests from exhausting the shared budget.
        Limit(ErrorCode.DAILY_LIMIT_REACHED, config.pro_attempts_per_day, attempts & last_day),
        Limit(ErrorCode.BUDGET_EXHAUSTED, config.pro_daily_budget, is_pro & last_day),
    ]


def enforce_limits(limits: list[Limit]) -> None:
    """Raise `ApiError` for the first limit that has no room for another attempt."""
    for limit in limits:
        query = select(func.count()).select_from(PlanAttempt).where(limit.condition)
        if db.session.scalars(query).one() >= limit.maximum:
            raise ApiError(limit.code, f"The limit of {limit.maximum} has been reached")
