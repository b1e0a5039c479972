"""The one definition of "this listing matches this search", for Browse and for alerts."""

from decimal import Decimal
from typing import Any

from sqlalchemy import ColumnElement, SQLColumnExpression, or_, true

from gable.properties.models import Property
from gable.validation import create_field_error

Criterion = SQLColumnExpression[Any]


def create_filter_conditions(
    *,
    currency: Criterion,
    area_key: Criterion | None,
    min_price: Criterion,
    max_price: Criterion,
    min_beds: Criterion,
    property_type: Criterion,
) -> list[ColumnElement[bool]]:
    """Browse passes parameters and the alerts job passes columns. A NULL criterion matches all."""
    conditions = [
        Property.is_listed == true(),
        Property.currency == currency,
        or_(min_price.is_(None), Property.price >= min_price),
        or_(max_price.is_(None), Property.price <= max_price),
        or_(min_beds.is_(None), Property.bedrooms >= min_beds),
        or_(property_type.is_(None), Property.type == property_type),
    ]
    # MySQL reads every column that a statement names, even in a branch that is constant. Naming
    # `town_key` would stop the indexes without that column from covering the search.
    if area_key is not None:
        area_with_town = Property.area_key + " " + Property.town_key
        names = (Property.town_key, Property.area_key, area_with_town)
        conditions.append(or_(*(name == area_key for name in names)))
    return conditions


def validate_price_range(min_price: Decimal | None, max_price: Decimal | None) -> None:
    if min_price is not None and max_price is not None and min_price > max_price:
        raise create_field_error({"maxPrice": "This must be at least the minimum price."})
