"""The one parser of all datasets. It works on batches, column by column, and parses each distinct cell once."""

from collections.abc import Iterator, Sequence
from itertools import islice

from tillsight.feed.datasets import EXTRACTED_AT, Column, ColumnType, Dataset
from tillsight.feed.parsing.cells import CellParser
from tillsight.feed.parsing.csv_file import CsvFile, RowBatch
from tillsight.feed.parsing.errors import MAX_ERROR_COUNT, ErrorLog, FileError
from tillsight.feed.parsing.numbers import convert_plain_amounts

MAX_CACHED_VALUE_COUNT = 5000


class FileParser:
    def __init__(self, file: CsvFile, dataset: Dataset, cell_parser: CellParser, error_log: ErrorLog) -> None:
        self.file = file
        self.columns = [*dataset.columns, EXTRACTED_AT]
        self.cell_parser = cell_parser
        self.error_log = error_log
        self.cached_values: dict[Column, dict[str, str]] = {column: {} for column in self.columns}

    def iterate_copy_data(self) -> Iterator[str]:
        """Yield the valid rows in COPY's text format, as the line number and then `columns`, and log the others."""
        try:
            for batch in self.file.iterate_batches():
                self.log_misaligned_rows(batch)
                if copy_data := self.parse_batch(batch):
                    yield copy_data
                if self.error_log.is_full:
                    return
        except FileError as error:
            self.error_log.add_error(error.line, error.column, str(error))

    def log_misaligned_rows(self, batch: RowBatch) -> None:
        """Even an empty surplus cell is an error: an unquoted 12,50 would shift the values into other columns."""
        for line, cell_count in batch.misaligned_rows[:MAX_ERROR_COUNT]:
            message = f"The row has {cell_count} cells and the header has {batch.column_count}."
            if cell_count > batch.column_count:
                message += f" Put quotation marks around values that contain {self.file.header.delimiter!r}."
            self.error_log.add_error(line, self.file.get_column_name(cell_count), message)

    def parse_batch(self, batch: RowBatch) -> str:
        if not batch.lines:
            return ""
        invalid_lines: set[int] = set()
        parsed_columns: list[Sequence[str]] = []
        for column in self.columns:
            index = self.file.column_indexes.get(column)
            if index is None:
                parsed_columns.append([self.cell_parser.parse_cell(column, "")] * len(batch.lines))
            else:
                parsed_columns.append(self.parse_column(column, batch.get_column(index), batch.lines, invalid_lines))

        rows = map("\t".join, zip(map(str, batch.lines), *parsed_columns, strict=True))
        if invalid_lines:
            return "".join(f"{row}\n" for line, row in zip(batch.lines, rows, strict=True) if line not in invalid_lines)
        return "\n".join(rows) + "\n"

    def parse_column(
        self, column: Column, cells: list[str], lines: list[int], invalid_lines: set[int]
    ) -> Sequence[str]:
        """Return the values of `cells`, and add the lines of the invalid ones to `invalid_lines`."""
        if column.type is ColumnType.amount:
            separator = self.cell_parser.notation.certain_decimal_separator
            if separator and (amounts := convert_plain_amounts(cells, separator)):
                return amounts

        values = self.cached_values[column]
        if len(values) > MAX_CACHED_VALUE_COUNT:
            values.clear()
        messages = {}
        for cell in set(cells).difference(values):
            try:
                values[cell] = self.cell_parser.parse_cell(column, cell)
            except ValueError as error:
                messages[cell] = str(error)
        if messages:
            errors = {line: messages[cell] for line, cell in zip(lines, cells, strict=True) if cell in messages}
            invalid_lines.update(errors)
            for line, message in islice(errors.items(), MAX_ERROR_COUNT):
                self.error_log.add_error(line, column.name, message)
            return [values.get(cell, "") for cell in cells]
        return list(map(values.__getitem__, cells))
