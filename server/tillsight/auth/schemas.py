from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from email_validator import validate_email
from pydantic import AfterValidator, Field, StringConstraints

from tillsight.auth.models import Language, Role
from tillsight.auth.passwords import MAX_PASSWORD_BYTES, MIN_PASSWORD_LENGTH
from tillsight.schemas import NO_CONTROL_CHARACTERS, RequestSchema, Schema


def check_password_size(password: str) -> str:
    if len(password.encode()) > MAX_PASSWORD_BYTES:
        raise ValueError(f"The password exceeds {MAX_PASSWORD_BYTES} bytes in UTF-8")
    return password


def normalize_email(email: str) -> str:
    # `test_environment` admits the reserved .test domain, which staging systems use.
    return validate_email(email, check_deliverability=False, allow_smtputf8=False, test_environment=True).normalized


EmailLookup = Annotated[
    str,
    StringConstraints(
        strip_whitespace=True, to_lower=True, min_length=1, max_length=254, pattern=NO_CONTROL_CHARACTERS
    ),
]
NewEmail = Annotated[EmailLookup, AfterValidator(normalize_email), Field(json_schema_extra={"format": "email"})]
Password = Annotated[str, StringConstraints(max_length=1000)]
NewPassword = Annotated[
    str,
    StringConstraints(min_length=MIN_PASSWORD_LENGTH, max_length=MAX_PASSWORD_BYTES, pattern=NO_CONTROL_CHARACTERS),
    AfterValidator(check_password_size),
    Field(description=f"At least {MIN_PASSWORD_LENGTH} characters and at most {MAX_PASSWORD_BYTES} bytes in UTF-8."),
]


class Credentials(RequestSchema):
    email: EmailLookup
    password: Password


class CodeRedemption(RequestSchema):
    code: str = Field(max_length=100, description="Such as 7KQM-2XHD-9RTB-W4NC. Case and separators are ignored.")
    password: NewPassword


class PasswordResetAddress(RequestSchema):
    email: EmailLookup


class PasswordChange(RequestSchema):
    current_password: Password
    new_password: NewPassword


class ProfileUpdate(RequestSchema):
    language: Language = Field(description="The language of the user's e-mails.")


class AccessToken(Schema):
    access_token: str


class Tokens(AccessToken):
    refresh_token: str


class ProfileCompany(Schema):
    id: UUID
    name: str
    currency: str
    time_zone: str
    licence_expires: date | None
    licence_active: bool


class ProfileShop(Schema):
    id: UUID
    code: str
    name: str
    last_sync: datetime | None


class Profile(Schema):
    id: UUID
    email: str
    role: Role
    language: Language
    allowed_pos: list[UUID] = Field(description="An empty list allows all shops.")
    company: ProfileCompany
    shops: list[ProfileShop] = Field(description="The allowed shops that are not archived, by name.")
