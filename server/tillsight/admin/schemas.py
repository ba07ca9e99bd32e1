from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from tillsight.auth.models import Language, Role, UserStatus
from tillsight.auth.schemas import NewEmail, ProfileCompany, ProfileShop
from tillsight.feed.schemas import FeedImportResponse
from tillsight.mail.models import MailStatus
from tillsight.schemas import RequestSchema, Schema

AllowedShops = Annotated[
    list[UUID], Field(max_length=1000, description="An empty list allows all shops. Ignored for admins, who see all.")
]


class NewUser(RequestSchema):
    email: NewEmail
    role: Role
    allowed_pos: AllowedShops = Field(default_factory=list)
    language: Language | None = Field(None, description="The language of the e-mail; by default the admin's own.")


class UserUpdate(RequestSchema):
    """An absent or null field keeps its value."""

    role: Role | None = None
    allowed_pos: AllowedShops | None = None
    disabled: bool | None = None


class Invitation(Schema):
    expires_at: datetime
    expired: bool
    mail_status: MailStatus


class AdminUser(Schema):
    id: UUID
    email: str
    role: Role
    language: Language
    allowed_pos: list[UUID] = Field(
        description="An empty list allows all shops. If a user's only shop is deleted, its id stays and allows nothing."
    )
    disabled: bool
    status: UserStatus
    invitation: Invitation | None = Field(None, description="Null once the invitation is accepted.")


class InvitedUser(AdminUser):
    invitation_code: str = Field(description="Returned only once.")


class AdminUserList(Schema):
    users: list[AdminUser]


class AdminShop(ProfileShop):
    archived_on: date | None
    has_statistics: bool = Field(description="Deleting a shop that has statistics archives it.")


class AdminShopList(Schema):
    shops: list[AdminShop]


class ShopDeletion(Schema):
    archived: bool = Field(description="True when the shop has statistics and was archived instead of deleted.")


class FeedKey(Schema):
    feed_key: str = Field(description="Returned only once.")


class AdminCompany(ProfileCompany):
    has_feed_key: bool
    feed_key_created_at: datetime | None
    feed_last_sync: datetime | None
    shops: list[AdminShop] = Field(description="All shops, archived ones included, by name.")
    recent_imports: list[FeedImportResponse] = Field(description="The newest first.")
