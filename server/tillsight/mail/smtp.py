"""The connection to the SMTP server."""

import smtplib
import ssl

from flask import current_app
from flask_mail import Connection, Message

SMTP_TIMEOUT_SECONDS = 10


class VerifiedConnection(Connection):
    """Adds the timeout and the certificate verification that Flask-Mail's connection lacks."""

    def configure_host(self) -> smtplib.SMTP:
        config = current_app.config
        host = smtplib.SMTP(config["MAIL_SERVER"], config["MAIL_PORT"], timeout=SMTP_TIMEOUT_SECONDS)
        try:
            if config["MAIL_USE_TLS"]:
                host.starttls(context=ssl.create_default_context())
            if config["MAIL_USERNAME"]:
                host.login(config["MAIL_USERNAME"], config["MAIL_PASSWORD"])
        except OSError:
            host.close()
            raise
        return host


def send_message(message: Message) -> None:
    """Raises OSError, the base class of socket, TLS and SMTP errors, when the server does not accept `message`."""
    with VerifiedConnection(current_app.extensions["mail"]) as connection:
        connection.send(message)
