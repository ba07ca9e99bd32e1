"""Sums that are derived from the fact tables."""

from collections.abc import Collection
from datetime import date
from uuid import UUID


def rebuild_rollups(company_id: UUID, dataset: str, partitions: Collection[tuple[UUID, date]]) -> None:
    """Update the rollups for the replaced `(pos_id, date)` partitions of `dataset`, in the import's transaction."""
