from sqlalchemy.ext.asyncio import AsyncSession

from gable.auth.dependencies import get_current_buyer
from gable.documents import errors
from gable.documents.access import count_remaining_documents
from gable.documents.events import publish_document_change
from gable.documents.files import inspect_upload, normalize_name
from gable.documents.models import Document
from gable.documents.schemas import DocumentUpload
from gable.errors import ConflictError
from gable.files.service import release_files, save_file
from gable.journeys.locking import lock_journey
from gable.professionals.models import ProfessionalKind, ProfessionalProfile
from gable.storage import FileStorage
from gable.threads.access import check_thread_open, lock_thread
from gable.users.models import User
from gable.validation import create_field_error

# Mortgage, Legal and Surveys.
STAGE_INDEXES_BY_KIND: dict[ProfessionalKind, int] = {"broker": 2, "lawyer": 4, "surveyor": 5}


async def upload_document(
    session: AsyncSession, *, storage: FileStorage, user: User, upload: DocumentUpload
) -> Document:
    mime_type, size_bytes = await inspect_upload(upload.file)
    # The file is written before the lock is taken, so that a slow disk delays no other request.
    storage_path = await save_file(session, storage=storage, source=upload.file.file)
    owner, stage_index = await lock_destination(session, user=user, upload=upload)

    if existing := await session.get(Document, upload.id):
        if (existing.uploaded_by, existing.owner_id) != (user.id, owner.id):
            raise ConflictError
        await release_files(session, storage=storage, storage_paths=[storage_path])
        return existing
    if await count_remaining_documents(session, buyer=owner) == 0:
        raise errors.DocumentLimitError

    document = Document(
        id=upload.id,
        owner_id=owner.id,
        stage_index=stage_index,
        name=normalize_name(upload.name or upload.file.filename or "", mime_type),
        mime_type=mime_type,
        size_bytes=size_bytes,
        storage_path=storage_path,
        uploaded_by=user.id,
    )
    session.add(document)
    await session.flush()
    await publish_document_change(session, document=document, owner=owner)
    return document


async def lock_destination(
    session: AsyncSession, *, user: User, upload: DocumentUpload
) -> tuple[User, int]:
    """Lock the journey that `upload` goes to, and return the document's owner and stage index."""
    if upload.thread_id:
        thread = await lock_thread(session, user=user, thread_id=upload.thread_id)
        check_thread_open(thread)
        profile = await session.get_one(ProfessionalProfile, thread.professional_id)
        return await session.get_one(User, thread.buyer_id), STAGE_INDEXES_BY_KIND[profile.kind]
    if upload.stage_index is None:
        raise create_field_error({"stageIndex": "Choose a stage."})
    await lock_journey(session, user=await get_current_buyer(user))
    return user, upload.stage_index
