from gable.context import AppContext


async def run_due_alerts(context: AppContext) -> None:
    pass
