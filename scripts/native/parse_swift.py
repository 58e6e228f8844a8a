"""Print each syntax error in the given Swift files, and exit with status 1 if there is one."""

import sys
from collections.abc import Iterator
from pathlib import Path

import tree_sitter_swift
from tree_sitter import Language, Node, Parser


def find_errors(node: Node) -> Iterator[Node]:
    """Yield the innermost nodes that contain an error."""
    invalid_children = [child for child in node.children if child.has_error]
    if node.has_error and not invalid_children:
        yield node
    for child in invalid_children:
        yield from find_errors(child)


def main() -> int:
    parser = Parser(Language(tree_sitter_swift.language()))
    error_count = 0
    for path in sys.argv[1:]:
        for node in find_errors(parser.parse(Path(path).read_bytes()).root_node):
            print(f"{path}:{node.start_point.row + 1}: syntax error", file=sys.stderr)
            error_count += 1
    return 1 if error_count else 0


if __name__ == "__main__":
    sys.exit(main())
