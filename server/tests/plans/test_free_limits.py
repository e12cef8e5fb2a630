from datetime import timedelta

import pytest

from tests.plans.attempts import create_failed_attempt
from tests.support.client import InstallClient, get_error
from tests.support.provider import build_completion


def test_eleventh_free_plan_returns_429(client):
    responses = [client.create_plan() for _ in range(11)]

    assert list(map(get_error, responses)) == [(200, None)] * 10 + [(429, "free_limit_reached")]


def test_provider_failure_uses_no_allowance(build_app, provider):
    client = InstallClient(build_app(free_plans_per_install=1))
    create_failed_attempt(client, provider)

    assert client.create_plan().status_code == 200


def test_unusable_draft_uses_no_allowance(build_app, provider):
    client = InstallClient(build_app(free_plans_per_install=1))
    provider.body = build_completion("{}")
    client.create_plan()

    assert get_error(client.create_plan()) == (502, "unusable_draft")


@pytest.mark.parametrize(
    ("setting", "expected"),
    [
        ("free_attempts_per_ip_per_day", (429, "ip_limit_reached")),
        ("free_daily_budget", (503, "budget_exhausted")),
    ],
)
def test_provider_failure_counts_against_attempt_limit(build_app, provider, setting, expected):
    app = build_app(**{setting: 1})
    create_failed_attempt(InstallClient(app), provider)

    assert get_error(InstallClient(app).create_plan()) == expected


@pytest.mark.parametrize("setting", ["free_attempts_per_ip_per_day", "free_daily_budget"])
def test_attempt_limit_resets_after_24_hours(build_app, database, setting):
    client = InstallClient(build_app(**{setting: 1}))
    client.create_plan()
    database.advance_time(timedelta(hours=24))

    assert client.create_plan().status_code == 200


@pytest.mark.parametrize(
    ("first_address", "second_address", "expected_status"),
    [
        ("203.0.113.1", "203.0.113.2", 200),
        ("203.0.113.1", "::ffff:203.0.113.1", 429),
        ("2001:db8:0:1::1", "2001:db8:0:1::2", 429),
        ("2001:db8:0:1::1", "2001:db8:0:2::1", 200),
    ],
)
def test_ip_limit_groups_by_ipv4_address_or_ipv6_prefix(
    build_app, first_address, second_address, expected_status
):
    app = build_app(free_attempts_per_ip_per_day=1)
    InstallClient(app, first_address).create_plan()

    assert InstallClient(app, second_address).create_plan().status_code == expected_status


@pytest.mark.parametrize(
    ("proxy_count", "forwarded_for", "expected_status"),
    [(0, "198.51.100.2", 429), (1, "198.51.100.2", 200), (1, "198.51.100.2, 198.51.100.1", 429)],
)
def test_ip_limit_reads_only_trusted_forwarded_addresses(
    build_app, proxy_count, forwarded_for, expected_status
):
    app = build_app(free_attempts_per_ip_per_day=1, trusted_proxy_count=proxy_count)
    InstallClient(app).create_plan(headers={"X-Forwarded-For": "198.51.100.1"})

    response = InstallClient(app).create_plan(headers={"X-Forwarded-For": forwarded_for})

    assert response.status_code == expected_status
