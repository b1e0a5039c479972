from tests.threads.conftest import lawyer, thread_id

__all__ = ["lawyer", "thread_id"]
