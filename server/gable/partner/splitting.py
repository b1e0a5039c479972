"""One owner's independent copy of a shared journey's records."""

import logging

from sqlalchemy.ext.asyncio import AsyncSession

from gable.files.service import copy_file
from gable.journeys.service import JOURNEY_PROFILE_COLUMNS
from gable.partner.merging import JourneyRecords
from gable.storage import FileStorage
from gable.sync.entities import JOURNEY, RATING, SINGLETON_KEY, Row, is_live
from gable.users.models import User

logger = logging.getLogger(__name__)


def copy_records_for_owner(records: JourneyRecords, owner: User) -> JourneyRecords:
    """The copy refers to no other user, and follows its owner's own region and buyer type."""
    copies: JourneyRecords = {}
    for entity, rows in records.items():
        authorship = {entity.author_column: owner.id} if entity.author_column else {}
        copies[entity] = {key: row | authorship for key, row in rows.items()}
    copies[RATING] = {key: row for key, row in copies[RATING].items() if row["user_id"] == owner.id}
    profile = {column: getattr(owner, column) for column in JOURNEY_PROFILE_COLUMNS}
    copies[JOURNEY][SINGLETON_KEY] |= profile
    return copies


async def copy_photo_file(session: AsyncSession, *, storage: FileStorage, photo: Row) -> None:
    """Point `photo` at a file of its own."""
    if not is_live(photo):
        photo["storage_path"] = None
        return
    try:
        photo["storage_path"] = await copy_file(
            session, storage=storage, storage_path=photo["storage_path"]
        )
    except FileNotFoundError:
        # A lost file must not keep two people linked.
        logger.error("Photo id=%s has no file at %s", photo["id"], photo["storage_path"])
