"""The listings feed and alerts."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "area_aliases",
        sa.Column("alias_key", sa.String(length=202, collation="utf8mb4_bin"), nullable=False),
        sa.Column("currency", sa.String(length=3, collation="utf8mb4_bin"), nullable=False),
        sa.Column("town_key", sa.String(length=100, collation="utf8mb4_bin"), nullable=False),
        sa.Column("label", sa.String(length=202), nullable=False),
        sa.Column("is_suggested", sa.Boolean(), nullable=False),
        sa.Column("region", sa.String(length=32), nullable=False),
        sa.Column("listing_count", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("alias_key", "currency", "town_key"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_table(
        "feed_state",
        sa.Column("id", sa.Integer(), autoincrement=False, nullable=False),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_table(
        "properties",
        sa.Column("id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("source", sa.String(length=8), nullable=False),
        sa.Column("external_id", sa.String(length=100, collation="utf8mb4_bin"), nullable=True),
        sa.Column("address", sa.String(length=200), nullable=False),
        sa.Column("price", sa.Numeric(precision=12, scale=2), nullable=False),
        sa.Column("region", sa.String(length=32), nullable=False),
        sa.Column("photo_urls", sa.JSON(none_as_null=True), nullable=True),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lng", sa.Double(), nullable=True),
        sa.Column("listed_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column(
            "updated_at",
            mysql.DATETIME(fsp=6),
            server_default=sa.text("CURRENT_TIMESTAMP(6) ON UPDATE CURRENT_TIMESTAMP(6)"),
            nullable=False,
        ),
        sa.Column("is_listed", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.Column("town", sa.String(length=100), nullable=True),
        sa.Column("agent_name", sa.String(length=100), nullable=True),
        sa.Column("currency", sa.String(length=3, collation="utf8mb4_bin"), nullable=True),
        sa.Column("area_key", sa.String(length=100, collation="utf8mb4_bin"), nullable=True),
        sa.Column("town_key", sa.String(length=100, collation="utf8mb4_bin"), nullable=True),
        sa.Column("feature_mask", sa.Integer(), nullable=True),
        sa.Column("content_hash", sa.String(length=32), nullable=True),
        sa.Column("feed_revision", sa.Integer(), nullable=True),
        sa.Column("area", sa.String(length=100), nullable=True),
        sa.Column("bedrooms", sa.SmallInteger(), nullable=True),
        sa.Column("bathrooms", sa.SmallInteger(), nullable=True),
        sa.Column("type", sa.String(length=16, collation="utf8mb4_bin"), nullable=True),
        sa.Column("floor_area_sqm", sa.Numeric(precision=8, scale=2), nullable=True),
        sa.Column("tenure", sa.String(length=24), nullable=True),
        sa.Column("lease_years", sa.SmallInteger(), nullable=True),
        sa.Column("service_charge", sa.Numeric(precision=12, scale=2), nullable=True),
        sa.Column("ground_rent", sa.Numeric(precision=12, scale=2), nullable=True),
        sa.Column("council_tax", sa.Numeric(precision=12, scale=2), nullable=True),
        sa.Column("energy_rating", sa.String(length=2, collation="utf8mb4_bin"), nullable=True),
        sa.Column("is_new_build", sa.Boolean(), nullable=True),
        sa.Column("features", sa.JSON(none_as_null=True), nullable=True),
        sa.Column("listing_url", sa.String(length=2000), nullable=True),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("external_id", name=op.f("uq_properties_external_id")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_index(
        "ix_feed_date",
        "properties",
        [
            "is_listed",
            "currency",
            "listed_at",
            "id",
            "price",
            "area_key",
            "bedrooms",
            "type",
            "feature_mask",
            "is_new_build",
            "energy_rating",
        ],
        unique=False,
    )
    op.create_index(
        "ix_feed_price",
        "properties",
        ["is_listed", "currency", "price", "id", "area_key", "bedrooms", "type"],
        unique=False,
    )
    op.create_index(
        "ix_feed_town_date",
        "properties",
        [
            "is_listed",
            "currency",
            "town_key",
            "listed_at",
            "id",
            "price",
            "area_key",
            "bedrooms",
            "type",
            "feature_mask",
            "is_new_build",
            "energy_rating",
        ],
        unique=False,
    )
    op.create_index(
        "ix_feed_town_price",
        "properties",
        ["is_listed", "currency", "town_key", "price", "id", "area_key", "bedrooms", "type"],
        unique=False,
    )
    op.create_index(
        "ix_feed_town_revision", "properties", ["town_key", "feed_revision"], unique=False
    )
    op.create_table(
        "alert_matches",
        sa.Column("user_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("property_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("matched_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("is_seen", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.Column("notify_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.ForeignKeyConstraint(
            ["property_id"],
            ["properties.id"],
            name=op.f("fk_alert_matches_property_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_alert_matches_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "property_id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_index(
        op.f("ix_alert_matches_notify_at"), "alert_matches", ["notify_at"], unique=False
    )
    op.create_index(
        op.f("ix_alert_matches_property_id"), "alert_matches", ["property_id"], unique=False
    )
    op.create_table(
        "alerts",
        sa.Column("id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("user_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("area", sa.String(length=202), nullable=False),
        sa.Column("area_key", sa.String(length=202, collation="utf8mb4_bin"), nullable=False),
        sa.Column("currency", sa.String(length=3, collation="utf8mb4_bin"), nullable=False),
        sa.Column("min_price", sa.Numeric(precision=12, scale=2), nullable=True),
        sa.Column("max_price", sa.Numeric(precision=12, scale=2), nullable=True),
        sa.Column("min_beds", sa.SmallInteger(), nullable=True),
        sa.Column("type", sa.String(length=16, collation="utf8mb4_bin"), nullable=True),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("last_run_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("last_feed_revision", sa.Integer(), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_alerts_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_index(
        op.f("ix_alerts_active_last_run_at"), "alerts", ["active", "last_run_at"], unique=False
    )
    op.create_index(op.f("ix_alerts_user_id"), "alerts", ["user_id"], unique=False)
