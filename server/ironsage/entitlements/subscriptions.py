"""Keeps subscription records in step with the stores. No store call holds a connection."""

import logging
from datetime import UTC, datetime, timedelta

from ironsage.database import db
from ironsage.entitlements.models import Subscription
from ironsage.entitlements.queries import save_purchase
from ironsage.installs.models import Install
from ironsage.installs.queries import upsert_install
from ironsage.services import get_services
from ironsage.stores.interface import (
    InvalidReceiptError,
    Store,
    StoreUnavailableError,
    SubscriptionStatus,
)

logger = logging.getLogger(__name__)

MAX_RECORD_AGE = timedelta(days=1)


def redeem_receipt(token_hash: str, store: Store, receipt: str) -> Install:
    """Verify `receipt` and make its subscription the install's."""
    purchase = get_services().receipt_verifiers[store].verify_receipt(receipt)
    subscription = save_purchase(store, purchase)
    install = upsert_install(token_hash)
    install.subscription = subscription
    db.session.commit()
    if subscription.needs_acknowledgement:
        acknowledge_subscription(subscription)
    return install


def acknowledge_subscription(subscription: Subscription) -> None:
    """Acknowledge the purchase. After a failure the flag stays set and a periodic job retries."""
    verifier = get_services().receipt_verifiers[subscription.store]
    db.session.commit()
    try:
        verifier.acknowledge_purchase(subscription.reference, subscription.product_id)
    except (InvalidReceiptError, StoreUnavailableError) as error:
        logger.warning("Acknowledgement of subscription %d failed: %s", subscription.id, error)
        return
    subscription.needs_acknowledgement = False
    db.session.commit()


def refresh_if_stale(subscription: Subscription | None) -> None:
    """Ask the store again if the record grants no Pro (it may have renewed) or is a day old."""
    if subscription is None or subscription.is_replaced:
        return
    record_age = datetime.now(UTC) - subscription.verified_at
    if not subscription.grants_pro or record_age >= MAX_RECORD_AGE:
        refresh_subscription(subscription)


def refresh_subscription(subscription: Subscription) -> None:
    """Update `subscription` in place. `StoreUnavailableError` leaves it unchanged."""
    verifier = get_services().receipt_verifiers[subscription.store]
    db.session.commit()
    try:
        save_purchase(subscription.store, verifier.fetch_purchase(subscription.reference))
    except InvalidReceiptError:
        # Google Play discards a purchase token 60 days after it expires.
        subscription.status = SubscriptionStatus.EXPIRED
        subscription.needs_acknowledgement = False
        subscription.verified_at = datetime.now(UTC)
    db.session.commit()
