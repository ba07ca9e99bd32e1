from datetime import date

from tests.stats.merchandise.factories import NOVEMBER, add_guarantee, get_number, get_numbers

LAST_YEAR = date(2025, 11, 10)


def test_a_cancellation_reduces_count_and_value(get_stats, shop):
    for value in (30, 50, 40, -30):
        add_guarantee(shop, value)
    current = get_stats("guarantees")["totals"]["current"]
    assert get_numbers(current, "count", "value", "average_value", "cancellation_count") == (2, 90, 45, 1)


def test_a_count_of_zero_has_no_average(get_stats, shop):
    add_guarantee(shop, 30)
    add_guarantee(shop, -30)
    assert get_stats("guarantees")["rows"][0]["current"]["average_value"] is None


def test_one_operator_code_in_two_shops_is_two_rows(get_stats, shop, other_shop):
    add_guarantee(shop, 30, operator_name="First")
    add_guarantee(other_shop, 10, operator_name="Second")
    rows = get_stats("guarantees")["rows"]
    assert [(row["pos_name"], row["operator_name"]) for row in rows] == [("Shop A", "First"), ("Shop B", "Second")]


def test_operator_codes_are_text(get_stats, shop):
    add_guarantee(shop, 30, operator_code="007")
    add_guarantee(shop, 10, operator_code="7")
    assert [row["operator_name"] for row in get_stats("guarantees")["rows"]] == ["007", "7"]


def test_a_renamed_operator_is_one_row_with_the_most_recent_name(get_stats, shop):
    add_guarantee(shop, 10, operator_name="New")
    add_guarantee(shop, 10, operator_name="Old", date=NOVEMBER)
    assert [row["operator_name"] for row in get_stats("guarantees")["rows"]] == ["New"]


def test_equal_values_share_a_rank(get_stats, shop):
    for code, value in [("1", 20), ("2", 40), ("3", 40)]:
        add_guarantee(shop, value, operator_code=code)
    rows = get_stats("guarantees")["rows"]
    assert [(row["operator_code"], row["rank"]) for row in rows] == [("2", 1), ("3", 1), ("1", 3)]


def test_an_operator_is_compared_with_last_year(get_stats, shop):
    for value in (30, 30, 40):
        add_guarantee(shop, value)
        add_guarantee(shop, value / 2, date=LAST_YEAR)
    (row,) = get_stats("guarantees", mode="month")["rows"]
    deltas = get_numbers(row, "count_delta_percent", "value_delta_percent", "average_value_delta_percent")
    assert deltas == (0, 100, 100)


def test_an_operator_who_sold_only_last_year_is_listed(get_stats, shop):
    add_guarantee(shop, 20, date=LAST_YEAR)
    (row,) = get_stats("guarantees", mode="month")["rows"]
    assert get_number(row, "value_delta_percent") == -100


def test_more_cancellations_than_sales_have_no_average(get_stats, shop):
    add_guarantee(shop, -30)
    assert get_stats("guarantees")["totals"]["current"]["average_value"] is None
