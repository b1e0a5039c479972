import time
from hashlib import sha256
from urllib.parse import parse_qs
from uuid import uuid4

import pytest
from authlib.oauth2.rfc7636 import create_s256_code_challenge
from httpx2 import URL, AsyncClient
from joserfc import jwt
from joserfc.jwk import OctKey, RSAKey

from dev.social import build_claims, create_stand_in_settings, get_signing_key, sign_claims

CLIENT_IDS = {"google": "gable-ios", "apple": "gable-services"}
EMAIL = "nia@example.com"


def hash_nonce(nonce):
    return sha256(nonce.encode()).hexdigest()


def build_sign_in(provider="google", *, sign=sign_claims, **overrides):
    nonce = str(uuid4())
    claims = build_claims(
        provider, client_id=CLIENT_IDS[provider], email=EMAIL, nonce=hash_nonce(nonce)
    )
    present_claims = {name: value for name, value in (claims | overrides).items() if value != ...}
    return {"idToken": sign(present_claims), "nonce": nonce}


async def verify(client, body, provider="google"):
    return await client.post(f"/auth/social/{provider}/verify", json=body)


@pytest.mark.parametrize("provider", ["google", "apple"])
async def test_valid_token_starts_session_for_new_account(client, provider):
    token = (await verify(client, build_sign_in(provider), provider)).json()["token"]

    user = (await client.get("/me", headers={"Authorization": f"Bearer {token}"})).json()

    assert (user["email"], user["isOnboarded"]) == (EMAIL, False)


async def test_verified_email_joins_existing_account(client, buyer):
    response = await verify(client, build_sign_in(email=buyer.user.email.upper()))

    assert response.json()["user"]["id"] == str(buyer.user.id)


@pytest.mark.parametrize("email_verified", [False, "false", ...])
@pytest.mark.parametrize("has_account", [True, False])
async def test_unverified_email_is_refused(client, buyer, email_verified, has_account):
    email = buyer.user.email if has_account else EMAIL

    response = await verify(client, build_sign_in(email=email, email_verified=email_verified))

    assert (response.status_code, response.json()["code"]) == (400, "email_not_verified")


async def test_known_identity_survives_change_of_email(client):
    first = await verify(client, build_sign_in())

    second = await verify(client, build_sign_in(email="changed@example.com"))

    assert second.json()["user"] == first.json()["user"]


def sign_with_other_key(claims):
    header = {"alg": "RS256", "kid": get_signing_key().kid}
    return jwt.encode(header, claims, RSAKey.generate_key(2048))


def sign_with_shared_secret(claims):
    header = {"alg": "HS256", "kid": get_signing_key().kid}
    return jwt.encode(header, claims, OctKey.generate_key(256))


INVALID_TOKENS = {
    "other_key": {"sign": sign_with_other_key},
    "other_algorithm": {"sign": sign_with_shared_secret},
    "not_a_jwt": {"sign": lambda claims: "a.b.c"},
    "empty": {"sign": lambda claims: ""},
    "other_issuer": {"iss": "https://apple.stand-in.invalid"},
    "other_audience": {"aud": "another-app", "azp": "gable-ios"},
    "other_nonce": {"nonce": hash_nonce("another")},
    "missing_nonce": {"nonce": ..., "nonce_supported": False},
    "expired": {"exp": int(time.time()) - 120},
    "missing_expiry": {"exp": ...},
}


@pytest.mark.parametrize("overrides", INVALID_TOKENS.values(), ids=INVALID_TOKENS)
async def test_invalid_token_is_refused(client, overrides):
    response = await verify(client, build_sign_in(**overrides))

    assert (response.status_code, response.json()["code"]) == (400, "invalid_id_token")


async def test_token_alone_does_not_sign_in(client):
    body = build_sign_in()

    response = await verify(client, body | {"nonce": hash_nonce(body["nonce"])})

    assert response.json()["code"] == "invalid_id_token"


async def test_token_signs_in_once(client):
    body = build_sign_in()
    await verify(client, body)

    assert (await verify(client, body)).json()["code"] == "invalid_id_token"


async def test_unavailable_key_set_is_a_retryable_error(client, context, stand_in_url):
    context.settings.social = create_stand_in_settings(f"{stand_in_url}/missing")

    assert (await verify(client, build_sign_in())).status_code == 503


async def test_code_flow_signs_in_through_stand_in(client, stand_in_url):
    nonce, code_verifier = str(uuid4()), uuid4().hex * 2
    client_fields = {"client_id": "gable-android", "redirect_uri": "gable://oauthredirect"}
    query = client_fields | {
        "response_type": "code",
        "state": "state",
        "nonce": hash_nonce(nonce),
        "code_challenge": create_s256_code_challenge(code_verifier),
    }
    async with AsyncClient(base_url=f"{stand_in_url}/dev/oidc", trust_env=False) as browser:
        form = {"action": "continue", "email": EMAIL}
        redirect = await browser.post("/google/authorize", params=query, data=form)
        code = URL(redirect.headers["location"]).params["code"]
        exchange = client_fields | {"code": code, "code_verifier": code_verifier}
        tokens = (await browser.post("/token", data=exchange)).json()

    response = await verify(client, {"idToken": tokens["id_token"], "nonce": nonce})

    assert response.json()["user"]["email"] == EMAIL


@pytest.mark.parametrize("result", [{"id_token": "a.b.c"}, {"error": "user_cancelled_authorize"}])
async def test_apple_callback_relays_result_to_app(client, result):
    form = {"state": "random gable://oauthredirect", **result}

    response = await client.post("/auth/social/apple/callback", data=form)

    app_url, _, fragment = response.headers["location"].partition("#")
    assert (response.status_code, app_url) == (303, "gable://oauthredirect")
    assert parse_qs(fragment) == {name: [value] for name, value in form.items()}
