import pytest

from tests.accounts import sign_in
from tests.factories import create_active_user


@pytest.fixture
def user(company):
    return create_active_user(company)


@pytest.fixture
def tokens(client, user):
    return sign_in(client, user.email).json
