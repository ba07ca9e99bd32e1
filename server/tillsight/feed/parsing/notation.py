"""The decimal separator and the date order of a file.

A form field states each of them, or the file's values prove it: 19/11/2026 settles 03/04/2026 on any other line.
One notation then holds for the whole file. A value that contradicts it, or that stays ambiguous, is an error.
"""

from collections.abc import Callable, Collection, Iterator, Mapping
from contextlib import suppress
from datetime import date
from decimal import Decimal
from functools import cached_property, partial
from itertools import chain
from pathlib import Path
from typing import TypeVar

from tillsight.feed.datasets import DATE_TYPES, NUMBER_TYPES, ColumnType, Dataset
from tillsight.feed.parsing.csv_file import open_csv_file
from tillsight.feed.parsing.dates import DATE_ORDERS, interpret_date
from tillsight.feed.parsing.errors import FileError, quote_value
from tillsight.feed.parsing.numbers import NUMBER_PATTERNS, interpret_number
from tillsight.feed.parsing.text import clean_cell
from tillsight.feed.schemas import DateOrder, DecimalSeparator, FileFormat

Option = TypeVar("Option", bound=str)
Value = TypeVar("Value", date, Decimal)


class Notation:
    def __init__(self, path: Path, dataset: Dataset, file_format: FileFormat, delimiter: str, currency: str) -> None:
        self.path = path
        self.dataset = dataset
        self.file_format = file_format
        self.delimiter = delimiter
        self.currency = currency

    @cached_property
    def decimal_separators(self) -> set[DecimalSeparator]:
        if self.file_format.decimal_separator:
            return {self.file_format.decimal_separator}
        return self.find_options(NUMBER_PATTERNS, NUMBER_TYPES, partial(interpret_number, currency=self.currency))

    @cached_property
    def date_orders(self) -> set[DateOrder]:
        if self.file_format.date_order:
            return {self.file_format.date_order}
        return self.find_options(DATE_ORDERS, DATE_TYPES, partial(interpret_date, allow_month=False))

    @property
    def certain_decimal_separator(self) -> DecimalSeparator | None:
        """The separator that 1.234 is read with. Between commas it is the dot, unless the file proves otherwise."""
        if len(self.decimal_separators) == 1:
            return next(iter(self.decimal_separators))
        return "." if self.delimiter == "," else None

    def parse_number(self, text: str) -> Decimal:
        values = interpret_number(text, self.currency)
        if not values:
            raise ValueError(f"{quote_value(text)} is not a number; write it as 1234.56, without unit or exponent.")
        if "," not in text and "." in values and self.certain_decimal_separator == ".":
            return values["."]
        return select_value(text, values, self.decimal_separators, "decimal_separator")

    def parse_date(self, text: str, *, allow_month: bool = False) -> date:
        values = interpret_date(text, allow_month=allow_month)
        if not values:
            raise ValueError(f"{quote_value(text)} is not a date; write it as YYYY-MM-DD.")
        if len(values) == len(DATE_ORDERS) and len(set(values.values())) == 1:
            return values["ymd"]
        return select_value(text, values, self.date_orders, "date_order")

    def find_options(
        self,
        all_options: Collection[Option],
        column_types: Collection[ColumnType],
        interpret: Callable[[str], Mapping[Option, object]],
    ) -> set[Option]:
        """Read the file until its values leave one of `all_options`, and return those that are left."""
        options = set(all_options)
        for text in self.iterate_cells(column_types):
            options = options.intersection(interpret(text)) or options
            if len(options) == 1:
                break
        return options

    def iterate_cells(self, column_types: Collection[ColumnType]) -> Iterator[str]:
        # The parser reports a `FileError` when it reaches the same line.
        with suppress(FileError), open_csv_file(self.path, self.dataset, self.file_format.encoding) as file:
            indexes = [index for column, index in file.column_indexes.items() if column.type in column_types]
            for batch in file.iterate_batches():
                columns = [batch.get_column(index) for index in indexes]
                yield from map(clean_cell, dict.fromkeys(chain.from_iterable(zip(*columns, strict=True))))


def select_value(text: str, values: Mapping[Option, Value], options: Collection[Option], field_name: str) -> Value:
    """Return the one value that `text` has under the file's `options` for the form field `field_name`."""
    candidates = {option: value for option, value in values.items() if option in options}
    if not candidates:
        expected = " or ".join(repr(option) for option in sorted(options))
        raise ValueError(f"{quote_value(text)} contradicts the {field_name} of this file, which is {expected}.")
    if len(set(candidates.values())) > 1:
        choices = ", or ".join(f"to {option!r} for {value}" for option, value in candidates.items())
        raise ValueError(f"{quote_value(text)} is ambiguous. Set the {field_name} field {choices}.")
    return next(iter(candidates.values()))
