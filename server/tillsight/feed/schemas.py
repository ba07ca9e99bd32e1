"""The options and the result of an import."""

import codecs
import re
from datetime import UTC, datetime, timedelta
from typing import Literal
from uuid import UUID

from apiflask.fields import UploadFile
from pydantic import AwareDatetime, ConfigDict, Field, field_validator

from tillsight.clock import get_now
from tillsight.feed.models import ImportStatus
from tillsight.schemas import Schema

MAX_CLOCK_SKEW = timedelta(minutes=5)
MIN_EXTRACTED_AT = datetime(1990, 1, 1, tzinfo=UTC)
SUPPORTED_ENCODING = re.compile(r"utf-8(-sig)?|utf-16(-[lb]e)?|ascii|iso8859-\d+|cp(125\d|437|85\d)|mac-roman")

DateOrder = Literal["dmy", "mdy", "ymd"]
DecimalSeparator = Literal[".", ","]


def check_extraction_time(extracted_at: datetime, now: datetime) -> None:
    if extracted_at > now + MAX_CLOCK_SKEW:
        raise ValueError(f"{extracted_at.isoformat()} lies in the future.")
    if extracted_at < MIN_EXTRACTED_AT:
        raise ValueError(f"{extracted_at.isoformat()} lies before {MIN_EXTRACTED_AT.year}.")


class FileFormat(Schema):
    """The properties of an upload's files that their content cannot always show."""

    encoding: str = Field(default="utf-8", max_length=40, description="For example utf-8, windows-1252 or utf-16.")
    date_order: DateOrder | None = Field(default=None, description="Settles dates such as 03/04/2026.")
    decimal_separator: DecimalSeparator | None = Field(default=None, description="Settles numbers such as 1.234.")

    @field_validator("encoding")
    @classmethod
    def resolve_encoding(cls, encoding: str) -> str:
        try:
            name = codecs.lookup(encoding).name
        except LookupError:
            name = ""
        if not SUPPORTED_ENCODING.fullmatch(name):
            raise ValueError(f"{encoding!r} is not supported; use utf-8, utf-16, windows-125x or iso-8859-x.")
        return name


class ImportOptions(FileFormat):
    model_config = ConfigDict(extra="forbid")

    extracted_at: AwareDatetime | None = Field(
        default=None, description="When the data was read from its source. The default is the time of receipt."
    )
    dry_run: bool = Field(default=False, description="Validate the files and store nothing.")

    @field_validator("extracted_at")
    @classmethod
    def validate_extracted_at(cls, extracted_at: datetime | None) -> datetime | None:
        if extracted_at is None:
            return None
        check_extraction_time(extracted_at, get_now())
        return extracted_at.astimezone(UTC)


class FeedUploadRequest(ImportOptions):
    """One CSV file for each dataset that is sent; at least one is required."""

    sale_docs: UploadFile | None = None
    level_sales: UploadFile | None = None
    flyers: UploadFile | None = None
    flyer_sales: UploadFile | None = None
    stock_months: UploadFile | None = None
    inventory_counts: UploadFile | None = None
    guarantees: UploadFile | None = None
    working_days: UploadFile | None = None


class FeedError(Schema):
    """`dataset`, `line` and `column` are null when the error concerns a whole upload, file or row."""

    dataset: str | None = None
    line: int | None = None
    column: str | None = None
    message: str


class DatasetResult(Schema):
    dataset: str
    row_count: int
    replaced_partition_count: int
    skipped_partition_count: int = Field(description="Partitions that were kept because their stored data is newer.")
    ignored_columns: list[str]


class FeedImportResponse(Schema):
    id: UUID
    status: ImportStatus
    dry_run: bool
    received_at: datetime
    extracted_at: datetime
    finished_at: datetime | None
    row_count: int
    skipped_partition_count: int
    datasets: list[DatasetResult]
    errors: list[FeedError]
