import os
from unittest.mock import patch

import pytest
from sqlalchemy import make_url

from dev.app import create_dev_app
from dev.database import create_database
from ironsage.database import db
from tests.support.client import InstallClient, get_error, get_pro_and_status


@pytest.fixture
def dev_client(database, database_url):
    with patch.dict(os.environ, DATABASE_URL=database_url):
        app = create_dev_app()
    yield InstallClient(app)
    with app.app_context():
        db.engine.dispose()


@pytest.mark.parametrize(
    ("receipt", "expected"),
    [
        ("dev:trial", (True, "trial")),
        ("dev:active", (True, "active")),
        ("dev:expired", (False, "expired")),
    ],
)
def test_dev_receipt_sets_entitlement(dev_client, receipt, expected):
    dev_client.put_receipt(receipt)

    assert get_pro_and_status(dev_client.get_entitlement()) == expected


def test_unknown_dev_receipt_returns_422(dev_client):
    assert get_error(dev_client.put_receipt("dev:other")) == (422, "invalid_receipt")


@pytest.mark.parametrize(
    ("origin", "is_allowed"),
    [("http://127.0.0.1:5173", True), ("http://localhost.example.com", False)],
)
def test_cors_allows_only_loopback_origins(dev_client, origin, is_allowed):
    response = dev_client.send_request("GET", "/health", headers={"Origin": origin})

    assert ("Access-Control-Allow-Origin" in response.headers) is is_allowed


def test_unreachable_postgresql_exits_with_one_line(tmp_path):
    with pytest.raises(SystemExit, match=r"^PostgreSQL is unreachable: start it .*\Z"):
        create_database(make_url(f"postgresql:///ironsage_dev?host={tmp_path}"))


def test_missing_role_exits_with_one_line(database_url):
    with pytest.raises(SystemExit, match=r"^.* createuser --createdb ironsage_missing_role.*\Z"):
        create_database(make_url(database_url).set(username="ironsage_missing_role"))
