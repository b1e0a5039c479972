"""A deletion request, its cancellation, and the purge that ends the grace period."""

from datetime import timedelta
from functools import partial

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from gable.auth.models import SignInCode
from gable.clock import get_current_time
from gable.context import AppContext
from gable.documents.deletion import delete_owned_documents
from gable.errors import UnauthorizedError
from gable.journeys.deletion import delete_journey
from gable.journeys.locking import lock_users
from gable.mail import Mailer
from gable.partner.service import unlink_partners
from gable.threads.deletion import leave_threads
from gable.transactions import run_after_commit
from gable.users.models import User

# Two days short of the promised 30, which leaves time to notice and repair a failing purge.
GRACE_PERIOD = timedelta(days=28)

CONFIRMATION_SUBJECT = "Your Gable account will be deleted"
CONFIRMATION_BODY = """\
We will permanently delete your Gable account, with its records and files, on {date}.

To keep it, or if you didn't ask for this, sign in before then and choose "Keep my account" in \
Settings.
"""


async def lock_account(session: AsyncSession, *, user: User) -> None:
    if user not in await lock_users(session, user_ids=[user.id]):
        # The account was purged while this request waited for the lock.
        raise UnauthorizedError


async def request_deletion(session: AsyncSession, *, mailer: Mailer, user: User) -> None:
    """A repeated request keeps the first date."""
    await lock_account(session, user=user)
    if user.deletion_requested_at is not None:
        return
    user.deletion_requested_at = get_current_time()
    purge_time = user.deletion_requested_at + GRACE_PERIOD
    body = CONFIRMATION_BODY.format(date=f"{purge_time.day} {purge_time:%B %Y}")
    run_after_commit(
        session, partial(mailer.send, to=user.email, subject=CONFIRMATION_SUBJECT, body=body)
    )


async def cancel_deletion(session: AsyncSession, *, user: User) -> None:
    await lock_account(session, user=user)
    user.deletion_requested_at = None


async def purge_account(session: AsyncSession, *, context: AppContext, user: User) -> None:
    """Delete every row of the locked `user`, and their files once `session` commits."""
    if user.journey_id is not None:
        await unlink_partners(session, storage=context.storage, user=user)
        await delete_journey(session, storage=context.storage, user=user)
    await delete_owned_documents(session, storage=context.storage, user=user)
    await leave_threads(session, push_gateway=context.push_gateway, user=user)
    await session.execute(delete(SignInCode).where(SignInCode.email == user.email))
    # Every remaining reference to the user is ON DELETE CASCADE or SET NULL.
    await session.execute(delete(User).where(User.id == user.id))
