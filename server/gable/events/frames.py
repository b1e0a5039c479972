"""The contract of a handler for frames that the client sends."""

from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from typing import Any

from pydantic import BaseModel
from sqlalchemy.ext.asyncio import AsyncSession

from gable.context import AppContext
from gable.users.models import User


class Frame(BaseModel):
    type: str
    data: dict[str, Any] | None = None


@dataclass(frozen=True)
class FrameRequest:
    """Each frame has its own transaction, which commits when the handler returns."""

    context: AppContext
    session: AsyncSession
    user: User
    data: dict[str, Any]


# A returned frame goes to the sending socket only. A raised `ApiError` or `ValidationError`
# becomes an `error` frame.
FrameHandler = Callable[[FrameRequest], Awaitable[Frame | None]]
