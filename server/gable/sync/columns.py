"""The columns that every synced table has."""

from typing import Any
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column


class SyncedColumns:
    """Write these rows through `gable.sync` only: it maintains both columns."""

    # The journey's revision when the row last changed.
    revision: Mapped[int] = mapped_column(BigInteger)
    # Column name to the time of its winning edit, in epoch milliseconds.
    edit_times: Mapped[dict[str, Any]]


class JourneyOwnedColumns(SyncedColumns):
    journey_id: Mapped[UUID] = mapped_column(
        ForeignKey("journeys.id", ondelete="CASCADE"), primary_key=True, sort_order=-1
    )


class UserOwnedColumns(SyncedColumns):
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, sort_order=-1
    )
