from datetime import UTC, datetime, timedelta
from unittest.mock import Mock

import bcrypt
import jwt
import pytest
from sqlalchemy import func, select

from tests.accounts import get_error, sign_in
from tests.factories import TODAY, create_user, generate_email, get_bearer_headers
from tillsight.auth import accounts
from tillsight.auth.models import UserSession


def get_profile(client, token):
    return client.get("/me", headers=get_bearer_headers(token))


def refresh_token(client, token):
    return client.post("/auth/refresh", headers=get_bearer_headers(token))


def test_sign_in_returns_a_working_access_token(client, user, tokens):
    assert get_profile(client, tokens["access_token"]).json["email"] == user.email


def test_email_ignores_case_and_surrounding_spaces(client, user):
    assert sign_in(client, f" {user.email.upper()} ").status_code == 200


@pytest.mark.parametrize("password", ["wrong password", "", "é" * 37, "nul\0byte"])
def test_wrong_password_is_rejected(client, user, password):
    assert get_error(sign_in(client, user.email, password)) == (401, "INVALID_CREDENTIALS")


def test_unknown_and_invited_addresses_get_the_answer_to_a_wrong_password(client, company, user):
    responses = [
        sign_in(client, email, "wrong") for email in (user.email, generate_email(), create_user(company).email)
    ]

    assert len({(response.status_code, response.data) for response in responses}) == 1


def test_unknown_address_costs_one_password_hash(client, monkeypatch):
    monkeypatch.setattr(bcrypt, "hashpw", Mock(wraps=bcrypt.hashpw))

    sign_in(client, generate_email())

    assert bcrypt.hashpw.call_count == 1


def test_disabled_user_is_refused(client, session, user):
    user.disabled = True
    session.commit()

    assert get_error(sign_in(client, user.email)) == (403, "USER_DISABLED")


def test_refusal_is_not_revealed_without_the_password(client, session, company, user):
    user.disabled = True
    company.licence_expires = None
    session.commit()

    assert get_error(sign_in(client, user.email, "wrong")) == (401, "INVALID_CREDENTIALS")


@pytest.mark.parametrize("licence_expires", [TODAY - timedelta(days=1), None])
def test_inactive_licence_blocks_sign_in(client, session, company, user, licence_expires):
    company.licence_expires = licence_expires
    session.commit()

    assert get_error(sign_in(client, user.email)) == (403, "LICENCE_EXPIRED")


@pytest.mark.parametrize(("utc_hour", "expected_status"), [(22, 200), (23, 403)])
def test_licence_ends_at_midnight_in_the_company_zone(client, session, clock, company, user, utc_hour, expected_status):
    company.licence_expires = TODAY
    session.commit()
    clock.now = datetime(2026, 11, 19, utc_hour, 30, tzinfo=UTC)

    assert sign_in(client, user.email).status_code == expected_status


def test_password_change_during_verification_fails_the_sign_in(client, session, user, monkeypatch):
    def change_password_and_accept(password, password_hash):
        user.password_hash = "changed"
        user_session.commit()
        return True

    user_session = session()
    monkeypatch.setattr(accounts, "verify_password", change_password_and_accept)

    assert sign_in(client, user.email).status_code == 401


def test_refresh_returns_a_working_access_token(client, tokens):
    access_token = refresh_token(client, tokens["refresh_token"]).json["access_token"]

    assert get_profile(client, access_token).status_code == 200


def test_refresh_works_after_the_licence_expires(client, session, company, tokens):
    company.licence_expires = None
    session.commit()

    assert refresh_token(client, tokens["refresh_token"]).status_code == 200


def test_token_types_are_not_interchangeable(client, tokens):
    assert refresh_token(client, tokens["access_token"]).status_code == 401
    assert get_profile(client, tokens["refresh_token"]).status_code == 401


@pytest.mark.parametrize("token", ["", "garbage", "a.b.c", "è", "key=value"])
def test_malformed_token_is_unauthorized(client, token):
    assert get_error(get_profile(client, token)) == (401, "UNAUTHORIZED")


def test_expired_token_is_unauthorized(app, client, user, monkeypatch):
    monkeypatch.setitem(app.config, "JWT_ACCESS_TOKEN_EXPIRES", timedelta(seconds=-1))

    assert get_profile(client, sign_in(client, user.email).json["access_token"]).status_code == 401


@pytest.mark.parametrize(("key", "algorithm"), [(jwt.Key.from_secret("x" * 32, "HS256"), "HS256"), (None, "none")])
def test_token_without_the_server_signature_is_unauthorized(client, tokens, key, algorithm):
    claims = jwt.decode(tokens["access_token"], options={"verify_signature": False})

    assert get_profile(client, jwt.encode(claims, key, algorithm)).status_code == 401


def test_sign_out_revokes_both_tokens(client, tokens):
    client.post("/auth/logout", headers=get_bearer_headers(tokens["refresh_token"]))

    assert get_profile(client, tokens["access_token"]).status_code == 401
    assert refresh_token(client, tokens["refresh_token"]).status_code == 401


def test_sign_out_leaves_other_devices_signed_in(client, user, tokens):
    other_tokens = sign_in(client, user.email).json

    client.post("/auth/logout", headers=get_bearer_headers(tokens["refresh_token"]))

    assert get_profile(client, other_tokens["access_token"]).status_code == 200


@pytest.mark.usefixtures("tokens")
def test_sign_in_removes_expired_sessions(client, session, clock, user):
    clock.now += timedelta(days=91)

    sign_in(client, user.email)

    assert session.scalar(select(func.count()).where(UserSession.user_id == user.id)) == 1
