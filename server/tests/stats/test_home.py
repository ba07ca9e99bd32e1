from datetime import timedelta

from tests.factories import TODAY, create_shop, create_user, get_auth_headers
from tests.stats.facts import LAST_YEAR, build_level_sale, build_sale, get_local_time, store_level_sales, store_sales
from tests.stats.responses import get_column, get_fields, get_revenues, request_figures

YESTERDAY = TODAY - timedelta(days=1)


def test_today_is_compared_with_same_weekday_last_year(shop, get_figures):
    store_sales(shop, build_sale(TODAY, 1000, 700), build_sale(LAST_YEAR, 800))
    today = get_figures("/home")["today"]
    assert get_fields(today["current"], "margin", "margin_percent") == (300, 30)
    assert get_fields(today, "revenue_delta_percent", "date", "previous_date") == (25, "2026-11-19", "2025-11-20")


def test_yesterday_is_compared_with_same_weekday_last_year(shop, get_figures):
    store_sales(shop, build_sale(YESTERDAY, 90), build_sale(YESTERDAY - timedelta(days=364), 100))
    yesterday = get_figures("/home")["yesterday"]
    assert get_fields(yesterday, "revenue_delta_percent", "date", "previous_date") == (-10, "2026-11-18", "2025-11-19")


def test_company_without_shops_has_no_data(get_figures):
    assert get_fields(get_figures("/home"), "has_data", "forecast", "hours", "shops") == (False, None, [], [])


def test_shop_has_no_data_before_first_feed(shop, get_figures):
    assert get_figures("/home")["has_data"] is False


def test_reported_day_without_sales_is_data(shop, get_figures):
    store_sales(shop, cleared_dates=[TODAY])
    assert get_figures("/home")["has_data"] is True


def test_company_total_of_restricted_manager_equals_allowed_shop(client, company, shop, second_shop, get_figures):
    store_sales(shop, build_sale(TODAY, 100, 70), build_sale(LAST_YEAR, 80))
    store_sales(second_shop, build_sale(TODAY, 5000))
    headers = get_auth_headers(create_user(company, allowed_pos=[shop.id]))
    body = request_figures(client, headers, "/home")
    assert get_revenues(body["today"]) == (100, 80)
    assert body == get_figures("/home", pos=shop.id)


def test_curve_is_cumulative_and_ends_at_last_synced_hour(shop, get_figures):
    store_sales(shop, *(build_sale(LAST_YEAR, 10, hour=hour) for hour in (9, 10, 12, 13)))
    store_sales(shop, build_sale(TODAY, 5, hour=9), build_sale(TODAY, 7, hour=10), extracted_at=get_local_time(11, 5))
    hours = get_figures("/home")["hours"]
    assert get_column(hours, "hour") == [9, 10, 11, 12, 13]
    assert get_column(hours, "revenue") == [5, 12, 12, None, None]
    assert get_column(hours, "previous_revenue") == [10, 20, 20, 30, 40]


def test_curve_has_no_revenue_before_first_sync_of_day(shop, get_figures):
    store_sales(shop, build_sale(LAST_YEAR, 10))
    assert get_column(get_figures("/home")["hours"], "revenue") == [None]


def test_shops_are_ranked_with_share_and_same_hour_delta(shop, second_shop, get_figures):
    store_sales(shop, build_sale(TODAY, 25), build_sale(LAST_YEAR, 20), build_sale(LAST_YEAR, 500, hour=18))
    store_sales(second_shop, build_sale(TODAY, 75))
    rows = get_figures("/home")["shops"]
    assert [get_fields(row, "name", "share_percent", "intraday_revenue_delta_percent") for row in rows] == [
        ("Shop B", 75, None),
        ("Shop A", 25, 25),
    ]


def test_shops_are_limited_to_five(company, get_figures):
    for revenue in range(1, 8):
        store_sales(create_shop(company, str(revenue)), build_sale(TODAY, revenue))
    assert get_column(get_figures("/home")["shops"], "revenue") == [7, 6, 5, 4, 3]


def test_single_active_shop_has_no_ranking(company, shop, get_figures):
    create_shop(company, "OLD", archived_on=YESTERDAY)
    store_sales(shop, build_sale(TODAY, 25))
    assert get_figures("/home")["shops"] == []


def test_group_sold_below_cost_needs_attention(shop, get_figures):
    store_level_sales(shop, build_level_sale(TODAY, "FRESH", "FISH", 10, 15))
    assert get_column(get_figures("/home")["attention"], "margin") == [-5]
