"""The forms in which exporters and spreadsheets save a canonical file."""

import csv
import io
import unicodedata
from collections.abc import Callable
from dataclasses import dataclass, field
from datetime import date
from decimal import Decimal

from tests.feed.samples import read_rows
from tillsight.feed.datasets import DATASETS, DATE_TYPES, NUMBER_TYPES, ColumnType


def keep_value(value):
    return value


@dataclass
class FileForm:
    delimiter: str = ","
    line_end: str = "\n"
    quoting: int = csv.QUOTE_MINIMAL
    encoding: str = "utf-8"
    date_format: str = "%Y-%m-%d"
    format_number: Callable = str
    format_text: Callable = keep_value
    booleans: tuple = ("false", "true")
    edit_rows: Callable = keep_value
    edit_content: Callable = keep_value
    # The form fields without which at least one sample is ambiguous or cannot be decoded.
    fields: dict = field(default_factory=dict)

    def format_cell(self, column_type, cell):
        if column_type in NUMBER_TYPES:
            return self.format_number(Decimal(cell))
        if column_type in DATE_TYPES:
            return date.fromisoformat(cell).strftime(self.date_format)
        if column_type is ColumnType.boolean:
            return self.booleans[cell == "true"]
        return self.format_text(cell)

    def convert_file(self, dataset_name, content):
        header, *rows = read_rows(content)
        types = {column.name: column.type for column in DATASETS[dataset_name].columns}
        rows = [[self.format_cell(types[name], cell) for name, cell in zip(header, row, strict=True)] for row in rows]
        output = io.StringIO()
        writer = csv.writer(output, delimiter=self.delimiter, lineterminator=self.line_end, quoting=self.quoting)
        writer.writerows(self.edit_rows([header, *rows]))
        return self.edit_content(output.getvalue()).encode(self.encoding)

    def convert_files(self, files):
        return {name: self.convert_file(name, content) for name, content in files.items()}


def build_number_format(group_separator, decimal_separator, template="{}"):
    separators = str.maketrans({",": group_separator, ".": decimal_separator})
    return lambda value: template.format(f"{value:,}".translate(separators))


def edit_header(edit_name):
    return lambda rows: [[edit_name(name) for name in rows[0]], *rows[1:]]


ITALIAN_NUMBER = build_number_format(".", ",")
DAY_FIRST = {"date_order": "dmy"}

FILE_FORMS = {
    "semicolons": FileForm(delimiter=";"),
    "tabs": FileForm(delimiter="\t"),
    "pipes": FileForm(delimiter="|"),
    "byte order mark": FileForm(encoding="utf-8-sig"),
    "byte order mark and quoted cells": FileForm(encoding="utf-8-sig", quoting=csv.QUOTE_ALL),
    "CRLF": FileForm(line_end="\r\n"),
    "CR": FileForm(line_end="\r"),
    "no final line end": FileForm(edit_content=str.rstrip),
    "Windows-1252": FileForm(encoding="cp1252", fields={"encoding": "windows-1252"}),
    "UTF-16 with tabs": FileForm(encoding="utf-16", delimiter="\t", fields={"encoding": "utf-16"}),
    "upper-case header": FileForm(edit_rows=edit_header(str.upper)),
    "header in words": FileForm(edit_rows=edit_header(lambda name: name.replace("_", " ").title())),
    "reversed columns": FileForm(edit_rows=lambda rows: [row[::-1] for row in rows]),
    "reversed rows": FileForm(edit_rows=lambda rows: [rows[0], *rows[:0:-1]]),
    "spaces around cells": FileForm(edit_rows=lambda rows: [[f" {cell}\u00a0" for cell in row] for row in rows]),
    "extra columns": FileForm(edit_rows=lambda rows: [["note", *row, "two\nlines"] for row in rows]),
    "trailing delimiter": FileForm(edit_rows=lambda rows: [[*row, ""] for row in rows]),
    "empty lines": FileForm(line_end="\n\n"),
    "rows of empty cells": FileForm(edit_rows=lambda rows: [*rows[:2], [" "] * len(rows[0]), *rows[2:], ["", ""]]),
    "repeated header": FileForm(edit_rows=lambda rows: [*rows[:2], rows[0], *rows[2:]]),
    "title": FileForm(edit_content=lambda content: f'"Vendite; novembre, 2026\n\n{content}'),
    "title padded with cells": FileForm(edit_rows=lambda rows: [["2026"] + [""] * (len(rows[0]) - 1), *rows]),
    "sep= line": FileForm(delimiter=";", edit_content=lambda content: f"sep=;\n{content}"),
    "decomposed accents": FileForm(format_text=lambda text: unicodedata.normalize("NFD", text)),
    "no-break spaces": FileForm(format_text=lambda text: text.replace(" ", "\u00a0")),
    "zero-width characters": FileForm(format_text=lambda text: f"\u200e{text} \u200b"),
    "codes as formulas": FileForm(format_text=lambda text: f'="{text}"' if text.isdigit() else text),
    "decimal commas": FileForm(delimiter=";", format_number=build_number_format("", ",")),
    "quoted decimal commas": FileForm(format_number=build_number_format("", ",")),
    "1.234,56": FileForm(delimiter=";", format_number=ITALIAN_NUMBER),
    "1,234.56": FileForm(format_number=build_number_format(",", ".")),
    "1 234,56": FileForm(delimiter=";", format_number=build_number_format("\u202f", ",")),
    "1'234.56": FileForm(delimiter=";", format_number=build_number_format("'", ".")),
    "currency symbol": FileForm(delimiter=";", format_number=build_number_format(".", ",", "{} €")),
    "trailing zeros": FileForm(format_number=lambda value: f"{value:.6f}"),
    "plus sign": FileForm(format_number=lambda value: f"{value:+}"),
    "negatives in parentheses": FileForm(format_number=lambda value: f"({-value})" if value < 0 else str(value)),
    "trailing minus": FileForm(format_number=lambda value: f"{-value}-" if value < 0 else str(value)),
    "19/11/2026": FileForm(date_format="%d/%m/%Y", fields=DAY_FIRST),
    "19.11.26": FileForm(date_format="%d.%m.%y", fields=DAY_FIRST),
    "11/19/2026": FileForm(date_format="%m/%d/%Y", fields={"date_order": "mdy"}),
    "2026/11/19": FileForm(date_format="%Y/%m/%d"),
    "20261119": FileForm(date_format="%Y%m%d"),
    "19-Nov-26": FileForm(date_format="%d-%b-%y"),
    "November 19, 2026": FileForm(date_format="%B %d, %Y"),
    "dates with midnight": FileForm(date_format="%Y-%m-%d 00:00:00"),
    "booleans as digits": FileForm(booleans=("0", "1")),
    "Italian spreadsheet": FileForm(
        delimiter=";",
        line_end="\r\n",
        encoding="cp1252",
        date_format="%d/%m/%Y",
        format_number=ITALIAN_NUMBER,
        booleans=("FALSO", "VERO"),
        fields={"encoding": "windows-1252", **DAY_FIRST},
    ),
}
