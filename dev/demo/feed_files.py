"""Feed files under construction."""

import csv
from collections import defaultdict
from pathlib import Path

DATASET_HEADERS = {
    "sale_docs": "pos_code,date,doc_type,desk_code,hour,operator_code,count,revenue,cost",
    "level_sales": "pos_code,date,level1_code,level1_name,level2_code,level2_name,revenue,cost,qty",
    "flyers": "flyer_id,name,start,end",
    "flyer_sales": "flyer_id,pos_code,date,group_code,group_name,revenue,cost,qty",
    "stock_months": (
        "pos_code,month,group_code,group_name,brand_code,brand_name,"
        "stock_value,stock_qty,avg_stock_value,purchased_value,sold_value"
    ),
    "inventory_counts": "pos_code,date,group_code,group_name,counted_qty,book_qty",
    "guarantees": "guarantee_id,pos_code,date,operator_code,operator_name,value",
    "working_days": "pos_code,date,open",
}


def format_cents(*amounts: int) -> list[str]:
    return [f"{amount / 100:.2f}" for amount in amounts]


class FeedFiles:
    def __init__(self) -> None:
        self.rows: dict[str, list[tuple[object, ...]]] = defaultdict(list)

    def add_row(self, dataset: str, *values: object) -> None:
        """Append `values`, which follow the column order of `DATASET_HEADERS[dataset]`."""
        self.rows[dataset].append(values)

    def write_directory(self, directory: Path) -> None:
        for dataset, rows in self.rows.items():
            with (directory / f"{dataset}.csv").open("w", encoding="utf-8", newline="") as file:
                writer = csv.writer(file)
                writer.writerow(DATASET_HEADERS[dataset].split(","))
                writer.writerows(rows)
