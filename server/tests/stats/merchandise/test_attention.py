from datetime import date, timedelta

import pytest

from tests.factories import NOW, TODAY, create_shop
from tests.stats.facts import build_level_sale, store_level_sales, store_open_days
from tests.stats.merchandise.factories import add_count, add_flyer_sale, create_flyer, get_number, get_numbers

DAY = timedelta(days=1)


@pytest.fixture
def get_items(client, headers):
    return lambda headers=headers: client.get("/home", headers=headers).json["attention"]


@pytest.fixture
def set_last_sync(session, company):
    def set_time(shop, time):
        company.feed_last_sync = NOW
        shop.last_sync = time
        session.commit()

    return set_time


def test_a_company_that_awaits_its_first_sync_has_no_items(get_items, shop):
    assert get_items() == []


def test_an_open_shop_without_a_sync_for_24_hours_is_listed(get_items, set_last_sync, shop, other_shop):
    set_last_sync(shop, NOW - DAY)
    set_last_sync(other_shop, NOW - DAY + timedelta(minutes=1))
    assert [(item["kind"], item["pos_id"]) for item in get_items()] == [("missing_sync", str(shop.id))]


def test_a_shop_that_never_synced_is_listed_once_the_company_has(get_items, set_last_sync, shop):
    set_last_sync(shop, None)
    assert [item["last_sync"] for item in get_items()] == [None]


def test_a_shop_that_is_closed_today_needs_no_sync(get_items, set_last_sync, shop):
    store_open_days(shop, [TODAY.day - 1])
    set_last_sync(shop, NOW - 2 * DAY)
    assert get_items() == []


def test_an_archived_shop_has_no_items(get_items, set_last_sync, company):
    shop = create_shop(company, "C", archived_on=TODAY - DAY)
    add_count(shop, 50, 100, date=TODAY - 2 * DAY)
    set_last_sync(shop, NOW - 2 * DAY)
    assert get_items() == []


def test_a_group_with_a_negative_margin_over_seven_days_is_listed(get_items, shop):
    store_level_sales(
        shop,
        build_level_sale(TODAY - 7 * DAY, "D", "fish", 900, 0),
        build_level_sale(TODAY - 6 * DAY, "D", "fish", 100, 150, level2_name="Fresh fish"),
        build_level_sale(TODAY, "D", "fish", 100, 90),
        build_level_sale(TODAY, "D", "meat", 100, 100),
    )
    (item,) = get_items()
    assert (item["kind"], item["group_name"], get_number(item, "margin")) == (
        "negative_group_margin",
        "Fresh fish",
        -40,
    )
    assert item["period"] == {"from": "2026-11-13", "to": "2026-11-19"}


def test_only_an_active_flyer_with_a_negative_margin_is_listed(get_items, company, shop):
    create_flyer(company, "active")
    create_flyer(company, "profitable")
    create_flyer(company, "ended", end=TODAY - DAY)
    for flyer_id, cost in [("active", 130), ("profitable", 70), ("ended", 130)]:
        add_flyer_sale(shop, 100, cost, flyer_id=flyer_id, date=TODAY - DAY)
    assert [(item["flyer_id"], get_number(item, "margin")) for item in get_items()] == [("active", -30)]


def test_a_shortage_is_listed_above_two_percent(get_items, shop):
    add_count(shop, 980, 1000, group_code="at-limit")
    add_count(shop, 970, 1000, group_code="above", group_name="Spirits")
    (item,) = get_items()
    assert (item["group_name"], item["pos_name"]) == ("Spirits", "Shop A")
    assert get_numbers(item, "shortage_qty", "shortage_percent") == (30, 3)


def test_a_shortage_is_listed_for_thirty_days(get_items, shop):
    add_count(shop, 50, 100, group_code="old", date=TODAY - 30 * DAY)
    add_count(shop, 50, 100, group_code="recent", date=TODAY - 29 * DAY)
    assert [item["group_code"] for item in get_items()] == ["recent"]


def test_a_recount_withdraws_a_shortage(get_items, shop):
    add_count(shop, 50, 100, date=date(2026, 11, 10))
    add_count(shop, 100, 100)
    assert get_items() == []


def test_five_items_are_listed_with_the_worst_of_each_kind_first(get_items, shop):
    store_level_sales(shop, *(build_level_sale(TODAY, "D", str(loss), 0, loss) for loss in range(1, 8)))
    add_count(shop, 50, 100)
    assert [item["group_code"] for item in get_items()] == ["7", "G", "6", "5", "4"]


def test_a_restricted_manager_sees_no_items_of_another_shop(
    get_items, set_last_sync, company, shop, other_shop, restricted_headers
):
    create_flyer(company)
    add_flyer_sale(other_shop, 100, 130)
    add_count(other_shop, 50, 100)
    store_level_sales(other_shop, build_level_sale(TODAY, "D", "G", 100, 150))
    set_last_sync(other_shop, NOW - 2 * DAY)
    set_last_sync(shop, NOW)
    assert (len(get_items()), get_items(restricted_headers)) == (4, [])
