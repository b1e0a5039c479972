"""Priya's and Tom's documents, and conversations with the sample professionals."""

from dataclasses import dataclass
from datetime import timedelta
from io import BytesIO

from PIL import Image, ImageDraw
from sqlalchemy.ext.asyncio import AsyncSession

from dev.logins import HANNAH, PRIYA, TOM, create_buyer_profile, create_onboarded_user
from gable.clock import get_current_time
from gable.context import AppContext
from gable.documents.files import EXTENSIONS_BY_MIME_TYPE
from gable.documents.models import Document
from gable.files.service import save_file
from gable.threads.access import lock_thread
from gable.threads.messages import append_message
from gable.threads.schemas import MessageInput
from gable.threads.service import get_or_create_thread
from gable.users.models import User
from gable.users.service import get_or_create_user

PAGE_SIZE = (1240, 1754)
DAY_MINUTES = 24 * 60
MIME_TYPES_BY_EXTENSION = {value: key for key, value in EXTENSIONS_BY_MIME_TYPE.items()}

ELLIE_EMAIL = "ellie@example.com"
MARCUS_EMAIL = "marcus@example.com"
BROKER_EMAIL = "aisha.rahman@example.com"


@dataclass(frozen=True)
class SampleDocument:
    name: str
    stage_index: int
    age_days: int
    owner_email: str = PRIYA.email
    uploader_email: str | None = None
    is_shared: bool = False


@dataclass(frozen=True)
class SampleMessage:
    is_from_buyer: bool
    age_minutes: int
    text: str
    document_name: str | None = None
    is_read: bool = True


DOCUMENTS = (
    SampleDocument("Agreement in principle.pdf", 2, 23, uploader_email=BROKER_EMAIL),
    SampleDocument("Payslips.pdf", 2, 27, owner_email=TOM.email, is_shared=True),
    SampleDocument("Alder Road floor plan.png", 3, 2, is_shared=True),
    SampleDocument("Back door damp.jpg", 3, 3, owner_email=TOM.email, is_shared=True),
    SampleDocument("Proof of deposit.pdf", 4, 0),
    SampleDocument("Passport.jpg", 4, 1),
)

MESSAGES_BY_EMAILS = {
    (PRIYA.email, BROKER_EMAIL): (
        SampleMessage(True, 25 * DAY_MINUTES, "Hello Aisha. Could you tell us what we can borrow?"),
        SampleMessage(
            False,
            23 * DAY_MINUTES,
            "Here is your agreement in principle. It lasts 90 days.",
            "Agreement in principle.pdf",
        ),
    ),
    (PRIYA.email, HANNAH.email): (
        SampleMessage(
            True,
            49,
            "Hello Hannah. We may offer £325,000 on a freehold terrace. What would you charge?",
        ),
        SampleMessage(
            False,
            27,
            "Hello Priya. Our fixed fee is £1,500, including searches. "
            "Could you send proof of your deposit?",
        ),
        SampleMessage(True, 10, "Here it is, thank you.", "Proof of deposit.pdf"),
        SampleMessage(
            False,
            8,
            "Got it. Message me when your offer is accepted and I’ll open your file.",
            is_read=False,
        ),
    ),
    (ELLIE_EMAIL, HANNAH.email): (
        SampleMessage(True, 190, "Do you handle leasehold flats?", is_read=False),
        SampleMessage(True, 188, "The one I like has 94 years left.", is_read=False),
    ),
    (MARCUS_EMAIL, HANNAH.email): (
        SampleMessage(True, 4 * DAY_MINUTES, "How long are searches taking in Stockport?"),
        SampleMessage(False, 4 * DAY_MINUTES - 35, "About three weeks at the moment."),
    ),
}


def draw_page(title: str, *, file_format: str) -> BytesIO:
    page = Image.new("RGB", PAGE_SIZE, "white")
    drawing = ImageDraw.Draw(page)
    drawing.text((120, 140), title, fill="#0B1524", font_size=64)
    drawing.text((120, 240), "Sample document", fill="#526178", font_size=36)
    for index in range(18):
        top = 380 + index * 64
        right = 760 if index % 6 == 5 else 1120
        drawing.rounded_rectangle((120, top, right, top + 20), radius=10, fill="#DCE5F2")
    file = BytesIO()
    page.save(file, file_format)
    file.seek(0)
    return file


async def create_document(
    context: AppContext, session: AsyncSession, sample: SampleDocument
) -> Document:
    title, _, extension = sample.name.rpartition(".")
    mime_type = MIME_TYPES_BY_EXTENSION[f".{extension}"]
    file = draw_page(title, file_format=mime_type.partition("/")[2])
    owner = await get_or_create_user(session, email=sample.owner_email)
    uploader = await get_or_create_user(session, email=sample.uploader_email or owner.email)
    document = Document(
        owner_id=owner.id,
        stage_index=sample.stage_index,
        name=sample.name,
        mime_type=mime_type,
        size_bytes=len(file.getvalue()),
        storage_path=await save_file(session, storage=context.storage, source=file),
        is_shared_with_partner=sample.is_shared,
        uploaded_by=uploader.id,
        created_at=get_current_time() - timedelta(days=sample.age_days),
    )
    session.add(document)
    await session.flush()
    return document


async def create_conversation(
    session: AsyncSession,
    samples: tuple[SampleMessage, ...],
    *,
    buyer: User,
    professional: User,
    documents_by_name: dict[str, Document],
) -> None:
    thread = await get_or_create_thread(session, buyer=buyer, professional_id=professional.id)
    thread = await lock_thread(session, user=buyer, thread_id=thread.id)
    for sample in samples:
        sender, recipient = (buyer, professional) if sample.is_from_buyer else (professional, buyer)
        document_id = documents_by_name[sample.document_name].id if sample.document_name else None
        values = MessageInput(thread_id=thread.id, text=sample.text, document_id=document_id)
        message = await append_message(session, sender=sender, thread=thread, values=values)
        message.created_at -= timedelta(minutes=sample.age_minutes)
        thread.updated_at = message.created_at
        if sample.is_read:
            participant = thread.get_participant(recipient.id)
            participant.read_sequence = message.sequence
            participant.read_at = message.created_at + timedelta(minutes=1)


async def load_samples(context: AppContext, session: AsyncSession) -> None:
    for email, display_name in ((ELLIE_EMAIL, "Ellie Brandt"), (MARCUS_EMAIL, "Marcus Oyelaran")):
        profile = create_buyer_profile(display_name)
        await create_onboarded_user(session, email=email, profile=profile)
    documents_by_name = {
        sample.name: await create_document(context, session, sample) for sample in DOCUMENTS
    }
    for (buyer_email, professional_email), samples in MESSAGES_BY_EMAILS.items():
        await create_conversation(
            session,
            samples,
            buyer=await get_or_create_user(session, email=buyer_email),
            professional=await get_or_create_user(session, email=professional_email),
            documents_by_name=documents_by_name,
        )
