import logging
from datetime import UTC, datetime

from sqlalchemy import select

from ironsage.database import db
from ironsage.entitlements.models import Subscription
from ironsage.entitlements.subscriptions import (
    MAX_RECORD_AGE,
    acknowledge_subscription,
    refresh_subscription,
)
from ironsage.stores.interface import PRO_STATUSES, StoreUnavailableError, SubscriptionStatus

logger = logging.getLogger(__name__)


def refresh_subscriptions() -> None:
    """Refresh records at half their maximum age, so that requests seldom wait for a store."""
    now = datetime.now(UTC)
    is_aging = Subscription.verified_at <= now - MAX_RECORD_AGE / 2
    is_due = Subscription.status.in_(PRO_STATUSES) & (is_aging | (Subscription.expires_at <= now))
    is_pending = Subscription.status == SubscriptionStatus.PENDING
    query = select(Subscription).where(is_due | is_pending, ~Subscription.is_replaced)
    for subscription in db.session.scalars(query).all():
        try:
            refresh_subscription(subscription)
        except StoreUnavailableError as error:
            logger.warning("Refresh of subscription %d failed: %s", subscription.id, error)


def retry_acknowledgements() -> None:
    """Google Play refunds a purchase that is not acknowledged within three days."""
    query = select(Subscription).where(Subscription.needs_acknowledgement)
    for subscription in db.session.scalars(query).all():
        acknowledge_subscription(subscription)
