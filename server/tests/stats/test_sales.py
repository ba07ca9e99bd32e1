import pytest

from tests.factories import TODAY
from tests.stats.facts import LAST_YEAR, build_sale, store_sales
from tests.stats.responses import get_column, get_fields

PATH = "/stats/sales"


@pytest.fixture
def documents(shop):
    store_sales(
        shop,
        build_sale(TODAY, 50, count=5),
        build_sale(TODAY, 10, doc_type="invoice_with_receipt"),
        build_sale(TODAY, 60, doc_type="invoice", count=2),
        build_sale(TODAY, -20, doc_type="delivery_note"),
        build_sale(LAST_YEAR, 40),
        build_sale(LAST_YEAR, 80, hour=19),
    )


def test_default_period_is_month_to_date(shop, get_figures):
    assert get_figures(PATH)["period"] == {"from": "2026-11-01", "to": "2026-11-19"}


@pytest.mark.usefixtures("documents")
def test_invoice_with_receipt_counts_as_receipt(get_figures):
    rows = get_figures(PATH)["rows"]
    assert [get_fields(row, "doc_type", "document_count", "revenue", "share_percent") for row in rows] == [
        ("receipt", 6, 60, 60),
        ("invoice", 2, 60, 60),
        ("delivery_note", 1, -20, -20),
    ]


@pytest.mark.usefixtures("documents")
def test_rows_have_whole_day_and_same_hour_deltas(get_figures):
    receipts = get_figures(PATH, mode="day")["rows"][0]
    assert get_fields(receipts, "revenue_delta_percent", "intraday_revenue_delta_percent") == (-50, 50)


@pytest.mark.usefixtures("documents")
def test_buckets_are_split_by_document_type(get_figures):
    bucket = get_figures(PATH, mode="day")["buckets"][0]
    assert get_fields(bucket, "hour", "receipt_revenue", "invoice_revenue", "delivery_note_revenue") == (
        10,
        60,
        60,
        -20,
    )


def test_period_without_sales_has_no_shares(shop, get_figures):
    assert get_column(get_figures(PATH)["rows"], "share_percent") == [None, None, None]
