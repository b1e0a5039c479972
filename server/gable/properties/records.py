from gable.properties.facts import PropertyFacts, PropertySource
from gable.schemas import Timestamp


class PropertyRecord(PropertyFacts):
    """A property as the phone receives it, from sync and from the listings feed."""

    source: PropertySource
    external_id: str | None = None
    photo_urls: list[str] | None = None
    lat: float | None = None
    lng: float | None = None
    listed_at: Timestamp | None = None
