"""The admin routes."""

from uuid import UUID

from apiflask import APIBlueprint, EmptySchema

from tillsight.admin import overview, users
from tillsight.admin.schemas import (
    AdminCompany,
    AdminShop,
    AdminShopList,
    AdminUser,
    AdminUserList,
    FeedKey,
    InvitedUser,
    NewUser,
    ShopDeletion,
    UserUpdate,
)
from tillsight.auth.guards import get_current_user, user_auth
from tillsight.auth.models import Role
from tillsight.auth.rate_limits import limit_invitations_per_user
from tillsight.companies import shops
from tillsight.companies.feed_keys import replace_feed_key
from tillsight.companies.schemas import NewShop, ShopUpdate
from tillsight.database import db

blueprint = APIBlueprint("admin", __name__, url_prefix="/admin")
admin_required = blueprint.auth_required(user_auth, roles=[Role.admin])


@blueprint.get("/company")
@admin_required
@blueprint.output(AdminCompany)
def get_company() -> AdminCompany:
    return overview.build_company_overview(get_current_user().company)


@blueprint.post("/company/feed-key")
@admin_required
@blueprint.output(FeedKey)
def rotate_feed_key() -> FeedKey:
    """Rotate the feed key

    The previous key stops working at once.
    """
    feed_key = replace_feed_key(get_current_user().company)
    db.session.commit()
    return FeedKey(feed_key=feed_key)


@blueprint.get("/users")
@admin_required
@blueprint.output(AdminUserList)
def list_users() -> AdminUserList:
    return AdminUserList(users=users.list_users(get_current_user().company_id))


@blueprint.post("/users")
@admin_required
@limit_invitations_per_user
@blueprint.input(NewUser, arg_name="new_user")
@blueprint.output(InvitedUser, status_code=201)
@blueprint.doc(responses={409: "EMAIL_TAKEN", 429: "RATE_LIMITED"})
def invite_user(new_user: NewUser) -> InvitedUser:
    """Invite a user

    An id in `allowed_pos` that is not one of the company's shops gives 400 UNKNOWN_POS.
    """
    admin = get_current_user()
    return users.invite_user(admin.company_id, new_user, admin.language)


@blueprint.post("/users/<uuid:user_id>/invitation")
@admin_required
@limit_invitations_per_user
@blueprint.output(InvitedUser)
@blueprint.doc(responses={409: "USER_NOT_INVITED", 429: "RATE_LIMITED"})
def resend_invitation(user_id: UUID) -> InvitedUser:
    """Resend an invitation

    Mails a new code. The previous code stops working.
    """
    return users.resend_invitation(get_current_user().company_id, user_id)


@blueprint.patch("/users/<uuid:user_id>")
@admin_required
@blueprint.input(UserUpdate, arg_name="changes")
@blueprint.output(AdminUser)
@blueprint.doc(responses={409: "LAST_ADMIN"})
def update_user(user_id: UUID, changes: UserUpdate) -> AdminUser:
    return users.update_user(get_current_user().company_id, user_id, changes)


@blueprint.delete("/users/<uuid:user_id>")
@admin_required
@blueprint.output(EmptySchema, status_code=204)
@blueprint.doc(responses={409: "LAST_ADMIN"})
def delete_user(user_id: UUID) -> str:
    users.delete_user(get_current_user().company_id, user_id)
    return ""


@blueprint.get("/pos")
@admin_required
@blueprint.output(AdminShopList)
def list_shops() -> AdminShopList:
    return AdminShopList(shops=overview.list_shops(get_current_user().company))


@blueprint.post("/pos")
@admin_required
@blueprint.input(NewShop, arg_name="new_shop")
@blueprint.output(AdminShop, status_code=201)
@blueprint.doc(responses={409: "POS_CODE_TAKEN"})
def create_shop(new_shop: NewShop) -> AdminShop:
    return overview.describe_shop(shops.create_shop(get_current_user().company, new_shop))


@blueprint.patch("/pos/<uuid:pos_id>")
@admin_required
@blueprint.input(ShopUpdate, arg_name="changes")
@blueprint.output(AdminShop)
@blueprint.doc(responses={409: "POS_CODE_TAKEN"})
def update_shop(pos_id: UUID, changes: ShopUpdate) -> AdminShop:
    return overview.describe_shop(shops.update_shop(get_current_user().company, pos_id, changes))


@blueprint.delete("/pos/<uuid:pos_id>")
@admin_required
@blueprint.output(ShopDeletion)
def delete_shop(pos_id: UUID) -> ShopDeletion:
    return ShopDeletion(archived=shops.delete_shop(get_current_user().company, pos_id))
