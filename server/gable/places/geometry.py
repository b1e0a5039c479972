import math
from dataclasses import dataclass

EARTH_RADIUS_METRES = 6_371_000


@dataclass(frozen=True, slots=True)
class Point:
    lat: float
    lng: float


def calculate_distance(first: Point, second: Point) -> float:
    """Returns metres on an equirectangular projection, which is enough to rank nearby towns."""
    lng_scale = math.cos(math.radians((first.lat + second.lat) / 2))
    degrees = math.hypot(first.lat - second.lat, (first.lng - second.lng) * lng_scale)
    return math.radians(degrees) * EARTH_RADIUS_METRES


def calculate_bounding_box(centre: Point, radius_metres: float) -> tuple[Point, Point]:
    """Returns the south-west and north-east corners of a box that contains the circle."""
    lat_span = math.degrees(radius_metres / EARTH_RADIUS_METRES)
    lng_span = lat_span / math.cos(math.radians(min(abs(centre.lat) + lat_span, 89.9)))
    return (
        Point(centre.lat - lat_span, centre.lng - lng_span),
        Point(centre.lat + lat_span, centre.lng + lng_span),
    )
