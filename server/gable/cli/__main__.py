"""multiprocessing imports a main module again in each worker, unless it is a `__main__.py`."""

from gable.cli import cli

cli()
