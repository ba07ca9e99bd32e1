from datetime import date
from decimal import Decimal

from tests.factories import TODAY, create_shop
from tests.stats.merchandise.factories import NOVEMBER, add_stock, get_number, get_numbers, report_partition

JANUARY, FEBRUARY, MARCH = (date(2026, number, 1) for number in (1, 2, 3))
AUGUST, SEPTEMBER, OCTOBER = (date(2026, number, 1) for number in (8, 9, 10))


def find_month(stock, month):
    return next(row for row in stock["months"] if row["month"] == month.isoformat())


def test_the_twelve_months_include_the_current_one(get_stats, shop):
    months = get_stats("stock")["months"]
    assert (len(months), months[0]["month"], months[-1]["month"]) == (12, "2025-12-01", "2026-11-01")
    assert [row["is_current"] for row in months] == [False] * 11 + [True]


def test_a_shop_without_stock_has_no_data(get_stats, shop):
    stock = get_stats("stock")
    assert not stock["has_data"]
    assert get_numbers(stock["totals"], "stock_value", "turnover", "days_of_cover") == (0, None, None)


def test_current_stock_is_each_shops_latest_month(get_stats, shop, other_shop):
    add_stock(shop, JANUARY, 100, stock_qty=10)
    add_stock(shop, MARCH, 80, stock_qty=8)
    add_stock(other_shop, FEBRUARY, 5, stock_qty=1)
    assert get_numbers(get_stats("stock")["totals"], "stock_value", "stock_qty") == (85, 9)


def test_an_unreported_month_carries_stock_forward(get_stats, shop):
    add_stock(shop, JANUARY, 100)
    add_stock(shop, MARCH, 80)
    stock = get_stats("stock")
    rows = [find_month(stock, month) for month in (JANUARY, FEBRUARY, MARCH)]
    assert [(get_number(row, "stock_value"), row["is_carried_forward"]) for row in rows] == [
        (100, False),
        (100, True),
        (80, False),
    ]


def test_purchases_and_sales_are_never_carried_forward(get_stats, shop):
    add_stock(shop, JANUARY, 100, purchased_value=30, sold_value=20)
    assert get_numbers(find_month(get_stats("stock"), FEBRUARY), "purchased_value", "sold_value") == (None, None)


def test_a_month_before_the_first_report_has_no_stock_figure(get_stats, shop):
    add_stock(shop, MARCH, 80)
    assert find_month(get_stats("stock"), FEBRUARY)["stock_value"] is None


def test_stock_from_before_the_window_carries_into_it_with_its_filter_options(get_stats, shop):
    add_stock(shop, date(2025, 6, 1), 70)
    stock = get_stats("stock")
    assert get_number(stock["totals"], "stock_value") == 70
    assert stock["brand_options"] == [{"code": "B", "name": "B"}]


def test_a_month_reported_without_rows_has_zero_stock(get_stats, shop):
    add_stock(shop, OCTOBER, 100)
    report_partition(shop, "stock_months", NOVEMBER)
    assert get_number(get_stats("stock")["totals"], "stock_value") == 0


def test_a_brand_absent_from_the_latest_snapshot_has_zero_stock(get_stats, shop):
    add_stock(shop, FEBRUARY, 100, brand_code="gone")
    add_stock(shop, MARCH, 80, brand_code="kept")
    assert get_number(get_stats("stock", brand="gone")["totals"], "stock_value") == 0


def test_filters_restrict_totals_and_months(get_stats, shop):
    for value, group, brand in [(1, "G1", "B1"), (2, "G1", "B2"), (4, "G2", "B1"), (8, "G2", "B2")]:
        add_stock(shop, NOVEMBER, value, group_code=group, brand_code=brand, sold_value=value)
    for query, expected in [({}, 15), ({"group": "G1"}, 3), ({"brand": "B1"}, 5), ({"group": "G2", "brand": "B1"}, 4)]:
        stock = get_stats("stock", **query)
        assert get_number(stock["totals"], "stock_value") == expected
        assert get_number(stock["months"][-1], "sold_value") == expected


def test_average_stock_uses_each_shops_reported_months(get_stats, shop, other_shop):
    for number in range(1, 12):
        add_stock(shop, date(2026, number, 1), 100)
    for number in range(1, 7):
        add_stock(other_shop, date(2026, number, 1), 100)
    assert get_number(get_stats("stock")["totals"], "average_stock_value") == 200


def test_average_stock_sums_the_shops_without_rounding(get_stats, shop, other_shop):
    for month, value in [(JANUARY, 1), (FEBRUARY, 1), (MARCH, 2)]:
        add_stock(shop, month, value)
        add_stock(other_shop, month, 3 - value)
    assert get_number(get_stats("stock")["totals"], "average_stock_value") == 3


def test_turnover_annualises_the_complete_reported_months(get_stats, shop):
    add_stock(shop, AUGUST, 100, sold_value=40)
    add_stock(shop, OCTOBER, 100, sold_value=60)
    add_stock(shop, NOVEMBER, 100, sold_value=7)
    assert get_number(get_stats("stock")["totals"], "turnover") == 6


def test_turnover_needs_a_complete_month(get_stats, shop):
    add_stock(shop, NOVEMBER, 100, sold_value=7)
    assert get_stats("stock")["totals"]["turnover"] is None


def test_days_of_cover_uses_the_last_three_complete_months(get_stats, shop):
    for month, sold_value in [(MARCH, 9000), (AUGUST, 300), (SEPTEMBER, 300), (OCTOBER, 320), (NOVEMBER, 9000)]:
        add_stock(shop, month, 535, sold_value=sold_value)
    assert get_number(get_stats("stock")["totals"], "days_of_cover") == Decimal("53.5")


def test_days_of_cover_does_not_count_an_unreported_month_as_zero(get_stats, shop):
    add_stock(shop, OCTOBER, 500, sold_value=310)
    assert get_number(get_stats("stock")["totals"], "days_of_cover") == 50


def test_an_archived_shop_keeps_its_history_but_holds_no_stock(get_stats, company):
    add_stock(create_shop(company, "C", archived_on=date(2026, 3, 15)), FEBRUARY, 100, sold_value=20)
    stock = get_stats("stock")
    assert get_numbers(find_month(stock, FEBRUARY), "stock_value", "sold_value") == (100, 20)
    assert find_month(stock, MARCH)["stock_value"] is None
    assert get_number(stock["totals"], "stock_value") == 0


def test_a_shop_holds_stock_on_its_archive_date(get_stats, company):
    add_stock(create_shop(company, "C", archived_on=TODAY), NOVEMBER, 100)
    assert get_number(get_stats("stock")["totals"], "stock_value") == 100


def test_options_show_the_most_recent_name_that_was_sent(get_stats, shop):
    add_stock(shop, JANUARY, 1, group_name="Old")
    add_stock(shop, FEBRUARY, 1, group_name="New")
    add_stock(shop, MARCH, 1)
    assert get_stats("stock")["group_options"] == [{"code": "G", "name": "New"}]


def test_an_archived_shop_counts_in_average_stock_for_its_open_months_only(get_stats, company):
    add_stock(create_shop(company, "C", archived_on=date(2025, 12, 31)), date(2025, 12, 1), 900, avg_stock_value=900)
    assert get_number(get_stats("stock")["totals"], "average_stock_value") == 75


def test_totals_are_missing_when_none_of_the_twelve_months_was_reported(get_stats, shop):
    add_stock(shop, date(2025, 10, 1), 100)
    totals = get_stats("stock")["totals"]
    assert get_numbers(totals, "average_stock_value", "purchased_value", "sold_value") == (None, None, None)
