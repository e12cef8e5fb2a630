import json

from tests.plans.attempts import create_failed_attempt, keep_attempt_running
from tests.support.builders import build_draft
from tests.support.client import IDEMPOTENCY_KEY, InstallClient, get_error
from tests.support.provider import build_completion


def test_repeated_key_returns_stored_draft_without_using_allowance(build_app, provider):
    client = InstallClient(build_app(free_plans_per_install=1))
    client.create_plan(IDEMPOTENCY_KEY)

    assert client.create_plan(IDEMPOTENCY_KEY).json == build_draft()
    assert len(provider.requests) == 1


def test_repeated_key_returns_stored_draft_with_nul_character(client, provider):
    draft = build_draft(rationale="Before\0after")
    provider.body = build_completion(json.dumps(draft))
    client.create_plan(IDEMPOTENCY_KEY)

    assert client.create_plan(IDEMPOTENCY_KEY).json == draft


def test_repeated_key_returns_409_with_retry_after_while_running(client, provider):
    with keep_attempt_running(client, provider, IDEMPOTENCY_KEY):
        response = client.create_plan(IDEMPOTENCY_KEY)

    assert get_error(response) == (409, "plan_in_progress")
    assert response.headers["Retry-After"] == "2"


def test_repeated_key_returns_422_when_body_differs(client):
    client.create_plan(IDEMPOTENCY_KEY)

    response = client.create_plan(IDEMPOTENCY_KEY, requestText="Four days")

    assert get_error(response) == (422, "idempotency_key_reused")


def test_repeated_key_runs_again_after_failure(client, provider):
    create_failed_attempt(client, provider, IDEMPOTENCY_KEY)

    assert client.create_plan(IDEMPOTENCY_KEY).json == build_draft()


def test_key_does_not_return_draft_of_another_install(app, provider):
    InstallClient(app).create_plan(IDEMPOTENCY_KEY)
    provider.body = build_completion(json.dumps(build_draft(name="Second")))

    assert InstallClient(app).create_plan(IDEMPOTENCY_KEY).json["name"] == "Second"
