"""Area names: their aliases and the suggestions for typed text."""

from collections.abc import Iterable, Iterator
from typing import Any

from sqlalchemy import Row, delete, func, insert, or_, select, true
from sqlalchemy.ext.asyncio import AsyncSession

from gable.properties.area_keys import create_area_key, get_region_currency
from gable.properties.facts import Currency
from gable.properties.models import AreaAlias, Property
from gable.properties.schemas import AreaSuggestion
from gable.regions.types import Region

MAX_SUGGESTION_COUNT = 8


async def find_aliases(session: AsyncSession, area_key: str) -> list[AreaAlias]:
    return list(await session.scalars(select(AreaAlias).where(AreaAlias.alias_key == area_key)))


def choose_currency(aliases: Iterable[AreaAlias], *, region: Region | None) -> Currency:
    """Return the currency of `region`, unless `aliases` has listings only in another."""
    currencies = [alias.currency for alias in aliases]
    region_currency = get_region_currency(region)
    return currencies[0] if currencies and region_currency not in currencies else region_currency


async def list_suggestions(
    session: AsyncSession, *, text: str, region: Region | None
) -> list[AreaAlias]:
    """Match the start of any word. Empty `text` gives the largest towns, in `region` first."""
    key = create_area_key(text)
    is_prefix = AreaAlias.alias_key.startswith(key)
    is_town = AreaAlias.alias_key == AreaAlias.town_key
    statement = (
        select(AreaAlias)
        .where(
            AreaAlias.is_suggested == true(),
            or_(is_prefix, AreaAlias.alias_key.contains(f" {key}")) if key else is_town,
        )
        .order_by(
            (AreaAlias.alias_key == key).desc(),
            is_prefix.desc(),
            (AreaAlias.region == region).desc(),
            AreaAlias.listing_count.desc(),
            AreaAlias.alias_key,
        )
        .limit(MAX_SUGGESTION_COUNT)
    )
    return list(await session.scalars(statement))


async def find_exact_match(
    session: AsyncSession, *, text: str, region: Region | None
) -> AreaSuggestion | None:
    aliases = await find_aliases(session, create_area_key(text))
    currency = choose_currency(aliases, region=region)
    matches = [alias for alias in aliases if alias.currency == currency]
    if not matches:
        return None
    return AreaSuggestion(
        label=matches[0].label,
        region=matches[0].region,
        currency=currency,
        listing_count=sum(alias.listing_count for alias in matches),
    )


def list_area_names(area: Row[*tuple[Any, ...]]) -> Iterator[tuple[str, str, bool]]:
    """Yield `(alias_key, label, is_suggested)` for each name that the area filter matches."""
    yield area.town_key, area.town or area.area, True
    if area.area_key != area.town_key:
        yield area.area_key, area.area, False
        yield f"{area.area_key} {area.town_key}", f"{area.area}, {area.town}", True


async def rebuild_aliases(session: AsyncSession) -> None:
    key_columns = (Property.currency, Property.town_key, Property.area_key)
    groups = (
        select(func.min(Property.id).label("id"), func.count().label("listing_count"))
        .where(Property.is_listed == true())
        .group_by(*key_columns)
        .subquery()
    )
    areas = await session.execute(
        select(
            *key_columns, Property.town, Property.area, Property.region, groups.c.listing_count
        ).join(groups, groups.c.id == Property.id)
    )
    aliases: dict[tuple[str, str, str], dict[str, Any]] = {}
    for area in areas:
        for alias_key, label, is_suggested in list_area_names(area):
            alias = aliases.setdefault(
                (alias_key, area.currency, area.town_key),
                {
                    "alias_key": alias_key,
                    "currency": area.currency,
                    "town_key": area.town_key,
                    "label": label,
                    "is_suggested": is_suggested,
                    "region": area.region,
                    "listing_count": 0,
                },
            )
            alias["listing_count"] += area.listing_count
    await session.execute(delete(AreaAlias))
    if aliases:
        await session.execute(insert(AreaAlias), list(aliases.values()))
