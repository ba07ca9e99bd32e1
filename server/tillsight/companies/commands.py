"""The supplier's commands for companies, shops and admins."""

import json
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import datetime
from uuid import UUID

import click
from flask import Flask
from flask.cli import AppGroup
from pydantic import ValidationError
from sqlalchemy import select

from tillsight.admin import users
from tillsight.admin.schemas import NewUser
from tillsight.auth.models import Language, Role, UserProfile
from tillsight.companies import shops
from tillsight.companies.feed_keys import replace_feed_key
from tillsight.companies.models import Company
from tillsight.companies.schemas import NewCompany, NewShop
from tillsight.database import db
from tillsight.errors import ApiError
from tillsight.live import notify_feed_updated

company_commands = AppGroup("company", help="Manage companies and their licences.")
pos_commands = AppGroup("pos", help="Manage shops.")

ISO_DATE = click.DateTime(["%Y-%m-%d"])
company_id_argument = click.argument("company_id", type=click.UUID)
json_option = click.option("--json", "as_json", is_flag=True, help="Print the result as JSON.")
language_option = click.option(
    "--language", type=click.Choice(Language), default=Language.en, help="The language of the invitation."
)


def init_app(app: Flask) -> None:
    app.cli.add_command(company_commands)
    app.cli.add_command(pos_commands)


def format_validation_error(error: ValidationError) -> str:
    return "; ".join(f"{item['loc'][0]}: {item['msg']}" for item in error.errors())


@contextmanager
def report_errors() -> Iterator[None]:
    """Turn invalid input and conflicts into an error message and exit status 1."""
    try:
        yield
    except ValidationError as error:
        raise click.ClickException(format_validation_error(error)) from error
    except ApiError as error:
        raise click.ClickException(str(error)) from error


def get_company(company_id: UUID) -> Company:
    company = db.session.get(Company, company_id)
    if company is None:
        raise click.ClickException(f"No company has id={company_id}.")
    return company


def print_result(result: dict[str, str], as_json: bool) -> None:
    click.echo(json.dumps(result) if as_json else "\n".join(f"{name}: {value}" for name, value in result.items()))


@company_commands.command("create")
@click.option("--name", required=True)
@click.option("--licence-expires", type=ISO_DATE, help="The licence's last day. Without it nobody can sign in.")
@click.option("--time-zone", required=True, help="An IANA time zone, such as Europe/Rome.")
@click.option("--currency", required=True, help="An ISO 4217 code, such as EUR.")
@click.option("--admin-email", required=True)
@language_option
@json_option
@report_errors()
def create_company(
    name: str,
    licence_expires: datetime | None,
    time_zone: str,
    currency: str,
    admin_email: str,
    language: Language,
    as_json: bool,
) -> None:
    """Create a company with its feed key, and invite its first admin."""
    expiry_date = licence_expires.date() if licence_expires else None
    new_company = NewCompany(name=name, licence_expires=expiry_date, time_zone=time_zone, currency=currency)
    new_admin = NewUser(email=admin_email, role=Role.admin)
    company = Company(**new_company.model_dump())
    feed_key = replace_feed_key(company)
    db.session.add(company)
    db.session.flush()
    admin = users.invite_user(company.id, new_admin, language)
    print_result(
        {"company_id": str(company.id), "feed_key": feed_key, "invitation_code": admin.invitation_code}, as_json
    )


@company_commands.command("set-licence")
@company_id_argument
@click.argument("date", type=ISO_DATE)
def set_licence(company_id: UUID, date: datetime) -> None:
    """Make the licence valid through DATE."""
    company = get_company(company_id)
    company.licence_expires = date.date()
    db.session.commit()
    notify_feed_updated(company_id)
    click.echo(f"The licence of {company.name} is valid through {company.licence_expires}.")


@company_commands.command("invite-admin")
@company_id_argument
@click.argument("email")
@language_option
@json_option
@report_errors()
def invite_admin(company_id: UUID, email: str, language: Language, as_json: bool) -> None:
    """Invite another admin, or renew an admin's invitation."""
    company = get_company(company_id)
    new_admin = NewUser(email=email, role=Role.admin)
    user_id = db.session.scalar(
        select(UserProfile.id).filter_by(company_id=company.id, email=new_admin.email, role=Role.admin)
    )
    admin = (
        users.resend_invitation(company.id, user_id) if user_id else users.invite_user(company.id, new_admin, language)
    )
    print_result({"invitation_code": admin.invitation_code}, as_json)


@company_commands.command("list")
def list_companies() -> None:
    """List each company's id, licence expiry, last sync and name."""
    click.echo(f"{'ID':36}  {'LICENCE':10}  {'LAST SYNC (UTC)':16}  NAME")
    for company in db.session.scalars(select(Company).order_by(Company.name)):
        last_sync = f"{company.feed_last_sync:%Y-%m-%d %H:%M}" if company.feed_last_sync else "never"
        click.echo(f"{company.id}  {company.licence_expires or 'none'!s:10}  {last_sync:16}  {company.name}")


@pos_commands.command("create")
@company_id_argument
@click.argument("code")
@click.argument("name")
@report_errors()
def create_shop(company_id: UUID, code: str, name: str) -> None:
    """Add a shop and print its id. CODE is the pos_code of its rows in the feed."""
    click.echo(shops.create_shop(get_company(company_id), NewShop(code=code, name=name)).id)
