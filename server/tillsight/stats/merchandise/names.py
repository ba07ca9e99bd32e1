"""The most recent names of groups, brands and operators, as sent by the shops of a scope."""

from collections.abc import Iterable, Mapping, Sequence
from uuid import UUID

from tillsight.stats.merchandise.models import Dimension
from tillsight.stats.merchandise.queries import fetch_rows
from tillsight.stats.merchandise.schemas import FilterOption
from tillsight.stats.scope import StatsScope

# A shop's id and one of its operator codes.
Operator = tuple[UUID, str]


def build_name_sql(dimension: Dimension, code: str, shops: str = "ANY(:pos_ids)") -> str:
    """Return SQL for the name of the SQL expression `code`, or for the code itself where no name was sent."""
    return f"""coalesce((
        SELECT name FROM merchandise_names names
        WHERE names.company_id = :company_id AND names.dimension = '{dimension}' AND names.code = {code}
          AND names.pos_id = {shops}
        ORDER BY names.named_on DESC, names.pos_id DESC, names.dataset DESC LIMIT 1
    ), {code})"""


def load_names(scope: StatsScope, dimension: Dimension, codes: Iterable[str]) -> dict[str, str]:
    name_sql = build_name_sql(dimension, "codes.code")
    sql = f"SELECT code, {name_sql} AS name FROM unnest(CAST(:codes AS text[])) codes (code)"
    return {row.code: row.name for row in fetch_rows(scope, sql, codes=list(codes))}


def load_operator_names(scope: StatsScope, operators: Sequence[Operator]) -> dict[Operator, str]:
    sql = f"""
        SELECT {build_name_sql(Dimension.operator, "operators.code", "operators.pos_id")}
        FROM unnest(CAST(:operator_pos_ids AS uuid[]), CAST(:codes AS text[])) WITH ORDINALITY operators (pos_id, code)
        ORDER BY ordinality
    """
    rows = fetch_rows(
        scope, sql, operator_pos_ids=[pos_id for pos_id, _ in operators], codes=[code for _, code in operators]
    )
    return {operator: name for operator, (name,) in zip(operators, rows, strict=True)}


def build_options(names: Mapping[str, str]) -> list[FilterOption]:
    options = (FilterOption(code=code, name=name) for code, name in names.items())
    return sorted(options, key=lambda option: (option.name.casefold(), option.code))
