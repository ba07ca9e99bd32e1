"""Stores uploads in PostgreSQL and imports them in the worker."""

from collections.abc import Mapping
from datetime import timedelta
from itertools import count
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import IO
from uuid import UUID

from flask import Flask
from sqlalchemy import delete, func, insert, select, update

from tillsight import jobs
from tillsight.clock import get_now
from tillsight.database import db
from tillsight.feed.importer import build_import, finish_import, get_lock_key, run_import
from tillsight.feed.models import FeedImport, ImportStatus, UploadChunk
from tillsight.feed.schemas import FeedError, ImportOptions

PROCESS_TASK = "feed.process_uploads"
SWEEP_TASK = "feed.sweep_uploads"
CHUNK_SIZE = 1024 * 1024
# The earliest start of each attempt, counted from the receipt, so that a brief outage cannot use up all of them.
ATTEMPT_DELAYS = [timedelta(minutes=minutes) for minutes in (0, 0, 2, 10, 30)]
MAX_ATTEMPT_COUNT = len(ATTEMPT_DELAYS)
UPLOAD_RETENTION = timedelta(hours=24)


def init_app(app: Flask) -> None:
    jobs.register_task(app, PROCESS_TASK, process_uploads)
    jobs.register_sweep(app, SWEEP_TASK, sweep_uploads)


def accept_upload(company_id: UUID, options: ImportOptions, streams: Mapping[str, IO[bytes]]) -> FeedImport:
    """Commit the upload, and then ask a worker to import it."""
    feed_import = build_import(company_id, options)
    db.session.add(feed_import)
    db.session.flush()
    for dataset_name, stream in streams.items():
        store_file(feed_import, dataset_name, stream)
    db.session.commit()
    jobs.enqueue_job(PROCESS_TASK, str(company_id))
    return feed_import


def store_file(feed_import: FeedImport, dataset_name: str, stream: IO[bytes]) -> None:
    """The last chunk is always empty, so that an empty file is stored too."""
    file_key = {"company_id": feed_import.company_id, "import_id": feed_import.id, "dataset": dataset_name}
    for chunk_index in count():
        content = stream.read(CHUNK_SIZE)
        db.session.execute(insert(UploadChunk), file_key | {"chunk_index": chunk_index, "content": content})
        if not content:
            return


def restore_files(feed_import: FeedImport, directory: Path) -> dict[str, Path]:
    chunks = db.session.execute(
        select(UploadChunk.dataset, UploadChunk.content)
        .filter_by(company_id=feed_import.company_id, import_id=feed_import.id)
        .order_by(UploadChunk.dataset, UploadChunk.chunk_index)
        .execution_options(yield_per=1)
    )
    paths = {}
    for dataset_name, content in chunks:
        paths[dataset_name] = directory / dataset_name
        with paths[dataset_name].open("ab") as file:
            file.write(content)
    return paths


def process_uploads(company_id: str) -> None:
    """Import the company's pending uploads in the order of receipt. After an exception the sweep retries."""
    while (feed_import := claim_next_upload(UUID(company_id))) and not is_retry_delayed(feed_import):
        process_upload(feed_import)
    db.session.rollback()


def claim_next_upload(company_id: UUID) -> FeedImport | None:
    """Return None also when another process holds the lock; that process continues with the next upload."""
    if not db.session.scalar(select(func.pg_try_advisory_xact_lock(get_lock_key(company_id)))):
        return None
    pending_imports = select(FeedImport).filter_by(company_id=company_id, status=ImportStatus.pending)
    return db.session.scalar(pending_imports.order_by(FeedImport.sequence_number).limit(1))


def is_retry_delayed(feed_import: FeedImport) -> bool:
    if feed_import.attempt_count not in range(1, MAX_ATTEMPT_COUNT):
        return False
    return get_now() < feed_import.received_at + ATTEMPT_DELAYS[feed_import.attempt_count]


def process_upload(feed_import: FeedImport) -> None:
    if feed_import.attempt_count >= MAX_ATTEMPT_COUNT:
        message = f"The server failed {MAX_ATTEMPT_COUNT} times to import this upload and stored none of it."
        finish_import(feed_import, [], [FeedError(message=message)])
        return
    record_attempt(feed_import)
    with TemporaryDirectory(prefix="tillsight-import-") as directory:
        run_import(feed_import, restore_files(feed_import, Path(directory)))


def record_attempt(feed_import: FeedImport) -> None:
    """Commit on a second connection, so that the count survives a crash and the first one keeps the lock."""
    with db.engine.begin() as connection:
        connection.execute(
            update(FeedImport)
            .filter_by(company_id=feed_import.company_id, id=feed_import.id)
            .values(attempt_count=FeedImport.attempt_count + 1)
        )


def sweep_uploads() -> None:
    """Enqueue the uploads whose message or worker was lost, and remove the files of old imports."""
    company_ids = select(FeedImport.company_id).filter_by(status=ImportStatus.pending).distinct()
    for company_id in db.session.scalars(company_ids):
        jobs.enqueue_job(PROCESS_TASK, str(company_id))

    db.session.execute(
        delete(UploadChunk).where(
            UploadChunk.company_id == FeedImport.company_id,
            UploadChunk.import_id == FeedImport.id,
            FeedImport.finished_at < get_now() - UPLOAD_RETENTION,
        )
    )
    db.session.commit()
