from datetime import date, timedelta

import pytest

from tests.factories import TODAY
from tests.stats.facts import LAST_YEAR, build_sale, store_sales
from tests.stats.responses import get_column, get_fields

PATH = "/stats/cash-desks"
HEADLINE_FIELDS = ("receipt_count", "invoice_count", "total_revenue", "average_receipt")


def test_invoice_with_receipt_counts_as_receipt(shop, get_figures):
    store_sales(shop, build_sale(TODAY, 30, count=3), build_sale(TODAY, 10, doc_type="invoice_with_receipt"))
    body = get_figures(PATH, mode="day")
    for figures in (body["totals"], *body["desks"]):
        assert get_fields(figures, *HEADLINE_FIELDS, "receipt_with_invoice_count") == (4, 0, 40, 10, 1)
    assert get_column(body["time_slots"], "receipt_count") == [4]


def test_invoice_counts_in_total_but_not_in_average(shop, get_figures):
    store_sales(shop, build_sale(TODAY, 20, count=2), build_sale(TODAY, 100, doc_type="invoice"))
    [desk] = get_figures(PATH, mode="day")["desks"]
    assert get_fields(desk, *HEADLINE_FIELDS, "invoice_revenue") == (2, 1, 120, 10, 100)


def test_average_receipt_is_zero_without_receipts(shop, get_figures):
    store_sales(shop, build_sale(TODAY, 100, doc_type="invoice"), build_sale(LAST_YEAR, 8))
    totals = get_figures(PATH, mode="day")["totals"]
    assert get_fields(totals, "average_receipt", "average_receipt_delta_percent") == (0, -100)


def test_average_receipt_delta_uses_exact_averages(shop, get_figures):
    store_sales(shop, build_sale(TODAY, 2, count=3), build_sale(LAST_YEAR, 1, count=6))
    assert get_figures(PATH, mode="day")["totals"]["average_receipt_delta_percent"] == 300


def test_delivery_notes_are_not_desk_activity(shop, get_figures):
    store_sales(shop, build_sale(TODAY, 100, doc_type="delivery_note"))
    assert get_fields(get_figures(PATH), "desks", "operators", "time_slots", "peak_hour") == ([], [], [], None)


def test_time_slots_sum_over_period(shop, get_figures):
    store_sales(shop, *(build_sale(TODAY - timedelta(days=age), 50, count=5) for age in range(3)))
    [slot] = get_figures(PATH, start=TODAY - timedelta(days=2), to=TODAY)["time_slots"]
    assert get_fields(slot, "hour", "receipt_count", "receipt_revenue") == (10, 15, 150)


def test_time_slots_are_compared_with_last_year(shop, get_figures):
    store_sales(shop, build_sale(TODAY, 30, count=3), build_sale(LAST_YEAR, 40, count=2))
    [slot] = get_figures(PATH, mode="day")["time_slots"]
    assert get_fields(slot, "receipt_count_delta_percent", "receipt_revenue_delta_percent") == (50, -25)


def test_peaks_are_found_by_count_and_by_value(shop, get_figures):
    store_sales(shop, build_sale(TODAY, 10, count=9, hour=9), build_sale(TODAY, 90, hour=12))
    assert get_fields(get_figures(PATH), "peak_hour", "peak_revenue_hour") == (9, 12)


@pytest.mark.parametrize("path", [PATH, "/stats/sales", "/stats/profitability", "/stats/levels", "/stats/shops"])
def test_month_preset_compares_same_dates_on_every_screen(clock, shop, get_figures, path):
    clock.now = clock.now.replace(day=5)
    assert get_figures(path, mode="month")["previous_period"] == {"from": "2025-11-01", "to": "2025-11-05"}


@pytest.mark.parametrize(("table", "column"), [("desks", "desk_code"), ("operators", "operator_code")])
def test_codes_belong_to_shop(shop, second_shop, get_figures, table, column):
    store_sales(shop, build_sale(TODAY, 10, **{column: "1"}))
    store_sales(second_shop, build_sale(TODAY, 30, **{column: "1"}))
    rows = get_figures(PATH)[table]
    assert [get_fields(row, "pos_name", column, "share_percent") for row in rows] == [
        ("Shop A", "1", 25),
        ("Shop B", "1", 75),
    ]


def test_desk_codes_are_text_in_natural_order(shop, get_figures):
    store_sales(shop, *(build_sale(TODAY, 1, desk_code=code) for code in ("10", "7", "007", "2", "")))
    assert get_column(get_figures(PATH)["desks"], "desk_code") == ["", "2", "007", "7", "10"]


def test_shop_subtotal_sums_its_desks(shop, second_shop, get_figures):
    store_sales(shop, build_sale(TODAY, 10), build_sale(TODAY, 20, desk_code="2"))
    store_sales(second_shop, build_sale(TODAY, 5))
    assert get_column(get_figures(PATH)["shops"], "total_revenue") == [30, 5]


@pytest.mark.parametrize("desk_code", ["2", "", "'; --"])
def test_desk_detail_holds_only_that_desk(shop, second_shop, get_figures, desk_code):
    store_sales(shop, build_sale(TODAY, 10), build_sale(TODAY, 20, desk_code=desk_code, hour=12, operator_code="X"))
    store_sales(second_shop, build_sale(TODAY, 5, desk_code=desk_code))
    body = get_figures(PATH, pos=shop.id, desk=desk_code)
    assert get_column(body["operators"], "operator_code") == ["X"]
    assert get_column(body["time_slots"], "hour") == body["heat_map"]["hours"] == [12]
    assert body["totals"]["total_revenue"] == body["intraday_comparison"]["total_revenue"] == 20


def test_desk_of_several_shops_is_rejected(client, headers, shop, second_shop):
    assert client.get(f"{PATH}?desk=1", headers=headers).status_code == 400


def test_desk_with_null_character_is_rejected(client, headers, shop):
    assert client.get(f"{PATH}?desk=%00", headers=headers).status_code == 400


def test_same_hour_comparison_stops_at_sync_hour(shop, get_figures):
    store_sales(shop, build_sale(TODAY, 60, count=6), build_sale(LAST_YEAR, 50, count=4))
    store_sales(shop, build_sale(LAST_YEAR, 50, count=4), build_sale(LAST_YEAR, 900, count=90, hour=15))
    intraday = get_figures(PATH, mode="day")["intraday_comparison"]
    assert get_fields(intraday, "receipt_count_delta_percent", "total_revenue_delta_percent") == (50, 20)


def test_heat_map_divides_by_weekday_days_with_sales(shop, second_shop, get_figures):
    first_monday, second_monday, third_monday = (date(2026, 11, day) for day in (2, 9, 16))
    store_sales(shop, build_sale(first_monday, 1, count=6), build_sale(second_monday, 1, count=2, hour=12))
    store_sales(
        second_shop, build_sale(first_monday, 1, count=4), build_sale(third_monday, 1, doc_type="delivery_note")
    )
    heat_map = get_figures(PATH, mode="month")["heat_map"]
    [row] = heat_map["rows"]
    assert get_fields(row, "weekday", "day_count") == (1, 2)
    assert get_column(row["cells"], "average_receipt_count") == [5, 0, 1]
    assert get_fields(heat_map, "hours", "max_average_receipt_count") == ([10, 11, 12], 5)


@pytest.mark.parametrize(("day_count", "expected"), [(6, False), (7, True)])
def test_heat_map_requires_a_week(shop, get_figures, day_count, expected):
    store_sales(shop, build_sale(TODAY, 1))
    body = get_figures(PATH, start=TODAY - timedelta(days=day_count - 1), to=TODAY)
    assert (body["heat_map"] is not None) is expected
