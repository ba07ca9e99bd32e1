"""The limit on a process's WebSocket connections, and the closing of those without a valid sign-in."""

import logging
import time
from collections.abc import Iterable
from contextlib import suppress
from dataclasses import dataclass, field
from socket import SHUT_RDWR, socket
from threading import Lock, Thread
from wsgiref.types import StartResponse, WSGIEnvironment

from flask import Flask, request
from sqlalchemy.exc import SQLAlchemyError
from werkzeug.exceptions import ServiceUnavailable

from tillsight.auth.sessions import SessionKey, find_valid_session_keys

logger = logging.getLogger(__name__)

# Per process. Each socket occupies a thread, and gunicorn.conf.py provides more threads than this.
MAX_SOCKET_COUNT = 250
AUTHENTICATION_TIMEOUT_SECONDS = 5
CHECK_INTERVAL_SECONDS = 5
ENVIRON_KEY = "tillsight.open_socket"


@dataclass(eq=False)
class OpenSocket:
    connection: socket
    opened_at: float = field(default_factory=time.monotonic)
    session_key: SessionKey | None = None


class SocketLimiter:
    """WSGI middleware that answers 503 beyond `MAX_SOCKET_COUNT` sockets, so that threads remain for other routes."""

    def __init__(self, app: Flask) -> None:
        self.app = app
        self.wsgi_app = app.wsgi_app
        self.lock = Lock()
        self.open_sockets: set[OpenSocket] = set()
        self.check_thread = Thread(target=self.check_sockets_forever, daemon=True)

    def __call__(self, environ: WSGIEnvironment, start_response: StartResponse) -> Iterable[bytes]:
        connection = environ.get("gunicorn.socket") or environ.get("werkzeug.socket")
        if connection is None or not environ["PATH_INFO"].startswith("/socket.io"):
            return self.wsgi_app(environ, start_response)
        open_socket = environ[ENVIRON_KEY] = OpenSocket(connection)
        with self.lock:
            if len(self.open_sockets) >= MAX_SOCKET_COUNT:
                return ServiceUnavailable()(environ, start_response)
            self.open_sockets.add(open_socket)
            # The worker and the commands build the same application but never need the thread.
            if self.check_thread.ident is None:
                self.check_thread.start()
        try:
            return self.wsgi_app(environ, start_response)
        finally:
            with self.lock:
                self.open_sockets.remove(open_socket)

    def check_sockets_forever(self) -> None:
        while True:
            time.sleep(CHECK_INTERVAL_SECONDS)
            try:
                with self.app.app_context():
                    self.close_unauthorized_sockets()
            except SQLAlchemyError as error:
                logger.warning("The sign-ins of the open sockets were not checked: %s", error)

    def close_unauthorized_sockets(self) -> None:
        """Shut the TCP connection down: a WebSocket close frame would hold the thread until the client answers."""
        max_opened_at = time.monotonic() - AUTHENTICATION_TIMEOUT_SECONDS
        with self.lock:
            keys = {item.connection: item.session_key for item in self.open_sockets if item.opened_at < max_opened_at}
        valid_keys = find_valid_session_keys({key for key in keys.values() if key})
        for connection, key in keys.items():
            if key not in valid_keys:
                with suppress(OSError):
                    connection.shutdown(SHUT_RDWR)


def set_socket_session(session_key: SessionKey | None) -> None:
    """Record the sign-in of the socket whose event is being handled. Without one the socket is closed."""
    request.environ[ENVIRON_KEY].session_key = session_key
