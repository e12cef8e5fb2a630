import pytest
import requests

from tests.support.client import InstallClient, get_error, get_pro_and_status
from tests.support.google_play import OAUTH_TOKEN_URL, PURCHASE_TOKEN, build_line_item


@pytest.mark.parametrize(
    ("state", "days_left", "expected"),
    [
        ("ACTIVE", 30, (True, "active")),
        ("IN_GRACE_PERIOD", 3, (True, "grace")),
        ("CANCELED", 3, (True, "active")),
        ("CANCELED", -1, (False, "expired")),
        ("EXPIRED", -1, (False, "expired")),
        ("ON_HOLD", 3, (False, "expired")),
        ("PAUSED", 3, (False, "expired")),
        ("PENDING", 30, (False, "pending")),
    ],
)
def test_subscription_state_determines_pro(client, google_play, state, days_left, expected):
    token = google_play.set_subscription(state, days_left)

    assert get_pro_and_status(client.put_receipt(token)) == expected


def test_empty_free_trial_object_reports_trial_end(client, google_play):
    line_item = build_line_item(days_left=7, offerPhase={"freeTrial": {}})

    response = client.put_receipt(google_play.set_subscription(lineItems=[line_item]))

    assert response.json["trialEndsAt"] == line_item["expiryTime"]


def test_deferred_plan_change_reports_product_in_effect(client, google_play):
    line_items = [{"productId": "app.ironsage.pro.yearly"}, build_line_item()]

    response = client.put_receipt(google_play.set_subscription(lineItems=line_items))

    assert response.json["subscription"]["productId"] == "app.ironsage.pro.monthly"


def test_wrong_product_gives_no_pro(client, google_play):
    token = google_play.set_subscription(lineItems=[build_line_item(productId="app.ironsage.tip")])

    assert get_error(client.put_receipt(token)) == (422, "invalid_receipt")
    assert client.get_entitlement().json["pro"] is False


@pytest.mark.parametrize("status", [400, 404, 410])
def test_forged_token_gives_no_pro(client, google_play, status):
    google_play.set_response(status=status)

    assert get_error(client.put_receipt(PURCHASE_TOKEN)) == (422, "invalid_receipt")
    assert client.get_entitlement().json["pro"] is False


def test_token_is_escaped_in_url(client, google_play):
    google_play.set_subscription()
    google_play.set_response(f"{PURCHASE_TOKEN}%3Fcopy", status=400)

    assert get_error(client.put_receipt(f"{PURCHASE_TOKEN}?copy")) == (422, "invalid_receipt")


@pytest.mark.parametrize(
    "response",
    [{"body": requests.ReadTimeout()}, {"body": "<html>"}, {"status": 403}, {"status": 503}],
)
def test_store_failure_returns_503(client, google_play, response):
    google_play.set_response(**response)

    assert get_error(client.put_receipt(PURCHASE_TOKEN)) == (503, "store_unavailable")


def test_rejected_service_account_returns_503(client, google_play, http_mock):
    token = google_play.set_subscription()
    http_mock.replace("POST", OAUTH_TOKEN_URL, status=400, json={"error": "invalid_grant"})

    assert get_error(client.put_receipt(token)) == (503, "store_unavailable")


@pytest.mark.parametrize(
    ("state", "expected_pro"),
    [("ACTIVE", False), ("PENDING", True), ("PENDING_PURCHASE_CANCELED", True)],
)
def test_only_paid_replacement_retires_linked_purchase(app, google_play, state, expected_pro):
    old_client = InstallClient(app)
    old_client.put_receipt(google_play.set_subscription(token="old"))

    InstallClient(app).put_receipt(google_play.set_subscription(state, linkedPurchaseToken="old"))

    assert old_client.get_entitlement().json["pro"] is expected_pro


def test_linked_token_submitted_after_its_replacement_gives_no_pro(app, google_play):
    InstallClient(app).put_receipt(google_play.set_subscription(linkedPurchaseToken="old"))

    response = InstallClient(app).put_receipt(google_play.set_subscription(token="old"))

    assert get_pro_and_status(response) == (False, "expired")
