from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest

from tests.accounts import accept_invitation, get_error, invite_user, sign_in
from tests.factories import PASSWORD, get_bearer_headers
from tillsight.secret_codes import hash_code


@pytest.fixture
def invited_user(client, admin_headers):
    return invite_user(client, admin_headers).json


@pytest.fixture
def code(invited_user):
    return invited_user["invitation_code"]


def test_accepting_signs_the_user_in(client, invited_user, code):
    tokens = accept_invitation(client, code).json

    assert client.get("/me", headers=get_bearer_headers(tokens["access_token"])).json["id"] == invited_user["id"]


def test_accepting_sets_the_password(client, invited_user, code):
    accept_invitation(client, code)

    assert sign_in(client, invited_user["email"]).status_code == 200


def test_code_ignores_case_and_separators(client, code):
    assert accept_invitation(client, f" {code.lower().replace('-', ' ')}\n").status_code == 200


def test_ambiguous_letters_are_read_as_digits():
    assert hash_code("oOiI-lL") == hash_code("0011-11")


def test_code_is_single_use(client, code):
    accept_invitation(client, code)

    assert get_error(accept_invitation(client, code)) == (400, "INVALID_CODE")


def test_concurrent_requests_use_a_code_once(app, code):
    with ThreadPoolExecutor(4) as executor:
        responses = executor.map(lambda _: accept_invitation(app.test_client(), code), range(4))

    assert sorted(response.status_code for response in responses) == [200, 400, 400, 400]


def test_code_expires_after_seven_days(client, clock, code):
    clock.now += timedelta(days=7)

    assert get_error(accept_invitation(client, code)) == (400, "INVALID_CODE")


def test_invalid_password_leaves_the_code_usable(client, code):
    assert accept_invitation(client, code, "short").status_code == 400
    assert accept_invitation(client, code).status_code == 200


def test_invitation_code_is_not_a_reset_code(client, code):
    response = client.post("/auth/password-resets/confirm", json={"code": code, "password": PASSWORD})

    assert get_error(response) == (400, "INVALID_CODE")


def test_disabled_user_cannot_accept(client, admin_headers, invited_user, code):
    client.patch(f"/admin/users/{invited_user['id']}", json={"disabled": True}, headers=admin_headers)

    assert get_error(accept_invitation(client, code)) == (403, "USER_DISABLED")


def test_inactive_licence_refuses_the_sign_in_but_keeps_the_password(client, session, company, invited_user, code):
    company.licence_expires = None
    session.commit()

    assert get_error(accept_invitation(client, code)) == (403, "LICENCE_EXPIRED")
    assert get_error(sign_in(client, invited_user["email"])) == (403, "LICENCE_EXPIRED")


def test_resending_replaces_the_code(client, admin_headers, invited_user, code):
    resent = client.post(f"/admin/users/{invited_user['id']}/invitation", headers=admin_headers).json

    assert accept_invitation(client, code).status_code == 400
    assert accept_invitation(client, resent["invitation_code"]).status_code == 200


def test_active_user_cannot_be_invited_again(client, admin_headers, user):
    response = client.post(f"/admin/users/{user.id}/invitation", headers=admin_headers)

    assert get_error(response) == (409, "USER_NOT_INVITED")
