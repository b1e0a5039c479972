import re
from typing import Annotated

from pydantic import AfterValidator, Field

from gable.partner.models import LINK_CODE_LENGTH
from gable.schemas import ApiSchema, Timestamp


def normalize_code(text: str) -> str:
    code = re.sub(r"[\s-]", "", text).upper()
    if len(code) != LINK_CODE_LENGTH:
        raise ValueError(f"Enter the {LINK_CODE_LENGTH} characters of your partner's code.")
    return code


class LinkRequest(ApiSchema):
    code: Annotated[str, Field(max_length=32), AfterValidator(normalize_code)]


class LinkCodeResponse(ApiSchema):
    code: str
    expires_at: Timestamp
