"""The sockets connect to gunicorn, and the events reach it from the test's process through Redis."""

import json
from contextlib import ExitStack, closing

import pytest
import websocket
from redis import Redis

from tests.factories import create_company, create_user
from tests.servers import run_api, wait_until
from tillsight.auth.sessions import revoke_sessions, start_session
from tillsight.live import MAX_SOCKET_COUNT, notify_feed_updated

PREVIEW_ORIGIN = "https://preview.example.com"
FEED_UPDATED = '42["feed_updated"]'


@pytest.fixture(scope="module")
def api(app, environment):
    with run_api(environment | {"CORS_ORIGINS": PREVIEW_ORIGIN}) as api:
        yield api


@pytest.fixture
def open_socket(api):
    """Return a function that opens an Engine.IO connection. By default it sends the API's origin, as phones do."""
    url = f"{api.url.replace('http', 'ws')}/socket.io/?EIO=4&transport=websocket"
    with ExitStack() as sockets:

        def open_connection(**options):
            connection = sockets.enter_context(closing(websocket.create_connection(url, timeout=20, **options)))
            connection.recv()
            return connection

        yield open_connection


@pytest.fixture
def connect_user(environment, open_socket):
    def connect(user):
        connection = open_socket()
        assert "sid" in send_auth(connection, {"token": start_session(user).access_token})
        with Redis.from_url(environment["REDIS_URL"]) as redis:
            wait_until(lambda: redis.pubsub_channels(f"{environment['REDIS_KEY_PREFIX']}:live"))
        return connection

    return connect


def send_auth(connection, auth):
    """Send Socket.IO's CONNECT packet and return the payload of the answer."""
    connection.send(f"40{json.dumps(auth)}")
    return json.loads(connection.recv()[2:])


def receive_events(app, connection):
    """Return the packets that arrive before a marker event, which is broadcast last."""
    app.extensions["socketio"].emit("marker")
    return list(iter(connection.recv, '42["marker"]'))


def test_event_reaches_the_company(app, company, connect_user):
    connection = connect_user(create_user(company))

    notify_feed_updated(company.id)

    assert receive_events(app, connection) == [FEED_UPDATED]


@pytest.mark.parametrize("has_sessions", [True, False])
def test_event_does_not_reach_another_company(app, company, connect_user, has_sessions):
    connection = connect_user(create_user(create_company()))
    if has_sessions:
        start_session(create_user(company))

    notify_feed_updated(company.id)

    assert receive_events(app, connection) == []


@pytest.mark.usefixtures("headers")
def test_disabled_user_stops_receiving(app, company, connect_user):
    user = create_user(company)
    connection = connect_user(user)
    user.disabled = True

    notify_feed_updated(company.id)

    assert receive_events(app, connection) == []


def test_revoked_sign_in_stops_receiving(app, company, connect_user):
    user = create_user(company)
    connection = connect_user(user)
    revoke_sessions(user)
    start_session(user)

    notify_feed_updated(company.id)

    assert receive_events(app, connection) == []


@pytest.mark.parametrize("auth", [{}, {"token": "garbage"}, {"token": 1}, {"token": "\ud800"}])
def test_invalid_token_is_refused(open_socket, auth):
    assert send_auth(open_socket(), auth) == {"message": "UNAUTHORIZED"}


def test_disabled_user_is_refused(company, open_socket):
    token = start_session(create_user(company, disabled=True)).access_token

    assert send_auth(open_socket(), {"token": token}) == {"message": "USER_DISABLED"}


def test_configured_origin_is_allowed(api, open_socket):
    response = api.get("/health", headers={"Origin": PREVIEW_ORIGIN})

    assert response.headers["Access-Control-Allow-Origin"] == PREVIEW_ORIGIN
    assert open_socket(origin=PREVIEW_ORIGIN).connected


def test_other_origin_is_refused(open_socket):
    with pytest.raises(websocket.WebSocketBadStatusException, match="400"):
        open_socket(origin="https://other.example.com")


def test_statistics_answer_while_the_socket_limit_is_reached(api, headers, open_socket):
    def open_too_many_sockets():
        for _ in range(MAX_SOCKET_COUNT + 1):
            open_socket()

    with pytest.raises(websocket.WebSocketBadStatusException, match="503"):
        open_too_many_sockets()

    assert api.get("/home", headers=headers).status_code == 200
