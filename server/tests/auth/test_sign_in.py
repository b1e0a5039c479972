import asyncio
import logging
import re
from datetime import timedelta

import jwt
import pytest
from sqlalchemy import select, update

from gable.auth.models import SignInCode
from gable.clock import get_current_time
from gable.logs import configure_logging
from gable.rate_limits.models import RateLimitCounter

EMAIL = "priya@example.com"


@pytest.fixture
def request_code(client, context):
    async def request(email=EMAIL):
        response = await client.post("/auth/email/request", json={"email": email})
        assert response.status_code == 204
        return re.search(r"\d{6}", context.mailer.sent[-1].body)[0]

    return request


@pytest.fixture
def verify_code(client):
    return lambda code, email=EMAIL: client.post(
        "/auth/email/verify", json={"email": email, "code": code}
    )


def get_wrong_code(code):
    return "000000" if code != "000000" else "111111"


async def expire_rows(context, model):
    async with context.begin_transaction() as session:
        await session.execute(update(model).values(expires_at=get_current_time()))


async def test_code_signs_in_a_new_account(client, request_code, verify_code):
    token = (await verify_code(await request_code())).json()["token"]

    user = (await client.get("/me", headers={"Authorization": f"Bearer {token}"})).json()

    assert (user["email"], user["isOnboarded"]) == (EMAIL, False)


async def test_email_case_and_spaces_reach_the_same_account(
    create_client, request_code, verify_code
):
    existing = await create_client(email=EMAIL)
    code = await request_code(" Priya@Example.COM ")

    response = await verify_code(f"{code[:3]} {code[3:]}")

    assert response.json()["user"]["id"] == str(existing.user.id)


async def test_accented_email_is_a_different_account(create_client, request_code, verify_code):
    existing = await create_client(email="jose@example.com")

    response = await verify_code(await request_code("josé@example.com"), "josé@example.com")

    assert response.json()["user"]["id"] != str(existing.user.id)


@pytest.mark.parametrize("email", ["priya", "a@example.com\nBcc: b@example.com", ""])
async def test_invalid_email_is_refused(client, email):
    response = await client.post("/auth/email/request", json={"email": email})

    assert response.json()["fieldErrors"] == {
        "email": "Enter an email address like name@example.com."
    }


async def test_wrong_code_is_a_400(request_code, verify_code):
    response = await verify_code(get_wrong_code(await request_code()))

    assert (response.status_code, response.json()["code"]) == (400, "wrong_code")


async def test_code_works_once_even_in_parallel(request_code, verify_code):
    code = await request_code()

    responses = await asyncio.gather(verify_code(code), verify_code(code))

    assert sorted(response.status_code for response in responses) == [200, 400]


async def test_expired_code_is_refused(context, request_code, verify_code):
    code = await request_code()
    await expire_rows(context, SignInCode)

    assert (await verify_code(code)).json()["code"] == "code_expired"


async def test_five_parallel_wrong_guesses_invalidate_the_code(request_code, verify_code):
    code = await request_code()

    responses = await asyncio.gather(*(verify_code(get_wrong_code(code)) for _ in range(8)))

    assert [response.json()["code"] for response in responses].count("wrong_code") == 5
    assert (await verify_code(code)).json()["code"] == "too_many_attempts"


async def test_code_is_stored_as_an_argon2_hash(context, request_code):
    await request_code()

    async with context.begin_transaction() as session:
        assert (await session.scalar(select(SignInCode.code_hash))).startswith("$argon2id$")


async def test_requests_are_limited_per_email(client):
    responses = await asyncio.gather(
        *(client.post("/auth/email/request", json={"email": EMAIL}) for _ in range(11))
    )

    assert sorted(response.status_code for response in responses) == [204] * 10 + [429]


async def test_address_limit_holds_until_its_window_ends(client, context, request_code):
    context.settings.hourly_requests_per_address = 1
    await request_code("tom@example.com")

    response = await client.post("/auth/email/request", json={"email": EMAIL})
    assert response.status_code == 429

    await expire_rows(context, RateLimitCounter)
    assert await request_code()


async def test_sign_out_revokes_the_token(buyer):
    await buyer.post("/auth/sign-out")

    assert (await buyer.get("/me")).status_code == 401


async def test_sign_out_leaves_other_devices_signed_in(buyer, create_client):
    second_device = await create_client(email=buyer.user.email)

    await buyer.post("/auth/sign-out")

    assert (await second_device.get("/me")).status_code == 200


@pytest.mark.parametrize("forgery", ["other_key", "unsigned", "expired"])
async def test_invalid_token_is_refused(buyer, context, forgery):
    claims = jwt.decode(buyer.token, options={"verify_signature": False})
    expired_claims = claims | {"exp": get_current_time() - timedelta(seconds=1)}
    tokens = {
        "other_key": jwt.encode(claims, "k" * 32),
        "unsigned": jwt.encode(claims, None, "none"),
        "expired": jwt.encode(expired_claims, context.settings.jwt_secret.get_secret_value()),
    }

    response = await buyer.get("/me", headers={"Authorization": f"Bearer {tokens[forgery]}"})

    assert response.status_code == 401


async def test_token_and_code_never_reach_a_log(request_code, verify_code, open_socket, caplog):
    configure_logging()
    caplog.set_level(logging.INFO)

    code = await request_code()
    token = (await verify_code(code)).json()["token"]
    await (await open_socket(token)).receive_pending_frames()

    assert "WebSocket /ws" in caplog.text
    assert token not in caplog.text
    assert code not in caplog.text
