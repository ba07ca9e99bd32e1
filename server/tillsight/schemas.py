"""The base classes of request and response bodies, and the field types that several domains share."""

from typing import Annotated

from pydantic import BaseModel, ConfigDict, StringConstraints

NO_CONTROL_CHARACTERS = r"^[^\x00-\x1f\x7f]*$"

Name = Annotated[
    str, StringConstraints(strip_whitespace=True, min_length=1, max_length=100, pattern=NO_CONTROL_CHARACTERS)
]


class Schema(BaseModel):
    # APIFlask would document what a model accepts; the app needs what it sends, such as decimals as strings.
    model_config = ConfigDict(from_attributes=True, json_schema_mode_override="serialization")


class RequestSchema(BaseModel):
    """Rejects unknown fields: a misspelt `allowed_pos` must not fall back to all shops."""

    model_config = ConfigDict(extra="forbid")
