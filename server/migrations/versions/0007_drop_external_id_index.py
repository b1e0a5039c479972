"""Drops a redundant index: the primary key of a listing is derived from its external id."""

from alembic import op

revision = "0007"
down_revision = "0006"


def upgrade() -> None:
    op.drop_constraint("uq_properties_external_id", "properties", type_="unique")
