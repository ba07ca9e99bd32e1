"""The app's routes as server/openapi.json lists them, each with the file of its fixture."""

import json
from dataclasses import dataclass
from functools import cache
from pathlib import Path
from typing import Any

FIXTURES_DIRECTORY = Path(__file__).resolve().parent / "fixtures"
SPEC_PATH = Path(__file__).resolve().parents[2] / "server" / "openapi.json"
# Only the store management system and monitoring call these.
EXCLUDED_PATH_PREFIXES = ("/feed/", "/health")


@dataclass(frozen=True)
class Route:
    method: str
    path: str
    status_code: int
    # None for a response without a body.
    response_schema: dict[str, Any] | None

    @property
    def name(self) -> str:
        """`stats-flyers-id` for GET /stats/flyers/{flyer_id}; `auth-login.post` for POST /auth/login."""
        segments = ("id" if segment.startswith("{") else segment for segment in self.path.strip("/").split("/"))
        return "-".join(segments) + ("" if self.method == "GET" else f".{self.method.lower()}")

    @property
    def fixture_path(self) -> Path:
        return FIXTURES_DIRECTORY / f"{self.name}.json"

    def load_fixture(self) -> Any:
        return json.loads(self.fixture_path.read_bytes())


@cache
def load_spec() -> Any:
    return json.loads(SPEC_PATH.read_bytes())


def list_routes() -> list[Route]:
    return [
        Route(method.upper(), path, int(status), response.get("content", {}).get("application/json", {}).get("schema"))
        for path, operations in load_spec()["paths"].items()
        if not path.startswith(EXCLUDED_PATH_PREFIXES)
        for method, operation in operations.items()
        for status, response in operation["responses"].items()
        if status.startswith("2")
    ]
