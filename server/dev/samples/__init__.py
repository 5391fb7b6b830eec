"""Fictional, model-written content for an empty development database."""

from qalada.runtime import Runtime


async def load_sample_content(runtime: Runtime) -> None:
    """Load the samples unless the database already has content."""
