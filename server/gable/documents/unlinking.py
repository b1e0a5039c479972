from collections.abc import Sequence

from sqlalchemy.ext.asyncio import AsyncSession

from gable.storage import FileStorage
from gable.users.models import User


async def copy_shared_documents(
    session: AsyncSession, *, storage: FileStorage, owners: Sequence[User]
) -> None:
    """Give each of the two locked `owners` a copy of the other's shared documents.

    Sharing is turned off on the originals and on the copies.
    """
