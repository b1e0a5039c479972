"""Linked buyers and their lawyer, who have rows in every table that can refer to a user."""

from uuid import UUID, uuid4

import pytest

from gable.alerts.models import AlertMatch
from gable.clock import get_current_time
from gable.push.stored_gateway import StoredPushGateway
from gable.social.models import SocialIdentity
from tests.factories import create_feed_property, create_photo, link_partners, save_manual_home
from tests.professionals.factories import save_profile
from tests.threads.factories import PDF_CONTENT, create_message, upload_document


async def send_request(client, method, url, body=None):
    response = await client.request(method, url, json=body)
    assert response.is_success, response.text


async def add_row(context, row):
    async with context.begin_transaction() as session:
        session.add(row)


async def upload_named_document(client, name, **fields):
    """The file's content ends with the document's name."""
    content = PDF_CONTENT + name.encode()
    return await upload_document(client, filename=name, content=content, **fields)


async def add_account_data(context, client):
    user = client.user
    await send_request(client, "POST", "/auth/email/request", {"email": user.email})
    await send_request(client, "PUT", f"/push/installations/{uuid4()}")
    await send_request(client, "PATCH", "/me/notification-settings", {"reminder": False})
    await add_row(context, SocialIdentity(provider="google", subject=uuid4().hex, user_id=user.id))
    async with context.begin_transaction() as session:
        await context.push_gateway.send(
            session, user_id=user.id, kind="alert", title="A match", body="A home", route="/"
        )


async def add_buyer_data(context, client, *, income):
    """Private text starts with the buyer's name and "private"."""
    user = client.user
    prefix = f"{user.display_name} private"
    property_id = await save_manual_home(client, notes="A shared note")
    await create_photo(context, client, property_id)
    await client.edit_record("rating", f"{property_id}:{user.id}", value=4)
    await client.edit_record("task", uuid4(), title="A shared task", stageIndex=1)
    await client.edit_record("budget", "current", income=income)
    await client.edit_record("scenario", uuid4(), name=f"{prefix} scenario", price="250000")
    await client.edit_record("preferences", "current", showPence=True)
    await send_request(client, "POST", "/ask", {"stageIndex": 1, "question": f"{prefix} question"})
    await send_request(client, "POST", "/alerts", {"area": f"{prefix} area"})
    await send_request(client, "POST", "/partner/code")
    listing_id = UUID(await create_feed_property(context))
    match = AlertMatch(user_id=user.id, property_id=listing_id, matched_at=get_current_time())
    await add_row(context, match)
    await upload_named_document(client, f"{prefix} payslip.pdf")


async def add_thread(context, *, buyer, professional):
    response = await buyer.post("/threads", json={"professionalId": str(professional.user.id)})
    thread_id = response.json()["id"]
    await create_message(context, buyer, thread_id, "Priya private message")
    document_id = await upload_named_document(professional, "Quote.pdf", threadId=thread_id)
    await create_message(
        context, professional, thread_id, "Hannah private message", document_id=document_id
    )


@pytest.fixture
async def populated_accounts(context, buyer, other_buyer, professional):
    context.push_gateway = StoredPushGateway()
    for client in (buyer, other_buyer, professional):
        await add_account_data(context, client)
    await add_buyer_data(context, buyer, income="41111")
    await add_buyer_data(context, other_buyer, income="52222")
    await link_partners(buyer, other_buyer)
    document_id = await upload_named_document(buyer, "Floor plan.pdf")
    await send_request(buyer, "PATCH", f"/documents/{document_id}", {"isSharedWithPartner": True})
    await save_profile(professional)
    await add_thread(context, buyer=buyer, professional=professional)
