from fastapi import APIRouter, status

from gable.auth.dependencies import CurrentBuyer
from gable.dependencies import Session
from gable.partner.codes import cancel_codes

router = APIRouter()


@router.post("/partner/expire-codes", status_code=status.HTTP_204_NO_CONTENT)
async def expire_link_codes(user: CurrentBuyer, session: Session) -> None:
    """Lets an end-to-end test reach an expired code without waiting 24 hours."""
    await cancel_codes(session, user_ids=[user.id])
