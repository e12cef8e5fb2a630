import json
import logging

import pytest
import requests

from ironsage.generator.chat_completions import ChatCompletionsGenerator
from tests.support.builders import build_draft, build_full_context
from tests.support.client import get_error
from tests.support.google_play import PURCHASE_TOKEN
from tests.support.provider import build_completion

PRIVATE_TEXT = "my left knee hurts"


@pytest.fixture(autouse=True)
def enable_debug_logs(caplog):
    caplog.set_level(logging.DEBUG)


def send_private_request(client):
    context = build_full_context()
    context["currentPlan"]["name"] = PRIVATE_TEXT
    return client.create_plan(requestText=PRIVATE_TEXT, context=context)


def find_private_values(text, client):
    return [value for value in (PRIVATE_TEXT, client.token, client.ip_address) if value in text]


def test_database_holds_no_request_text_context_token_or_ip_address(client, database):
    assert send_private_request(client).status_code == 200
    assert find_private_values(database.dump_values(), client) == []


@pytest.mark.parametrize(
    ("provider_status", "provider_body", "expected_status"),
    [
        (200, build_completion(json.dumps(build_draft(rationale=PRIVATE_TEXT))), 200),
        (200, build_completion(json.dumps({PRIVATE_TEXT: PRIVATE_TEXT})), 502),
        (200, build_completion(None, refusal=PRIVATE_TEXT), 502),
        (400, json.dumps({"error": {"message": PRIVATE_TEXT}}), 503),
    ],
    ids=["draft", "invalid draft", "refusal", "provider error"],
)
def test_logs_omit_request_that_provider_echoes(
    client, provider, caplog, provider_status, provider_body, expected_status
):
    provider.status, provider.body = provider_status, provider_body

    assert send_private_request(client).status_code == expected_status
    assert find_private_values(caplog.text, client) == []


def test_logs_omit_invalid_request(client, caplog):
    assert client.create_plan(requestText=PRIVATE_TEXT * 200).status_code == 422
    assert find_private_values(caplog.text, client) == []


def test_unexpected_error_is_logged_without_its_message(client, caplog, monkeypatch):
    def raise_error(_generator, request_text, _context):
        raise RuntimeError(request_text)

    monkeypatch.setattr(ChatCompletionsGenerator, "generate_plan", raise_error)

    assert get_error(send_private_request(client)) == (500, "internal_error")
    assert "builtins.RuntimeError" in caplog.text
    assert find_private_values(caplog.text, client) == []


def test_store_failure_is_logged_without_purchase_token(client, google_play, caplog):
    google_play.set_response(body=requests.ConnectionError(f"url: /tokens/{PURCHASE_TOKEN}"))

    client.put_receipt(PURCHASE_TOKEN)

    assert "ConnectionError" in caplog.text
    assert PURCHASE_TOKEN not in caplog.text
