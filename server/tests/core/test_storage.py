from io import BytesIO

import pytest

from tests.support import list_stored_files


class InterruptedStream(BytesIO):
    def read(self, size=-1):
        if self.tell() > 0:
            raise ConnectionResetError
        return super().read(1)


async def read_file(storage, storage_path):
    return b"".join([chunk async for chunk in await storage.open(storage_path)])


async def test_saved_file_is_read_back_whole(context):
    content = bytes(range(256)) * 4000

    storage_path = await context.storage.save(BytesIO(content))

    assert await read_file(context.storage, storage_path) == content


async def test_copy_outlives_the_original(context):
    storage_path = await context.storage.save(BytesIO(b"deed"))
    copy_path = await context.storage.copy(storage_path)

    await context.storage.delete(storage_path)

    assert await read_file(context.storage, copy_path) == b"deed"


async def test_interrupted_save_leaves_no_file(context):
    with pytest.raises(ConnectionResetError):
        await context.storage.save(InterruptedStream(b"deed"))

    assert list_stored_files(context) == []
