"""The company, its shops and its feed, as the Admin screen shows them."""

from sqlalchemy import ColumnElement, func, select

from tillsight.admin.schemas import AdminCompany, AdminShop
from tillsight.auth.profiles import describe_company
from tillsight.companies.models import Company, PointOfSale
from tillsight.companies.shops import HAS_STATISTICS
from tillsight.database import db
from tillsight.feed.models import FeedImport
from tillsight.feed.schemas import FeedImportResponse

RECENT_IMPORT_COUNT = 20


def load_shops(*conditions: ColumnElement[bool]) -> list[AdminShop]:
    rows = db.session.execute(
        select(PointOfSale.__table__, HAS_STATISTICS.label("has_statistics"))
        .where(*conditions)
        .order_by(func.lower(PointOfSale.name), PointOfSale.code)
    )
    return [AdminShop.model_validate(row) for row in rows]


def list_shops(company: Company) -> list[AdminShop]:
    return load_shops(PointOfSale.company_id == company.id)


def describe_shop(shop: PointOfSale) -> AdminShop:
    return load_shops(PointOfSale.company_id == shop.company_id, PointOfSale.id == shop.id)[0]


def list_recent_imports(company: Company) -> list[FeedImportResponse]:
    feed_imports = db.session.scalars(
        select(FeedImport)
        .filter_by(company_id=company.id)
        .order_by(FeedImport.received_at.desc(), FeedImport.sequence_number.desc())
        .limit(RECENT_IMPORT_COUNT)
    )
    return [FeedImportResponse.model_validate(feed_import) for feed_import in feed_imports]


def build_company_overview(company: Company) -> AdminCompany:
    return AdminCompany(
        **dict(describe_company(company)),
        has_feed_key=company.feed_key_hash is not None,
        feed_key_created_at=company.feed_key_created_at,
        feed_last_sync=company.feed_last_sync,
        shops=list_shops(company),
        recent_imports=list_recent_imports(company),
    )
