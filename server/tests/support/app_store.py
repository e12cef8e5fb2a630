import time

from appstoreserverlibrary.models.Status import Status

from tests.support.certificates import CertificateChain

TRUSTED_CHAIN = CertificateChain()
TRANSACTION_ID = "2000000123456789"
HOST_BY_ENVIRONMENT = {
    "Production": "api.storekit.apple.com",
    "Sandbox": "api.storekit-sandbox.apple.com",
}


def get_timestamp_ms(days_from_now):
    return int(time.time() + days_from_now * 86_400) * 1000


def build_transaction(**fields):
    return {
        "originalTransactionId": TRANSACTION_ID,
        "bundleId": "app.ironsage",
        "productId": "app.ironsage.pro.yearly",
        "environment": "Production",
        "signedDate": get_timestamp_ms(0),
        "expiresDate": get_timestamp_ms(30),
    } | fields


def sign_transaction(**fields):
    return TRUSTED_CHAIN.sign_payload(build_transaction(**fields))


class FakeAppStore:
    """Answers the HTTP calls of Apple's library in process."""

    def __init__(self, http_mock):
        self.http_mock = http_mock

    def set_response(self, environment="Production", **response):
        url = f"https://{HOST_BY_ENVIRONMENT[environment]}/inApps/v1/subscriptions/{TRANSACTION_ID}"
        self.http_mock.upsert("GET", url, **response)

    def set_subscription(self, status=Status.ACTIVE, environment="Production", **fields):
        """Make the API report this subscription, and return its signed transaction."""
        renewal_info = {"environment": environment}
        if status is Status.BILLING_GRACE_PERIOD:
            renewal_info["gracePeriodExpiresDate"] = get_timestamp_ms(5)
        item = {
            "status": status.value,
            "originalTransactionId": TRANSACTION_ID,
            "signedTransactionInfo": sign_transaction(environment=environment, **fields),
            "signedRenewalInfo": TRUSTED_CHAIN.sign_payload(renewal_info),
        }
        self.set_response(environment, json={"data": [{"lastTransactions": [item]}]})
        return item["signedTransactionInfo"]
