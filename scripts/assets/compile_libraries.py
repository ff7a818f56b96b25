"""Compiles Python packages to an archive. Runs in Pyodide, whose bytecode format it needs."""

import ast
import importlib.util
import marshal
import zipfile
from pathlib import Path

EXCLUDED_DIRECTORIES = frozenset({"tests", "benchmarks"})
DOCUMENTED_NODES = (ast.Module, ast.ClassDef, ast.FunctionDef)

# The magic number, then zero flags, modification time and source size (PEP 552).
BYTECODE_HEADER = importlib.util.MAGIC_NUMBER + bytes(12)


def clear_docstrings(node: ast.AST) -> None:
    """Empties docstrings, a third of SymPy's size. `-OO` would also drop its assert statements."""
    if not isinstance(node, DOCUMENTED_NODES):
        return
    match node.body:
        case [ast.Expr(value=ast.Constant(value=str()) as docstring), *_]:
            docstring.value = ""
    for child in node.body:
        clear_docstrings(child)


def compile_module(source_file: Path, module_path: Path) -> bytes:
    tree = ast.parse(source_file.read_bytes())
    clear_docstrings(tree)
    return BYTECODE_HEADER + marshal.dumps(compile(tree, module_path, "exec", dont_inherit=True))


def compile_libraries(input_directory: str, output_file: str) -> None:
    with zipfile.ZipFile(output_file, "w") as archive:
        for source_file in sorted(Path(input_directory).rglob("*.py")):
            module_path = source_file.relative_to(input_directory)
            if EXCLUDED_DIRECTORIES.isdisjoint(module_path.parts):
                archive.writestr(
                    zipfile.ZipInfo(str(module_path.with_suffix(".pyc"))),
                    compile_module(source_file, module_path),
                    zipfile.ZIP_DEFLATED,
                )
