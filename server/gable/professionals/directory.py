"""Searches listed profiles. The origin of a search is a query parameter only, never stored."""

import math
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Integer,
    Select,
    SQLColumnExpression,
    and_,
    cast,
    func,
    or_,
    select,
)
from sqlalchemy.ext.asyncio import AsyncSession

from gable.errors import NotFoundError
from gable.places.geometry import EARTH_RADIUS_METRES, Point, calculate_bounding_box
from gable.places.resolver import resolve_place, suggest_towns
from gable.professionals.models import ProfessionalProfile
from gable.professionals.schemas import DirectoryEntry, DirectoryPage, DirectorySearch, PlaceMatch
from gable.users.models import User

PAGE_SIZE = 20

# Selects (user_id, sort_key).
CandidateQuery = Select[UUID, int]

# DISTINCT makes this a derived table that uses its index; as a plain NOT IN, MySQL scans `users`.
IDS_PENDING_DELETION = select(
    select(User.id).where(User.deletion_requested_at.is_not(None)).distinct().subquery()
)


async def get_listed_profile(session: AsyncSession, *, user_id: UUID) -> ProfessionalProfile:
    profile = await session.get(ProfessionalProfile, user_id)
    if profile is None or not profile.is_listed:
        raise NotFoundError("This professional is no longer listed.")
    return profile


async def search_directory(
    session: AsyncSession, *, user: User, search: DirectorySearch
) -> DirectoryPage:
    if search.position:
        origin = Point(search.position.lat, search.position.lng)
        return await search_near(session, origin=origin, search=search)
    if search.place:
        return await search_near_place(session, user=user, search=search)
    # A scalar subquery, not a join, so that the rank index drives and stops after one page.
    region = select(User.region).where(User.id == ProfessionalProfile.user_id).scalar_subquery()
    candidates = select_candidates(search, ProfessionalProfile.listing_rank)
    candidates = candidates.where(region == user.region)
    return await load_page(session, candidates=candidates, is_sorted_by_distance=False)


async def search_near_place(
    session: AsyncSession, *, user: User, search: DirectorySearch
) -> DirectoryPage:
    place = resolve_place(search.place, region=user.region)
    if place is None:
        match = PlaceMatch(label=None, suggestions=suggest_towns(search.place))
        return DirectoryPage(items=[], next_cursor=None, place=match)
    page = await search_near(session, origin=place.point, search=search)
    page.place = PlaceMatch(label=place.label, suggestions=list(place.alternatives))
    return page


async def search_near(
    session: AsyncSession, *, origin: Point, search: DirectorySearch
) -> DirectoryPage:
    distance = build_distance_expression(origin)
    candidates = select_candidates(search, distance)
    if search.radius_metres:
        south_west, north_east = calculate_bounding_box(origin, search.radius_metres)
        candidates = candidates.where(
            ProfessionalProfile.lat.between(south_west.lat, north_east.lat),
            ProfessionalProfile.lng.between(south_west.lng, north_east.lng),
            distance <= search.radius_metres,
        )
    return await load_page(session, candidates=candidates, is_sorted_by_distance=True)


def build_distance_expression(origin: Point) -> ColumnElement[int]:
    """The spherical law of cosines, in whole metres so that a cursor compares exactly.

    On MySQL, ST_Distance_Sphere is too slow to rank thousands of rows.
    """
    lat, origin_lat = func.radians(ProfessionalProfile.lat), math.radians(origin.lat)
    lng_cosine = func.cos(func.radians(ProfessionalProfile.lng - origin.lng))
    cosine = (
        func.sin(lat) * math.sin(origin_lat) + func.cos(lat) * math.cos(origin_lat) * lng_cosine
    )
    # Rounding can put `cosine` outside the domain of ACOS.
    return cast(func.acos(func.greatest(-1, func.least(1, cosine))) * EARTH_RADIUS_METRES, Integer)


def select_candidates(
    search: DirectorySearch, sort_key: SQLColumnExpression[Any]
) -> CandidateQuery:
    user_id = ProfessionalProfile.user_id
    statement: CandidateQuery = select(user_id, sort_key.label("sort_key")).where(
        ProfessionalProfile.kind == search.kind,
        ProfessionalProfile.is_complete,
        user_id.not_in(IDS_PENDING_DELETION),
    )
    if search.cursor:
        last_key, last_id = search.cursor.split(":")
        is_later_tie = and_(sort_key == int(last_key), user_id > UUID(last_id))
        statement = statement.where(or_(sort_key > int(last_key), is_later_tie))
    return statement.order_by("sort_key", user_id).limit(PAGE_SIZE + 1)


async def load_page(
    session: AsyncSession, *, candidates: CandidateQuery, is_sorted_by_distance: bool
) -> DirectoryPage:
    page = candidates.subquery()
    result = await session.execute(
        select(ProfessionalProfile, page.c.sort_key)
        .join(page, page.c.user_id == ProfessionalProfile.user_id)
        .order_by(page.c.sort_key, page.c.user_id)
    )
    rows = result.all()
    items = [
        DirectoryEntry.model_validate(profile).model_copy(
            update={"distance_metres": sort_key if is_sorted_by_distance else None}
        )
        for profile, sort_key in rows[:PAGE_SIZE]
    ]
    if len(rows) <= PAGE_SIZE:
        return DirectoryPage(items=items, next_cursor=None)
    return DirectoryPage(
        items=items, next_cursor=f"{rows[PAGE_SIZE - 1].sort_key}:{items[-1].id.hex}"
    )
