"""The records that phones sync."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.create_table(
        "journey_properties",
        sa.Column("journey_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("property_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("property_updated_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("edit_times", sa.JSON(none_as_null=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["journey_id"],
            ["journeys.id"],
            name=op.f("fk_journey_properties_journey_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["property_id"], ["properties.id"], name=op.f("fk_journey_properties_property_id")
        ),
        sa.PrimaryKeyConstraint("journey_id", "property_id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_index(
        op.f("ix_journey_properties_property_id"),
        "journey_properties",
        ["property_id"],
        unique=False,
    )
    op.create_table(
        "journey_states",
        sa.Column("journey_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("current_stage", sa.SmallInteger(), nullable=True),
        sa.Column("is_cash_purchase", sa.Boolean(), nullable=True),
        sa.Column("is_selling", sa.Boolean(), nullable=True),
        sa.Column("region", sa.String(length=32), nullable=True),
        sa.Column("buyer_type", sa.String(length=16), nullable=True),
        sa.Column("first_purchase", sa.Boolean(), nullable=True),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("edit_times", sa.JSON(none_as_null=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["journey_id"],
            ["journeys.id"],
            name=op.f("fk_journey_states_journey_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("journey_id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_table(
        "stages",
        sa.Column("journey_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("stage_index", sa.SmallInteger(), nullable=False),
        sa.Column("status", sa.String(length=16), nullable=True),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("edit_times", sa.JSON(none_as_null=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["journey_id"], ["journeys.id"], name=op.f("fk_stages_journey_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("journey_id", "stage_index"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_table(
        "applied_mutations",
        sa.Column("user_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("id", sa.String(length=64, collation="utf8mb4_bin"), nullable=False),
        sa.Column("expires_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_applied_mutations_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_index(
        op.f("ix_applied_mutations_expires_at"), "applied_mutations", ["expires_at"], unique=False
    )
    op.create_table(
        "budget_scenarios",
        sa.Column("user_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("name", sa.String(length=80), nullable=False),
        sa.Column("tool", sa.String(length=8), nullable=True),
        sa.Column("result", sa.JSON(none_as_null=True), nullable=True),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("is_deleted", sa.Boolean(), nullable=True),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("edit_times", sa.JSON(none_as_null=True), nullable=False),
        sa.Column("price", sa.Numeric(precision=12, scale=2), nullable=True),
        sa.Column("deposit_pct", sa.Numeric(precision=13, scale=10), nullable=True),
        sa.Column("region", sa.String(length=32), nullable=True),
        sa.Column("is_first_time_buyer", sa.Boolean(), nullable=True),
        sa.Column("is_additional_property", sa.Boolean(), nullable=True),
        sa.Column("is_non_resident", sa.Boolean(), nullable=True),
        sa.Column("is_new_build", sa.Boolean(), nullable=True),
        sa.Column("legal_fee", sa.Numeric(precision=12, scale=2), nullable=True),
        sa.Column("survey_fee", sa.Numeric(precision=12, scale=2), nullable=True),
        sa.Column("moving_cost", sa.Numeric(precision=12, scale=2), nullable=True),
        sa.Column("other_costs", sa.Numeric(precision=12, scale=2), nullable=True),
        sa.Column("savings", sa.Numeric(precision=12, scale=2), nullable=True),
        sa.Column("income", sa.Numeric(precision=12, scale=2), nullable=True),
        sa.Column("partner_income", sa.Numeric(precision=12, scale=2), nullable=True),
        sa.Column("monthly_commitments", sa.Numeric(precision=12, scale=2), nullable=True),
        sa.Column("has_home_to_sell", sa.Boolean(), nullable=True),
        sa.Column("sale_price", sa.Numeric(precision=12, scale=2), nullable=True),
        sa.Column("mortgage_owed", sa.Numeric(precision=12, scale=2), nullable=True),
        sa.Column("selling_costs", sa.Numeric(precision=12, scale=2), nullable=True),
        sa.Column("rate_pct", sa.Numeric(precision=13, scale=10), nullable=True),
        sa.Column("term_years", sa.SmallInteger(), nullable=True),
        sa.Column("monthly_limit", sa.Numeric(precision=12, scale=2), nullable=True),
        sa.Column("take_home_pay", sa.Numeric(precision=12, scale=2), nullable=True),
        sa.Column("other_spending", sa.Numeric(precision=12, scale=2), nullable=True),
        sa.Column("is_interest_only", sa.Boolean(), nullable=True),
        sa.Column("expected_rent", sa.Numeric(precision=12, scale=2), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_budget_scenarios_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_table(
        "budgets",
        sa.Column("user_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("edit_times", sa.JSON(none_as_null=True), nullable=False),
        sa.Column("price", sa.Numeric(precision=12, scale=2), nullable=True),
        sa.Column("deposit_pct", sa.Numeric(precision=13, scale=10), nullable=True),
        sa.Column("region", sa.String(length=32), nullable=True),
        sa.Column("is_first_time_buyer", sa.Boolean(), nullable=True),
        sa.Column("is_additional_property", sa.Boolean(), nullable=True),
        sa.Column("is_non_resident", sa.Boolean(), nullable=True),
        sa.Column("is_new_build", sa.Boolean(), nullable=True),
        sa.Column("legal_fee", sa.Numeric(precision=12, scale=2), nullable=True),
        sa.Column("survey_fee", sa.Numeric(precision=12, scale=2), nullable=True),
        sa.Column("moving_cost", sa.Numeric(precision=12, scale=2), nullable=True),
        sa.Column("other_costs", sa.Numeric(precision=12, scale=2), nullable=True),
        sa.Column("savings", sa.Numeric(precision=12, scale=2), nullable=True),
        sa.Column("income", sa.Numeric(precision=12, scale=2), nullable=True),
        sa.Column("partner_income", sa.Numeric(precision=12, scale=2), nullable=True),
        sa.Column("monthly_commitments", sa.Numeric(precision=12, scale=2), nullable=True),
        sa.Column("has_home_to_sell", sa.Boolean(), nullable=True),
        sa.Column("sale_price", sa.Numeric(precision=12, scale=2), nullable=True),
        sa.Column("mortgage_owed", sa.Numeric(precision=12, scale=2), nullable=True),
        sa.Column("selling_costs", sa.Numeric(precision=12, scale=2), nullable=True),
        sa.Column("rate_pct", sa.Numeric(precision=13, scale=10), nullable=True),
        sa.Column("term_years", sa.SmallInteger(), nullable=True),
        sa.Column("monthly_limit", sa.Numeric(precision=12, scale=2), nullable=True),
        sa.Column("take_home_pay", sa.Numeric(precision=12, scale=2), nullable=True),
        sa.Column("other_spending", sa.Numeric(precision=12, scale=2), nullable=True),
        sa.Column("is_interest_only", sa.Boolean(), nullable=True),
        sa.Column("expected_rent", sa.Numeric(precision=12, scale=2), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_budgets_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_table(
        "photos",
        sa.Column("journey_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("property_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("storage_path", sa.String(length=64, collation="utf8mb4_bin"), nullable=True),
        sa.Column("is_deleted", sa.Boolean(), nullable=True),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("uploaded_by", sa.Uuid(native_uuid=False), nullable=True),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("edit_times", sa.JSON(none_as_null=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["journey_id"], ["journeys.id"], name=op.f("fk_photos_journey_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["uploaded_by"], ["users.id"], name=op.f("fk_photos_uploaded_by"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("journey_id", "id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_index(
        op.f("ix_photos_is_deleted_storage_path"),
        "photos",
        ["is_deleted", "storage_path"],
        unique=False,
    )
    op.create_index(op.f("ix_photos_uploaded_by"), "photos", ["uploaded_by"], unique=False)
    op.create_table(
        "preferences",
        sa.Column("user_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("quiz_priorities", sa.JSON(none_as_null=True), nullable=True),
        sa.Column("scheme_answers", sa.JSON(none_as_null=True), nullable=True),
        sa.Column("currency_format", sa.String(length=8), nullable=True),
        sa.Column("show_pence", sa.Boolean(), nullable=True),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("edit_times", sa.JSON(none_as_null=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_preferences_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_table(
        "ratings",
        sa.Column("journey_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("property_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("user_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("value", sa.SmallInteger(), nullable=True),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("edit_times", sa.JSON(none_as_null=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["journey_id"], ["journeys.id"], name=op.f("fk_ratings_journey_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_ratings_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("journey_id", "property_id", "user_id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_index(op.f("ix_ratings_user_id"), "ratings", ["user_id"], unique=False)
    op.create_table(
        "saved_homes",
        sa.Column("journey_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("property_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("address", sa.String(length=200), nullable=True),
        sa.Column("price", sa.Numeric(precision=12, scale=2), nullable=True),
        sa.Column("region", sa.String(length=32), nullable=True),
        sa.Column("status", sa.String(length=16), nullable=True),
        sa.Column("notes", mysql.MEDIUMTEXT(), nullable=True),
        sa.Column("offer_price", sa.Numeric(precision=12, scale=2), nullable=True),
        sa.Column("expected_rent", sa.Numeric(precision=12, scale=2), nullable=True),
        sa.Column("is_deleted", sa.Boolean(), nullable=True),
        sa.Column("saved_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("saved_by", sa.Uuid(native_uuid=False), nullable=True),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("edit_times", sa.JSON(none_as_null=True), nullable=False),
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
        sa.ForeignKeyConstraint(
            ["journey_id"],
            ["journeys.id"],
            name=op.f("fk_saved_homes_journey_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["saved_by"], ["users.id"], name=op.f("fk_saved_homes_saved_by"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("journey_id", "property_id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_index(op.f("ix_saved_homes_saved_by"), "saved_homes", ["saved_by"], unique=False)
    op.create_table(
        "tasks",
        sa.Column("journey_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("task_key", sa.String(length=64, collation="utf8mb4_bin"), nullable=False),
        sa.Column("stage_index", sa.SmallInteger(), nullable=True),
        sa.Column("title", sa.String(length=120), nullable=True),
        sa.Column("done", sa.Boolean(), nullable=True),
        sa.Column("due_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("remind_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("is_deleted", sa.Boolean(), nullable=True),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("created_by", sa.Uuid(native_uuid=False), nullable=True),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("edit_times", sa.JSON(none_as_null=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["created_by"], ["users.id"], name=op.f("fk_tasks_created_by"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["journey_id"], ["journeys.id"], name=op.f("fk_tasks_journey_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("journey_id", "task_key"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_index(op.f("ix_tasks_created_by"), "tasks", ["created_by"], unique=False)
