import io
import json

import pytest

from tests.support.builders import build_plan_request
from tests.support.client import get_error


def test_unknown_path_returns_json_404(client):
    assert get_error(client.send_request("POST", "/missing")) == (404, "not_found")


def test_wrong_method_returns_json_405_with_allow_header(client):
    response = client.send_request("PUT", "/plan")

    assert get_error(response) == (405, "method_not_allowed")
    assert "POST" in response.allow


@pytest.mark.parametrize(
    "body",
    [b"", b"{", b"\xff", b'{"freeWorkoutsUsed": NaN}', b'{"\\ud800": 1}', b"[" * 50_000],
    ids=["empty", "truncated", "not UTF-8", "NaN", "lone surrogate", "deep nesting"],
)
def test_malformed_json_returns_400(client, body):
    response = client.send_request("POST", "/plan", data=body, content_type="application/json")

    assert get_error(response) == (400, "bad_request")


def test_form_body_returns_415(client):
    response = client.send_request("POST", "/plan", data={"requestText": "Three days"})

    assert get_error(response) == (415, "unsupported_media_type")


@pytest.mark.parametrize("headers", [{}, {"Transfer-Encoding": "chunked"}], ids=str)
@pytest.mark.parametrize(
    ("byte_count", "expected"),
    [(65_536, (200, None)), (65_537, (413, "body_too_large")), (99_999, (413, "body_too_large"))],
)
def test_body_is_limited_to_64_kb(client, headers, byte_count, expected):
    response = client.send_request(
        "POST",
        "/plan",
        headers=headers,
        input_stream=io.BytesIO(json.dumps(build_plan_request()).ljust(byte_count).encode()),
        content_type="application/json",
        environ_overrides={"wsgi.input_terminated": True},
    )

    assert get_error(response) == expected


def test_request_text_of_2000_characters_is_accepted(client):
    assert client.create_plan(requestText="é" * 2000).status_code == 200


@pytest.mark.parametrize(
    ("fields", "expected_location"),
    [
        ({"requestText": "a" * 2001}, "requestText"),
        ({"freeWorkoutsUsed": -1}, "freeWorkoutsUsed"),
        ({"freeWorkoutsUsed": 2**31}, "freeWorkoutsUsed"),
        ({"context": {"unit": "stone"}}, "context.unit"),
        ({"context": {"unit": "kg", "photos": []}}, "context.photos"),
        ({"key": "short"}, "Idempotency-Key"),
    ],
)
def test_invalid_field_returns_422_naming_it(client, fields, expected_location):
    response = client.create_plan(**fields)

    assert get_error(response) == (422, "invalid_request")
    assert response.json["message"].startswith(f"{expected_location}: ")
