"""Rows of one shop in all eight datasets, imported through the feed."""

from datetime import timedelta

from tests.factories import TODAY
from tests.feed.samples import FeedClient
from tillsight.companies.feed_keys import replace_feed_key
from tillsight.database import db

FLYER_ID = "F1"
# Whole months, partial months and the comparison periods, with enough history for the seasonal estimate.
SALE_DATES = [TODAY - timedelta(days=day_count) for day_count in (0, 1, 2, 15, 40, 200, 360, 364, 365, 380, 400, 430)]
MONTHS = ["2026-08-01", "2026-10-01", "2026-11-01"]


def create_feed_client(client, company):
    feed_key = replace_feed_key(company)
    db.session.commit()
    return FeedClient(client, company, feed_key)


def build_files(pos_code, codes, name_prefix="Name", closed_day=1):
    """Each of `codes` is used as a desk, operator, level, group and brand. Margins are negative and stock is short."""

    def build_file(header, row_format, dates):
        rows = (row_format.format(code=code, name=f"{name_prefix} {code}") for code in codes)
        return f"pos_code,{header}\n" + "".join(f"{pos_code},{date},{row}\n" for row in rows for date in dates)

    return {
        "sale_docs": build_file(
            "date,doc_type,desk_code,hour,operator_code,count,revenue,cost",
            "receipt,{code},9,{code},2,100,120",
            SALE_DATES,
        ),
        "level_sales": build_file(
            "date,level1_code,level1_name,level2_code,level2_name,revenue,cost,qty",
            "{code},{name},{code},{name},100,120,3",
            SALE_DATES,
        ),
        "flyers": f"flyer_id,name,start,end\n{FLYER_ID},{name_prefix} flyer,2026-11-01,2026-11-30\n",
        "flyer_sales": build_file(
            "date,flyer_id,group_code,group_name,revenue,cost,qty", FLYER_ID + ",{code},{name},50,60,1", SALE_DATES[:3]
        ),
        "stock_months": build_file(
            "month,group_code,group_name,brand_code,brand_name,"
            "stock_value,stock_qty,avg_stock_value,purchased_value,sold_value",
            "{code},{name},{code},{name},900,30,800,200,100",
            MONTHS,
        ),
        "inventory_counts": build_file(
            "date,group_code,group_name,counted_qty,book_qty", "{code},{name},80,100", SALE_DATES[2:4]
        ),
        "guarantees": build_file(
            "date,guarantee_id,operator_code,operator_name,value", "{code},{code},{name},25", SALE_DATES
        ),
        "working_days": "pos_code,date,open\n"
        + "".join(f"{pos_code},2026-11-{day:02},{day != closed_day}\n" for day in range(1, 31)),
    }


def import_shop_data(client, company, pos_code, codes, **options):
    feed_import = create_feed_client(client, company).import_files(build_files(pos_code, codes, **options))
    assert feed_import["status"] == "succeeded", feed_import["errors"]
    return feed_import
