"""What an import stores, replaces and keeps."""

from datetime import UTC, date, datetime
from decimal import Decimal

import pytest
from sqlalchemy import select

from tests.factories import NOW, TODAY
from tests.feed.samples import (
    FLYERS_HEADER,
    INVENTORY_COUNTS_HEADER,
    SALE_DOCS_HEADER,
    SAMPLE_FILES,
    build_calendar,
    build_sale,
    get_all_stored_rows,
    get_revenues,
    get_stored_rows,
)
from tillsight import live
from tillsight.companies.models import PointOfSale
from tillsight.feed.facts import FeedPartition

EARLIER = "2026-11-19T11:00:00Z"
LATER = "2026-11-19T12:00:00Z"


def test_every_row_of_every_dataset_is_stored(feed):
    result = feed.import_files(SAMPLE_FILES)

    expected_counts = {name: content.count("\n") - 1 for name, content in SAMPLE_FILES.items()}
    assert result["status"] == "succeeded"
    assert {dataset["dataset"]: dataset["row_count"] for dataset in result["datasets"]} == expected_counts
    assert {name: len(rows) for name, rows in get_all_stored_rows(feed.company).items()} == expected_counts


def test_values_are_stored_exactly(feed):
    feed.import_files(SAMPLE_FILES)

    assert get_stored_rows(feed.company, "level_sales")[1] == {
        "pos_code": "A",
        "date": date(2026, 11, 3),
        "level1_code": "01",
        "level1_name": "Caffè e tè",
        "level2_code": "001",
        "level2_name": 'Tè; verde, "bio"',
        "revenue": Decimal("1234.56"),
        "cost": 700,
        "qty": Decimal("1.234"),
    }


def test_backslash_is_stored_as_text(feed):
    feed.import_files(SAMPLE_FILES)

    assert get_stored_rows(feed.company, "level_sales")[2]["level1_name"] == "Città\\N"


@pytest.mark.parametrize("name", ["Total", "Totale convenienza", "Protezione totale", "#1", "Null"])
def test_name_that_resembles_a_marker_is_stored(feed, name):
    feed.import_files({"flyers": FLYERS_HEADER + f"F01,{name},2026-11-02,2026-11-29\n"})

    assert [row["name"] for row in get_stored_rows(feed.company, "flyers")] == [name]


def test_absent_optional_columns_give_empty_code_and_no_name(feed):
    feed.import_files({"level_sales": "pos_code,date,level1_code,level1_name,revenue,cost,qty\nA,2026-11-19,1,N,5,3,1"})

    [row] = get_stored_rows(feed.company, "level_sales")
    assert (row["level2_code"], row["level2_name"]) == ("", None)


def test_resending_changes_nothing(feed):
    feed.import_files(SAMPLE_FILES)
    expected = get_all_stored_rows(feed.company)

    assert feed.import_files(SAMPLE_FILES)["status"] == "succeeded"
    assert get_all_stored_rows(feed.company) == expected


def test_import_replaces_only_the_shops_and_dates_that_it_contains(feed):
    feed.import_files({"sale_docs": build_sale(1, pos_code="007")})
    feed.import_files({"sale_docs": build_sale(2, date="2026-11-18")})
    feed.import_files({"sale_docs": build_sale(3, hour=9)})

    feed.import_files({"sale_docs": build_sale(4, hour=10)})

    assert get_revenues(feed.company) == [1, 2, 4]


def test_import_leaves_other_companies_unchanged(feed, create_feed):
    feed.import_files({"sale_docs": build_sale(1)})

    create_feed().import_files({"sale_docs": build_sale(2)})

    assert get_revenues(feed.company) == [1]


def test_older_extraction_does_not_replace_newer_one(feed):
    feed.import_files({"sale_docs": build_sale(200)}, extracted_at=LATER)

    result = feed.import_files(
        {"sale_docs": build_sale(100, hour=9) + "A,2026-11-18,receipt,1,9,,1,50,0\n"}, extracted_at=EARLIER
    )

    assert (result["status"], result["skipped_partition_count"]) == ("succeeded", 1)
    assert get_revenues(feed.company) == [50, 200]


def test_older_extraction_skips_every_dataset(feed):
    first_result = feed.import_files(SAMPLE_FILES, extracted_at=LATER)

    result = feed.import_files(SAMPLE_FILES, extracted_at=EARLIER)

    expected = [dataset["replaced_partition_count"] for dataset in first_result["datasets"]]
    assert [dataset["skipped_partition_count"] for dataset in result["datasets"]] == expected


def test_uploads_with_equal_extraction_times_apply_in_order_of_receipt(feed):
    for revenue in (1, 2, 3):
        feed.upload_files({"sale_docs": build_sale(revenue)})

    feed.run_worker()

    assert get_revenues(feed.company) == [3]


def test_zero_row_clears_the_day_and_reports_it(feed, session):
    feed.import_files({"sale_docs": build_sale(100)})

    feed.import_files({"sale_docs": SALE_DOCS_HEADER + "A,2026-11-19,receipt,,0,,0,0.00,-0\n"})

    assert get_revenues(feed.company) == []
    assert session.scalars(select(FeedPartition.date).filter_by(company_id=feed.company.id)).all() == [TODAY]


def test_inventory_count_replaces_only_its_group(feed):
    feed.import_files({"inventory_counts": INVENTORY_COUNTS_HEADER + "A,2026-11-19,1,,5,5\nA,2026-11-19,2,,6,6\n"})

    feed.import_files({"inventory_counts": INVENTORY_COUNTS_HEADER + "A,2026-11-19,2,,7,6\n"})

    assert [row["counted_qty"] for row in get_stored_rows(feed.company, "inventory_counts")] == [5, 7]


def test_calendar_replaces_only_its_month(feed):
    feed.import_files({"working_days": build_calendar(month="2026-12", day_count=31)})
    feed.import_files({"working_days": build_calendar()})

    feed.import_files({"working_days": build_calendar().replace("true", "false")})

    rows = get_stored_rows(feed.company, "working_days")
    assert len(rows) == 61
    assert {row["date"].month for row in rows if row["open"]} == {12}


def test_flyer_is_replaced_by_id(feed):
    feed.import_files({"flyers": SAMPLE_FILES["flyers"]})

    feed.import_files({"flyers": FLYERS_HEADER + "F01,Renamed,2026-11-02,2026-11-29\n"})

    assert [row["name"] for row in get_stored_rows(feed.company, "flyers")] == ["Renamed", "Natale"]


def test_flyer_sales_may_refer_to_an_earlier_upload(feed):
    feed.import_files({"flyers": SAMPLE_FILES["flyers"]})

    assert feed.import_files({"flyer_sales": SAMPLE_FILES["flyer_sales"]})["status"] == "succeeded"


def test_error_in_one_file_stores_none_of_the_upload(feed):
    result = feed.import_files(SAMPLE_FILES | {"working_days": build_calendar(pos_code="Z")})

    assert result["status"] == "failed"
    assert not any(get_all_stored_rows(feed.company).values())
    assert feed.company.feed_last_sync is None


def test_dry_run_counts_rows_and_stores_nothing(feed):
    result = feed.import_files(SAMPLE_FILES, dry_run="true")

    assert (result["status"], result["row_count"]) == ("succeeded", 47)
    assert not any(get_all_stored_rows(feed.company).values())
    assert feed.company.feed_last_sync is None


def test_last_sync_is_the_latest_extraction_of_each_shop(feed, session):
    feed.import_files({"sale_docs": build_sale(1)}, extracted_at=LATER)
    feed.import_files({"sale_docs": build_sale(1, date="2026-11-18")}, extracted_at=EARLIER)

    shops = session.scalars(select(PointOfSale).filter_by(company_id=feed.company.id))
    expected = datetime.fromisoformat(LATER)
    assert {shop.code: shop.last_sync for shop in shops} == {"A": expected, "007": None}
    assert feed.company.feed_last_sync == expected


def test_extraction_time_defaults_to_the_time_of_receipt(feed):
    assert datetime.fromisoformat(feed.import_files({"sale_docs": build_sale(1)})["extracted_at"]) == NOW


def test_today_is_the_date_in_the_company_time_zone(feed, clock):
    clock.now = datetime(2026, 6, 30, 22, 30, tzinfo=UTC)

    assert feed.import_files({"sale_docs": build_sale(1, date="2026-07-01")})["status"] == "succeeded"


def test_expired_licence_does_not_stop_the_feed(create_feed):
    feed = create_feed(licence_expires=date(2020, 1, 1))

    assert feed.import_files({"sale_docs": build_sale(1)})["status"] == "succeeded"


def test_result_names_the_ignored_columns(feed):
    content = "pos_code,date,doc_type,hour,count,revenue,cost,Desk\nA,2026-11-19,receipt,9,1,5,3,2\n"

    assert feed.import_files({"sale_docs": content})["datasets"][0]["ignored_columns"] == ["Desk"]


@pytest.mark.parametrize("revenue", ["1", "invalid"])
def test_finished_import_notifies_the_apps(feed, monkeypatch, revenue):
    notified_company_ids = []
    monkeypatch.setattr(live, "notify_feed_updated", notified_company_ids.append)

    feed.import_files({"sale_docs": build_sale(revenue)})

    assert notified_company_ids == [feed.company.id]
