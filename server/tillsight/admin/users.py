"""An admin's management of the company's users."""

from uuid import UUID

from sqlalchemy import select

from tillsight.admin.schemas import AdminUser, Invitation, InvitedUser, NewUser, UserUpdate
from tillsight.auth.codes import issue_code
from tillsight.auth.models import CodePurpose, Language, OneTimeCode, Role, UserProfile, UserStatus
from tillsight.auth.sessions import revoke_sessions
from tillsight.clock import get_now
from tillsight.companies.models import PointOfSale
from tillsight.database import db, flush_unique
from tillsight.errors import ApiError
from tillsight.mail.models import OutgoingMail


def load_invitations(company_id: UUID) -> dict[UUID, Invitation]:
    """Return the company's open invitations by user id."""
    now = get_now()
    rows = db.session.execute(
        select(OneTimeCode.user_id, OneTimeCode.expires_at, OutgoingMail.status)
        .join(OutgoingMail)
        .where(OneTimeCode.company_id == company_id, OneTimeCode.purpose == CodePurpose.invitation)
    )
    return {
        user_id: Invitation(expires_at=expires_at, expired=expires_at <= now, mail_status=mail_status)
        for user_id, expires_at, mail_status in rows
    }


def describe_user(user: UserProfile, invitations: dict[UUID, Invitation]) -> AdminUser:
    return AdminUser.model_validate(user).model_copy(update={"invitation": invitations.get(user.id)})


def list_users(company_id: UUID) -> list[AdminUser]:
    invitations = load_invitations(company_id)
    users = db.session.scalars(select(UserProfile).filter_by(company_id=company_id).order_by(UserProfile.email))
    return [describe_user(user, invitations) for user in users]


def invite_user(company_id: UUID, new_user: NewUser, default_language: Language) -> InvitedUser:
    user = UserProfile(
        company_id=company_id,
        email=new_user.email,
        role=new_user.role,
        language=new_user.language or default_language,
        allowed_pos=[],
    )
    set_allowed_shops(user, new_user.allowed_pos)
    db.session.add(user)
    flush_unique(ApiError(409, "EMAIL_TAKEN", f"A user with email={new_user.email!r} already exists."))
    return send_invitation(user)


def resend_invitation(company_id: UUID, user_id: UUID) -> InvitedUser:
    user, _ = lock_users(company_id, user_id)
    if user.status != UserStatus.invited:
        raise ApiError(409, "USER_NOT_INVITED", f"The user's status is {user.status}; expected invited.")
    return send_invitation(user)


def send_invitation(user: UserProfile) -> InvitedUser:
    code = issue_code(user, CodePurpose.invitation)
    return InvitedUser(**dict(describe_user(user, load_invitations(user.company_id))), invitation_code=code)


def update_user(company_id: UUID, user_id: UUID, changes: UserUpdate) -> AdminUser:
    user, other_users = lock_users(company_id, user_id)
    if changes.disabled or changes.role == Role.manager:
        require_other_admin(other_users)
    user.role = changes.role or user.role
    set_allowed_shops(user, user.allowed_pos if changes.allowed_pos is None else changes.allowed_pos)
    if user.disabled and changes.disabled is False:
        # A disabled user's sessions remain only to answer USER_DISABLED; they must not become valid again.
        revoke_sessions(user)
    if changes.disabled is not None:
        user.disabled = changes.disabled
    db.session.commit()
    return describe_user(user, load_invitations(company_id))


def delete_user(company_id: UUID, user_id: UUID) -> None:
    user, other_users = lock_users(company_id, user_id)
    require_other_admin(other_users)
    db.session.delete(user)
    db.session.commit()


def lock_users(company_id: UUID, user_id: UUID) -> tuple[UserProfile, list[UserProfile]]:
    """Return the user `user_id` and the others. All are locked, so that two admins cannot remove each other at once."""
    query = (
        select(UserProfile)
        .filter_by(company_id=company_id)
        .order_by(UserProfile.id)
        .with_for_update(of=UserProfile)
        .execution_options(populate_existing=True)
    )
    users = {user.id: user for user in db.session.scalars(query)}
    if user_id not in users:
        raise ApiError(404, "NOT_FOUND", f"The company has no user with id={user_id}.")
    return users.pop(user_id), list(users.values())


def require_other_admin(other_users: list[UserProfile]) -> None:
    if not any(user.role == Role.admin and user.status == UserStatus.active for user in other_users):
        raise ApiError(409, "LAST_ADMIN", "The last active admin cannot be disabled, demoted or deleted.")


def set_allowed_shops(user: UserProfile, pos_ids: list[UUID]) -> None:
    company_pos_ids = db.session.scalars(select(PointOfSale.id).filter_by(company_id=user.company_id))
    if unknown_ids := set(pos_ids) - set(company_pos_ids) - set(user.allowed_pos):
        raise ApiError(400, "UNKNOWN_POS", f"allowed_pos contains {min(unknown_ids)}, which is not a company's shop.")
    user.allowed_pos = [] if user.role == Role.admin else list(dict.fromkeys(pos_ids))
