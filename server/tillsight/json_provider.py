"""JSON of request and response bodies."""

from typing import Any

from flask import Response, current_app
from flask.json.provider import DefaultJSONProvider
from pydantic_core import from_json, to_json


class PydanticJSONProvider(DefaultJSONProvider):
    """Faster than the standard library, and raises ValueError for NaN, lone surrogates and excessive nesting."""

    def loads(self, s: str | bytes, **kwargs: Any) -> Any:
        return from_json(s, allow_inf_nan=False)

    def response(self, body: Any) -> Response:
        return current_app.response_class(to_json(body), mimetype=self.mimetype)
