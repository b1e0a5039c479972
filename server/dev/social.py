"""Points Google and Apple sign-in at the OIDC stand-in, unless real clients are configured."""

import time
from functools import cache
from hashlib import sha256
from typing import Any

from joserfc import jwt
from joserfc.jwk import RSAKey

from gable.config import Settings
from gable.social.models import ProviderId
from gable.social.providers import list_clients
from gable.social.settings import ProviderEndpoints, SocialSettings

TOKEN_LIFETIME_SECONDS = 600


def create_stand_in_settings(server_url: str) -> SocialSettings:
    def create_endpoints(provider: ProviderId) -> ProviderEndpoints:
        return ProviderEndpoints(
            issuers=(get_issuer(provider),),
            authorization_endpoint=f"/dev/oidc/{provider}/authorize",
            token_endpoint="/dev/oidc/token",
            jwks_uri=f"{server_url}/dev/oidc/keys",
        )

    return SocialSettings(
        google_ios_client_id="gable-ios",
        google_android_client_id="gable-android",
        google_endpoints=create_endpoints("google"),
        apple_services_id="gable-services",
        apple_return_url="/auth/social/apple/callback",
        apple_endpoints=create_endpoints("apple"),
        # A development build, Expo Go and the browser preview.
        app_url_schemes=("gable", "exp", "http"),
    )


def create_dev_social_settings(settings: Settings) -> SocialSettings:
    if list_clients(settings.social):
        return settings.social
    host = "127.0.0.1" if settings.host == "0.0.0.0" else settings.host
    return create_stand_in_settings(f"http://{host}:{settings.port}")


def get_issuer(provider: ProviderId) -> str:
    return f"https://{provider}.stand-in.invalid"


@cache
def get_signing_key() -> RSAKey:
    return RSAKey.generate_key(2048, auto_kid=True)


def build_claims(provider: ProviderId, *, client_id: str, email: str, nonce: str) -> dict[str, Any]:
    issued_at = int(time.time())
    return {
        "iss": get_issuer(provider),
        "sub": sha256(f"{provider}:{email}".encode()).hexdigest(),
        "aud": client_id,
        "iat": issued_at,
        "exp": issued_at + TOKEN_LIFETIME_SECONDS,
        "nonce": nonce,
        "email": email,
        "email_verified": "true" if provider == "apple" else True,
    }


def sign_claims(claims: dict[str, Any]) -> str:
    key = get_signing_key()
    return jwt.encode({"alg": "RS256", "kid": key.kid}, claims, key)
