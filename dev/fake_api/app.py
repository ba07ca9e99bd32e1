"""A stand-in for the API that needs no database: it serves one fixture per route and simulates faults."""

import socket
import time
from dataclasses import dataclass
from enum import StrEnum
from functools import partial
from typing import Any

from flask import Flask, request
from flask.typing import ResponseReturnValue
from flask_cors import CORS
from flask_socketio import SocketIO

from dev.fake_api.routes import Route, list_routes

LICENSED_PATH_PREFIXES = ("/auth/login", "/home", "/stats/")
PAST_LICENCE_DATE = "2026-10-31"


class Fault(StrEnum):
    none = "none"
    unauthorized = "401"
    forbidden = "403"
    licence_expired = "LICENCE_EXPIRED"
    network = "network"


@dataclass
class Simulation:
    fault: Fault = Fault.none
    delay_seconds: float = 0


def create_app() -> Flask:
    app = Flask(__name__)
    CORS(app)
    # Accepts the app's live connection and sends no events.
    SocketIO(app, cors_allowed_origins="*")
    simulation = Simulation()

    @app.put("/simulation")
    def set_simulation() -> ResponseReturnValue:
        try:
            fault, delay_seconds = Fault(request.form.get("fault", "none")), float(request.form.get("delay_seconds", 0))
        except ValueError:
            return create_error(400, "INVALID_INPUT", f"fault is one of {', '.join(Fault)}; delay_seconds is a number.")
        simulation.fault, simulation.delay_seconds = fault, max(0, delay_seconds)
        return "", 204

    for route in list_routes():
        rule = route.path.replace("{", "<").replace("}", ">")
        app.add_url_rule(rule, route.name, partial(serve_route, route, simulation), methods=[route.method])
    return app


def create_error(status_code: int, code: str, message: str = "Simulated by the fake API.") -> ResponseReturnValue:
    return {"code": code, "message": message, "details": None}, status_code


def serve_route(route: Route, simulation: Simulation, **path_parameters: str) -> ResponseReturnValue:
    time.sleep(simulation.delay_seconds)
    match simulation.fault:
        case Fault.network:
            request.environ["werkzeug.socket"].shutdown(socket.SHUT_RDWR)
            return "", 503
        case Fault.unauthorized:
            return create_error(401, "UNAUTHORIZED")
        case Fault.forbidden if not route.path.startswith(("/auth/", "/me")):
            return create_error(403, "FORBIDDEN")
        case Fault.licence_expired if route.path.startswith(LICENSED_PATH_PREFIXES):
            return create_error(403, "LICENCE_EXPIRED")
        case Fault.licence_expired if route.path == "/me":
            profile: dict[str, Any] = route.load_fixture()
            profile["company"].update(licence_expires=PAST_LICENCE_DATE, licence_active=False)
            return profile
    return route.load_fixture() if route.response_schema else "", route.status_code
