"""Searches listed profiles. The origin of a search is a query parameter only, never stored."""

from uuid import UUID

from sqlalchemy import ColumnElement, Integer, Select, and_, case, cast, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from gable.errors import NotFoundError
from gable.places.geometry import Point, calculate_bounding_box
from gable.places.resolver import resolve_place, suggest_towns
from gable.professionals.models import ProfessionalProfile
from gable.professionals.schemas import DirectoryEntry, DirectoryPage, DirectorySearch, PlaceMatch
from gable.users.models import User

PAGE_SIZE = 20

# Selects (user_id, sort_key).
CandidateQuery = Select[UUID, int]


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
    is_in_region = ProfessionalProfile.user_id.in_(
        select(User.id).where(User.region == user.region)
    )
    verified_first = case((ProfessionalProfile.verified, 0), else_=1)
    candidates = select_candidates(search, verified_first).where(is_in_region)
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
    lat, lng = ProfessionalProfile.lat, ProfessionalProfile.lng
    # Whole metres, so that the cursor compares exactly.
    distance = cast(
        func.ST_Distance_Sphere(func.POINT(lng, lat), func.POINT(origin.lng, origin.lat)), Integer
    )
    candidates = select_candidates(search, distance)
    if search.radius_metres:
        south_west, north_east = calculate_bounding_box(origin, search.radius_metres)
        candidates = candidates.where(
            lat.between(south_west.lat, north_east.lat),
            lng.between(south_west.lng, north_east.lng),
            distance <= search.radius_metres,
        )
    return await load_page(session, candidates=candidates, is_sorted_by_distance=True)


def select_candidates(search: DirectorySearch, sort_key: ColumnElement[int]) -> CandidateQuery:
    user_id = ProfessionalProfile.user_id
    statement = select(user_id, sort_key.label("sort_key")).where(
        ProfessionalProfile.kind == search.kind,
        ProfessionalProfile.is_complete,
        user_id.not_in(select(User.id).where(User.deletion_requested_at.is_not(None))),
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
