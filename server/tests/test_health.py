from sqlalchemy import make_url

from tests.support.client import get_error


def test_health_returns_ok_without_token(app):
    response = app.test_client().get("/health")

    assert (response.status_code, response.json) == (200, {"status": "ok"})


def test_health_returns_503_without_database(build_app, database_url):
    name = make_url(database_url).database
    app = build_app(database_url=database_url.replace(name, f"{name}_missing"))

    assert get_error(app.test_client().get("/health")) == (503, "database_unavailable")
