"""Converts every exception to the one JSON error format."""

import logging
import traceback
from functools import partial

import sqlalchemy.exc
from flask import Flask, Response, jsonify
from werkzeug.exceptions import HTTPException, MethodNotAllowed

from ironsage.api.errors import STATUS_BY_CODE, ApiError, ErrorBody, ErrorCode
from ironsage.generator.interface import ProviderUnavailableError, UnusableDraftError
from ironsage.stores.interface import InvalidReceiptError, StoreUnavailableError

logger = logging.getLogger(__name__)

CODE_BY_HTTP_STATUS: dict[int | None, ErrorCode] = {
    404: ErrorCode.NOT_FOUND,
    405: ErrorCode.METHOD_NOT_ALLOWED,
    413: ErrorCode.BODY_TOO_LARGE,
    415: ErrorCode.UNSUPPORTED_MEDIA_TYPE,
}

CODE_BY_SERVICE_ERROR: dict[type[Exception], ErrorCode] = {
    ProviderUnavailableError: ErrorCode.PROVIDER_UNAVAILABLE,
    UnusableDraftError: ErrorCode.UNUSABLE_DRAFT,
    StoreUnavailableError: ErrorCode.STORE_UNAVAILABLE,
    InvalidReceiptError: ErrorCode.INVALID_RECEIPT,
}


def register_error_handlers(app: Flask) -> None:
    app.register_error_handler(ApiError, handle_api_error)
    app.register_error_handler(HTTPException, handle_http_error)
    for error_type, code in CODE_BY_SERVICE_ERROR.items():
        app.register_error_handler(error_type, partial(handle_service_error, code))
    app.register_error_handler(sqlalchemy.exc.OperationalError, handle_database_error)
    app.register_error_handler(sqlalchemy.exc.TimeoutError, handle_database_error)
    app.register_error_handler(Exception, handle_unexpected_error)


def build_error_response(code: ErrorCode, message: str) -> Response:
    response = jsonify(ErrorBody(code=code, message=message).model_dump())
    response.status_code = STATUS_BY_CODE[code]
    return response


def handle_api_error(error: ApiError) -> Response:
    response = build_error_response(error.code, str(error))
    if error.retry_after_sec is not None:
        response.headers["Retry-After"] = str(error.retry_after_sec)
    if error.code is ErrorCode.UNAUTHORIZED:
        response.headers["WWW-Authenticate"] = "Bearer"
    return response


def handle_http_error(error: HTTPException) -> Response:
    code = CODE_BY_HTTP_STATUS.get(error.code, ErrorCode.BAD_REQUEST)
    response = build_error_response(code, error.description or error.name)
    if isinstance(error, MethodNotAllowed):
        response.allow.update(error.valid_methods or [])
    return response


def handle_service_error(code: ErrorCode, error: Exception) -> Response:
    logger.warning("%s: %s", code, error)
    return build_error_response(code, str(error))


def handle_database_error(error: Exception) -> Response:
    log_without_message(error)
    return build_error_response(ErrorCode.DATABASE_UNAVAILABLE, "The database is unavailable")


def handle_unexpected_error(error: Exception) -> Response:
    log_without_message(error)
    return build_error_response(ErrorCode.INTERNAL_ERROR, "Internal server error")


def log_without_message(error: Exception) -> None:
    """Log the type and stack only, because an exception's message can quote the request."""
    stack = "".join(traceback.format_tb(error.__traceback__))
    logger.error("%s.%s\n%s", type(error).__module__, type(error).__qualname__, stack)
