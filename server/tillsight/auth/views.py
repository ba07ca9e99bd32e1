"""The account routes."""

from apiflask import APIBlueprint, EmptySchema

from tillsight.auth import accounts, password_resets, profiles, rate_limits, sessions
from tillsight.auth.guards import get_current_session, get_current_user, refresh_auth, user_auth
from tillsight.auth.models import CodePurpose
from tillsight.auth.schemas import (
    AccessToken,
    CodeRedemption,
    Credentials,
    PasswordChange,
    PasswordResetAddress,
    Profile,
    ProfileUpdate,
    Tokens,
)

blueprint = APIBlueprint("auth", __name__)

SIGN_IN_REFUSALS = {403: "USER_DISABLED or LICENCE_EXPIRED", 429: "RATE_LIMITED"}


@blueprint.post("/auth/login")
@rate_limits.limit_failures_per_address
@rate_limits.limit_failures_per_email
@rate_limits.limit_bursts_per_email
@blueprint.input(Credentials, arg_name="credentials")
@blueprint.output(Tokens)
@blueprint.doc(responses={401: "INVALID_CREDENTIALS", **SIGN_IN_REFUSALS})
def sign_in(credentials: Credentials) -> Tokens:
    return accounts.sign_in(credentials)


@blueprint.post("/auth/refresh")
@blueprint.auth_required(refresh_auth)
@blueprint.output(AccessToken)
@blueprint.doc(responses={403: "USER_DISABLED"})
def refresh_access_token() -> AccessToken:
    session = get_current_session()
    sessions.require_enabled(session.user)
    return AccessToken(access_token=sessions.issue_access_token(session))


@blueprint.post("/auth/logout")
@blueprint.auth_required(refresh_auth)
@blueprint.output(EmptySchema, status_code=204)
def sign_out() -> str:
    sessions.end_session(get_current_session())
    return ""


@blueprint.post("/auth/invitations/accept")
@rate_limits.limit_failures_per_address
@blueprint.input(CodeRedemption, arg_name="redemption")
@blueprint.output(Tokens)
@blueprint.doc(responses=SIGN_IN_REFUSALS)
def accept_invitation(redemption: CodeRedemption) -> Tokens:
    """Accept an invitation

    An unknown, used or expired code gives 400 INVALID_CODE.
    """
    return accounts.redeem_code(redemption, CodePurpose.invitation)


@blueprint.post("/auth/password-resets")
@rate_limits.limit_resets_per_address
@rate_limits.limit_resets_per_email
@blueprint.input(PasswordResetAddress, arg_name="address")
@blueprint.output(EmptySchema, status_code=204)
@blueprint.doc(responses={429: "RATE_LIMITED"})
def request_password_reset(address: PasswordResetAddress) -> str:
    """Request a password reset

    Mails a code if the address belongs to an active user. The response is the same for every address.
    """
    password_resets.request_password_reset(address.email)
    return ""


@blueprint.post("/auth/password-resets/confirm")
@rate_limits.limit_failures_per_address
@blueprint.input(CodeRedemption, arg_name="redemption")
@blueprint.output(Tokens)
@blueprint.doc(responses=SIGN_IN_REFUSALS)
def confirm_password_reset(redemption: CodeRedemption) -> Tokens:
    """Confirm a password reset

    Revokes all earlier sign-ins. An unknown, used or expired code gives 400 INVALID_CODE.
    """
    return accounts.redeem_code(redemption, CodePurpose.password_reset)


@blueprint.get("/me")
@blueprint.auth_required(user_auth)
@blueprint.output(Profile)
def get_profile() -> Profile:
    return profiles.build_profile(get_current_user())


@blueprint.patch("/me")
@blueprint.auth_required(user_auth)
@blueprint.input(ProfileUpdate, arg_name="update")
@blueprint.output(Profile)
def update_profile(update: ProfileUpdate) -> Profile:
    return profiles.update_profile(get_current_user(), update)


@blueprint.post("/me/password")
@blueprint.auth_required(user_auth)
@rate_limits.limit_failures_per_user
@blueprint.input(PasswordChange, arg_name="change")
@blueprint.output(Tokens)
@blueprint.doc(responses={429: "RATE_LIMITED"})
def change_password(change: PasswordChange) -> Tokens:
    """Change the password

    Revokes all earlier sign-ins. A wrong `current_password` gives 400 WRONG_PASSWORD.
    """
    return accounts.change_password(get_current_user().email, change)
