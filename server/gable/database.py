"""The engine, the declarative base and the column types that MySQL and MariaDB share."""

from datetime import UTC, datetime
from decimal import Decimal
from typing import Any, ClassVar
from uuid import UUID

from sqlalchemy import JSON, URL, Dialect, Double, MetaData, Numeric, String, Uuid, make_url
from sqlalchemy.dialects.mysql import DATETIME
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine
from sqlalchemy.ext.compiler import compiles
from sqlalchemy.orm import DeclarativeBase
from sqlalchemy.types import TypeDecorator

TABLE_OPTIONS: dict[str, Any] = {
    "mysql_charset": "utf8mb4",
    "mysql_collate": "utf8mb4_unicode_520_ci",
}


class UtcDateTime(TypeDecorator[datetime]):
    """A timezone-aware datetime, stored as UTC with microseconds."""

    impl = DATETIME(fsp=6)
    cache_ok = True

    def process_bind_param(self, value: datetime | None, dialect: Dialect) -> datetime | None:
        return None if value is None else value.astimezone(UTC).replace(tzinfo=None)

    def process_result_value(self, value: datetime | None, dialect: Dialect) -> datetime | None:
        return None if value is None else value.replace(tzinfo=UTC)


@compiles(Uuid, "mysql")
def compile_uuid(*arguments: object, **options: object) -> str:
    """Applies to migrations too. Ids sort and index far more slowly in the table's collation."""
    return "CHAR(32) CHARACTER SET ascii COLLATE ascii_bin"


def create_exact_string(length: int) -> String:
    """A VARCHAR that compares by code point; the table collation ignores case and accents."""
    return String(length, collation="utf8mb4_bin")


class Base(DeclarativeBase):
    """A model that sets its own `__table_args__` ends them with `TABLE_OPTIONS`."""

    __table_args__: Any = TABLE_OPTIONS

    metadata = MetaData(
        naming_convention={
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
        }
    )
    type_annotation_map: ClassVar = {
        UUID: Uuid(native_uuid=False),
        datetime: UtcDateTime(),
        Decimal: Numeric(12, 2),
        float: Double(),
        list[str]: JSON(none_as_null=True),
        dict[str, Any]: JSON(none_as_null=True),
    }


def parse_database_url(database_url: str | URL) -> URL:
    url = make_url(database_url).set(drivername="mysql+aiomysql")
    return url.update_query_dict({"charset": "utf8mb4"})


def create_database_engine(database_url: str | URL) -> AsyncEngine:
    return create_async_engine(
        parse_database_url(database_url),
        isolation_level="READ COMMITTED",
        hide_parameters=True,
        pool_pre_ping=True,
        # A connection ends its own transaction on close, so a second ROLLBACK is a wasted trip.
        pool_reset_on_return=None,
        pool_size=20,
        max_overflow=0,
        pool_timeout=10,
        connect_args={"connect_timeout": 5},
    )
