import re
from datetime import UTC, datetime, timedelta

OAUTH_TOKEN_URL = "https://oauth2.googleapis.com/token"
PURCHASES_URL = (
    "https://androidpublisher.googleapis.com/androidpublisher/v3"
    "/applications/app.ironsage/purchases"
)
PURCHASE_TOKEN = "play-purchase-token"
PRODUCT_ID = "app.ironsage.pro.monthly"


def build_line_item(days_left=30, **fields):
    expiry_time = datetime.now(UTC) + timedelta(days=days_left)
    return {"productId": PRODUCT_ID, "expiryTime": f"{expiry_time:%Y-%m-%dT%H:%M:%SZ}"} | fields


class FakeGooglePlay:
    """Answers google-auth's HTTP calls in process."""

    def __init__(self, http_mock):
        self.http_mock = http_mock
        http_mock.post(OAUTH_TOKEN_URL, json={"access_token": "access", "expires_in": 3600})

    def set_response(self, token=PURCHASE_TOKEN, **response):
        self.http_mock.upsert("GET", f"{PURCHASES_URL}/subscriptionsv2/tokens/{token}", **response)

    def reject_all_tokens(self):
        self.http_mock.get(re.compile(re.escape(PURCHASES_URL)), status=400)

    def set_subscription(self, state="ACTIVE", days_left=30, token=PURCHASE_TOKEN, **fields):
        """Make the API report this subscription, and return its purchase token."""
        subscription = {
            "subscriptionState": f"SUBSCRIPTION_STATE_{state}",
            "acknowledgementState": "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED",
            "lineItems": [build_line_item(days_left)],
        }
        self.set_response(token, json=subscription | fields)
        return token

    def set_unacknowledged_subscription(self, state="ACTIVE"):
        return self.set_subscription(state, acknowledgementState="ACKNOWLEDGEMENT_STATE_PENDING")

    def set_acknowledgement_status(self, status):
        url = f"{PURCHASES_URL}/subscriptions/{PRODUCT_ID}/tokens/{PURCHASE_TOKEN}:acknowledge"
        self.http_mock.upsert("POST", url, status=status)

    def count_acknowledgements(self):
        return sum(call.request.url.endswith(":acknowledge") for call in self.http_mock.calls)

    def count_lookups(self):
        return sum("/subscriptionsv2/" in call.request.url for call in self.http_mock.calls)
