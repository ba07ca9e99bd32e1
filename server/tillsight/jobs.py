"""Background jobs. A job is a committed database row; Celery only carries its id to a worker."""

import logging
from typing import Any

from celery import Celery, Task
from flask import Flask, current_app
from kombu.exceptions import OperationalError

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
            "max_retries": 0,
        },
        task_ignore_result=True,
        task_publish_retry=False,
        beat_schedule={},
    )
    app.extensions["celery"] = celery


def schedule_sweep(app: Flask, task_name: str) -> None:
    """Run the task periodically. A sweep finds the committed jobs whose message was lost."""
    app.extensions["celery"].conf.beat_schedule[task_name] = {"task": task_name, "schedule": SWEEP_INTERVAL_SECONDS}


def enqueue_job(task_name: str, *args: str) -> None:
    """Send a committed job to the worker. While the broker is unreachable the job waits for its sweep."""
    try:
        current_app.extensions["celery"].send_task(task_name, args)
    except OperationalError:
        logger.warning("The broker is unreachable; task %s waits for the next sweep.", task_name)
