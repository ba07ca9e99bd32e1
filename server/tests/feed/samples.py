"""A small canonical file for each dataset, and functions that send files and read the stored rows."""

import csv
import io

from sqlalchemy import select

from tests.factories import create_company, create_shop
from tillsight.companies.models import PointOfSale
from tillsight.database import db
from tillsight.feed.datasets import DATASETS
from tillsight.feed.uploads import process_uploads

SALE_DOCS_HEADER = "pos_code,date,doc_type,desk_code,hour,operator_code,count,revenue,cost\n"
LEVEL_SALES_HEADER = "pos_code,date,level1_code,level1_name,level2_code,level2_name,revenue,cost,qty\n"
FLYERS_HEADER = "flyer_id,name,start,end\n"
INVENTORY_COUNTS_HEADER = "pos_code,date,group_code,group_name,counted_qty,book_qty\n"


def build_calendar(pos_code="A", month="2026-11", day_count=30):
    rows = (f"{pos_code},{month}-{day:02},{'true' if day % 7 != 1 else 'false'}\n" for day in range(1, day_count + 1))
    return "pos_code,date,open\n" + "".join(rows)


SAMPLE_SHOP_CODES = ("A", "007")
SAMPLE_FILES = {
    "sale_docs": SALE_DOCS_HEADER
    + "A,2026-11-03,receipt,01,9,007,1200,1234.567,700.25\n"
    + "A,2026-11-19,invoice_with_receipt,1,10,7,2,1234567.5,-12.5\n"
    + "007,2025-11-20,delivery_note,,11,,1,80,0.3333\n",
    "level_sales": LEVEL_SALES_HEADER
    + 'A,2026-11-03,01,Caffè e tè,001,"Tè; verde, ""bio""",1234.56,700,1.234\n'
    + "A,2026-11-19,02,Città\\N,,,-20.5,-10,-2\n"
    + "007,2025-11-20,01,Caffè e tè,002,'Nduja,99.9,50,3000\n",
    "flyers": FLYERS_HEADER + "F01,Più sconti,2026-11-02,2026-11-22\n" + "F02,Natale,2026-12-01,2026-12-24\n",
    "flyer_sales": "flyer_id,pos_code,date,group_code,group_name,revenue,cost,qty\n"
    + "F01,A,2026-11-03,001,Tè,1500.5,1000,12\n"
    + "F01,007,2026-11-18,002,,20,25.75,1.5\n",
    "stock_months": "pos_code,month,group_code,brand_code,group_name,brand_name,"
    + "stock_value,stock_qty,avg_stock_value,purchased_value,sold_value\n"
    + "A,2026-10-01,001,B1,Tè,Nestlé,12000.5,300,11000,4000,3500.25\n"
    + "007,2026-11-01,002,B2,,,80,2,90,0,10\n",
    "inventory_counts": INVENTORY_COUNTS_HEADER + "A,2026-11-03,001,Tè,1290.5,1300\n" + "007,2026-11-18,002,,0,4\n",
    "guarantees": "guarantee_id,pos_code,date,operator_code,operator_name,value\n"
    + "0001,A,2026-11-03,007,Niccolò,1049.9\n"
    + "0001,A,2026-11-18,007,Niccolò,-1049.9\n"
    + "0002,007,2026-11-18,7,=1+1,12.5\n",
    "working_days": build_calendar(),
}


def create_sample_company(**fields):
    company = create_company(**fields)
    for code in SAMPLE_SHOP_CODES:
        create_shop(company, code)
    return company


def build_sale(revenue, date="2026-11-19", pos_code="A", hour=10):
    """Return a sale_docs file with one receipt."""
    return SALE_DOCS_HEADER + f"{pos_code},{date},receipt,1,{hour},,1,{revenue},0\n"


def encode_content(content):
    return content.encode() if isinstance(content, str) else content


def write_files(directory, files):
    directory.mkdir(exist_ok=True)
    for name, content in files.items():
        (directory / f"{name}.csv").write_bytes(encode_content(content))
    return directory


def read_rows(content):
    return list(csv.reader(io.StringIO(content)))


def get_stored_rows(company, dataset_name):
    """Return the rows as dictionaries that do not depend on the company's or the shops' ids."""
    table = DATASETS[dataset_name].model.__table__
    shop_codes = {
        shop.id: shop.code for shop in db.session.scalars(select(PointOfSale).filter_by(company_id=company.id))
    }
    rows = [dict(row) for row in db.session.execute(select(table).filter_by(company_id=company.id)).mappings()]
    for row in rows:
        del row["company_id"]
        if "pos_id" in row:
            row["pos_code"] = shop_codes[row.pop("pos_id")]
    return sorted(rows, key=lambda row: [row[column.name] for column in DATASETS[dataset_name].key_columns])


def get_all_stored_rows(company):
    return {name: get_stored_rows(company, name) for name in DATASETS}


def get_revenues(company):
    return [row["revenue"] for row in get_stored_rows(company, "sale_docs")]


class FeedClient:
    """Calls the feed's routes as a company's store management system does."""

    def __init__(self, client, company, feed_key):
        self.client = client
        self.company = company
        self.headers = {"Authorization": f"Bearer {feed_key}"}

    def upload_files(self, files, **fields):
        parts = {name: (io.BytesIO(encode_content(content)), f"{name}.csv") for name, content in files.items()}
        return self.client.post("/feed/imports", headers=self.headers, data=parts | fields)

    def get_import(self, import_id):
        return self.client.get(f"/feed/imports/{import_id}", headers=self.headers).json

    def run_worker(self):
        process_uploads(str(self.company.id))

    def import_files(self, files, **fields):
        """Upload `files`, run the worker's job and return the finished import."""
        response = self.upload_files(files, **fields)
        assert response.status_code == 202, response.json
        self.run_worker()
        return self.get_import(response.json["id"])
