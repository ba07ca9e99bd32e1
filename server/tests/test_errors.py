from unittest.mock import Mock

import pytest

from tests.accounts import get_error
from tests.routes import OPERATIONS, fill_path
from tillsight import database
from tillsight.auth import profiles

JSON_ROUTES = [
    (method, fill_path(path))
    for (method, path), operation in OPERATIONS.items()
    if "application/json" in operation.get("requestBody", {}).get("content", {})
]


def test_unknown_route_returns_the_error_shape(client, headers):
    response = client.get("/unknown", headers=headers)

    assert (response.status_code, response.json) == (
        404,
        {"code": "NOT_FOUND", "message": "Not Found", "details": None},
    )


@pytest.mark.parametrize(
    "body",
    [
        pytest.param(b"", id="empty"),
        pytest.param(b'{"email": ', id="truncated"),
        pytest.param(b"[]", id="array"),
        pytest.param(b"NaN", id="nan"),
        pytest.param(b"\xff\xfe", id="not-utf8"),
        pytest.param(b"[" * 50_000, id="deeply-nested"),
        pytest.param(b"9" * 50_000, id="long-number"),
        pytest.param(b'{"email": "\\ud800", "password": "\\ud800", "name": "\\ud800"}', id="lone-surrogate"),
    ],
)
def test_bad_json_is_invalid_input_on_every_route(client, admin_headers, body):
    for method, path in JSON_ROUTES:
        response = client.open(path, method=method, data=body, content_type="application/json", headers=admin_headers)

        assert get_error(response) == (400, "INVALID_INPUT"), path


def test_oversized_body_is_refused_on_every_route(client, admin_headers):
    for method, path in JSON_ROUTES:
        response = client.open(path, method=method, json={"name": "x" * 70_000}, headers=admin_headers)

        assert get_error(response) == (413, "PAYLOAD_TOO_LARGE"), path


@pytest.mark.parametrize("url", ["/stats/stock?brand=a%00", "/stats/flyers/a%00"])
def test_nul_byte_in_the_url_is_invalid_input(client, headers, url):
    assert get_error(client.get(url, headers=headers)) == (400, "INVALID_INPUT")


@pytest.mark.parametrize(
    ("path", "body"),
    [
        ("/auth/login", {"email": "a\0@example.com", "password": "password"}),
        ("/auth/password-resets", {"email": "a\0@example.com"}),
        ("/admin/users", {"email": "a\0@example.com", "role": "manager"}),
        ("/admin/pos", {"code": "a\0", "name": "Name"}),
        ("/admin/pos", {"code": "A", "name": "a\0"}),
    ],
)
def test_nul_byte_in_a_field_is_invalid_input(client, admin_headers, path, body):
    assert get_error(client.post(path, json=body, headers=admin_headers)) == (400, "INVALID_INPUT")


def test_validation_error_names_the_field(client):
    assert list(client.post("/auth/login", json={"password": "secret"}).json["details"]["json"]) == ["email"]


def test_unexpected_exception_reveals_nothing(client, headers, monkeypatch):
    monkeypatch.setattr(profiles, "build_profile", Mock(side_effect=RuntimeError("secret")))

    response = client.get("/me", headers=headers)

    assert response.json == {"code": "INTERNAL_ERROR", "message": "Internal Server Error", "details": None}


def test_slow_statement_is_cancelled(client, shop, admin_headers, session, monkeypatch):
    monkeypatch.setattr(database, "REQUEST_STATEMENT_TIMEOUT", "200ms")
    session.refresh(shop, with_for_update=True)

    response = client.delete(f"/admin/pos/{shop.id}", headers=admin_headers)

    assert get_error(response) == (503, "SERVICE_UNAVAILABLE")
