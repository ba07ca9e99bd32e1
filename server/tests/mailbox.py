"""An SMTP server for tests."""

import email
import email.policy
import re

from aiosmtpd.controller import Controller

from tests.servers import find_free_port


class Mailbox:
    def __init__(self):
        self.port = find_free_port()
        self.messages = []
        self.recipient_reply = "250 OK"
        self.controller = None

    def start(self, **smtp_options):
        self.stop()
        self.controller = Controller(self, hostname="127.0.0.1", port=self.port, **smtp_options)
        self.controller.start()

    def stop(self):
        if self.controller:
            self.controller.stop()
            self.controller = None

    def get_codes(self):
        return [re.search(r"\w{4}(-\w{4}){3}", message.get_content())[0] for message in self.messages]

    async def handle_RCPT(self, server, session, envelope, address, options):  # noqa: N802
        envelope.rcpt_tos.append(address)
        return self.recipient_reply

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        self.messages.append(email.message_from_bytes(envelope.content, policy=email.policy.default))
        return "250 OK"
