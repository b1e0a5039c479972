"""Delivers events to open sockets. An event may be lost: clients catch up when they reconnect."""

import asyncio
from collections import defaultdict
from collections.abc import Iterator
from contextlib import AbstractContextManager, contextmanager
from typing import Any, Protocol
from uuid import UUID

from pydantic import BaseModel

MAX_QUEUED_EVENT_COUNT = 1000


class Event(BaseModel):
    user_ids: list[UUID]
    type: str
    data: dict[str, Any]


class Subscription:
    """The events of one socket. It ends when events were dropped, to force a catch-up."""

    def __init__(self) -> None:
        self._queue: asyncio.Queue[Event | None] = asyncio.Queue()

    def put_event(self, event: Event) -> None:
        if self._queue.qsize() < MAX_QUEUED_EVENT_COUNT:
            self._queue.put_nowait(event)
        elif self._queue.qsize() == MAX_QUEUED_EVENT_COUNT:
            self.end()

    def end(self) -> None:
        self._queue.put_nowait(None)

    async def get_event(self) -> Event | None:
        """Return None once the subscription has ended."""
        return await self._queue.get()


class EventBroker(Protocol):
    async def start(self) -> None:
        """Begin receiving events. A process that only publishes need not call this."""

    async def close(self) -> None: ...

    async def publish(self, event: Event) -> None: ...

    def subscribe(self, user_id: UUID) -> AbstractContextManager[Subscription]: ...


class InProcessEventBroker:
    def __init__(self) -> None:
        self._subscriptions: defaultdict[UUID, set[Subscription]] = defaultdict(set)

    async def start(self) -> None:
        """Delivery is a direct call, so there is nothing to connect."""

    async def close(self) -> None:
        self.end_subscriptions()

    async def publish(self, event: Event) -> None:
        for user_id in event.user_ids:
            for subscription in self._subscriptions.get(user_id, ()):
                subscription.put_event(event)

    @contextmanager
    def subscribe(self, user_id: UUID) -> Iterator[Subscription]:
        subscription = Subscription()
        self._subscriptions[user_id].add(subscription)
        try:
            yield subscription
        finally:
            self._subscriptions[user_id].remove(subscription)
            if not self._subscriptions[user_id]:
                del self._subscriptions[user_id]

    def end_subscriptions(self) -> None:
        for subscriptions in self._subscriptions.values():
            for subscription in subscriptions:
                subscription.end()
