"""The tables that the feed writes and the statistics read. An absent optional code is the empty string."""

import datetime as dt
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Enum, SmallInteger
from sqlalchemy.orm import Mapped, mapped_column

from tillsight.database import Base


class DocType(StrEnum):
    receipt = "receipt"
    invoice = "invoice"
    invoice_with_receipt = "invoice_with_receipt"
    delivery_note = "delivery_note"


class ShopFact(Base):
    """A row of one shop. It has no foreign keys, which would slow bulk imports; the importer resolves the shop."""

    __abstract__ = True

    company_id: Mapped[UUID] = mapped_column(primary_key=True, sort_order=-2)
    pos_id: Mapped[UUID] = mapped_column(primary_key=True, sort_order=-1)


class SaleDoc(ShopFact):
    __tablename__ = "sale_docs"

    date: Mapped[dt.date] = mapped_column(primary_key=True)
    doc_type: Mapped[DocType] = mapped_column(Enum(DocType, name="doc_type"), primary_key=True)
    desk_code: Mapped[str] = mapped_column(primary_key=True)
    hour: Mapped[int] = mapped_column(SmallInteger, primary_key=True)
    operator_code: Mapped[str] = mapped_column(primary_key=True)
    count: Mapped[int]
    revenue: Mapped[Decimal]
    cost: Mapped[Decimal]


class LevelSale(ShopFact):
    __tablename__ = "level_sales"

    date: Mapped[dt.date] = mapped_column(primary_key=True)
    level1_code: Mapped[str] = mapped_column(primary_key=True)
    level2_code: Mapped[str] = mapped_column(primary_key=True)
    level1_name: Mapped[str | None]
    level2_name: Mapped[str | None]
    revenue: Mapped[Decimal]
    cost: Mapped[Decimal]
    qty: Mapped[Decimal]


class Flyer(Base):
    __tablename__ = "flyers"

    company_id: Mapped[UUID] = mapped_column(primary_key=True)
    flyer_id: Mapped[str] = mapped_column(primary_key=True)
    name: Mapped[str]
    start: Mapped[dt.date]
    end: Mapped[dt.date]


class FlyerSale(ShopFact):
    __tablename__ = "flyer_sales"

    date: Mapped[dt.date] = mapped_column(primary_key=True)
    flyer_id: Mapped[str] = mapped_column(primary_key=True)
    group_code: Mapped[str] = mapped_column(primary_key=True)
    group_name: Mapped[str | None]
    revenue: Mapped[Decimal]
    cost: Mapped[Decimal]
    qty: Mapped[Decimal]


class StockMonth(ShopFact):
    __tablename__ = "stock_months"

    month: Mapped[dt.date] = mapped_column(primary_key=True)
    group_code: Mapped[str] = mapped_column(primary_key=True)
    brand_code: Mapped[str] = mapped_column(primary_key=True)
    group_name: Mapped[str | None]
    brand_name: Mapped[str | None]
    stock_value: Mapped[Decimal]
    stock_qty: Mapped[Decimal]
    avg_stock_value: Mapped[Decimal]
    purchased_value: Mapped[Decimal]
    sold_value: Mapped[Decimal]


class InventoryCount(ShopFact):
    __tablename__ = "inventory_counts"

    date: Mapped[dt.date] = mapped_column(primary_key=True)
    group_code: Mapped[str] = mapped_column(primary_key=True)
    group_name: Mapped[str | None]
    counted_qty: Mapped[Decimal]
    book_qty: Mapped[Decimal]


class Guarantee(ShopFact):
    __tablename__ = "guarantees"

    date: Mapped[dt.date] = mapped_column(primary_key=True)
    guarantee_id: Mapped[str] = mapped_column(primary_key=True)
    operator_code: Mapped[str]
    operator_name: Mapped[str | None]
    value: Mapped[Decimal]


class WorkingDay(ShopFact):
    __tablename__ = "working_days"

    date: Mapped[dt.date] = mapped_column(primary_key=True)
    open: Mapped[bool]


class FeedPartition(Base):
    """A unit of replacement that a shop has reported, even if it holds no rows."""

    __tablename__ = "feed_partitions"

    company_id: Mapped[UUID] = mapped_column(primary_key=True)
    dataset: Mapped[str] = mapped_column(primary_key=True)
    pos_id: Mapped[UUID] = mapped_column(primary_key=True)
    # The first day of the month for stock_months and working_days.
    date: Mapped[dt.date] = mapped_column(primary_key=True)
    # Empty except for inventory_counts.
    group_code: Mapped[str] = mapped_column(primary_key=True, server_default="")
    extracted_at: Mapped[dt.datetime]


class FlyerPartition(Base):
    """The counterpart of `FeedPartition` for flyers, which belong to no shop."""

    __tablename__ = "flyer_partitions"

    company_id: Mapped[UUID] = mapped_column(primary_key=True)
    dataset: Mapped[str] = mapped_column(primary_key=True)
    flyer_id: Mapped[str] = mapped_column(primary_key=True)
    extracted_at: Mapped[dt.datetime]
