from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession


async def clear_verification(session: AsyncSession, *, user_id: UUID) -> None:
    """`PUT /me` calls this when a professional's name changes; a profile may not exist yet."""
