from datetime import timedelta

from fastapi import APIRouter, status

from gable.auth.dependencies import CurrentBuyer
from gable.dependencies import ClientAddress, Context, Session
from gable.partner.codes import get_or_create_code
from gable.partner.schemas import LinkCodeResponse, LinkRequest
from gable.partner.service import link_partners, unlink_partners
from gable.rate_limits.service import RateLimit, create_address_limit, enforce_rate_limit

LINK_ATTEMPT_LIMIT = RateLimit(
    name="link_attempts_per_user",
    max_attempt_count=10,
    window=timedelta(hours=1),
    message="Too many tries. Try again in an hour.",
)

router = APIRouter(prefix="/partner", tags=["partner"])


@router.post("/code")
async def create_link_code(user: CurrentBuyer, session: Session) -> LinkCodeResponse:
    return LinkCodeResponse.model_validate(await get_or_create_code(session, user=user))


@router.post("/link", status_code=status.HTTP_204_NO_CONTENT)
async def link_partner(
    body: LinkRequest,
    user: CurrentBuyer,
    client_address: ClientAddress,
    context: Context,
    session: Session,
) -> None:
    await enforce_rate_limit(session, limit=LINK_ATTEMPT_LIMIT, subject=user.id)
    address_limit = create_address_limit("link_attempts", context.settings)
    await enforce_rate_limit(session, limit=address_limit, subject=client_address)
    await link_partners(session, storage=context.storage, user=user, code=body.code)


@router.delete("/link", status_code=status.HTTP_204_NO_CONTENT)
async def unlink_partner(user: CurrentBuyer, context: Context, session: Session) -> None:
    await unlink_partners(session, storage=context.storage, user=user)
