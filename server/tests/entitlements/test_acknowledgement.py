import pytest


@pytest.mark.parametrize(("state", "expected_count"), [("ACTIVE", 1), ("PENDING", 0)])
def test_only_paid_purchase_is_acknowledged(client, google_play, state, expected_count):
    google_play.set_acknowledgement_status(204)

    client.put_receipt(google_play.set_unacknowledged_subscription(state))

    assert google_play.count_acknowledgements() == expected_count


def test_failed_acknowledgement_still_grants_pro(client, google_play):
    google_play.set_acknowledgement_status(503)

    assert client.put_receipt(google_play.set_unacknowledged_subscription()).json["pro"] is True


@pytest.mark.parametrize(("status", "expected_count"), [(503, 2), (204, 1)])
def test_job_retries_only_failed_acknowledgement(
    client, google_play, run_job, status, expected_count
):
    google_play.set_acknowledgement_status(status)
    client.put_receipt(google_play.set_unacknowledged_subscription())

    run_job("retry_acknowledgements")

    assert google_play.count_acknowledgements() == expected_count


def test_jobs_acknowledge_pending_purchase_once_it_is_paid(client, google_play, run_job):
    google_play.set_acknowledgement_status(204)
    client.put_receipt(google_play.set_unacknowledged_subscription("PENDING"))
    google_play.set_unacknowledged_subscription("ACTIVE")

    run_job("refresh_subscriptions")
    run_job("retry_acknowledgements")

    assert google_play.count_acknowledgements() == 1
