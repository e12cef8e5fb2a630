from datetime import datetime

import jwt
import pytest
import requests
from appstoreserverlibrary.models.Status import Status

from tests.support.app_store import (
    TRUSTED_CHAIN,
    build_transaction,
    get_timestamp_ms,
    sign_transaction,
)
from tests.support.certificates import CertificateChain, generate_key
from tests.support.client import get_error, get_pro_and_status

INVALID_RECEIPTS = {
    "untrusted root": CertificateChain().sign_payload(build_transaction()),
    "wrong signing key": TRUSTED_CHAIN.sign_payload(build_transaction(), generate_key()),
    "no signature": jwt.encode(build_transaction(), None, algorithm="none"),
    "unsigned Xcode": jwt.encode(build_transaction(environment="Xcode"), None, algorithm="none"),
    "signed LocalTesting": sign_transaction(environment="LocalTesting"),
    "other app": sign_transaction(bundleId="com.example.other"),
    "not a JWS": "receipt",
}


@pytest.mark.parametrize(
    ("status", "fields", "expected"),
    [
        (Status.ACTIVE, {}, (True, "active")),
        (Status.ACTIVE, {"environment": "Sandbox"}, (True, "active")),
        (Status.ACTIVE, {"offerType": 1, "offerDiscountType": "PAY_UP_FRONT"}, (True, "active")),
        (Status.BILLING_GRACE_PERIOD, {"expiresDate": get_timestamp_ms(-1)}, (True, "grace")),
        (Status.ACTIVE, {"expiresDate": get_timestamp_ms(-1)}, (False, "expired")),
        (Status.EXPIRED, {}, (False, "expired")),
        (Status.BILLING_RETRY, {}, (False, "expired")),
        (Status.REVOKED, {}, (False, "revoked")),
        (Status.ACTIVE, {"revocationDate": get_timestamp_ms(-1)}, (False, "revoked")),
    ],
)
def test_subscription_state_determines_pro(client, app_store, status, fields, expected):
    receipt = app_store.set_subscription(status, **fields)

    assert get_pro_and_status(client.put_receipt(receipt, "appStore")) == expected


def test_free_trial_reports_its_end(client, app_store):
    expires_ms = get_timestamp_ms(7)
    receipt = app_store.set_subscription(
        offerType=1, offerDiscountType="FREE_TRIAL", expiresDate=expires_ms
    )

    response = client.put_receipt(receipt, "appStore")

    assert get_pro_and_status(response) == (True, "trial")
    assert datetime.fromisoformat(response.json["trialEndsAt"]).timestamp() * 1000 == expires_ms


def test_transaction_signed_before_refund_gives_no_pro(client, app_store):
    receipt = app_store.set_subscription()
    app_store.set_subscription(Status.REVOKED, revocationDate=get_timestamp_ms(0))

    assert get_pro_and_status(client.put_receipt(receipt, "appStore")) == (False, "revoked")


@pytest.mark.parametrize("receipt", INVALID_RECEIPTS.values(), ids=INVALID_RECEIPTS)
def test_forged_receipt_gives_no_pro(client, app_store, receipt):
    app_store.set_subscription()

    assert get_error(client.put_receipt(receipt, "appStore")) == (422, "invalid_receipt")
    assert client.get_entitlement().json["pro"] is False


def test_wrong_product_gives_no_pro(client, app_store):
    receipt = app_store.set_subscription(productId="app.ironsage.tip")

    assert get_error(client.put_receipt(receipt, "appStore")) == (422, "invalid_receipt")
    assert client.get_entitlement().json["pro"] is False


@pytest.mark.parametrize(
    "response",
    [
        {"status": 404, "json": {"errorCode": 4040010, "errorMessage": "Not found"}},
        {"json": {"data": []}},
    ],
)
def test_transaction_unknown_to_store_returns_422(client, app_store, response):
    app_store.set_response(**response)

    assert get_error(client.put_receipt(sign_transaction(), "appStore")) == (422, "invalid_receipt")


@pytest.mark.parametrize(
    "store_response",
    [
        {"body": requests.ConnectTimeout()},
        {"body": "<html>"},
        {"status": 401},
        {"status": 500},
        {"status": 404, "json": {"errorCode": 4040006, "errorMessage": "Retryable"}},
    ],
)
def test_store_failure_returns_503(client, app_store, store_response):
    app_store.set_response(**store_response)

    response = client.put_receipt(sign_transaction(), "appStore")

    assert get_error(response) == (503, "store_unavailable")
