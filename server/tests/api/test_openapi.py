import pytest
import schemathesis
from hypothesis import HealthCheck, settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from ironsage.openapi import OPENAPI_PATH, render_openapi
from tests.support.client import build_headers

schema = schemathesis.openapi.from_path(OPENAPI_PATH)

CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]


@pytest.fixture
def unlimited_app(build_app, google_play):
    google_play.reject_all_tokens()
    return build_app(free_attempts_per_ip_per_day=100_000, free_daily_budget=100_000)


def test_openapi_file_matches_code():
    is_current = OPENAPI_PATH.read_text() == render_openapi()

    assert is_current, "openapi.json is stale; run `python -m ironsage.openapi`"


@schema.parametrize()
@settings(max_examples=50, derandomize=True, deadline=None, suppress_health_check=list(HealthCheck))
def test_generated_request_gets_documented_response_and_no_5xx(case, unlimited_app):
    headers = {"Authorization": build_headers()["Authorization"]}

    case.call_and_validate(app=unlimited_app, headers=headers, checks=CHECKS)
