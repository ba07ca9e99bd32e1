"""The real server for `flask --app dev.backend.app`, with a clock that stays at FIXED_NOW when that variable is set."""

import os
from datetime import datetime

import click
from flask import Flask
from flask.cli import with_appcontext

import tillsight
from dev.demo.loader import load_demo_data
from tillsight.clock import get_system_time


def create_app() -> Flask:
    fixed_now = os.environ.get("FIXED_NOW")
    app = tillsight.create_app(
        os.environ, (lambda: datetime.fromisoformat(fixed_now)) if fixed_now else get_system_time
    )
    app.cli.add_command(load_demo_command)
    return app


@click.command("load-demo")
@with_appcontext
def load_demo_command() -> None:
    """Create the demo companies, or bring their data up to the current hour."""
    load_demo_data()
