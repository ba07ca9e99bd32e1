from threading import Thread

import pytest
import requests
from jsonschema import Draft202012Validator
from werkzeug.serving import make_server

from dev.fake_api.app import create_app
from dev.fake_api.routes import FIXTURES_DIRECTORY, list_routes, load_spec

ROUTES_WITH_BODY = [route for route in list_routes() if route.response_schema]


@pytest.fixture
def api_url():
    server = make_server("127.0.0.1", 0, create_app(), threaded=True)
    Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}).start()
    yield f"http://127.0.0.1:{server.port}"
    server.shutdown()


def set_simulation(api_url, **fields):
    requests.put(f"{api_url}/simulation", data=fields).raise_for_status()


@pytest.mark.parametrize("route", ROUTES_WITH_BODY, ids=lambda route: route.name)
def test_fixture_matches_openapi_schema(route):
    schema = route.response_schema | {"components": load_spec()["components"]}
    validator = Draft202012Validator(schema, format_checker=Draft202012Validator.FORMAT_CHECKER)

    assert [f"{error.json_path}: {error.message}" for error in validator.iter_errors(route.load_fixture())] == []


def test_every_fixture_belongs_to_a_route():
    assert set(FIXTURES_DIRECTORY.iterdir()) == {route.fixture_path for route in ROUTES_WITH_BODY}


@pytest.mark.parametrize("route", ROUTES_WITH_BODY, ids=lambda route: route.name)
def test_route_serves_its_fixture(api_url, route):
    response = requests.request(route.method, api_url + route.path)

    assert (response.status_code, response.json()) == (route.status_code, route.load_fixture())


@pytest.mark.parametrize(
    ("fault", "expected"),
    [("401", (401, "UNAUTHORIZED")), ("403", (403, "FORBIDDEN")), ("LICENCE_EXPIRED", (403, "LICENCE_EXPIRED"))],
)
def test_fault_refuses_statistics(api_url, fault, expected):
    set_simulation(api_url, fault=fault)

    response = requests.get(f"{api_url}/home")

    assert (response.status_code, response.json()["code"]) == expected


def test_licence_fault_shows_in_the_profile(api_url):
    set_simulation(api_url, fault="LICENCE_EXPIRED")

    assert requests.get(f"{api_url}/me").json()["company"]["licence_active"] is False


def test_network_fault_closes_the_connection(api_url):
    set_simulation(api_url, fault="network")

    with pytest.raises(requests.ConnectionError):
        requests.get(f"{api_url}/home")


def test_delay_longer_than_the_client_timeout_times_out(api_url):
    set_simulation(api_url, delay_seconds=2)

    with pytest.raises(requests.ReadTimeout):
        requests.get(f"{api_url}/home", timeout=(30, 0.1))


def test_empty_simulation_clears_the_fault(api_url):
    set_simulation(api_url, fault="401")

    set_simulation(api_url)

    assert requests.get(f"{api_url}/home").status_code == 200


def test_unknown_fault_is_rejected(api_url):
    assert requests.put(f"{api_url}/simulation", data={"fault": "500"}).status_code == 400
