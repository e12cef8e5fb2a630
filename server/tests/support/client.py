import uuid

from tests.support.builders import build_plan_request

IDEMPOTENCY_KEY = "0b9f6c1e-4d0a-4b57-9c56-3f1f0f6f7a11"


def build_headers(token=None, key=None):
    return {
        "Authorization": f"Bearer {token or uuid.uuid4()}",
        "Idempotency-Key": key or str(uuid.uuid4()),
    }


def get_error(response):
    return response.status_code, response.json.get("code")


def get_pro_and_status(response):
    return response.json["pro"], response.json["subscription"]["status"]


class InstallClient:
    """Calls the API as one install. Safe to share between threads."""

    def __init__(self, app, ip_address="203.0.113.1"):
        self.app = app
        self.ip_address = ip_address
        self.token = str(uuid.uuid4())

    def send_request(self, method, path, key=None, headers=None, **options):
        return self.app.test_client(use_cookies=False).open(
            path,
            method=method,
            headers=build_headers(self.token, key) | (headers or {}),
            environ_base={"REMOTE_ADDR": self.ip_address},
            **options,
        )

    def create_plan(self, key=None, headers=None, **fields):
        return self.send_request("POST", "/plan", key, headers, json=build_plan_request(**fields))

    def get_entitlement(self):
        return self.send_request("GET", "/entitlement")

    def put_receipt(self, receipt, store="googlePlay"):
        return self.send_request("PUT", "/entitlement", json={"store": store, "receipt": receipt})
