"""The rollup tables of names, stock and inventory."""

import datetime as dt
from decimal import Decimal
from enum import StrEnum

from sqlalchemy import Index, Numeric
from sqlalchemy.orm import Mapped, mapped_column

from tillsight.feed.facts import ShopFact


class Dimension(StrEnum):
    total = "total"
    group = "group"
    brand = "brand"
    operator = "operator"


class MerchandiseName(ShopFact):
    """The last name that a shop sent for a code in one month of one dataset."""

    __tablename__ = "merchandise_names"
    __table_args__ = (
        Index(
            "ix_merchandise_names_code",
            *("company_id", "dimension", "code", "named_on", "pos_id", "dataset"),
            postgresql_include=["name"],
        ),
    )

    month: Mapped[dt.date] = mapped_column(primary_key=True)
    dataset: Mapped[str] = mapped_column(primary_key=True)
    dimension: Mapped[str] = mapped_column(primary_key=True)
    code: Mapped[str] = mapped_column(primary_key=True)
    named_on: Mapped[dt.date]
    name: Mapped[str]


class StockSum(ShopFact):
    """A month's stock per group, per brand and, under the empty code, in total. Includes company rows."""

    __tablename__ = "stock_sums"

    dimension: Mapped[str] = mapped_column(primary_key=True)
    month: Mapped[dt.date] = mapped_column(primary_key=True)
    code: Mapped[str] = mapped_column(primary_key=True)
    stock_value: Mapped[Decimal] = mapped_column(Numeric)
    stock_qty: Mapped[Decimal] = mapped_column(Numeric)
    avg_stock_value: Mapped[Decimal] = mapped_column(Numeric)
    purchased_value: Mapped[Decimal] = mapped_column(Numeric)
    sold_value: Mapped[Decimal] = mapped_column(Numeric)


class LatestInventoryCount(ShopFact):
    __tablename__ = "latest_inventory_counts"

    group_code: Mapped[str] = mapped_column(primary_key=True)
    date: Mapped[dt.date]
    counted_qty: Mapped[Decimal]
    book_qty: Mapped[Decimal]
