"""Requests for a password reset. The worker looks the address up, so the response is the same for every address."""

from flask import Flask
from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from tillsight import jobs
from tillsight.auth.accounts import lock_user
from tillsight.auth.codes import issue_code
from tillsight.auth.models import CodePurpose, PasswordResetRequest, UserStatus
from tillsight.database import db

PROCESS_RESETS_TASK = "process_password_resets"


def init_app(app: Flask) -> None:
    jobs.register_sweep(app, PROCESS_RESETS_TASK, process_password_resets)


def request_password_reset(email: str) -> None:
    db.session.execute(insert(PasswordResetRequest).values(email=email).on_conflict_do_nothing())
    db.session.commit()
    jobs.enqueue_job(PROCESS_RESETS_TASK)


def process_password_resets() -> None:
    while request := db.session.scalar(select(PasswordResetRequest).limit(1).with_for_update(skip_locked=True)):
        user = lock_user(request.email)
        db.session.delete(request)
        if user and user.status == UserStatus.active:
            issue_code(user, CodePurpose.password_reset)
        db.session.commit()
