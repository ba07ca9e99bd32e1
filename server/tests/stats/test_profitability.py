from datetime import UTC, date, datetime, timedelta
from decimal import Decimal

import pytest

from tests.factories import TODAY, create_shop
from tests.stats.facts import LAST_YEAR, build_sale, get_local_time, store_open_days, store_sales
from tests.stats.responses import get_column, get_fields, get_revenues
from tillsight.feed.facts import FeedPartition

PATH = "/stats/profitability"
ONE_DAY = timedelta(days=1)


def test_today_follows_company_time_zone(clock, shop, get_figures):
    clock.now = datetime(2026, 6, 30, 22, 30, tzinfo=UTC)
    body = get_figures(PATH, mode="day", to="2026-07-01")
    assert body["business_date"] == "2026-07-01"


def test_return_gives_negative_margin(shop, get_figures):
    store_sales(shop, build_sale(TODAY, -200, -100))
    [bucket] = get_figures(PATH, mode="day")["buckets"]
    assert get_fields(bucket["current"], "revenue", "margin") == (-200, -100)


def test_delta_divides_by_absolute_previous_value(shop, get_figures):
    store_sales(shop, build_sale(TODAY, 100, 75), build_sale(LAST_YEAR, 100, 150))
    assert get_figures(PATH, mode="day")["totals"]["margin_delta_percent"] == 150


def test_return_counts_in_its_own_month(shop, get_figures):
    store_sales(shop, build_sale(date(2026, 7, 10), 100, 60), build_sale(date(2026, 8, 3), -100, -60))
    margins = {bucket["date"]: bucket["current"]["margin"] for bucket in get_figures(PATH, mode="year")["buckets"]}
    assert get_fields(margins, "2026-07-01", "2026-08-01") == (40, -40)


def test_margin_percent_comes_from_sums(shop, get_figures):
    store_sales(shop, build_sale(TODAY, 100, 50), build_sale(TODAY - ONE_DAY, 900, 810))
    assert get_figures(PATH, mode="week")["totals"]["current"]["margin_percent"] == 14


def test_sums_are_exact(shop, get_figures):
    store_sales(shop, *(build_sale(TODAY, "0.3333", hour=hour) for hour in (9, 10, 11)))
    assert get_figures(PATH, mode="day")["totals"]["current"]["revenue"] == Decimal("0.9999")


def test_margin_percent_changes_in_points(shop, get_figures):
    store_sales(shop, build_sale(TODAY, 1000, 700), build_sale(LAST_YEAR, 800, 600))
    assert get_figures(PATH, mode="day")["totals"]["margin_percent_delta_points"] == 5


def test_percentages_are_null_without_sales(shop, get_figures):
    totals = get_figures(PATH)["totals"]
    assert totals["current"] == {"revenue": 0, "cost": 0, "margin": 0, "margin_percent": None}
    assert get_fields(totals, "revenue_delta_percent", "margin_percent_delta_points") == (None, None)


def test_sums_exceed_column_limits(shop, get_figures):
    largest = Decimal("999999999999.9999")
    rows = [build_sale(TODAY, largest, -largest, hour=hour, count=2**31 - 1) for hour in range(24)]
    store_sales(shop, *rows, build_sale(LAST_YEAR, "0.0001", largest))
    totals = get_figures(PATH, mode="day")["totals"]
    assert totals["current"]["margin"] == 48 * largest
    assert totals["revenue_delta_percent"] == 24 * largest * 1_000_000 - 100


def test_month_to_leap_day_compares_with_28_days(clock, shop, get_figures):
    clock.now = datetime(2028, 3, 5, 12, tzinfo=UTC)
    store_sales(shop, build_sale(date(2027, 2, 28), 7), build_sale(date(2027, 3, 1), 100))
    body = get_figures(PATH, mode="month", to="2028-02-29")
    assert body["previous_period"] == {"from": "2027-02-01", "to": "2027-02-28"}
    last_buckets = [(bucket["previous_date"], bucket["previous"]["revenue"]) for bucket in body["buckets"][-2:]]
    assert last_buckets == [("2027-02-28", 7), (None, 0)]


@pytest.mark.parametrize(
    ("parameters", "expected_date"),
    [({"mode": "year"}, "2029-02-01"), ({"start": "2029-02-10", "to": "2029-03-20"}, "2029-02-28")],
)
def test_previous_leap_day_stays_in_february(clock, shop, get_figures, parameters, expected_date):
    clock.now = datetime(2029, 3, 25, 12, tzinfo=UTC)
    store_sales(shop, build_sale(date(2028, 2, 29), 7))
    buckets = get_figures(PATH, **parameters)["buckets"]
    assert [bucket["date"] for bucket in buckets if bucket["previous"]["revenue"]] == [expected_date]


def test_day_shared_by_both_periods_counts_in_each(shop, get_figures):
    store_sales(shop, build_sale(date(2025, 11, 19), 5))
    assert get_revenues(get_figures(PATH, start="2025-11-19", to=TODAY)["totals"]) == (5, 5)


@pytest.mark.parametrize(
    ("parameters", "granularity", "bucket_count"),
    [
        ({"mode": "week"}, "day", 4),
        ({"mode": "month", "to": "2026-11-01"}, "day", 1),
        ({"mode": "year", "to": "2026-01-10"}, "month", 1),
        ({"mode": "year"}, "month", 11),
        ({"start": TODAY, "to": TODAY}, "hour", 0),
        ({"start": TODAY - 61 * ONE_DAY, "to": TODAY}, "day", 62),
        ({"start": TODAY - 62 * ONE_DAY, "to": TODAY}, "month", 3),
    ],
)
def test_granularity_suits_period(shop, get_figures, parameters, granularity, bucket_count):
    body = get_figures(PATH, **parameters)
    assert (body["granularity"], len(body["buckets"])) == (granularity, bucket_count)


def test_hour_buckets_span_both_years_without_gaps(shop, get_figures):
    store_sales(shop, build_sale(TODAY, 1, hour=9), build_sale(LAST_YEAR, 1, hour=12))
    assert get_column(get_figures(PATH, mode="day")["buckets"], "hour") == [9, 10, 11, 12]


def store_morning(shop, extracted_at):
    store_sales(shop, build_sale(LAST_YEAR, 250, hour=11), build_sale(LAST_YEAR, 750, hour=12))
    store_sales(shop, build_sale(TODAY, 300, hour=11), extracted_at=extracted_at)


def test_same_hour_comparison_stops_at_sync_hour(shop, get_figures):
    store_morning(shop, get_local_time(12, 5))
    body = get_figures(PATH, mode="day")
    assert get_fields(body["intraday_comparison"], "cutoff_hour", "revenue_delta_percent") == (12, 20)
    assert body["totals"]["revenue_delta_percent"] == -70


def test_stock_file_does_not_move_cutoff(clock, session, shop, get_figures):
    clock.now = get_local_time(18, 30)
    store_morning(shop, get_local_time(12, 5))
    shop.last_sync = get_local_time(18)
    for day in (TODAY.replace(day=1), TODAY):
        owner = {"company_id": shop.company_id, "pos_id": shop.id}
        session.add(FeedPartition(**owner, dataset="stock_months", date=day, extracted_at=shop.last_sync))
    session.commit()
    assert get_figures(PATH, mode="day")["intraday_comparison"]["cutoff_hour"] == 12


def test_cutoff_is_earliest_sync(shop, second_shop, get_figures):
    store_sales(shop, build_sale(TODAY, 1, hour=11), extracted_at=get_local_time(12, 5))
    store_sales(second_shop, build_sale(TODAY, 50, hour=13), extracted_at=get_local_time(15))
    intraday = get_figures(PATH, mode="day")["intraday_comparison"]
    assert (intraday["cutoff_hour"], intraday["current"]["revenue"]) == (12, 1)


def test_unreported_shop_is_excluded_on_last_day_only(shop, second_shop, get_figures):
    store_morning(shop, get_local_time(12, 5))
    store_sales(second_shop, build_sale(LAST_YEAR, 5000), build_sale(LAST_YEAR - ONE_DAY, 7))
    assert get_revenues(get_figures(PATH, mode="week")["intraday_comparison"]) == (300, 257)


def test_week_before_first_sync_compares_complete_days(shop, get_figures):
    store_sales(shop, build_sale(TODAY - ONE_DAY, 12), build_sale(LAST_YEAR - ONE_DAY, 10), build_sale(LAST_YEAR, 99))
    intraday = get_figures(PATH, mode="week")["intraday_comparison"]
    assert get_fields(intraday, "cutoff_hour", "revenue_delta_percent") == (0, 20)


def test_day_before_first_sync_has_no_same_hour_comparison(shop, get_figures):
    store_sales(shop, build_sale(LAST_YEAR, 99))
    assert get_figures(PATH, mode="day")["intraday_comparison"] is None


def test_extraction_after_midnight_covers_whole_day(clock, shop, get_figures):
    clock.now = get_local_time(23, 59)
    store_morning(shop, get_local_time(0, 1, TODAY + ONE_DAY))
    assert get_revenues(get_figures(PATH, mode="day")["intraday_comparison"]) == (300, 1000)


def test_past_period_has_no_same_hour_comparison_or_coverage(shop, get_figures):
    store_morning(shop, get_local_time(12, 5))
    assert get_fields(get_figures(PATH, to=TODAY - ONE_DAY), "intraday_comparison", "coverage") == (None, None)


def test_coverage_counts_open_shops(company, shop, second_shop, get_figures):
    store_sales(shop, cleared_dates=[TODAY])
    store_open_days(create_shop(company, "CLOSED"), [1, 2])
    create_shop(company, "ARCHIVED", archived_on=TODAY - ONE_DAY)
    assert get_figures(PATH)["coverage"] == {"reported_shop_count": 1, "expected_shop_count": 2}
