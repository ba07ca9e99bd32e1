"""Sums that are derived from the fact tables."""

from collections.abc import Collection
from datetime import date
from uuid import UUID

from tillsight.stats.merchandise.rollups import rebuild_merchandise_rollups
from tillsight.stats.rollups.level_names import rebuild_level_names
from tillsight.stats.rollups.planner import prefer_hash_aggregation
from tillsight.stats.rollups.rebuild import rebuild_rollup
from tillsight.stats.rollups.sources import ROLLUPS_BY_DATASET


def rebuild_rollups(company_id: UUID, dataset: str, partitions: Collection[tuple[UUID, date]]) -> None:
    """Update the rollups for the replaced `(pos_id, date)` partitions of `dataset`, in the import's transaction."""
    if not partitions:
        return
    with prefer_hash_aggregation():
        for rollup in ROLLUPS_BY_DATASET.get(dataset, ()):
            rebuild_rollup(rollup, company_id, partitions)
        if dataset == "level_sales":
            rebuild_level_names(company_id, partitions)
    rebuild_merchandise_rollups(company_id, dataset, partitions)
