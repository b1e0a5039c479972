import pytest
from pydantic import ValidationError

from gable.config import Settings
from gable.social.settings import SocialSettings

APPLE_BROWSER_CLIENT = {
    "apple_services_id": "com.example.gable.web",
    "apple_return_url": "https://api.example.com/auth/social/apple/callback",
}


async def list_providers(client, platform):
    response = await client.get("/auth/social/providers", params={"platform": platform})
    return response.json()["items"]


@pytest.mark.parametrize(
    ("settings", "platform", "expected"),
    [
        ({}, "ios", []),
        ({"google_ios_client_id": "id"}, "ios", [("google", "code")]),
        ({"google_ios_client_id": "id"}, "android", []),
        ({"apple_bundle_id": "id"}, "android", []),
        ({"apple_bundle_id": "id", **APPLE_BROWSER_CLIENT}, "ios", [("apple", "native")]),
        ({"apple_bundle_id": "id", **APPLE_BROWSER_CLIENT}, "android", [("apple", "form_post")]),
    ],
)
async def test_lists_only_configured_providers(client, context, settings, platform, expected):
    context.settings.social = SocialSettings(**settings)

    providers = await list_providers(client, platform)

    assert [(provider["id"], provider["flow"]) for provider in providers] == expected


async def test_relative_endpoint_uses_the_address_that_the_app_called(client):
    apple, _ = await list_providers(client, "ios")

    assert apple["authorizationEndpoint"] == "http://gable.test/dev/oidc/apple/authorize"


async def test_unconfigured_provider_refuses_tokens(client, context):
    context.settings.social = SocialSettings()

    body = {"idToken": "a.b.c", "nonce": "n" * 32}
    response = await client.post("/auth/social/google/verify", json=body)

    assert response.status_code == 404


@pytest.mark.parametrize(
    "state", ["random", "random https://example.com", "random http://gable://"]
)
async def test_apple_callback_redirects_only_to_the_app(client, context, state):
    context.settings.social = SocialSettings(**APPLE_BROWSER_CLIENT)

    form = {"state": state, "id_token": "a.b.c"}
    response = await client.post("/auth/social/apple/callback", data=form)

    assert (response.status_code, response.json()["code"]) == (400, "invalid_state")


def test_client_ids_are_read_from_the_environment(monkeypatch):
    monkeypatch.setenv("SOCIAL__GOOGLE_IOS_CLIENT_ID", "id")

    assert Settings(_env_file=None).social.google_ios_client_id == "id"


def test_services_id_requires_return_url():
    with pytest.raises(ValidationError, match="SOCIAL__APPLE_RETURN_URL"):
        SocialSettings(apple_services_id="id")
