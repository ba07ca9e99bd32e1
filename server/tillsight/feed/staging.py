"""Loads a file into temporary tables, and checks the rules that span several values."""

from collections.abc import Callable, Iterator
from dataclasses import dataclass
from pathlib import Path

from tillsight.database import db
from tillsight.feed.datasets import Dataset
from tillsight.feed.models import FeedImport
from tillsight.feed.parsing.cells import CellParser, CompanyContext
from tillsight.feed.parsing.csv_file import open_csv_file
from tillsight.feed.parsing.errors import MAX_ERROR_COUNT, ErrorLog, FileError
from tillsight.feed.parsing.notation import Notation
from tillsight.feed.parsing.parser import FileParser
from tillsight.feed.schemas import FileFormat
from tillsight.feed.sql import execute_sql, join_names

# Receives the number of bytes that were read since its last call.
ProgressCallback = Callable[[int], object]


class CopySource:
    """The file object that COPY reads. PostgreSQL loads one batch while the next one is parsed."""

    def __init__(self, parser: FileParser, report_progress: ProgressCallback | None) -> None:
        self.batches: Iterator[str] = parser.iterate_copy_data()
        self.byte_stream = parser.file.stream.buffer
        self.report_progress = report_progress
        self.byte_count = 0

    def read(self, size: int) -> bytes:
        copy_data = next(self.batches, "")
        if self.report_progress:
            self.report_progress(self.byte_stream.tell() - self.byte_count)
            self.byte_count = self.byte_stream.tell()
        return copy_data.encode()


@dataclass
class StagedFile:
    """A file whose rows and partitions are in temporary tables until the transaction ends."""

    dataset: Dataset
    error_log: ErrorLog
    row_count: int = 0
    ignored_columns: tuple[str, ...] = ()

    @property
    def row_table(self) -> str:
        return f"staged_{self.dataset.name}"

    @property
    def partition_table(self) -> str:
        return f"staged_{self.dataset.name}_partitions"


def stage_file(
    feed_import: FeedImport,
    dataset: Dataset,
    path: Path,
    context: CompanyContext,
    report_progress: ProgressCallback | None,
) -> StagedFile:
    staged = StagedFile(dataset, ErrorLog(dataset.name))
    execute_sql(
        f"""CREATE TEMPORARY TABLE {staged.row_table} ON COMMIT DROP AS
        SELECT 0 AS line, {join_names(dataset.columns)}, now() AS extracted_at FROM {dataset.name} WITH NO DATA"""
    )
    try:
        copy_rows(staged, path, FileFormat(**feed_import.file_format), context, report_progress)
    except FileError as error:
        staged.error_log.add_error(error.line, error.column, str(error))
    stage_partitions(staged, feed_import)

    # A rejected row would also be reported as a missing date.
    if dataset.is_calendar and not staged.error_log.errors:
        check_complete_months(staged)
    if dataset.date_range:
        check_date_range(staged, *dataset.date_range)
    check_unique_keys(staged)
    return staged


def copy_rows(
    staged: StagedFile,
    path: Path,
    file_format: FileFormat,
    context: CompanyContext,
    report_progress: ProgressCallback | None,
) -> None:
    with open_csv_file(path, staged.dataset, file_format.encoding) as file:
        notation = Notation(path, staged.dataset, file_format, file.header.delimiter, context.currency)
        parser = FileParser(file, staged.dataset, CellParser(context, notation), staged.error_log)
        cursor = db.session.connection().connection.cursor()
        cursor.copy_expert(f"COPY {staged.row_table} FROM STDIN (ENCODING 'UTF8')", CopySource(parser, report_progress))
        staged.row_count = cursor.rowcount
        staged.ignored_columns = tuple(file.ignored_columns)


def stage_partitions(staged: StagedFile, feed_import: FeedImport) -> None:
    """List the partitions that the rows belong to.

    `company_id` is a column here so that later statements join on it. Given as a constant, a company that the
    planner's statistics do not know yet is estimated at one row, and its whole history is scanned per partition.
    """
    dataset = staged.dataset
    expressions = dict(dataset.partition_key)
    if dataset.is_calendar:
        expressions["date"] = "date_trunc('month', date)::date"
    execute_sql(
        f"""CREATE TEMPORARY TABLE {staged.partition_table} ON COMMIT DROP AS
        SELECT CAST(:company_id AS uuid) AS company_id,
            {", ".join(f"{expression} AS {name}" for name, expression in expressions.items())},
            min(coalesce(extracted_at, :extracted_at)) AS extracted_at, min(line) AS line
        FROM {staged.row_table} GROUP BY {", ".join(expressions.values())}""",
        company_id=feed_import.company_id,
        extracted_at=feed_import.extracted_at,
    )
    execute_sql(f"ANALYZE {staged.partition_table}")


def check_unique_keys(staged: StagedFile) -> None:
    key_columns = staged.dataset.key_columns
    repetitions = execute_sql(
        f"""SELECT line, first_line FROM {staged.row_table} JOIN (
            SELECT {join_names(key_columns)}, min(line) AS first_line FROM {staged.row_table}
            GROUP BY {join_names(key_columns)} HAVING count(*) > 1
        ) AS repeated_keys USING ({join_names(key_columns)})
        WHERE line > first_line ORDER BY line LIMIT {MAX_ERROR_COUNT}"""
    )
    key_names = ", ".join(column.name for column in key_columns)
    for line, first_line in repetitions:
        message = f"The row repeats the key ({key_names}) of line {first_line}."
        staged.error_log.add_error(line, key_columns[0].name, message)


def check_complete_months(staged: StagedFile) -> None:
    incomplete_months = execute_sql(
        f"""SELECT months.line, min(day)::date FROM {staged.partition_table} AS months
        CROSS JOIN generate_series(months.date, months.date + interval '1 month - 1 day', interval '1 day') AS day
        WHERE NOT EXISTS (SELECT FROM {staged.row_table} WHERE pos_id = months.pos_id AND date = day::date)
        GROUP BY months.line ORDER BY months.line LIMIT {MAX_ERROR_COUNT}"""
    )
    for line, missing_date in incomplete_months:
        message = f"The month {missing_date:%Y-%m} of this shop is incomplete: {missing_date} is missing."
        staged.error_log.add_error(line, "date", message)


def check_date_range(staged: StagedFile, start_column: str, end_column: str) -> None:
    reversed_ranges = execute_sql(
        f"""SELECT line, "{start_column}", "{end_column}" FROM {staged.row_table}
        WHERE "{end_column}" < "{start_column}" ORDER BY line LIMIT {MAX_ERROR_COUNT}"""
    )
    for line, start, end in reversed_ranges:
        staged.error_log.add_error(line, end_column, f"{end} is before {start_column}, {start}.")
