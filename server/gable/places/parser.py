"""Extracts postcodes and town names from typed text. It does not check that they exist."""

import re
import unicodedata
from dataclasses import dataclass

# A leading zero or a letter O in a digit's position is a common typing error: SK04, SK4 ONX.
UK_POSTCODE = re.compile(r"\b([A-Z]{1,2})0?([0-9][0-9A-Z]?|O(?= ?[0-9])) ?([0-9O])([A-Z]{2})\b")
EIRCODE = re.compile(r"\b([A-Z][0-9O]{2}|D6W) ?([0-9AC-FHKNPRTV-Y]{4})\b")
DUBLIN_DISTRICT = re.compile(r"\b(?:DUBLIN |D)0?([0-9]{1,2}|6W)\b")
DISTRICT = re.compile(r"\b([A-Z]{1,2}) ?0?([0-9][0-9A-Z]?)(?: ([0-9])[A-Z]?)?\b")
NAME_SEPARATOR = re.compile(r"[,()/\n]|\b(?:near|nr|co|county)\b", re.IGNORECASE)
IGNORED_WORDS = frozenset({"THE", "CITY", "CENTRE", "GREATER", "OF", "ROYAL", "UK"})
WORD_SYNONYMS = {"SAINT": "ST", "UPON": "ON"}


@dataclass(frozen=True, slots=True)
class Postcode:
    """`district` is a UK outward code or an Eircode routing key; `sector` is UK only."""

    text: str
    district: str
    sector: str | None = None
    is_eircode: bool = False


def normalise_text(text: str) -> str:
    """Returns upper-case ASCII words separated by single spaces."""
    decomposed = unicodedata.normalize("NFKD", text).upper().replace("&", " AND ")
    without_accents = re.sub(r"[\u0300-\u036f'’]", "", decomposed)
    return " ".join(re.findall(r"[A-Z0-9]+", without_accents))


def normalise_name(name: str) -> str:
    """Returns a lookup key that is equal for "St. Albans" and "saint-albans"."""
    words = normalise_text(name).split()
    return "".join(WORD_SYNONYMS.get(word, word) for word in words if word not in IGNORED_WORDS)


def parse_names(text: str) -> list[str]:
    """Returns the lookup keys of the whole text, then of each part of an address in turn."""
    return [key for part in (text, *NAME_SEPARATOR.split(text)) if (key := normalise_name(part))]


def parse_postcodes(text: str) -> list[Postcode]:
    """Returns every reading of `text` as a postcode, most specific first."""
    words = normalise_text(text)
    postcodes = []
    for area, number, sector_digit, unit in UK_POSTCODE.findall(words):
        district = area + number.replace("O", "0")
        sector = f"{district} {sector_digit.replace('O', '0')}"
        postcodes.append(Postcode(sector + unit, district, sector))
    for routing_key, identifier in EIRCODE.findall(words):
        district = routing_key.replace("O", "0")
        postcodes.append(Postcode(f"{district} {identifier}", district, is_eircode=True))
    for number in DUBLIN_DISTRICT.findall(words):
        district = f"D{number:0>2}"
        postcodes.append(Postcode(district, district, is_eircode=True))
    for area, number, sector_digit in DISTRICT.findall(words):
        district = area + number
        partial_sector = f"{district} {sector_digit}" if sector_digit else None
        postcodes.append(Postcode(partial_sector or district, district, partial_sector))
    return postcodes
