"""Linked buyers and their lawyer, who have rows in every table that can refer to a user."""

from io import BytesIO
from uuid import UUID, uuid4

import pytest

from gable.alerts.models import AlertMatch
from gable.clock import get_current_time
from gable.documents.models import Document
from gable.push.factory import create_push_gateway
from gable.social.models import SocialIdentity
from gable.threads.models import Message, Thread, ThreadParticipant
from tests.factories import create_feed_property, create_photo, link_partners, save_manual_home
from tests.professionals.factories import save_profile


async def send_request(client, method, url, body=None):
    response = await client.request(method, url, json=body)
    assert response.is_success, response.text


async def add_rows(context, *rows):
    """Flushes one at a time, in the order of their foreign keys."""
    async with context.begin_transaction() as session:
        for row in rows:
            session.add(row)
            await session.flush()


async def build_document(context, *, owner, uploader, name, is_shared=False):
    """The file's content is the document's name."""
    return Document(
        id=uuid4(),
        owner_id=owner.user.id,
        uploaded_by=uploader.user.id,
        stage_index=4,
        name=name,
        mime_type="application/pdf",
        size_bytes=len(name),
        storage_path=await context.storage.save(BytesIO(name.encode())),
        is_shared_with_partner=is_shared,
    )


async def add_account_data(context, client):
    user = client.user
    await send_request(client, "POST", "/auth/email/request", {"email": user.email})
    await send_request(client, "PUT", f"/push/installations/{uuid4()}")
    await send_request(client, "PATCH", "/me/notification-settings", {"reminder": False})
    await add_rows(context, SocialIdentity(provider="google", subject=uuid4().hex, user_id=user.id))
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
    await add_rows(
        context,
        AlertMatch(user_id=user.id, property_id=listing_id, matched_at=get_current_time()),
        await build_document(context, owner=client, uploader=client, name=f"{prefix} payslip.pdf"),
    )


async def add_thread(context, *, buyer, professional):
    document = await build_document(context, owner=buyer, uploader=professional, name="Quote.pdf")
    thread = Thread(
        id=uuid4(), buyer_id=buyer.user.id, professional_id=professional.user.id, last_sequence=2
    )
    users = [buyer.user, professional.user]
    participants = [ThreadParticipant(thread_id=thread.id, user_id=user.id) for user in users]
    messages = [
        Message(
            id=uuid4(),
            thread_id=thread.id,
            sequence=sequence,
            sender_id=user.id,
            text=f"{user.display_name} private message",
            has_attachment=document_id is not None,
            document_id=document_id,
        )
        for sequence, user, document_id in zip([1, 2], users, [None, document.id], strict=True)
    ]
    await add_rows(context, document, thread, *participants, *messages)


@pytest.fixture
async def populated_accounts(context, buyer, other_buyer, professional):
    context.push_gateway = create_push_gateway()
    for client in (buyer, other_buyer, professional):
        await add_account_data(context, client)
    await add_buyer_data(context, buyer, income="41111")
    await add_buyer_data(context, other_buyer, income="52222")
    await link_partners(buyer, other_buyer)
    shared_document = await build_document(
        context, owner=buyer, uploader=buyer, name="Floor plan.pdf", is_shared=True
    )
    await add_rows(context, shared_document)
    await save_profile(professional)
    await add_thread(context, buyer=buyer, professional=professional)
