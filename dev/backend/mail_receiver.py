"""An SMTP server on the loopback port MAIL_PORT. It prints each message and delivers none."""

import os
import sys
from contextlib import suppress
from dataclasses import dataclass
from email import message_from_bytes, policy
from threading import Event

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session


@dataclass(frozen=True)
class ReceivedMail:
    recipients: list[str]
    subject: str
    text: str


class MailReceiver:
    def __init__(self) -> None:
        self.messages: list[ReceivedMail] = []
        # The control server replaces sys.stdout while it captures the output of a command.
        self.output = sys.stdout

    async def handle_DATA(self, server: SMTP, session: Session, envelope: Envelope) -> str:  # noqa: N802
        message = message_from_bytes(envelope.original_content or b"", policy=policy.default)
        body = message.get_body(["plain"])
        mail = ReceivedMail(envelope.rcpt_tos, message.get("Subject", ""), body.get_content() if body else "")
        self.messages.append(mail)
        print(f"To: {', '.join(mail.recipients)}\nSubject: {mail.subject}\n\n{mail.text}", file=self.output, flush=True)
        return "250 OK"


def start_mail_receiver() -> MailReceiver:
    """Listen on a daemon thread."""
    receiver = MailReceiver()
    port = int(os.environ["MAIL_PORT"])
    Controller(receiver, hostname="127.0.0.1", port=port, server_hostname="localhost", ready_timeout=30).start()
    return receiver


if __name__ == "__main__":
    start_mail_receiver()
    with suppress(KeyboardInterrupt):
        Event().wait()
