from gable.context import AppContext


async def purge_due_accounts(context: AppContext) -> None:
    pass
