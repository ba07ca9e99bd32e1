"""The sums that a statistic reads. Each field is named after a rollup column."""

from collections import defaultdict
from collections.abc import Iterable, Iterator
from decimal import Decimal
from operator import sub
from typing import Any, NamedTuple, Protocol, TypeVar

from tillsight.stats.formulas import ZERO


class Amounts(NamedTuple):
    revenue: Decimal = ZERO
    cost: Decimal = ZERO


class DeskSums(NamedTuple):
    receipt_count: int = 0
    receipt_with_invoice_count: int = 0
    invoice_count: int = 0
    receipt_revenue: Decimal = ZERO
    invoice_revenue: Decimal = ZERO


class ReceiptSums(NamedTuple):
    receipt_count: int = 0
    receipt_revenue: Decimal = ZERO


class DocumentSums(NamedTuple):
    receipt_count: int = 0
    invoice_count: int = 0
    delivery_note_count: int = 0
    receipt_revenue: Decimal = ZERO
    invoice_revenue: Decimal = ZERO
    delivery_note_revenue: Decimal = ZERO
    revenue: Decimal = ZERO
    cost: Decimal = ZERO


class FlyerSums(NamedTuple):
    revenue: Decimal = ZERO
    cost: Decimal = ZERO
    qty: Decimal = ZERO


class GuaranteeSums(NamedTuple):
    net_count: int = 0
    value: Decimal = ZERO
    cancellation_count: int = 0


# The values of the grouping columns.
Key = tuple[Any, ...]


class NamedSums(Protocol):
    """A `NamedTuple` of numbers that default to zero."""

    def __init__(self, *values: Any) -> None: ...

    def __iter__(self) -> Iterator[Any]: ...

    def _asdict(self) -> dict[str, Any]: ...


Sums = TypeVar("Sums", bound=NamedSums)


def add_sums(sums_type: type[Sums], items: Iterable[Sums]) -> Sums:
    return sums_type(*map(sum, zip(*items, strict=True)))


def add_period_sums(sums_type: type[Sums], sums_by_period: list[dict[Key, Sums]]) -> list[Sums]:
    """Return the total of each period."""
    return [add_sums(sums_type, sums.values()) for sums in sums_by_period]


def subtract_sums(minuend: Sums, subtrahend: Sums) -> Sums:
    return type(minuend)(*map(sub, minuend, subtrahend))


def regroup_sums(sums_type: type[Sums], sums: dict[Key, Sums], key_length: int) -> dict[Key, Sums]:
    """Group `sums` by the first `key_length` elements of their keys."""
    groups = defaultdict(list)
    for key, item in sums.items():
        groups[key[:key_length]].append(item)
    return {key: items[0] if len(items) == 1 else add_sums(sums_type, items) for key, items in groups.items()}
