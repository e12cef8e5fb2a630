import pytest

from tests.support.client import build_headers, get_error

OPERATIONS = [("POST", "/plan"), ("GET", "/entitlement"), ("PUT", "/entitlement")]


@pytest.mark.parametrize(("method", "path"), OPERATIONS)
def test_missing_token_returns_401(app, method, path):
    response = app.test_client().open(path, method=method, json={})

    assert get_error(response) == (401, "unauthorized")
    assert response.headers["WWW-Authenticate"] == "Bearer"


@pytest.mark.parametrize(
    "authorization",
    ["Bearer", f"Bearer {'a' * 31}", f"Bearer {'a' * 257}", f"Token {'a' * 32}"],
    ids=["empty", "too short", "too long", "other scheme"],
)
def test_malformed_token_returns_401(client, authorization):
    response = client.send_request("GET", "/entitlement", headers={"Authorization": authorization})

    assert get_error(response) == (401, "unauthorized")


def test_cookies_are_neither_read_nor_set(app):
    http_client = app.test_client()
    http_client.set_cookie("remember_token", "1|digest")

    response = http_client.get("/entitlement", headers=build_headers())

    assert response.status_code == 200
    assert "Set-Cookie" not in response.headers
