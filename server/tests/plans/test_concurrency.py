from collections import Counter
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from threading import Barrier

import requests

from ironsage.database import db
from tests.plans.attempts import create_failed_attempt, keep_attempt_running
from tests.support.builders import build_plan_request
from tests.support.client import IDEMPOTENCY_KEY, InstallClient, build_headers, get_error
from tests.support.gunicorn import run_gunicorn
from tests.support.polling import wait_until


def send_simultaneously(send_request, request_count):
    barrier = Barrier(request_count)

    def wait_and_send(_index):
        barrier.wait()
        return send_request()

    with ThreadPoolExecutor(request_count) as executor:
        return list(executor.map(wait_and_send, range(request_count)))


def test_50_simultaneous_calls_with_one_key_make_one_provider_call(client, provider):
    responses = send_simultaneously(lambda: client.create_plan(IDEMPOTENCY_KEY), 50)

    assert len(provider.requests) == 1
    assert {response.status_code for response in responses} - {409} == {200}


def test_budget_of_10_admits_exactly_10_of_100_simultaneous_calls(build_app, provider):
    app = build_app(free_daily_budget=10)

    responses = send_simultaneously(lambda: InstallClient(app).create_plan(), 100)

    assert Counter(map(get_error, responses)) == {(200, None): 10, (503, "budget_exhausted"): 90}
    assert len(provider.requests) == 10


def test_killed_worker_uses_no_allowance(build_app, provider, database, database_url):
    client = InstallClient(build_app(free_plans_per_install=1))
    with (
        ThreadPoolExecutor() as executor,
        provider.hold_replies(),
        run_gunicorn(database_url, provider.base_url) as base_url,
    ):
        headers = build_headers(client.token, IDEMPOTENCY_KEY)
        killed_request = executor.submit(
            requests.post, f"{base_url}/plan", json=build_plan_request(), headers=headers
        )
        wait_until(lambda: provider.requests)
    database.advance_time(timedelta(seconds=120))

    assert isinstance(killed_request.exception(), requests.ConnectionError)
    assert client.create_plan(IDEMPOTENCY_KEY).status_code == 200


def test_running_attempt_reserves_allowance(build_app, provider):
    client = InstallClient(build_app(free_plans_per_install=1))
    with keep_attempt_running(client, provider):
        assert get_error(client.create_plan()) == (429, "free_limit_reached")


def test_provider_call_holds_no_database_connection(app, client, provider):
    with keep_attempt_running(client, provider), app.app_context():
        assert db.engine.pool.checkedout() == 0


def test_full_plan_slots_return_503_and_record_no_attempt(build_app, provider, database):
    client = InstallClient(build_app(plan_slots=1))
    with keep_attempt_running(client, provider):
        assert get_error(client.create_plan()) == (503, "server_busy")
        assert len(database.get_rows("plan_attempts")) == 1


def test_provider_failure_releases_plan_slot(build_app, provider):
    client = InstallClient(build_app(plan_slots=1))
    create_failed_attempt(client, provider)

    assert client.create_plan().status_code == 200
