import json
import socket

import pytest

from ironsage.openapi import OPENAPI_PATH
from tests.support.builders import build_draft, build_full_context
from tests.support.client import InstallClient, get_error
from tests.support.provider import build_completion


def test_request_uses_prompt_and_schema_published_in_openapi(client, provider):
    document = json.loads(OPENAPI_PATH.read_text())

    client.create_plan()

    [request] = provider.requests
    assert request["messages"][0] == {"role": "system", "content": document["x-coach-prompt"]}
    assert request["response_format"]["json_schema"] == {
        "name": "plan_draft",
        "strict": True,
        "schema": document["x-plan-output-schema"],
    }


def test_request_limits_tokens_and_disables_storage(client, provider):
    client.create_plan()

    expected = {"model": "test-model", "max_completion_tokens": 12_000, "store": False}
    assert expected.items() <= provider.requests[0].items()


@pytest.mark.parametrize("context", [{"unit": "lb"}, build_full_context()])
def test_user_message_is_exactly_request_text_and_context(client, provider, context):
    client.create_plan(requestText="Más pecho", context=context)

    user_message = json.loads(provider.requests[0]["messages"][1]["content"])
    assert user_message == {"requestText": "Más pecho", "context": context}


@pytest.mark.parametrize("status", [400, 401, 402, 429, 500, 529])
def test_provider_error_status_returns_503_without_retry(client, provider, status):
    provider.status = status

    assert get_error(client.create_plan()) == (503, "provider_unavailable")
    assert len(provider.requests) == 1


@pytest.mark.parametrize("body", ["<html>", '{"error": "overloaded"}', '{"choices": []}'])
def test_body_that_is_not_a_completion_returns_503(client, provider, body):
    provider.body = body

    assert get_error(client.create_plan()) == (503, "provider_unavailable")


def test_refused_connection_returns_503(build_app):
    with socket.socket() as bound_socket:
        bound_socket.bind(("127.0.0.1", 0))
        base_url = f"http://127.0.0.1:{bound_socket.getsockname()[1]}"
        client = InstallClient(build_app(provider_base_url=base_url, provider_deadline_sec=5))

        assert get_error(client.create_plan()) == (503, "provider_unavailable")


def test_deadline_cancels_slowly_streamed_body(build_app, provider):
    provider.padding_sec = 10

    response = InstallClient(build_app(provider_deadline_sec=0.5)).create_plan()

    assert response.json == {
        "code": "provider_unavailable",
        "message": "The provider missed the 0.5 s deadline",
    }


@pytest.mark.parametrize(
    "body",
    [
        pytest.param(build_completion(None, refusal="I cannot help"), id="refusal"),
        pytest.param(build_completion(json.dumps(build_draft()), "length"), id="truncated"),
        pytest.param(build_completion(None), id="no content"),
        pytest.param(build_completion("Here is your plan"), id="not JSON"),
        pytest.param(build_completion(json.dumps(build_draft(days=[]))), id="invalid draft"),
    ],
)
def test_unusable_completion_returns_502(client, provider, body):
    provider.body = body

    assert get_error(client.create_plan()) == (502, "unusable_draft")
