"""Usage: build_function_catalog.py OUTPUT_FILE.

Writes the functions that Search offers, as a list of `CatalogFunction` (src/lib/functions).
"""

import json
import sys
from pathlib import Path
from typing import Any

from function_catalog.members import Member, list_members
from function_catalog.parameters import list_parameters
from function_catalog.summaries import get_summary
from function_catalog.titles import get_title
from function_catalog.usage import get_usage


def describe_member(member: Member) -> dict[str, Any]:
    summary = get_summary(member)
    return {
        "name": member.name,
        "title": get_title(member.name, summary),
        "summary": summary,
        "receiver": member.receiver,
        "usage": get_usage(member),
        "parameters": [parameter.to_json() for parameter in list_parameters(member)],
    }


if __name__ == "__main__":
    output_file = Path(sys.argv[1])
    members = sorted(list_members(), key=lambda member: (member.name.lower(), member.name))
    temporary_file = output_file.with_suffix(".tmp")
    temporary_file.write_text(json.dumps([describe_member(member) for member in members]))
    temporary_file.replace(output_file)
