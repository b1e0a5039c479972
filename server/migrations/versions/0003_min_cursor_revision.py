"""The oldest sync cursor that a journey accepts."""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.add_column(
        "journeys",
        sa.Column("min_cursor_revision", sa.BigInteger(), server_default="0", nullable=False),
    )
