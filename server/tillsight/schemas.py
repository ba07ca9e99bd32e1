"""The base classes of request and response bodies, and the field types that several domains share."""

from typing import Annotated, Any

from pydantic import BaseModel, ConfigDict, StringConstraints

NO_CONTROL_CHARACTERS = r"^[^\x00-\x1f\x7f]*$"

Name = Annotated[
    str, StringConstraints(strip_whitespace=True, min_length=1, max_length=100, pattern=NO_CONTROL_CHARACTERS)
]


class Schema(BaseModel):
    model_config = ConfigDict(from_attributes=True)

    @classmethod
    def model_json_schema(cls, *args: Any, **kwargs: Any) -> dict[str, Any]:
        """Document what the model sends, such as decimals as strings. APIFlask asks for what it accepts."""
        kwargs["mode"] = "serialization"
        return super().model_json_schema(*args, **kwargs)


class RequestSchema(BaseModel):
    """Rejects unknown fields: a misspelt `allowed_pos` must not fall back to all shops."""

    model_config = ConfigDict(extra="forbid")
