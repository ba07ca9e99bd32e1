"""Logging with a request id. Headers, query strings and bodies are never logged."""

import logging
import re
import secrets
import time
from urllib.parse import quote

from flask import Flask, Response, g, has_request_context, request

logger = logging.getLogger("tillsight.requests")

LOG_FORMAT = "%(asctime)s %(levelname)s [%(request_id)s] %(name)s: %(message)s"
REQUEST_ID_PATTERN = re.compile(r"[A-Za-z0-9-]{1,64}")


def init_app(app: Flask) -> None:
    app.before_request(start_request)
    app.after_request(log_response)


def add_request_id(record: logging.LogRecord) -> bool:
    record.request_id = g.get("request_id", "-") if has_request_context() else "-"
    return True


def configure_logging() -> None:
    """Write all records from level INFO to standard error."""
    handler = logging.StreamHandler()
    handler.addFilter(add_request_id)
    logging.basicConfig(level=logging.INFO, format=LOG_FORMAT, handlers=[handler])


def start_request() -> None:
    proxy_request_id = request.headers.get("X-Request-Id", "")
    g.request_id = proxy_request_id if REQUEST_ID_PATTERN.fullmatch(proxy_request_id) else secrets.token_hex(8)
    g.start_time = time.perf_counter()


def log_response(response: Response) -> Response:
    response.headers["X-Request-Id"] = g.request_id
    duration_ms = (time.perf_counter() - g.start_time) * 1000
    logger.info("%s %s %d %.1f ms", request.method, quote(request.path), response.status_code, duration_ms)
    return response
