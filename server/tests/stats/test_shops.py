from datetime import date

from tests.factories import TODAY, create_shop
from tests.stats.facts import LAST_YEAR, build_sale, store_sales
from tests.stats.responses import get_column, get_fields, get_revenues

PATH = "/stats/shops"


def test_shops_are_ranked_with_shares(shop, second_shop, get_figures):
    store_sales(shop, build_sale(TODAY, 25, 10))
    store_sales(second_shop, build_sale(TODAY, 75, 70))
    rows = get_figures(PATH)["rows"]
    assert [get_fields(row, "code", "revenue_share_percent", "margin_share_percent") for row in rows] == [
        ("B", 75, 25),
        ("A", 25, 75),
    ]


def test_like_for_like_counts_shops_with_sales_in_both_periods(company, shop, second_shop, get_figures):
    store_sales(shop, build_sale(TODAY, 110), build_sale(LAST_YEAR, 100))
    store_sales(second_shop, build_sale(TODAY, 500))
    store_sales(create_shop(company, "C"), build_sale(LAST_YEAR, 40))
    body = get_figures(PATH, mode="day")
    assert get_fields(body["like_for_like"], "shop_count", "revenue_delta_percent") == (1, 10)
    assert get_revenues(body["totals"]) == (610, 140)


def test_like_for_like_is_null_in_first_year(shop, get_figures):
    store_sales(shop, build_sale(TODAY, 110))
    assert get_figures(PATH)["like_for_like"] is None


def test_each_shop_has_same_hour_comparison(shop, second_shop, get_figures):
    store_sales(shop, build_sale(TODAY, 110), build_sale(LAST_YEAR, 100), build_sale(LAST_YEAR, 900, hour=15))
    store_sales(second_shop, build_sale(LAST_YEAR, 40))
    rows = get_figures(PATH, mode="day")["rows"]
    assert [get_revenues(row["intraday_comparison"]) for row in rows] == [(110, 100), (0, 0)]
    assert get_column(rows, "has_reported") == [True, False]


def test_archived_shop_is_listed_only_where_it_has_history(company, shop, get_figures):
    store_sales(create_shop(company, "OLD", archived_on=date(2025, 12, 1)), build_sale(LAST_YEAR, 40))
    create_shop(company, "OLDER", archived_on=date(2020, 1, 1))
    assert get_column(get_figures(PATH, mode="week")["rows"], "code") == ["A", "OLD"]


def test_shop_has_no_share_of_a_negative_total(shop, second_shop, get_figures):
    store_sales(shop, build_sale(TODAY, 25, 10))
    store_sales(second_shop, build_sale(TODAY, 75, 170))
    assert get_column(get_figures(PATH)["rows"], "margin_share_percent") == [None, None]
