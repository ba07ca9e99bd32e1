"""The most recent names of groups, brands and operators, as sent by the shops of a scope."""

from collections.abc import Iterable, Mapping, Sequence

from tillsight.stats.merchandise.models import Dimension
from tillsight.stats.merchandise.schemas import FilterOption
from tillsight.stats.rollups.sums import Key
from tillsight.stats.scope import StatsScope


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
    return {row.code: row.name for row in scope.fetch_rows(sql, codes=list(codes))}


def load_operator_names(scope: StatsScope, operators: Sequence[Key]) -> list[str]:
    """Return the name of each `(shop index, operator code)` in `operators`."""
    name_sql = build_name_sql(Dimension.operator, "operators.code", "(CAST(:pos_ids AS uuid[]))[shop_index + 1]")
    sql = f"""
        SELECT {name_sql} AS name
        FROM unnest(CAST(:indexes AS integer[]), CAST(:codes AS text[])) WITH ORDINALITY operators (shop_index, code)
        ORDER BY ordinality
    """
    rows = scope.fetch_rows(sql, indexes=[index for index, _ in operators], codes=[code for _, code in operators])
    return [name for (name,) in rows]


def build_options(names: Mapping[str, str]) -> list[FilterOption]:
    return [
        {"code": code, "name": names[code]} for code in sorted(names, key=lambda code: (names[code].casefold(), code))
    ]
