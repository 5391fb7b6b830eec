"""The `qalada` console script."""

import typer

from qalada.cli import editors, imports, processes

app = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)
app.add_typer(processes.commands)
app.add_typer(editors.commands)
app.add_typer(imports.commands)
