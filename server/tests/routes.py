"""The API's routes, read from openapi.json so that a new route is tested without being listed."""

import json
import re
from pathlib import Path
from uuid import uuid4

OPENAPI_DOCUMENT = json.loads((Path(__file__).resolve().parent.parent / "openapi.json").read_text())
OPERATIONS = {
    (method.upper(), path): operation
    for path, operations in OPENAPI_DOCUMENT["paths"].items()
    for method, operation in operations.items()
}


def fill_path(path, value=None):
    return re.sub(r"\{\w+\}", str(value or uuid4()), path)
