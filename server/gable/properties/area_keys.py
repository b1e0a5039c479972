"""The keys under which a listing is found: its area's comparison key and its currency."""

import re
import unicodedata
from functools import lru_cache

from gable.properties.facts import MAX_AREA_LABEL_LENGTH, MAX_AREA_LENGTH, Currency
from gable.regions.service import get_region_rules
from gable.regions.types import Region

IGNORED_CHARACTERS = re.compile(r"[\u0300-\u036f'’.]")
WORD = re.compile(r"[^\W_]+")


@lru_cache(maxsize=4096)
def create_area_key(name: str, max_length: int = MAX_AREA_LABEL_LENGTH) -> str:
    """Ignores case, accents, punctuation and spacing: " Dún-Laoghaire" is "dun laoghaire"."""
    letters = IGNORED_CHARACTERS.sub("", unicodedata.normalize("NFKD", name).casefold())
    return " ".join(WORD.findall(letters))[:max_length]


def create_listing_key(name: str) -> str:
    return create_area_key(name, MAX_AREA_LENGTH)


def validate_area_name(name: str) -> str:
    if not create_area_key(name):
        raise ValueError("Enter the name of a town or area.")
    return name


def get_region_currency(region: Region | None) -> Currency:
    return (get_region_rules(region).currency if region else None) or "GBP"
