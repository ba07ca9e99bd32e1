"""Live updates for signed-in apps, over Socket.IO."""

import logging
from urllib.parse import urlsplit
from uuid import UUID
from wsgiref.types import WSGIEnvironment

from flask import Flask, current_app
from flask_socketio import ConnectionRefusedError, SocketIO, join_room
from socketio import RedisManager
from sqlalchemy import select
from sqlalchemy.exc import SQLAlchemyError

from tillsight.auth.models import UserProfile, UserSession
from tillsight.auth.sessions import SessionKey, find_session
from tillsight.database import db
from tillsight.sockets import SocketLimiter, set_socket_session

logger = logging.getLogger(__name__)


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
            # socket_timeout limits publishing; the subscriber's blocking read ignores it.
            redis_options={"socket_connect_timeout": 1, "socket_timeout": 1, "socket_keepalive": True},
        ),
        cors_allowed_origins=is_allowed_origin,
        max_http_buffer_size=4096,
    )
    socketio.on_event("connect", accept_connection)
    socketio.on_event("disconnect", release_connection)
    app.wsgi_app = SocketLimiter(app)  # type: ignore[method-assign]


def accept_connection(auth: object = None) -> None:
    token = auth.get("token") if isinstance(auth, dict) else None
    session = find_session(token, "access") if isinstance(token, str) else None
    if session is None:
        raise ConnectionRefusedError("UNAUTHORIZED")
    if session.user.disabled:
        raise ConnectionRefusedError("USER_DISABLED")
    join_room(str(session.id))
    set_socket_session(SessionKey(session.company_id, session.id))


def release_connection(reason: str) -> None:
    """Also runs when a phone stops answering pings, which leaves its TCP connection open."""
    set_socket_session(None)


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
