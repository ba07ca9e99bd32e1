from datetime import date
from urllib.parse import quote

import pytest

from tests.stats.merchandise.factories import NOVEMBER, add_flyer_sale, create_flyer, get_number, get_numbers


def test_a_flyer_is_listed_when_its_dates_intersect_the_period(get_stats, company, shop):
    create_flyer(company, "before", date(2026, 10, 1), date(2026, 10, 31))
    create_flyer(company, "ends-on-first-day", date(2026, 10, 20), NOVEMBER)
    create_flyer(company, "starts-on-last-day", date(2026, 11, 19), date(2026, 11, 25))
    create_flyer(company, "after", date(2026, 11, 20), date(2026, 11, 25))
    rows = get_stats("flyers", mode="month")["rows"]
    assert [(row["flyer_id"], row["is_active"]) for row in rows] == [
        ("starts-on-last-day", True),
        ("ends-on-first-day", False),
    ]


def test_a_flyer_without_sales_has_no_margin_percent(get_stats, company, shop):
    create_flyer(company)
    assert get_numbers(get_stats("flyers")["rows"][0], "revenue", "margin_percent") == (0, None)


def test_only_sales_inside_the_period_count(get_stats, company, shop):
    create_flyer(company, start=date(2026, 10, 20))
    add_flyer_sale(shop, 500, 100, date=date(2026, 10, 31))
    add_flyer_sale(shop, 100, 60, date=NOVEMBER, qty=3)
    (row,) = get_stats("flyers", mode="month")["rows"]
    assert get_numbers(row, "revenue", "cost", "margin", "margin_percent", "qty") == (100, 60, 40, 40, 3)


def test_the_total_margin_percent_comes_from_the_sums(get_stats, company, shop):
    for flyer_id, revenue, cost in [("1", 100, 50), ("2", 900, 810)]:
        create_flyer(company, flyer_id)
        add_flyer_sale(shop, revenue, cost, flyer_id=flyer_id)
    flyers = get_stats("flyers")
    assert get_number(flyers["totals"]["current"], "margin_percent") == 14
    assert [get_number(row, "revenue_share_percent") for row in flyers["rows"]] == [10, 90]


def test_totals_compare_with_the_flyers_of_the_previous_year(get_stats, company, shop):
    create_flyer(company)
    create_flyer(company, "old", date(2025, 11, 1), date(2025, 11, 30))
    add_flyer_sale(shop, 125)
    add_flyer_sale(shop, 100, flyer_id="old", date=date(2025, 11, 19))
    assert get_number(get_stats("flyers", mode="month")["totals"], "revenue_delta_percent") == 25


def test_the_group_filter_restricts_figures_but_not_options(get_stats, company, shop):
    create_flyer(company)
    add_flyer_sale(shop, 100, group_code="1", group_name="Wine")
    add_flyer_sale(shop, 30, group_code="2", group_name="Beer")
    flyers = get_stats("flyers", group="2")
    assert get_number(flyers["rows"][0], "revenue") == 30
    assert [option["name"] for option in flyers["group_options"]] == ["Beer", "Wine"]


def test_the_detail_splits_a_flyer_by_group(get_stats, company, shop):
    create_flyer(company)
    create_flyer(company, "other")
    add_flyer_sale(shop, 25, group_code="1")
    add_flyer_sale(shop, 75, group_code="2")
    add_flyer_sale(shop, 900, flyer_id="other")
    groups = get_stats("flyers/F")["groups"]
    assert [(row["code"], get_number(row, "revenue_share_percent")) for row in groups] == [("2", 75), ("1", 25)]


def test_the_detail_lists_the_flyers_days_and_any_other_day_with_sales(get_stats, company, shop):
    create_flyer(company, start=date(2026, 10, 30), end=date(2026, 11, 2))
    add_flyer_sale(shop, 40, date=date(2026, 11, 2))
    add_flyer_sale(shop, -10, date=date(2026, 11, 5))
    days = get_stats("flyers/F", mode="month")["days"]
    assert [(day["date"], get_number(day, "revenue")) for day in days] == [
        ("2026-11-01", 0),
        ("2026-11-02", 40),
        ("2026-11-05", -10),
    ]


def test_the_detail_applies_the_group_filter_to_days_and_totals(get_stats, company, shop):
    create_flyer(company)
    add_flyer_sale(shop, 25, group_code="1")
    add_flyer_sale(shop, 75, group_code="2")
    detail = get_stats("flyers/F", group="1")
    assert (get_number(detail["totals"], "revenue"), get_number(detail["days"][-1], "revenue")) == (25, 25)


@pytest.mark.parametrize("flyer_id", ["2026/47", "/first", "last/", "a//b", "50% off?#", "è 'x'", ":start"])
def test_a_flyer_id_may_be_any_text(get_stats, company, shop, flyer_id):
    create_flyer(company, flyer_id)
    assert get_stats(f"flyers/{quote(flyer_id, safe='')}")["flyer"]["flyer_id"] == flyer_id


def test_an_unknown_flyer_is_not_found(client, headers):
    response = client.get("/stats/flyers/unknown", headers=headers)
    assert (response.status_code, response.json["code"]) == (404, "NOT_FOUND")


@pytest.mark.parametrize("path", ["flyers/%00", "flyers?group=%00"])
def test_a_nul_character_is_invalid(client, headers, path):
    assert client.get(f"/stats/{path}", headers=headers).status_code == 400
