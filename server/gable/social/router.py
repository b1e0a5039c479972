from typing import Annotated

from fastapi import APIRouter, Form, Request, status
from fastapi.responses import RedirectResponse

from gable.auth.schemas import SignInResponse
from gable.auth.sessions import start_session
from gable.dependencies import ClientAddress, Context, Session
from gable.rate_limits.service import create_address_limit, enforce_rate_limit
from gable.social.models import ProviderId
from gable.social.providers import describe_providers
from gable.social.schemas import Platform, ProviderList, SocialSignIn
from gable.social.service import build_app_redirect, consume_nonce, get_or_link_user
from gable.social.tokens import verify_id_token

router = APIRouter(prefix="/auth/social", tags=["social"])


@router.get("/providers")
async def list_providers(platform: Platform, request: Request, context: Context) -> ProviderList:
    """The providers that are configured for `platform`."""
    base_url = str(request.base_url)
    return ProviderList(
        items=describe_providers(context.settings.social, platform=platform, base_url=base_url)
    )


@router.post("/{provider}/verify")
async def verify_provider_token(
    provider: ProviderId,
    body: SocialSignIn,
    client_address: ClientAddress,
    context: Context,
    session: Session,
) -> SignInResponse:
    limit = create_address_limit("social_sign_ins", context.settings)
    await enforce_rate_limit(session, limit=limit, subject=client_address)
    token = await verify_id_token(context.settings.social, provider=provider, sign_in=body)
    await consume_nonce(session, token=token)
    user = await get_or_link_user(session, token=token)
    return await start_session(session, settings=context.settings, user=user)


@router.post(
    "/apple/callback", status_code=status.HTTP_303_SEE_OTHER, response_class=RedirectResponse
)
async def relay_apple_response(
    context: Context,
    state: Annotated[str, Form(max_length=512)],
    id_token: Annotated[str, Form(max_length=8192)] = "",
    error: Annotated[str, Form(max_length=128)] = "",
) -> str:
    """Apple's browser flow can only post to an https URL, so this passes its result to the app."""
    return build_app_redirect(context.settings.social, state=state, id_token=id_token, error=error)
