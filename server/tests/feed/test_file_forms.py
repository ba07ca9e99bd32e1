"""Every form of a file stores the same rows as the canonical one, or is refused with its cause."""

from datetime import date
from decimal import Decimal

import pytest
from hypothesis import given
from hypothesis import strategies as st

from tests.feed.file_forms import FILE_FORMS, FileForm, build_number_format
from tests.feed.samples import (
    SALE_DOCS_HEADER,
    SAMPLE_FILES,
    build_sale,
    create_sample_company,
    get_all_stored_rows,
    get_revenues,
    get_stored_rows,
    write_files,
)
from tillsight.feed import partitions
from tillsight.feed.importer import import_directory
from tillsight.feed.parsing.csv_file import BATCH_LENGTH

FORMS_WITH_FIELDS = [name for name, form in FILE_FORMS.items() if form.fields]


@pytest.fixture(autouse=True)
def skip_rollups(monkeypatch):
    """These tests read only the fact tables, and the rollups take most of a small import's time."""
    monkeypatch.setattr(partitions, "rebuild_rollups", lambda *arguments: None)


@pytest.fixture(scope="module")
def canonical_rows(app, tmp_path_factory):
    with app.app_context():
        company = create_sample_company()
        assert import_directory(company.id, write_files(tmp_path_factory.mktemp("feed"), SAMPLE_FILES)).errors == []
        return get_all_stored_rows(company)


def build_semicolon_sales(revenues=("1",), dates=("2026-11-19",)):
    pairs = [(revenue, day) for revenue in revenues for day in dates]
    rows = (f"A;{day};receipt;{index:05};9;;1;{revenue};0\n" for index, (revenue, day) in enumerate(pairs))
    return {"sale_docs": SALE_DOCS_HEADER.replace(",", ";") + "".join(rows)}


def get_dates(company):
    return [row["date"] for row in get_stored_rows(company, "sale_docs")]


@pytest.mark.parametrize("form_name", FILE_FORMS)
def test_uploaded_form_stores_the_canonical_rows(feed, canonical_rows, form_name):
    form = FILE_FORMS[form_name]

    result = feed.import_files(form.convert_files(SAMPLE_FILES), **form.fields)

    assert result["errors"] == []
    assert get_all_stored_rows(feed.company) == canonical_rows


@pytest.mark.parametrize("form_name", FILE_FORMS)
def test_form_on_the_command_line_stores_the_canonical_rows(feed, canonical_rows, run_command, tmp_path, form_name):
    form = FILE_FORMS[form_name]
    options = [f"--{name.replace('_', '-')}={value}" for name, value in form.fields.items()]

    result = run_command("import", feed.company.id, write_files(tmp_path, form.convert_files(SAMPLE_FILES)), *options)

    assert result.exit_code == 0, result.output
    assert get_all_stored_rows(feed.company) == canonical_rows


@pytest.mark.parametrize("form_name", FORMS_WITH_FIELDS)
def test_form_without_its_field_is_refused_with_the_field_name(feed, form_name):
    form = FILE_FORMS[form_name]

    errors = feed.import_files(form.convert_files(SAMPLE_FILES))["errors"]

    assert errors
    assert all(any(f"the {name} field" in error["message"] for name in form.fields) for error in errors)


@pytest.mark.parametrize("number", ["1.234", "1,234", "-12.500"])
def test_number_with_three_decimals_between_semicolons_is_ambiguous(feed, number):
    [error] = feed.import_files(build_semicolon_sales([number]))["errors"]

    assert (error["line"], error["column"]) == (2, "revenue")
    assert "ambiguous. Set the decimal_separator field" in error["message"]


@pytest.mark.parametrize(("separator", "expected"), [(".", Decimal("1.234")), (",", 1234)])
def test_decimal_separator_field_settles_an_ambiguous_number(feed, separator, expected):
    feed.import_files(build_semicolon_sales(["1.234"]), decimal_separator=separator)

    assert get_revenues(feed.company) == [expected]


@pytest.mark.parametrize(
    ("evidence", "expected"),
    [("5,5", 1234), ("1.000.000", 1234), ("0,125", 1234), ("5.5", Decimal("1.234")), ("1234.567", Decimal("1.234"))],
)
def test_later_number_settles_an_ambiguous_one(feed, evidence, expected):
    feed.import_files(build_semicolon_sales(["1.234", evidence]))

    assert get_revenues(feed.company)[0] == expected


def test_number_in_a_later_batch_settles_an_ambiguous_one(feed):
    feed.import_files(build_semicolon_sales(["1.234", *["1"] * (BATCH_LENGTH // 20), "5,5"]))

    assert get_revenues(feed.company)[0] == 1234


def test_three_decimals_between_commas_are_canonical(feed):
    feed.import_files({"sale_docs": build_sale("1.234")})

    assert get_revenues(feed.company) == [Decimal("1.234")]


def test_decimal_comma_written_as_a_formula_settles_a_number_between_commas(feed):
    feed.import_files({"sale_docs": build_sale("1.234") + 'A,2026-11-19,receipt,1,11,,1,"=""5,5""",0\n'})

    assert get_revenues(feed.company) == [1234, Decimal("5.5")]


def test_quoted_number_with_a_comma_and_three_digits_is_ambiguous(feed):
    [error] = feed.import_files({"sale_docs": build_sale('"1,234"')})["errors"]

    assert "decimal_separator" in error["message"]


def test_mixed_decimal_separators_are_refused(feed):
    [error] = feed.import_files(build_semicolon_sales(["5,5", "5.5"]))["errors"]

    assert (error["line"], error["message"]) == (
        3,
        "'5.5' contradicts the decimal_separator of this file, which is ','.",
    )


@pytest.mark.parametrize("day", ["03/04/2026", "19/11/26"])
def test_date_with_two_readings_is_ambiguous(feed, day):
    [error] = feed.import_files(build_semicolon_sales(dates=[day]))["errors"]

    assert (error["line"], error["column"]) == (2, "date")
    assert "ambiguous. Set the date_order field" in error["message"]


@pytest.mark.parametrize(("evidence", "expected"), [("19/11/2026", date(2026, 4, 3)), ("11/19/2026", date(2026, 3, 4))])
def test_later_date_settles_an_ambiguous_one(feed, evidence, expected):
    feed.import_files(build_semicolon_sales(dates=["03/04/2026", evidence]))

    assert get_dates(feed.company) == [expected, date(2026, 11, 19)]


def test_date_with_equal_day_and_month_is_not_ambiguous(feed):
    feed.import_files(build_semicolon_sales(dates=["04/04/2026"]))

    assert get_dates(feed.company) == [date(2026, 4, 4)]


def test_mixed_date_orders_are_refused(feed):
    [error] = feed.import_files(build_semicolon_sales(dates=["18/11/2026", "11/19/2026"]))["errors"]

    assert "contradicts the date_order" in error["message"]


@pytest.mark.parametrize("month", ["2026-10", "10/2026", "ott 2026", "October 2026"])
def test_month_may_omit_the_day(feed, month):
    feed.import_files({"stock_months": SAMPLE_FILES["stock_months"].replace("2026-10-01", month)})

    assert get_stored_rows(feed.company, "stock_months")[1]["month"] == date(2026, 10, 1)


@given(
    revenues=st.lists(
        st.builds(lambda digits, places: Decimal(digits).scaleb(-places), st.integers(1, 10**7), st.integers(0, 4)),
        min_size=1,
        max_size=3,
    ),
    separators=st.sampled_from([(".", ","), (",", "."), ("", ","), ("", "."), (" ", ",")]),
    delimiter=st.sampled_from(";\t"),
)
def test_number_is_read_exactly_or_refused_as_ambiguous(create_feed, revenues, separators, delimiter):
    feed = create_feed()
    rows = "".join(f"A,2026-11-19,receipt,1,{hour},,1,{revenue:f},0\n" for hour, revenue in enumerate(revenues))
    form = FileForm(delimiter=delimiter, format_number=build_number_format(*separators))

    errors = feed.import_files(form.convert_files({"sale_docs": SALE_DOCS_HEADER + rows}))["errors"]

    assert all("ambiguous" in error["message"] for error in errors)
    assert get_revenues(feed.company) == ([] if errors else revenues)


@pytest.mark.parametrize("hour", ["09", "09:00", "9:00:00", "9.00"])
def test_hour_may_be_written_as_a_time(feed, hour):
    feed.import_files({"sale_docs": build_sale(1, hour=hour)})

    assert [row["hour"] for row in get_stored_rows(feed.company, "sale_docs")] == [9]
