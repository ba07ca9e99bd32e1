"""The API's one error shape: `{code, message, details}`."""

import logging
from http import HTTPStatus
from typing import Any

from apiflask import APIFlask, HTTPError
from flask import request
from sqlalchemy import exc
from sqlalchemy.orm.exc import ObjectDeletedError, StaleDataError

from tillsight.schemas import Schema

logger = logging.getLogger(__name__)

FormattedError = tuple[dict[str, Any], int, Any]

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
    app.before_request(reject_nul_bytes)
    for outage_error in (exc.OperationalError, exc.InterfaceError, exc.TimeoutError):
        app.register_error_handler(outage_error, handle_database_outage)
    for deletion_error in (ObjectDeletedError, StaleDataError):
        app.register_error_handler(deletion_error, handle_concurrent_deletion)


def reject_nul_bytes() -> None:
    """PostgreSQL cannot store or compare NUL. Request bodies are checked by their schemas."""
    if "\0" in request.path or b"%00" in request.query_string or b"\0" in request.query_string:
        raise HTTPError(400, "The URL contains a NUL byte.")


def handle_database_outage(error: Exception) -> FormattedError:
    logger.error("The database is unreachable or timed out: %s", getattr(error, "orig", error))
    return format_error(HTTPError(503, "The database is unreachable or timed out."))


def handle_concurrent_deletion(error: Exception) -> FormattedError:
    return format_error(HTTPError(409, "Another request deleted the record."))


def get_error_code(error: HTTPError) -> str:
    if isinstance(error, ApiError):
        return error.code
    return DEFAULT_ERROR_CODES.get(error.status_code, HTTPStatus(error.status_code).name)


def format_error(error: HTTPError) -> FormattedError:
    body = ErrorResponse(code=get_error_code(error), message=str(error.message), details=error.detail or None)
    return body.model_dump(), error.status_code, error.headers
