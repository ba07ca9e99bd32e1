"""Live updates for signed-in apps, over Socket.IO."""

import logging
from collections.abc import Iterable
from threading import BoundedSemaphore
from urllib.parse import urlsplit
from uuid import UUID
from wsgiref.types import StartResponse, WSGIApplication, WSGIEnvironment

from flask import Flask, current_app
from flask_socketio import ConnectionRefusedError, SocketIO, join_room
from socketio import RedisManager
from sqlalchemy import select
from sqlalchemy.exc import SQLAlchemyError
from werkzeug.exceptions import ServiceUnavailable

from tillsight.auth.models import UserProfile, UserSession
from tillsight.auth.sessions import find_session
from tillsight.database import db

logger = logging.getLogger(__name__)

# Per process. Each socket occupies a thread, and gunicorn.conf.py provides more threads than this.
MAX_SOCKET_COUNT = 250


class SocketLimiter:
    """WSGI middleware that answers 503 to sockets beyond `max_count`, so that threads remain for the other routes."""

    def __init__(self, app: WSGIApplication, max_count: int) -> None:
        self.app = app
        self.semaphore = BoundedSemaphore(max_count)

    def __call__(self, environ: WSGIEnvironment, start_response: StartResponse) -> Iterable[bytes]:
        if not environ["PATH_INFO"].startswith("/socket.io"):
            return self.app(environ, start_response)
        if not self.semaphore.acquire(blocking=False):
            return ServiceUnavailable()(environ, start_response)
        try:
            return self.app(environ, start_response)
        finally:
            self.semaphore.release()


def init_app(app: Flask) -> None:
    def is_allowed_origin(origin: str | None, environ: WSGIEnvironment) -> bool:
        # React Native sends the API's own address as the origin.
        return origin in app.config["CORS_ORIGINS"] or urlsplit(origin or "").netloc == environ.get("HTTP_HOST")

    socketio = SocketIO(
        app,
        async_mode="threading",
        transports=["websocket"],
        client_manager=RedisManager(
            app.config["REDIS_URL"],
            channel=f"{app.config['REDIS_KEY_PREFIX']}:live",
            redis_options={"socket_connect_timeout": 1, "socket_keepalive": True},
        ),
        cors_allowed_origins=is_allowed_origin,
        max_http_buffer_size=4096,
    )
    socketio.on_event("connect", accept_connection)
    app.wsgi_app = SocketLimiter(app.wsgi_app, MAX_SOCKET_COUNT)  # type: ignore[method-assign]


def accept_connection(auth: object = None) -> None:
    token = auth.get("token") if isinstance(auth, dict) else None
    session = find_session(token, "access") if isinstance(token, str) else None
    if session is None:
        raise ConnectionRefusedError("UNAUTHORIZED")
    if session.user.disabled:
        raise ConnectionRefusedError("USER_DISABLED")
    join_room(str(session.id))


def notify_feed_updated(company_id: UUID) -> None:
    """Tell the company's connected apps to refetch. Call it after the commit; it never raises.

    Each sign-in has its own room, and the recipients are read for each event, so a revoked sign-in receives nothing.
    """
    query = select(UserSession.id).join(UserProfile).where(UserSession.company_id == company_id, ~UserProfile.disabled)
    try:
        rooms = [str(session_id) for session_id in db.session.scalars(query)]
        db.session.commit()
        # An empty list of rooms would broadcast to all companies.
        if rooms:
            current_app.extensions["socketio"].emit("feed_updated", to=rooms)
    except SQLAlchemyError:
        db.session.rollback()
        logger.exception("feed_updated was not sent to company_id=%s.", company_id)
