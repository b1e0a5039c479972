"""Carries events between processes over one Redis pub/sub channel."""

import asyncio
import logging
from contextlib import AbstractContextManager
from uuid import UUID

from redis.asyncio import Redis
from redis.asyncio.retry import Retry
from redis.backoff import NoBackoff
from redis.exceptions import RedisError

from gable.events.broker import Event, InProcessEventBroker, Subscription

logger = logging.getLogger(__name__)

CHANNEL = "gable:events"
TIMEOUT_SECONDS = 1
RECONNECT_DELAY_SECONDS = 1
HEALTH_CHECK_INTERVAL_SECONDS = 10


class RedisEventBroker:
    def __init__(self, redis_url: str) -> None:
        self._redis = Redis.from_url(
            redis_url,
            socket_connect_timeout=TIMEOUT_SECONDS,
            socket_timeout=TIMEOUT_SECONDS,
            health_check_interval=HEALTH_CHECK_INTERVAL_SECONDS,
            # One immediate retry replaces a pooled connection that a Redis restart closed.
            retry=Retry(NoBackoff(), retries=1),
        )
        self._local_broker = InProcessEventBroker()
        self._listener: asyncio.Task[None] | None = None

    async def start(self) -> None:
        self._listener = asyncio.create_task(self._listen_forever())

    async def close(self) -> None:
        if self._listener is not None:
            self._listener.cancel()
            await asyncio.wait([self._listener])
        await self._local_broker.close()
        await self._redis.aclose()

    async def publish(self, event: Event) -> None:
        try:
            await self._redis.publish(CHANNEL, event.model_dump_json())
        except RedisError as error:
            logger.error("Dropped event type=%s: %r", event.type, error)

    def subscribe(self, user_id: UUID) -> AbstractContextManager[Subscription]:
        return self._local_broker.subscribe(user_id)

    async def _listen_forever(self) -> None:
        while True:
            try:
                await self._relay_events()
            except RedisError as error:
                logger.error("Subscription to channel=%s failed: %r", CHANNEL, error)
                await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _relay_events(self) -> None:
        async with self._redis.pubsub() as pubsub:
            await pubsub.subscribe(CHANNEL)
            while True:
                message = await pubsub.get_message(timeout=HEALTH_CHECK_INTERVAL_SECONDS)
                if message is None:
                    continue
                if message["type"] == "subscribe":
                    # Sockets that were open before this (re)subscription may have missed events.
                    self._local_broker.end_subscriptions()
                elif message["type"] == "message":
                    await self._local_broker.publish(Event.model_validate_json(message["data"]))
