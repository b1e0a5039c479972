"""Sample listings for development, tests and benchmarks. None describes a real home."""
