"""The most recent department and group names, kept for each shop and for the whole company."""

from collections.abc import Collection
from datetime import date
from uuid import UUID

from sqlalchemy import text

from tillsight.database import db
from tillsight.stats.rollups.rebuild import ALL_SHOPS, group_shops_by_dates
from tillsight.stats.rollups.sums import Key
from tillsight.stats.scope import WHOLE_COMPANY_ID, StatsScope

UPSERT_NAMES = """
    INSERT INTO level_names AS stored
        (company_id, pos_id, level1_code, level2_code, has_group_name, date, level1_name, level2_name)
    SELECT :company_id, target.pos_id, latest.*
    FROM unnest(CAST(:pos_ids AS uuid[])) AS target (pos_id)
    CROSS JOIN LATERAL (
        SELECT DISTINCT ON (1, 2, 3)
            level1_code, level2_code, coalesce(level2_name, '') <> '', max(date), level1_name, level2_name
        FROM {table}
        WHERE company_id = :company_id AND {condition}
        GROUP BY level1_code, level2_code, level1_name, level2_name
        ORDER BY 1, 2, 3, max(date) DESC, level1_name, level2_name
    ) AS latest
    ON CONFLICT (company_id, pos_id, level1_code, level2_code, has_group_name) DO UPDATE
    SET date = excluded.date, level1_name = excluded.level1_name, level2_name = excluded.level2_name
    WHERE excluded.date >= stored.date
"""
UPSERT_FROM_DATES = text(
    UPSERT_NAMES.format(table="level_sales", condition="pos_id = target.pos_id AND date = ANY(:dates)")
)
UPSERT_FROM_HISTORY = text(UPSERT_NAMES.format(table="level_sales", condition="pos_id = target.pos_id"))
UPSERT_FROM_SHOPS = text(UPSERT_NAMES.format(table="level_names", condition=ALL_SHOPS))
DELETE_NAMES = text("DELETE FROM level_names WHERE company_id = :company_id AND pos_id = ANY(:pos_ids)")

SELECT_SHOPS_WITH_WITHDRAWN_NAMES = text("""
    SELECT DISTINCT pos_id FROM level_names AS stored
    WHERE company_id = :company_id AND pos_id = ANY(:pos_ids) AND date = ANY(:dates)
        AND has_group_name IS DISTINCT FROM (
            SELECT coalesce(level2_name, '') <> '' FROM level_sales
            WHERE (company_id, pos_id, date, level1_code, level2_code)
                = (stored.company_id, stored.pos_id, stored.date, stored.level1_code, stored.level2_code)
        )
""")
SELECT_NAMES = """
    SELECT level1_code, level2_code, level1_name, level2_name FROM level_names
    WHERE company_id = :company_id AND pos_id = ANY(:summed_pos_ids) AND level1_code = ANY(:department_codes)
    GROUP BY 1, 2, 3, 4
    ORDER BY max(date), level1_name DESC, level2_name DESC
"""


def rebuild_level_names(company_id: UUID, partitions: Collection[tuple[UUID, date]]) -> None:
    """A shop's whole history is read only when a correction removed the row that a name came from."""
    for dates, pos_ids in group_shops_by_dates(partitions).items():
        parameters = {"company_id": company_id, "pos_ids": pos_ids, "dates": sorted(dates)}
        if corrected_pos_ids := db.session.scalars(SELECT_SHOPS_WITH_WITHDRAWN_NAMES, parameters).all():
            for statement in (DELETE_NAMES, UPSERT_FROM_HISTORY):
                db.session.execute(statement, parameters | {"pos_ids": corrected_pos_ids})
        db.session.execute(UPSERT_FROM_DATES, parameters)

    for statement in (DELETE_NAMES, UPSERT_FROM_SHOPS):
        db.session.execute(statement, {"company_id": company_id, "pos_ids": [WHOLE_COMPANY_ID]})


def load_level_names(scope: StatsScope, department_codes: Collection[str]) -> dict[Key, str]:
    """Return the latest names that the shops of `scope` sent, by department key and by group key."""
    rows = scope.fetch_rows(SELECT_NAMES, department_codes=list(department_codes)) if department_codes else []
    names: dict[Key, str] = {}
    for department_code, group_code, department_name, group_name in rows:
        if department_name:
            names[department_code,] = department_name
        if group_name:
            names[department_code, group_code] = group_name
    return names
