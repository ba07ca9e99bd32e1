from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest

from tests.accounts import get_error, invite_user, sign_in
from tests.factories import (
    create_active_user,
    create_company,
    create_shop,
    create_user,
    generate_email,
    get_auth_headers,
)
from tillsight.auth.models import Role

REMOVALS = [("PATCH", {"disabled": True}), ("PATCH", {"role": "manager"}), ("DELETE", None)]


@pytest.fixture
def manager(company, shop):
    return create_active_user(company, allowed_pos=[shop.id])


def update_user(client, admin_headers, user, **changes):
    return client.patch(f"/admin/users/{user.id}", json=changes, headers=admin_headers)


def get_listed_user(client, admin_headers, email):
    return next(
        user for user in client.get("/admin/users", headers=admin_headers).json["users"] if user["email"] == email
    )


def test_list_shows_each_status(client, company, admin, admin_headers):
    emails = [admin.email, create_user(company).email, create_active_user(company, disabled=True).email]

    statuses = [get_listed_user(client, admin_headers, email)["status"] for email in emails]

    assert statuses == ["active", "invited", "disabled"]


@pytest.mark.parametrize(("day_count", "expected_expired"), [(6, False), (7, True)])
def test_list_shows_the_invitation(client, clock, admin_headers, day_count, expected_expired):
    email = invite_user(client, admin_headers).json["email"]
    clock.now += timedelta(days=day_count)

    invitation = get_listed_user(client, admin_headers, email)["invitation"]

    assert invitation == {"expires_at": "2026-11-26T14:40:00Z", "expired": expected_expired, "mail_status": "pending"}


def test_invited_email_is_stored_in_lower_case(client, admin_headers):
    email = generate_email()

    assert invite_user(client, admin_headers, email=email.upper()).json["email"] == email


def test_invitation_defaults_to_the_language_of_the_admin(client, admin_headers):
    client.patch("/me", json={"language": "it"}, headers=admin_headers)

    assert invite_user(client, admin_headers).json["language"] == "it"


def test_taken_email_is_a_conflict(client, admin_headers, manager):
    assert get_error(invite_user(client, admin_headers, email=manager.email.upper())) == (409, "EMAIL_TAKEN")


@pytest.mark.parametrize("email", ["anna", "a@example.com\nBcc: b@example.com", "a@example.com, b@example.com"])
def test_invalid_email_is_rejected(client, admin_headers, email):
    assert get_error(invite_user(client, admin_headers, email=email)) == (400, "INVALID_INPUT")


def test_misspelt_shop_list_is_rejected(client, admin_headers, shop):
    assert invite_user(client, admin_headers, allowed_shops=[str(shop.id)]).status_code == 400


def test_shop_of_another_company_cannot_be_allowed(client, admin_headers):
    other_shop = create_shop(create_company(), "A")

    assert get_error(invite_user(client, admin_headers, allowed_pos=[str(other_shop.id)])) == (400, "UNKNOWN_POS")


def test_promoted_manager_sees_all_shops(client, admin_headers, manager):
    assert update_user(client, admin_headers, manager, role="admin").json["allowed_pos"] == []


def test_null_shop_list_keeps_the_restriction(client, admin_headers, manager, shop):
    assert update_user(client, admin_headers, manager, allowed_pos=None).json["allowed_pos"] == [str(shop.id)]


def test_narrowed_shop_list_applies_to_the_next_request(client, company, admin_headers, manager, shop):
    manager_headers = get_auth_headers(manager)

    update_user(client, admin_headers, manager, allowed_pos=[str(create_shop(company, "B").id)])

    assert get_error(client.get(f"/home?pos={shop.id}", headers=manager_headers)) == (403, "FORBIDDEN")


def test_disabling_applies_to_the_next_request(client, admin_headers, manager):
    manager_headers = get_auth_headers(manager)

    update_user(client, admin_headers, manager, disabled=True)

    assert get_error(client.get("/me", headers=manager_headers)) == (403, "USER_DISABLED")


def test_enabled_user_must_sign_in_again(client, admin_headers, manager):
    manager_headers = get_auth_headers(manager)

    update_user(client, admin_headers, manager, disabled=True)
    update_user(client, admin_headers, manager, disabled=False)

    assert client.get("/me", headers=manager_headers).status_code == 401
    assert sign_in(client, manager.email).status_code == 200


def test_deletion_applies_to_the_next_request(client, admin_headers, manager):
    manager_headers = get_auth_headers(manager)

    assert client.delete(f"/admin/users/{manager.id}", headers=admin_headers).status_code == 204
    assert client.get("/me", headers=manager_headers).status_code == 401


@pytest.mark.parametrize(("method", "body"), REMOVALS)
def test_last_active_admin_cannot_be_removed(client, company, admin, admin_headers, method, body):
    create_user(company, role=Role.admin)
    create_active_user(company, role=Role.admin, disabled=True)

    response = client.open(f"/admin/users/{admin.id}", method=method, json=body, headers=admin_headers)

    assert get_error(response) == (409, "LAST_ADMIN")


@pytest.mark.parametrize(("method", "body"), REMOVALS)
def test_admin_can_leave_while_another_is_active(client, company, admin, admin_headers, method, body):
    create_active_user(company, role=Role.admin)

    response = client.open(f"/admin/users/{admin.id}", method=method, json=body, headers=admin_headers)

    assert response.status_code in (200, 204)


def test_admins_leaving_at_once_keep_one_admin(app, company):
    def demote_admin(path, headers):
        return app.test_client().patch(path, json={"role": "manager"}, headers=headers).status_code

    admins = [create_active_user(company, role=Role.admin) for _ in range(4)]
    headers = [get_auth_headers(admin) for admin in admins]

    with ThreadPoolExecutor(4) as executor:
        status_codes = executor.map(demote_admin, [f"/admin/users/{admin.id}" for admin in admins], headers)

    assert sorted(status_codes) == [200, 200, 200, 409]
