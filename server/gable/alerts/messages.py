"""The text and route of an alert's push notifications."""

from uuid import UUID

from gable.properties.models import Property
from gable.push.gateway import NewNotification

CURRENCY_SYMBOLS = {"GBP": "£", "EUR": "€"}


def describe_property(listing: Property) -> str:
    noun = "home" if listing.type in (None, "other") else listing.type
    return f"{listing.bedrooms} bed {noun}" if listing.bedrooms else noun.capitalize()


def create_match_notification(user_id: UUID, listing: Property) -> NewNotification:
    price = f"{listing.price:,}".removesuffix(".00")
    return NewNotification(
        user_id=user_id,
        kind="alert",
        title=f"New in {listing.area}: {CURRENCY_SYMBOLS[listing.currency or 'GBP']}{price}",
        body=f"{describe_property(listing)} · {listing.address}",
        route=f"/properties/{listing.id}",
    )


def create_summary_notification(user_id: UUID, match_count: int) -> NewNotification:
    return NewNotification(
        user_id=user_id,
        kind="alert",
        title=f"{match_count:,} new homes match your alerts",
        body="Tap to see them.",
        route="/alerts",
    )
