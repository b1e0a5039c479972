from datetime import timedelta

from fastapi import APIRouter, status

from gable.auth.codes import consume_code, send_code
from gable.auth.dependencies import CurrentAuthSession
from gable.auth.schemas import CodeRequest, CodeVerification, SignInResponse
from gable.auth.sessions import revoke_session, start_session
from gable.dependencies import ClientAddress, Context, Session
from gable.rate_limits.service import RateLimit, create_address_limit, enforce_rate_limit
from gable.users.service import get_or_create_user

CODE_REQUEST_LIMITS = (
    RateLimit(
        name="hourly_codes_per_email",
        max_attempt_count=10,
        window=timedelta(hours=1),
        message="We've sent this address 10 codes in the last hour. Try again later.",
    ),
    RateLimit(
        name="daily_codes_per_email",
        max_attempt_count=30,
        window=timedelta(days=1),
        message="We've sent this address 30 codes in the last day. Try again tomorrow.",
    ),
)

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/email/request", status_code=status.HTTP_204_NO_CONTENT)
async def request_sign_in_code(
    body: CodeRequest, client_address: ClientAddress, context: Context, session: Session
) -> None:
    address_limit = create_address_limit("codes", context.settings)
    await enforce_rate_limit(session, limit=address_limit, subject=client_address)
    for limit in CODE_REQUEST_LIMITS:
        await enforce_rate_limit(session, limit=limit, subject=body.email)
    await send_code(session, mailer=context.mailer, email=body.email)


@router.post("/email/verify")
async def verify_sign_in_code(
    body: CodeVerification, context: Context, session: Session
) -> SignInResponse:
    await consume_code(session, email=body.email, code=body.code)
    user = await get_or_create_user(session, email=body.email)
    return await start_session(session, settings=context.settings, user=user)


@router.post("/sign-out", status_code=status.HTTP_204_NO_CONTENT)
async def sign_out(auth_session: CurrentAuthSession, session: Session) -> None:
    await revoke_session(session, auth_session=auth_session)
