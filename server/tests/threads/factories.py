from uuid import uuid4

from gable.threads.messages import send_message
from gable.threads.schemas import MessageInput
from gable.users.models import User
from tests.factories import link_partners
from tests.professionals.factories import save_profile

PDF_CONTENT = b"%PDF-1.7\n1 0 obj\n<<>>\nendobj\n%%EOF\n"
OUTSIDER_KINDS = ["unrelated_buyer", "former_partner", "unrelated_professional"]


async def create_professional(create_client, *, kind="lawyer", display_name="Hannah Okafor"):
    """Return the client of a listed professional."""
    client = await create_client(role="professional", display_name=display_name)
    await save_profile(client, kind=kind)
    return client


async def create_outsider(create_client, context, *, buyer, kind):
    """Return a client of one of `OUTSIDER_KINDS`. The professional has a thread with `buyer`."""
    if kind == "unrelated_professional":
        outsider = await create_professional(create_client)
        await start_thread(context, buyer, outsider)
        return outsider
    outsider = await create_client()
    if kind == "former_partner":
        await link_partners(buyer, outsider)
        await buyer.delete("/partner/link")
    return outsider


async def create_message(context, client, thread_id, text="Hello", *, document_id=None):
    """Send a message without a socket."""
    values = MessageInput(thread_id=thread_id, text=text, document_id=document_id)
    async with context.begin_transaction() as session:
        sender = await session.get_one(User, client.user.id)
        await send_message(session, push_gateway=context.push_gateway, sender=sender, values=values)


async def start_thread(context, buyer, professional):
    """Start a thread with one message from `buyer`, and return its id."""
    response = await buyer.post("/threads", json={"professionalId": str(professional.user.id)})
    await create_message(context, buyer, response.json()["id"])
    return response.json()["id"]


def build_message(thread_id, text="Hello", **fields):
    """The data of a `message.send` frame."""
    return {"id": str(uuid4()), "threadId": thread_id, "text": text, **fields}


async def post_document(client, *, filename="Payslip.pdf", content=PDF_CONTENT, **fields):
    """`fields` are the camelCase form fields. Without a `threadId`, the stage defaults to 2."""
    data = fields if "threadId" in fields else {"stageIndex": 2} | fields
    return await client.post("/documents", data=data, files={"file": (filename, content)})


async def upload_document(client, **options):
    """Return the new document's id."""
    response = await post_document(client, **options)
    assert response.status_code == 201, response.text
    return response.json()["id"]


async def attach_document(context, client, thread_id):
    """Upload a document to a thread and send it. Return its id."""
    document_id = await upload_document(client, threadId=thread_id)
    await create_message(context, client, thread_id, "", document_id=document_id)
    return document_id


async def list_documents(client):
    return (await client.get("/documents")).json()["items"]


async def list_messages(client, thread_id, **params):
    return (await client.get(f"/threads/{thread_id}/messages", params=params)).json()["items"]
