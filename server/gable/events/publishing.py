from collections.abc import Iterable
from functools import partial
from typing import Any
from uuid import UUID

from pydantic import BaseModel
from pydantic_core import to_jsonable_python
from sqlalchemy.ext.asyncio import AsyncSession

from gable.events.broker import Event, EventBroker
from gable.transactions import run_after_commit

EVENT_BROKER = "event_broker"


def publish_event(
    session: AsyncSession,
    *,
    user_ids: Iterable[UUID],
    event_type: str,
    data: BaseModel | dict[str, Any] | None = None,
) -> None:
    """Send `{type, data}` to every open socket of `user_ids`, once `session` has committed."""
    broker: EventBroker = session.info[EVENT_BROKER]
    event = Event(
        user_ids=list(set(user_ids)), type=event_type, data=to_jsonable_python(data or {})
    )
    run_after_commit(session, partial(broker.publish, event))
