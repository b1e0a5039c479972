from datetime import timedelta
from io import BytesIO
from unittest.mock import patch

import pytest
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from gable.documents.models import Document
from gable.files.jobs import resolve_pending_files
from gable.files.service import release_files
from gable.models import metadata
from tests.factories import create_photo, save_manual_home
from tests.support import list_stored_files, skip_transaction_callbacks
from tests.threads.factories import PDF_CONTENT, list_documents, post_document, upload_document


async def resolve_all_pending_files(context):
    await resolve_pending_files(context, min_age=timedelta())


async def test_file_without_a_row_is_deleted(context):
    await context.storage.save(BytesIO(b"deed"))

    await resolve_all_pending_files(context)

    assert list_stored_files(context) == []


async def test_file_of_a_running_transaction_is_kept(context):
    storage_path = await context.storage.save(BytesIO(b"deed"))

    await resolve_pending_files(context)

    assert context.storage.directory / storage_path in list_stored_files(context)


async def test_unmarked_file_is_kept_without_a_row(context):
    await context.storage.clear_pending(await context.storage.save(BytesIO(b"deed")))

    await resolve_all_pending_files(context)

    assert len(list_stored_files(context)) == 1


async def test_uploads_survive_a_crash_after_their_commit(context, buyer):
    with skip_transaction_callbacks():
        await upload_document(buyer)
        await create_photo(context, buyer, await save_manual_home(buyer))

    await resolve_all_pending_files(context)

    contents = sorted(path.read_bytes() for path in list_stored_files(context))
    assert contents == [PDF_CONTENT, b"photo"]


async def test_deletion_is_completed_after_a_crash(context, buyer):
    document_id = await upload_document(buyer)
    with skip_transaction_callbacks():
        await buyer.delete(f"/documents/{document_id}")

    await resolve_all_pending_files(context)

    assert list_stored_files(context) == []


async def test_rolled_back_release_keeps_the_file(context, buyer):
    await upload_document(buyer)
    with pytest.raises(RuntimeError):
        async with context.begin_transaction() as session:
            storage_paths = await session.scalars(select(Document.storage_path))
            await release_files(session, storage=context.storage, storage_paths=storage_paths)
            raise RuntimeError

    await resolve_all_pending_files(context)

    assert [path.read_bytes() for path in list_stored_files(context)] == [PDF_CONTENT]


async def test_upload_keeps_its_file_when_the_reply_to_its_commit_is_lost(buyer):
    commit = AsyncSession.commit

    async def commit_and_disconnect(session):
        has_document = await session.scalar(select(Document.id))
        await commit(session)
        if has_document:
            raise ConnectionResetError

    with patch.object(AsyncSession, "commit", commit_and_disconnect):
        assert (await post_document(buyer)).status_code == 503

    [document] = await list_documents(buyer)
    assert (await buyer.get(f"/documents/{document['id']}/file")).content == PDF_CONTENT


def test_job_knows_every_table_that_names_a_file():
    names = {name for name, table in metadata.tables.items() if "storage_path" in table.columns}

    assert names == {"documents", "photos"}
