import json
from uuid import UUID, uuid4

import pytest
from sqlalchemy import select

from tests.accounts import accept_invitation
from tests.factories import create_user, generate_email, get_bearer_headers
from tillsight.auth.models import Role
from tillsight.companies.models import Company
from tillsight.mail.outbox import send_pending_mail
from tillsight.secret_codes import hash_secret


@pytest.fixture
def run_command(app, session):
    return lambda *arguments: app.test_cli_runner().invoke(args=list(map(str, arguments)), catch_exceptions=False)


def run_company_create(run_command, *options):
    """A later option overrides an earlier one."""
    defaults = "--name Rossi --licence-expires 2030-01-31 --time-zone Europe/Rome --currency eur --json"
    return run_command("company", "create", *defaults.split(), "--admin-email", generate_email(), *options)


def test_created_company_admits_its_admin(client, run_command):
    result = json.loads(run_company_create(run_command).stdout)

    tokens = accept_invitation(client, result["invitation_code"]).json
    profile = client.get("/me", headers=get_bearer_headers(tokens["access_token"])).json

    assert profile["role"] == "admin"
    assert profile["company"] == {
        "id": result["company_id"],
        "name": "Rossi",
        "currency": "EUR",
        "time_zone": "Europe/Rome",
        "licence_expires": "2030-01-31",
        "licence_active": True,
    }


def test_feed_key_is_stored_as_a_hash(session, run_command):
    result = json.loads(run_company_create(run_command).stdout)

    assert session.get(Company, UUID(result["company_id"])).feed_key_hash == hash_secret(result["feed_key"])


def test_first_admin_is_mailed(run_command, mailbox):
    result = json.loads(run_company_create(run_command, "--language", "it").stdout)

    send_pending_mail()

    assert mailbox.get_codes() == [result["invitation_code"]]
    assert mailbox.messages[0]["Subject"] == "Il tuo invito a Tillsight"


@pytest.mark.parametrize(
    ("option", "value", "expected_field"),
    [
        ("--time-zone", "Rome", "time_zone"),
        ("--currency", "euro", "currency"),
        ("--name", " ", "name"),
        ("--admin-email", "anna", "email"),
    ],
)
def test_invalid_option_is_named(run_command, option, value, expected_field):
    result = run_company_create(run_command, option, value)

    assert result.exit_code == 1
    assert result.stderr.startswith(f"Error: {expected_field}:")


def test_taken_email_creates_no_company(session, run_command, admin):
    name = uuid4().hex

    result = run_company_create(run_command, "--name", name, "--admin-email", admin.email)

    assert "already exists" in result.stderr
    assert session.scalar(select(Company).filter_by(name=name)) is None


def test_renewal_unblocks_a_signed_in_user(client, run_command, company, headers):
    run_command("company", "set-licence", company.id, "2026-11-18")
    assert client.get("/home", headers=headers).status_code == 403

    run_command("company", "set-licence", company.id, "2026-11-19")
    assert client.get("/home", headers=headers).status_code == 200


def test_list_shows_licence_and_last_sync(run_command, company):
    lines = run_command("company", "list").stdout.splitlines()

    assert [str(company.id), "2030-01-01", "never", "Company"] in [line.split() for line in lines]


@pytest.mark.parametrize("is_already_invited", [False, True])
def test_invite_admin_prints_a_working_code(client, run_command, company, is_already_invited):
    email = create_user(company, role=Role.admin).email if is_already_invited else generate_email()

    result = json.loads(run_command("company", "invite-admin", company.id, email, "--json").stdout)

    assert accept_invitation(client, result["invitation_code"]).status_code == 200


def test_pos_create_adds_a_shop(client, run_command, company, headers):
    pos_id = run_command("pos", "create", company.id, "007", "Centro").stdout.strip()

    shops = client.get("/me", headers=headers).json["shops"]

    assert shops == [{"id": pos_id, "code": "007", "name": "Centro", "last_sync": None}]


def test_unknown_company_is_named(run_command):
    company_id = uuid4()

    assert run_command("pos", "create", company_id, "A", "Centro").stderr == f"Error: No company has id={company_id}.\n"
