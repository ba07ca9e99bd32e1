import socket
import ssl
import subprocess
from datetime import timedelta

import pytest
from aiosmtpd.smtp import AuthResult
from sqlalchemy import select

from tests.accounts import invite_user
from tillsight.mail import smtp
from tillsight.mail.models import OutgoingMail
from tillsight.mail.outbox import send_pending_mail


@pytest.fixture
def invited_user(client, admin_headers, mailbox):
    return invite_user(client, admin_headers).json


@pytest.fixture
def tls_context(app, mailbox, tmp_path, monkeypatch):
    """Makes the application require TLS, and returns a server context with the self-signed tmp_path/cert.pem."""
    command = (
        "openssl req -x509 -newkey ec -pkeyopt ec_paramgen_curve:P-256 -nodes -keyout key.pem -out cert.pem "
        "-subj /CN=test -addext subjectAltName=IP:127.0.0.1"
    )
    subprocess.run(command.split(), cwd=tmp_path, check=True, capture_output=True)
    monkeypatch.setitem(app.config, "MAIL_USE_TLS", True)
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    context.load_cert_chain(tmp_path / "cert.pem", tmp_path / "key.pem")
    return context


def get_mail_state(session):
    return tuple(session.execute(select(OutgoingMail.status, OutgoingMail.unsent_code)).one())


def test_invitation_is_mailed_once(mailbox, clock, invited_user):
    send_pending_mail()
    clock.now += timedelta(hours=1)
    send_pending_mail()

    assert [message["To"] for message in mailbox.messages] == [invited_user["email"]]
    assert mailbox.get_codes() == [invited_user["invitation_code"]]


@pytest.mark.usefixtures("invited_user")
def test_sent_code_is_erased(session):
    send_pending_mail()

    assert get_mail_state(session) == ("sent", None)


@pytest.mark.parametrize(
    ("language", "expected_text"), [("en", "expires on 26/11/2026 at 15:40 CET"), ("it", "Il tuo account è")]
)
def test_mail_is_in_the_invited_language(client, admin_headers, mailbox, language, expected_text):
    invite_user(client, admin_headers, language=language)

    send_pending_mail()

    assert expected_text in mailbox.messages[0].get_content()


@pytest.mark.usefixtures("invited_user")
def test_company_name_stays_text(session, company, mailbox):
    company.name = "Caffè {code} <b>"
    session.commit()

    send_pending_mail()

    assert "Caffè {code} <b>" in mailbox.messages[0].get_content()


def test_address_with_an_international_domain_is_delivered(client, admin_headers, mailbox):
    invite_user(client, admin_headers, email="anna@caffè.example.com")

    send_pending_mail()

    assert mailbox.messages[0]["To"] == "anna@xn--caff-8oa.example.com"


def test_replaced_code_is_not_mailed(client, admin_headers, mailbox, invited_user):
    resent = client.post(f"/admin/users/{invited_user['id']}/invitation", headers=admin_headers).json

    send_pending_mail()

    assert mailbox.get_codes() == [resent["invitation_code"]]


@pytest.mark.usefixtures("invited_user")
@pytest.mark.parametrize(("delay_seconds", "expected_count"), [(59, 0), (60, 1)])
def test_temporary_refusal_is_retried_after_a_minute(mailbox, clock, delay_seconds, expected_count):
    mailbox.recipient_reply = "451 Try again later"
    send_pending_mail()
    mailbox.recipient_reply = "250 OK"
    clock.now += timedelta(seconds=delay_seconds)

    send_pending_mail()

    assert len(mailbox.messages) == expected_count


@pytest.mark.usefixtures("invited_user")
def test_permanent_refusal_fails_the_mail(session, mailbox):
    mailbox.recipient_reply = "550 No such user"

    send_pending_mail()

    assert get_mail_state(session) == ("failed", None)


@pytest.mark.usefixtures("invited_user")
def test_mail_fails_when_its_code_expires(session, clock):
    clock.now += timedelta(days=7)

    send_pending_mail()

    assert get_mail_state(session) == ("failed", None)


def test_silent_server_times_out(app, session, invited_user, monkeypatch):
    monkeypatch.setattr(smtp, "SMTP_TIMEOUT_SECONDS", 0.1)
    with socket.create_server(("127.0.0.1", 0)) as silent_server:
        monkeypatch.setitem(app.config, "MAIL_PORT", silent_server.getsockname()[1])

        send_pending_mail()

    assert get_mail_state(session) == ("pending", invited_user["invitation_code"])


@pytest.mark.usefixtures("invited_user", "tls_context")
def test_server_without_tls_gets_no_mail(mailbox):
    send_pending_mail()

    assert mailbox.messages == []


@pytest.mark.usefixtures("invited_user")
def test_untrusted_certificate_gets_no_mail(mailbox, tls_context, caplog):
    mailbox.start(tls_context=tls_context)

    send_pending_mail()

    assert mailbox.messages == []
    assert "CERTIFICATE_VERIFY_FAILED" in caplog.text


@pytest.mark.usefixtures("invited_user")
def test_trusted_server_gets_the_mail_after_authentication(app, mailbox, tls_context, tmp_path, monkeypatch):
    def authenticate(server, session, envelope, mechanism, credentials):
        return AuthResult(success=tuple(credentials) == (b"user", b"secret"))

    monkeypatch.setenv("SSL_CERT_FILE", str(tmp_path / "cert.pem"))
    monkeypatch.setitem(app.config, "MAIL_USERNAME", "user")
    monkeypatch.setitem(app.config, "MAIL_PASSWORD", "secret")
    mailbox.start(tls_context=tls_context, require_starttls=True, auth_required=True, authenticator=authenticate)

    send_pending_mail()

    assert len(mailbox.messages) == 1
