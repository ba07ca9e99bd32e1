"""A company on a running API, and the means to hold its import at a known point."""

from contextlib import contextmanager
from decimal import Decimal

from sqlalchemy import select, text

from tests.feed.samples import LEVEL_SALES_HEADER, build_sale
from tests.servers import wait_until
from tillsight.database import db
from tillsight.feed.facts import FeedPartition

SALE_DATE = "2024-03-05"


def build_day(revenue, pos_code="A"):
    """Return the two sales files of a day, which agree on `revenue`."""
    return {
        "sale_docs": build_sale(revenue, date=SALE_DATE, pos_code=pos_code),
        "level_sales": LEVEL_SALES_HEADER + f"{pos_code},{SALE_DATE},1,Food,1,Bread,{revenue},0,1\n",
    }


@contextmanager
def hold_lock(query):
    """Lock the rows of `query`. Yield a function that waits for a blocked backend and returns its process id."""
    with db.engine.begin() as connection:
        assert connection.execute(query.with_for_update()).all()
        blocked_backends = text("SELECT pid FROM pg_locks WHERE pg_backend_pid() = ANY(pg_blocking_pids(pid))")
        yield lambda: wait_until(lambda: connection.scalar(blocked_backends))


def terminate_backend(process_id):
    with db.engine.connect() as connection:
        assert connection.scalar(text("SELECT pg_terminate_backend(:pid, 10000)"), {"pid": process_id})


class Deployment:
    def __init__(self, api, company_id, feed_key, admin_headers):
        self.api = api
        self.company_id = company_id
        self.feed_headers = {"Authorization": f"Bearer {feed_key}"}
        self.admin_headers = admin_headers

    def post_files(self, files, **fields):
        return self.api.post("/feed/imports", headers=self.feed_headers, files=files, data=fields)

    def upload_files(self, files, **fields):
        response = self.post_files(files, **fields)
        assert response.status_code == 202, response.text
        return response.json()["id"]

    def get_import(self, import_id):
        return self.api.get(f"/feed/imports/{import_id}", headers=self.feed_headers).json()

    def wait_for_status(self, import_id):
        wait_until(lambda: self.get_import(import_id)["status"] != "pending")
        return self.get_import(import_id)["status"]

    def get_statistic(self, screen, **parameters):
        parameters = {"mode": "day", "to": SALE_DATE} | parameters
        response = self.api.get(f"/stats/{screen}", headers=self.admin_headers, params=parameters)
        assert response.status_code == 200, response.text
        return response.json()

    def get_revenues(self):
        """Return the day's revenue according to sale_docs and to level_sales."""
        responses = [self.get_statistic("profitability"), self.get_statistic("levels", level1="department")]
        return [Decimal(response["totals"]["current"]["revenue"]) for response in responses]

    def pause_import(self):
        """Block an import of `build_day` after it has replaced the rows of both files, before its commit."""
        return hold_lock(select(FeedPartition).filter_by(company_id=self.company_id, dataset="level_sales"))
