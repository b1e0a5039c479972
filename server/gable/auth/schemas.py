import re
from typing import Annotated

from pydantic import AfterValidator, Field

from gable.schemas import ApiSchema
from gable.users.schemas import Email, UserResponse

CODE_LENGTH = 6


def normalize_code(code: str) -> str:
    digits = re.sub(r"[\s-]", "", code)
    if not re.fullmatch(f"[0-9]{{{CODE_LENGTH}}}", digits):
        raise ValueError(f"Enter the {CODE_LENGTH} digits from the email.")
    return digits


class CodeRequest(ApiSchema):
    email: Email


class CodeVerification(ApiSchema):
    email: Email
    code: Annotated[str, Field(max_length=32), AfterValidator(normalize_code)]


class SignInResponse(ApiSchema):
    token: str
    user: UserResponse
