"""Linking and unlinking. Each replaces the journeys involved, so phones receive a snapshot."""

from collections.abc import Sequence

from sqlalchemy.ext.asyncio import AsyncSession

from gable.clock import get_current_time
from gable.documents.unlinking import copy_shared_documents
from gable.events.publishing import publish_event
from gable.files.service import release_files
from gable.journeys.locking import LockedJourney, get_locked_journey, lock_journey, lock_users
from gable.journeys.models import Journey
from gable.partner import errors
from gable.partner.codes import cancel_codes, load_code
from gable.partner.merging import JourneyRecords, merge_journeys
from gable.partner.models import LinkCode
from gable.partner.splitting import copy_photo_file, copy_records_for_owner
from gable.storage import FileStorage
from gable.sync.entities import PHOTO, SHARED_ENTITIES
from gable.sync.events import JOURNEY_UPDATED_EVENT
from gable.sync.rows import insert_rows, load_rows, select_rows
from gable.users.models import User


async def link_partners(
    session: AsyncSession, *, storage: FileStorage, user: User, code: str
) -> None:
    code_owner_id = (await load_code(session, code)).user_id
    if code_owner_id == user.id:
        raise errors.OwnCodeError
    locked_users = await lock_users(session, user_ids=[user.id, code_owner_id])
    # Another request may have used the code while this one waited for the locks.
    link_code = await load_code(session, code)
    code_owner = await session.get_one(User, code_owner_id)
    first = await get_locked_journey(session, user=code_owner, locked_users=locked_users)
    second = await get_locked_journey(session, user=user, locked_users=locked_users)
    check_link_allowed(link_code, code_journey=first, own_journey=second)
    link_code.is_used = True

    first_records = await load_records(session, first)
    second_records = await load_records(session, second)
    records = merge_journeys(first_records, second_records)
    await move_to_new_journey(session, [code_owner, user], records, previous=[first, second])
    await session.delete(first.journey)
    await session.delete(second.journey)
    await session.flush()
    previous_paths = get_photo_paths(first_records) | get_photo_paths(second_records)
    duplicate_paths = previous_paths - get_photo_paths(records)
    await release_files(session, storage=storage, storage_paths=duplicate_paths)


async def unlink_partners(session: AsyncSession, *, storage: FileStorage, user: User) -> None:
    """Leave each owner an independent copy. Does nothing for a buyer with no partner."""
    shared = await lock_journey(session, user=user)
    if len(shared.owners) == 1:
        return
    records = await load_records(session, shared)
    for owner in shared.owners:
        owner_records = copy_records_for_owner(records, owner)
        # The partner keeps the original files.
        if owner is user:
            for photo in owner_records[PHOTO].values():
                await copy_photo_file(session, storage=storage, photo=photo)
        await move_to_new_journey(session, [owner], owner_records, previous=[shared])
    await copy_shared_documents(session, storage=storage, owners=shared.owners)
    await session.delete(shared.journey)
    await session.flush()


def check_link_allowed(
    link_code: LinkCode, *, code_journey: LockedJourney, own_journey: LockedJourney
) -> None:
    if len(own_journey.owners) > 1:
        raise errors.AlreadyLinkedError
    if link_code.is_used:
        raise errors.UsedCodeError
    if len(code_journey.owners) > 1:
        raise errors.JourneyFullError
    if link_code.expires_at <= get_current_time():
        raise errors.ExpiredCodeError


def get_photo_paths(records: JourneyRecords) -> set[str]:
    return {photo["storage_path"] for photo in records[PHOTO].values() if photo["storage_path"]}


async def load_records(session: AsyncSession, journey: LockedJourney) -> JourneyRecords:
    return {
        entity: await load_rows(session, entity, select_rows(entity, journey.id))
        for entity in SHARED_ENTITIES
    }


async def move_to_new_journey(
    session: AsyncSession,
    owners: Sequence[User],
    records: JourneyRecords,
    *,
    previous: Sequence[LockedJourney],
) -> None:
    # Private records keep the revisions of the previous journeys, so this one continues past them.
    journey = Journey(revision=max(locked.journey.revision for locked in previous) + 1)
    session.add(journey)
    await session.flush()
    for entity, rows in records.items():
        await insert_rows(
            session, entity, rows.values(), owner_id=journey.id, revision=journey.revision
        )
    for owner in owners:
        owner.journey_id = journey.id
    await session.flush()
    owner_ids = [owner.id for owner in owners]
    await cancel_codes(session, user_ids=owner_ids)
    publish_event(session, user_ids=owner_ids, event_type=JOURNEY_UPDATED_EVENT)
