import json

import pytest
from pydantic import ValidationError

from gable.regions.types import REGIONS
from gable.schemes.schemas import Scheme
from gable.schemes.service import DATA_PATH, load_schemes

SCHEME_DATA = json.loads(DATA_PATH.read_bytes())


async def test_list_schemes_returns_the_data_file_unchanged(buyer):
    response = await buyer.get("/schemes")

    assert response.json() == {"items": SCHEME_DATA}


async def test_list_schemes_requires_a_token(client):
    response = await client.get("/schemes")

    assert response.status_code == 401


def test_scheme_ids_are_unique():
    scheme_ids = [scheme.id for scheme in load_schemes()]

    assert len(set(scheme_ids)) == len(scheme_ids)


def test_every_region_has_a_scheme():
    assert {region for scheme in load_schemes() for region in scheme.regions} == set(REGIONS)


def test_variants_only_raise_caps():
    cap_pairs = [
        (getattr(scheme.criteria, name), getattr(scheme.variant.criteria, name))
        for scheme in load_schemes()
        if scheme.variant
        for name in scheme.variant.criteria.model_fields_set
    ]

    assert all(base_cap < variant_cap for base_cap, variant_cap in cap_pairs)


@pytest.mark.parametrize(
    "fields",
    [
        {"criteria": {"maxPrize": "250000"}},
        {"criteria": {"acceptedValues": {"isUnknownFact": [True]}}},
        {"criteria": {"unconfirmedAbovePrice": "0"}},
        {"url": "http://www.gov.uk/lifetime-isa"},
    ],
)
def test_scheme_rejects_invalid_data(fields):
    with pytest.raises(ValidationError):
        Scheme.model_validate(SCHEME_DATA[0] | fields)
