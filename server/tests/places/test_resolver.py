import pytest
from hypothesis import given, seed, settings
from hypothesis import strategies as st

from gable.places.gazetteer import load_gazetteer
from gable.places.geometry import Point, calculate_distance
from gable.places.resolver import describe_place, resolve_place, suggest_towns

STOCKPORT = Point(53.41, -2.16)
DUBLIN = Point(53.34, -6.26)
SECTORS = [code for code in load_gazetteer().uk_postcodes if " " in code]
UNIT_LETTERS = "ABDEFGHJLNPQRSTUWXYZ"


def assert_resolves_near(text, expected, region="england"):
    place = resolve_place(text, region=region)

    assert calculate_distance(place.point, expected) < 5_000


@pytest.mark.parametrize(
    "text",
    [
        "sk44nx",
        "SK4 4NX",
        " sk4-4nx\n",
        "SK04 4NX",
        "SK4 ONX",
        "SK4 4",
        "SK4",
        "sk 4",
        "stockport",
        "Stockport, UK",
        "12 Alder Road, Heaton Moor, Stockport",
        "12 Alder Road, Stockport SK4 4NX",
    ],
)
def test_resolves_typed_forms_of_one_location(text):
    assert_resolves_near(text, STOCKPORT)


@pytest.mark.parametrize("text", ["D02 X285", "do2x285", "Dublin 4", "d4", "D6W", "Co. Dublin"])
def test_resolves_eircodes_and_dublin_districts(text):
    assert_resolves_near(text, DUBLIN, region="ireland")


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("EH1 1YZ", Point(55.95, -3.19)),
        ("CF10", Point(51.48, -3.18)),
        ("BT7 1NN", Point(54.59, -5.93)),
        ("SW1", Point(51.5, -0.14)),
        ("CO1 1AA", Point(51.89, 0.9)),
        ("st. albans", Point(51.75, -0.33)),
        ("dun laoghaire", Point(53.29, -6.14)),
        ("Hull", Point(53.74, -0.34)),
        ("Newcastle", Point(54.97, -1.61)),
        ("Newport, Wales", Point(51.59, -3.0)),
        ("Newport, Telford", Point(52.77, -2.38)),
    ],
)
def test_resolves_postcodes_and_towns_of_every_region(text, expected):
    assert_resolves_near(text, expected)


@pytest.mark.parametrize(
    ("text", "region", "expected"),
    [
        ("Bangor", "wales", Point(53.23, -4.13)),
        ("Bangor", "northern_ireland", Point(54.66, -5.67)),
        ("W12", "england", Point(51.51, -0.24)),
        ("W12", "ireland", Point(53.18, -6.8)),
    ],
)
def test_user_region_settles_ambiguous_text(text, region, expected):
    assert_resolves_near(text, expected, region=region)


def test_each_alternative_resolves_to_a_different_town():
    place = resolve_place("Newport", region="england")

    labels = [resolve_place(text, region="england").label for text in place.alternatives]

    assert labels == list(place.alternatives)
    assert len({place.label, *labels}) == 9


@pytest.mark.parametrize("text", ["", "   ", "ZZ9 9ZZ", "SK77", "Atlantis", "Wales", "🏠", "%"])
def test_returns_none_for_unknown_text(text):
    assert resolve_place(text, region="england") is None


@pytest.mark.parametrize("text", ["stockp", "stokport", "Stcokport", "stockport cheshire"])
def test_suggests_town_for_unknown_text(text):
    assert suggest_towns(text)[0] == "Stockport"


def test_description_of_postcode_names_its_town():
    assert describe_place(resolve_place("sk44nx", region=None)) == "Stockport, SK4 4NX"


@seed(1)
@settings(max_examples=300, database=None, deadline=None)
@given(
    sector=st.sampled_from(SECTORS),
    unit=st.text(UNIT_LETTERS, min_size=2, max_size=2),
    separator=st.sampled_from(["", " ", "  ", "-", "\u00a0"]),
    change_case=st.sampled_from([str.lower, str.upper, str.title]),
)
def test_any_postcode_resolves_to_its_sector(sector, unit, separator, change_case):
    text = change_case(sector.replace(" ", separator) + unit)

    place = resolve_place(text, region="england")

    assert (place.label, place.point) == (sector + unit, load_gazetteer().uk_postcodes[sector])


@seed(2)
@settings(max_examples=300, database=None, deadline=None)
@given(text=st.text(max_size=100) | st.text("SKDWBTO0146 ,-", max_size=12))
def test_arbitrary_text_is_unknown_or_inside_the_uk_and_ireland(text):
    place = resolve_place(text, region="england")

    assert place is None or (49 < place.point.lat < 61 and -11 < place.point.lng < 2)
