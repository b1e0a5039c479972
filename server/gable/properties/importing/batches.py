from collections.abc import Iterable, Iterator

# Bounds memory, and keeps a statement far below the database's `max_allowed_packet`.
BATCH_BYTES = 256 * 1024


def create_batches(items: Iterable[bytes]) -> Iterator[list[bytes]]:
    """A batch ends with the item that takes it to `BATCH_BYTES`."""
    batch, byte_count = [], 0
    for item in items:
        batch.append(item)
        byte_count += len(item)
        if byte_count >= BATCH_BYTES:
            yield batch
            batch, byte_count = [], 0
    if batch:
        yield batch
