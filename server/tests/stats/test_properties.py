"""Statistics equal the plain sums of the facts, after corrections and for restricted users too."""

from collections import Counter

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from tests.factories import TODAY
from tests.stats.responses import get_column, get_fields
from tests.stats.strategies import allowed_shop_indexes, generate_uploads, period_queries, select_rows, store_history
from tillsight.stats.periods import PeriodMode

SIDES = {"current": "period", "previous": "previous_period"}
RECEIPT_TYPES = ("receipt", "invoice_with_receipt")


@pytest.fixture(scope="module")
def history(app):
    with app.app_context():
        return store_history(generate_uploads(seed=1))


def add_amounts(rows):
    return sum(get_column(rows, "revenue")), sum(get_column(rows, "cost"))


def get_amounts(metrics):
    return get_fields(metrics, "revenue", "cost")


def count_receipts(rows, get_key):
    counts = Counter()
    for row in rows:
        if row["doc_type"] in RECEIPT_TYPES:
            counts[get_key(row)] += row["count"]
    return counts


@given(allowed_shop_indexes, period_queries)
def test_buckets_and_totals_equal_plain_sums(client, history, allowed, query):
    body = history.create_reader(client, allowed)("/stats/profitability", **query)
    for side, period in SIDES.items():
        expected = add_amounts(select_rows(history.sales, allowed, body[period]))
        assert get_amounts(body["totals"][side]) == add_amounts(get_column(body["buckets"], side)) == expected


@given(allowed_shop_indexes, period_queries)
def test_shops_sum_to_company_total(client, history, allowed, query):
    get_figures = history.create_reader(client, allowed)
    body = get_figures("/stats/shops", **query)
    company_body = get_figures("/stats/profitability", **query)
    assert get_fields(body, "totals", "intraday_comparison") == get_fields(
        company_body, "totals", "intraday_comparison"
    )
    for side in SIDES:
        assert add_amounts(get_column(body["rows"], side)) == get_amounts(company_body["totals"][side])


@given(allowed_shop_indexes, st.sampled_from([PeriodMode.week, PeriodMode.month, PeriodMode.year]))
def test_same_hour_comparison_equals_plain_sums(client, history, allowed, mode):
    body = history.create_reader(client, allowed)("/stats/profitability", mode=mode)
    reported_indexes = {row["shop_index"] for row in history.sales if row["date"] == TODAY}
    for side, period in SIDES.items():
        rows = [
            row
            for row in select_rows(history.sales, allowed, body[period])
            if str(row["date"]) < body[period]["to"] or (row["hour"] < 15 and row["shop_index"] in reported_indexes)
        ]
        assert get_amounts(body["intraday_comparison"][side]) == add_amounts(rows)


@pytest.mark.parametrize(
    ("level1", "level2"),
    [("department", "group"), ("department", "pos"), ("group", "pos"), ("pos", "department"), ("pos", "group")],
)
@settings(max_examples=10)
@given(allowed=allowed_shop_indexes, query=period_queries)
def test_children_sum_to_parent_and_equal_plain_sums(client, history, level1, level2, allowed, query):
    body = history.create_reader(client, allowed)("/stats/levels", level1=level1, level2=level2, **query)
    for side, period in SIDES.items():
        facts = select_rows(history.level_sales, allowed, body[period])
        assert get_amounts(body["totals"][side]) == add_amounts(get_column(body["rows"], side)) == add_amounts(facts)
        for row in body["rows"]:
            assert get_amounts(row[side]) == add_amounts(get_column(row["children"], side))
            for child in row["children"]:
                expected = select_level_facts(select_level_facts(facts, level1, row), level2, child)
                assert get_amounts(child[side]) == add_amounts(expected)


def select_level_facts(facts, level, row):
    columns = {
        "department": {"level1_code": row["code"]},
        "group": {"level1_code": row["department_code"], "level2_code": row["code"]},
        "pos": {"shop_index": row["code"]},
    }[level]
    return [fact for fact in facts if all(str(fact[column]) == code for column, code in columns.items())]


@given(allowed_shop_indexes, period_queries)
def test_sales_parts_sum_to_profitability_revenue(client, history, allowed, query):
    get_figures = history.create_reader(client, allowed)
    rows = get_figures("/stats/sales", **query)["rows"]
    totals = get_figures("/stats/profitability", **query)["totals"]
    assert sum(get_column(rows, "revenue")) == totals["current"]["revenue"]
    assert sum(get_column(rows, "previous_revenue")) == totals["previous"]["revenue"]


@given(allowed_shop_indexes, period_queries)
def test_every_cash_desk_table_sums_to_receipt_count(client, history, allowed, query):
    body = history.create_reader(client, allowed)("/stats/cash-desks", **query)
    tables = [body[name] for name in ("shops", "desks", "operators", "time_slots")]
    if body["heat_map"]:
        tables.append([cell for row in body["heat_map"]["rows"] for cell in row["cells"]])
    assert {sum(get_column(rows, "receipt_count")) for rows in tables} == {body["totals"]["receipt_count"]}


@given(allowed_shop_indexes, period_queries)
def test_desks_and_time_slots_equal_plain_counts(client, history, allowed, query):
    body = history.create_reader(client, allowed)("/stats/cash-desks", **query)
    facts = select_rows(history.sales, allowed, body["period"])
    slot_counts = Counter({slot["hour"]: slot["receipt_count"] for slot in body["time_slots"]})
    desk_counts = Counter({(desk["pos_name"], desk["desk_code"]): desk["receipt_count"] for desk in body["desks"]})
    assert slot_counts == count_receipts(facts, lambda row: row["hour"])
    assert desk_counts == count_receipts(facts, lambda row: (f"Shop {row['shop_index']}", row["desk_code"]))


@given(allowed_shop_indexes, period_queries)
def test_operators_equal_plain_counts(client, history, allowed, query):
    body = history.create_reader(client, allowed)("/stats/cash-desks", **query)
    facts = select_rows(history.sales, allowed, body["period"])
    counts = Counter({(row["pos_name"], row["operator_code"]): row["receipt_count"] for row in body["operators"]})
    assert counts == count_receipts(facts, lambda row: (f"Shop {row['shop_index']}", row["operator_code"]))
