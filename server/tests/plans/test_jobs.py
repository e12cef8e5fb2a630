from datetime import timedelta

import pytest

from tests.plans.attempts import create_failed_attempt
from tests.support.builders import build_draft
from tests.support.client import InstallClient, get_error


@pytest.fixture
def purge_after(database, run_job):
    """Return a function that runs the job after a delay and returns the remaining attempts."""

    def advance_and_purge(elapsed):
        database.advance_time(elapsed)
        run_job("purge_attempts")
        return database.get_rows("plan_attempts")

    return advance_and_purge


def test_purge_keeps_draft_within_24_hours(client, purge_after):
    client.create_plan()

    [row] = purge_after(timedelta(hours=23))

    assert row.draft == build_draft()


def test_purge_erases_draft_key_and_hashes_after_24_hours(client, purge_after):
    client.create_plan()

    [row] = purge_after(timedelta(hours=24))

    assert [row.draft, row.idempotency_key, row.request_hash, row.ip_hash] == [None] * 4


def test_purge_deletes_failed_attempt_after_24_hours(client, provider, purge_after):
    create_failed_attempt(client, provider)

    assert purge_after(timedelta(hours=24)) == []


@pytest.mark.parametrize(("elapsed_days", "expected_count"), [(29, 1), (30, 0)])
def test_purge_keeps_pro_attempt_for_30_days(
    client, google_play, purge_after, elapsed_days, expected_count
):
    client.put_receipt(google_play.set_subscription())
    client.create_plan()

    assert len(purge_after(timedelta(days=elapsed_days))) == expected_count


def test_purge_does_not_restore_free_allowance(build_app, purge_after):
    client = InstallClient(build_app(free_plans_per_install=1))
    client.create_plan()

    purge_after(timedelta(days=365))

    assert get_error(client.create_plan()) == (429, "free_limit_reached")
