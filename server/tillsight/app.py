"""The application factory."""

import os
from collections.abc import Mapping
from pathlib import Path

from apiflask import APIFlask
from flask import Response
from flask_compress import Compress
from flask_cors import CORS
from flask_jwt_extended import JWTManager
from flask_migrate import Migrate
from werkzeug.middleware.proxy_fix import ProxyFix

from tillsight import clock, database, errors, health, jobs, live, logs, openapi
from tillsight.admin import views as admin_views
from tillsight.auth import password_resets
from tillsight.auth import views as auth_views
from tillsight.auth.rate_limits import limiter
from tillsight.companies import commands as company_commands
from tillsight.config import load_config
from tillsight.feed import commands as feed_commands
from tillsight.feed import uploads
from tillsight.feed import views as feed_views
from tillsight.json_provider import PydanticJSONProvider
from tillsight.mail import outbox
from tillsight.stats import views as stats_views
from tillsight.stats.merchandise import views as merchandise_views

MIGRATIONS_DIRECTORY = Path(__file__).resolve().parent.parent / "migrations"


def create_app(environment: Mapping[str, str] = os.environ, get_time: clock.Clock = clock.get_system_time) -> APIFlask:
    """Build the server from the variables in `environment`; `get_time` supplies the current time."""
    app = APIFlask(__name__, title="Tillsight API", version="1.0.0", docs_path=None, spec_path=None)
    app.config.update(load_config(environment))
    app.json = PydanticJSONProvider(app)

    # Request hooks run in this order, and the later ones log with the request id of the first.
    logs.init_app(app)
    errors.init_app(app)
    database.init_app(app)

    clock.init_app(app, get_time)
    jobs.init_app(app)
    limiter.init_app(app)
    live.init_app(app)
    openapi.init_app(app)
    app.after_request(forbid_caching)
    Compress(app)
    JWTManager(app)
    Migrate(app, database.db, directory=str(MIGRATIONS_DIRECTORY))
    if app.config["CORS_ORIGINS"]:
        CORS(app)
    if proxy_count := app.config["TRUSTED_PROXY_COUNT"]:
        app.wsgi_app = ProxyFix(app.wsgi_app, x_for=proxy_count)  # type: ignore[method-assign]

    company_commands.init_app(app)
    feed_commands.init_app(app)
    outbox.init_app(app)
    password_resets.init_app(app)
    uploads.init_app(app)
    for views in (admin_views, auth_views, feed_views, health, merchandise_views, stats_views):
        app.register_blueprint(views.blueprint)
    return app


def forbid_caching(response: Response) -> Response:
    """A phone's HTTP cache would keep figures and tokens on disk after the sign-out."""
    response.cache_control.no_store = True
    return response
