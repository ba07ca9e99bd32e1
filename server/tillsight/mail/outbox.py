"""Delivery of pending e-mails by the worker. A mail is retried, with backoff, until its code expires."""

import logging
from datetime import timedelta
from smtplib import SMTPRecipientsRefused

from flask import Flask, current_app
from flask_mail import Mail
from sqlalchemy import select, update

from tillsight import jobs
from tillsight.clock import get_now
from tillsight.database import db
from tillsight.mail.messages import build_message
from tillsight.mail.models import MailStatus, OutgoingMail
from tillsight.mail.smtp import send_message

logger = logging.getLogger(__name__)

SEND_MAIL_TASK = "send_pending_mail"
# The delay after each attempt; the last one repeats.
RETRY_DELAYS = [timedelta(minutes=minutes) for minutes in (1, 2, 5, 10, 30)]


def init_app(app: Flask) -> None:
    Mail(app)
    jobs.register_sweep(app, SEND_MAIL_TASK, send_pending_mail)


def send_pending_mail() -> None:
    """Send every mail that is due. The first temporary failure ends the run, as the server is probably down."""
    while mail := claim_due_mail():
        status = deliver_mail(mail)
        if status == MailStatus.pending:
            return
        db.session.execute(
            update(OutgoingMail)
            .filter_by(company_id=mail.company_id, code_id=mail.code_id)
            .values(status=status, unsent_code=None)
        )
        db.session.commit()


def claim_due_mail() -> OutgoingMail | None:
    """Schedule the next attempt before making this one, so that no lock is held during SMTP and a crash is retried."""
    now = get_now()
    mail = db.session.scalar(
        select(OutgoingMail)
        .where(OutgoingMail.status == MailStatus.pending, OutgoingMail.next_attempt_at <= now)
        .order_by(OutgoingMail.next_attempt_at)
        .limit(1)
        .with_for_update(of=OutgoingMail, skip_locked=True)
    )
    if mail:
        mail.next_attempt_at = now + RETRY_DELAYS[min(mail.attempt_count, len(RETRY_DELAYS) - 1)]
        mail.attempt_count += 1
        db.session.flush()
        # Detached rows keep their values after the commit, even if the code is replaced in the meantime.
        db.session.expunge_all()
    db.session.commit()
    return mail


def deliver_mail(mail: OutgoingMail) -> MailStatus:
    """Make one attempt and return the resulting status."""
    assert mail.unsent_code is not None
    if mail.code.expires_at <= get_now():
        logger.error("Mail %s failed: its code expired before delivery.", mail.code_id)
        return MailStatus.failed
    if not current_app.config["MAIL_SERVER"]:
        logger.error("Mail %s stays pending: MAIL_SERVER is not set.", mail.code_id)
        return MailStatus.pending
    try:
        send_message(build_message(mail.code, mail.unsent_code))
    except OSError as error:
        logger.warning("Attempt %d of mail %s failed: %r", mail.attempt_count, mail.code_id, error)
        return MailStatus.failed if is_permanent_failure(error) else MailStatus.pending
    return MailStatus.sent


def is_permanent_failure(error: OSError) -> bool:
    return isinstance(error, SMTPRecipientsRefused) and all(code >= 500 for code, _ in error.recipients.values())
