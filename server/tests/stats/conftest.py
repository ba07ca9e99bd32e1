import pytest

from tests.factories import create_shop
from tests.stats.responses import request_figures


@pytest.fixture
def second_shop(company):
    return create_shop(company, "B")


@pytest.fixture
def get_figures(client, headers):
    """Request a statistic as a manager of all shops."""
    return lambda path, **parameters: request_figures(client, headers, path, **parameters)
