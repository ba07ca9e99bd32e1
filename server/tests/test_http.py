import gzip
import json
import logging

import pytest

from tests.accounts import sign_in
from tests.factories import PASSWORD, create_shop, generate_email, get_bearer_headers
from tests.servers import run_api


def test_health_check_needs_no_token(client):
    assert client.get("/health").json == {"status": "ok"}


def test_large_response_is_compressed(client, company, headers):
    for index in range(30):
        create_shop(company, str(index))

    response = client.get("/me", headers=headers | {"Accept-Encoding": "gzip"})

    assert len(json.loads(gzip.decompress(response.data))["shops"]) == 30


def test_request_id_of_the_proxy_is_kept(client):
    assert client.get("/health", headers={"X-Request-Id": "abc-123"}).headers["X-Request-Id"] == "abc-123"


@pytest.mark.parametrize("request_id", ["", "a b", "x" * 65])
def test_invalid_request_id_is_replaced(client, request_id):
    assert len(client.get("/health", headers={"X-Request-Id": request_id}).headers["X-Request-Id"]) == 16


def test_log_holds_no_secrets(client, admin, caplog):
    caplog.set_level(logging.INFO)

    tokens = sign_in(client, admin.email).json
    client.get("/me?code=query-secret", headers=get_bearer_headers(tokens["access_token"]))

    assert "POST /auth/login 200" in caplog.text
    assert not any(secret in caplog.text for secret in (PASSWORD, admin.email, "query-secret", *tokens.values()))


def test_path_cannot_forge_a_log_line(client, caplog):
    caplog.set_level(logging.INFO)

    client.get("/a%0Aforged")

    assert "GET /a%0Aforged 404" in caplog.text


def test_other_origins_are_not_allowed_by_default(client):
    assert "Access-Control-Allow-Origin" not in client.get("/health", headers={"Origin": "https://example.com"}).headers


def test_gunicorn_logs_the_request_id(app, environment, capfd):
    with run_api(environment) as api:
        request_id = api.get("/health").headers["X-Request-Id"]

    assert f"[{request_id}] tillsight.requests: GET /health 200" in capfd.readouterr().err


def test_trusted_proxy_supplies_the_client_address(app, environment):
    def request_reset(api, address):
        headers = {"X-Forwarded-For": f"192.0.2.99, {address}"}
        return api.post("/auth/password-resets", json={"email": generate_email()}, headers=headers).status_code

    with run_api(environment | {"TRUSTED_PROXY_COUNT": "1"}) as api:
        assert [request_reset(api, "192.0.2.10") for _ in range(21)] == [204] * 20 + [429]
        assert request_reset(api, "192.0.2.11") == 204


def test_responses_forbid_caching(client, headers):
    assert client.get("/home", headers=headers).headers["Cache-Control"] == "no-store"
