"""Verifies a provider's ID token: signature, issuer, audience, nonce and expiry."""

import logging
from dataclasses import dataclass
from datetime import UTC, datetime
from functools import cache
from hashlib import sha256
from typing import Any

from authlib.integrations.starlette_client import OAuth
from authlib.oidc.core import CodeIDToken
from httpx2 import HTTPError
from joserfc.errors import JoseError

from gable.errors import ApiError, NotFoundError, ServiceUnavailableError
from gable.social.models import ProviderId
from gable.social.providers import list_clients
from gable.social.schemas import SocialSignIn
from gable.social.settings import SocialSettings

logger = logging.getLogger(__name__)

CLOCK_LEEWAY_SECONDS = 60


class InvalidIdTokenError(ApiError):
    code = "invalid_id_token"
    message = "We couldn't confirm that sign-in. Try again."


@dataclass(frozen=True)
class VerifiedToken:
    provider: ProviderId
    subject: str
    verified_email: str | None
    nonce_hash: str
    expires_at: datetime


@cache
def get_openid_client(jwks_uri: str) -> Any:
    """Authlib's client caches the key set, and refetches it when a token names an unknown key."""
    return OAuth().register("provider", jwks_uri=jwks_uri)


async def verify_id_token(
    settings: SocialSettings, *, provider: ProviderId, sign_in: SocialSignIn
) -> VerifiedToken:
    clients = [client for client in list_clients(settings) if client.provider == provider]
    if not clients:
        raise NotFoundError("That way of signing in isn't available.")
    endpoints = clients[0].endpoints
    nonce_hash = sha256(sign_in.nonce.encode()).hexdigest()
    try:
        claims = await get_openid_client(endpoints.jwks_uri).parse_id_token(
            {"id_token": sign_in.id_token},
            nonce=nonce_hash,
            claims_cls=CodeIDToken,
            claims_options={
                "iss": {"values": list(endpoints.issuers)},
                "aud": {"values": [client.client_id for client in clients]},
                # Without this option, Authlib skips the nonce when `nonce_supported` is false.
                "nonce": {"essential": True, "value": nonce_hash},
            },
            leeway=CLOCK_LEEWAY_SECONDS,
        )
    except (JoseError, ValueError) as error:
        logger.info("Rejected an ID token of provider=%s: %s", provider, type(error).__name__)
        raise InvalidIdTokenError from None
    except HTTPError as error:
        logger.error("Cannot fetch jwks_uri=%s: %r", endpoints.jwks_uri, error)
        raise ServiceUnavailableError(
            f"We couldn't reach {provider.title()}. Try again, or sign in with your email."
        ) from None
    # Apple sends `email_verified` as a boolean or as a string.
    is_email_verified = claims.get("email_verified") in (True, "true")
    return VerifiedToken(
        provider=provider,
        subject=claims["sub"],
        verified_email=claims.get("email") if is_email_verified else None,
        nonce_hash=nonce_hash,
        expires_at=datetime.fromtimestamp(claims["exp"] + CLOCK_LEEWAY_SECONDS, UTC),
    )
