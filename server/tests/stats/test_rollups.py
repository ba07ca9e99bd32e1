"""The migration fills each rollup at once and the rebuild does so upload by upload. Their rows are equal."""

from contextlib import contextmanager
from datetime import date, timedelta

import pytest
from alembic.migration import MigrationContext
from alembic.operations import Operations
from alembic.script import ScriptDirectory
from hypothesis import Phase, given, settings
from hypothesis import strategies as st
from sqlalchemy import delete, select

from tests.stats.strategies import store_history, uploads
from tillsight.app import MIGRATIONS_DIRECTORY
from tillsight.stats.periods import Period
from tillsight.stats.rollups import rebuild_rollups
from tillsight.stats.rollups.sources import ROLLUPS_BY_DATASET
from tillsight.stats.rollups.spans import Span, get_span_period, split_period
from tillsight.stats.rollups.tables import level_names

TABLES = [level_names, *(rollup.table for rollups in ROLLUPS_BY_DATASET.values() for rollup in rollups)]
# Each example stores a company, which makes shrinking take minutes.
STORING_EXAMPLES = settings(max_examples=8, phases=[Phase.generate])


@contextmanager
def rerun_rollup_migrations(session):
    revisions = list(ScriptDirectory(MIGRATIONS_DIRECTORY).iterate_revisions("heads", "0002"))
    try:
        with Operations.context(MigrationContext.configure(session.connection())):
            for revision in revisions:
                revision.module.downgrade()
            for revision in reversed(revisions):
                revision.module.upgrade()
        yield
    finally:
        session.rollback()


def read_rollups(session, company_id):
    return {table.name: set(session.execute(select(table).filter_by(company_id=company_id))) for table in TABLES}


@STORING_EXAMPLES
@given(uploads)
def test_migration_fills_rollups_from_stored_facts(session, uploads):
    company_id = store_history(uploads).company_id
    expected = read_rollups(session, company_id)
    with rerun_rollup_migrations(session):
        assert read_rollups(session, company_id) == expected


@STORING_EXAMPLES
@given(uploads)
def test_rebuild_of_several_shops_equals_rebuilds_of_each(session, uploads):
    history = store_history(uploads)
    expected = read_rollups(session, history.company_id)
    for table in TABLES:
        session.execute(delete(table).filter_by(company_id=history.company_id))
    for dataset, rows in (("sale_docs", history.sales), ("level_sales", history.level_sales)):
        partitions = {(history.pos_ids[row["shop_index"]], row["date"]) for row in rows}
        rebuild_rollups(history.company_id, dataset, partitions)
    assert read_rollups(session, history.company_id) == expected


@pytest.mark.parametrize("spans", [tuple(Span), (Span.day, Span.month)])
@settings(max_examples=200)
@given(start=st.dates(date(2023, 1, 1), date(2025, 1, 1)), length=st.integers(0, 365))
def test_split_covers_period_once_with_whole_spans(spans, start, length):
    period = Period(start, start + timedelta(days=length))
    parts = list(split_period(period, spans))
    assert [day for _, dates in parts for day in dates.iterate_dates()] == list(period.iterate_dates())
    for span, dates in parts:
        assert Period(get_span_period(span, dates.start).start, get_span_period(span, dates.end).end) == dates


def test_split_prefers_longest_span():
    assert list(split_period(Period(date(2026, 1, 1), date(2026, 11, 19)), tuple(Span))) == [
        (Span.month, Period(date(2026, 1, 1), date(2026, 10, 31))),
        (Span.week, Period(date(2026, 11, 1), date(2026, 11, 14))),
        (Span.day, Period(date(2026, 11, 15), date(2026, 11, 19))),
    ]
