from datetime import UTC, datetime

from sqlalchemy import BigInteger, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from ironsage.database import Model
from ironsage.stores.interface import PRO_STATUSES, ProductId, Store, SubscriptionStatus


class Subscription(Model):
    """The last `Purchase` that a store reported. Several installs can share one."""

    __tablename__ = "subscriptions"
    __table_args__ = (UniqueConstraint("store", "reference"),)

    id: Mapped[int] = mapped_column(BigInteger, primary_key=True)
    store: Mapped[Store]
    reference: Mapped[str]
    product_id: Mapped[ProductId]
    status: Mapped[SubscriptionStatus]
    expires_at: Mapped[datetime | None]
    verified_at: Mapped[datetime]
    needs_acknowledgement: Mapped[bool] = mapped_column(default=False)
    is_replaced: Mapped[bool] = mapped_column(default=False)
    """A newer purchase replaced this one. It stays set whatever the store reports later."""

    @property
    def current_status(self) -> SubscriptionStatus:
        """`status`, corrected for replacement and for the time since verification."""
        has_ended = self.expires_at is None or self.expires_at <= datetime.now(UTC)
        if self.is_replaced or (self.status in PRO_STATUSES and has_ended):
            return SubscriptionStatus.EXPIRED
        return self.status

    @property
    def grants_pro(self) -> bool:
        return self.current_status in PRO_STATUSES
