"""A response is the same whether or not shops outside its scope have data."""

from datetime import date

import pytest

from tests.factories import TODAY, create_company, create_shop
from tests.stats.merchandise.factories import (
    NOVEMBER,
    add_count,
    add_flyer_sale,
    add_guarantee,
    add_stock,
    create_flyer,
)

PATHS = ["flyers", "flyers/F", "stock", "inventory", "guarantees"]


def add_merchandise(shop, day, code, name):
    group = {"group_code": code, "group_name": name}
    add_flyer_sale(shop, 10, date=day, **group)
    add_stock(shop, day.replace(day=1), 10, brand_code=code, brand_name=name, sold_value=5, **group)
    add_count(shop, 9, 10, date=day, **group)
    add_guarantee(shop, 10, date=day, operator_code=code, operator_name=name)


def add_foreign_merchandise(shop):
    add_merchandise(shop, TODAY, "shared", "Foreign name")
    add_merchandise(shop, date(2026, 10, 5), "foreign", "Foreign code")


@pytest.fixture(autouse=True)
def own_merchandise(company, shop):
    create_flyer(company)
    add_merchandise(shop, NOVEMBER, "shared", "Own name")


@pytest.mark.parametrize("path", PATHS)
def test_a_restricted_manager_sees_nothing_of_another_shop(get_stats, other_shop, restricted_headers, path):
    expected = get_stats(path, restricted_headers, mode="year")
    add_foreign_merchandise(other_shop)
    assert get_stats(path, restricted_headers, mode="year") == expected


@pytest.mark.parametrize("path", PATHS)
def test_a_company_sees_nothing_of_another_company(get_stats, path):
    expected = get_stats(path, mode="year")
    other_company = create_company()
    create_flyer(other_company)
    create_flyer(other_company, "foreign")
    add_foreign_merchandise(create_shop(other_company, "A"))
    assert get_stats(path, mode="year") == expected


@pytest.mark.parametrize("path", PATHS)
def test_a_shop_outside_the_scope_is_forbidden(client, other_shop, restricted_headers, path):
    assert client.get(f"/stats/{path}?pos={other_shop.id}", headers=restricted_headers).status_code == 403
