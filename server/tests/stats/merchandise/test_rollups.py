"""After random uploads and corrections, the figures equal the plain sums of the rows that remain."""

import csv
from collections import Counter
from datetime import date, timedelta
from pathlib import Path
from tempfile import TemporaryDirectory

from alembic.migration import MigrationContext
from alembic.operations import Operations
from alembic.script import ScriptDirectory
from hypothesis import Phase, given, settings
from hypothesis import strategies as st
from sqlalchemy import text

from tests.factories import create_company, create_shop, create_user, get_auth_headers
from tests.stats.merchandise.factories import create_flyer, get_number
from tests.stats.strategies import DATES, SHOP_COUNT, allowed_shop_indexes, dates
from tillsight.app import MIGRATIONS_DIRECTORY
from tillsight.feed.importer import import_directory

TABLES = ["flyer_rollups", "guarantee_rollups", "latest_inventory_counts", "merchandise_names", "stock_sums"]
WINDOW_START = date(2025, 12, 1)
# Each example runs several imports, which makes shrinking take minutes.
IMPORTING_EXAMPLES = settings(max_examples=6, phases=[Phase.generate])

# An entry gives one row of each dataset. A zero amount clears its row.
entries = st.fixed_dictionaries(
    {
        "shop": st.integers(0, SHOP_COUNT - 1),
        "date": dates,
        "code": st.sampled_from("AB"),
        "name": st.sampled_from(["", "First", "Second"]),
        "amount": st.one_of(st.just(0), st.decimals(-1000, 1000, places=4)),
    }
)
uploads = st.lists(
    st.lists(entries, min_size=6, max_size=12, unique_by=lambda row: (row["shop"], get_month(row), row["code"])),
    min_size=2,
    max_size=3,
)
free_ranges = st.builds(lambda end, length: (end - timedelta(days=length), end), dates, st.integers(0, 365))


def get_month(entry):
    return entry["date"].replace(day=1)


def build_feed_rows(entry):
    code, name, amount = entry["code"], entry["name"], entry["amount"]
    day = {"pos_code": entry["shop"], "date": entry["date"]}
    group = {"group_code": code, "group_name": name}
    stock_columns = ["stock_value", "stock_qty", "avg_stock_value", "purchased_value", "sold_value"]
    stock_key = {"pos_code": entry["shop"], "month": get_month(entry), "brand_code": code, "brand_name": name}
    return {
        "flyer_sales": day | group | {"flyer_id": "F", "revenue": amount, "cost": 0, "qty": 0},
        "guarantees": day
        | {"guarantee_id": code, "operator_code": code, "operator_name": name or code, "value": amount},
        "inventory_counts": day | group | {"counted_qty": amount, "book_qty": 0},
        "stock_months": stock_key | group | dict.fromkeys(stock_columns, amount),
    }


def import_entries(company, upload):
    feed_rows = [build_feed_rows(entry) for entry in upload]
    with TemporaryDirectory() as directory:
        for dataset, first_row in feed_rows[0].items():
            with Path(directory, f"{dataset}.csv").open("w", newline="") as file:
                writer = csv.DictWriter(file, first_row)
                writer.writeheader()
                writer.writerows(rows[dataset] for rows in feed_rows)
        assert import_directory(company.id, directory).errors == []


def store_uploads(uploads, allowed_indexes=()):
    """Return a new company with the uploads, and the headers of its manager of `allowed_indexes`."""
    company = create_company()
    shops = [create_shop(company, str(index)) for index in range(SHOP_COUNT)]
    create_flyer(company, start=min(DATES) - timedelta(days=800))
    for upload in uploads:
        import_entries(company, upload)
    return company, get_auth_headers(create_user(company, allowed_pos=[shops[index].id for index in allowed_indexes]))


def list_remaining_entries(uploads, allowed_indexes, get_partition):
    remaining = []
    for upload in uploads:
        replaced = {(entry["shop"], get_partition(entry)) for entry in upload}
        remaining = [entry for entry in remaining if (entry["shop"], get_partition(entry)) not in replaced] + upload
    return [entry for entry in remaining if not allowed_indexes or entry["shop"] in allowed_indexes]


def sum_by_key(pairs):
    sums = Counter()
    for key, amount in pairs:
        sums[key] += amount or 0
    return {key: amount for key, amount in sums.items() if amount}


def list_daily_entries(uploads, allowed_indexes, start, end):
    remaining = list_remaining_entries(uploads, allowed_indexes, lambda entry: entry["date"])
    return [entry for entry in remaining if start <= entry["date"] <= end]


@IMPORTING_EXAMPLES
@given(uploads, allowed_shop_indexes, free_ranges)
def test_flyer_sales_equal_the_plain_sums(get_stats, uploads, allowed_indexes, period):
    _, headers = store_uploads(uploads, allowed_indexes)
    groups = get_stats("flyers/F", headers, **{"from": period[0], "to": period[1]})["groups"]
    assert sum_by_key((row["code"], get_number(row, "revenue")) for row in groups) == sum_by_key(
        (entry["code"], entry["amount"]) for entry in list_daily_entries(uploads, allowed_indexes, *period)
    )


@IMPORTING_EXAMPLES
@given(uploads, allowed_shop_indexes, free_ranges)
def test_guarantees_equal_the_plain_sums(get_stats, uploads, allowed_indexes, period):
    _, headers = store_uploads(uploads, allowed_indexes)
    rows = get_stats("guarantees", headers, **{"from": period[0], "to": period[1]})["rows"]
    actual = sum_by_key(((row["pos_name"], row["operator_code"]), get_number(row["current"], "value")) for row in rows)
    assert actual == sum_by_key(
        ((f"Shop {entry['shop']}", entry["code"]), entry["amount"])
        for entry in list_daily_entries(uploads, allowed_indexes, *period)
    )


@IMPORTING_EXAMPLES
@given(uploads, allowed_shop_indexes)
def test_monthly_sales_equal_the_plain_sums(get_stats, uploads, allowed_indexes):
    _, headers = store_uploads(uploads, allowed_indexes)
    remaining = list_remaining_entries(uploads, allowed_indexes, get_month)
    for path, query in [("stock", {}), ("stock", {"group": "A"}), ("stock", {"brand": "B"}), ("inventory", {})]:
        months = get_stats(path, headers, **query)["months"]
        assert sum_by_key((row["month"], get_number(row, "sold_value")) for row in months) == sum_by_key(
            (str(get_month(entry)), entry["amount"])
            for entry in remaining
            if entry["date"] >= WINDOW_START and entry["code"] in (query.values() or "AB")
        )


@IMPORTING_EXAMPLES
@given(uploads, allowed_shop_indexes)
def test_counted_quantities_equal_the_latest_counts(get_stats, uploads, allowed_indexes):
    _, headers = store_uploads(uploads, allowed_indexes)
    remaining = list_remaining_entries(uploads, allowed_indexes, lambda entry: (entry["date"], entry["code"]))
    latest = {(entry["shop"], entry["code"]): entry for entry in sorted(remaining, key=lambda entry: entry["date"])}
    rows = get_stats("inventory", headers)["rows"]
    assert sum_by_key((row["code"], get_number(row, "counted_qty")) for row in rows) == sum_by_key(
        (entry["code"], entry["amount"]) for entry in latest.values() if entry["date"] >= WINDOW_START
    )


def read_rollups(session, company):
    query = "SELECT * FROM {} WHERE company_id = :id"
    return {table: set(session.execute(text(query.format(table)), {"id": company.id})) for table in TABLES}


@IMPORTING_EXAMPLES
@given(uploads)
def test_the_migration_fills_the_rollups_that_imports_maintain(session, uploads):
    company, _ = store_uploads(uploads)
    expected = read_rollups(session, company)
    migration = ScriptDirectory(MIGRATIONS_DIRECTORY).get_revision("0004").module
    try:
        with Operations.context(MigrationContext.configure(session.connection())):
            migration.downgrade()
            migration.upgrade()
        assert read_rollups(session, company) == expected
    finally:
        session.rollback()
