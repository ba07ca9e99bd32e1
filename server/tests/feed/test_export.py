"""An export, imported into a new company, gives the same rows and the same statistics."""

import re
from datetime import timedelta

import pytest
from hypothesis import given
from hypothesis import strategies as st
from sqlalchemy import select

from tests.factories import NOW, create_user, get_auth_headers
from tests.feed.samples import (
    INVENTORY_COUNTS_HEADER,
    LEVEL_SALES_HEADER,
    SAMPLE_FILES,
    build_sale,
    get_all_stored_rows,
    read_rows,
)
from tillsight.companies.models import PointOfSale
from tillsight.feed.parsing.text import escape_text, unescape_text

CLEARING_FILES = {
    "sale_docs": "pos_code,date,doc_type,hour,count,revenue,cost\n007,2026-11-19,invoice,0,0,0,0\n",
    "level_sales": LEVEL_SALES_HEADER + "007,2026-11-19,1,N,,,0,0,0\n",
    "flyer_sales": "flyer_id,pos_code,date,group_code,revenue,cost,qty\nF02,A,2026-11-19,1,0,0,0\n",
    "stock_months": SAMPLE_FILES["stock_months"].splitlines()[0] + "\nA,2026-11-01,1,1,,,0,0,0,0,0\n",
    "inventory_counts": INVENTORY_COUNTS_HEADER + "A,2026-11-18,001,,0,0\n",
    "guarantees": "guarantee_id,pos_code,date,operator_code,operator_name,value\n1,A,2026-11-19,1,N,0\n",
}
REQUIRED_PARAMETERS = {"/stats/levels": {"level1": "department", "level2": "group"}}


@pytest.fixture
def source(feed):
    """A company with every dataset, several extraction times and a cleared partition of each kind."""
    uploads = [
        (SAMPLE_FILES, "2026-11-19T11:05:00Z"),
        (CLEARING_FILES, "2026-11-19T13:10:00Z"),
        ({"sale_docs": build_sale(40, date="2025-11-20")}, "2025-11-21T00:00:00Z"),
    ]
    for files, extracted_at in uploads:
        assert feed.import_files(files, extracted_at=extracted_at)["errors"] == []
    return feed.company


@pytest.fixture
def export_directory(source, run_command, tmp_path):
    assert run_command("export", source.id, tmp_path / "export").exit_code == 0
    return tmp_path / "export"


@pytest.fixture
def target(export_directory, create_feed, run_command, clock):
    company = create_feed().company
    clock.now = NOW + timedelta(hours=1)
    result = run_command("import", company.id, export_directory)
    assert result.exit_code == 0, result.output
    return company


def read_statistics(app, client, session, company):
    """Return the response of every statistics route, for each shop and the total, with shop ids replaced by codes."""
    shop_ids = {shop.code: shop.id for shop in session.scalars(select(PointOfSale).filter_by(company_id=company.id))}
    headers = get_auth_headers(create_user(company))
    rules = [rule.rule for rule in app.url_map.iter_rules() if rule.rule.startswith(("/home", "/stats/"))]
    responses = {}
    for rule in rules:
        for code, pos_id in {"total": None, **shop_ids}.items():
            query = REQUIRED_PARAMETERS.get(rule, {}) | {"pos": pos_id}
            response = client.get(re.sub("<.+>", "F01", rule), query_string=query, headers=headers)
            assert response.status_code == 200, (rule, response.json)
            responses[rule, code] = response.text
    for code, pos_id in shop_ids.items():
        responses = {key: body.replace(str(pos_id), code) for key, body in responses.items()}
    return responses


def test_round_trip_gives_the_same_rows(source, target):
    assert get_all_stored_rows(target) == get_all_stored_rows(source)


def test_round_trip_gives_identical_statistics(app, client, session, source, target):
    expected = read_statistics(app, client, session, source)

    assert ("/home", "total") in expected
    assert read_statistics(app, client, session, target) == expected


def test_export_of_the_imported_export_is_identical(target, export_directory, run_command, tmp_path):
    run_command("export", target.id, tmp_path / "second")

    expected = {path.name: path.read_bytes() for path in export_directory.iterdir()}
    assert {path.name: path.read_bytes() for path in (tmp_path / "second").iterdir()} == expected


def test_formula_is_exported_as_text_and_negative_value_as_number(export_directory):
    rows = read_rows((export_directory / "guarantees.csv").read_text("utf-8-sig"))

    assert ["0001", "A", "2026-11-18", "007", "Niccolò", "-1049.9", "2026-11-19T11:05:00+00:00"] in rows
    assert ["0002", "007", "2026-11-18", "7", "'=1+1", "12.5", "2026-11-19T11:05:00+00:00"] in rows


def test_export_holds_no_rows_of_other_companies(source, create_feed, run_command, tmp_path):
    result = run_command("export", create_feed().company.id, tmp_path)

    assert result.output.count(": 0 rows") == len(SAMPLE_FILES)


@given(st.text("'\"=+-@a1", max_size=6))
def test_escaped_text_is_no_formula_and_is_restored(text):
    escaped_text = escape_text(text)

    assert not escaped_text.startswith(tuple("=+-@"))
    assert unescape_text(escaped_text) == text
