"""The application factory."""

import os
from collections.abc import Mapping
from pathlib import Path

from apiflask import APIFlask
from flask_compress import Compress
from flask_cors import CORS
from flask_jwt_extended import JWTManager
from flask_migrate import Migrate

from tillsight import clock, database, errors, jobs, openapi
from tillsight.auth import guards  # noqa: F401
from tillsight.config import load_config
from tillsight.feed import facts  # noqa: F401
from tillsight.stats import views as stats_views

MIGRATIONS_DIRECTORY = Path(__file__).resolve().parent.parent / "migrations"


def create_app(environment: Mapping[str, str] = os.environ, get_time: clock.Clock = clock.get_system_time) -> APIFlask:
    """Build the server from the variables in `environment`; `get_time` supplies the current time."""
    app = APIFlask(__name__, title="Tillsight API", version="1.0.0", docs_path=None, spec_path=None)
    app.config.update(load_config(environment))

    clock.init_app(app, get_time)
    database.init_app(app)
    errors.init_app(app)
    jobs.init_app(app)
    openapi.init_app(app)
    Compress(app)
    CORS(app)
    JWTManager(app)
    Migrate(app, database.db, directory=str(MIGRATIONS_DIRECTORY))

    app.register_blueprint(stats_views.blueprint)
    return app
