"""Resolves a typed postcode, town or address to coordinates."""

from dataclasses import dataclass
from functools import cache

from rapidfuzz import process
from rapidfuzz.distance import OSA

from gable.places.gazetteer import Town, load_gazetteer
from gable.places.geometry import Point, calculate_distance
from gable.places.parser import Postcode, normalise_name, parse_names, parse_postcodes

HOME_REGION_WEIGHT = 5
IRISH_REGIONS = frozenset({"ireland", "northern_ireland"})
# A higher exponent favours a larger town over a nearer one.
ADDRESS_POPULATION_EXPONENT = 0.33
QUALIFIER_POPULATION_EXPONENT = 0.45
MAX_PARENT_DISTANCE_METRES = 80_000
MAX_SUGGESTIONS = 3
MIN_ALTERNATIVE_DISTANCE_METRES = 5_000
MIN_SUGGESTION_SIMILARITY = 0.7


@dataclass(frozen=True, slots=True)
class Place:
    """`label` and each of `alternatives` (other towns of that name) are valid resolver input."""

    label: str
    point: Point
    is_postcode: bool = False
    alternatives: tuple[str, ...] = ()


def resolve_place(text: str, *, region: str | None) -> Place | None:
    """Returns None for unknown text. `region` is the user's, and only settles ambiguous text."""
    for postcode in parse_postcodes(text):
        if point := locate_postcode(postcode, region):
            return Place(postcode.text, point, is_postcode=True)
    return resolve_town(parse_names(text), region)


def suggest_towns(text: str) -> list[str]:
    """Returns the largest towns that `text` begins, then those that it may be a misspelling of."""
    towns_by_key = load_gazetteer().towns_by_key
    key = normalise_name(text)
    first_word_key = normalise_name(text.strip().partition(" ")[0])
    keys = [town_key for town_key in towns_by_key if key and town_key.startswith(key)]
    keys += find_similar_keys(key) or find_similar_keys(first_word_key)
    names = dict.fromkeys(towns_by_key[town_key][0].name for town_key in keys)
    return list(names)[:MAX_SUGGESTIONS]


def find_similar_keys(key: str) -> list[str]:
    matches = process.extract(
        key,
        list(load_gazetteer().towns_by_key),
        scorer=OSA.normalized_similarity,
        score_cutoff=MIN_SUGGESTION_SIMILARITY,
    )
    return [town_key for town_key, _, _ in matches]


def describe_place(place: Place) -> str:
    """Returns a label for other people to read: a postcode is preceded by its town."""
    if not place.is_postcode:
        return place.label
    town = rank_landmarks(place.point, ADDRESS_POPULATION_EXPONENT)[0]
    return f"{town.name}, {place.label}"


def locate_postcode(postcode: Postcode, region: str | None) -> Point | None:
    gazetteer = load_gazetteer()
    irish_point = gazetteer.routing_keys.get(postcode.district)
    uk_point = gazetteer.uk_postcodes.get(postcode.district)
    if postcode.is_eircode:
        return irish_point
    if postcode.sector:
        return gazetteer.uk_postcodes.get(postcode.sector, uk_point)
    # W12 is both a London district and a routing key.
    return (irish_point or uk_point) if region == "ireland" else (uk_point or irish_point)


def resolve_town(keys: list[str], region: str | None) -> Place | None:
    towns_by_key = load_gazetteer().towns_by_key
    # Wales is also a village near Sheffield.
    known_keys = [key for key in dict.fromkeys(keys) if key in towns_by_key and key != "WALES"]
    if not known_keys:
        return None
    namesakes = towns_by_key[known_keys[0]]
    in_named_region = [town for town in namesakes if normalise_name(town.region) in keys]
    parents = [town for key in known_keys[1:] for town in towns_by_key[key]]
    town = select_town(in_named_region or namesakes, parents, region)
    alternatives = tuple(
        label_town(other)
        for other in namesakes
        if calculate_distance(other.point, town.point) > MIN_ALTERNATIVE_DISTANCE_METRES
    )
    return Place(label_town(town), town.point, alternatives=alternatives)


def select_town(candidates: list[Town], parents: list[Town], region: str | None) -> Town:
    """Prefers the candidate nearest to a parent ("Newport, Telford"), then the largest."""
    if not parents:
        return max(candidates, key=lambda town: weigh_town(town, region))

    def measure_to_parent(town: Town) -> float:
        return min(calculate_distance(town.point, parent.point) for parent in parents)

    nearest = min(candidates, key=measure_to_parent)
    if measure_to_parent(nearest) <= MAX_PARENT_DISTANCE_METRES:
        return nearest
    # The first name is a neighbourhood that the table lacks, and only shares a distant town's name.
    return select_town(parents, [], region)


def weigh_town(town: Town, region: str | None) -> tuple[bool, int]:
    is_same_island = (town.region in IRISH_REGIONS) == (region in IRISH_REGIONS)
    return is_same_island, town.population * (HOME_REGION_WEIGHT if town.region == region else 1)


@cache
def label_town(town: Town) -> str:
    """Returns the shortest text that resolves to `town`: its name, qualified if that is needed."""
    towns_by_key = load_gazetteer().towns_by_key
    namesakes = towns_by_key[normalise_name(town.name)]
    if all(select_town(namesakes, [], other.region) == town for other in namesakes):
        return town.name
    for landmark in rank_landmarks(town.point, QUALIFIER_POPULATION_EXPONENT):
        parents = towns_by_key[normalise_name(landmark.name)]
        is_neighbour = landmark.region == town.region and town not in parents
        if is_neighbour and select_town(namesakes, parents, None) == town:
            return f"{town.name}, near {landmark.name}"
    return town.name


def rank_landmarks(point: Point, population_exponent: float) -> list[Town]:
    """Returns sizeable towns, best description of `point` first, trading distance against size."""
    return sorted(
        load_gazetteer().landmarks,
        key=lambda town: (
            calculate_distance(point, town.point) / town.population**population_exponent
        ),
    )
