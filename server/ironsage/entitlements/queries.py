from datetime import UTC, datetime

from sqlalchemy.dialects.postgresql import insert

from ironsage.database import db
from ironsage.entitlements.models import Subscription
from ironsage.stores.interface import Purchase, Store, SubscriptionStatus


def save_purchase(store: Store, purchase: Purchase) -> Subscription:
    """Record `purchase`, and retire the purchase that it replaces."""
    if purchase.replaced_reference is not None:
        # Inserted even if unknown, so that submitting the old token later grants nothing.
        upsert_subscription(
            store,
            purchase.replaced_reference,
            product_id=purchase.product_id,
            status=SubscriptionStatus.EXPIRED,
            needs_acknowledgement=False,
            is_replaced=True,
        )
    return upsert_subscription(
        store,
        purchase.reference,
        product_id=purchase.product_id,
        status=purchase.status,
        expires_at=purchase.expires_at,
        needs_acknowledgement=purchase.needs_acknowledgement,
    )


def upsert_subscription(store: Store, reference: str, **columns: object) -> Subscription:
    columns["verified_at"] = datetime.now(UTC)
    statement = (
        insert(Subscription)
        .values(store=store, reference=reference, **columns)
        .on_conflict_do_update(index_elements=["store", "reference"], set_=columns)
        .returning(Subscription)
        .execution_options(populate_existing=True)
    )
    return db.session.scalars(statement).one()
