from datetime import timedelta

import pytest


@pytest.mark.parametrize(
    ("state", "days_left", "elapsed_hours", "expected_lookups"),
    [
        pytest.param("ACTIVE", 30, 11, 1, id="fresh"),
        pytest.param("ACTIVE", 30, 12, 2, id="half a day old"),
        pytest.param("ACTIVE", 0.1, 3, 2, id="past its renewal date"),
        pytest.param("EXPIRED", -1, 48, 1, id="lapsed"),
    ],
)
def test_job_refreshes_only_due_subscriptions(
    client, google_play, database, run_job, state, days_left, elapsed_hours, expected_lookups
):
    client.put_receipt(google_play.set_subscription(state, days_left))
    database.advance_time(timedelta(hours=elapsed_hours))

    run_job("refresh_subscriptions")

    assert google_play.count_lookups() == expected_lookups


def test_job_continues_after_store_failure(client, google_play, database, run_job):
    client.put_receipt(google_play.set_subscription(token="failing"))
    client.put_receipt(google_play.set_subscription(token="refunded"))
    google_play.set_response("failing", status=503)
    google_play.set_subscription("EXPIRED", token="refunded")
    database.advance_time(timedelta(hours=12))

    run_job("refresh_subscriptions")

    statuses = {row.reference: row.status for row in database.get_rows("subscriptions")}
    assert statuses == {"failing": "active", "refunded": "expired"}
