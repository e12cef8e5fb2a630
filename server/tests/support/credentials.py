import json

from cryptography.hazmat.primitives.asymmetric import rsa

from tests.support.app_store import TRUSTED_CHAIN
from tests.support.certificates import generate_key, serialize_key
from tests.support.google_play import OAUTH_TOKEN_URL


def write_store_credentials(directory):
    """Write generated credentials for both stores, and return the settings that name them."""
    service_account = {
        "client_email": "server@ironsage.test",
        "token_uri": OAUTH_TOKEN_URL,
        "private_key": serialize_key(rsa.generate_private_key(65537, 2048)),
    }
    (directory / "service-account.json").write_text(json.dumps(service_account))
    (directory / "api-key.p8").write_text(serialize_key(generate_key()))
    (directory / "root.cer").write_bytes(TRUSTED_CHAIN.root)
    return {
        "APP_STORE_ROOT_CERTIFICATES_DIRECTORY": directory,
        "APP_STORE_APP_APPLE_ID": 1234567890,
        "APP_STORE_ISSUER_ID": "test-issuer",
        "APP_STORE_KEY_ID": "test-key",
        "APP_STORE_PRIVATE_KEY_PATH": directory / "api-key.p8",
        "GOOGLE_PLAY_SERVICE_ACCOUNT_PATH": directory / "service-account.json",
    }
