import shutil
import subprocess
import sys

import pytest

from dev.database import SERVER_DIRECTORY
from dev.receipts import SUBSCRIPTION_BY_RECEIPT
from ironsage.config import DatabaseConfig
from tests.support.client import get_error

REQUIRED_SETTINGS = [
    "DATABASE_URL",
    "HASH_KEY",
    "TRUSTED_PROXY_COUNT",
    "PROVIDER_BASE_URL",
    "PROVIDER_MODEL",
    "PROVIDER_API_KEY",
    "APP_STORE_ROOT_CERTIFICATES_DIRECTORY",
    "APP_STORE_APP_APPLE_ID",
    "APP_STORE_ISSUER_ID",
    "APP_STORE_KEY_ID",
    "APP_STORE_PRIVATE_KEY_PATH",
    "GOOGLE_PLAY_SERVICE_ACCOUNT_PATH",
]


@pytest.mark.parametrize("setting", REQUIRED_SETTINGS)
def test_app_refuses_to_start_without_setting(build_app, setting):
    with pytest.raises(SystemExit, match=f"{setting}: Field required"):
        build_app(**{setting: ""})


def test_app_refuses_to_start_with_short_hash_key(build_app):
    with pytest.raises(SystemExit, match="HASH_KEY"):
        build_app(hash_key="short")


def test_app_refuses_to_start_without_root_certificate(build_app, tmp_path):
    with pytest.raises(ValueError, match=r"no \.cer file"):
        build_app(app_store_root_certificates_directory=tmp_path)


def test_postgres_scheme_selects_psycopg():
    config = DatabaseConfig(database_url="postgres://user:p%40ss@db.test/ironsage")

    assert config.database_url == "postgresql+psycopg://user:p%40ss@db.test/ironsage"


@pytest.mark.parametrize("store", ["appStore", "googlePlay"])
@pytest.mark.parametrize("receipt", SUBSCRIPTION_BY_RECEIPT)
def test_dev_receipt_is_rejected(client, google_play, store, receipt):
    google_play.reject_all_tokens()

    assert get_error(client.put_receipt(receipt, store)) == (422, "invalid_receipt")


def test_entry_points_load_without_dev_and_tests(production_environment, monkeypatch, tmp_path):
    monkeypatch.setenv("CELERY_BROKER_URL", "memory://")
    excluded = shutil.ignore_patterns("dev", "tests", "bench", ".*")
    shutil.copytree(SERVER_DIRECTORY, tmp_path, ignore=excluded, dirs_exist_ok=True)

    result = subprocess.run(
        [sys.executable, "-c", "import wsgi, worker"], cwd=tmp_path, capture_output=True, text=True
    )

    assert result.returncode == 0, result.stderr
