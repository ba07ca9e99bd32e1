from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import ARRAY, Enum, ForeignKey, ForeignKeyConstraint, Uuid
from sqlalchemy.orm import Mapped, mapped_column, relationship

from tillsight.companies.models import Company
from tillsight.database import Base


class Role(StrEnum):
    admin = "admin"
    manager = "manager"


class UserProfile(Base):
    __tablename__ = "user_profiles"

    company_id: Mapped[UUID] = mapped_column(ForeignKey(Company.id), primary_key=True)
    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email: Mapped[str] = mapped_column(unique=True)
    # Null until the invitation is accepted.
    password_hash: Mapped[str | None]
    role: Mapped[Role] = mapped_column(Enum(Role, name="role"))
    # An empty list allows all shops.
    allowed_pos: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), default=list)
    disabled: Mapped[bool] = mapped_column(default=False)

    company: Mapped[Company] = relationship(lazy="joined", innerjoin=True)


class UserSession(Base):
    """One sign-in. Deleting the row revokes its access and refresh tokens."""

    __tablename__ = "user_sessions"
    __table_args__ = (
        ForeignKeyConstraint(["company_id", "user_id"], [UserProfile.company_id, UserProfile.id], ondelete="CASCADE"),
    )

    company_id: Mapped[UUID] = mapped_column(primary_key=True)
    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID]
    created_at: Mapped[datetime]

    user: Mapped[UserProfile] = relationship(lazy="joined", innerjoin=True)
