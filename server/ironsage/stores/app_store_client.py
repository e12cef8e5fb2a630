"""Apple's library for one environment, with its failures converted to our exceptions."""

from collections.abc import Iterator
from contextlib import contextmanager

import requests
from appstoreserverlibrary.api_client import APIError, APIException, AppStoreServerAPIClient
from appstoreserverlibrary.models.Environment import Environment
from appstoreserverlibrary.models.JWSRenewalInfoDecodedPayload import JWSRenewalInfoDecodedPayload
from appstoreserverlibrary.models.JWSTransactionDecodedPayload import JWSTransactionDecodedPayload
from appstoreserverlibrary.models.LastTransactionsItem import LastTransactionsItem
from appstoreserverlibrary.signed_data_verifier import (
    SignedDataVerifier,
    VerificationException,
    VerificationStatus,
)
from pydantic import DirectoryPath, FilePath
from pydantic_settings import SettingsConfigDict

from ironsage.config import EnvironmentConfig
from ironsage.stores.interface import APP_ID, InvalidReceiptError, StoreUnavailableError

UNKNOWN_TRANSACTION_ERRORS = (
    APIError.INVALID_TRANSACTION_ID,
    APIError.TRANSACTION_ID_NOT_FOUND,
    APIError.ORIGINAL_TRANSACTION_ID_NOT_FOUND,
    APIError.ACCOUNT_NOT_FOUND,
)


class AppStoreConfig(EnvironmentConfig):
    model_config = SettingsConfigDict(env_prefix="APP_STORE_")

    root_certificates_directory: DirectoryPath
    app_apple_id: int
    issuer_id: str
    key_id: str
    private_key_path: FilePath


class WrongEnvironmentError(InvalidReceiptError):
    """Apple signed the data, but for another environment."""


class AppStoreClient:
    def __init__(self, config: AppStoreConfig, environment: Environment) -> None:
        directory = config.root_certificates_directory
        root_certificates = [path.read_bytes() for path in directory.glob("*.cer")]
        if not root_certificates:
            raise ValueError(f"root_certificates_directory has no .cer file; received {directory}")
        # Online checks would reject a transaction whose signing certificate has since expired.
        # A signature alone never grants Pro: the status always comes from Apple's API.
        self._verifier = SignedDataVerifier(
            root_certificates,
            enable_online_checks=False,
            environment=environment,
            bundle_id=APP_ID,
            app_apple_id=config.app_apple_id,
        )
        private_key = config.private_key_path.read_bytes()
        self._api = AppStoreServerAPIClient(
            private_key, config.key_id, config.issuer_id, APP_ID, environment
        )

    def decode_transaction(self, signed_data: str | None) -> JWSTransactionDecodedPayload:
        with convert_errors():
            return self._verifier.verify_and_decode_signed_transaction(signed_data or "")

    def decode_renewal_info(self, signed_data: str | None) -> JWSRenewalInfoDecodedPayload:
        with convert_errors():
            return self._verifier.verify_and_decode_renewal_info(signed_data or "")

    def fetch_status(self, original_transaction_id: str) -> LastTransactionsItem:
        with convert_errors():
            response = self._api.get_all_subscription_statuses(original_transaction_id)
        for group in response.data or []:
            for item in group.lastTransactions or []:
                if item.originalTransactionId == original_transaction_id:
                    return item
        raise InvalidReceiptError("The App Store lists no subscription for the transaction")


@contextmanager
def convert_errors() -> Iterator[None]:
    try:
        yield
    except VerificationException as error:
        if error.status is VerificationStatus.INVALID_ENVIRONMENT:
            raise WrongEnvironmentError(str(error)) from error
        raise InvalidReceiptError(str(error)) from error
    except APIException as error:
        message = f"The App Store returned HTTP {error.http_status_code} ({error.raw_api_error})"
        if error.api_error in UNKNOWN_TRANSACTION_ERRORS:
            raise InvalidReceiptError(message) from error
        raise StoreUnavailableError(message) from error
    except requests.RequestException as error:
        message = f"The App Store call failed with {type(error).__name__}"
        raise StoreUnavailableError(message) from error
