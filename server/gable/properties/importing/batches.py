from collections.abc import Iterable, Iterator

# Bounds memory, and keeps a statement far below the database's `max_allowed_packet`.
BATCH_BYTES = 256 * 1024
# Bounds the work spent on short invalid lines before a file is refused.
MAX_BATCH_ITEM_COUNT = 1000


def create_batches(items: Iterable[bytes]) -> Iterator[list[bytes]]:
    """A batch ends with the item that takes it to either limit."""
    batch, byte_count = [], 0
    for item in items:
        batch.append(item)
        byte_count += len(item)
        if byte_count >= BATCH_BYTES or len(batch) == MAX_BATCH_ITEM_COUNT:
            yield batch
            batch, byte_count = [], 0
    if batch:
        yield batch
