from typing import Self

from pydantic import BaseModel, model_validator


class ProviderEndpoints(BaseModel, frozen=True):
    """The values of a provider's OpenID configuration. The app opens the two endpoints."""

    issuers: tuple[str, ...]
    authorization_endpoint: str
    token_endpoint: str
    jwks_uri: str


class SocialSettings(BaseModel):
    """A field `name` is read from the environment variable `SOCIAL__NAME`."""

    google_ios_client_id: str | None = None
    google_android_client_id: str | None = None
    google_endpoints: ProviderEndpoints = ProviderEndpoints(
        issuers=("https://accounts.google.com", "accounts.google.com"),
        authorization_endpoint="https://accounts.google.com/o/oauth2/v2/auth",
        token_endpoint="https://oauth2.googleapis.com/token",
        jwks_uri="https://www.googleapis.com/oauth2/v3/certs",
    )

    apple_bundle_id: str | None = None
    apple_services_id: str | None = None
    apple_return_url: str | None = None
    apple_endpoints: ProviderEndpoints = ProviderEndpoints(
        issuers=("https://appleid.apple.com",),
        authorization_endpoint="https://appleid.apple.com/auth/authorize",
        token_endpoint="https://appleid.apple.com/auth/token",
        jwks_uri="https://appleid.apple.com/auth/keys",
    )

    # Apple's response carries an ID token, so it is relayed only to URLs with these schemes.
    app_url_schemes: tuple[str, ...] = ("gable",)

    @model_validator(mode="after")
    def require_apple_return_url(self) -> Self:
        if self.apple_services_id and not self.apple_return_url:
            raise ValueError("SOCIAL__APPLE_SERVICES_ID requires SOCIAL__APPLE_RETURN_URL")
        return self
