import pytest

from tests.factories import link_partners
from tests.support import list_stored_files
from tests.threads.factories import (
    OUTSIDER_KINDS,
    PDF_CONTENT,
    attach_document,
    build_message,
    create_message,
    create_outsider,
    create_professional,
    list_documents,
    list_messages,
    start_thread,
    upload_document,
)


async def download(client, document_id):
    return await client.get(f"/documents/{document_id}/file")


async def update(client, document_id, **fields):
    return await client.patch(f"/documents/{document_id}", json=fields)


async def send_attachment_for_error(socket, thread_id, document_id):
    await socket.send_frame("message.send", build_message(thread_id, documentId=document_id))
    return (await socket.receive_data("error"))["code"]


@pytest.fixture
async def shared_document_id(buyer, other_buyer):
    """A document of `buyer`, shared with their partner `other_buyer`."""
    await link_partners(buyer, other_buyer)
    document_id = await upload_document(buyer)
    await update(buyer, document_id, isSharedWithPartner=True)
    return document_id


@pytest.mark.parametrize("kind", OUTSIDER_KINDS)
async def test_document_is_not_found_for_outsider(create_client, context, buyer, thread_id, kind):
    document_id = await attach_document(context, buyer, thread_id)
    outsider = await create_outsider(create_client, context, buyer=buyer, kind=kind)

    responses = [
        await download(outsider, document_id),
        await update(outsider, document_id, name="Mine"),
        await outsider.delete(f"/documents/{document_id}"),
    ]

    assert {response.status_code for response in responses} == {404}


async def test_owner_renames_and_moves_document(buyer):
    document_id = await upload_document(buyer)

    await update(buyer, document_id, name="March payslip", stageIndex=6)

    [document] = await list_documents(buyer)
    assert (document["name"], document["stageIndex"]) == ("March payslip.pdf", 6)


async def test_delete_removes_file_and_keeps_message(context, buyer, lawyer, thread_id):
    document_id = await attach_document(context, buyer, thread_id)

    await buyer.delete(f"/documents/{document_id}")

    message = (await list_messages(lawyer, thread_id))[-1]
    assert (message["hasAttachment"], message["document"]) == (True, None)
    assert list_stored_files(context) == []


async def test_change_is_published_to_recipient(context, buyer, lawyer, thread_id, open_socket):
    document_id = await attach_document(context, buyer, thread_id)
    socket = await open_socket(lawyer.token)

    await buyer.delete(f"/documents/{document_id}")

    assert await socket.receive_data("document.changed") == {}


@pytest.mark.parametrize(("kind", "stage_index"), [("broker", 2), ("lawyer", 4), ("surveyor", 5)])
async def test_attachments_from_both_sides_are_filed_by_kind(
    create_client, context, buyer, kind, stage_index
):
    professional = await create_professional(create_client, kind=kind, display_name="Alex")
    thread_id = await start_thread(context, buyer, professional)

    await attach_document(context, buyer, thread_id)
    await attach_document(context, professional, thread_id)

    documents = await list_documents(buyer)
    assert [(item["stageIndex"], item["receivedFrom"], item["sentTo"]) for item in documents] == [
        (stage_index, "Alex", []),
        (stage_index, None, ["Alex"]),
    ]


async def test_professional_sees_document_only_once_attached(context, buyer, lawyer, thread_id):
    document_id = await upload_document(buyer, threadId=thread_id)
    assert (await download(lawyer, document_id)).status_code == 404

    await create_message(context, buyer, thread_id, document_id=document_id)

    assert (await download(lawyer, document_id)).content == PDF_CONTENT


async def test_professional_cannot_change_document_they_sent(context, lawyer, thread_id):
    document_id = await attach_document(context, lawyer, thread_id)

    assert (await lawyer.delete(f"/documents/{document_id}")).status_code == 403


async def test_professional_cannot_attach_private_document(buyer, lawyer, thread_id, open_socket):
    document_id = await upload_document(buyer)
    socket = await open_socket(lawyer.token)

    assert await send_attachment_for_error(socket, thread_id, document_id) == "not_found"


async def test_professional_cannot_forward_document_to_another_buyer(
    context, other_buyer, lawyer, thread_id, open_socket
):
    document_id = await attach_document(context, lawyer, thread_id)
    other_thread_id = await start_thread(context, other_buyer, lawyer)
    socket = await open_socket(lawyer.token)

    assert await send_attachment_for_error(socket, other_thread_id, document_id) == "not_found"


async def test_document_is_private_from_partner_by_default(buyer, other_buyer):
    document_id = await upload_document(buyer)

    await link_partners(buyer, other_buyer)

    assert await list_documents(other_buyer) == []
    assert (await download(other_buyer, document_id)).status_code == 404


async def test_sharing_requires_partner(buyer):
    response = await update(buyer, await upload_document(buyer), isSharedWithPartner=True)

    assert response.json()["code"] == "no_partner"


async def test_partner_reads_but_cannot_change_shared_document(other_buyer, shared_document_id):
    assert (await download(other_buyer, shared_document_id)).content == PDF_CONTENT
    assert (await update(other_buyer, shared_document_id, name="Mine")).status_code == 403


async def test_partner_cannot_attach_shared_document(
    context, other_buyer, lawyer, shared_document_id, open_socket
):
    thread_id = await start_thread(context, other_buyer, lawyer)
    socket = await open_socket(other_buyer.token)

    code = await send_attachment_for_error(socket, thread_id, shared_document_id)

    assert code == "not_document_owner"


async def test_partner_does_not_see_recipients(
    context, buyer, other_buyer, thread_id, shared_document_id
):
    await create_message(context, buyer, thread_id, document_id=shared_document_id)

    assert (await list_documents(other_buyer))[0]["sentTo"] == []


async def test_switching_sharing_off_hides_document(buyer, other_buyer, shared_document_id):
    await update(buyer, shared_document_id, isSharedWithPartner=False)

    assert (await download(other_buyer, shared_document_id)).status_code == 404


async def test_unlink_copies_only_shared_documents_and_stops_sharing(
    buyer, other_buyer, shared_document_id
):
    await upload_document(buyer, filename="Passport.pdf")

    await other_buyer.delete("/partner/link")

    [copy] = await list_documents(other_buyer)
    assert (copy["name"], copy["ownerId"]) == ("Payslip.pdf", str(other_buyer.user.id))
    assert not any(item["isSharedWithPartner"] for item in [copy, *await list_documents(buyer)])
    assert (await download(other_buyer, shared_document_id)).status_code == 404


async def test_deleting_one_copy_leaves_the_other_whole(buyer, other_buyer, shared_document_id):
    await buyer.delete("/partner/link")

    await buyer.delete(f"/documents/{shared_document_id}")

    [copy] = await list_documents(other_buyer)
    assert (await download(other_buyer, copy["id"])).content == PDF_CONTENT


async def test_unlink_succeeds_when_file_is_lost(context, buyer, shared_document_id):
    list_stored_files(context)[0].unlink()

    assert (await buyer.delete("/partner/link")).is_success
