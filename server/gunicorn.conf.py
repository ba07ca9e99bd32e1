"""The production configuration, which `gunicorn` reads from its working directory."""

import gc
import os

from tillsight.logs import configure_logging
from tillsight.sockets import MAX_SOCKET_COUNT

HTTP_THREAD_COUNT = 32

configure_logging()
# With the default of 700 allocations, garbage collection takes a quarter of the largest response's time.
gc.set_threshold(50_000)

wsgi_app = "tillsight:create_app()"
workers = int(os.environ.get("WEB_CONCURRENCY", "4"))
worker_class = "gthread"
# Threads start on demand. Sockets can never occupy the last HTTP_THREAD_COUNT of them.
threads = MAX_SOCKET_COUNT + HTTP_THREAD_COUNT
# Longer than the 60 seconds for which common proxies keep an idle connection.
keepalive = 75
graceful_timeout = 20
# Its default path is shared by all of a user's gunicorn instances, and signals suffice to manage the server.
control_socket_disable = True
