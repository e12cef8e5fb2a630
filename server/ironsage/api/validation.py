from typing import Any

from flask import request
from flask.json.provider import DefaultJSONProvider
from pydantic import ValidationError
from pydantic_core import from_json
from werkzeug.exceptions import RequestEntityTooLarge

MAX_BODY_BYTES = 64 * 1024
MAX_REPORTED_ERRORS = 5


class StrictJsonProvider(DefaultJSONProvider):
    """Rejects NaN, lone surrogates and deep nesting, on which `json.loads` overflows the stack."""

    def loads(self, s: str | bytes, **kwargs: Any) -> Any:
        return from_json(s, allow_inf_nan=False)


def require_json_body() -> None:
    """Raise 400, 413 or 415. Spectree skips validation of form bodies and hides syntax errors."""
    if request.url_rule is None or request.method not in ("POST", "PUT"):
        return
    # Werkzeug truncates a chunked body at the limit, so one more byte reveals an overflow.
    request.max_content_length = MAX_BODY_BYTES + 1
    if len(request.get_data()) > MAX_BODY_BYTES:
        raise RequestEntityTooLarge
    request.get_json()


def describe_validation_error(error: ValidationError) -> str:
    """List the invalid fields and their constraints, without their values."""
    return "; ".join(
        f"{'.'.join(map(str, detail['loc'])) or 'body'}: {detail['msg']}"
        for detail in error.errors()[:MAX_REPORTED_ERRORS]
    )
