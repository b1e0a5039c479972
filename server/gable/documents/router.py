from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Form, status
from fastapi.responses import StreamingResponse

from gable.auth.dependencies import CurrentBuyer, CurrentUser
from gable.body_limits import UploadRoute
from gable.dependencies import Context, Session
from gable.documents import service, uploading
from gable.documents.access import get_visible_document
from gable.documents.files import EXTENSIONS_BY_MIME_TYPE, format_content_disposition
from gable.documents.schemas import DocumentList, DocumentSummary, DocumentUpdate, DocumentUpload

router = APIRouter(tags=["documents"], route_class=UploadRoute)


@router.get("/documents")
async def list_documents(buyer: CurrentBuyer, session: Session) -> DocumentList:
    """The caller's documents and those that their partner shares, newest first."""
    return await service.list_documents(session, buyer=buyer)


@router.post("/documents", status_code=status.HTTP_201_CREATED)
async def upload_document(
    upload: Annotated[DocumentUpload, Form(media_type="multipart/form-data")],
    user: CurrentUser,
    context: Context,
    session: Session,
) -> DocumentSummary:
    document = await uploading.upload_document(
        session, storage=context.storage, user=user, upload=upload
    )
    return DocumentSummary.model_validate(document)


@router.get(
    "/documents/{document_id}/file",
    response_class=StreamingResponse,
    responses={200: {"content": {mime_type: {} for mime_type in EXTENSIONS_BY_MIME_TYPE}}},
)
async def download_document(
    document_id: UUID, user: CurrentUser, context: Context, session: Session
) -> StreamingResponse:
    document = await get_visible_document(session, user=user, document_id=document_id)
    return StreamingResponse(
        await context.storage.open(document.storage_path),
        media_type=document.mime_type,
        headers={
            "Content-Disposition": format_content_disposition(document.name),
            "Content-Length": str(document.size_bytes),
            "X-Content-Type-Options": "nosniff",
        },
    )


@router.patch("/documents/{document_id}")
async def update_document(
    document_id: UUID, update: DocumentUpdate, user: CurrentUser, session: Session
) -> DocumentSummary:
    document = await service.update_document(
        session, user=user, document_id=document_id, update=update
    )
    return DocumentSummary.model_validate(document)


@router.delete("/documents/{document_id}", status_code=status.HTTP_204_NO_CONTENT)
async def delete_document(
    document_id: UUID, user: CurrentUser, context: Context, session: Session
) -> None:
    await service.delete_document(
        session, storage=context.storage, user=user, document_id=document_id
    )
