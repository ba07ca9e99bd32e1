"""Imports a set of files in one transaction. HTTP uploads and the command line both end here."""

from collections.abc import Mapping
from dataclasses import replace
from datetime import datetime
from pathlib import Path
from uuid import UUID

from sqlalchemy import func, select

from tillsight import live
from tillsight.clock import get_now
from tillsight.companies.models import Company, PointOfSale
from tillsight.database import db
from tillsight.feed.datasets import DATASETS, FLYERS, SHOP
from tillsight.feed.facts import Flyer
from tillsight.feed.models import FeedImport, ImportStatus
from tillsight.feed.parsing.cells import CompanyContext
from tillsight.feed.parsing.errors import MAX_ERROR_COUNT
from tillsight.feed.partitions import discard_outdated_partitions, replace_partitions
from tillsight.feed.schemas import DatasetResult, FeedError, FileFormat, ImportOptions
from tillsight.feed.sql import execute_sql
from tillsight.feed.staging import ProgressCallback, StagedFile, stage_file


class DirectoryError(Exception):
    """A directory does not hold a valid set of dataset files."""


class RejectedImportError(Exception):
    def __init__(self, errors: list[FeedError]) -> None:
        super().__init__(errors[0].message)
        self.errors = errors[:MAX_ERROR_COUNT]


def import_directory(
    company_id: UUID,
    directory: Path | str,
    extracted_at: datetime | None = None,
    *,
    dry_run: bool = False,
    file_format: FileFormat | None = None,
    report_progress: ProgressCallback | None = None,
) -> FeedImport:
    """Import and commit the `<dataset>.csv` files of `directory`. The result's `status` tells the outcome."""
    paths = find_dataset_files(Path(directory))
    options = ImportOptions(extracted_at=extracted_at, dry_run=dry_run, **dict(file_format or FileFormat()))
    feed_import = build_import(company_id, options)
    db.session.execute(select(func.pg_advisory_xact_lock(get_lock_key(company_id))))
    run_import(feed_import, paths, report_progress)
    return feed_import


def find_dataset_files(directory: Path) -> dict[str, Path]:
    """Map dataset names to files. Refuse a CSV file of another name and a dataset of another file type.

    Skipping either would lose its rows without notice.
    """
    expected_names = ", ".join(f"{name}.csv" for name in DATASETS)
    paths: dict[str, Path] = {}
    for path in sorted(directory.iterdir()):
        if path.suffix.lower() != ".csv" or path.name.startswith("."):
            continue
        name = path.stem.lower()
        if name not in DATASETS or name in paths or not path.is_file():
            raise DirectoryError(f"{path} is unexpected; the directory may hold one each of {expected_names}.")
        paths[name] = path
    for path in sorted(directory.iterdir()):
        if path.stem.lower() in DATASETS.keys() - paths.keys():
            raise DirectoryError(f"{path} cannot be imported; save it as {path.stem}.csv.")
    if not paths:
        raise DirectoryError(f"{directory} holds none of {expected_names}.")
    return paths


def build_import(company_id: UUID, options: ImportOptions) -> FeedImport:
    now = get_now()
    return FeedImport(
        company_id=company_id,
        received_at=now,
        extracted_at=options.extracted_at or now,
        dry_run=options.dry_run,
        file_format=options.model_dump(include=set(FileFormat.model_fields)),
    )


def get_lock_key(company_id: UUID) -> int:
    """Return the key of the advisory lock that serializes a company's imports without locking any row."""
    return int.from_bytes(company_id.bytes[:8], signed=True)


def run_import(
    feed_import: FeedImport, paths: Mapping[str, Path], report_progress: ProgressCallback | None = None
) -> None:
    """Apply the files and record the outcome in the same commit. The caller holds the company's import lock."""
    try:
        with db.session.begin_nested():
            results = apply_files(feed_import, paths, report_progress)
    except RejectedImportError as rejection:
        finish_import(feed_import, [], rejection.errors)
    else:
        finish_import(feed_import, results, [])


def finish_import(feed_import: FeedImport, results: list[DatasetResult], errors: list[FeedError]) -> None:
    company_id = feed_import.company_id
    feed_import.status = ImportStatus.failed if errors else ImportStatus.succeeded
    feed_import.finished_at = get_now()
    feed_import.datasets = [result.model_dump() for result in results]
    feed_import.errors = [error.model_dump() for error in errors]
    db.session.add(feed_import)
    db.session.commit()
    live.notify_feed_updated(company_id)


def apply_files(
    feed_import: FeedImport, paths: Mapping[str, Path], report_progress: ProgressCallback | None
) -> list[DatasetResult]:
    staged_files = stage_files(feed_import, paths, report_progress)
    results = [discard_outdated_partitions(staged) for staged in staged_files]
    if not feed_import.dry_run:
        for staged in staged_files:
            replace_partitions(feed_import.company_id, staged)
        # These updates lock the company and its shops until the commit, so they come last.
        update_company_last_sync(feed_import.company_id, staged_files)
        for staged in staged_files:
            if staged.dataset.has_shop:
                update_shop_last_sync(staged)
    return results


def stage_files(
    feed_import: FeedImport, paths: Mapping[str, Path], report_progress: ProgressCallback | None
) -> list[StagedFile]:
    context = load_company_context(feed_import)
    staged_files: list[StagedFile] = []
    errors: list[FeedError] = []
    for dataset in DATASETS.values():
        if dataset.name not in paths or len(errors) >= MAX_ERROR_COUNT:
            continue
        staged = stage_file(feed_import, dataset, paths[dataset.name], context, report_progress)
        staged_files.append(staged)
        errors += staged.error_log.get_sorted_errors()
        if dataset is FLYERS:
            context = add_staged_flyers(context, staged)
    if errors:
        raise RejectedImportError(errors)
    return staged_files


def add_staged_flyers(context: CompanyContext, staged: StagedFile) -> CompanyContext:
    if staged.error_log.errors:
        return replace(context, flyer_ids=None)
    staged_ids = execute_sql(f"SELECT flyer_id FROM {staged.row_table}").scalars()
    return replace(context, flyer_ids=set(staged_ids).union(context.flyer_ids or ()))


def load_company_context(feed_import: FeedImport) -> CompanyContext:
    company = db.session.get_one(Company, feed_import.company_id)
    shops = db.session.execute(select(PointOfSale.code, PointOfSale.id).filter_by(company_id=company.id))
    return CompanyContext(
        shop_ids={shop.code: shop.id for shop in shops},
        flyer_ids=set(db.session.scalars(select(Flyer.flyer_id).filter_by(company_id=company.id))),
        currency=company.currency,
        received_at=feed_import.received_at,
        today=company.get_business_date(max(feed_import.received_at, feed_import.extracted_at)),
    )


def update_company_last_sync(company_id: UUID, staged_files: list[StagedFile]) -> None:
    latest_times = ", ".join(f"(SELECT max(extracted_at) FROM {staged.partition_table})" for staged in staged_files)
    execute_sql(
        f"UPDATE companies SET feed_last_sync = greatest(feed_last_sync, {latest_times}) WHERE id = :company_id",
        company_id=company_id,
    )


def update_shop_last_sync(staged: StagedFile) -> None:
    """Reject the import if one of its shops was deleted meanwhile; a later deletion waits and finds the new data."""
    orphan_line = execute_sql(
        f"""WITH updated_shops AS (
            UPDATE points_of_sale AS shop SET last_sync = greatest(last_sync, latest.extracted_at)
            FROM (
                SELECT company_id, pos_id, max(extracted_at) AS extracted_at FROM {staged.partition_table}
                GROUP BY company_id, pos_id
            ) AS latest
            WHERE shop.company_id = latest.company_id AND shop.id = latest.pos_id RETURNING shop.id
        )
        SELECT min(line) FROM {staged.partition_table} WHERE pos_id NOT IN (SELECT id FROM updated_shops)"""
    ).scalar()
    if orphan_line is not None:
        message = "The shop was deleted during the import."
        raise RejectedImportError(
            [FeedError(dataset=staged.dataset.name, line=orphan_line, column=SHOP.name, message=message)]
        )
