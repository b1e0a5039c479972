"""Encodes a row as the JSON array of its column values, which the database unpacks.

Binding and escaping each value through the driver takes as long as validating it.
"""

from hashlib import blake2b
from operator import itemgetter

from pydantic_core import to_json

from gable.properties.area_keys import create_listing_key, get_region_currency
from gable.properties.facts import create_feature_mask
from gable.properties.importing.rows import ListingRow, create_listing_id

COLUMN_NAMES = (
    *("id", "is_listed", "currency", "area_key", "town_key", "feature_mask", "content_hash"),
    *(name for name in ListingRow.model_fields if name != "is_withdrawn"),
)
# Sent as JSON within a string: MySQL parses a JSON fraction inexactly, and MariaDB stores null in
# a JSON column as the text "null".
QUOTED_COLUMN_NAMES = ("lat", "lng", "features", "photo_urls")

get_ordered_values = itemgetter(*COLUMN_NAMES)


def encode_row(row: ListingRow) -> bytes:
    values = vars(row) | {
        "id": create_listing_id(row.external_id).hex,
        "is_listed": not row.is_withdrawn,
        "currency": get_region_currency(row.region),
        "area_key": create_listing_key(row.area),
        "town_key": create_listing_key(row.town or row.area),
        "feature_mask": create_feature_mask(row.features or []),
        "content_hash": blake2b(row.model_dump_json().encode(), digest_size=16).hexdigest(),
        "listed_at": row.listed_at and row.listed_at.replace(tzinfo=None),
    }
    for name in QUOTED_COLUMN_NAMES:
        if values[name] is not None:
            values[name] = to_json(values[name]).decode()
    return to_json(get_ordered_values(values))
