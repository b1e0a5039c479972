from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, status

from gable.auth.dependencies import CurrentBuyer, CurrentUser
from gable.dependencies import Session
from gable.threads import listing, messages, service
from gable.threads.schemas import MessagePage, MessageQuery, ThreadInput, ThreadList, ThreadResponse

router = APIRouter(tags=["threads"])


@router.get("/threads")
async def list_threads(user: CurrentUser, session: Session) -> ThreadList:
    return ThreadList(items=await listing.list_threads(session, user=user))


@router.post("/threads")
async def start_thread(body: ThreadInput, buyer: CurrentBuyer, session: Session) -> ThreadResponse:
    """Return the caller's one thread with a professional, creating it if there is none."""
    thread = await service.get_or_create_thread(
        session, buyer=buyer, professional_id=body.professional_id
    )
    return await listing.describe_thread(session, user=buyer, thread_id=thread.id)


@router.get("/threads/{thread_id}")
async def get_thread(thread_id: UUID, user: CurrentUser, session: Session) -> ThreadResponse:
    return await listing.describe_thread(session, user=user, thread_id=thread_id)


@router.get("/threads/{thread_id}/messages")
async def list_messages(
    thread_id: UUID, query: Annotated[MessageQuery, Query()], user: CurrentUser, session: Session
) -> MessagePage:
    return await messages.list_messages(session, user=user, thread_id=thread_id, query=query)


@router.put("/threads/{thread_id}/block", status_code=status.HTTP_204_NO_CONTENT)
async def block_thread(thread_id: UUID, user: CurrentUser, session: Session) -> None:
    await service.set_thread_blocked(session, user=user, thread_id=thread_id, has_blocked=True)


@router.delete("/threads/{thread_id}/block", status_code=status.HTTP_204_NO_CONTENT)
async def unblock_thread(thread_id: UUID, user: CurrentUser, session: Session) -> None:
    await service.set_thread_blocked(session, user=user, thread_id=thread_id, has_blocked=False)
