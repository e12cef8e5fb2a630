from datetime import timedelta
from unittest.mock import ANY

from appstoreserverlibrary.models.Status import Status

from tests.support.client import InstallClient, get_error, get_pro_and_status


def test_new_install_has_no_pro(client):
    assert client.get_entitlement().json == {
        "pro": False,
        "trialEndsAt": None,
        "lastVerified": ANY,
        "freeWorkoutsUsed": 0,
        "subscription": None,
    }


def test_receipt_keeps_workout_count(client, google_play):
    client.create_plan(freeWorkoutsUsed=2)

    assert client.put_receipt(google_play.set_subscription()).json["freeWorkoutsUsed"] == 2


def test_receipt_gives_no_pro_to_other_install(app, client, google_play):
    client.put_receipt(google_play.set_subscription())

    assert InstallClient(app).get_entitlement().json["pro"] is False


def test_invalid_receipt_keeps_existing_subscription(client, google_play):
    client.put_receipt(google_play.set_subscription())

    client.put_receipt("forged", "appStore")

    assert client.get_entitlement().json["pro"] is True


def test_fresh_record_is_served_without_store_call(client, google_play, database):
    client.put_receipt(google_play.set_subscription())
    database.advance_time(timedelta(hours=23))

    assert client.get_entitlement().json["pro"] is True
    assert google_play.count_lookups() == 1


def test_day_old_record_detects_refund(client, app_store, database):
    client.put_receipt(app_store.set_subscription(), "appStore")
    app_store.set_subscription(Status.REVOKED)
    database.advance_time(timedelta(hours=24))

    assert get_pro_and_status(client.get_entitlement()) == (False, "revoked")


def test_day_old_record_returns_503_when_store_is_unreachable(client, google_play, database):
    client.put_receipt(google_play.set_subscription())
    google_play.set_response(status=503)
    database.advance_time(timedelta(hours=24))

    assert get_error(client.get_entitlement()) == (503, "store_unavailable")


def test_token_discarded_by_store_is_expired(client, google_play, database):
    client.put_receipt(google_play.set_subscription())
    google_play.set_response(status=410)
    database.advance_time(timedelta(hours=24))

    assert get_pro_and_status(client.get_entitlement()) == (False, "expired")
