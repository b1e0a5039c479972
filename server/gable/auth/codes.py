"""One-time sign-in codes, sent by email."""

import logging
import secrets
from datetime import timedelta

from anyio import CapacityLimiter
from anyio.to_thread import run_sync
from passlib.context import CryptContext
from sqlalchemy.dialects.mysql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from gable.auth.models import SignInCode
from gable.auth.schemas import CODE_LENGTH
from gable.clock import get_current_time
from gable.errors import ApiError, ServiceUnavailableError
from gable.mail import MailDeliveryError, Mailer

logger = logging.getLogger(__name__)

CODE_LIFETIME_MINUTES = 10
MAX_FAILED_ATTEMPT_COUNT = 5

EMAIL_SUBJECT = "Your Gable sign-in code"
EMAIL_BODY = """\
Your Gable sign-in code is {code}.

It works once, for {minutes} minutes. If you didn't ask for it, you can ignore this email.
"""

code_hasher = CryptContext(
    schemes=["argon2"], argon2__memory_cost=19 * 1024, argon2__rounds=2, argon2__parallelism=1
)
# Each hash allocates 19 MiB, so the number that run at once bounds the process's memory.
hashing_limiter = CapacityLimiter(2)


class WrongCodeError(ApiError):
    code = "wrong_code"
    message = "That code isn't right. Check the email and try again."


class ExpiredCodeError(ApiError):
    code = "code_expired"
    message = "That code has expired. Ask for a new one."


class TooManyAttemptsError(ApiError):
    code = "too_many_attempts"
    message = "Too many wrong tries. Ask for a new code."


async def send_code(session: AsyncSession, *, mailer: Mailer, email: str) -> None:
    """The code is stored after it is sent, so a failed delivery leaves the previous one valid."""
    code = f"{secrets.randbelow(10**CODE_LENGTH):0{CODE_LENGTH}}"
    code_hash = await run_sync(code_hasher.hash, code, limiter=hashing_limiter)
    body = EMAIL_BODY.format(code=code, minutes=CODE_LIFETIME_MINUTES)
    try:
        await mailer.send(to=email, subject=EMAIL_SUBJECT, body=body)
    except MailDeliveryError as error:
        logger.error("Sign-in email was not delivered: %s", error)
        raise ServiceUnavailableError(
            "We couldn't send the email. Check the address, or try again in a moment.",
            code="email_not_sent",
        ) from error
    values = {
        "code_hash": code_hash,
        "failed_attempt_count": 0,
        "expires_at": get_current_time() + timedelta(minutes=CODE_LIFETIME_MINUTES),
    }
    await session.execute(
        insert(SignInCode).values(email=email, **values).on_duplicate_key_update(values)
    )


async def consume_code(session: AsyncSession, *, email: str, code: str) -> None:
    """The row lock serializes parallel guesses, so that each one is counted."""
    stored_code = await session.get(SignInCode, email, with_for_update=True)
    if stored_code is None or stored_code.expires_at <= get_current_time():
        raise ExpiredCodeError
    if stored_code.failed_attempt_count >= MAX_FAILED_ATTEMPT_COUNT:
        raise TooManyAttemptsError
    if not await run_sync(code_hasher.verify, code, stored_code.code_hash, limiter=hashing_limiter):
        stored_code.failed_attempt_count += 1
        # Raising rolls the request back, and the failed attempt must persist.
        await session.commit()
        raise WrongCodeError
    await session.delete(stored_code)
