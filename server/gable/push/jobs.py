from gable.context import AppContext


async def delete_old_notifications(context: AppContext) -> None:
    pass
