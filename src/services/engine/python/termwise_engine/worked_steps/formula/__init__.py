"""The formula as written: its tree, its source, its values and its patterns."""
