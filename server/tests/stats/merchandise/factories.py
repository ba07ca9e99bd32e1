"""Functions that store merchandise rows with their partitions and rollups, as an import does."""

from datetime import date
from decimal import Decimal
from uuid import uuid4

from tests.factories import NOW, TODAY, save_row
from tillsight.database import db
from tillsight.feed.facts import FeedPartition, Flyer, FlyerSale, Guarantee, InventoryCount, StockMonth
from tillsight.stats.rollups import rebuild_rollups

NOVEMBER = date(2026, 11, 1)


def report_partition(shop, dataset, day, group_code=""):
    key = {"company_id": shop.company_id, "dataset": dataset, "pos_id": shop.id, "date": day, "group_code": group_code}
    db.session.merge(FeedPartition(**key, extracted_at=NOW))
    db.session.flush()
    rebuild_rollups(shop.company_id, dataset, [(shop.id, day)])
    db.session.commit()


def add_fact(model, shop, **fields):
    db.session.add(model(company_id=shop.company_id, pos_id=shop.id, **fields))
    group_code = fields["group_code"] if model is InventoryCount else ""
    report_partition(shop, model.__tablename__, fields.get("month") or fields["date"], group_code)


def create_flyer(company, flyer_id="F", start=NOVEMBER, end=date(2026, 11, 30)):
    return save_row(Flyer(company_id=company.id, flyer_id=flyer_id, name=f"Flyer {flyer_id}", start=start, end=end))


def add_flyer_sale(shop, revenue, cost=0, **fields):
    defaults = {"flyer_id": "F", "date": TODAY, "group_code": "G", "qty": 1}
    add_fact(FlyerSale, shop, revenue=revenue, cost=cost, **defaults | fields)


def add_stock(shop, month, value, **fields):
    defaults = {"group_code": "G", "brand_code": "B", "stock_qty": 1, "purchased_value": 0, "sold_value": 0}
    add_fact(StockMonth, shop, month=month, stock_value=value, **{"avg_stock_value": value} | defaults | fields)


def add_count(shop, counted_qty, book_qty, **fields):
    defaults = {"date": TODAY, "group_code": "G"}
    add_fact(InventoryCount, shop, counted_qty=counted_qty, book_qty=book_qty, **defaults | fields)


def add_guarantee(shop, value, **fields):
    defaults = {"date": TODAY, "guarantee_id": uuid4().hex, "operator_code": "1"}
    add_fact(Guarantee, shop, value=value, **defaults | fields)


def get_numbers(figures, *names):
    return tuple(None if figures[name] is None else Decimal(figures[name]) for name in names)


def get_number(figures, name):
    return get_numbers(figures, name)[0]
