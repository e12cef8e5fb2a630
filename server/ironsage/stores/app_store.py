from datetime import UTC, datetime

from appstoreserverlibrary.models.Environment import Environment
from appstoreserverlibrary.models.JWSTransactionDecodedPayload import JWSTransactionDecodedPayload
from appstoreserverlibrary.models.OfferDiscountType import OfferDiscountType
from appstoreserverlibrary.models.OfferType import OfferType
from appstoreserverlibrary.models.Status import Status

from ironsage.stores.app_store_client import AppStoreClient, AppStoreConfig, WrongEnvironmentError
from ironsage.stores.interface import (
    InvalidReceiptError,
    ProductId,
    Purchase,
    SubscriptionStatus,
    parse_product_id,
)

# The library skips signature checks for Xcode and LocalTesting, so the environment must
# never come from the payload. App Review and TestFlight purchase in Sandbox.
ENVIRONMENTS = (Environment.PRODUCTION, Environment.SANDBOX)


class AppStoreVerifier:
    """A receipt is a signed transaction; a reference is `environment:originalTransactionId`."""

    def __init__(self, config: AppStoreConfig) -> None:
        self._clients = {
            environment.value: AppStoreClient(config, environment) for environment in ENVIRONMENTS
        }

    def verify_receipt(self, receipt: str) -> Purchase:
        for environment, client in self._clients.items():
            try:
                transaction = client.decode_transaction(receipt)
            except WrongEnvironmentError:
                continue
            # A transaction signed before a refund still verifies, so ask for the current status.
            return self.fetch_purchase(f"{environment}:{transaction.originalTransactionId}")
        raise InvalidReceiptError("environment must be Production or Sandbox")

    def fetch_purchase(self, reference: str) -> Purchase:
        environment, original_transaction_id = reference.split(":")
        client = self._clients[environment]
        item = client.fetch_status(original_transaction_id)
        transaction = client.decode_transaction(item.signedTransactionInfo)
        status = convert_status(item.status, transaction)

        expires_ms = transaction.expiresDate
        if status is SubscriptionStatus.GRACE:
            expires_ms = client.decode_renewal_info(item.signedRenewalInfo).gracePeriodExpiresDate
        return Purchase(
            reference=reference,
            product_id=parse_product_id(transaction.productId),
            status=status,
            expires_at=datetime.fromtimestamp(expires_ms / 1000, UTC) if expires_ms else None,
        )

    def acknowledge_purchase(self, reference: str, product_id: ProductId) -> None:
        """The App Store needs no acknowledgement: the app finishes the transaction."""


def convert_status(
    status: Status | None, transaction: JWSTransactionDecodedPayload
) -> SubscriptionStatus:
    if status is Status.REVOKED or transaction.revocationDate is not None:
        return SubscriptionStatus.REVOKED
    if status is Status.BILLING_GRACE_PERIOD:
        return SubscriptionStatus.GRACE
    if status is not Status.ACTIVE:
        return SubscriptionStatus.EXPIRED
    is_trial = (
        transaction.offerType is OfferType.INTRODUCTORY_OFFER
        and transaction.offerDiscountType is OfferDiscountType.FREE_TRIAL
    )
    return SubscriptionStatus.TRIAL if is_trial else SubscriptionStatus.ACTIVE
