"""Settings of the OpenAPI document that `flask spec` generates."""

import json
import re
from typing import Any

from apiflask import APIFlask

SCHEMA_REFERENCE_PREFIX = re.compile(r"(?<=#/components/schemas/)\w+\.")


def init_app(app: APIFlask) -> None:
    app.config["OPENAPI_VERSION"] = "3.1.0"
    app.config["AUTO_SERVERS"] = False
    app.spec_processor(merge_nested_schemas)  # type: ignore[arg-type]


def merge_nested_schemas(spec: dict[str, Any]) -> dict[str, Any]:
    """List each nested model once under its own name; APIFlask repeats it as `Parent.Child` for every parent."""
    merged_spec: dict[str, Any] = json.loads(SCHEMA_REFERENCE_PREFIX.sub("", json.dumps(spec)))
    merged_schemas: dict[str, Any] = {}
    for qualified_name, schema in merged_spec["components"]["schemas"].items():
        name = qualified_name.rpartition(".")[2]
        if merged_schemas.setdefault(name, schema) != schema:
            raise ValueError(f"Two different models are named {name}.")
    merged_spec["components"]["schemas"] = dict(sorted(merged_schemas.items()))
    return merged_spec
