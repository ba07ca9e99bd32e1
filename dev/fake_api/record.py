"""Records the fixtures from the demo company. It changes that company, so it runs on a temporary database."""

import json
import re
from typing import Any

from flask import Flask

from dev.backend.app import create_app
from dev.demo.accounts import EMAILS, PASSWORD
from dev.fake_api.routes import FIXTURES_DIRECTORY, list_routes

PLACEHOLDER_SECRETS = {
    "access_token": "fake-access-token",
    "refresh_token": "fake-refresh-token",
    "feed_key": "fake-feed-key",
}


class Recorder:
    def __init__(self, app: Flask) -> None:
        self.client = app.test_client()
        self.routes = {route.name: route for route in list_routes()}
        self.bodies: dict[str, Any] = {}
        self.token = ""

    def record_route(self, name: str, body: object = None, id: str = "", **query: str) -> Any:
        """Request the route called `name`, with `id` as its path parameter, and keep the response body."""
        route = self.routes[name]
        response = self.client.open(
            re.sub(r"\{\w+\}", id, route.path),
            method=route.method,
            json=body,
            query_string=query,
            headers={"Authorization": f"Bearer {self.token}"},
        )
        if response.status_code != route.status_code:
            raise RuntimeError(f"{route.method} {route.path} answered {response.status_code}: {response.text}")
        self.bodies[name] = response.json
        return response.json

    def write_fixtures(self) -> None:
        FIXTURES_DIRECTORY.mkdir(exist_ok=True)
        for name, body in self.bodies.items():
            fixture = {key: PLACEHOLDER_SECRETS.get(key, value) for key, value in body.items()}
            text = json.dumps(fixture, indent=2, ensure_ascii=False)
            self.routes[name].fixture_path.write_bytes(f"{text}\n".encode())


def record_statistics(recorder: Recorder) -> None:
    for name in ("home", "stats-forecast", "stats-stock", "stats-inventory"):
        recorder.record_route(name)
    recorder.record_route("stats-profitability", mode="week")
    recorder.record_route("stats-levels", mode="month", level1="department", level2="group")
    recorder.record_route("stats-cash-desks", mode="day")
    for name in ("stats-sales", "stats-shops", "stats-guarantees"):
        recorder.record_route(name, mode="month")
    flyers = recorder.record_route("stats-flyers", mode="month")
    recorder.record_route("stats-flyers-id", id=flyers["rows"][0]["flyer_id"], mode="month")


def record_administration(recorder: Recorder) -> None:
    for name in ("me", "admin-company", "admin-users", "admin-pos"):
        recorder.record_route(name)
    recorder.record_route("me.patch", {"language": "en"})
    recorder.record_route("admin-company-feed-key.post")

    shop = recorder.record_route("admin-pos.post", {"code": "POR", "name": "Porto"})
    recorder.record_route("admin-pos-id.patch", {"name": "Porto Nuovo"}, id=shop["id"])
    recorder.record_route("admin-pos-id.delete", id=shop["id"])

    user = recorder.record_route("admin-users.post", {"email": "new.manager@example.com", "role": "manager"})
    recorder.record_route("admin-users-id.patch", {"role": "admin"}, id=user["id"])
    invitation = recorder.record_route("admin-users-id-invitation.post", id=user["id"])
    recorder.record_route("auth-invitations-accept.post", {"code": invitation["invitation_code"], "password": PASSWORD})


def record_fixtures() -> None:
    recorder = Recorder(create_app())
    tokens = recorder.record_route("auth-login.post", {"email": EMAILS["admin"], "password": PASSWORD})
    recorder.token = tokens["refresh_token"]
    recorder.token = recorder.record_route("auth-refresh.post")["access_token"]
    record_statistics(recorder)
    record_administration(recorder)
    # Both routes answer with new tokens, as signing in does.
    recorder.bodies["auth-password-resets-confirm.post"] = recorder.bodies["me-password.post"] = tokens
    recorder.write_fixtures()


if __name__ == "__main__":
    record_fixtures()
