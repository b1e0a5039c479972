from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, StringConstraints, model_validator

from gable.professionals.models import (
    MAX_AREA_LENGTH,
    MAX_BIO_LENGTH,
    MAX_FEE_NOTE_LENGTH,
    MAX_FIRM_LENGTH,
    MAX_REGULATOR_NUMBER_LENGTH,
    ProfessionalKind,
)
from gable.schemas import ApiSchema

MAX_RADIUS_METRES = 1_000_000
CURSOR_PATTERN = r"^[0-9]{1,9}:[0-9a-f]{32}$"

TrimmedText = Annotated[str, StringConstraints(strip_whitespace=True)]


class ProfessionalProfileInput(ApiSchema):
    """`area` is a postcode or town. The profile is listed once no field is empty."""

    kind: ProfessionalKind
    firm: TrimmedText = Field("", max_length=MAX_FIRM_LENGTH)
    area: TrimmedText = Field("", max_length=MAX_AREA_LENGTH)
    bio: TrimmedText = Field("", max_length=MAX_BIO_LENGTH)
    fee_note: TrimmedText = Field("", max_length=MAX_FEE_NOTE_LENGTH)
    regulator_number: TrimmedText = Field("", max_length=MAX_REGULATOR_NUMBER_LENGTH)


class ProfessionalResponse(ApiSchema):
    id: UUID = Field(validation_alias="user_id")
    display_name: str
    kind: ProfessionalKind
    firm: str
    area: str
    bio: str
    fee_note: str
    regulator_number: str
    verified: bool
    is_listed: bool


class OwnProfileResponse(ApiSchema):
    profile: ProfessionalResponse | None


class Position(ApiSchema):
    lat: float = Field(ge=-90, le=90)
    lng: float = Field(ge=-180, le=180)


class DirectorySearch(ApiSchema):
    """With neither `place` nor `position`, the caller's region is listed."""

    kind: ProfessionalKind
    place: TrimmedText = Field("", max_length=MAX_AREA_LENGTH)
    position: Position | None = None
    radius_metres: int | None = Field(None, gt=0, le=MAX_RADIUS_METRES)
    cursor: str | None = Field(None, pattern=CURSOR_PATTERN)

    @model_validator(mode="after")
    def require_single_origin(self) -> Self:
        if self.place and self.position:
            raise ValueError("Search by a place or by your position, not both.")
        return self


class DirectoryEntry(ProfessionalResponse):
    distance_metres: int | None = None


class PlaceMatch(ApiSchema):
    """`label` is null when the text is unknown. `suggestions` are other places it may mean."""

    label: str | None
    suggestions: list[str]


class DirectoryPage(ApiSchema):
    items: list[DirectoryEntry]
    next_cursor: str | None
    place: PlaceMatch | None = None
