from datetime import date, datetime
from uuid import UUID, uuid4
from zoneinfo import ZoneInfo

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from tillsight.database import Base


class Company(Base):
    __tablename__ = "companies"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    name: Mapped[str]
    time_zone: Mapped[str]
    currency: Mapped[str]
    licence_expires: Mapped[date | None]
    feed_last_sync: Mapped[datetime | None]
    feed_key_hash: Mapped[str | None] = mapped_column(unique=True)
    feed_key_created_at: Mapped[datetime | None]

    def get_business_date(self, time: datetime) -> date:
        return time.astimezone(ZoneInfo(self.time_zone)).date()

    def has_active_licence(self, time: datetime) -> bool:
        return self.licence_expires is not None and self.get_business_date(time) <= self.licence_expires


class PointOfSale(Base):
    __tablename__ = "points_of_sale"
    __table_args__ = (UniqueConstraint("company_id", "code"),)

    company_id: Mapped[UUID] = mapped_column(ForeignKey(Company.id), primary_key=True)
    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    code: Mapped[str]
    name: Mapped[str]
    archived_on: Mapped[date | None]
    last_sync: Mapped[datetime | None]
