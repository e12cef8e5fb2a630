"""Reads androidpublisher's `SubscriptionPurchaseV2` resource."""

from typing import Any

from pydantic import AwareDatetime, BaseModel, ConfigDict, Field
from pydantic.alias_generators import to_camel

from ironsage.stores.interface import PRO_STATUSES, Purchase, SubscriptionStatus, parse_product_id

STATUS_BY_STATE = {
    "SUBSCRIPTION_STATE_ACTIVE": SubscriptionStatus.ACTIVE,
    # Renewal is off, but access lasts until `expiryTime`.
    "SUBSCRIPTION_STATE_CANCELED": SubscriptionStatus.ACTIVE,
    "SUBSCRIPTION_STATE_IN_GRACE_PERIOD": SubscriptionStatus.GRACE,
    "SUBSCRIPTION_STATE_PENDING": SubscriptionStatus.PENDING,
}

UNPAID_STATES = ("SUBSCRIPTION_STATE_PENDING", "SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED")


class PlayResource(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel)


class LineItem(PlayResource):
    product_id: str
    expiry_time: AwareDatetime | None = None
    offer_phase: dict[str, Any] = Field(default_factory=dict)


class PlaySubscription(PlayResource):
    subscription_state: str
    acknowledgement_state: str | None = None
    linked_purchase_token: str | None = None
    line_items: list[LineItem] = Field(min_length=1)


def convert_subscription(purchase_token: str, subscription: PlaySubscription) -> Purchase:
    # A deferred plan change lists both products. The one that expires last is in effect.
    line_item = max(
        subscription.line_items,
        key=lambda item: item.expiry_time.timestamp() if item.expiry_time else 0,
    )
    status = STATUS_BY_STATE.get(subscription.subscription_state, SubscriptionStatus.EXPIRED)
    # `freeTrial` is an empty object, so test its presence and not its truth value.
    if status is SubscriptionStatus.ACTIVE and "freeTrial" in line_item.offer_phase:
        status = SubscriptionStatus.TRIAL

    is_unacknowledged = subscription.acknowledgement_state == "ACKNOWLEDGEMENT_STATE_PENDING"
    # Until a plan change is paid for, the linked subscription remains the valid one.
    is_paid = subscription.subscription_state not in UNPAID_STATES
    return Purchase(
        reference=purchase_token,
        product_id=parse_product_id(line_item.product_id),
        status=status,
        expires_at=line_item.expiry_time,
        needs_acknowledgement=is_unacknowledged and status in PRO_STATUSES,
        replaced_reference=subscription.linked_purchase_token if is_paid else None,
    )
