from urllib.parse import quote

import requests
from google.auth.exceptions import GoogleAuthError
from google.auth.transport.requests import AuthorizedSession
from google.oauth2.service_account import Credentials
from pydantic import FilePath, ValidationError
from pydantic_settings import SettingsConfigDict

from ironsage.config import EnvironmentConfig
from ironsage.stores.google_play_purchase import PlaySubscription, convert_subscription
from ironsage.stores.interface import (
    APP_ID,
    InvalidReceiptError,
    ProductId,
    Purchase,
    StoreUnavailableError,
)

API_URL = "https://androidpublisher.googleapis.com/androidpublisher/v3"
OAUTH_SCOPE = "https://www.googleapis.com/auth/androidpublisher"
TIMEOUT_SEC = 10
UNKNOWN_TOKEN_STATUSES = (400, 404, 410)


class GooglePlayConfig(EnvironmentConfig):
    model_config = SettingsConfigDict(env_prefix="GOOGLE_PLAY_")

    service_account_path: FilePath


class GooglePlayVerifier:
    """The purchase token is both the receipt and the reference."""

    def __init__(self, config: GooglePlayConfig) -> None:
        credentials = Credentials.from_service_account_file(
            config.service_account_path, scopes=[OAUTH_SCOPE]
        )
        self._session = AuthorizedSession(credentials)

    def verify_receipt(self, receipt: str) -> Purchase:
        return self.fetch_purchase(receipt)

    def fetch_purchase(self, reference: str) -> Purchase:
        body = self._send_request("GET", f"subscriptionsv2/tokens/{quote(reference, safe='')}")
        try:
            subscription = PlaySubscription.model_validate_json(body)
        except ValidationError as error:
            raise StoreUnavailableError("Google Play returned an invalid subscription") from error
        return convert_subscription(reference, subscription)

    def acknowledge_purchase(self, reference: str, product_id: ProductId) -> None:
        path = f"subscriptions/{product_id}/tokens/{quote(reference, safe='')}:acknowledge"
        self._send_request("POST", path, json={})

    def _send_request(self, method: str, path: str, json: object = None) -> bytes:
        url = f"{API_URL}/applications/{APP_ID}/purchases/{path}"
        try:
            response = self._session.request(method, url, json=json, timeout=TIMEOUT_SEC)
        except (requests.RequestException, GoogleAuthError) as error:
            message = f"The Google Play call failed with {type(error).__name__}"
            raise StoreUnavailableError(message) from error
        if response.ok:
            return bytes(response.content)
        message = f"Google Play returned HTTP {response.status_code}"
        if response.status_code in UNKNOWN_TOKEN_STATUSES:
            raise InvalidReceiptError(message)
        raise StoreUnavailableError(message)
