from uuid import uuid4

import pytest

from tests.feed.samples import FeedClient, create_sample_company
from tillsight.secret_codes import hash_secret


@pytest.fixture
def create_feed(client):
    """Return a function that creates a company with the samples' shops and returns a client with its feed key."""

    def create(**company_fields):
        feed_key = uuid4().hex
        company = create_sample_company(feed_key_hash=hash_secret(feed_key), **company_fields)
        return FeedClient(client, company, feed_key)

    return create


@pytest.fixture
def feed(create_feed):
    return create_feed()


@pytest.fixture
def run_command(app, session):
    def run(*arguments):
        with app.app_context():
            result = app.test_cli_runner().invoke(args=["feed", *map(str, arguments)], catch_exceptions=False)
        session.expire_all()
        return result

    return run
