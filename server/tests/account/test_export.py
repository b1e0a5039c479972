import json
from io import BytesIO
from zipfile import ZipFile

import pytest

from tests.support import list_stored_files
from tests.threads.factories import PDF_CONTENT, upload_document

pytestmark = pytest.mark.usefixtures("populated_accounts")


async def download_export(client):
    """Return the archive's contents by entry name."""
    response = await client.get("/me/export")
    assert response.headers["content-type"] == "application/zip"
    with ZipFile(BytesIO(response.content)) as archive:
        return {name: archive.read(name) for name in archive.namelist()}


def read_records(entries, name):
    return json.loads(entries[f"records/{name}.json"])


async def test_export_has_every_kind_of_record(buyer):
    entries = await download_export(buyer)

    expected_names = [
        "alertMatches",
        "alerts",
        "budget",
        "documents",
        "journey",
        "messages",
        "mutedNotifications",
        "photo",
        "preferences",
        "property",
        "questions",
        "rating",
        "savedHome",
        "scenario",
        "signInProviders",
        "stage",
        "task",
    ]
    assert sorted(name for name in entries if name.endswith(".json")) == [
        "account.json",
        *(f"records/{name}.json" for name in expected_names),
    ]
    assert json.loads(entries["account.json"])["email"] == buyer.user.email
    assert read_records(entries, "budget") == [{"key": "current", "income": "41111"}]


async def test_export_has_the_files_that_its_records_name(buyer):
    entries = await download_export(buyer)

    documents = read_records(entries, "documents")
    photos = read_records(entries, "photo")
    assert {
        entries[document["file"]].removeprefix(PDF_CONTENT).decode() for document in documents
    } == {
        "Priya private payslip.pdf",
        "Floor plan.pdf",
        "Quote.pdf",
    }
    assert [entries[f"photos/{photo['key']}.jpg"] for photo in photos] == [b"photo", b"photo"]


async def test_export_has_both_sides_of_a_conversation(buyer):
    messages = read_records(await download_export(buyer), "messages")

    assert [(m["conversationWith"], m["isSentByYou"], m["text"]) for m in messages] == [
        ("Hannah", True, "Priya private message"),
        ("Hannah", False, "Hannah private message"),
    ]


async def test_export_has_nothing_private_to_the_partner(buyer, other_buyer):
    content = b"".join((await download_export(other_buyer)).values()).decode()

    assert "Tom private question" in content
    for private_text in ["Priya private", "Hannah private", '"41111"', buyer.user.email]:
        assert private_text not in content


async def test_professionals_export_has_only_the_documents_they_sent(professional, buyer):
    entries = await download_export(professional)

    assert [document["name"] for document in read_records(entries, "documents")] == ["Quote.pdf"]
    assert read_records(entries, "professionalProfile")[0]["firm"] == "Heaton Law"
    assert buyer.user.email.encode() not in b"".join(entries.values())


async def test_document_name_cannot_leave_its_directory(other_buyer):
    await upload_document(other_buyer, filename="../..\\../évier.pdf")

    names = [name for name in await download_export(other_buyer) if "évier" in name]

    assert [(name.count("/"), "\\" in name) for name in names] == [(1, False)]


async def test_export_is_a_valid_archive_when_files_are_deleted_meanwhile(buyer, context):
    for path in list_stored_files(context):
        path.unlink()

    assert all(name.endswith(".json") for name in await download_export(buyer))
