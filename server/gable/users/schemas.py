from typing import Annotated
from uuid import UUID

from email_validator import EmailNotValidError, validate_email
from pydantic import AfterValidator, Field, StrictBool, StringConstraints

from gable.regions.types import Region
from gable.schemas import ApiSchema, Timestamp
from gable.users.models import MAX_DISPLAY_NAME_LENGTH, MAX_EMAIL_LENGTH, BuyerType, Role


def normalize_email(email: str) -> str:
    try:
        return validate_email(email, check_deliverability=False).normalized.lower()
    except EmailNotValidError:
        raise ValueError("Enter an email address like name@example.com.") from None


Email = Annotated[
    str,
    StringConstraints(strip_whitespace=True, max_length=MAX_EMAIL_LENGTH),
    AfterValidator(normalize_email),
    Field(json_schema_extra={"format": "email"}),
]
DisplayName = Annotated[
    str, StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_DISPLAY_NAME_LENGTH)
]


class ProfileInput(ApiSchema):
    """`buyerType` and `firstPurchase` are required of a buyer, and ignored for a professional."""

    display_name: DisplayName
    role: Role
    region: Region
    buyer_type: BuyerType | None = None
    first_purchase: StrictBool | None = None


class UserResponse(ApiSchema):
    id: UUID
    email: str
    display_name: str | None
    role: Role | None
    buyer_type: BuyerType | None
    region: Region | None
    first_purchase: bool | None
    is_onboarded: bool
    created_at: Timestamp
    deletion_requested_at: Timestamp | None
