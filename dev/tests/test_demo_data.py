from collections import Counter
from datetime import date, datetime, timedelta
from decimal import Decimal
from zoneinfo import ZoneInfo

import pytest
from dateutil.relativedelta import relativedelta

from dev.demo.chain_feed import generate_chain_feed
from dev.demo.feed_files import DATASET_HEADERS

NOW = datetime(2026, 11, 19, 15, 2, tzinfo=ZoneInfo("Europe/Rome"))
TODAY = NOW.date()


def generate_rows(first_month, local_time):
    files = generate_chain_feed(first_month, local_time)
    return {
        dataset: [dict(zip(DATASET_HEADERS[dataset].split(","), row, strict=True)) for row in rows]
        for dataset, rows in files.rows.items()
    }


def sum_column(rows, column, *key_columns):
    totals = Counter()
    for row in rows:
        totals[tuple(row[name] for name in key_columns)] += Decimal(row[column])
    return totals


@pytest.fixture(scope="module")
def rows():
    return generate_rows(date(2026, 7, 1), NOW)


def test_all_eight_datasets_are_generated(rows):
    assert set(rows) == set(DATASET_HEADERS)


@pytest.mark.parametrize("column", ["revenue", "cost"])
def test_documents_and_groups_have_equal_daily_totals(rows, column):
    document_totals = sum_column(rows["sale_docs"], column, "pos_code", "date")

    assert document_totals == sum_column(rows["level_sales"], column, "pos_code", "date")


def test_sold_value_equals_the_cost_of_sales(rows):
    monthly_sales = [row | {"month": row["date"].replace(day=1)} for row in rows["level_sales"]]

    sold_values = sum_column(rows["stock_months"], "sold_value", "pos_code", "month", "group_code")

    assert sold_values == sum_column(monthly_sales, "cost", "pos_code", "month", "level2_code")


def test_stock_changes_by_purchases_minus_sales(rows):
    stock, purchased, sold = (
        sum_column(rows["stock_months"], column, "month", "pos_code", "group_code", "brand_code")
        for column in ("stock_value", "purchased_value", "sold_value")
    )
    opening_stock = {(month + relativedelta(months=1), *key): value for (month, *key), value in stock.items()}
    keys = stock.keys() & opening_stock.keys()

    assert keys
    assert [key for key in keys if stock[key] != opening_stock[key] + purchased[key] - sold[key]] == []


def test_flyer_revenue_is_part_of_group_revenue(rows):
    group_revenue = sum_column(rows["level_sales"], "revenue", "pos_code", "date", "level2_code")

    flyer_revenue = sum_column(rows["flyer_sales"], "revenue", "pos_code", "date", "group_code")

    assert [key for key, revenue in flyer_revenue.items() if revenue > group_revenue[key]] == []


def test_each_cancellation_reverses_a_guarantee(rows):
    cancelled_ids = {row["guarantee_id"] for row in rows["guarantees"] if Decimal(row["value"]) < 0}
    net_values = sum_column(rows["guarantees"], "value", "guarantee_id")

    # The guarantees cancelled in the first days were sold before the generated period.
    assert {net_values[(id,)] for id in cancelled_ids if id.split("-")[1] >= "260701"} == {0}


def test_sales_stop_at_the_current_hour(rows):
    assert max(row["hour"] for row in rows["sale_docs"] if row["date"] == TODAY) == 14


def test_completed_days_do_not_depend_on_the_generated_period(rows):
    later_rows = generate_rows(date(2026, 11, 1), NOW + timedelta(days=3))

    def select_rows(dataset_rows):
        return [row for row in dataset_rows["sale_docs"] if date(2026, 11, 1) <= row["date"] < TODAY]

    assert select_rows(later_rows) == select_rows(rows)


def test_some_group_has_a_negative_margin_in_any_seven_days(rows):
    revenue = sum_column(rows["level_sales"], "revenue", "date", "level2_code")
    cost = sum_column(rows["level_sales"], "cost", "date", "level2_code")
    group_codes = {code for _, code in revenue}

    for offset in range(120):
        days = [TODAY - timedelta(days=offset + index) for index in range(7)]
        assert min(sum(revenue[day, code] - cost[day, code] for day in days) for code in group_codes) < 0
