"""Real processes for the tests of sockets and outages. They listen on loopback ports of their own."""

import multiprocessing
import os
import runpy
import socket
import subprocess
import sys
import time
from contextlib import contextmanager
from multiprocessing.connection import Connection
from pathlib import Path

import requests

SERVER_DIRECTORY = Path(__file__).resolve().parent.parent
STDERR_DESCRIPTOR = 2

# Importing the application takes seconds, so the processes are forked from one that has already imported it.
FORK_SERVER = multiprocessing.get_context("forkserver")
FORK_SERVER.set_forkserver_preload(["tillsight", "tests.servers"])


def wait_until(get_result, timeout_seconds=60):
    deadline = time.monotonic() + timeout_seconds
    while not (result := get_result()):
        assert time.monotonic() < deadline, f"The condition was not met within {timeout_seconds} seconds."
        time.sleep(0.05)
    return result


def find_free_port():
    with socket.socket() as probe:
        probe.bind(("127.0.0.1", 0))
        return probe.getsockname()[1]


def is_listening(port):
    with socket.socket() as probe:
        return probe.connect_ex(("127.0.0.1", port)) == 0


def execute_module(command, environment, log_connection):
    os.dup2(log_connection.fileno(), STDERR_DESCRIPTOR)
    os.chdir(SERVER_DIRECTORY)
    os.environ.clear()
    os.environ.update(environment)
    sys.argv = command.split()
    runpy.run_module(sys.argv[0], run_name="__main__")


@contextmanager
def run_module(command, environment):
    """Run `python -m COMMAND` with only the variables of `environment`, and with the test's standard error."""
    with Connection(os.dup(STDERR_DESCRIPTOR)) as log_connection:
        process = FORK_SERVER.Process(target=execute_module, args=(command, environment, log_connection))
        process.start()
    try:
        yield process
    finally:
        process.kill()
        process.join()


class ApiClient:
    """Has the request methods of Flask's test client that the tests use, but sends real HTTP."""

    def __init__(self, port):
        self.url = f"http://127.0.0.1:{port}"

    def get(self, path, **options):
        return requests.get(self.url + path, timeout=20, **options)

    def post(self, path, **options):
        return requests.post(self.url + path, timeout=20, **options)

    def delete(self, path, **options):
        return requests.delete(self.url + path, timeout=20, **options)


@contextmanager
def run_api(environment):
    """Run one gunicorn worker with the production configuration."""
    port = find_free_port()
    with run_module(f"gunicorn --bind 127.0.0.1:{port} --workers 1 --graceful-timeout 1", environment) as process:
        try:
            wait_until(lambda: is_listening(port))
            yield ApiClient(port)
        finally:
            # SIGKILL would leave gunicorn's child process running.
            process.terminate()
            process.join()


def run_worker(environment):
    return run_module("flask --app tillsight worker --sweep-interval 0.5", environment)


@contextmanager
def run_redis(port):
    with subprocess.Popen(["redis-server", "--bind", "127.0.0.1", "--port", str(port), "--save", ""]) as process:
        try:
            wait_until(lambda: is_listening(port))
            yield process
        finally:
            process.kill()
