"""The structure of a file: its header, its delimiter and its rows of cells."""

import csv
import re
from collections.abc import Iterator, Sequence
from contextlib import contextmanager
from dataclasses import dataclass, field
from pathlib import Path
from typing import TextIO

from tillsight.feed.datasets import EXTRACTED_AT, Column, Dataset
from tillsight.feed.parsing.errors import MAX_QUOTED_LENGTH, FileError

DELIMITERS = ",;\t|"
MAX_HEADER_LINE = 50
MAX_ROW_LENGTH = 32_000
BATCH_LENGTH = 128_000
NAME_SEPARATORS = re.compile(r"[\s_\-\ufeff]")
ENCODING_ADVICE = "Set the encoding field, for example to windows-1252 or utf-16, or save the file as UTF-8 CSV."


@dataclass(frozen=True)
class Header:
    line: int
    delimiter: str
    cells: list[str]


@dataclass
class RowBatch:
    """Consecutive rows, each with the line on which it starts."""

    lines: list[int] = field(default_factory=list)
    rows: list[list[str]] = field(default_factory=list)


def normalize_name(name: str) -> str:
    return NAME_SEPARATORS.sub("", name).lower()


class CsvFile:
    """Reads the header on construction. Raises `FileError` where the structure is invalid."""

    def __init__(self, stream: TextIO, dataset: Dataset) -> None:
        self.stream = stream
        self.line_count = 0
        self.row_length = 0
        self.line_iterator = self.iterate_lines()
        self.header = self.find_header(dataset)
        self.column_indexes = self.find_columns([*dataset.columns, EXTRACTED_AT])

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

    def find_header(self, dataset: Dataset) -> Header:
        """Return the first line that names every required column, skipping any title above it."""
        required_names = [column.name for column in dataset.columns if not column.is_optional]
        closest_line, fewest_missing = 1, required_names
        for header in self.iterate_header_candidates():
            names = {normalize_name(cell) for cell in header.cells}
            missing = [name for name in required_names if normalize_name(name) not in names]
            if not missing:
                return header
            if len(missing) < len(fewest_missing):
                closest_line, fewest_missing = header.line, missing
        if self.line_count == 0:
            raise FileError(1, f"The file is empty. It needs a header with {', '.join(required_names)}.")
        if fewest_missing == required_names:
            message = f"None of the first {MAX_HEADER_LINE} lines is a header with {', '.join(required_names)}."
            raise FileError(1, message)
        raise FileError(closest_line, f"The header lacks {', '.join(fewest_missing)}.", fewest_missing[0])

    def iterate_header_candidates(self) -> Iterator[Header]:
        try:
            for line in self.line_iterator:
                self.row_length = 0
                if "\0" in line:
                    raise FileError(self.line_count, f"The line contains a NUL byte. {ENCODING_ADVICE}")
                for delimiter in DELIMITERS:
                    cells = next(csv.reader([line.lstrip("\ufeff")], delimiter=delimiter, skipinitialspace=True))
                    yield Header(self.line_count, delimiter, cells)
                if self.line_count == MAX_HEADER_LINE:
                    return
        except csv.Error as error:
            raise FileError(self.line_count, f"The line cannot be read: {error}.") from error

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

    def iterate_batches(self) -> Iterator[RowBatch]:
        """Yield the rows below the header, without empty rows and repetitions of the header."""
        reader = csv.reader(self.line_iterator, delimiter=self.header.delimiter, skipinitialspace=True, strict=True)
        batch, batch_length, line = RowBatch(), 0, self.line_count + 1
        try:
            for row in reader:
                if any(map(str.strip, row)) and row != self.header.cells:
                    batch.lines.append(line)
                    batch.rows.append(row)
                    batch_length += self.row_length
                line, self.row_length = self.line_count + 1, 0
                if batch_length >= BATCH_LENGTH:
                    yield batch
                    batch, batch_length = RowBatch(), 0
        except csv.Error as error:
            yield batch
            raise FileError(line, f"The row cannot be read: {error}. Check its quotation marks.") from error
        yield batch


@contextmanager
def open_csv_file(path: Path, dataset: Dataset, encoding: str) -> Iterator[CsvFile]:
    with path.open(encoding=encoding, newline="") as stream:
        yield CsvFile(stream, dataset)
