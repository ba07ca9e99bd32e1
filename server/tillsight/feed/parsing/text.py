"""Codes and names, and the notation that keeps a spreadsheet from evaluating them."""

import re
import unicodedata

from tillsight.feed.parsing.errors import quote_value

SPACE = re.compile(r"[\t\u00a0\u2000-\u200a\u202f]")
# The soft hyphen, the zero-width space, the direction marks, the word joiner and the byte order mark.
INVISIBLE_CHARACTER = re.compile(r"[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]")
CONTROL_CHARACTER = re.compile(r"[\x00-\x1f\x7f-\x9f]")
# Text that already starts with apostrophes before a formula character gets one more, which keeps escaping reversible.
FORMULA_START = re.compile(r"'*[=+\-@]")
TEXT_FORMULA = re.compile(r'="([^"]*)"')


def escape_text(text: str) -> str:
    return f"'{text}" if FORMULA_START.match(text) else text


def unescape_text(text: str) -> str:
    if text.startswith("'") and FORMULA_START.match(text):
        return text[1:]
    # Exporters write ="007" so that a spreadsheet keeps the leading zeros.
    match = TEXT_FORMULA.fullmatch(text)
    return match[1] if match else text


def normalize_text(text: str) -> str:
    """Give texts that look the same the same characters."""
    return unicodedata.normalize("NFC", SPACE.sub(" ", INVISIBLE_CHARACTER.sub("", text))).strip()


def clean_cell(cell: str) -> str:
    return normalize_text(unescape_text(normalize_text(cell)))


def check_text(text: str, max_length: int) -> None:
    if len(text) > max_length:
        raise ValueError(f"{quote_value(text)} is longer than {max_length} characters.")
    if CONTROL_CHARACTER.search(text):
        raise ValueError(f"{quote_value(text)} contains a line break, a NUL byte or another control character.")
