import asyncio
from datetime import timedelta

import pytest
from sqlalchemy import select, update

from gable.account import jobs
from gable.account.deletion import GRACE_PERIOD
from gable.account.jobs import purge_due_accounts
from gable.clock import get_current_time
from gable.files.jobs import resolve_pending_files
from gable.models import metadata
from gable.users.models import User
from tests.support import list_stored_files, skip_transaction_callbacks

# Reference data, and short-lived rows that hold only a hash. Any other table must be populated by
# `populated_accounts`, and be empty once every account is purged.
TABLES_WITHOUT_USER_DATA = {"area_aliases", "feed_state", "rate_limit_counters", "used_nonces"}


async def request_deletion(context, client, *, age=GRACE_PERIOD):
    await client.put("/me/deletion")
    async with context.begin_transaction() as session:
        await session.execute(
            update(User)
            .where(User.id == client.user.id)
            .values(deletion_requested_at=get_current_time() - age)
        )


async def purge_accounts(context, *clients):
    for client in clients:
        await request_deletion(context, client)
    await purge_due_accounts(context)


async def read_tables(context):
    """Return the rows of every table in the metadata, without the listings feed."""
    async with context.begin_transaction() as session:
        return {
            table.name: [
                row
                for row in (await session.execute(select(table))).mappings()
                if row.get("source") != "feed"
            ]
            for table in metadata.sorted_tables
            if table.name not in TABLES_WITHOUT_USER_DATA
        }


async def has_account(client):
    return (await client.get("/me")).is_success


async def test_request_marks_the_account_and_sends_one_email(buyer, context):
    first_response = await buyer.put("/me/deletion")
    second_response = await buyer.put("/me/deletion")

    requested_at = first_response.json()["deletionRequestedAt"]
    assert requested_at == second_response.json()["deletionRequestedAt"] is not None
    assert [email.to for email in context.mailer.sent] == [buyer.user.email]


async def test_account_survives_the_grace_period(buyer, context):
    await request_deletion(context, buyer, age=GRACE_PERIOD - timedelta(hours=1))

    await purge_due_accounts(context)

    assert await has_account(buyer)


async def test_account_is_purged_within_30_days(buyer, context):
    await request_deletion(context, buyer, age=timedelta(days=29))

    await purge_due_accounts(context)

    assert (await buyer.get("/me")).status_code == 401


async def test_cancelled_request_is_not_purged(buyer, context):
    await request_deletion(context, buyer)

    await buyer.delete("/me/deletion")
    await purge_due_accounts(context)

    assert await has_account(buyer)


async def test_cancellation_after_the_job_has_listed_the_account_wins(buyer, context):
    await request_deletion(context, buyer)
    await buyer.delete("/me/deletion")

    await jobs.purge_account_if_due(context, buyer.user.id)

    assert await has_account(buyer)


async def test_failing_purge_keeps_that_account_and_delays_no_other(
    buyer, other_buyer, context, monkeypatch
):
    purge_account = jobs.purge_account

    async def fail_after_purging_buyer(session, *, context, user):
        await purge_account(session, context=context, user=user)
        if user.id == buyer.user.id:
            raise RuntimeError("purge_account is configured to fail")

    monkeypatch.setattr(jobs, "purge_account", fail_after_purging_buyer)

    await purge_accounts(context, buyer, other_buyer)

    assert [await has_account(buyer), await has_account(other_buyer)] == [True, False]


@pytest.mark.usefixtures("populated_accounts")
class TestPurge:
    async def test_fixture_populates_every_table(self, context):
        assert [name for name, rows in (await read_tables(context)).items() if not rows] == []

    async def test_concurrent_jobs_empty_every_table_and_the_file_store(
        self, context, buyer, other_buyer, professional
    ):
        for client in (buyer, other_buyer, professional):
            await request_deletion(context, client)

        await asyncio.gather(purge_due_accounts(context), purge_due_accounts(context))

        assert [name for name, rows in (await read_tables(context)).items() if rows] == []
        assert list_stored_files(context) == []

    @pytest.mark.parametrize("role", ["buyer", "professional"])
    async def test_no_table_mentions_the_purged_user(self, context, buyer, professional, role):
        client = buyer if role == "buyer" else professional
        user = client.user

        await purge_accounts(context, client)

        identifiers = [str(user.id), user.id.hex, user.email, user.display_name]
        tables = await read_tables(context)
        mentions = [
            (name, text) for name in tables for text in identifiers if text in str(tables[name])
        ]
        assert mentions == []

    async def test_file_store_keeps_exactly_the_files_of_remaining_rows(self, context, buyer):
        await purge_accounts(context, buyer)

        rows = [row for rows in (await read_tables(context)).values() for row in rows]
        directory = context.settings.storage_directory
        expected_paths = {directory / row["storage_path"] for row in rows if "storage_path" in row}
        assert set(list_stored_files(context)) == expected_paths

    async def test_files_are_deleted_after_a_crash_that_follows_the_commit(
        self, context, buyer, other_buyer, professional
    ):
        with skip_transaction_callbacks():
            await purge_accounts(context, buyer, other_buyer, professional)

        await resolve_pending_files(context, min_age=timedelta())

        assert list_stored_files(context) == []

    async def test_partner_keeps_the_shared_data(self, context, buyer, other_buyer):
        await purge_accounts(context, buyer)

        documents = (await read_tables(context))["documents"]
        for entity in ("savedHome", "property", "task", "photo"):
            assert len(await other_buyer.get_records(entity)) == 2
        assert {row["name"] for row in documents} == {"Tom private payslip.pdf", "Floor plan.pdf"}

    async def test_other_side_keeps_the_thread_with_their_own_messages(self, context, buyer):
        await purge_accounts(context, buyer)

        tables = await read_tables(context)
        assert [thread["buyer_id"] for thread in tables["threads"]] == [None]
        assert [message["text"] for message in tables["messages"]] == ["Hannah private message"]
