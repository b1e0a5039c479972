"""Puts listings in the feed through the importer."""

import json

from gable.properties.importing.parser import parse_lines
from gable.properties.importing.reader import read_rows
from gable.properties.importing.writer import import_listings


def build_listing(external_id, **overrides):
    defaults = {
        "externalId": external_id,
        "address": "14 Alder Road",
        "area": "Cheadle",
        "town": "Stockport",
        "region": "england",
        "price": "300000",
        "bedrooms": 3,
        "type": "house",
    }
    return defaults | overrides


def encode_listings(*listings):
    return [json.dumps(listing, ensure_ascii=False).encode() + b"\n" for listing in listings]


async def import_lines(context, lines):
    async with context.begin_transaction() as session:
        return await import_listings(session, read_rows(parse_lines(lines)))


async def add_listings(context, *listings):
    return await import_lines(context, encode_listings(*listings))


async def get_page(client, **parameters):
    response = await client.get("/properties", params=parameters)
    assert response.status_code == 200, response.text
    return response.json()


async def list_external_ids(client, **parameters):
    """Follows the cursor to the last page."""
    page = await get_page(client, **parameters)
    external_ids = [item["externalId"] for item in page["items"]]
    if page["nextCursor"]:
        external_ids += await list_external_ids(
            client, **parameters | {"cursor": page["nextCursor"]}
        )
    return external_ids
