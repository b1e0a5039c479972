from typing import cast

from fastapi import APIRouter

from dev.logins import LOGINS, TEST_EMAIL_SUFFIX
from dev.mail import FakeMailer, SentEmail
from gable.auth.schemas import CodeRequest, SignInResponse
from gable.auth.sessions import start_session
from gable.dependencies import Context, Session
from gable.errors import ForbiddenError
from gable.schemas import ApiSchema
from gable.users.service import get_or_create_user

router = APIRouter()


class LoginResponse(ApiSchema):
    email: str
    label: str


@router.get("/emails")
async def list_emails(context: Context, to: str | None = None) -> list[SentEmail]:
    emails = cast(FakeMailer, context.mailer).sent
    return [email for email in emails if to is None or email.to == to.strip().lower()]


@router.get("/logins")
async def list_logins() -> list[LoginResponse]:
    return [LoginResponse.model_validate(login) for login in LOGINS]


@router.post("/sign-in")
async def sign_in(body: CodeRequest, context: Context, session: Session) -> SignInResponse:
    if not body.email.endswith(TEST_EMAIL_SUFFIX):
        raise ForbiddenError(f"A test login's address ends in {TEST_EMAIL_SUFFIX}.")
    user = await get_or_create_user(session, email=body.email)
    return await start_session(session, settings=context.settings, user=user)
