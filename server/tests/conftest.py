"""Tests run the production app on PostgreSQL. Only the provider and the stores' APIs are fake."""

import pytest
import responses

from dev.database import create_temporary_database
from ironsage.database import db
from ironsage.jobs import CeleryConfig, create_celery
from ironsage.production import create_production_app
from tests.support.app_store import FakeAppStore
from tests.support.client import InstallClient
from tests.support.credentials import write_store_credentials
from tests.support.database import Database
from tests.support.google_play import FakeGooglePlay
from tests.support.provider import run_fake_provider


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database() as url:
        yield url


@pytest.fixture(scope="session")
def store_settings(tmp_path_factory):
    return write_store_credentials(tmp_path_factory.mktemp("credentials"))


@pytest.fixture
def database(database_url):
    database = Database(database_url)
    database.delete_all_rows()
    yield database
    database.engine.dispose()


@pytest.fixture(autouse=True)
def http_mock():
    """Intercept the `requests` library, so that no test can reach a real store."""
    with responses.RequestsMock(
        assert_all_requests_are_fired=False, passthru_prefixes=("http://127.0.0.1:",)
    ) as mock:
        yield mock


@pytest.fixture
def app_store(http_mock):
    return FakeAppStore(http_mock)


@pytest.fixture
def google_play(http_mock):
    return FakeGooglePlay(http_mock)


@pytest.fixture
def provider():
    with run_fake_provider() as provider:
        yield provider


@pytest.fixture
def production_environment(monkeypatch, database_url, provider, store_settings):
    settings = store_settings | {
        "DATABASE_URL": database_url,
        "HASH_KEY": "test-hash-key-0123456789-0123456789",
        "TRUSTED_PROXY_COUNT": 0,
        "PROVIDER_BASE_URL": provider.base_url,
        "PROVIDER_MODEL": "test-model",
        "PROVIDER_API_KEY": "test-provider-key",
    }
    for name, value in settings.items():
        monkeypatch.setenv(name, str(value))


@pytest.fixture
def build_app(monkeypatch, production_environment, database):
    """Return a factory whose keyword arguments override settings."""
    apps = []

    def create_app_with_settings(**settings):
        for name, value in settings.items():
            monkeypatch.setenv(name.upper(), str(value))
        apps.append(create_production_app())
        return apps[-1]

    yield create_app_with_settings
    for app in apps:
        with app.app_context():
            db.engine.dispose()


@pytest.fixture
def app(build_app):
    return build_app()


@pytest.fixture
def client(app):
    return InstallClient(app)


@pytest.fixture
def run_job(app):
    """Return a function that runs the named entry of the Celery schedule in process."""
    celery = create_celery(app, CeleryConfig(celery_broker_url="memory://"))
    return lambda name: celery.tasks[celery.conf.beat_schedule[name]["task"]].apply(throw=True)
