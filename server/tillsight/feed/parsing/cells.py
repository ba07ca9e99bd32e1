"""The validation of one cell, by the type of its column."""

import re
from collections.abc import Callable, Collection, Mapping
from dataclasses import dataclass
from datetime import UTC, date, datetime
from uuid import UUID

from tillsight.feed.datasets import Column, ColumnType
from tillsight.feed.facts import DocType
from tillsight.feed.parsing.csv_file import normalize_name
from tillsight.feed.parsing.errors import quote_value
from tillsight.feed.parsing.notation import Notation
from tillsight.feed.parsing.numbers import check_amount_range
from tillsight.feed.parsing.text import check_text, clean_cell
from tillsight.feed.schemas import check_extraction_time

MAX_CODE_LENGTH = 100
MAX_NAME_LENGTH = 200
MAX_COUNT = 1_000_000
MIN_DATE = date(1990, 1, 1)
MAX_DATE = date(2089, 12, 31)
COPY_NULL = r"\N"

DOC_TYPES = {normalize_name(doc_type): doc_type.value for doc_type in DocType}
BOOLEANS = {
    **dict.fromkeys(["true", "t", "1", "yes", "y", "vero", "sì", "si", "s"], "true"),
    **dict.fromkeys(["false", "f", "0", "no", "n", "falso"], "false"),
}
HOUR = re.compile(r"([01]?[0-9]|2[0-3])(?:[:.,]00?){0,2}")
NULL_MARKERS = {"NULL", "(null)", "\\N"}
SPREADSHEET_ERROR = re.compile(r"#N/[AD]|#[A-Z/0]{3,8}[!?]|#{3,}")
# "Total" alone is left out because it is a brand name.
TOTAL_LABEL = re.compile(
    r"(?:sub-?totale?|grand total|total[ei](?: (?:complessivo|generale|giorno|negozio|reparto|gruppo|cassa))?):?",
    re.IGNORECASE,
)
ROUNDED_CODE = re.compile(r"[0-9](?:[.,][0-9]+)?E\+[0-9]{2}")


@dataclass(frozen=True)
class CompanyContext:
    """What the values of a company's files are checked against."""

    shop_ids: Mapping[str, UUID]
    # None when the upload's flyers file is invalid, so that its errors are not repeated for every sale.
    flyer_ids: Collection[str] | None
    currency: str
    received_at: datetime
    today: date


class CellParser:
    """Converts a cell to the text format of PostgreSQL's COPY, or raises `ValueError` with the cause."""

    def __init__(self, context: CompanyContext, notation: Notation) -> None:
        self.context = context
        self.notation = notation
        self.parsers: dict[ColumnType, Callable[[str], object]] = {
            ColumnType.shop: self.parse_shop,
            ColumnType.flyer: self.parse_flyer,
            ColumnType.code: parse_code,
            ColumnType.label: parse_label,
            ColumnType.doc_type: parse_doc_type,
            ColumnType.boolean: parse_boolean,
            ColumnType.hour: parse_hour,
            ColumnType.count: self.parse_count,
            ColumnType.amount: self.parse_amount,
            ColumnType.date: self.parse_date,
            ColumnType.past_date: self.parse_past_date,
            ColumnType.past_month: self.parse_past_month,
            ColumnType.timestamp: self.parse_timestamp,
        }

    def parse_cell(self, column: Column, cell: str) -> str:
        text = clean_cell(cell)
        if text:
            check_text(text, MAX_NAME_LENGTH)
            return str(self.parsers[column.type](text)).replace("\\", "\\\\")
        if not column.is_optional:
            raise ValueError("The value is missing.")
        return "" if column.type is ColumnType.code else COPY_NULL

    def parse_shop(self, text: str) -> UUID:
        if text not in self.context.shop_ids:
            raise ValueError(f"Unknown shop {quote_value(text)}. Codes must match exactly, leading zeros included.")
        return self.context.shop_ids[text]

    def parse_flyer(self, text: str) -> str:
        if self.context.flyer_ids is not None and text not in self.context.flyer_ids:
            raise ValueError(f"Unknown flyer {quote_value(text)}. Send it in flyers, in this upload or an earlier one.")
        return text

    def parse_count(self, text: str) -> int:
        value = self.notation.parse_number(text)
        if not 0 <= value <= MAX_COUNT or value != int(value):
            raise ValueError(f"{quote_value(text)} is not a whole number from 0 to {MAX_COUNT}.")
        return int(value)

    def parse_amount(self, text: str) -> str:
        value = self.notation.parse_number(text)
        check_amount_range(value, text)
        return f"{value:f}"

    def parse_date(self, text: str) -> date:
        return check_date_limits(self.notation.parse_date(text))

    def parse_past_date(self, text: str) -> date:
        return self.check_past_date(self.notation.parse_date(text))

    def parse_past_month(self, text: str) -> date:
        value = self.notation.parse_date(text, allow_month=True)
        if value.day != 1:
            raise ValueError(f"{value} is not the first day of a month.")
        return self.check_past_date(value)

    def check_past_date(self, value: date) -> date:
        if value > self.context.today:
            raise ValueError(f"{value} lies in the future; today is {self.context.today} in the company's time zone.")
        return check_date_limits(value)

    def parse_timestamp(self, text: str) -> datetime:
        try:
            value = datetime.fromisoformat(text)
        except ValueError:
            value = None
        if value is None or value.tzinfo is None:
            raise ValueError(f"{quote_value(text)} is not a time with an offset, such as 2026-11-19T15:02:00+01:00.")
        check_extraction_time(value, self.context.received_at)
        return value.astimezone(UTC)


def check_date_limits(value: date) -> date:
    if not MIN_DATE <= value <= MAX_DATE:
        raise ValueError(f"{value} is outside the range from {MIN_DATE} to {MAX_DATE}.")
    return value


def parse_label(text: str) -> str:
    """Refuse the texts that would be stored as a group, a desk or an operator that does not exist."""
    if text in NULL_MARKERS:
        raise ValueError(f"{quote_value(text)} marks a missing value. Send the value, or an empty cell if optional.")
    if SPREADSHEET_ERROR.fullmatch(text):
        raise ValueError(f"{quote_value(text)} is a spreadsheet's error value.")
    if TOTAL_LABEL.fullmatch(text):
        raise ValueError(f"{quote_value(text)} marks a total row, whose amounts would count twice. Remove the row.")
    return text


def parse_code(text: str) -> str:
    check_text(text, MAX_CODE_LENGTH)
    if ROUNDED_CODE.fullmatch(text):
        raise ValueError(f"{quote_value(text)} is a code that a spreadsheet has rounded. Format the column as text.")
    return parse_label(text)


def parse_doc_type(text: str) -> str:
    if normalize_name(text) not in DOC_TYPES:
        raise ValueError(f"{quote_value(text)} is not one of {', '.join(DocType)}.")
    return DOC_TYPES[normalize_name(text)]


def parse_boolean(text: str) -> str:
    if text.lower() not in BOOLEANS:
        raise ValueError(f"{quote_value(text)} is neither true nor false.")
    return BOOLEANS[text.lower()]


def parse_hour(text: str) -> int:
    if not (match := HOUR.fullmatch(text)):
        raise ValueError(f"{quote_value(text)} is not a whole hour from 0 to 23.")
    return int(match[1])
