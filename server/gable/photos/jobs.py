from gable.context import AppContext


async def remove_deleted_photo_files(context: AppContext) -> None:
    pass
