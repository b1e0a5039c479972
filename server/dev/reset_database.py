"""`python -m dev.reset_database`: drop the development database at `DATABASE_URL`."""

from dev.database import drop_database, require_dev_database, run_database_task
from dev.settings import DevSettings


async def reset_database(database_url: str) -> None:
    await require_dev_database(database_url)
    await drop_database(database_url)


if __name__ == "__main__":
    run_database_task(reset_database(DevSettings().database_url))
