import uuid
from datetime import UTC, datetime, timedelta

from ironsage.stores.interface import InvalidReceiptError, ProductId, Purchase, SubscriptionStatus

SUBSCRIPTION_BY_RECEIPT = {
    "dev:trial": (ProductId.YEARLY, SubscriptionStatus.TRIAL, timedelta(days=7)),
    "dev:active": (ProductId.MONTHLY, SubscriptionStatus.ACTIVE, timedelta(days=30)),
    "dev:expired": (ProductId.MONTHLY, SubscriptionStatus.EXPIRED, timedelta(days=-1)),
}


class DevReceiptVerifier:
    """Accepts the receipts of the app's billing fake."""

    def verify_receipt(self, receipt: str) -> Purchase:
        # A unique reference keeps installs from sharing one subscription's allowance.
        return self.fetch_purchase(f"{uuid.uuid4()}/{receipt}")

    def fetch_purchase(self, reference: str) -> Purchase:
        _, receipt = reference.split("/", maxsplit=1)
        if receipt not in SUBSCRIPTION_BY_RECEIPT:
            raise InvalidReceiptError(f"receipt must be one of {list(SUBSCRIPTION_BY_RECEIPT)}")
        product_id, status, remaining_time = SUBSCRIPTION_BY_RECEIPT[receipt]
        return Purchase(reference, product_id, status, datetime.now(UTC) + remaining_time)

    def acknowledge_purchase(self, reference: str, product_id: ProductId) -> None:
        """Dev purchases need no acknowledgement."""
