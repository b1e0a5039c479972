"""The feed's statements, with a bind parameter for each value of a search.

They are cached, since building a statement takes longer than the database takes to run it.
"""

from functools import cache, lru_cache
from typing import Any

from sqlalchemy import Integer, Numeric, Select, String, bindparam, func, select

from gable.properties.cursors import SortKeys, create_cursor_condition
from gable.properties.filters import create_filter_conditions
from gable.properties.models import Property
from gable.properties.priorities import create_match_score
from gable.properties.schemas import Listing, Sort

ROW_LIMIT = bindparam("row_limit", type_=Integer)
LISTING_COLUMNS = [Property.__table__.c[name] for name in Listing.model_fields]
DATE_KEYS: SortKeys = {"listed_at": Property.listed_at, "id": Property.id}
PRICE_KEYS: SortKeys = {"price": Property.price, "id": Property.id}


@cache
def select_matching_ids(*, has_area: bool, is_by_price: bool) -> Select[Any]:
    statement = select(Property.id).where(
        *create_filter_conditions(
            currency=bindparam("currency", type_=String),
            area_key=bindparam("area_key", type_=String) if has_area else None,
            min_price=bindparam("min_price", type_=Numeric),
            max_price=bindparam("max_price", type_=Numeric),
            min_beds=bindparam("min_beds", type_=Integer),
            property_type=bindparam("property_type", type_=String),
        )
    )
    if has_area:
        # Implied by the area condition, but turns it into an index range.
        statement = statement.where(Property.town_key.in_(bindparam("town_keys")))
    # Given a price range, the optimizer may otherwise pick an index that is not covering.
    index_name = f"ix_feed{'_town' if has_area else ''}_{'price' if is_by_price else 'date'}"
    return statement.with_hint(Property, f"FORCE INDEX ({index_name})")


@cache
def select_count(*, has_area: bool) -> Select[Any]:
    """Counts no further than `:row_limit`."""
    ids = select_matching_ids(has_area=has_area, is_by_price=True).limit(ROW_LIMIT)
    return select(func.count()).select_from(ids.subquery())


@lru_cache(maxsize=128)
def select_page(
    *,
    has_area: bool,
    has_cursor: bool,
    sort: Sort,
    priority_ids: tuple[str, ...],
    is_top_score_only: bool,
) -> Select[Any]:
    """`is_top_score_only` keeps listings with `:top_score`, listed from `:oldest_time` on."""
    is_by_price, is_ascending = sort in ("price_asc", "price_desc"), sort == "price_asc"
    ids = select_matching_ids(has_area=has_area, is_by_price=is_by_price)
    score = create_match_score(priority_ids)
    sort_keys = PRICE_KEYS if is_by_price else DATE_KEYS
    if is_top_score_only:
        ids = ids.where(
            score == bindparam("top_score"), Property.listed_at >= bindparam("oldest_time")
        )
    elif priority_ids:
        sort_keys = {"score": score, **DATE_KEYS}
    if has_cursor:
        ids = ids.where(create_cursor_condition(sort_keys, is_ascending=is_ascending))

    ordering = [column.asc() if is_ascending else column.desc() for column in sort_keys.values()]
    page = ids.order_by(*ordering).limit(ROW_LIMIT).subquery()
    statement = select(*LISTING_COLUMNS, score.label("score")).join(page, page.c.id == Property.id)
    return statement.order_by(*ordering)
