"""Reads the files of this directory whose lines are "names: text"."""

from pathlib import Path


def read_written_texts(file_name: str) -> dict[str, str]:
    lines = Path(__file__).with_name(file_name).read_text(encoding="utf-8").splitlines()
    entries = (line.split(": ", 1) for line in lines if line and not line.startswith("#"))
    return {name: text for names, text in entries for name in names.split()}
