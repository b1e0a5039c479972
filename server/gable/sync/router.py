from fastapi import APIRouter

from gable.auth.dependencies import CurrentBuyer
from gable.dependencies import Session
from gable.sync.schemas import SyncRequest, SyncResponse
from gable.sync.service import sync_journey

router = APIRouter(tags=["sync"])


@router.post("/sync", response_model_exclude_none=True)
async def sync_records(request: SyncRequest, user: CurrentBuyer, session: Session) -> SyncResponse:
    """Apply the phone's queued edits, and return every record that changed after `cursor`."""
    return await sync_journey(session, user=user, request=request)
