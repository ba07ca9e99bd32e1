"""Guards that every statistics route shares. The routes are read from the application, so none is left out."""

from datetime import timedelta
from uuid import uuid4

import pytest

from tests.factories import TODAY, create_company, create_shop, create_user, get_auth_headers
from tests.stats.facts import LAST_YEAR, build_level_sale, build_sale, store_level_sales, store_sales
from tests.stats.responses import get_revenues, request_figures

PERIOD_PATHS = ["/stats/profitability", "/stats/levels", "/stats/shops", "/stats/cash-desks", "/stats/sales"]


@pytest.fixture
def paths(app):
    rules = [rule for rule in app.url_map.iter_rules() if rule.rule.startswith(("/home", "/stats/"))]
    paths = [rule.rule for rule in rules if not rule.arguments]
    assert set(paths) > set(PERIOD_PATHS)
    return paths


def get_errors(client, headers, paths, **query):
    responses = [client.get(path, query_string=query, headers=headers) for path in paths]
    return {(response.status_code, response.json.get("code")) for response in responses}


def store_facts(shop, revenue):
    store_sales(shop, build_sale(TODAY, revenue), build_sale(LAST_YEAR, revenue))
    store_level_sales(shop, build_level_sale(TODAY, "D", f"G{revenue}", revenue, 2 * revenue))


def test_token_is_required(client, paths):
    assert get_errors(client, {}, paths) == {(401, "UNAUTHORIZED")}


@pytest.mark.parametrize("licence_expires", [TODAY - timedelta(days=1), None])
def test_licence_is_required(client, paths, licence_expires):
    headers = get_auth_headers(create_user(create_company(licence_expires=licence_expires)))
    assert get_errors(client, headers, paths) == {(403, "LICENCE_EXPIRED")}


def test_shop_outside_scope_is_refused(client, paths, company, shop, second_shop):
    headers = get_auth_headers(create_user(company, allowed_pos=[shop.id]))
    shop_paths = [path for path in paths if path != "/stats/shops"]
    for pos_id in (second_shop.id, create_shop(create_company(), "A").id, uuid4()):
        assert get_errors(client, headers, shop_paths, pos=str(pos_id)) == {(403, "FORBIDDEN")}


def test_other_shop_changes_no_response(client, paths, company, shop, second_shop):
    headers = get_auth_headers(create_user(company, allowed_pos=[shop.id]))
    store_facts(shop, 10)
    expected = [request_figures(client, headers, path) for path in paths]
    store_facts(second_shop, 500)
    assert [request_figures(client, headers, path) for path in paths] == expected


def test_other_company_changes_no_response(paths, shop, get_figures):
    store_facts(shop, 10)
    expected = [get_figures(path) for path in paths]
    store_facts(create_shop(create_company(), "A", id=shop.id), 500)
    assert [get_figures(path) for path in paths] == expected


def test_archived_shop_counts_only_for_users_allowed_to_read_it(client, company, shop, get_figures):
    store_facts(shop, 10)
    store_facts(create_shop(company, "OLD", archived_on=TODAY), 500)
    headers = get_auth_headers(create_user(company, allowed_pos=[shop.id]))
    assert get_revenues(request_figures(client, headers, "/stats/profitability", mode="day")["totals"]) == (10, 10)
    assert get_revenues(get_figures("/stats/profitability", mode="day")["totals"]) == (510, 510)


@pytest.mark.parametrize(
    ("query", "code"),
    [
        ({"to": "2026-11-20"}, "PERIOD_IN_FUTURE"),
        ({"from": "2025-11-18", "to": "2026-11-19"}, "PERIOD_TOO_LONG"),
        ({"from": "2026-11-02", "to": "2026-11-01"}, "INVALID_PERIOD"),
        ({"mode": "decade"}, "INVALID_INPUT"),
        ({"to": "0001-01-01"}, "INVALID_INPUT"),
        ({"to": "2026-02-30"}, "INVALID_INPUT"),
    ],
)
def test_invalid_period_is_rejected(client, headers, query, code):
    assert get_errors(client, headers, PERIOD_PATHS, **query) == {(400, code)}
