from benchmarks.bench_endpoints import measure_operations


async def count_queries(scale):
    samples = await measure_operations(scale=scale, round_count=1)
    return {operation: sample.query_count for operation, [sample] in samples.items()}


async def test_no_operation_sends_more_queries_for_more_data():
    assert await count_queries(scale=2) == await count_queries(scale=1)
