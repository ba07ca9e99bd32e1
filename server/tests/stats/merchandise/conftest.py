import pytest

from tests.factories import create_shop, create_user, get_auth_headers


@pytest.fixture
def other_shop(company):
    return create_shop(company, "B")


@pytest.fixture
def restricted_headers(company, shop):
    """The Authorization header of a manager who may read only `shop`."""
    return get_auth_headers(create_user(company, allowed_pos=[shop.id]))


@pytest.fixture
def get_stats(client, headers):
    def get(path, headers=headers, **query):
        response = client.get(f"/stats/{path}", query_string=query, headers=headers)
        assert response.status_code == 200, response.json
        return response.json

    return get
