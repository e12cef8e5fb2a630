import os

from flask import Flask
from flask_cors import CORS

from dev.database import DEFAULT_DATABASE_URL, prepare_database
from dev.receipts import DevReceiptVerifier
from ironsage.app import create_app
from ironsage.config import Config, load_config
from ironsage.generator.chat_completions import ChatCompletionsGenerator, ProviderConfig
from ironsage.services import Services
from ironsage.stores.interface import Store

DEV_SETTINGS = {
    "DATABASE_URL": DEFAULT_DATABASE_URL,
    "HASH_KEY": "development-only-hash-key-0123456789",
    "TRUSTED_PROXY_COUNT": "0",
    # Every preview and end-to-end run shares the loopback address.
    "FREE_ATTEMPTS_PER_IP_PER_DAY": "500",
}

FAKE_PROVIDER_SETTINGS = {
    "PROVIDER_BASE_URL": "http://127.0.0.1:5056/v1",
    "PROVIDER_MODEL": "fake-coach",
    "PROVIDER_API_KEY": "fake-key",
}

LOOPBACK_ORIGIN = r"^http://(127\.0\.0\.1|localhost)(:\d+)?$"


def create_dev_app() -> Flask:
    """Build the app with dev receipts, on a migrated database. The environment's settings win."""
    for name, value in (DEV_SETTINGS | FAKE_PROVIDER_SETTINGS).items():
        os.environ[name] = os.environ.get(name) or value
    config = load_config(Config)
    prepare_database(config.database_url)
    services = Services(
        plan_generator=ChatCompletionsGenerator(load_config(ProviderConfig)),
        receipt_verifiers=dict.fromkeys(Store, DevReceiptVerifier()),
    )
    app = create_app(config, services)
    # The browser preview calls from another port. Phones need no CORS headers.
    CORS(app, origins=LOOPBACK_ORIGIN, expose_headers=["Retry-After"])
    return app
