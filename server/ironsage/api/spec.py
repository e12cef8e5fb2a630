"""Request validation and OpenAPI generation, both from the routes' pydantic models."""

from collections import defaultdict
from collections.abc import Callable
from typing import Any

from pydantic import ValidationError
from spectree import Response, SecurityScheme, SpecTree
from spectree.models import SecureType, SecuritySchemeData

from ironsage.api.errors import STATUS_BY_CODE, ApiError, ErrorBody, ErrorCode
from ironsage.api.models import ApiModel
from ironsage.api.validation import describe_validation_error

BODY_ERRORS = (
    ErrorCode.BAD_REQUEST,
    ErrorCode.BODY_TOO_LARGE,
    ErrorCode.UNSUPPORTED_MEDIA_TYPE,
    ErrorCode.INVALID_REQUEST,
)

INSTALL_TOKEN_SCHEME = SecurityScheme(
    name="installToken",
    data=SecuritySchemeData(
        type=SecureType.HTTP,
        scheme="bearer",
        description="A random token of 32 to 256 characters that the app generates once.",
    ),
)


def raise_validation_error(_request: Any, _response: Any, error: Exception | None, *_: Any) -> None:
    """Replace Spectree's default hook, which logs the invalid input."""
    if isinstance(error, ValidationError):
        raise ApiError(ErrorCode.INVALID_REQUEST, describe_validation_error(error))


spectree = SpecTree(
    "flask",
    title="Ironsage API",
    version="1.0.0",
    before=raise_validation_error,
    validation_error_model=ErrorBody,
    naming_strategy=lambda model: model.__name__,
    nested_naming_strategy=lambda _parent, child: child,
    security_schemes=[INSTALL_TOKEN_SCHEME],
)


def define_operation(
    operation_id: str, response_model: type[ApiModel], errors: list[ErrorCode]
) -> Callable[[Callable[..., ApiModel]], Callable[..., Any]]:
    """Validate a view's `json` and `headers` parameters, and document its responses."""
    codes_by_status = defaultdict(list)
    for code in errors:
        codes_by_status[STATUS_BY_CODE[code]].append(code)
    error_responses = {
        f"HTTP_{status}": (ErrorBody, ", ".join(codes))
        for status, codes in sorted(codes_by_status.items())
    }
    return spectree.validate(
        operation_id=operation_id,
        resp=Response(HTTP_200=response_model, **error_responses),
        security={INSTALL_TOKEN_SCHEME.name: []} if ErrorCode.UNAUTHORIZED in errors else None,
    )
