"""Every route refuses the wrong caller, and none reveals another company or a shop outside the user's list."""

import re
from datetime import timedelta
from uuid import uuid4

import pytest

from tests.accounts import get_error
from tests.datasets import FLYER_ID, create_feed_client, import_shop_data
from tests.factories import create_active_user, create_company, create_shop, create_user, get_auth_headers
from tests.routes import OPERATIONS, fill_path

PUBLIC_PATHS = {
    "/auth/invitations/accept",
    "/auth/login",
    "/auth/password-resets",
    "/auth/password-resets/confirm",
    "/health",
}
PROTECTED_ROUTES = [(method, path) for method, path in OPERATIONS if path not in PUBLIC_PATHS]
USER_ROUTES = [(method, path) for method, path in OPERATIONS if not path.startswith(("/auth", "/feed", "/health"))]
ADMIN_ROUTES = [(method, path) for method, path in OPERATIONS if path.startswith("/admin")]
STATISTICS_PATHS = [path for _, path in OPERATIONS if path.startswith(("/home", "/stats"))]

QUERIES = [
    {},
    *({"mode": mode} for mode in ("day", "rolling_week", "month", "year")),
    {"from": "2026-01-15", "to": "2026-11-18"},
    {"mode": "year", "level1": "department", "level2": "group"},
    {"mode": "year", "level1": "pos", "level2": "group"},
    {"mode": "year", "level1": "group", "level2": "pos"},
    *({name: code} for name in ("group", "brand") for code in ("COMMON", "HIDDEN")),
]


def get_parameter_names(path):
    return {parameter["name"] for parameter in OPERATIONS["GET", path].get("parameters", [])}


def read_statistics(client, headers, shop):
    """Return the response of every statistic to every query that it has the parameters for."""
    queries = [*QUERIES, {"pos": shop.id}, {"pos": shop.id, "desk": "COMMON"}, {"pos": shop.id, "desk": "HIDDEN"}]
    responses = {}
    for path in STATISTICS_PATHS:
        for query in queries:
            if query.keys() <= get_parameter_names(path):
                response = client.get(fill_path(path, FLYER_ID), query_string=query, headers=headers)
                assert response.status_code == 200, (path, query, response.json)
                responses[path, str(query)] = response.json
    return responses


def test_openapi_document_lists_every_route(app):
    routes = {
        (method, re.sub(r"<(?:\w+:)?(\w+)>", r"{\1}", rule.rule))
        for rule in app.url_map.iter_rules()
        for method in rule.methods - {"HEAD", "OPTIONS"}
        if rule.endpoint != "static"
    }

    assert routes == OPERATIONS.keys()


@pytest.mark.parametrize(("method", "path"), PROTECTED_ROUTES)
def test_route_needs_a_token(client, method, path):
    assert get_error(client.open(fill_path(path), method=method)) == (401, "UNAUTHORIZED")


@pytest.mark.parametrize(("method", "path"), USER_ROUTES)
def test_feed_key_is_not_an_access_token(client, company, method, path):
    headers = create_feed_client(client, company).headers

    assert client.open(fill_path(path), method=method, headers=headers).status_code == 401


@pytest.mark.parametrize(("method", "path"), USER_ROUTES)
def test_route_refuses_a_disabled_user(client, session, admin, admin_headers, method, path):
    admin.disabled = True
    session.commit()

    assert get_error(client.open(fill_path(path), method=method, headers=admin_headers)) == (403, "USER_DISABLED")


@pytest.mark.parametrize(("method", "path"), ADMIN_ROUTES)
def test_admin_route_refuses_a_manager(client, headers, method, path):
    assert get_error(client.open(fill_path(path), method=method, headers=headers)) == (403, "FORBIDDEN")


@pytest.mark.parametrize(("method", "path"), [route for route in ADMIN_ROUTES if "{" in route[1]])
def test_admin_cannot_reach_the_records_of_another_company(client, admin_headers, method, path):
    other_company = create_company()
    record = create_shop(other_company, "A") if "{pos_id}" in path else create_user(other_company)

    response = client.open(fill_path(path, record.id), method=method, json={}, headers=admin_headers)

    assert get_error(response) == (404, "NOT_FOUND")


def test_feed_key_cannot_read_the_import_of_another_company(client, company, shop):
    import_id = import_shop_data(client, company, shop.code, ["COMMON"])["id"]

    assert create_feed_client(client, create_company()).get_import(import_id)["code"] == "NOT_FOUND"


@pytest.mark.parametrize("path", STATISTICS_PATHS)
def test_statistic_needs_an_active_licence(client, session, company, headers, path):
    company.licence_expires = None
    session.commit()

    assert get_error(client.get(fill_path(path), headers=headers)) == (403, "LICENCE_EXPIRED")


@pytest.mark.parametrize("path", [path for path in STATISTICS_PATHS if "pos" in get_parameter_names(path)])
def test_statistic_refuses_a_shop_outside_the_scope(client, company, shop, path):
    headers = get_auth_headers(create_user(company, allowed_pos=[shop.id]))

    for pos_id in (create_shop(company, "B").id, create_shop(create_company(), "A").id, uuid4()):
        response = client.get(fill_path(path), query_string={"pos": pos_id}, headers=headers)

        assert get_error(response) == (403, "FORBIDDEN")


def test_data_of_another_company_changes_no_response(client, clock, company, shop, admin_headers):
    def read_responses():
        paths = ["/me", *(path for method, path in ADMIN_ROUTES if method == "GET")]
        account_responses = {path: client.get(path, headers=admin_headers).json for path in paths}
        return account_responses | read_statistics(client, admin_headers, shop)

    import_shop_data(client, company, shop.code, ["COMMON"])
    clock.now += timedelta(hours=1)
    expected_responses = read_responses()

    other_company = create_company()
    create_shop(other_company, shop.code)
    create_active_user(other_company)
    import_shop_data(client, other_company, shop.code, ["COMMON", "HIDDEN"], name_prefix="Hidden", closed_day=2)

    assert read_responses() == expected_responses


def test_data_of_another_shop_changes_no_response(client, clock, company, shop):
    headers = get_auth_headers(create_user(company, allowed_pos=[shop.id]))
    import_shop_data(client, company, shop.code, ["COMMON"])
    clock.now += timedelta(hours=1)
    expected_responses = read_statistics(client, headers, shop)

    create_shop(company, "NEVER_SYNCED")
    import_shop_data(client, company, create_shop(company, "B").code, ["COMMON", "HIDDEN"], closed_day=2)

    assert read_statistics(client, headers, shop) == expected_responses


def test_data_of_an_allowed_shop_changes_every_statistic(client, company, shop, headers):
    """Shows that the two tests above import data that each statistic reads."""
    import_shop_data(client, company, shop.code, ["COMMON"])
    create_shop(company, "B")
    responses_before = read_statistics(client, headers, shop)

    import_shop_data(client, company, "B", ["COMMON", "HIDDEN"])
    responses_after = read_statistics(client, headers, shop)

    assert [path for path in STATISTICS_PATHS if responses_before[path, "{}"] == responses_after[path, "{}"]] == []


def test_manager_of_a_deleted_shop_sees_no_other_shop(client, company, shop, admin_headers):
    headers = get_auth_headers(create_user(company, allowed_pos=[shop.id]))
    import_shop_data(client, company, create_shop(company, "HIDDEN").code, ["HIDDEN"])

    client.delete(f"/admin/pos/{shop.id}", headers=admin_headers)

    for path in ("/me", *STATISTICS_PATHS):
        response = client.get(fill_path(path, FLYER_ID), headers=headers)
        assert response.status_code == 200, path
        assert not re.search(r'HIDDEN|"revenue":"[1-9]', response.text), path
