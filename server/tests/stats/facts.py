"""Stores facts as the feed does: whole shop days, with their partitions and rollups."""

from datetime import datetime, time
from decimal import Decimal
from zoneinfo import ZoneInfo

from sqlalchemy import delete, insert

from tests.factories import NOW, TODAY
from tillsight.database import db
from tillsight.feed.facts import FeedPartition, LevelSale, SaleDoc, WorkingDay
from tillsight.stats.periods import WEEKDAY_ALIGNED_YEAR, get_whole_month
from tillsight.stats.rollups import rebuild_rollups

# The weekday of TODAY a year earlier.
LAST_YEAR = TODAY - WEEKDAY_ALIGNED_YEAR


def get_local_time(hour, minute=0, day=TODAY):
    return datetime.combine(day, time(hour, minute), ZoneInfo("Europe/Rome"))


def build_sale(day, revenue, cost=0, **fields):
    defaults = {"doc_type": "receipt", "desk_code": "1", "hour": 10, "operator_code": "", "count": 1}
    return {"date": day, "revenue": Decimal(revenue), "cost": Decimal(cost)} | defaults | fields


def build_level_sale(day, department, group, revenue, cost=0, **fields):
    codes = {"level1_code": department, "level2_code": group, "level1_name": None, "level2_name": None}
    return {"date": day, "revenue": Decimal(revenue), "cost": Decimal(cost), "qty": 1} | codes | fields


def store_sales(shop, *rows, **options):
    store_rows(SaleDoc, shop, rows, **options)


def store_level_sales(shop, *rows, **options):
    store_rows(LevelSale, shop, rows, **options)


def store_open_days(shop, open_days, month=TODAY):
    rows = [{"date": day, "open": day.day in open_days} for day in get_whole_month(month).iterate_dates()]
    store_rows(WorkingDay, shop, rows)


def store_rows(model, shop, rows, extracted_at=NOW, cleared_dates=()):
    """Replace the days of `rows`, and `cleared_dates`, which are reported without rows."""
    owner = {"company_id": shop.company_id, "pos_id": shop.id}
    dataset = model.__tablename__
    dates = {row["date"] for row in rows} | set(cleared_dates)
    db.session.execute(delete(model).filter_by(**owner).where(model.date.in_(dates)))
    if rows:
        db.session.execute(insert(model), [owner | row for row in rows])
    partition = owner | {"dataset": dataset}
    db.session.execute(delete(FeedPartition).filter_by(**partition).where(FeedPartition.date.in_(dates)))
    db.session.execute(
        insert(FeedPartition), [partition | {"date": day, "extracted_at": extracted_at} for day in dates]
    )
    shop.last_sync = extracted_at
    db.session.flush()
    rebuild_rollups(shop.company_id, dataset, [(shop.id, day) for day in dates])
    db.session.commit()
