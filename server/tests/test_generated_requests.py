"""Valid and invalid requests, generated from openapi.json with a fixed seed, against a company with data."""

import pytest
import schemathesis
from hypothesis import Phase, given, settings
from hypothesis import strategies as st
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import response_schema_conformance

from tests.datasets import FLYER_ID, create_feed_client, import_shop_data
from tests.factories import create_user, get_bearer_headers
from tests.routes import OPENAPI_DOCUMENT, OPERATIONS
from tillsight.auth.rate_limits import limiter
from tillsight.auth.sessions import start_session

API_SCHEMA = schemathesis.openapi.from_dict(OPENAPI_DOCUMENT)


@pytest.fixture
def headers_by_scheme(client, company, shop, admin, admin_headers):
    import_shop_data(client, company, shop.code, ["1", "2"])
    return {
        "AccessToken": admin_headers,
        "RefreshToken": get_bearer_headers(start_session(admin).refresh_token),
        "FeedKey": create_feed_client(client, company).headers,
    }


@pytest.mark.parametrize(("method", "path"), OPERATIONS)
def test_no_request_causes_a_server_error(app, company, shop, headers_by_scheme, monkeypatch, method, path):
    # A rate limit would answer before the route's own code runs.
    monkeypatch.setattr(limiter, "enabled", False)
    operation = API_SCHEMA[path][method]
    schemes = [scheme for requirement in OPERATIONS[method, path].get("security", []) for scheme in requirement]
    # The WSGI transport of schemathesis does not decompress.
    headers = {"Accept-Encoding": "identity"} | (headers_by_scheme[schemes[0]] if schemes else {})
    existing_ids = {"id": FLYER_ID, "pos_id": str(shop.id), "user_id": str(create_user(company).id)}

    @settings(max_examples=30, phases=[Phase.generate])
    @given(st.one_of([operation.as_strategy(mode) for mode in GenerationMode]), st.booleans())
    def send_request(case, use_existing_ids):
        if use_existing_ids:
            case.path_parameters = {name: existing_ids.get(name, value) for name, value in case.path_parameters.items()}
            case.query.pop("pos", None)
        with app.app_context():
            response = case.call(app=app, headers=headers)
        case.validate_response(response, checks=[not_a_server_error, response_schema_conformance])

    send_request()
