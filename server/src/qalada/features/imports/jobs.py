from qalada.runtime import Runtime


async def run_pending_imports(runtime: Runtime) -> None:
    pass


async def delete_old_imports(runtime: Runtime) -> None:
    pass
