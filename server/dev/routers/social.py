"""An OIDC stand-in. It answers as Google does to an installed app (a code, with PKCE), and as
Apple does to a browser (a form post)."""

import secrets
from html import escape
from typing import Annotated, Literal
from urllib.parse import urlencode

from authlib.oauth2.rfc7636 import create_s256_code_challenge
from fastapi import APIRouter, Form, Query, Response, status
from fastapi.responses import HTMLResponse, JSONResponse, RedirectResponse
from joserfc.jwk import KeySet
from pydantic import BaseModel

from dev.logins import SAM, TEST_EMAIL_SUFFIX
from dev.social import build_claims, get_signing_key, sign_claims
from gable.errors import ForbiddenError
from gable.social.models import ProviderId

PAGE_TEMPLATE = """<!doctype html><html lang="en"><title>{title}</title>
<meta name="viewport" content="width=device-width, initial-scale=1">
<style>
body {{ font: 17px system-ui; max-width: 22rem; margin: 3rem auto; padding: 0 1rem }}
input, button {{ font: inherit; box-sizing: border-box; width: 100%; padding: .7rem }}
button {{ margin-top: .8rem }}
</style><h1>{title}</h1>{body}</html>"""
SIGN_IN_FORM = f"""<p>A local stand-in. It accepts any address that ends in {TEST_EMAIL_SUFFIX}.</p>
<form method="post"><label>Email <input name="email" type="email" value="{SAM.email}"></label>
<button name="action" value="continue">Continue</button>
<button name="action" value="cancel" formnovalidate>Cancel</button></form>"""


class AuthorizationRequest(BaseModel):
    client_id: str
    redirect_uri: str
    response_type: Literal["code", "code id_token"]
    response_mode: Literal["query", "form_post"] = "query"
    state: str
    nonce: str
    code_challenge: str | None = None


router = APIRouter(prefix="/oidc")
grants_by_code: dict[str, tuple[AuthorizationRequest, str]] = {}


@router.get("/keys")
async def get_key_set() -> Response:
    return JSONResponse(KeySet([get_signing_key()]).as_dict(private=False))


@router.get("/{provider}/authorize")
async def show_sign_in_form(provider: ProviderId) -> Response:
    title = f"{provider.title()} sign-in"
    return HTMLResponse(PAGE_TEMPLATE.format(title=title, body=SIGN_IN_FORM))


@router.post("/{provider}/authorize")
async def authorize_client(
    provider: ProviderId,
    request: Annotated[AuthorizationRequest, Query()],
    action: Annotated[Literal["continue", "cancel"], Form()],
    email: Annotated[str, Form()] = "",
) -> Response:
    if action == "cancel":
        error = "user_cancelled_authorize" if provider == "apple" else "access_denied"
        return respond_to_client(request, {"error": error})
    if not email.endswith(TEST_EMAIL_SUFFIX):
        raise ForbiddenError(f"A test login's address ends in {TEST_EMAIL_SUFFIX}.")
    id_token = sign_claims(
        build_claims(provider, client_id=request.client_id, email=email, nonce=request.nonce)
    )
    code = secrets.token_urlsafe()
    if request.response_type == "code id_token":
        return respond_to_client(request, {"code": code, "id_token": id_token})
    grants_by_code[code] = (request, id_token)
    return respond_to_client(request, {"code": code})


@router.post("/token")
async def exchange_code(
    code: Annotated[str, Form()],
    client_id: Annotated[str, Form()],
    redirect_uri: Annotated[str, Form()],
    code_verifier: Annotated[str, Form()],
) -> Response:
    request, id_token = grants_by_code.pop(code, (None, None))
    code_challenge = create_s256_code_challenge(code_verifier)  # type: ignore[no-untyped-call]
    received = (client_id, redirect_uri, code_challenge)
    if not request or received != (request.client_id, request.redirect_uri, request.code_challenge):
        return JSONResponse({"error": "invalid_grant"}, status.HTTP_400_BAD_REQUEST)
    return JSONResponse(
        {"access_token": secrets.token_urlsafe(), "token_type": "Bearer", "id_token": id_token}
    )


def respond_to_client(request: AuthorizationRequest, result: dict[str, str]) -> Response:
    fields = {**result, "state": request.state}
    if request.response_mode == "query":
        url = f"{request.redirect_uri}?{urlencode(fields)}"
        return RedirectResponse(url, status.HTTP_303_SEE_OTHER)
    inputs = "".join(
        f'<input type="hidden" name="{name}" value="{escape(value)}">'
        for name, value in fields.items()
    )
    form = f'<form method="post" action="{escape(request.redirect_uri)}">{inputs}</form>'
    body = f"{form}<script>document.forms[0].submit()</script>"
    return HTMLResponse(PAGE_TEMPLATE.format(title="Returning to Gable", body=body))
