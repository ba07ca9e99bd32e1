"""Accounts and mail while Redis, SMTP or PostgreSQL is down, with gunicorn and the worker as real processes."""

import signal
from datetime import UTC, date, datetime
from uuid import uuid4

import pytest
from sqlalchemy import make_url, select, text, update

from tests.accounts import accept_invitation, invite_user, sign_in
from tests.factories import generate_email
from tests.servers import find_free_port, run_api, run_redis, run_worker, wait_until
from tillsight.mail.models import OutgoingMail


@pytest.fixture
def redis_port():
    return find_free_port()


@pytest.fixture
def private_environment(session, environment, company, mailbox, redis_port):
    """Points at the test's own Redis port and mailbox. The processes use the system clock."""
    company.licence_expires = date.max
    session.commit()
    return environment | {
        "REDIS_URL": f"redis://127.0.0.1:{redis_port}",
        "MAIL_SERVER": "127.0.0.1",
        "MAIL_PORT": str(mailbox.port),
        "MAIL_USE_TLS": "false",
        "MAIL_DEFAULT_SENDER": "tillsight@example.com",
    }


@pytest.fixture
def api(private_environment):
    with run_api(private_environment) as api:
        yield api


@pytest.mark.parametrize("signal_number", [signal.SIGKILL, signal.SIGSTOP], ids=["killed", "unresponsive"])
def test_sign_in_and_statistics_work_after_redis_fails(api, admin, admin_headers, redis_port, signal_number):
    with run_redis(redis_port) as redis:
        sign_in(api, admin.email)
        redis.send_signal(signal_number)
        responses = [sign_in(api, admin.email), api.get("/home", headers=admin_headers)]

    assert [response.status_code for response in responses] == [200, 200]


def test_change_that_sends_a_live_event_works_while_redis_is_unresponsive(api, admin_headers, shop, redis_port):
    with run_redis(redis_port) as redis:
        redis.send_signal(signal.SIGSTOP)

        assert api.delete(f"/admin/pos/{shop.id}", headers=admin_headers).status_code == 200


def test_failures_are_limited_without_redis(api, admin):
    assert [sign_in(api, admin.email, "wrong").status_code for _ in range(11)] == [401] * 10 + [429]


def test_mail_requested_without_redis_is_sent_later(
    api, private_environment, admin, admin_headers, mailbox, redis_port
):
    email = invite_user(api, admin_headers).json()["email"]
    api.post("/auth/password-resets", json={"email": admin.email})

    with run_redis(redis_port), run_worker(private_environment):
        wait_until(lambda: {email, admin.email} <= {message["To"] for message in mailbox.messages})


def test_invitation_is_delivered_after_an_smtp_outage(
    api, session, private_environment, company, admin_headers, mailbox, redis_port, capfd
):
    mailbox.stop()
    with run_redis(redis_port), run_worker(private_environment):
        code = invite_user(api, admin_headers).json()["invitation_code"]
        wait_until(lambda: "ConnectionRefusedError" in capfd.readouterr().err)

        mailbox.start()
        session.execute(update(OutgoingMail).values(next_attempt_at=datetime.now(UTC)))
        session.commit()
        wait_until(lambda: session.scalar(select(OutgoingMail.status).filter_by(company_id=company.id)) == "sent")

    assert mailbox.get_codes().count(code) == 1
    assert accept_invitation(api, code).status_code == 200


def test_unreachable_database_is_service_unavailable(environment, headers):
    url = make_url(environment["DATABASE_URL"]).set(host="127.0.0.1", port=find_free_port())

    with run_api(environment | {"DATABASE_URL": str(url)}) as api:
        responses = [api.get("/health"), api.get("/home", headers=headers), sign_in(api, generate_email())]

    assert {(response.status_code, response.json()["code"]) for response in responses} == {(503, "SERVICE_UNAVAILABLE")}


def test_dropped_connections_are_replaced(session, environment, headers):
    application_name = uuid4().hex
    with run_api(environment | {"PGAPPNAME": application_name}) as api:
        api.get("/me", headers=headers)
        query = text("SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE application_name = :name")
        assert session.scalars(query, {"name": application_name}).all() == [True]

        assert api.get("/me", headers=headers).status_code == 200
