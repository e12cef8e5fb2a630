from enum import StrEnum, auto

from ironsage.api.models import ApiModel


class ErrorCode(StrEnum):
    """Stable identifier of an error. Clients branch on it, never on the message."""

    BAD_REQUEST = auto()
    UNAUTHORIZED = auto()
    PRO_REQUIRED = auto()
    NOT_FOUND = auto()
    METHOD_NOT_ALLOWED = auto()
    PLAN_IN_PROGRESS = auto()
    BODY_TOO_LARGE = auto()
    UNSUPPORTED_MEDIA_TYPE = auto()
    INVALID_REQUEST = auto()
    IDEMPOTENCY_KEY_REUSED = auto()
    INVALID_RECEIPT = auto()
    FREE_LIMIT_REACHED = auto()
    DAILY_LIMIT_REACHED = auto()
    MONTHLY_LIMIT_REACHED = auto()
    IP_LIMIT_REACHED = auto()
    INTERNAL_ERROR = auto()
    UNUSABLE_DRAFT = auto()
    PROVIDER_UNAVAILABLE = auto()
    BUDGET_EXHAUSTED = auto()
    SERVER_BUSY = auto()
    STORE_UNAVAILABLE = auto()
    DATABASE_UNAVAILABLE = auto()


STATUS_BY_CODE = {
    ErrorCode.BAD_REQUEST: 400,
    ErrorCode.UNAUTHORIZED: 401,
    ErrorCode.PRO_REQUIRED: 402,
    ErrorCode.NOT_FOUND: 404,
    ErrorCode.METHOD_NOT_ALLOWED: 405,
    ErrorCode.PLAN_IN_PROGRESS: 409,
    ErrorCode.BODY_TOO_LARGE: 413,
    ErrorCode.UNSUPPORTED_MEDIA_TYPE: 415,
    ErrorCode.INVALID_REQUEST: 422,
    ErrorCode.IDEMPOTENCY_KEY_REUSED: 422,
    ErrorCode.INVALID_RECEIPT: 422,
    ErrorCode.FREE_LIMIT_REACHED: 429,
    ErrorCode.DAILY_LIMIT_REACHED: 429,
    ErrorCode.MONTHLY_LIMIT_REACHED: 429,
    ErrorCode.IP_LIMIT_REACHED: 429,
    ErrorCode.INTERNAL_ERROR: 500,
    ErrorCode.UNUSABLE_DRAFT: 502,
    ErrorCode.PROVIDER_UNAVAILABLE: 503,
    ErrorCode.BUDGET_EXHAUSTED: 503,
    ErrorCode.SERVER_BUSY: 503,
    ErrorCode.STORE_UNAVAILABLE: 503,
    ErrorCode.DATABASE_UNAVAILABLE: 503,
}


class ErrorBody(ApiModel):
    """The body of every error response."""

    code: ErrorCode
    message: str
    """Technical detail for developers, not for display."""


class ApiError(Exception):
    """An expected refusal, answered with the HTTP status of `code`."""

    def __init__(self, code: ErrorCode, message: str, retry_after_sec: int | None = None) -> None:
        super().__init__(message)
        self.code = code
        self.retry_after_sec = retry_after_sec
