"""The sockets connect to gunicorn, and the events reach it from the test's process through Redis."""

import json
from concurrent.futures import ThreadPoolExecutor
from contextlib import ExitStack, contextmanager

import pytest
import websocket
from redis import Redis

from tests.factories import create_company, create_user
from tests.servers import run_api, wait_until
from tillsight.auth.sessions import revoke_sessions, start_session
from tillsight.database import db
from tillsight.live import notify_feed_updated
from tillsight.sockets import MAX_SOCKET_COUNT

PREVIEW_ORIGIN = "https://preview.example.com"
DISCONNECT = "41"
FEED_UPDATED = '42["feed_updated"]'


@pytest.fixture(scope="module")
def api(app, environment):
    with run_api(environment | {"CORS_ORIGINS": PREVIEW_ORIGIN}) as api:
        yield api


@pytest.fixture
def open_socket(api):
    with ExitStack() as stack:
        yield lambda **options: stack.enter_context(open_connection(api, **options))


@pytest.fixture
def connect_user(environment, open_socket):
    def connect(user):
        connection = open_socket()
        authenticate_connection(connection, start_session(user).access_token)
        with Redis.from_url(environment["REDIS_URL"]) as redis:
            wait_until(lambda: redis.pubsub_channels(f"{environment['REDIS_KEY_PREFIX']}:live"))
        return connection

    return connect


@pytest.fixture(scope="module")
def connections_by_state(app, api):
    """These sockets are opened together, so that their tests wait for the same periodic check."""
    with ExitStack() as stack:
        connections = {}
        with app.app_context():
            company = create_company()
            users = {name: create_user(company) for name in ("valid", "revoked", "disabled", "disconnected")}
            for name, user in users.items():
                token = start_session(user).access_token
                connections[name] = stack.enter_context(open_connection(api))
                authenticate_connection(connections[name], token)
            revoke_sessions(users["revoked"])
            users["disabled"].disabled = True
            db.session.commit()
        connections["disconnected"].send(DISCONNECT)
        connections["silent"] = stack.enter_context(open_connection(api))
        connections["refused"] = stack.enter_context(open_connection(api))
        send_auth(connections["refused"], {"token": "garbage"})
        yield connections


@pytest.fixture
def user_at_limit(company, open_socket):
    """A user whose sockets occupy every free slot."""
    user = create_user(company)
    token = start_session(user).access_token

    def try_connect(_):
        if connection := try_open_socket(open_socket):
            authenticate_connection(connection, token)
        return connection

    with ThreadPoolExecutor(8) as executor:
        assert None in list(executor.map(try_connect, range(MAX_SOCKET_COUNT + 1)))
    return user


def try_open_socket(open_socket):
    """Return None if the server has no free slot."""
    try:
        return open_socket()
    except websocket.WebSocketBadStatusException as error:
        if error.status_code != 503:
            raise
        return None


@contextmanager
def open_connection(api, **options):
    """Open an Engine.IO connection. By default it sends the API's origin, as phones do."""
    url = f"{api.url.replace('http', 'ws')}/socket.io/?EIO=4&transport=websocket"
    connection = websocket.create_connection(url, timeout=20, **options)
    try:
        connection.recv()
        yield connection
    finally:
        connection.shutdown()


def send_auth(connection, auth):
    """Send Socket.IO's CONNECT packet and return the payload of the answer."""
    connection.send(f"40{json.dumps(auth)}")
    return json.loads(connection.recv()[2:])


def authenticate_connection(connection, token):
    assert "sid" in send_auth(connection, {"token": token})


def receive_bytes(connection):
    """Wait for data on the TCP connection. The result is empty once the server has closed it."""
    return connection.sock.recv(1024)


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


@pytest.mark.parametrize("name", ["silent", "refused", "revoked", "disabled", "disconnected"])
def test_socket_without_a_valid_sign_in_is_closed(connections_by_state, name):
    assert receive_bytes(connections_by_state[name]) == b""


def test_socket_with_a_valid_sign_in_stays_open(app, connections_by_state):
    assert receive_bytes(connections_by_state["silent"]) == b""

    assert receive_events(app, connections_by_state["valid"]) == []


@pytest.mark.usefixtures("user_at_limit")
def test_statistics_answer_while_the_socket_limit_is_reached(api, headers):
    assert api.get("/home", headers=headers).status_code == 200


def test_revoked_sockets_free_their_slots(session, user_at_limit, open_socket):
    revoke_sessions(user_at_limit)
    session.commit()

    assert wait_until(lambda: try_open_socket(open_socket)).connected
