"""The spellings of a number."""

import re
from decimal import Decimal

from tillsight.feed.parsing.errors import quote_value
from tillsight.feed.schemas import DecimalSeparator

MAX_INTEGER_DIGITS = 12
MAX_DECIMAL_PLACES = 4
CURRENCY_SYMBOLS = {"EUR": "€", "GBP": "£", "USD": "$"}
MINUS_SIGNS = "-\u2212"
GROUP_SEPARATORS = " \u00a0\u202f\u2009'\u2019"


def compile_number_pattern(decimal_separator: str, group_separators: str) -> re.Pattern[str]:
    grouped_digits = rf"[1-9][0-9]{{0,2}}(?P<group>[{group_separators}])[0-9]{{3}}(?:(?P=group)[0-9]{{3}})*"
    return re.compile(rf"(?P<integer>[0-9]*|{grouped_digits})(?:[{decimal_separator}](?P<fraction>[0-9]+))?")


NUMBER_PATTERNS: dict[DecimalSeparator, re.Pattern[str]] = {
    ".": compile_number_pattern(".", f",{GROUP_SEPARATORS}"),
    ",": compile_number_pattern(",", f".{GROUP_SEPARATORS}"),
}


def split_sign(text: str) -> tuple[str, str]:
    """Return "-" or "", and the rest of `text`, which may be signed as -5, +5, 5- or (5)."""
    if text.startswith("(") and text.endswith(")"):
        return "-", text[1:-1]
    if text.startswith(tuple(MINUS_SIGNS)):
        return "-", text[1:]
    if text.endswith(tuple(MINUS_SIGNS)):
        return "-", text[:-1]
    return "", text.removeprefix("+")


def remove_currency(text: str, currency: str) -> str:
    for symbol in (currency, CURRENCY_SYMBOLS.get(currency, currency)):
        text = text.strip().removeprefix(symbol).removesuffix(symbol)
    return text.strip()


def interpret_number(text: str, currency: str) -> dict[DecimalSeparator, Decimal]:
    """Return the value of `text` under each decimal separator with which it is a number."""
    sign, digits = split_sign(remove_currency(text, currency))
    digits = remove_currency(digits, currency)
    values = {}
    for separator, pattern in NUMBER_PATTERNS.items():
        if digits and (match := pattern.fullmatch(digits)):
            integer = match["integer"].replace(match["group"] or "", "")
            fraction = (match["fraction"] or "").rstrip("0")
            values[separator] = Decimal(f"{sign}{integer or 0}.{fraction}")
    return values


def check_amount_range(value: Decimal, text: str) -> None:
    if value.adjusted() >= MAX_INTEGER_DIGITS:
        raise ValueError(f"{quote_value(text)} has more than {MAX_INTEGER_DIGITS} digits before the decimal separator.")
    if value != round(value, MAX_DECIMAL_PLACES):
        raise ValueError(f"{quote_value(text)} has more than {MAX_DECIMAL_PLACES} decimal places.")


def convert_plain_amounts(cells: list[str], separator: DecimalSeparator) -> list[str] | None:
    """Return `cells` with decimal dots if all are valid amounts of the form -123.45, checking them in one match."""
    amount = rf"-?[0-9]{{1,{MAX_INTEGER_DIGITS}}}+(?:[{separator}][0-9]{{1,{MAX_DECIMAL_PLACES}}}+)?+"
    joined_cells = "\n".join(cells)
    if not re.fullmatch(rf"{amount}(?:\n{amount})*+", joined_cells):
        return None
    amounts = joined_cells.replace(separator, ".").split("\n")
    return amounts if len(amounts) == len(cells) else None
