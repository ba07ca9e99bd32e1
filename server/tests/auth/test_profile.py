import pytest

from tests.accounts import get_error, sign_in
from tests.factories import PASSWORD, TODAY, create_shop, create_user, get_auth_headers, get_bearer_headers

NEW_PASSWORD = "a new password"


def change_password(client, tokens, current_password=PASSWORD, new_password=NEW_PASSWORD):
    body = {"current_password": current_password, "new_password": new_password}
    return client.post("/me/password", json=body, headers=get_bearer_headers(tokens["access_token"]))


def test_profile_lists_allowed_active_shops_by_name(client, company):
    create_shop(company, "1", name="Not allowed")
    allowed_shops = [
        create_shop(company, "2", name="Verona"),
        create_shop(company, "3", name="ancona"),
        create_shop(company, "4", name="Archived", archived_on=TODAY),
    ]
    user = create_user(company, allowed_pos=[shop.id for shop in allowed_shops])

    shops = client.get("/me", headers=get_auth_headers(user)).json["shops"]

    assert [shop["name"] for shop in shops] == ["ancona", "Verona"]


def test_profile_reports_an_inactive_licence(client, session, company, headers):
    company.licence_expires = None
    session.commit()

    assert client.get("/me", headers=headers).json["company"]["licence_active"] is False


def test_language_is_stored(client, headers):
    client.patch("/me", json={"language": "it"}, headers=headers)

    assert client.get("/me", headers=headers).json["language"] == "it"


def test_user_cannot_change_own_role(client, headers):
    assert client.patch("/me", json={"language": "it", "role": "admin"}, headers=headers).status_code == 400


def test_password_change_replaces_the_password(client, user, tokens):
    change_password(client, tokens)

    assert [sign_in(client, user.email, password).status_code for password in (PASSWORD, NEW_PASSWORD)] == [401, 200]


def test_password_change_replaces_the_tokens(client, tokens):
    new_tokens = change_password(client, tokens).json

    assert client.get("/me", headers=get_bearer_headers(tokens["access_token"])).status_code == 401
    assert client.get("/me", headers=get_bearer_headers(new_tokens["access_token"])).status_code == 200


def test_password_change_needs_the_current_password(client, tokens):
    assert get_error(change_password(client, tokens, current_password="wrong")) == (400, "WRONG_PASSWORD")


def test_password_change_works_after_the_licence_expires(client, session, company, tokens):
    company.licence_expires = None
    session.commit()

    assert change_password(client, tokens).status_code == 200


@pytest.mark.parametrize("new_password", ["7 chars", "x" * 73, "é" * 37, "with\0nul byte"])
def test_invalid_new_password_is_rejected(client, tokens, new_password):
    assert get_error(change_password(client, tokens, new_password=new_password)) == (400, "INVALID_INPUT")


@pytest.mark.parametrize("new_password", ["8 chars!", "é" * 36, " spaces kept "])
def test_valid_new_password_signs_in(client, user, tokens, new_password):
    change_password(client, tokens, new_password=new_password)

    assert sign_in(client, user.email, new_password).status_code == 200
