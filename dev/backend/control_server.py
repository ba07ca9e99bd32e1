"""Gives the browser tests what the API does not offer: supplier commands, the demo data and the received mail.

One long-lived process serves all of them, which saves the start-up time of Python in every test.
"""

from dataclasses import asdict
from threading import Lock

from flask import Flask, request
from flask.typing import ResponseReturnValue

from dev.backend.app import create_app
from dev.backend.mail_receiver import start_mail_receiver
from dev.demo.accounts import EMAILS, find_company
from dev.demo.loader import load_demo_data

SUPPLIER_COMMAND_GROUPS = ("company", "pos")


def create_control_server() -> Flask:
    server = create_app()
    mail_receiver = start_mail_receiver()
    control_server = Flask(__name__)
    # The command runner replaces sys.stdout for the whole process.
    command_lock = Lock()
    demo_lock = Lock()

    @control_server.post("/commands")
    def run_command() -> ResponseReturnValue:
        arguments = request.get_json()["arguments"]
        if arguments[0] not in SUPPLIER_COMMAND_GROUPS:
            return f"arguments[0] must be one of {SUPPLIER_COMMAND_GROUPS}.", 400
        with command_lock, server.app_context():
            result = server.test_cli_runner().invoke(args=arguments, catch_exceptions=False)
        return (result.stdout, 200) if result.exit_code == 0 else (result.output, 400)

    @control_server.post("/demo-data")
    def load_demo_data_once() -> ResponseReturnValue:
        with demo_lock, server.app_context():
            company = find_company(EMAILS["owner"])
            if company is None or company.feed_last_sync is None:
                load_demo_data()
        return "", 204

    @control_server.get("/mail")
    def list_mail() -> ResponseReturnValue:
        return [asdict(mail) for mail in mail_receiver.messages if request.args["to"] in mail.recipients]

    return control_server
