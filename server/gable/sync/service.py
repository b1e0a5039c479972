from collections.abc import Mapping, Sequence
from dataclasses import replace
from datetime import timedelta
from typing import Any

from sqlalchemy import insert, select
from sqlalchemy.ext.asyncio import AsyncSession

from gable.clock import get_current_time
from gable.errors import ApiError
from gable.journeys.locking import LockedJourney, lock_journey
from gable.journeys.schemas import JourneySummary
from gable.sync.batch import EditBatch
from gable.sync.changes import find_unchanged_journey, list_changes, refresh_updated_properties
from gable.sync.cursors import format_cursor, parse_cursor
from gable.sync.edits import Edit, convert_to_epoch_ms, create_edit
from gable.sync.models import AppliedMutation
from gable.sync.schemas import Mutation, Rejection, SyncRequest, SyncResponse
from gable.users.models import User

MUTATION_ID_RETENTION = timedelta(days=90)


async def sync_journey(session: AsyncSession, *, user: User, request: SyncRequest) -> SyncResponse:
    # The commonest call: a phone hears the event of its own edit, and has nothing to fetch.
    if request.cursor and not request.mutations:
        journey = await find_unchanged_journey(session, user=user, cursor=request.cursor)
        if journey is not None:
            return SyncResponse(
                cursor=request.cursor,
                server_time=get_current_time(),
                is_snapshot=False,
                journey=journey,
                changes=[],
                rejections=[],
            )
    return await exchange_changes(session, user=user, request=request)


async def exchange_changes(
    session: AsyncSession, *, user: User, request: SyncRequest
) -> SyncResponse:
    locked = await lock_journey(session, user=user)
    cursor_revision = parse_cursor(request.cursor, locked.journey)
    rejections = await apply_mutations(session, request.mutations, user=user, journey=locked)
    await refresh_updated_properties(session, locked.journey)
    changes = await list_changes(
        session, user_id=user.id, journey=locked.journey, after_revision=cursor_revision or 0
    )
    return SyncResponse(
        cursor=format_cursor(locked.journey),
        server_time=get_current_time(),
        is_snapshot=cursor_revision is None,
        journey=JourneySummary.model_validate(locked),
        changes=changes,
        rejections=rejections,
    )


def create_rejection(mutation_id: str, error: ApiError) -> Rejection:
    return Rejection(mutation_id=mutation_id, **dict(error.to_schema()))


def parse_mutations(mutations: Sequence[Mutation]) -> tuple[dict[str, Edit], list[Rejection]]:
    edits, rejections = {}, []
    for mutation in mutations:
        edited_at_ms = convert_to_epoch_ms(mutation.edited_at)
        try:
            edits[mutation.id] = create_edit(
                mutation.entity, mutation.key, mutation.fields, edited_at_ms=edited_at_ms
            )
        except ApiError as error:
            rejections.append(create_rejection(mutation.id, error))
    return edits, rejections


async def apply_mutations(
    session: AsyncSession, mutations: Sequence[Mutation], *, user: User, journey: LockedJourney
) -> list[Rejection]:
    edits, rejections = parse_mutations(mutations)
    if not edits:
        return rejections
    user_mutation_ids = select(AppliedMutation.id).where(AppliedMutation.user_id == user.id)
    replayed_ids = set(
        await session.scalars(user_mutation_ids.where(AppliedMutation.id.in_(edits)))
    )
    batch = EditBatch(session, user=user, journey=journey)
    await batch.load(list(edits.values()))
    applied_ids = []
    for mutation_id, edit in edits.items():
        if mutation_id in replayed_ids:
            batch.resend(edit)
            continue
        try:
            batch.apply(edit)
            applied_ids.append(mutation_id)
        except ApiError as error:
            rejections.append(create_rejection(mutation_id, error))
    await batch.save()
    await record_applied_mutations(session, applied_ids, user=user)
    return rejections


async def record_applied_mutations(
    session: AsyncSession, mutation_ids: Sequence[str], *, user: User
) -> None:
    if mutation_ids:
        values = {"user_id": user.id, "expires_at": get_current_time() + MUTATION_ID_RETENTION}
        rows = [values | {"id": mutation_id} for mutation_id in mutation_ids]
        await session.execute(insert(AppliedMutation), rows)


async def write_edits(session: AsyncSession, *, user: User, edits: Sequence[Edit]) -> None:
    """Apply edits that originate on the server. A rejected one raises its `ApiError`."""
    batch = EditBatch(session, user=user, journey=await lock_journey(session, user=user))
    await batch.load(edits)
    for edit in edits:
        batch.apply(edit)
    await batch.save()


async def write_record(
    session: AsyncSession,
    *,
    user: User,
    entity: str,
    key: object,
    fields: Mapping[str, Any] | None = None,
    server_values: Mapping[str, Any] | None = None,
) -> None:
    """Edit a record as `user` would now, and notify the phones that receive it.

    `fields` are camelCase and validated. `server_values` are trusted values by column name, for
    the columns that a phone cannot write.
    """
    now_ms = convert_to_epoch_ms(get_current_time())
    edit = create_edit(entity, str(key), fields or {}, edited_at_ms=now_ms)
    edit = replace(edit, values={**edit.values, **(server_values or {})})
    await write_edits(session, user=user, edits=[edit])
