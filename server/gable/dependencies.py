from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from sqlalchemy.ext.asyncio import AsyncSession

from gable.context import AppContext


async def get_context(connection: HTTPConnection) -> AppContext:
    context: AppContext = connection.app.state.context
    return context


Context = Annotated[AppContext, Depends(get_context)]


async def get_session(context: Context) -> AsyncIterator[AsyncSession]:
    async with context.begin_transaction() as session:
        yield session


# scope="function" commits before the response is sent, so a failed commit is never a 200.
Session = Annotated[AsyncSession, Depends(get_session, scope="function")]


async def get_client_address(connection: HTTPConnection) -> str:
    """Uvicorn substitutes the forwarded address for peers listed in `FORWARDED_ALLOW_IPS`."""
    return connection.client.host if connection.client else ""


ClientAddress = Annotated[str, Depends(get_client_address)]
