from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Enum, ForeignKeyConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from tillsight.auth.models import OneTimeCode
from tillsight.database import Base


class MailStatus(StrEnum):
    pending = "pending"
    sent = "sent"
    failed = "failed"


class OutgoingMail(Base):
    """The e-mail that delivers a one-time code. It is deleted with the code, so a replaced code is never sent."""

    __tablename__ = "outgoing_mails"
    __table_args__ = (
        ForeignKeyConstraint(["company_id", "code_id"], [OneTimeCode.company_id, OneTimeCode.id], ondelete="CASCADE"),
    )

    company_id: Mapped[UUID] = mapped_column(primary_key=True)
    code_id: Mapped[UUID] = mapped_column(primary_key=True)
    # The code in clear text; null once `status` is sent or failed.
    unsent_code: Mapped[str | None]
    status: Mapped[MailStatus] = mapped_column(Enum(MailStatus, name="mail_status"), default=MailStatus.pending)
    attempt_count: Mapped[int] = mapped_column(default=0)
    next_attempt_at: Mapped[datetime]

    code: Mapped[OneTimeCode] = relationship(lazy="joined", innerjoin=True)
