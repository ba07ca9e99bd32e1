"""Invalid files fail with the line, the column and the cause."""

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from tests.factories import create_shop
from tests.feed.samples import FLYERS_HEADER, SALE_DOCS_HEADER, SAMPLE_FILES, build_calendar, build_sale, read_rows

VALID_ROW = "A,2026-11-18,receipt,1,10,,1,5,3\n"


def replace_cell(dataset_name, column, value):
    """Return the dataset's sample with `value` in the first row."""
    header, first_row, *_ = read_rows(SAMPLE_FILES[dataset_name])
    first_row[header.index(column)] = value
    lines = SAMPLE_FILES[dataset_name].splitlines(keepends=True)
    quoted_cells = (cell.replace('"', '""') for cell in first_row)
    return "".join([lines[0], ",".join(f'"{cell}"' for cell in quoted_cells), "\n", *lines[2:]])


def get_only_error(feed, files, **fields):
    result = feed.import_files(files, **fields)
    assert result["status"] == "failed"
    [error] = result["errors"]
    return error


@pytest.mark.parametrize(
    ("dataset_name", "column", "value", "cause"),
    [
        ("sale_docs", "pos_code", "7", "Unknown shop '7'"),
        ("sale_docs", "pos_code", "", "missing"),
        ("sale_docs", "date", "2026-11-20", "future"),
        ("sale_docs", "date", "2026-02-30", "not a date"),
        ("sale_docs", "date", "0001-01-01", "outside the range"),
        ("sale_docs", "date", "46345", "not a date"),
        ("sale_docs", "date", "2026-11", "not a date"),
        ("sale_docs", "date", "2026-11-18T23:00:00Z", "not a date"),
        ("sale_docs", "doc_type", "refund", "not one of receipt"),
        ("sale_docs", "hour", "24", "whole hour"),
        ("sale_docs", "hour", "9:30", "whole hour"),
        ("sale_docs", "count", "1.5", "whole number"),
        ("sale_docs", "count", "-1", "whole number"),
        ("sale_docs", "count", "9" * 30, "whole number"),
        ("sale_docs", "revenue", "", "missing"),
        ("sale_docs", "revenue", "NaN", "not a number"),
        ("sale_docs", "revenue", "Infinity", "not a number"),
        ("sale_docs", "revenue", "1.2E+5", "not a number"),
        ("sale_docs", "revenue", "$5", "not a number"),
        ("sale_docs", "revenue", "-", "not a number"),
        ("sale_docs", "revenue", "-5-", "not a number"),
        ("sale_docs", "revenue", "12,34.5", "not a number"),
        ("sale_docs", "revenue", "1\n2", "line break"),
        ("sale_docs", "revenue", "1.23456", "more than 4 decimal places"),
        ("sale_docs", "revenue", "1" + "0" * 12, "more than 12 digits"),
        ("sale_docs", "revenue", "9" * 5000, "longer than"),
        ("sale_docs", "desk_code", "x" * 101, "longer than 100"),
        ("sale_docs", "desk_code", "8,00123E+12", "spreadsheet has rounded"),
        ("sale_docs", "desk_code", "Totale", "total row"),
        ("sale_docs", "operator_code", "NULL", "missing value"),
        ("level_sales", "level2_code", "\\N", "missing value"),
        ("level_sales", "level2_code", "#N/D", "error value"),
        ("level_sales", "level2_name", "#RIF!", "error value"),
        ("level_sales", "level2_name", "TOTALE REPARTO", "total row"),
        ("level_sales", "level1_name", "x" * 201, "longer than 200"),
        ("level_sales", "level1_name", "a\0b", "NUL"),
        ("flyers", "end", "9999-12-31", "outside the range"),
        ("flyers", "end", "2026-11-01", "before start"),
        ("stock_months", "month", "2026-10-31", "first day"),
        ("stock_months", "month", "2026-12-01", "future"),
        ("inventory_counts", "date", "2026-11-20", "future"),
        ("guarantees", "operator_code", " ", "missing"),
        ("working_days", "open", "maybe", "neither true nor false"),
    ],
    ids=lambda value: ascii(value[:20]),
)
def test_invalid_value_is_reported_with_line_and_column(feed, dataset_name, column, value, cause):
    error = get_only_error(feed, {dataset_name: replace_cell(dataset_name, column, value)})

    assert (error["dataset"], error["line"], error["column"]) == (dataset_name, 2, column)
    assert cause in error["message"]


@pytest.mark.parametrize(
    ("content", "line", "cause"),
    [
        ("", 1, "empty"),
        (VALID_ROW, 1, "is a header"),
        (VALID_ROW + build_sale(1), 1, "above the header"),
        ("Title\n" + SALE_DOCS_HEADER.replace(",cost", ""), 2, "lacks cost"),
        (SALE_DOCS_HEADER.replace("cost", "cost,Cost"), 1, "more than once"),
        (SALE_DOCS_HEADER + VALID_ROW + "A,2026-11-19,receipt,1,10,,1,5\n", 3, "8 cells"),
        (build_sale("12,50"), 2, "quotation marks"),
        (SALE_DOCS_HEADER + VALID_ROW + 'A,2026-11-19,receipt,"1,10,,1,5,3\n' + VALID_ROW, 3, "quotation marks"),
        (SALE_DOCS_HEADER + "x" * 100_000, 2, "longer than 32000"),
        ("x" * 100_000, 1, "longer than 32000"),
        ((SALE_DOCS_HEADER + VALID_ROW).encode() + b"\xe8\n", 3, "encoding field"),
        (SALE_DOCS_HEADER.encode("utf-16-le"), 1, "encoding field"),
        (b"PK\x03\x04\x14\x00\x06\x00", 1, "UTF-8 CSV"),
    ],
    ids=lambda value: ascii(value)[-20:],
)
def test_malformed_file_is_reported_with_its_line(feed, content, line, cause):
    error = get_only_error(feed, {"sale_docs": content})

    assert error["line"] == line
    assert cause in error["message"]


def test_decimal_comma_cannot_shift_values_into_an_empty_last_column(feed):
    content = "pos_code,date,doc_type,hour,count,revenue,cost,desk_code\nA,2026-11-19,receipt,9,1,12,50,8,\n"

    assert "9 cells" in get_only_error(feed, {"sale_docs": content})["message"]


def test_stray_quotation_marks_in_an_ignored_column_cannot_hide_rows(feed):
    rows = [f"{note},{VALID_ROW.replace(',10,', f',{hour},')}" for hour, note in enumerate(['"Promo', 'TV 32"'])]

    error = get_only_error(feed, {"sale_docs": "note," + SALE_DOCS_HEADER + "".join(rows)})

    assert error["line"] == 2
    assert "contains the following rows" in error["message"]


def test_short_date_with_a_month_name_is_not_read_day_first_against_the_date_order(feed):
    error = get_only_error(feed, {"sale_docs": build_sale(1, date="26-Nov-19")}, date_order="ymd")

    assert "contradicts the date_order" in error["message"]


def test_line_counts_titles_empty_lines_and_line_breaks_in_cells(feed):
    content = "Title\n\nnote," + SALE_DOCS_HEADER + f'\n"two\nlines",{VALID_ROW},{VALID_ROW.replace("A", "Z")}'

    assert get_only_error(feed, {"sale_docs": content})["line"] == 7


def test_undecodable_byte_far_into_the_file_has_its_line(feed):
    content = (SALE_DOCS_HEADER + "\n" * 20_000).encode() + b"\xe8\n"

    assert get_only_error(feed, {"sale_docs": content})["line"] == 20_002


def test_repeated_key_names_both_lines(feed):
    error = get_only_error(feed, {"sale_docs": SALE_DOCS_HEADER + VALID_ROW + "A,18/11/2026,Receipt,1,10,,0,0,0\n"})

    assert error["line"] == 3
    assert error["message"].endswith("of line 2.")


def test_repeated_key_is_reported_by_a_dry_run(feed):
    assert get_only_error(feed, {"sale_docs": SALE_DOCS_HEADER + VALID_ROW * 2}, dry_run="true")["line"] == 3


def test_incomplete_calendar_month_names_a_missing_date(feed):
    error = get_only_error(feed, {"working_days": build_calendar(day_count=29)})

    assert (error["line"], error["column"]) == (2, "date")
    assert "2026-11-30 is missing" in error["message"]


def test_unknown_flyer_is_reported(feed):
    flyers = FLYERS_HEADER + "F01,Name,2026-11-01,2026-11-30\n"

    error = get_only_error(feed, {"flyers": flyers, "flyer_sales": replace_cell("flyer_sales", "flyer_id", "F1")})

    assert (error["dataset"], error["line"], error["column"]) == ("flyer_sales", 2, "flyer_id")


def test_shop_of_another_company_is_unknown(feed, company):
    create_shop(company, "OTHER")

    assert "Unknown shop" in get_only_error(feed, {"sale_docs": build_sale(1, pos_code="OTHER")})["message"]


@pytest.mark.parametrize(("value", "cause"), [("2026-11-19T12:00:00", "offset"), ("2026-11-20T00:00:00Z", "future")])
def test_invalid_extraction_time_of_a_row_is_reported(feed, value, cause):
    content = f"extracted_at,{SALE_DOCS_HEADER}{value},{VALID_ROW}"

    assert cause in get_only_error(feed, {"sale_docs": content})["message"]


def test_only_the_first_100_errors_are_reported(feed):
    content = SALE_DOCS_HEADER + "Z,2026-11-18,receipt,1,10,,1,5,x\n" * 500

    errors = feed.import_files({"sale_docs": content})["errors"]

    assert [error["line"] for error in errors] == sorted([*range(2, 52)] * 2)


@settings(max_examples=80)
@given(
    dataset_name=st.sampled_from(list(SAMPLE_FILES)),
    position=st.integers(0, 400),
    removed_length=st.integers(0, 12),
    inserted=st.binary(max_size=4) | st.text('0123456789,;."\\\t\r\n\0-/eN', max_size=14).map(str.encode),
)
def test_damaged_file_succeeds_or_fails_with_a_line(feed, dataset_name, position, removed_length, inserted):
    content = SAMPLE_FILES[dataset_name].encode()
    position %= len(content)

    result = feed.import_files({dataset_name: content[:position] + inserted + content[position + removed_length :]})

    assert result["status"] == ("failed" if result["errors"] else "succeeded")
    assert all(error["line"] >= 1 for error in result["errors"])
