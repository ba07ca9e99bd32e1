"""Real processes for the tests of sockets and outages. They listen on loopback ports of their own."""

import os
import signal
import socket
import subprocess
import sys
import time
from contextlib import contextmanager
from pathlib import Path

import requests

SERVER_DIRECTORY = Path(__file__).resolve().parent.parent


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


@contextmanager
def run_process(arguments, environment=None, stop_signal=signal.SIGKILL):
    environment = {"PATH": os.environ["PATH"]} | (environment or {})
    with subprocess.Popen(arguments, cwd=SERVER_DIRECTORY, env=environment) as process:
        try:
            yield process
        finally:
            process.send_signal(stop_signal)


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
    options = f"--bind 127.0.0.1:{port} --workers 1 --graceful-timeout 1"
    # SIGKILL would leave gunicorn's child process running.
    with run_process([sys.executable, "-m", "gunicorn", *options.split()], environment, signal.SIGTERM):
        wait_until(lambda: is_listening(port))
        yield ApiClient(port)


def run_worker(environment):
    return run_process(
        [sys.executable, "-m", "flask", "--app", "tillsight", "worker", "--sweep-interval", "0.2"], environment
    )


@contextmanager
def run_redis(port):
    with run_process(["redis-server", "--bind", "127.0.0.1", "--port", str(port), "--save", ""]) as process:
        wait_until(lambda: is_listening(port))
        yield process
