import asyncio
from urllib.parse import unquote
from uuid import uuid4

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from gable.documents.files import normalize_name
from gable.documents.models import MAX_DOCUMENT_COUNT, MAX_NAME_LENGTH, Document
from tests.factories import link_partners
from tests.support import list_stored_files
from tests.threads.factories import PDF_CONTENT, list_documents, post_document, upload_document

MAX_FILE_BYTES = 20 * 1024 * 1024
JPEG_CONTENT = b"\xff\xd8\xff\xe0\x00\x10JFIF\x00"
PNG_CONTENT = b"\x89PNG\r\n\x1a\n\x00\x00\x00\rIHDR"


async def insert_documents(context, owner, document_count):
    async with context.begin_transaction() as session:
        session.add_all(
            Document(
                owner_id=owner.user.id,
                stage_index=1,
                name="Statement.pdf",
                mime_type="application/pdf",
                size_bytes=1,
                storage_path=uuid4().hex,
            )
            for _ in range(document_count)
        )


async def test_new_account_has_no_documents(buyer):
    assert (await buyer.get("/documents")).json() == {"items": [], "remainingCount": 200}


async def test_download_returns_uploaded_bytes(buyer):
    document_id = await upload_document(buyer)

    response = await buyer.get(f"/documents/{document_id}/file")

    assert (response.content, response.headers["content-type"]) == (PDF_CONTENT, "application/pdf")


@pytest.mark.parametrize(
    ("filename", "content", "expected_name", "expected_mime_type"),
    [
        ("SCAN.PDF", PDF_CONTENT, "SCAN.pdf", "application/pdf"),
        ("photo.png", JPEG_CONTENT, "photo.jpg", "image/jpeg"),
        ("page.html", PNG_CONTENT, "page.html.png", "image/png"),
    ],
)
async def test_type_comes_from_content(buyer, filename, content, expected_name, expected_mime_type):
    document = (await post_document(buyer, filename=filename, content=content)).json()

    assert (document["name"], document["mimeType"]) == (expected_name, expected_mime_type)


@pytest.mark.parametrize(
    ("content", "expected_status", "expected_message"),
    [
        (b"", 422, "empty"),
        (b"<html>%PDF-1.7</html>", 415, "PDF, JPG or PNG"),
        (b"GIF89a\x01\x00", 415, "PDF, JPG or PNG"),
        (PDF_CONTENT.ljust(MAX_FILE_BYTES + 1), 413, "20 MB"),
        (PDF_CONTENT.ljust(MAX_FILE_BYTES + 1024 * 1024), 413, "20 MB"),
    ],
    ids=["empty", "html", "gif", "one_byte_over", "over_body_limit"],
)
async def test_refusal_names_cause_and_stores_nothing(
    context, buyer, content, expected_status, expected_message
):
    response = await post_document(buyer, content=content)

    assert response.status_code == expected_status
    assert expected_message in response.json()["message"]
    assert list_stored_files(context) == []


async def test_file_of_exactly_20_megabytes_is_accepted(buyer):
    response = await post_document(buyer, content=PDF_CONTENT.ljust(MAX_FILE_BYTES))

    assert response.json()["sizeBytes"] == MAX_FILE_BYTES


@pytest.mark.parametrize("stage_index", ["", 0, 8])
async def test_upload_requires_valid_stage(context, buyer, stage_index):
    response = await post_document(buyer, stageIndex=stage_index)

    assert "stageIndex" in response.json()["fieldErrors"]
    assert list_stored_files(context) == []


async def test_professional_cannot_upload_outside_thread(lawyer):
    assert (await post_document(lawyer)).status_code == 403


@pytest.mark.parametrize(
    ("name", "expected_name"),
    [
        ("Relevé de compte 👩‍💼.PDF", "Relevé de compte 👩‍💼.pdf"),
        ('Tom\'s "final"; v2.pdf', 'Tom\'s "final"; v2.pdf'),
        ("../../etc/passwd", "etc-passwd.pdf"),
        ("..\\Payslips 01/2027.pdf", "Payslips 01-2027.pdf"),
        ("a\r\nSet-Cookie: b.pdf", "a Set-Cookie: b.pdf"),
        (".pdf", "Document.pdf"),
    ],
)
async def test_name_is_harmless_in_download_header(buyer, name, expected_name):
    document_id = await upload_document(buyer, name=name)

    header = (await buyer.get(f"/documents/{document_id}/file")).headers["content-disposition"]

    encoded_name = header.removeprefix("attachment; filename*=UTF-8''")
    assert unquote(encoded_name) == expected_name
    assert not set(encoded_name) & set("\"'; /\\\r\n")


@settings(derandomize=True, database=None, deadline=None)
@given(st.text(max_size=300))
def test_normalized_name_is_one_bounded_path_segment(name):
    normalized = normalize_name(name, "application/pdf")

    assert len(normalized) <= MAX_NAME_LENGTH
    assert not normalized.startswith(".")
    assert not set(normalized) & set("/\\\r\n\0")


async def test_repeated_upload_stores_one_document(context, buyer):
    document_id = str(uuid4())

    await asyncio.gather(*(upload_document(buyer, id=document_id) for _ in range(3)))

    assert len(await list_documents(buyer)) == len(list_stored_files(context)) == 1


async def test_id_of_another_users_document_is_refused(buyer, other_buyer):
    document_id = await upload_document(buyer)

    assert (await post_document(other_buyer, id=document_id)).status_code == 409


async def test_limit_holds_under_parallel_uploads_from_three_users(
    context, buyer, other_buyer, lawyer, thread_id
):
    await link_partners(buyer, other_buyer)
    await insert_documents(context, other_buyer, MAX_DOCUMENT_COUNT - 2)

    responses = await asyncio.gather(
        *(post_document(client) for client in [buyer, other_buyer] * 3),
        *(post_document(lawyer, threadId=thread_id) for _ in range(3)),
    )

    refusals = [response.json()["message"] for response in responses if response.is_error]
    assert refusals == ["Documents is full: a journey holds up to 200 files."] * 7
    assert len(list_stored_files(context)) == 2


async def test_link_past_limit_loses_no_document(context, buyer, other_buyer):
    for client in (buyer, other_buyer):
        await insert_documents(context, client, 150)

    await link_partners(buyer, other_buyer)

    for client in (buyer, other_buyer):
        listing = (await client.get("/documents")).json()
        assert (len(listing["items"]), listing["remainingCount"]) == (150, 0)


async def test_interrupted_upload_leaves_no_row_and_no_file(context, buyer, server_address):
    reader, writer = await asyncio.open_connection(*server_address.split(":"))
    writer.write(
        f"POST /documents HTTP/1.1\r\nHost: gable.test\r\nAuthorization: Bearer {buyer.token}\r\n"
        "Content-Type: multipart/form-data; boundary=b\r\nContent-Length: 5000000\r\n\r\n"
        '--b\r\nContent-Disposition: form-data; name="stageIndex"\r\n\r\n2\r\n'
        '--b\r\nContent-Disposition: form-data; name="file"; filename="a.pdf"\r\n\r\n'.encode()
        + PDF_CONTENT.ljust(2_000_000)
    )
    writer.write_eof()
    await reader.read()
    writer.close()

    assert await list_documents(buyer) == []
    assert list_stored_files(context) == []
