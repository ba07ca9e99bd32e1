"""No accepted upload is lost or counted twice when a process or a connection fails."""

import signal
import socket
from concurrent.futures import ThreadPoolExecutor
from urllib.parse import urlsplit

import requests
from sqlalchemy import func, select

from tests.faults.deployment import build_day, hold_lock, terminate_backend
from tests.servers import run_api, run_redis, run_worker
from tillsight.companies.models import Company
from tillsight.feed.models import FeedImport


def count_pending_imports(session):
    return session.scalar(select(func.count()).select_from(FeedImport).filter_by(status="pending"))


def test_import_of_a_killed_worker_is_finished_by_the_next(deployment, worker, process_environment):
    with deployment.pause_import() as wait_for_import:
        import_id = deployment.upload_files(build_day(200))
        wait_for_import()
        worker.kill()
        worker.join()
    assert deployment.get_revenues() == [100, 100]

    with run_worker(process_environment):
        assert deployment.wait_for_status(import_id) == "succeeded"
    assert deployment.get_revenues() == [200, 200]


def test_stopped_worker_finishes_its_import(deployment, worker):
    with deployment.pause_import() as wait_for_import:
        deployment.upload_files(build_day(200))
        wait_for_import()
        worker.terminate()
    worker.join(timeout=60)

    assert worker.exitcode == 0
    assert deployment.get_revenues() == [200, 200]


def test_import_is_retried_after_its_database_connection_drops(deployment, worker):
    with deployment.pause_import() as wait_for_import:
        import_id = deployment.upload_files(build_day(200))
        terminate_backend(wait_for_import())

    assert deployment.wait_for_status(import_id) == "succeeded"
    assert deployment.get_revenues() == [200, 200]


def test_upload_while_redis_is_down_is_imported_when_it_returns(deployment, process_environment, redis_port):
    with run_worker(process_environment):
        import_id = deployment.upload_files(build_day(200))

        with run_redis(redis_port):
            assert deployment.wait_for_status(import_id) == "succeeded"
    assert deployment.get_revenues() == [200, 200]


def test_upload_while_redis_is_unresponsive_is_accepted(deployment, redis, worker):
    deployment.wait_for_status(deployment.upload_files(build_day(150)))
    redis.send_signal(signal.SIGSTOP)
    try:
        import_id = deployment.upload_files(build_day(200))
    finally:
        redis.send_signal(signal.SIGCONT)

    assert deployment.wait_for_status(import_id) == "succeeded"


def test_worker_resumes_after_redis_restarts(deployment, redis, worker, redis_port):
    deployment.wait_for_status(deployment.upload_files(build_day(150)))
    redis.kill()
    redis.wait()
    import_id = deployment.upload_files(build_day(200))

    with run_redis(redis_port):
        assert deployment.wait_for_status(import_id) == "succeeded"


def test_upload_outlives_the_api_process(deployment, process_environment, api, redis):
    with run_api(process_environment) as deployment.api:
        import_id = deployment.upload_files(build_day(200))
    deployment.api = api

    with run_worker(process_environment):
        assert deployment.wait_for_status(import_id) == "succeeded"


def test_upload_whose_database_connection_drops_is_refused(deployment, session):
    company_query = select(Company).filter_by(id=deployment.company_id)
    with ThreadPoolExecutor() as executor, hold_lock(company_query) as wait_for_upload:
        response = executor.submit(deployment.post_files, build_day(200))
        terminate_backend(wait_for_upload())

    assert response.result().status_code == 503
    assert count_pending_imports(session) == 0


def test_upload_that_is_cut_off_is_refused(deployment, session):
    body = requests.Request("POST", deployment.api.url, files=build_day(200)).prepare()
    headers = {"Host": "localhost", **body.headers, **deployment.feed_headers}
    head = "POST /feed/imports HTTP/1.1\r\n" + "".join(f"{name}: {value}\r\n" for name, value in headers.items())

    with socket.create_connection(("127.0.0.1", urlsplit(deployment.api.url).port), timeout=20) as connection:
        connection.sendall(f"{head}\r\n".encode() + body.body[:-50])
        connection.shutdown(socket.SHUT_WR)
        status_line = connection.recv(12)

    assert status_line == b"HTTP/1.1 400"
    assert count_pending_imports(session) == 0
