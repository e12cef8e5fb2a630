from flask import Flask

from ironsage.app import create_app
from ironsage.config import Config, load_config
from ironsage.generator.chat_completions import ChatCompletionsGenerator, ProviderConfig
from ironsage.services import Services
from ironsage.stores.app_store import AppStoreVerifier
from ironsage.stores.app_store_client import AppStoreConfig
from ironsage.stores.google_play import GooglePlayConfig, GooglePlayVerifier
from ironsage.stores.interface import Store


def create_production_app() -> Flask:
    """Build the app on the real provider and stores. Exits if a setting is missing or invalid."""
    config = load_config(Config)
    services = Services(
        plan_generator=ChatCompletionsGenerator(load_config(ProviderConfig)),
        receipt_verifiers={
            Store.APP_STORE: AppStoreVerifier(load_config(AppStoreConfig)),
            Store.GOOGLE_PLAY: GooglePlayVerifier(load_config(GooglePlayConfig)),
        },
    )
    return create_app(config, services)
