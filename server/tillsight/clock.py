"""The current time, from the clock passed to `create_app`."""

from collections.abc import Callable
from datetime import UTC, datetime

from flask import Flask, current_app

Clock = Callable[[], datetime]


def get_system_time() -> datetime:
    return datetime.now(UTC)


def init_app(app: Flask, get_time: Clock) -> None:
    app.extensions["clock"] = get_time


def get_now() -> datetime:
    get_time: Clock = current_app.extensions["clock"]
    return get_time()
