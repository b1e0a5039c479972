"""The OAuth clients that the settings configure."""

from dataclasses import dataclass
from urllib.parse import urljoin

from gable.social.models import ProviderId
from gable.social.schemas import Flow, Platform, ProviderResponse
from gable.social.settings import ProviderEndpoints, SocialSettings


@dataclass(frozen=True)
class OAuthClient:
    provider: ProviderId
    platform: Platform
    flow: Flow
    client_id: str
    endpoints: ProviderEndpoints


def list_clients(settings: SocialSettings) -> list[OAuthClient]:
    apple_ios_flow: Flow = "native" if settings.apple_bundle_id else "form_post"
    candidates: list[tuple[ProviderId, Platform, Flow, str | None]] = [
        ("apple", "ios", apple_ios_flow, settings.apple_bundle_id or settings.apple_services_id),
        ("apple", "android", "form_post", settings.apple_services_id),
        ("google", "ios", "code", settings.google_ios_client_id),
        ("google", "android", "code", settings.google_android_client_id),
    ]
    endpoints = {"apple": settings.apple_endpoints, "google": settings.google_endpoints}
    return [
        OAuthClient(provider, platform, flow, client_id, endpoints[provider])
        for provider, platform, flow, client_id in candidates
        if client_id
    ]


def describe_providers(
    settings: SocialSettings, *, platform: Platform, base_url: str
) -> list[ProviderResponse]:
    """A URL in `settings` may be relative to `base_url`, the address that the app called."""
    return [
        ProviderResponse(
            id=client.provider,
            flow=client.flow,
            client_id=client.client_id,
            authorization_endpoint=urljoin(base_url, client.endpoints.authorization_endpoint),
            token_endpoint=urljoin(base_url, client.endpoints.token_endpoint),
            return_url=(
                urljoin(base_url, settings.apple_return_url) if client.flow == "form_post" else None
            ),
        )
        for client in list_clients(settings)
        if client.platform == platform
    ]
