from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import ARRAY, Enum, ForeignKey, ForeignKeyConstraint, UniqueConstraint, Uuid
from sqlalchemy.orm import Mapped, mapped_column, relationship

from tillsight.companies.models import Company
from tillsight.database import Base


class Role(StrEnum):
    admin = "admin"
    manager = "manager"


class Language(StrEnum):
    en = "en"
    it = "it"


class UserStatus(StrEnum):
    invited = "invited"
    active = "active"
    disabled = "disabled"


class CodePurpose(StrEnum):
    invitation = "invitation"
    password_reset = "password_reset"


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
    # The language of the user's e-mails.
    language: Mapped[Language] = mapped_column(Enum(Language, name="language"), default=Language.en)

    company: Mapped[Company] = relationship(lazy="joined", innerjoin=True)

    @property
    def status(self) -> UserStatus:
        if self.disabled:
            return UserStatus.disabled
        return UserStatus.invited if self.password_hash is None else UserStatus.active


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


class OneTimeCode(Base):
    """An invitation or password reset code. Using or replacing the code deletes the row."""

    __tablename__ = "one_time_codes"
    __table_args__ = (
        ForeignKeyConstraint(["company_id", "user_id"], [UserProfile.company_id, UserProfile.id], ondelete="CASCADE"),
        UniqueConstraint("company_id", "user_id", "purpose"),
    )

    company_id: Mapped[UUID] = mapped_column(primary_key=True)
    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID]
    purpose: Mapped[CodePurpose] = mapped_column(Enum(CodePurpose, name="code_purpose"))
    code_hash: Mapped[str] = mapped_column(unique=True)
    expires_at: Mapped[datetime]

    user: Mapped[UserProfile] = relationship(lazy="joined", innerjoin=True)


class PasswordResetRequest(Base):
    """An address that awaits the worker's account lookup. It may belong to no account."""

    __tablename__ = "password_reset_requests"

    email: Mapped[str] = mapped_column(primary_key=True)
