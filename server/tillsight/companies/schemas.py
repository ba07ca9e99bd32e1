from datetime import date
from typing import Annotated
from zoneinfo import available_timezones

from pydantic import AfterValidator, Field, StringConstraints

from tillsight.feed.parsing.text import normalize_text
from tillsight.schemas import NO_CONTROL_CHARACTERS, Name, RequestSchema


def check_time_zone(time_zone: str) -> str:
    if time_zone not in available_timezones():
        raise ValueError(f"{time_zone!r} is not an IANA time zone, such as Europe/Rome")
    return time_zone


def normalize_code(code: str) -> str:
    """The feed compares codes in this form, so two shops must not differ only in how a character is encoded."""
    if not (normalized_code := normalize_text(code)):
        raise ValueError("The code has no visible character")
    return normalized_code


ShopCode = Annotated[
    str,
    StringConstraints(strip_whitespace=True, min_length=1, max_length=50, pattern=NO_CONTROL_CHARACTERS),
    AfterValidator(normalize_code),
    Field(description="The `pos_code` of the shop's rows in the feed."),
]


class NewCompany(RequestSchema):
    name: Name
    licence_expires: date | None
    time_zone: Annotated[str, AfterValidator(check_time_zone)]
    currency: Annotated[str, StringConstraints(to_upper=True, pattern=r"^[A-Za-z]{3}$")]


class NewShop(RequestSchema):
    code: ShopCode
    name: Name


class ShopUpdate(RequestSchema):
    """An absent or null field keeps its value."""

    code: ShopCode | None = None
    name: Name | None = None
    archived: bool | None = Field(None, description="True archives the shop and false restores it.")
