from decimal import Decimal

import pytest

from tests.accounts import get_error
from tests.datasets import import_shop_data
from tests.factories import TODAY, create_company, create_shop, create_user, get_auth_headers
from tillsight.companies import shops


@pytest.fixture
def reported_shop(client, company):
    """A shop with a revenue of 100 today."""
    shop = create_shop(company, "R")
    import_shop_data(client, company, shop.code, ["1"])
    return shop


def list_shops(client, admin_headers):
    return client.get("/admin/pos", headers=admin_headers).json["shops"]


def get_today_revenue(client, headers):
    return Decimal(client.get("/home", headers=headers).json["today"]["current"]["revenue"])


def test_created_shop_is_listed(client, admin_headers):
    shop = client.post("/admin/pos", json={"code": " 007 ", "name": "Centro"}, headers=admin_headers).json

    assert (shop["code"], shop["name"], shop["has_statistics"]) == ("007", "Centro", False)
    assert list_shops(client, admin_headers) == [shop]


@pytest.mark.parametrize(("method", "path"), [("POST", ""), ("PATCH", "/{}"), ("DELETE", "/{}")])
def test_change_of_a_shop_notifies_the_apps(client, admin_headers, company, shop, monkeypatch, method, path):
    notified_company_ids = []
    monkeypatch.setattr(shops, "notify_feed_updated", notified_company_ids.append)

    body = {"code": "B", "name": "Centro"}
    client.open(f"/admin/pos{path.format(shop.id)}", method=method, json=body, headers=admin_headers)

    assert notified_company_ids == [company.id]


def test_taken_code_is_a_conflict(client, admin_headers, shop):
    response = client.post("/admin/pos", json={"code": shop.code, "name": "Centro"}, headers=admin_headers)

    assert get_error(response) == (409, "POS_CODE_TAKEN")


@pytest.mark.parametrize("code", ["Forli\u0300 2", "Forl\u00ec\u00a02", "Forl\u00ec 2\u200b"], ids=ascii)
def test_code_that_looks_like_a_taken_one_is_a_conflict(client, admin_headers, company, code):
    create_shop(company, "Forl\u00ec 2")

    response = client.post("/admin/pos", json={"code": code, "name": "Centro"}, headers=admin_headers)

    assert get_error(response) == (409, "POS_CODE_TAKEN")


def test_invisible_code_is_rejected(client, admin_headers):
    response = client.post("/admin/pos", json={"code": "\u200b", "name": "Centro"}, headers=admin_headers)

    assert get_error(response) == (400, "INVALID_INPUT")


def test_change_to_a_taken_code_is_a_conflict(client, admin_headers, company, shop):
    path = f"/admin/pos/{create_shop(company, 'B').id}"

    assert get_error(client.patch(path, json={"code": shop.code}, headers=admin_headers)) == (409, "POS_CODE_TAKEN")


def test_code_of_another_company_is_free(client, admin_headers):
    create_shop(create_company(), "A")

    assert client.post("/admin/pos", json={"code": "A", "name": "Centro"}, headers=admin_headers).status_code == 201


def test_renaming_keeps_the_code(client, admin_headers, shop):
    renamed = client.patch(f"/admin/pos/{shop.id}", json={"name": "Stazione"}, headers=admin_headers).json

    assert (renamed["code"], renamed["name"]) == ("A", "Stazione")


@pytest.mark.usefixtures("shop", "reported_shop")
def test_list_tells_which_shops_have_statistics(client, admin_headers):
    assert {shop["code"]: shop["has_statistics"] for shop in list_shops(client, admin_headers)} == {
        "A": False,
        "R": True,
    }


@pytest.mark.usefixtures("reported_shop")
def test_shop_without_statistics_is_deleted(client, admin_headers, shop):
    assert client.delete(f"/admin/pos/{shop.id}", headers=admin_headers).json == {"archived": False}
    assert [shop["code"] for shop in list_shops(client, admin_headers)] == ["R"]


def test_shop_with_statistics_is_archived(client, admin_headers, reported_shop):
    assert client.delete(f"/admin/pos/{reported_shop.id}", headers=admin_headers).json == {"archived": True}
    assert list_shops(client, admin_headers)[0]["archived_on"] == TODAY.isoformat()


def test_archived_shop_leaves_the_selector_but_stays_in_the_total(client, admin_headers, reported_shop):
    client.delete(f"/admin/pos/{reported_shop.id}", headers=admin_headers)

    assert client.get("/me", headers=admin_headers).json["shops"] == []
    assert get_today_revenue(client, admin_headers) == 100


def test_restored_shop_returns_to_the_selector(client, admin_headers, company):
    shop = create_shop(company, "A", archived_on=TODAY)

    client.patch(f"/admin/pos/{shop.id}", json={"archived": False}, headers=admin_headers)

    assert [shop["code"] for shop in client.get("/me", headers=admin_headers).json["shops"]] == ["A"]


def test_archived_shop_is_not_in_the_total_of_a_manager_of_all_active_shops(
    client, admin_headers, company, shop, reported_shop
):
    import_shop_data(client, company, shop.code, ["1", "2"])
    manager_headers = get_auth_headers(create_user(company, allowed_pos=[shop.id]))

    client.delete(f"/admin/pos/{reported_shop.id}", headers=admin_headers)

    assert get_today_revenue(client, manager_headers) == 200


def test_deleting_the_only_shop_of_a_manager_opens_no_other_shop(client, admin_headers, company, shop, reported_shop):
    manager_headers = get_auth_headers(create_user(company, allowed_pos=[shop.id]))

    client.delete(f"/admin/pos/{shop.id}", headers=admin_headers)

    assert get_today_revenue(client, manager_headers) == 0
    assert client.get(f"/home?pos={reported_shop.id}", headers=manager_headers).status_code == 403


def test_deleted_shop_leaves_a_longer_shop_list(client, admin_headers, company, shop):
    other_shop = create_shop(company, "B")
    manager = create_user(company, allowed_pos=[shop.id, other_shop.id])

    client.delete(f"/admin/pos/{shop.id}", headers=admin_headers)

    assert manager.allowed_pos == [other_shop.id]
