"""`python -m dev.reset_database`: drop the database at `DATABASE_URL`, to reload the samples."""

import asyncio

from dev.database import drop_database
from dev.settings import DevSettings

if __name__ == "__main__":
    asyncio.run(drop_database(DevSettings().database_url))
