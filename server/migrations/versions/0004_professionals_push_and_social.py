"""Professional profiles, notifications and social identities."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.create_table(
        "used_nonces",
        sa.Column("nonce_hash", sa.String(length=64, collation="utf8mb4_bin"), nullable=False),
        sa.Column("expires_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.PrimaryKeyConstraint("nonce_hash"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_index(op.f("ix_used_nonces_expires_at"), "used_nonces", ["expires_at"], unique=False)
    op.create_table(
        "muted_notification_kinds",
        sa.Column("user_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("kind", sa.String(length=16), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_muted_notification_kinds_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_id", "kind"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_table(
        "professional_profiles",
        sa.Column("user_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("kind", sa.String(length=16), nullable=False),
        sa.Column("firm", sa.String(length=80), nullable=False),
        sa.Column("area", sa.String(length=120), nullable=False),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lng", sa.Double(), nullable=True),
        sa.Column("bio", sa.Text(), nullable=False),
        sa.Column("fee_note", sa.String(length=120), nullable=False),
        sa.Column("regulator_number", sa.String(length=40), nullable=False),
        sa.Column("is_complete", sa.Boolean(), nullable=False),
        sa.Column("verified", sa.Boolean(), nullable=False),
        sa.Column(
            "listing_rank", sa.Integer(), sa.Computed("1 - verified", persisted=True), nullable=True
        ),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_professional_profiles_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_index(
        "ix_professional_profiles_position",
        "professional_profiles",
        ["kind", "is_complete", "lat", "lng"],
        unique=False,
    )
    op.create_index(
        "ix_professional_profiles_rank",
        "professional_profiles",
        ["kind", "is_complete", "listing_rank"],
        unique=False,
    )
    op.create_table(
        "social_identities",
        sa.Column("provider", sa.String(length=16), nullable=False),
        sa.Column("subject", sa.String(length=255, collation="utf8mb4_bin"), nullable=False),
        sa.Column("user_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_social_identities_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("provider", "subject"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_index(
        op.f("ix_social_identities_user_id"), "social_identities", ["user_id"], unique=False
    )
    op.create_table(
        "push_installations",
        sa.Column("token", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("user_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("auth_session_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.ForeignKeyConstraint(
            ["auth_session_id"],
            ["auth_sessions.id"],
            name=op.f("fk_push_installations_auth_session_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_push_installations_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("token"),
        sa.UniqueConstraint("auth_session_id", name=op.f("uq_push_installations_auth_session_id")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_index(
        op.f("ix_push_installations_user_id"), "push_installations", ["user_id"], unique=False
    )
    op.create_table(
        "pending_notifications",
        sa.Column("id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("installation_token", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("kind", sa.String(length=16), nullable=False),
        sa.Column("title", sa.String(length=150), nullable=False),
        sa.Column("body", sa.String(length=250), nullable=False),
        sa.Column("route", sa.String(length=200), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["installation_token"],
            ["push_installations.token"],
            name=op.f("fk_pending_notifications_installation_token"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", "installation_token"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_index(
        op.f("ix_pending_notifications_created_at"),
        "pending_notifications",
        ["created_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_pending_notifications_installation_token"),
        "pending_notifications",
        ["installation_token"],
        unique=False,
    )
