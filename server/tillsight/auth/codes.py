"""One-time codes for invitations and password resets. Callers lock the user's row before changing its codes."""

from datetime import timedelta

from sqlalchemy import delete, select

from tillsight.auth.models import CodePurpose, OneTimeCode, UserProfile
from tillsight.clock import get_now
from tillsight.database import db
from tillsight.jobs import enqueue_job
from tillsight.mail.models import OutgoingMail
from tillsight.mail.outbox import SEND_MAIL_TASK
from tillsight.secret_codes import generate_code, hash_code

CODE_LIFETIMES = {CodePurpose.invitation: timedelta(days=7), CodePurpose.password_reset: timedelta(hours=1)}


def issue_code(user: UserProfile, purpose: CodePurpose) -> str:
    """Replace the user's codes with a new one, commit, and have the worker mail it."""
    now = get_now()
    code = generate_code()
    revoke_codes(user)
    one_time_code = OneTimeCode(
        user=user, purpose=purpose, code_hash=hash_code(code), expires_at=now + CODE_LIFETIMES[purpose]
    )
    db.session.add(OutgoingMail(code=one_time_code, unsent_code=code, next_attempt_at=now))
    db.session.commit()
    enqueue_job(SEND_MAIL_TASK)
    return code


def find_code(code: str, purpose: CodePurpose) -> OneTimeCode | None:
    return db.session.scalar(
        select(OneTimeCode)
        .filter_by(code_hash=hash_code(code), purpose=purpose)
        .where(OneTimeCode.expires_at > get_now())
    )


def revoke_codes(user: UserProfile) -> None:
    db.session.execute(delete(OneTimeCode).filter_by(company_id=user.company_id, user_id=user.id))
