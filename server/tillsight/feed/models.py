"""The record of each import, and the uploaded files that wait for the worker."""

from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import JSON, BigInteger, Enum, ForeignKey, ForeignKeyConstraint, Identity, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from tillsight.companies.models import Company
from tillsight.database import Base


class ImportStatus(StrEnum):
    pending = "pending"
    succeeded = "succeeded"
    failed = "failed"


class FeedImport(Base):
    __tablename__ = "feed_imports"
    __table_args__ = (
        Index(None, "company_id", "received_at"),
        Index("ix_feed_imports_pending", "company_id", "sequence_number", postgresql_where=text("status = 'pending'")),
    )

    company_id: Mapped[UUID] = mapped_column(ForeignKey(Company.id), primary_key=True)
    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    # The order of receipt, which API hosts with different clocks cannot disturb.
    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity())
    status: Mapped[ImportStatus] = mapped_column(Enum(ImportStatus, name="import_status"), default=ImportStatus.pending)
    received_at: Mapped[datetime]
    extracted_at: Mapped[datetime]
    finished_at: Mapped[datetime | None]
    dry_run: Mapped[bool] = mapped_column(default=False)
    attempt_count: Mapped[int] = mapped_column(default=0)
    # These hold the fields of `FileFormat`, `DatasetResult` and `FeedError` in `schemas`.
    file_format: Mapped[dict[str, Any]] = mapped_column(JSON, default=dict)
    datasets: Mapped[list[dict[str, Any]]] = mapped_column(JSON, default=list)
    errors: Mapped[list[dict[str, Any]]] = mapped_column(JSON, default=list)

    @property
    def row_count(self) -> int:
        return sum(dataset["row_count"] for dataset in self.datasets)

    @property
    def skipped_partition_count(self) -> int:
        return sum(dataset["skipped_partition_count"] for dataset in self.datasets)


class UploadChunk(Base):
    """A part of an uploaded file, so that no process holds a whole file in memory."""

    __tablename__ = "feed_upload_chunks"
    __table_args__ = (ForeignKeyConstraint(["company_id", "import_id"], [FeedImport.company_id, FeedImport.id]),)

    company_id: Mapped[UUID] = mapped_column(primary_key=True)
    import_id: Mapped[UUID] = mapped_column(primary_key=True)
    dataset: Mapped[str] = mapped_column(primary_key=True)
    chunk_index: Mapped[int] = mapped_column(primary_key=True)
    content: Mapped[bytes]
