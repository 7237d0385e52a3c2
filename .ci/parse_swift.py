"""Fails on a syntax error in any Swift file named. It checks no types."""

import sys
from pathlib import Path

import tree_sitter_swift
from tree_sitter import Language, Parser


def faulty_lines(node):
    if node.is_error or node.is_missing:
        yield node.start_point.row + 1
    elif node.has_error:
        for child in node.children:
            yield from faulty_lines(child)


parser = Parser(Language(tree_sitter_swift.language()))
faults = [
    f"{file}:{line}: syntax error"
    for file in sys.argv[1:]
    for line in faulty_lines(parser.parse(Path(file).read_bytes()).root_node)
]
sys.exit("\n".join(faults) or 0)
