"""Collects a user's records. Columns are listed by name, so a new one is never exported unseen."""

from collections import defaultdict
from typing import Any

from pydantic.alias_generators import to_camel
from sqlalchemy import Select, case, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from gable.account.archive import Export, Record
from gable.alerts.models import Alert, AlertMatch
from gable.ask.models import AskLog
from gable.database import Base
from gable.documents.models import Document
from gable.homes.models import Photo
from gable.journeys.locking import lock_journey
from gable.professionals.models import ProfessionalProfile
from gable.properties.models import Property
from gable.push.models import MutedNotificationKind
from gable.social.models import SocialIdentity
from gable.sync.changes import list_changes
from gable.threads.models import Message, Thread
from gable.users.models import User
from gable.users.schemas import UserResponse

# Tables whose rows belong to one user through `user_id`, and their exported columns.
PRIVATE_TABLES: dict[str, tuple[type[Base], str]] = {
    "alerts": (Alert, "area currency min_price max_price min_beds type active created_at"),
    "questions": (AskLog, "stage_index question answer created_at"),
    "professionalProfile": (
        ProfessionalProfile,
        "kind firm area lat lng bio fee_note regulator_number verified",
    ),
    "mutedNotifications": (MutedNotificationKind, "kind"),
    "signInProviders": (SocialIdentity, "provider subject"),
}


async def build_export(session: AsyncSession, *, user: User) -> Export:
    export = Export()
    if user.journey_id is not None:
        await add_journey(export, session, user=user)
    export.json_values["account.json"] = UserResponse.model_validate(user)
    await add_private_tables(export, session, user=user)
    await add_documents(export, session, user=user)
    await add_messages(export, session, user=user)
    return export


async def load_records(session: AsyncSession, statement: Select[*tuple[Any, ...]]) -> list[Record]:
    rows = (await session.execute(statement)).mappings()
    return [{to_camel(name): value for name, value in row.items()} for row in rows]


async def add_journey(export: Export, session: AsyncSession, *, user: User) -> None:
    """The records that `/sync` gives this user, which exclude their partner's private ones."""
    locked = await lock_journey(session, user=user)
    changes = await list_changes(session, user_id=user.id, journey=locked.journey, after_revision=0)
    records_by_entity = defaultdict(list)
    for change in changes:
        record = change.model_dump(mode="json", exclude_none=True)
        records_by_entity[record["entity"]].append({"key": change.key, **record["fields"]})
    for entity_name, records in records_by_entity.items():
        export.add_records(entity_name, records)

    photos = await session.scalars(select(Photo).where(Photo.journey_id == locked.id))
    for photo in photos:
        if photo.storage_path and not photo.is_deleted:
            export.storage_paths[f"photos/{photo.id}.jpg"] = photo.storage_path


async def add_private_tables(export: Export, session: AsyncSession, *, user: User) -> None:
    statements = {
        name: select(*(getattr(model, column) for column in columns.split())).filter_by(
            user_id=user.id
        )
        for name, (model, columns) in PRIVATE_TABLES.items()
    }
    statements["alertMatches"] = (
        select(AlertMatch.property_id, Property.address, Property.price, AlertMatch.matched_at)
        .join(Property)
        .where(AlertMatch.user_id == user.id)
    )
    for name, statement in statements.items():
        export.add_records(name, await load_records(session, statement))


async def add_documents(export: Export, session: AsyncSession, *, user: User) -> None:
    """A professional owns no document, so theirs are the ones that they sent."""
    records = await load_records(
        session,
        select(
            Document.id,
            Document.name,
            Document.stage_index,
            Document.mime_type,
            Document.size_bytes,
            Document.created_at,
            Document.storage_path,
        ).where(or_(Document.owner_id == user.id, Document.uploaded_by == user.id)),
    )
    for record in records:
        # Names are not unique, and contain no path separator.
        record["file"] = f"documents/{record['id']} {record['name']}"
        export.storage_paths[record["file"]] = record.pop("storagePath")
    export.add_records("documents", records)


async def add_messages(export: Export, session: AsyncSession, *, user: User) -> None:
    """Both sides of each conversation. The other user appears by display name only."""
    other_user_id = case(
        (Thread.buyer_id == user.id, Thread.professional_id), else_=Thread.buyer_id
    )
    messages = await load_records(
        session,
        select(
            Message.thread_id,
            User.display_name.label("conversation_with"),
            (Message.sender_id == user.id).label("is_sent_by_you"),
            Message.text,
            Message.document_id,
            Message.created_at,
        )
        .join(Thread, Thread.id == Message.thread_id)
        .outerjoin(User, User.id == other_user_id)
        .where(or_(Thread.buyer_id == user.id, Thread.professional_id == user.id))
        .order_by(Message.thread_id, Message.sequence),
    )
    export.add_records("messages", messages)
