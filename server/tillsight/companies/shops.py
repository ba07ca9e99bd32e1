"""Changes to a company's shops."""

from uuid import UUID

from sqlalchemy import any_, exists, func, select, update

from tillsight.auth.models import UserProfile
from tillsight.clock import get_now
from tillsight.companies.models import Company, PointOfSale
from tillsight.companies.schemas import NewShop, ShopUpdate
from tillsight.database import db, flush_unique
from tillsight.errors import ApiError
from tillsight.feed.facts import FeedPartition
from tillsight.live import notify_feed_updated

HAS_STATISTICS = exists().where(
    FeedPartition.company_id == PointOfSale.company_id, FeedPartition.pos_id == PointOfSale.id
)


def lock_shop(company: Company, pos_id: UUID) -> PointOfSale:
    """Wait for an import only while it commits, since locking its shops is its last step.

    An import that is still running fails at that step if the shop has been deleted.
    """
    shop = db.session.get(PointOfSale, (company.id, pos_id), with_for_update=True, populate_existing=True)
    if shop is None:
        raise ApiError(404, "NOT_FOUND", f"The company has no shop with id={pos_id}.")
    return shop


def save_shop(shop: PointOfSale) -> PointOfSale:
    db.session.add(shop)
    flush_unique(ApiError(409, "POS_CODE_TAKEN", f"The company already has a shop with code={shop.code!r}."))
    db.session.commit()
    notify_feed_updated(shop.company_id)
    return shop


def has_statistics(shop: PointOfSale) -> bool:
    query = select(HAS_STATISTICS).where(PointOfSale.company_id == shop.company_id, PointOfSale.id == shop.id)
    return db.session.execute(query.select_from(PointOfSale)).scalar_one()


def archive_shop(company: Company, shop: PointOfSale) -> None:
    shop.archived_on = shop.archived_on or company.get_business_date(get_now())


def create_shop(company: Company, new_shop: NewShop) -> PointOfSale:
    return save_shop(PointOfSale(company_id=company.id, code=new_shop.code, name=new_shop.name))


def update_shop(company: Company, pos_id: UUID, changes: ShopUpdate) -> PointOfSale:
    shop = lock_shop(company, pos_id)
    if changes.archived:
        archive_shop(company, shop)
    elif changes.archived is False:
        shop.archived_on = None
    shop.code = changes.code or shop.code
    shop.name = changes.name or shop.name
    return save_shop(shop)


def delete_shop(company: Company, pos_id: UUID) -> bool:
    """Delete the shop or, if it has statistics, archive it. Return whether it was archived."""
    shop = lock_shop(company, pos_id)
    is_archived = has_statistics(shop)
    if is_archived:
        archive_shop(company, shop)
    else:
        remove_from_allowed_shops(shop)
        db.session.delete(shop)
    db.session.commit()
    notify_feed_updated(company.id)
    return is_archived


def remove_from_allowed_shops(shop: PointOfSale) -> None:
    """A user's last id stays in `allowed_pos`, matching no shop, because an empty list would allow all shops."""
    remaining_ids = func.array_remove(UserProfile.allowed_pos, shop.id)
    db.session.execute(
        update(UserProfile)
        .filter_by(company_id=shop.company_id)
        .where(any_(UserProfile.allowed_pos) == shop.id, func.cardinality(remaining_ids) > 0)
        .values(allowed_pos=remaining_ids)
    )
