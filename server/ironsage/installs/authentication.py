import hashlib
import re
from collections.abc import Callable
from dataclasses import dataclass
from typing import Any, NoReturn, cast

from flask import Request
from flask_login import LoginManager, current_user, login_required

from ironsage.api.errors import ApiError, ErrorCode

TOKEN_PATTERN = re.compile(r"[A-Za-z0-9._~+/=-]{32,256}")

login_manager = LoginManager()
login_manager.session_protection = None

# Flask-Login has no type annotations; this alias gives its decorator one.
require_install: Callable[[Callable[..., Any]], Callable[..., Any]] = login_required


@dataclass(frozen=True)
class InstallIdentity:
    """Flask-Login's user. Any well-formed token is an install, so no query is needed."""

    token_hash: str
    is_authenticated = True


def load_identity(request: Request) -> InstallIdentity | None:
    authorization = request.authorization
    if authorization is None or authorization.type != "bearer":
        return None
    token = authorization.token or ""
    if not TOKEN_PATTERN.fullmatch(token):
        return None
    return InstallIdentity(token_hash=hashlib.sha256(token.encode()).hexdigest())


def reject_request() -> NoReturn:
    raise ApiError(
        ErrorCode.UNAUTHORIZED, "Authorization must be a bearer token of 32 to 256 characters"
    )


def get_token_hash() -> str:
    """Return the caller's token hash. Valid only inside a `require_install` view."""
    return cast(InstallIdentity, current_user).token_hash


login_manager.request_loader(load_identity)
login_manager.unauthorized_handler(reject_request)
