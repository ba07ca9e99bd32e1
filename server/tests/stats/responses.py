"""Reads statistics responses."""

import re
from decimal import Decimal

PLAIN_DECIMAL = re.compile(r"-?\d+(\.\d+)?")


def request_figures(client, headers, path, **parameters):
    """`start` is sent as `from`. Decimal strings of the response become `Decimal`, unless they have an exponent."""
    query = {"from" if name == "start" else name: str(value) for name, value in parameters.items()}
    response = client.get(path, query_string=query, headers=headers)
    assert response.status_code == 200, response.text
    return parse_decimals(response.json)


def parse_decimals(value, name=""):
    if isinstance(value, dict):
        return {key: parse_decimals(item, key) for key, item in value.items()}
    if isinstance(value, list):
        return [parse_decimals(item) for item in value]
    if isinstance(value, str) and not name.endswith(("code", "name")) and PLAIN_DECIMAL.fullmatch(value):
        return Decimal(value)
    return value


def get_column(rows, name):
    return [row[name] for row in rows]


def get_fields(row, *names):
    return tuple(row[name] for name in names)


def get_revenues(comparison):
    return comparison["current"]["revenue"], comparison["previous"]["revenue"]
