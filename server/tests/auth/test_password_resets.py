from datetime import timedelta

import pytest
from sqlalchemy import event

from tests.accounts import get_error, sign_in
from tests.factories import create_active_user, create_user, generate_email, get_bearer_headers
from tillsight.auth.password_resets import process_password_resets
from tillsight.database import db
from tillsight.mail.outbox import send_pending_mail

NEW_PASSWORD = "a new password"


def request_reset(client, email):
    return client.post("/auth/password-resets", json={"email": email})


def request_codes(client, mailbox, email):
    request_reset(client, email)
    process_password_resets()
    send_pending_mail()
    return mailbox.get_codes()


def confirm_reset(client, code):
    return client.post("/auth/password-resets/confirm", json={"code": code, "password": NEW_PASSWORD})


@pytest.fixture
def code(client, mailbox, user):
    return request_codes(client, mailbox, user.email.upper())[-1]


def test_mailed_code_sets_the_password(client, user, code):
    confirm_reset(client, code)

    assert sign_in(client, user.email, NEW_PASSWORD).status_code == 200


@pytest.mark.usefixtures("code")
def test_request_alone_leaves_the_password_valid(client, user):
    assert sign_in(client, user.email).status_code == 200


def test_reset_revokes_earlier_sign_ins(client, tokens, code):
    confirm_reset(client, code)

    assert client.get("/me", headers=get_bearer_headers(tokens["access_token"])).status_code == 401


def test_code_expires_after_an_hour(client, clock, code):
    clock.now += timedelta(hours=1)

    assert get_error(confirm_reset(client, code)) == (400, "INVALID_CODE")


def test_new_request_replaces_the_code(client, mailbox, user, code):
    request_codes(client, mailbox, user.email)

    assert get_error(confirm_reset(client, code)) == (400, "INVALID_CODE")


def test_only_active_users_get_mail(client, mailbox, company):
    emails = [generate_email(), create_user(company).email, create_active_user(company, disabled=True).email]

    for email in emails:
        request_codes(client, mailbox, email)

    assert [message["To"] for message in mailbox.messages if message["To"] in emails] == []


def test_request_does_the_same_work_for_known_and_unknown_addresses(client, user):
    def trace_request(email):
        def record_statement(connection, cursor, statement, *_):
            statements.append(statement)

        statements = []
        event.listen(db.engine, "before_cursor_execute", record_statement)
        response = request_reset(client, email)
        event.remove(db.engine, "before_cursor_execute", record_statement)
        return response.status_code, response.data, statements

    assert trace_request(user.email) == trace_request(generate_email())
