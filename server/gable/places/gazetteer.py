"""Loads the bundled postcode and town tables; data/NOTICE gives their sources and licences."""

import csv
import re
from collections import defaultdict
from dataclasses import dataclass
from functools import cache
from pathlib import Path

from gable.places.geometry import Point
from gable.places.parser import normalise_name

DATA_DIRECTORY = Path(__file__).parent / "data"
MIN_LANDMARK_POPULATION = 5_000
# Matches the part of a name that is usually left off: Newcastle (upon Tyne), Leamington (Spa).
NAME_SUFFIX = re.compile(r"[ -](?:(?:upon|on|under|in|by)[ -].+|Spa)$")


@dataclass(frozen=True, slots=True)
class Town:
    name: str
    region: str
    point: Point
    population: int


@dataclass(frozen=True, slots=True)
class Gazetteer:
    """The keys of `towns_by_key`, and the towns under each, are in descending population order."""

    landmarks: list[Town]
    towns_by_key: dict[str, list[Town]]
    uk_postcodes: dict[str, Point]
    routing_keys: dict[str, Point]


def read_table(file_name: str) -> list[list[str]]:
    with (DATA_DIRECTORY / file_name).open(encoding="utf-8", newline="") as file:
        return list(csv.reader(file))[1:]


def index_towns(towns: list[Town]) -> dict[str, list[Town]]:
    towns_by_key = defaultdict(list)
    for town in towns:
        for key in {normalise_name(town.name), normalise_name(NAME_SUFFIX.sub("", town.name))}:
            towns_by_key[key].append(town)
    for alias, name in read_table("town_aliases.csv"):
        towns_by_key[normalise_name(alias)].append(towns_by_key[normalise_name(name)][0])
    return dict(towns_by_key)


@cache
def load_gazetteer() -> Gazetteer:
    towns = [
        Town(name, region, Point(float(lat), float(lng)), int(population))
        for name, region, lat, lng, population in read_table("towns.csv")
    ]
    towns.sort(key=lambda town: town.population, reverse=True)
    towns_by_key = index_towns(towns)
    uk_postcodes = {
        code: Point(float(lat), float(lng)) for code, lat, lng in read_table("postcodes.csv")
    }
    routing_keys: dict[str, Point] = {}
    # Code-Point Open omits Northern Ireland and Ireland, so each of their codes maps to a town.
    for code, name, region in read_table("postcode_towns.csv"):
        town = next(town for town in towns_by_key[normalise_name(name)] if town.region == region)
        (routing_keys if region == "ireland" else uk_postcodes)[code] = town.point
    landmarks = [town for town in towns if town.population >= MIN_LANDMARK_POPULATION]
    return Gazetteer(landmarks, towns_by_key, uk_postcodes, routing_keys)
