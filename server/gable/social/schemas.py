from typing import Literal

from pydantic import Field

from gable.schemas import ApiSchema
from gable.social.models import ProviderId

Platform = Literal["android", "ios"]
Flow = Literal["code", "form_post", "native"]


class ProviderResponse(ApiSchema):
    """How the app obtains an ID token. Only the `form_post` flow has a `returnUrl`."""

    id: ProviderId
    flow: Flow
    client_id: str
    authorization_endpoint: str
    token_endpoint: str
    return_url: str | None


class ProviderList(ApiSchema):
    items: list[ProviderResponse]


class SocialSignIn(ApiSchema):
    """The token's `nonce` claim is the SHA-256 hex digest of `nonce`, which only the app knows."""

    id_token: str = Field(max_length=8192)
    nonce: str = Field(min_length=32, max_length=128)
