from datetime import date

from tests.factories import TODAY
from tests.stats.merchandise.factories import NOVEMBER, add_count, add_stock, get_number, get_numbers, report_partition

OCTOBER = date(2026, 10, 1)


def test_only_the_latest_count_of_a_shop_and_group_is_shown(get_stats, shop):
    add_count(shop, 95, 100, date=NOVEMBER)
    add_count(shop, 10, 20, date=OCTOBER)
    (row,) = get_stats("inventory")["rows"]
    assert (row["counted_on"], *get_numbers(row, "counted_qty", "book_qty")) == ("2026-11-01", 95, 100)


def test_a_group_sums_its_shops_and_gives_the_range_of_their_dates(get_stats, shop, other_shop):
    add_count(shop, 90, 100, date=OCTOBER)
    add_count(other_shop, 100, 100, date=NOVEMBER)
    (row,) = get_stats("inventory")["rows"]
    assert (row["oldest_counted_on"], row["counted_on"], row["shop_count"]) == ("2026-10-01", "2026-11-01", 2)
    assert get_numbers(row, "difference_qty", "difference_percent") == (-10, -5)


def test_a_count_older_than_twelve_months_is_left_out(get_stats, shop):
    add_count(shop, 1, 1, group_code="outside", date=date(2025, 11, 30))
    add_count(shop, 1, 1, group_code="inside", date=date(2025, 12, 1))
    assert [row["code"] for row in get_stats("inventory")["rows"]] == ["inside"]


def test_a_surplus_does_not_offset_a_shortage(get_stats, shop, other_shop):
    add_count(shop, 90, 100)
    add_count(other_shop, 104, 100)
    add_count(shop, 51, 50, group_code="H")
    inventory = get_stats("inventory")
    assert get_numbers(inventory["rows"][0], "shortage_qty", "surplus_qty") == (10, 4)
    assert get_numbers(inventory["totals"], "shortage_qty", "surplus_qty", "shortage_percent") == (10, 5, 4)


def test_a_later_count_of_zero_against_zero_replaces_a_shortage(get_stats, shop):
    add_count(shop, 10, 20, date=OCTOBER)
    report_partition(shop, "inventory_counts", TODAY, "G")
    assert get_number(get_stats("inventory")["totals"], "shortage_qty") == 0


def test_movements_come_from_the_stock_months(get_stats, shop):
    add_count(shop, 1, 1)
    add_stock(shop, OCTOBER, 1, purchased_value=30, sold_value=20)
    add_stock(shop, OCTOBER, 1, purchased_value=3, sold_value=2, group_code="uncounted")
    inventory = get_stats("inventory")
    assert get_numbers(inventory["rows"][0]["months"][-2], "purchased_value", "sold_value") == (30, 20)
    assert get_numbers(inventory["months"][-2], "purchased_value", "sold_value") == (33, 22)


def test_a_group_without_movements_is_zero_only_in_reported_months(get_stats, shop):
    add_count(shop, 1, 1)
    add_stock(shop, OCTOBER, 1, group_code="other")
    months = get_stats("inventory")["rows"][0]["months"]
    assert [get_number(month, "sold_value") for month in months[-2:]] == [0, None]


def test_a_count_without_a_name_takes_the_groups_name_from_stock(get_stats, shop):
    add_stock(shop, OCTOBER, 1, group_name="Spirits")
    add_count(shop, 1, 1)
    assert get_stats("inventory")["rows"][0]["name"] == "Spirits"
