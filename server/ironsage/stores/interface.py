"""The receipt verifiers' contract. Exception messages are logged, so they never quote a receipt."""

from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum, auto
from typing import Protocol

APP_ID = "app.ironsage"
"""The iOS bundle id and the Android package name."""


class Store(StrEnum):
    APP_STORE = "appStore"
    GOOGLE_PLAY = "googlePlay"


class ProductId(StrEnum):
    MONTHLY = "app.ironsage.pro.monthly"
    YEARLY = "app.ironsage.pro.yearly"


class SubscriptionStatus(StrEnum):
    """`trial`, `active` and `grace` grant Pro. `expired` includes paused and on-hold states."""

    TRIAL = auto()
    ACTIVE = auto()
    GRACE = auto()
    PENDING = auto()
    EXPIRED = auto()
    REVOKED = auto()


PRO_STATUSES = (SubscriptionStatus.TRIAL, SubscriptionStatus.ACTIVE, SubscriptionStatus.GRACE)


@dataclass(frozen=True)
class Purchase:
    """A subscription as its store reports it now."""

    reference: str
    """Identifies the subscription to its store across renewals."""
    product_id: ProductId
    status: SubscriptionStatus
    expires_at: datetime | None
    """When access ends, including any grace period. None before the first payment."""
    needs_acknowledgement: bool = False
    replaced_reference: str | None = None


class InvalidReceiptError(Exception):
    """The receipt is forged, unknown to the store, or for another app or product."""


class StoreUnavailableError(Exception):
    """The store gave no verdict, so the subscription's state is unknown."""


class ReceiptVerifier(Protocol):
    """Each method raises one of this module's exceptions on failure."""

    def verify_receipt(self, receipt: str) -> Purchase:
        """Return the current state of the subscription that an untrusted `receipt` proves."""
        ...

    def fetch_purchase(self, reference: str) -> Purchase:
        """Return the current state of a subscription that was verified before."""
        ...

    def acknowledge_purchase(self, reference: str, product_id: ProductId) -> None:
        """Confirm delivery of a purchase whose `needs_acknowledgement` is set."""
        ...


def parse_product_id(value: str | None) -> ProductId:
    try:
        return ProductId(value or "")
    except ValueError as error:
        raise InvalidReceiptError(f"productId must be a Pro product; received {value}") from error
