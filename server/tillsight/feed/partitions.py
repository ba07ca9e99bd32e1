"""Replaces stored partitions with the staged ones."""

from uuid import UUID

from tillsight.feed.datasets import NUMBER_TYPES
from tillsight.feed.schemas import DatasetResult
from tillsight.feed.sql import build_partition_condition, execute_sql, join_names
from tillsight.feed.staging import StagedFile
from tillsight.stats.rollups import rebuild_rollups


def discard_outdated_partitions(staged: StagedFile) -> DatasetResult:
    """Remove the staged partitions, and their rows, for which a later extraction is stored."""
    dataset = staged.dataset
    same_key = " AND ".join(f"stored.{name} = staged.{name}" for name in ["company_id", *dataset.partition_key])
    skipped_count = execute_sql(
        f"""DELETE FROM {staged.partition_table} AS staged WHERE extracted_at < (
            SELECT extracted_at FROM {dataset.partition_model.__tablename__} AS stored
            WHERE dataset = :dataset AND {same_key}
        )""",
        dataset=dataset.name,
    ).rowcount
    if skipped_count:
        execute_sql(
            f"""DELETE FROM {staged.row_table} AS fact WHERE NOT EXISTS (
                SELECT FROM {staged.partition_table} AS staged
                WHERE {build_partition_condition(dataset, "fact", "staged")}
            )"""
        )
    return DatasetResult(
        dataset=dataset.name,
        row_count=staged.row_count,
        replaced_partition_count=execute_sql(f"SELECT count(*) FROM {staged.partition_table}").scalar_one(),
        skipped_partition_count=skipped_count,
        ignored_columns=list(staged.ignored_columns),
    )


def replace_partitions(company_id: UUID, staged: StagedFile) -> None:
    replace_facts(company_id, staged)
    record_partitions(staged)
    if staged.dataset.has_shop:
        rows = execute_sql(f"SELECT DISTINCT pos_id, date FROM {staged.partition_table} ORDER BY pos_id, date")
        if partitions := [(pos_id, date) for pos_id, date in rows]:
            rebuild_rollups(company_id, staged.dataset.name, partitions)


def replace_facts(company_id: UUID, staged: StagedFile) -> None:
    dataset = staged.dataset
    execute_sql(
        f"""DELETE FROM {dataset.name} AS fact USING {staged.partition_table} AS staged
        WHERE fact.company_id = staged.company_id AND {build_partition_condition(dataset, "fact", "staged")}"""
    )
    has_figure = " OR ".join(f"{column.name} <> 0" for column in dataset.columns if column.type in NUMBER_TYPES)
    execute_sql(
        f"""INSERT INTO {dataset.name} (company_id, {join_names(dataset.columns)})
        SELECT :company_id, {join_names(dataset.columns)} FROM {staged.row_table} WHERE {has_figure or "true"}""",
        company_id=company_id,
    )


def record_partitions(staged: StagedFile) -> None:
    table_name = staged.dataset.partition_model.__tablename__
    names = ", ".join(["company_id", *staged.dataset.partition_key, "extracted_at"])
    execute_sql(
        f"""INSERT INTO {table_name} (dataset, {names}) SELECT :dataset, {names} FROM {staged.partition_table}
        ON CONFLICT ON CONSTRAINT pk_{table_name} DO UPDATE SET extracted_at = excluded.extracted_at""",
        dataset=staged.dataset.name,
    )
