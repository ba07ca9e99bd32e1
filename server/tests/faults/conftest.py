from datetime import UTC, date, datetime
from uuid import uuid4

import pytest
from sqlalchemy import delete

from tests.factories import create_shop
from tests.faults.deployment import Deployment, build_day
from tests.feed.samples import write_files
from tests.servers import find_free_port, run_api, run_redis, run_worker
from tillsight.feed.importer import import_directory
from tillsight.feed.models import FeedImport, UploadChunk
from tillsight.secret_codes import hash_secret


@pytest.fixture(scope="module")
def redis_port():
    return find_free_port()


@pytest.fixture(scope="module")
def process_environment(app, environment, redis_port):
    """The processes use a Redis of their own and the system clock."""
    return environment | {"REDIS_URL": f"redis://127.0.0.1:{redis_port}"}


@pytest.fixture(scope="module")
def api(process_environment):
    with run_api(process_environment) as api:
        yield api


@pytest.fixture
def redis(redis_port):
    with run_redis(redis_port) as process:
        yield process


@pytest.fixture
def worker(process_environment, redis, deployment):
    with run_worker(process_environment) as process:
        yield process


@pytest.fixture
def deployment(api, session, company, admin_headers, tmp_path):
    """A company whose shop A has a stored revenue of 100. The uploads that earlier tests left are discarded."""
    session.execute(delete(UploadChunk))
    session.execute(delete(FeedImport))
    feed_key = uuid4().hex
    company.feed_key_hash = hash_secret(feed_key)
    company.licence_expires = date.max
    create_shop(company, "A")
    import_directory(company.id, write_files(tmp_path, build_day(100)), datetime(2024, 3, 5, tzinfo=UTC))
    return Deployment(api, company.id, feed_key, admin_headers)
