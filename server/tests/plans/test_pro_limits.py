from datetime import timedelta

import pytest

from tests.plans.attempts import create_failed_attempt
from tests.support.client import InstallClient, get_error


def create_pro_client(app, google_play):
    client = InstallClient(app)
    client.put_receipt(google_play.set_subscription())
    return client


@pytest.mark.parametrize(
    ("setting", "elapsed", "expected"),
    [
        ("pro_plans_per_day", timedelta(hours=23), (429, "daily_limit_reached")),
        ("pro_plans_per_day", timedelta(hours=24), (200, None)),
        ("pro_plans_per_month", timedelta(days=29), (429, "monthly_limit_reached")),
        ("pro_plans_per_month", timedelta(days=30), (200, None)),
        ("pro_daily_budget", timedelta(hours=23), (503, "budget_exhausted")),
        ("pro_daily_budget", timedelta(hours=24), (200, None)),
    ],
)
def test_limit_applies_across_installs_within_its_window(
    build_app, google_play, database, setting, elapsed, expected
):
    app = build_app(**{setting: 1})
    create_pro_client(app, google_play).create_plan()
    database.advance_time(elapsed)

    assert get_error(create_pro_client(app, google_play).create_plan()) == expected


def test_subscriptions_have_separate_allowances(build_app, google_play):
    app = build_app(pro_plans_per_day=1)
    create_pro_client(app, google_play).create_plan()
    other_client = InstallClient(app)
    other_client.put_receipt(google_play.set_subscription(token="other-token"))

    assert other_client.create_plan(freeWorkoutsUsed=3).status_code == 200


@pytest.mark.parametrize(
    "setting", ["free_daily_budget", "free_plans_per_install", "free_attempts_per_ip_per_day"]
)
def test_free_limit_does_not_apply_to_pro(build_app, google_play, setting):
    client = create_pro_client(build_app(**{setting: 0}), google_play)

    assert client.create_plan().status_code == 200


def test_free_and_pro_budgets_are_separate(build_app, google_play):
    app = build_app(free_daily_budget=2, pro_daily_budget=2)
    clients = [InstallClient(app), create_pro_client(app, google_play)]

    assert [client.create_plan().status_code for client in clients * 2] == [200] * 4


def test_provider_failure_uses_no_pro_allowance(build_app, google_play, provider):
    client = create_pro_client(build_app(pro_plans_per_day=1, pro_plans_per_month=1), google_play)
    create_failed_attempt(client, provider)

    assert client.create_plan().status_code == 200


def test_provider_failure_counts_against_pro_attempt_limit(build_app, google_play, provider):
    client = create_pro_client(build_app(pro_attempts_per_day=1), google_play)
    create_failed_attempt(client, provider)

    assert get_error(client.create_plan()) == (429, "daily_limit_reached")
