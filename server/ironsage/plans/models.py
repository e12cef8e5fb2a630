from datetime import datetime
from enum import StrEnum, auto
from typing import Any

from sqlalchemy import JSON, BigInteger, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from ironsage.database import Model
from ironsage.entitlements.models import Subscription
from ironsage.installs.models import Install


class AttemptStatus(StrEnum):
    PENDING = auto()
    SUCCEEDED = auto()
    FAILED = auto()


class PlanAttempt(Model):
    """One provider call. The key, the hashes and the draft are erased after 24 hours."""

    __tablename__ = "plan_attempts"
    __table_args__ = (
        Index(None, "install_id", "idempotency_key"),
        Index(None, "subscription_id", "created_at"),
    )

    id: Mapped[int] = mapped_column(BigInteger, primary_key=True)
    install_id: Mapped[int] = mapped_column(ForeignKey(Install.id))
    subscription_id: Mapped[int | None] = mapped_column(ForeignKey(Subscription.id))
    """None for a free attempt."""
    status: Mapped[AttemptStatus]
    created_at: Mapped[datetime] = mapped_column(index=True)
    lease_expires_at: Mapped[datetime]
    """An attempt that is still pending after this time lost its worker and counts as failed."""
    idempotency_key: Mapped[str | None]
    request_hash: Mapped[str | None]
    ip_hash: Mapped[str | None]
    # JSON, because JSONB rejects the \u0000 escape that a model can emit.
    draft: Mapped[dict[str, Any] | None] = mapped_column(JSON(none_as_null=True))
