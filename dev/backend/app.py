"""The real server for `flask --app dev.backend.app`, with a clock that tests can fix."""

import os
from datetime import datetime

import click
from flask import Flask, has_request_context, request
from flask.cli import with_appcontext

import tillsight
from dev.demo.loader import load_demo_data
from tillsight.clock import get_system_time


def get_fixed_time() -> datetime:
    """Return the time in FIXED_NOW, or in the X-Fixed-Now header of a test that needs another date."""
    header_time = request.headers.get("X-Fixed-Now") if has_request_context() else None
    return datetime.fromisoformat(header_time or os.environ["FIXED_NOW"])


def create_app() -> Flask:
    app = tillsight.create_app(os.environ, get_fixed_time if os.environ.get("FIXED_NOW") else get_system_time)
    app.cli.add_command(load_demo_command)
    return app


@click.command("load-demo")
@with_appcontext
def load_demo_command() -> None:
    """Create the demo companies, or bring their data up to the current hour."""
    load_demo_data()
