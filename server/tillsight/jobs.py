"""Background jobs. A job is a committed database row; Celery only carries its id to a worker."""

import logging
import time
from collections.abc import Callable
from threading import Thread
from typing import Any

import click
from celery import Celery, Task
from flask import Flask, current_app
from flask.cli import ScriptInfo, pass_script_info
from kombu.exceptions import OperationalError

from tillsight.logs import configure_logging

logger = logging.getLogger(__name__)

SWEEP_INTERVAL_SECONDS = 30


def init_app(app: Flask) -> None:
    class AppContextTask(Task):  # type: ignore[misc]
        def __call__(self, *args: object, **kwargs: object) -> Any:
            with app.app_context():
                return self.run(*args, **kwargs)

    celery = Celery(app.name, task_cls=AppContextTask)
    celery.conf.update(
        broker_url=app.config["REDIS_URL"],
        broker_transport_options={
            "global_keyprefix": f"{app.config['REDIS_KEY_PREFIX']}:",
            "socket_connect_timeout": 1,
            "socket_timeout": 2,
            "max_retries": 0,
        },
        task_ignore_result=True,
        task_publish_retry=False,
        broker_connection_max_retries=None,
        worker_hijack_root_logger=False,
        worker_enable_remote_control=False,
    )
    app.extensions["celery"] = celery
    app.extensions["sweep_tasks"] = []
    app.cli.add_command(run_worker)


def register_task(app: Flask, task_name: str, function: Callable[..., None]) -> None:
    app.extensions["celery"].task(function, name=task_name, shared=False)


def register_sweep(app: Flask, task_name: str, function: Callable[[], None]) -> None:
    """Register a task that also runs periodically. A sweep finds the committed jobs whose message was lost."""
    register_task(app, task_name, function)
    app.extensions["sweep_tasks"].append(task_name)


def enqueue_job(task_name: str, *args: str) -> None:
    """Send a committed job to the worker. While the broker is unreachable the job waits for its sweep."""
    try:
        current_app.extensions["celery"].send_task(task_name, args)
    except OperationalError:
        logger.warning("The broker is unreachable; task %s waits for the next sweep.", task_name)


def enqueue_sweeps_forever(app: Flask, interval_seconds: float) -> None:
    """Sweeps are idempotent, so every worker schedules them and no separate scheduler process is needed."""
    with app.app_context():
        while True:
            for task_name in app.extensions["sweep_tasks"]:
                enqueue_job(task_name)
            time.sleep(interval_seconds)


@click.command("worker")
@click.option("--concurrency", type=click.IntRange(min=1), default=4, show_default=True, help="Simultaneous jobs.")
@click.option(
    "--sweep-interval",
    type=click.FloatRange(min=0.1),
    default=SWEEP_INTERVAL_SECONDS,
    show_default=True,
    help="Seconds between two searches for lost jobs.",
)
@pass_script_info
def run_worker(script_info: ScriptInfo, /, concurrency: int, sweep_interval: float) -> None:
    """Run the background jobs."""
    configure_logging()
    app = script_info.load_app()
    Thread(target=enqueue_sweeps_forever, args=(app, sweep_interval), daemon=True).start()
    # The jobs mostly wait for PostgreSQL or SMTP, and threads share one copy of the application's memory.
    worker = app.extensions["celery"].Worker(
        pool_cls="threads", concurrency=concurrency, quiet=True, loglevel="WARNING"
    )
    worker.start()
    raise SystemExit(worker.exitcode)
