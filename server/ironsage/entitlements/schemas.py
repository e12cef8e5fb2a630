from datetime import UTC, datetime
from typing import Annotated

from pydantic import AfterValidator, Field

from ironsage.api.models import ApiModel
from ironsage.installs.models import Install
from ironsage.stores.interface import ProductId, Store, SubscriptionStatus

UtcDatetime = Annotated[datetime, AfterValidator(lambda value: value.astimezone(UTC))]


class ReceiptRequest(ApiModel):
    store: Store
    receipt: Annotated[str, Field(pattern=r"^[!-~]+$", max_length=20_000)]
    """StoreKit 2's signed transaction (`jwsRepresentation`), or Play Billing's purchase token."""


class SubscriptionSummary(ApiModel):
    product_id: ProductId
    status: SubscriptionStatus
    expires_at: UtcDatetime | None


class Entitlement(ApiModel):
    pro: bool
    trial_ends_at: UtcDatetime | None
    last_verified: UtcDatetime
    """When the store last confirmed the subscription; the current time if there is none."""
    free_workouts_used: int
    """The highest count that this install has sent."""
    subscription: SubscriptionSummary | None


def build_entitlement(install: Install | None) -> Entitlement:
    if install is None or install.subscription is None:
        return Entitlement(
            pro=False,
            trial_ends_at=None,
            last_verified=datetime.now(UTC),
            free_workouts_used=install.free_workouts_used if install else 0,
            subscription=None,
        )
    subscription = install.subscription
    status = subscription.current_status
    return Entitlement(
        pro=subscription.grants_pro,
        trial_ends_at=subscription.expires_at if status is SubscriptionStatus.TRIAL else None,
        last_verified=subscription.verified_at,
        free_workouts_used=install.free_workouts_used,
        subscription=SubscriptionSummary(
            product_id=subscription.product_id, status=status, expires_at=subscription.expires_at
        ),
    )
