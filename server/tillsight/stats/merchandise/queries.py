"""Execution of SQL that is restricted to a scope."""

from collections.abc import Sequence
from functools import cache
from typing import Any

from sqlalchemy import Row, text

from tillsight.database import db
from tillsight.stats.rollups.tables import WHOLE_COMPANY_ID
from tillsight.stats.scope import StatsScope

Record = Row[*tuple[Any, ...]]
parse_sql = cache(text)


def fetch_rows(scope: StatsScope, sql: str, **parameters: object) -> Sequence[Record]:
    """Run `sql` with `:company_id`, `:today`, `:pos_ids` and, for rollups with company rows, `:summed_pos_ids`."""
    pos_ids = scope.pos_ids
    scope_parameters = {
        "company_id": scope.company.id,
        "today": scope.today,
        "pos_ids": pos_ids,
        "summed_pos_ids": [WHOLE_COMPANY_ID] if scope.is_whole_company else pos_ids,
    }
    return db.session.execute(parse_sql(sql), scope_parameters | parameters).all()
