"""Tests run on a PostgreSQL database of their own, built by the migrations. Each test creates its own company."""

import os
from ipaddress import IPv6Address
from uuid import uuid4

import pytest
from flask_migrate import upgrade
from hypothesis import HealthCheck, settings
from redis import Redis
from sqlalchemy import create_engine, delete, make_url, text

from tests.factories import NOW, create_active_user, create_company, create_shop, create_user, get_auth_headers
from tests.mailbox import Mailbox
from tillsight import create_app
from tillsight.auth.models import Role
from tillsight.database import db
from tillsight.mail.models import OutgoingMail

settings.register_profile(
    "seeded", derandomize=True, database=None, deadline=None, max_examples=25, suppress_health_check=list(HealthCheck)
)
settings.load_profile("seeded")


class AdjustableClock:
    def __init__(self):
        self.now = NOW

    def __call__(self):
        return self.now


@pytest.fixture(scope="session")
def environment():
    server_url = make_url(os.environ.get("DATABASE_URL", "postgresql://postgres@localhost/postgres"))
    name = f"tillsight_test_{uuid4().hex[:12]}"
    engine = create_engine(
        server_url.set(drivername="postgresql+psycopg2", database="postgres"), isolation_level="AUTOCOMMIT"
    )
    with engine.connect() as connection:
        connection.execute(text(f"CREATE DATABASE {name}"))
        connection.execute(text(f"ALTER DATABASE {name} SET synchronous_commit = off"))
    redis_url = os.environ.get("REDIS_URL", "redis://localhost:6379/0")
    yield {
        "DATABASE_URL": server_url.set(database=name).render_as_string(hide_password=False),
        "REDIS_URL": redis_url,
        "REDIS_KEY_PREFIX": name,
        "JWT_SECRET_KEY": uuid4().hex * 2,
    }
    with engine.connect() as connection:
        connection.execute(text(f"DROP DATABASE {name} WITH (FORCE)"))
    engine.dispose()
    with Redis.from_url(redis_url) as redis:
        for key in redis.scan_iter(f"{name}*"):
            redis.delete(key)


@pytest.fixture(scope="session")
def app(environment):
    app = create_app(environment, AdjustableClock())
    app.config["BCRYPT_ROUNDS"] = 4
    with app.app_context():
        upgrade()
    return app


@pytest.fixture
def clock(app):
    clock = app.extensions["clock"]
    yield clock
    clock.now = NOW


@pytest.fixture
def session(app):
    with app.app_context():
        yield db.session


@pytest.fixture
def client(app, session):
    """A test client whose requests each get their own application context and database session, as in production."""

    class IsolatedClient(type(app.test_client())):
        def open(self, *args, **kwargs):
            with app.app_context():
                response = super().open(*args, **kwargs)
            session.expire_all()
            return response

    client = IsolatedClient(app, app.response_class)
    # An address of its own keeps this test out of the other tests' rate limits.
    client.environ_base["REMOTE_ADDR"] = str(IPv6Address(uuid4().int))
    return client


@pytest.fixture
def company(session):
    return create_company()


@pytest.fixture
def shop(company):
    return create_shop(company, "A")


@pytest.fixture
def headers(company):
    """The Authorization header of a manager who may read all shops of `company`."""
    return get_auth_headers(create_user(company))


@pytest.fixture
def admin(company):
    return create_active_user(company, role=Role.admin)


@pytest.fixture
def admin_headers(admin):
    return get_auth_headers(admin)


@pytest.fixture
def mailbox(app, session, monkeypatch):
    """An SMTP server that receives the application's mail. The mail that earlier tests left pending is discarded."""
    session.execute(delete(OutgoingMail))
    session.commit()
    mailbox = Mailbox()
    for name, value in {"MAIL_SERVER": "127.0.0.1", "MAIL_PORT": mailbox.port, "MAIL_USE_TLS": False}.items():
        monkeypatch.setitem(app.config, name, value)
    monkeypatch.setattr(app.extensions["mail"], "default_sender", "tillsight@example.com")
    mailbox.start()
    yield mailbox
    mailbox.stop()
