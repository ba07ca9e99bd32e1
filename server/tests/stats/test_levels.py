from datetime import UTC, date, datetime

import pytest

from tests.factories import TODAY, create_company, create_shop
from tests.stats.facts import LAST_YEAR, build_level_sale, store_level_sales
from tests.stats.responses import get_column, get_fields, get_revenues

PATH = "/stats/levels"
FEBRUARY = date(2026, 2, 10)
MARCH = date(2026, 3, 10)


def store_renamed_department(shop):
    store_level_sales(shop, build_level_sale(MARCH, "D", "G", 2, level1_name="Fresh", level2_name="Fish"))
    store_level_sales(shop, build_level_sale(FEBRUARY, "D", "G", 1, level1_name="Perishable", level2_name="Seafood"))


def test_fixed_week_crosses_year_boundary(clock, shop, get_figures):
    clock.now = datetime(2027, 1, 10, 12, tzinfo=UTC)
    body = get_figures(PATH, mode="fixed_week", to="2027-01-01")
    assert body["period"] == {"from": "2026-12-28", "to": "2027-01-03"}
    assert body["previous_period"] == {"from": "2025-12-29", "to": "2026-01-04"}


def test_group_costs_sum_to_department_cost(shop, get_figures):
    store_level_sales(shop, build_level_sale(TODAY, "D", "1", 10, 6), build_level_sale(TODAY, "D", "2", 20, 15))
    [department] = get_figures(PATH, level1="department", level2="group")["rows"]
    assert [group["current"]["cost"] for group in department["children"]] == [15, 6]
    assert department["current"]["cost"] == 21


def test_renamed_department_is_one_row_with_new_name(shop, get_figures):
    store_renamed_department(shop)
    [row] = get_figures(PATH, mode="year", level2="group")["rows"]
    assert (row["name"], row["children"][0]["name"], row["current"]["revenue"]) == ("Fresh", "Fish", 3)


def test_earlier_period_shows_most_recent_name(shop, get_figures):
    store_renamed_department(shop)
    assert get_column(get_figures(PATH, to=FEBRUARY)["rows"], "name") == ["Fresh"]


def test_clearing_day_withdraws_its_name(shop, get_figures):
    store_renamed_department(shop)
    store_level_sales(shop, cleared_dates=[MARCH])
    assert get_column(get_figures(PATH, mode="year")["rows"], "name") == ["Perishable"]


def test_row_without_name_keeps_earlier_name(shop, get_figures):
    store_renamed_department(shop)
    store_level_sales(shop, build_level_sale(TODAY, "D", "G", 1))
    assert get_column(get_figures(PATH, level1="group")["rows"], "name") == ["Fish"]


def test_name_comes_from_selected_shops(shop, second_shop, get_figures):
    store_renamed_department(shop)
    store_level_sales(second_shop, build_level_sale(TODAY, "D", "G", 1, level1_name="Other", level2_name="Other"))
    [row] = get_figures(PATH, mode="year", level1="group", pos=shop.id)["rows"]
    assert get_fields(row, "department_name", "name") == ("Fresh", "Fish")


def test_code_replaces_missing_name(shop, get_figures):
    store_renamed_department(create_shop(create_company(), "A"))
    store_level_sales(shop, build_level_sale(TODAY, "D", "G", 1))
    [row] = get_figures(PATH, level1="group")["rows"]
    assert get_fields(row, "name", "department_name") == ("G", "D")


def test_group_code_under_two_departments_is_two_rows(shop, get_figures):
    store_level_sales(shop, build_level_sale(TODAY, "D1", "G", 2), build_level_sale(TODAY, "D2", "G", 1))
    rows = get_figures(PATH, level1="group")["rows"]
    assert [(row["department_code"], row["code"], row["current"]["revenue"]) for row in rows] == [
        ("D1", "G", 2),
        ("D2", "G", 1),
    ]


def test_codes_are_text(shop, get_figures):
    store_level_sales(shop, build_level_sale(TODAY, "007", "", 2), build_level_sale(TODAY, "7", "", 1))
    assert get_column(get_figures(PATH)["rows"], "code") == ["007", "7"]


def test_rows_without_group_are_unassigned(shop, get_figures):
    store_level_sales(shop, build_level_sale(TODAY, "D", "", 5, level2_name="Ignored"))
    [row] = get_figures(PATH, level2="group")["rows"][0]["children"]
    assert get_fields(row, "code", "name") == ("", None)


def test_row_sold_only_last_year_is_listed(shop, get_figures):
    store_level_sales(shop, build_level_sale(LAST_YEAR, "D", "G", 5))
    [row] = get_figures(PATH, mode="rolling_week")["rows"]
    assert (get_revenues(row), row["revenue_delta_percent"]) == ((0, 5), -100)


def test_margin_differences_show_what_moved_margin(shop, get_figures):
    store_level_sales(
        shop,
        build_level_sale(TODAY, "UP", "", 100, 60),
        build_level_sale(LAST_YEAR, "UP", "", 100, 90),
        build_level_sale(LAST_YEAR, "DOWN", "", 20, 10),
    )
    body = get_figures(PATH, mode="rolling_week")
    assert (get_column(body["rows"], "margin_difference"), body["margin_difference"]) == ([30, -10], 20)


def test_shop_rows_carry_shop_id(shop, second_shop, get_figures):
    store_level_sales(second_shop, build_level_sale(TODAY, "D", "G", 5))
    [row] = get_figures(PATH, level1="group", level2="pos")["rows"][0]["children"]
    assert get_fields(row, "pos_id", "code", "name") == (str(second_shop.id), "B", "Shop B")


@pytest.mark.parametrize(("end", "expected"), [(TODAY, True), (MARCH, False)])
def test_today_is_marked_incomplete(shop, get_figures, end, expected):
    assert get_figures(PATH, to=end)["is_today_incomplete"] is expected


def test_coverage_counts_level_sales(shop, second_shop, get_figures):
    store_level_sales(shop, build_level_sale(TODAY, "D", "G", 5))
    assert get_figures(PATH)["coverage"] == {"reported_shop_count": 1, "expected_shop_count": 2}


@pytest.mark.parametrize("query", ["level1=group&level2=department", "level1=pos&level2=pos", "level2=department"])
def test_invalid_level_pair_is_rejected(client, headers, query):
    response = client.get(f"{PATH}?{query}", headers=headers)
    assert (response.status_code, response.json["code"]) == (400, "INVALID_LEVELS")
