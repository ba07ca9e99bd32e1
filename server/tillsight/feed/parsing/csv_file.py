"""The structure of a file: its header, its delimiter and its rows of cells."""

import csv
import re
from collections.abc import Iterator, Sequence
from contextlib import contextmanager, suppress
from dataclasses import dataclass, field
from itertools import islice
from pathlib import Path
from typing import TextIO

from tillsight.feed.datasets import EXTRACTED_AT, Column, Dataset
from tillsight.feed.parsing.errors import MAX_QUOTED_LENGTH, FileError

DELIMITERS = ",;\t|"
MAX_HEADER_LINE = 50
MAX_ROW_LENGTH = 32_000
BATCH_LENGTH = 128_000
NAME_SEPARATORS = re.compile(r"[\s_\-\ufeff]")
LINE_BREAK = re.compile(r"[\r\n]")
ENCODING_ADVICE = "Set the encoding field, for example to windows-1252 or utf-16, or save the file as UTF-8 CSV."


@dataclass(frozen=True)
class Header:
    line: int
    last_line: int
    delimiter: str
    cells: list[str]


@dataclass
class RowBatch:
    """Consecutive rows. Their cells are in one flat list, as a list per row keeps the garbage collector busy."""

    column_count: int
    # The line on which each row starts.
    lines: list[int] = field(default_factory=list)
    cells: list[str] = field(default_factory=list)
    # The line and the cell count of each row that was left out because it does not have `column_count` cells.
    misaligned_rows: list[tuple[int, int]] = field(default_factory=list)

    def get_column(self, index: int) -> list[str]:
        return self.cells[index :: self.column_count]


def normalize_name(name: str) -> str:
    return NAME_SEPARATORS.sub("", name).lower()


def iterate_header_candidates(lines: list[str]) -> Iterator[Header]:
    for index in range(len(lines)):
        for delimiter in DELIMITERS:
            reader = csv.reader(lines[index:], delimiter=delimiter, skipinitialspace=True)
            with suppress(csv.Error):
                cells = next(reader)
                yield Header(index + 1, index + reader.line_num, delimiter, cells)


def find_header(lines: list[str], dataset: Dataset) -> Header:
    """Return the first row that names every required column, skipping any title above it."""
    required_names = [column.name for column in dataset.columns if not column.is_optional]
    closest_line, fewest_missing = 1, required_names
    for header in iterate_header_candidates(lines):
        names = {normalize_name(cell) for cell in header.cells}
        missing = [name for name in required_names if normalize_name(name) not in names]
        if not missing:
            return header
        if len(missing) < len(fewest_missing):
            closest_line, fewest_missing = header.line, missing

    if not lines:
        raise FileError(1, f"The file is empty. It needs a header with {', '.join(required_names)}.")
    if "\0" in lines[0]:
        raise FileError(1, f"The line contains a NUL byte. {ENCODING_ADVICE}")
    if fewest_missing == required_names:
        raise FileError(1, f"None of the first {MAX_HEADER_LINE} lines is a header with {', '.join(required_names)}.")
    raise FileError(closest_line, f"The header lacks {', '.join(fewest_missing)}.", fewest_missing[0])


class CsvFile:
    """Reads the header on construction. Raises `FileError` where the structure is invalid."""

    def __init__(self, stream: TextIO, dataset: Dataset) -> None:
        self.stream = stream
        self.line_count = 0
        self.row_length = 0
        self.header = find_header(self.read_leading_lines(MAX_HEADER_LINE), dataset)
        self.column_indexes = self.find_columns([*dataset.columns, EXTRACTED_AT])
        self.check_title(self.read_leading_lines(self.header.last_line)[: self.header.line - 1])

    @property
    def ignored_columns(self) -> list[str]:
        names = (cell.strip() for index, cell in enumerate(self.header.cells) if not self.get_column_name(index))
        return list(dict.fromkeys(name[:MAX_QUOTED_LENGTH] for name in names if name))

    def get_column_name(self, index: int) -> str | None:
        return next((column.name for column, found in self.column_indexes.items() if found == index), None)

    def iterate_lines(self) -> Iterator[str]:
        try:
            while line := self.stream.readline(MAX_ROW_LENGTH + 1):
                self.line_count += 1
                self.row_length += len(line)
                if self.row_length > MAX_ROW_LENGTH:
                    raise csv.Error(f"it is longer than {MAX_ROW_LENGTH} characters")
                yield line
        except UnicodeError as error:
            # The stream decodes ahead of the line that it last returned.
            read_ahead = error.object[: error.start] if isinstance(error, UnicodeDecodeError) else b""
            line_number = self.line_count + read_ahead.count(b"\n") + 1
            raise FileError(line_number, f"The text is not valid {self.stream.encoding}. {ENCODING_ADVICE}") from error

    def read_leading_lines(self, line_count: int) -> list[str]:
        """Read the first `line_count` lines, and leave the stream behind them."""
        self.stream.seek(0)
        self.line_count = 0
        lines = []
        try:
            for line in islice(self.iterate_lines(), line_count):
                lines.append(line.lstrip("\ufeff"))
                self.row_length = 0
        except csv.Error as error:
            raise FileError(self.line_count, f"The line cannot be read: {error}.") from error
        return lines

    def find_columns(self, columns: Sequence[Column]) -> dict[Column, int]:
        names = [normalize_name(cell) for cell in self.header.cells]
        column_indexes = {}
        for column in columns:
            name = normalize_name(column.name)
            if names.count(name) > 1:
                raise FileError(self.header.line, f"The header names {column.name} more than once.", column.name)
            if name in names:
                column_indexes[column] = names.index(name)
        return column_indexes

    def check_title(self, lines: list[str]) -> None:
        """Sorting a sheet can move its header below rows of data, which must not be skipped as a title."""
        required_indexes = [index for column, index in self.column_indexes.items() if not column.is_optional]
        for line_number, line in enumerate(lines, start=1):
            cells = next(csv.reader([line], delimiter=self.header.delimiter))
            values = [cells[index].strip() for index in required_indexes if index < len(cells)]
            if len(values) == len(required_indexes) and all(values) and any(value[0].isdigit() for value in values):
                raise FileError(
                    line_number, f"The row holds data but lies above the header on line {self.header.line}."
                )

    def check_multiline_row(self, row: list[str]) -> None:
        """Two stray quotation marks in an ignored column make one cell of all the rows between them."""
        row_delimiter_count = len(self.header.cells) - 1
        for cell in row:
            if LINE_BREAK.search(cell) and cell.count(self.header.delimiter) >= row_delimiter_count:
                raise csv.Error("a quoted cell contains the following rows")

    def iterate_batches(self) -> Iterator[RowBatch]:
        """Yield the rows below the header, without empty rows and repetitions of the header."""
        reader = csv.reader(self.iterate_lines(), delimiter=self.header.delimiter, skipinitialspace=True, strict=True)
        header_cells = self.header.cells
        column_count = len(header_cells)
        batch, batch_length, line = RowBatch(column_count), 0, self.line_count + 1
        try:
            for row in reader:
                if self.line_count > line:
                    self.check_multiline_row(row)
                if "".join(row).strip() and row != header_cells:
                    if len(row) == column_count:
                        batch.lines.append(line)
                        batch.cells += row
                    else:
                        batch.misaligned_rows.append((line, len(row)))
                    batch_length += self.row_length
                line, self.row_length = self.line_count + 1, 0
                if batch_length >= BATCH_LENGTH:
                    yield batch
                    batch, batch_length = RowBatch(column_count), 0
        except csv.Error as error:
            yield batch
            raise FileError(line, f"The row cannot be read: {error}. Check its quotation marks.") from error
        yield batch


@contextmanager
def open_csv_file(path: Path, dataset: Dataset, encoding: str) -> Iterator[CsvFile]:
    with path.open(encoding=encoding, newline="") as stream:
        yield CsvFile(stream, dataset)
