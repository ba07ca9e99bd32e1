"""The API's one error shape: `{code, message, details}`."""

from http import HTTPStatus
from typing import Any

from apiflask import APIFlask, HTTPError

from tillsight.schemas import Schema

DEFAULT_ERROR_CODES = {
    400: "INVALID_INPUT",
    401: "UNAUTHORIZED",
    403: "FORBIDDEN",
    404: "NOT_FOUND",
    409: "CONFLICT",
    413: "PAYLOAD_TOO_LARGE",
    429: "RATE_LIMITED",
    500: "INTERNAL_ERROR",
    503: "SERVICE_UNAVAILABLE",
}


class ErrorResponse(Schema):
    code: str
    message: str
    details: Any = None


class ApiError(HTTPError):
    """An error with a `code` that the app translates. `message` is for developers."""

    def __init__(self, status_code: int, code: str, message: str) -> None:
        super().__init__(status_code, message)
        self.code = code

    def __str__(self) -> str:
        return str(self.message)


def init_app(app: APIFlask) -> None:
    app.config["VALIDATION_ERROR_STATUS_CODE"] = 400
    app.config["VALIDATION_ERROR_SCHEMA"] = ErrorResponse.model_json_schema()
    app.config["HTTP_ERROR_SCHEMA"] = ErrorResponse.model_json_schema()
    app.error_processor(format_error)


def get_error_code(error: HTTPError) -> str:
    if isinstance(error, ApiError):
        return error.code
    return DEFAULT_ERROR_CODES.get(error.status_code, HTTPStatus(error.status_code).name)


def format_error(error: HTTPError) -> tuple[dict[str, Any], int, Any]:
    body = ErrorResponse(code=get_error_code(error), message=str(error.message), details=error.detail or None)
    return body.model_dump(), error.status_code, error.headers
