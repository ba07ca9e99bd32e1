from datetime import date, timedelta

import pytest

from tests.factories import TODAY, create_shop
from tests.stats.facts import LAST_YEAR, build_sale, store_open_days, store_sales
from tests.stats.responses import get_column, get_fields

PATH = "/stats/forecast"
TEN_OF_TWENTY_OPEN_DAYS = range(10, 30)


def test_forecast_extends_revenue_per_open_day(clock, shop, get_figures):
    clock.now = clock.now.replace(day=10)
    store_open_days(shop, range(1, 26))
    store_sales(shop, build_sale(date(2026, 11, 2), 20_000), build_sale(date(2025, 11, 30), 40_000))
    forecast = get_figures("/home")["forecast"]
    assert get_fields(forecast, "revenue", "previous_revenue", "revenue_delta_percent") == (50_000, 40_000, 25)
    assert get_fields(forecast, "elapsed_open_days", "total_open_days", "progress_percent") == (10, 25, 40)
    assert get_figures(PATH)["forecast"] == forecast


def test_month_without_calendar_is_closed_on_sundays(shop, get_figures):
    store_open_days(shop, [1], month=date(2026, 10, 1))
    store_sales(shop, build_sale(TODAY, 1600))
    assert get_fields(get_figures(PATH)["forecast"], "revenue", "elapsed_open_days", "total_open_days") == (
        2500,
        16,
        25,
    )


def test_forecast_is_calculated_per_shop(shop, second_shop, get_figures):
    store_open_days(second_shop, TEN_OF_TWENTY_OPEN_DAYS)
    store_sales(shop, build_sale(TODAY, 1600))
    store_sales(second_shop, build_sale(TODAY, 100))
    body = get_figures(PATH)
    assert body["forecast"]["revenue"] == 2700
    assert [get_fields(row, "revenue", "total_open_days") for row in body["shops"]] == [(2500, 25), (200, 20)]


def test_shop_forecasts_are_summed_before_truncation(shop, second_shop, get_figures):
    store_open_days(shop, [1, 2, 3, 30])
    store_open_days(second_shop, [1, 2, 3, 29, 30])
    store_sales(shop, build_sale(TODAY, 1))
    store_sales(second_shop, build_sale(TODAY, 1))
    assert get_figures(PATH)["forecast"]["revenue"] == 3


def test_shop_without_elapsed_open_day_adds_its_revenue(shop, second_shop, get_figures):
    store_open_days(second_shop, [25])
    store_sales(shop, build_sale(TODAY, 1600))
    store_sales(second_shop, build_sale(TODAY, 100))
    assert get_figures(PATH)["forecast"]["revenue"] == 2600


@pytest.mark.parametrize("open_days", [[25], []])
def test_forecast_is_hidden_without_elapsed_open_day(shop, get_figures, open_days):
    store_open_days(shop, open_days)
    store_sales(shop, build_sale(TODAY, 100))
    assert get_figures(PATH)["forecast"] is None


def test_forecast_is_hidden_before_first_sale_of_month(shop, get_figures):
    store_sales(shop, build_sale(date(2026, 10, 31), 100), cleared_dates=[TODAY])
    assert get_fields(get_figures(PATH), "forecast", "pace", "seasonal_estimate") == (None, None, None)


def test_archived_shop_is_not_projected(company, shop, get_figures):
    store_sales(shop, build_sale(TODAY, 1600))
    store_sales(create_shop(company, "OLD", archived_on=date(2026, 11, 5)), build_sale(date(2026, 11, 2), 100))
    assert get_figures(PATH)["forecast"]["revenue"] == 2600


def test_archived_shop_alone_has_no_forecast(company, get_figures):
    store_sales(create_shop(company, "OLD", archived_on=date(2026, 11, 5)), build_sale(date(2026, 11, 2), 100))
    assert get_figures(PATH)["forecast"] is None


def test_projection_continues_cumulative_revenue_over_open_days(shop, get_figures):
    store_sales(shop, build_sale(date(2026, 11, 2), 1500), build_sale(TODAY, 100))
    days = get_figures(PATH)["days"]
    assert get_column(days[17:20], "cumulative_revenue") == [1500, 1600, None]
    assert get_column(days[17:23], "projected_revenue") == [None, 1600, 1700, 1800, 1800, 1900]
    assert days[-1]["projected_revenue"] == 2500


@pytest.mark.parametrize(("year", "previous_last_day"), [(2028, date(2027, 2, 28)), (2029, date(2028, 2, 29))])
def test_previous_curve_ends_at_previous_month_total(clock, shop, get_figures, year, previous_last_day):
    clock.now = clock.now.replace(year=year, month=2)
    store_sales(shop, build_sale(previous_last_day.replace(day=1), 3), build_sale(previous_last_day, 4))
    assert get_figures(PATH)["days"][-1]["previous_cumulative_revenue"] == 7


@pytest.mark.parametrize(("previous_revenue", "expected"), [(2500, 100), (1000, 0)])
def test_required_daily_revenue_matches_last_year(shop, get_figures, previous_revenue, expected):
    store_sales(shop, build_sale(TODAY, 1600), build_sale(LAST_YEAR, previous_revenue))
    assert get_fields(get_figures(PATH)["pace"], "remaining_open_days", "required_daily_revenue") == (9, expected)


def test_required_daily_revenue_is_null_after_last_open_day(shop, get_figures):
    store_open_days(shop, range(1, 20))
    store_sales(shop, build_sale(TODAY, 1600), build_sale(LAST_YEAR, 2500))
    assert get_figures(PATH)["pace"]["required_daily_revenue"] is None


def store_history(shop, day_count):
    """Store 100 a day until 100 days ago and 120 a day since."""
    rows = [build_sale(TODAY - timedelta(days=age), 120 if age < 100 else 100) for age in range(day_count + 1)]
    store_sales(shop, *rows)


def test_seasonal_estimate_scales_remaining_days_of_last_year(shop, get_figures):
    store_history(shop, 420)
    estimate = get_figures(PATH)["seasonal_estimate"]
    assert get_fields(estimate, "revenue", "trend_percent") == (18 * 120 + 12 * 120, 20)


def test_seasonal_estimate_requires_420_days_of_history(shop, get_figures):
    store_history(shop, 419)
    assert get_figures(PATH)["seasonal_estimate"] is None


def test_seasonal_estimate_projects_no_archived_shop(company, shop, get_figures):
    store_history(shop, 420)
    store_sales(create_shop(company, "OLD", archived_on=date(2026, 1, 1)), build_sale(LAST_YEAR, 9000))
    assert get_figures(PATH)["seasonal_estimate"]["revenue"] == 30 * 120


def store_daily_sales(shop, day_count):
    """Store 100 a day, with every day of this month open."""
    store_open_days(shop, range(1, 31))
    store_sales(shop, *(build_sale(TODAY - timedelta(days=age), 100) for age in range(day_count + 1)))


def test_young_shop_adds_its_run_rate_to_seasonal_estimate(company, shop, get_figures):
    store_daily_sales(shop, 430)
    store_daily_sales(create_shop(company, "NEW"), 370)
    assert get_fields(get_figures(PATH)["seasonal_estimate"], "revenue", "trend_percent") == (2 * 30 * 100, 0)


def test_shop_archived_today_adds_no_days_to_seasonal_estimate(company, shop, get_figures):
    store_daily_sales(shop, 430)
    store_daily_sales(create_shop(company, "OLD", archived_on=TODAY), 430)
    assert get_figures(PATH)["seasonal_estimate"]["revenue"] == 30 * 100 + 19 * 100
